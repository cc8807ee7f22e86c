export { MallScreen as default } from "@/features/mall/MallScreen";
