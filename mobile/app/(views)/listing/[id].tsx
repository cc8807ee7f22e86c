export { ListingScreen as default } from "@/features/listings/ListingScreen";
