export { ForecastScreen as default } from "@/features/reports/forecast/ForecastScreen";
