export { MyListingsScreen as default } from "@/features/publishing/MyListingsScreen";
