export { ChangesScreen as default } from "@/features/reports/changes/ChangesScreen";
