export { CompareScreen as default } from "@/features/reports/compare/CompareScreen";
