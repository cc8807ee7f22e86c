/** The fields of the tables whose rows are about one hotel and one period. */
import { identifier } from "../cells/cell.ts";
import { reportMonth } from "../cells/dates.ts";
import { count } from "../cells/numbers.ts";
import { required } from "../fields.ts";

export const hotelId = required(
  "hotel_id 酒店ID 酒店编号 酒店代码 门店编号 门店ID id 编号",
  identifier,
  "H001",
);
export const month = required(
  "month 月份 年月 统计月份 月 日期 时间 date period",
  reportMonth,
  "2026-03",
);
export const nights = count(1_000_000);
