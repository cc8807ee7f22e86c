export { CityTableScreen as default } from "@/features/industry/CityTableScreen";
