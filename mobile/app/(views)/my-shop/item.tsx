export { ItemFormScreen as default } from "@/features/mall/ItemFormScreen";
