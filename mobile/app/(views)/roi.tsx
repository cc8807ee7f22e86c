export { RoiScreen as default } from "@/features/roi/RoiScreen";
