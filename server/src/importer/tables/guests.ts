import { sql } from "drizzle-orm";
import { guests } from "../../market/market.table.ts";
import { prepareChanges } from "../../market/store/changes.ts";
import { EMPTY_CELL, Fault } from "../cells/cell.ts";
import { originReader } from "../cells/origins.ts";
import { GUEST_VALUE_READERS } from "../cells/words.ts";
import { guestYearFault } from "./figure-faults.ts";
import { GUEST_FIELDS, guestFieldsFor, nightsByWord } from "./guest-layouts.ts";
import { dropReplacedSpellings, findReplacedSpellings, SPELLING_CHECKS } from "./guest-merging.ts";
import { spellingOf } from "./guest-spellings.ts";
import { rowsOfHotels } from "./hotel-matching.ts";
import { HOTEL_FORMS } from "./hotel-period.ts";
import { type Check, tableSpec } from "./table-spec.ts";

/** Without a bad row's nights, the others' shares would be wrong. What it doesn't say fits any. */
const WHOLE_BREAKDOWNS: Check = {
  fault: new Fault(
    "is left out with a bad row of the same hotel, year and dimension, since they count whole or not at all",
    "同一酒店、年份和维度的另一行有误；这组数据须完整才能计入，因此一并跳过",
  ),
  lines: () => sql`
    select line from (select distinct hotel_id, year, dimension from rejected) bad,
      unnest(case when bad.hotel_id is null then array(select distinct hotel_id from staged)
        else array[bad.hotel_id] end) hotel (id), staged given
    where given.hotel_id = hotel.id
      and (bad.year = given.year and bad.dimension = given.dimension) is not false`,
  onlyIfSkipping: true,
};

export const guestsSpec = tableSpec({
  fields: GUEST_FIELDS,
  fieldsFor: guestFieldsFor,
  needs: [HOTEL_FORMS],
  period: "year",
  async rowMaker(context) {
    const readOrigin = originReader(context.geography);
    return rowsOfHotels(context, (values, city) => {
      const { year, dimension } = values;
      const fault = guestYearFault(year);
      if (fault) return [fault];
      const read = (word: string): string | Fault | null =>
        dimension === "origin" ? readOrigin(word, city) : GUEST_VALUE_READERS[dimension](word, 0);
      return nightsByWord(values).map(([key, word, nights]) => {
        const value = context.meanings.read(dimension, word, read) ?? EMPTY_CELL;
        if (value instanceof Fault) return value.blaming(key);
        return {
          year,
          dimension,
          value,
          nights,
          ...spellingOf(word, value, context.geography),
        };
      });
    });
  },
  badRowMaker(context) {
    const findHotels = rowsOfHotels(context, () => [{}]);
    return async (batch, file) =>
      (await findHotels(batch, file)).map((found, at) => {
        const { hotelName, hotelId, year, dimension } = batch[at];
        if (found instanceof Fault) return hotelName || hotelId ? found : [{ year, dimension }];
        return [{ ...found[0], year, dimension }];
      });
  },
  repeats: { strict: true },
  finalChecks: [...SPELLING_CHECKS, WHOLE_BREAKDOWNS],
  finish: dropReplacedSpellings,
  async prepare(context) {
    await findReplacedSpellings(context);
    await prepareChanges(context, guests, sql`table staged`);
    return [guests];
  },
});
