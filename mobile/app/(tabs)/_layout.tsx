export { AppTabs as default } from "@/features/frame/AppTabs";
