export { BrandsScreen as default } from "@/features/brands/BrandsScreen";
