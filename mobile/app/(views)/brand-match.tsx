export { BrandMatchScreen as default } from "@/features/brands/BrandMatchScreen";
