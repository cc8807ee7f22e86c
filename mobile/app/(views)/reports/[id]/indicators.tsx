export { IndicatorsScreen as default } from "@/features/reports/report/IndicatorsScreen";
