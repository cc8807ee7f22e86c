export { SavedReportsScreen as default } from "@/features/reports/saved/SavedReportsScreen";
