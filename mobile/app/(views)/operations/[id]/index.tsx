export { AnalysisScreen as default } from "@/features/operations/AnalysisScreen";
