export { HotelMapScreen as default } from "@/features/reports/report/HotelMap";
