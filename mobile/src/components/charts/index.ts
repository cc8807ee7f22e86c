export { formatsFor, monthAxis } from "@hotel-invest/common/charts";
export { ColumnChart } from "./ColumnChart";
export { LineChart } from "./LineChart";
export { ShareBars } from "./ShareBars";
