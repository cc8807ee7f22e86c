/** A `MarketLoader` that gathers each table's rows, so that many small additions are few statements. */
import type { Point } from "@hotel-invest/common";
import type { MarketTable } from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { BATCH_ROWS, insertMany } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { Geography } from "../../geo/geography.ts";
import { hotels } from "../market.table.ts";
import { claimIds, firstFreeId } from "../../db/ids.ts";
import { hotelIds } from "./imports.table.ts";
import { MARKET_DATA, type MarketLoader, type NewRow } from "./rows.ts";

type AnyRow = Partial<Point> & {
  cityCode?: string;
  districtCode?: string | null;
  hotelId?: number;
};

export interface Tally {
  added: number;
  cityCodes: Set<string>;
  hotelIds: Set<number>;
}

function located(row: AnyRow, geography: Geography): AnyRow {
  const { lat, lng, cityCode, districtCode } = row;
  if (cityCode) return row;
  if (lat == null || lng == null) {
    return districtCode ? { ...row, cityCode: geography.cityOf(districtCode)?.code } : row;
  }
  const location = geography.locate({ lat, lng });
  if (!location) throw new Error(`${lat}, ${lng} is outside mainland China`);
  return { ...row, cityCode: location.city.code, districtCode: location.district?.code };
}

export class BatchLoader implements MarketLoader {
  private readonly tables = new Map<MarketTable, Tally & { unwritten: AnyRow[] }>();
  private firstHotelId?: number;

  constructor(
    private readonly tx: Database,
    private readonly geography: Geography,
  ) {}

  async add(table: MarketTable, rows: Iterable<object>): Promise<void> {
    const tally = this.tables.get(table) ?? {
      added: 0,
      cityCodes: new Set(),
      hotelIds: new Set(),
      unwritten: [],
    };
    for (const given of rows) {
      const row = located(given, this.geography);
      if (tally.added++ === 0) this.tables.set(table, tally);
      if (row.cityCode) tally.cityCodes.add(row.cityCode);
      if (row.hotelId) tally.hotelIds.add(row.hotelId);
      if (tally.unwritten.push(row) === BATCH_ROWS) await this.write(table, tally.unwritten);
    }
  }

  async addHotels(rows: Iterable<NewRow<"hotels">>): Promise<number[]> {
    this.firstHotelId ??= await firstFreeId(this.tx, hotels);
    const first = this.firstHotelId + (this.tables.get("hotels")?.added ?? 0);
    const numbered = Array.from(rows, (row, at) => ({ id: first + at, ...row }));
    await this.add("hotels", numbered);
    return numbered.map(({ id }) => id);
  }

  private write(table: MarketTable, unwritten: AnyRow[]): Promise<void> {
    return insertMany<PgTable>(this.tx, MARKET_DATA[table], unwritten.splice(0));
  }

  /** Writes what is left, and tells what each table was given. */
  async finish(): Promise<Map<MarketTable, Tally>> {
    for (const [table, { unwritten }] of this.tables) await this.write(table, unwritten);
    if (this.firstHotelId) {
      await claimIds(this.tx, hotels);
      await this.tx.execute(sql`
        insert into ${hotelIds} select id, coalesce(source, ''), source_id from ${hotels}
        where id >= ${this.firstHotelId} and source_id is not null`);
    }
    return this.tables;
  }
}
