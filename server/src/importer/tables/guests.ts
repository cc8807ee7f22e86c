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
import { tableSpec } from "./table-spec.ts";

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
  collapses: [{ by: ["hotel_id", "year", "dimension", "value", "spelling"], strict: true }],
  finalChecks: SPELLING_CHECKS,
  finish: dropReplacedSpellings,
  async prepare(context) {
    await findReplacedSpellings(context);
    await prepareChanges(context, guests, sql`table staged`);
    return [guests];
  },
});
