/** The fields of the tables whose rows are about one hotel and one period. */
import { identifier, text } from "../cells/cell.ts";
import { reportMonth } from "../cells/dates.ts";
import { count } from "../cells/numbers.ts";
import { optional, required } from "../fields.ts";

export const HOTEL_FIELDS = {
  hotelId: optional(
    "hotel_id 酒店ID 酒店编号 酒店代码 门店编号 门店ID id 编号",
    identifier,
    "H001",
  ),
  hotelName: optional(
    "hotel_name 酒店名称 门店名称 酒店名 店名 分店名称 门店 分店 酒店 名称 hotel property name",
    text(200),
    "示例酒店(人民广场店)",
  ),
};
export const HOTEL_FORMS = [["hotelName"], ["hotelId"]];
export const month = required(
  "month 月份 年月 统计月份 月 日期 时间 date period",
  reportMonth,
  "2026-03",
);
export const nights = count(1_000_000);
