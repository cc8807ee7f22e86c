export { BrandScreen as default } from "@/features/brands/BrandScreen";
