export { IndustryScreen as default } from "@/features/industry/IndustryScreen";
