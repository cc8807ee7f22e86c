/** Market rows as their writers give them: parsed, in GCJ-02, with money in fen. */
import type { MarketTable } from "@hotel-invest/common/market";
import type { PgTable } from "drizzle-orm/pg-core";
import {
  boundaries,
  brands,
  companies,
  costs,
  guests,
  hotelMonths,
  hotels,
  places,
  population,
} from "../market.table.ts";

export const MARKET_DATA = {
  hotels,
  hotel_months: hotelMonths,
  guests,
  costs,
  population,
  places,
  companies,
  brands,
  boundaries,
} satisfies Record<MarketTable, PgTable>;

export type StoredRow<Table extends MarketTable> = (typeof MARKET_DATA)[Table]["$inferInsert"];

/** A row with a position may leave out its city and district, which are then looked up. */
export type NewRow<Table extends MarketTable> = Omit<StoredRow<Table>, "id" | "cityCode"> &
  (StoredRow<Table> extends { cityCode: string } ? { cityCode?: string } : unknown);

/** Takes rows that are known to be new. Nothing is matched, checked or derived, and there is no undo. */
export interface MarketLoader {
  /** Gives the hotels' ids, in order, for the `hotelId` of other rows. */
  addHotels(rows: Iterable<NewRow<"hotels">>): Promise<number[]>;
  /** Reads `rows` a batch at a time, so a generator keeps memory flat. Call it as often as needed. */
  add<Table extends Exclude<MarketTable, "hotels">>(
    table: Table,
    rows: Iterable<NewRow<Table>>,
  ): Promise<void>;
}
