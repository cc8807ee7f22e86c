import "@/theme/global.css";

export { AppFrame as default } from "@/features/frame/AppFrame";
