export { formatsFor, monthAxis, seriesColor, type ChartProps, type ShareItem } from "./chart";
export { ColumnChart } from "./ColumnChart";
export { LineChart } from "./LineChart";
export { ShareBars } from "./ShareBars";
