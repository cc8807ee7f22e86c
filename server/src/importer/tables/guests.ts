import { sql } from "drizzle-orm";
import { guests } from "../../market/market.table.ts";
import { prepareChanges } from "../../market/store/changes.ts";
import { EMPTY_CELL, Fault, text } from "../cells/cell.ts";
import { year } from "../cells/dates.ts";
import { originReader } from "../cells/origins.ts";
import { GUEST_VALUE_READERS, guestDimension } from "../cells/words.ts";
import { required } from "../fields.ts";
import { guestYearFault } from "./figure-faults.ts";
import { dropReplacedSpellings, findReplacedSpellings, SPELLING_CHECKS } from "./guest-merging.ts";
import { spellingOf } from "./guest-spellings.ts";
import { rowsOfHotels } from "./hotel-identity.ts";
import { hotelId, nights } from "./hotel-period.ts";
import { tableSpec } from "./table-spec.ts";

export const guestsSpec = tableSpec({
  fields: {
    hotelId,
    year: required("year 年份 年度 年", year, "2025"),
    dimension: required("dim 维度 类别 dimension", guestDimension, "客源地"),
    value: required("value 取值 值 分类 项目", text(60), "杭州"),
    nights: required("nights 间夜数 间夜 间夜量 房晚 room_nights", nights, "1800"),
  },
  period: "year",
  async rowMaker(context) {
    const readers = { ...GUEST_VALUE_READERS, origin: originReader(context.geography) };
    return rowsOfHotels(context, (values) => {
      const fault = guestYearFault(values.year);
      if (fault) return fault;
      const value = readers[values.dimension](values.value, 0) ?? EMPTY_CELL;
      if (value instanceof Fault) return value.blaming("value");
      return { ...values, value, ...spellingOf(values.value, value, context.geography) };
    });
  },
  collapses: [{ by: ["hotel_id", "year", "dimension", "value", "spelling"], strict: true }],
  finalChecks: SPELLING_CHECKS,
  finish: dropReplacedSpellings,
  async prepare(context) {
    await findReplacedSpellings(context);
    await prepareChanges(context, guests, sql`table staged`);
    return [guests];
  },
});
