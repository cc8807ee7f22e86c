export {
  formatsFor,
  monthAxis,
  seriesColor,
  type ChartProps,
  type ShareItem,
} from "@hotel-invest/common/charts";
export { ColumnChart } from "./ColumnChart";
export { LineChart } from "./LineChart";
export { ShareBars } from "./ShareBars";
