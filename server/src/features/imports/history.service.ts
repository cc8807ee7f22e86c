import { monthText, type Page, type PageQuery } from "@hotel-invest/common";
import {
  type CityCoverage,
  COVERED_CITY_HOTELS,
  type ImportRecord,
} from "@hotel-invest/common/market";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { paginate } from "../../http/paging.ts";
import type { MarketView } from "../../market/market.ts";
import { imports } from "../../market/store/imports.table.ts";
import { importToUndo } from "../../market/store/undo.ts";
import { users } from "../accounts/accounts.table.ts";

export async function listImports(db: Database, query: PageQuery): Promise<Page<ImportRecord>> {
  const latest = await importToUndo(db);
  const rows = db
    .select({ id: imports.id, record: imports, email: users.email, phone: users.phone })
    .from(imports)
    // A console import holds its operator's id, so that a deleted account leaves no address behind.
    .leftJoin(users, eq(users.id, sql`substring(${imports.ranBy} from '^[0-9a-f-]{36}$')::uuid`));
  const page = await paginate(query, { id: imports.id }, "desc", rows);
  const items = page.items.map(({ record, email, phone }) => ({
    ...record,
    table: record.tableName,
    asOf: monthText(record.asOf),
    ranBy: email ?? phone ?? record.ranBy,
    files: record.files.map(({ name }) => name),
    canUndo: record.id === latest?.id,
  }));
  return { ...page, items };
}

/** Every city, those with the most hotels first. */
export function cityCoverage({ geography, cities, completeCities }: MarketView): CityCoverage[] {
  return geography.cities
    .map(({ code, name, nameEn }) => {
      const { openHotels = 0, sources = [] } = cities.get(code) ?? {};
      const oldestFirst = [...sources].sort((a, b) => a.asOf.localeCompare(b.asOf));
      const latest = Object.fromEntries(oldestFirst.map(({ table, asOf }) => [table, asOf]));
      return {
        id: code,
        name,
        nameEn,
        openHotels,
        covered: openHotels >= COVERED_CITY_HOTELS,
        hotelsComplete: completeCities.has(code),
        latest,
      };
    })
    .sort((a, b) => b.openHotels - a.openHotels);
}
