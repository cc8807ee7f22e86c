export { MallItemScreen as default } from "@/features/mall/MallItemScreen";
