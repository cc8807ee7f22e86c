import { sql, type SQL } from "drizzle-orm";
import { availableNights } from "../../market/nights-available.ts";
import { hotelMonths, hotels } from "../../market/market.table.ts";
import { onlyColumns, prepareChanges } from "../../market/store/changes.ts";
import { Fault, wordKey } from "../cells/cell.ts";
import { amount, count, price } from "../cells/numbers.ts";
import { optional } from "../fields.ts";
import { achievedRateCheck } from "./achieved-rates.ts";
import { SPLIT_BLOCKS } from "./block-notes.ts";
import { DAY_CHECKS } from "./day-figures.ts";
import { monthFault } from "./figure-faults.ts";
import { rowsOfHotels } from "./hotel-matching.ts";
import { HOTEL_FIELDS, HOTEL_FORMS, month, nights } from "./hotel-period.ts";
import { hotelRules } from "./hotel-rules.ts";
import { LIST_PRICE, medianPrice } from "./hotels.ts";
import { combining, type ImportContext, tableSpec } from "./table-spec.ts";

const PRICES = ["listPrice", "weekendPrice", "holidayPrice"];
const MEDIAN_PRICES = combining(["list_price", "weekend_price", "holiday_price"], medianPrice);
const STANDS_ALONE = [...PRICES, "newReviews", "available", "hourlySold"];

/** In a PMS export, these head the achieved rate. */
const RATE_HEADERS = ["房价", "rate"].map(wordKey);

/** Staged rows that meet `condition`, on `sold` and `nights` as they would be once stored. */
const monthsWhere =
  (condition: SQL) =>
  ({ stored }: ImportContext): SQL => sql`
    select line from (
      select line, coalesce(given.sold, old.sold) as sold,
        ${availableNights(sql`coalesce(given.available, old.available)`)} as nights
      from staged given
      left join ${stored(hotelMonths)} old using (hotel_id, month)
      join ${hotels} hotel on hotel.id = hotel_id
      where given.sold is not null or given.available is not null
    ) months where ${condition}`;

/** A hotel's list price is that of its latest priced month. */
async function prepareLatestPrices(context: ImportContext): Promise<void> {
  const latest = sql`
    select ${onlyColumns(hotels, { id: sql`hotel_id`, list_price: sql`list_price` })}
    from staged join (
      select hotel_id, max(month) as month from staged where list_price is not null group by 1
    ) latest using (hotel_id, month)
    where not exists (
      select from ${context.stored(hotelMonths)} later
      where later.hotel_id = staged.hotel_id and later.month > staged.month
        and later.list_price is not null)`;
  await prepareChanges(context, hotels, latest, await hotelRules(context, latest));
}

export const hotelMonthsSpec = tableSpec({
  fields: {
    ...HOTEL_FIELDS,
    month,
    listPrice: {
      ...LIST_PRICE,
      spellings: LIST_PRICE.spellings.filter((header) => !RATE_HEADERS.includes(header)),
    },
    weekendPrice: optional("weekend_price 周末价 周末价格 周末挂牌价", price, "368"),
    holidayPrice: optional(
      "holiday_price 节假日价 节假日价格 假日价 假日价格 节假日挂牌价",
      price,
      "528",
    ),
    newReviews: optional(
      "new_reviews 新增点评数 新增点评 新增评论数 新增评论",
      count(100_000),
      "42",
    ),
    sold: optional(
      "sold 已售间夜 售出间夜 出租间夜 间夜数 间夜量 已售间夜数 已售房晚 出租房晚 售出房晚 出租间夜数 rooms_sold nights_sold",
      nights,
      "2600",
    ),
    roomRevenue: optional(
      "room_revenue 客房收入 房费收入 客房营收 房费 rooms_revenue",
      amount,
      "780000",
    ),
    available: optional(
      "available 可售间夜 可售间夜数 可售房晚 可出租间夜 rooms_available nights_available",
      nights,
      "3720",
    ),
    hourlySold: optional("hourly_sold 钟点房间数 钟点房 钟点房数 钟点房间夜", nights, "60"),
  },
  needs: [HOTEL_FORMS, [["sold", "roomRevenue"], ...STANDS_ALONE.map((key) => [key])]],
  advice: {
    en: "The list price is shown to users, so never give an achieved rate (ADR) for it: give nights sold with room revenue, which stay confidential.",
    zh: "挂牌价会向用户公开，请勿填入平均房价（ADR）；经营数据请用保密的“已售间夜”和“客房收入”。",
  },
  period: "month",
  rowMaker: async (context) => rowsOfHotels(context, (values) => [monthFault(values) ?? values]),
  repeats: { strict: true, combine: MEDIAN_PRICES },
  checks: [
    ...PRICES.map(achievedRateCheck),
    ...DAY_CHECKS,
    {
      fault: new Fault(
        "is more than the nights available (by default, the hotel's rooms × the month's days)",
        "超过可售间夜（默认为客房数 × 当月天数）",
        "sold",
      ),
      lines: monthsWhere(sql`sold > nights`),
    },
    {
      fault: new Fault(
        "needs the nights available: give that column, or import the hotel's room count",
        "缺少可售间夜：请提供该列，或先导入酒店的客房数",
        "sold",
      ),
      lines: monthsWhere(sql`sold is not null and nights is null`),
    },
  ],
  notes: [SPLIT_BLOCKS],
  async prepare(context) {
    await prepareChanges(context, hotelMonths, sql`table staged`);
    await prepareLatestPrices(context);
    return [hotelMonths, hotels];
  },
});
