import { type CellReader, Fault } from "./cell.ts";

/** Six digits, or the statistics bureau's twelve with six zeros after them. */
export const areaCode: CellReader<string> = (cell) =>
  /^([1-8]\d{5})(?:0{6})?(?:\.0)?$/.exec(cell.normalize("NFKC"))?.[1] ??
  new Fault("is not a six-digit district code", "不是六位行政区划代码");
