export { SurveyScreen as default } from "@/features/reports/survey/SurveyScreen";
