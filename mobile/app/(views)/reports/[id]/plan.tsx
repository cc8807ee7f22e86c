export { PlanScreen as default } from "@/features/reports/plan/PlanScreen";
