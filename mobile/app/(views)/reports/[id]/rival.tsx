export { RivalScreen as default } from "@/features/reports/survey/RivalScreen";
