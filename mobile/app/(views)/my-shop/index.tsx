export { MyShopScreen as default } from "@/features/mall/MyShopScreen";
