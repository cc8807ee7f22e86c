/** The parts of an import's summary that are read from its temporary tables. */
import {
  type ImportSummary,
  LISTED_MATCHES,
  LISTED_ROWS,
  type RowCounts,
} from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "../db/database.ts";
import { columnNames, keyNames, nameList } from "../db/sql-parts.ts";
import type { Geography } from "../geo/geography.ts";
import { hotels } from "../market/market.table.ts";
import { changesTo } from "../market/store/changes.ts";
import { columnLabel } from "./files/sheet.ts";
import { type Input, placeOfLine } from "./inputs.ts";

export const NO_ROWS: RowCounts = { added: 0, changed: 0, unchanged: 0, merged: 0 };

export function describeColumns({ name, sheet, columns }: Input): ImportSummary["files"][number] {
  const header = sheet.header.map((_, index) => columnLabel(sheet, index));
  return {
    name,
    used: columns.map(({ field, index }) => ({ field: field.name, header: header[index] })),
    ignored: header.filter((cell, at) => cell && !columns.some(({ index }) => index === at)),
  };
}

export async function countRows(
  db: Database,
  table: PgTable,
  geography: Geography,
): Promise<Pick<ImportSummary, "totals" | "cities">> {
  const [{ code: _all, ...totals }, ...byCity] = await queryRows<
    RowCounts & { code: string | null }
  >(
    db,
    sql`select city as code, count(*) filter (where is_new) as added,
        count(*) filter (where not is_new) as changed,
        count(*) filter (where is_new is null) as unchanged, coalesce(sum(merged), 0) as merged
      from staged left join ${changesTo(table)} using (${nameList(keyNames(table))})
      group by rollup (city) order by grouping(city) desc, count(*) desc, city`,
  );
  const cities = byCity.flatMap(({ code, ...counts }) => {
    if (!code) return [];
    const city = geography.city(code);
    return { code, name: { en: city?.nameEn ?? code, zh: city?.name ?? code }, ...counts };
  });
  return { totals, cities };
}

export async function listMatches(
  db: Database,
  inputs: Input[],
): Promise<ImportSummary["matches"]> {
  const matches = await queryRows<ImportSummary["matches"][number] & { line: number }>(
    db,
    sql`select named as given, line, rows,
        json_build_object('id', id, 'name', name, 'address', address, 'cityCode', city_code) as hotel
      from (
        select hotel_id, named, min(line) as line, count(distinct line) as rows from staged
        group by 1, 2 order by 3 limit ${LISTED_MATCHES}
      ) matched join ${hotels} on id = hotel_id order by line`,
  );
  return matches.map(({ line, ...match }) => ({ ...match, firstRow: placeOfLine(inputs, line) }));
}

export async function listRepeats(
  db: Database,
  table: PgTable,
  inputs: Input[],
): Promise<ImportSummary["repeats"]> {
  const name = columnNames(table).includes("name")
    ? sql`(array_agg(name order by line))[1]`
    : sql`null`;
  const groups = await queryRows<{ name: string | null; lines: number[] }>(
    db,
    sql`select ${name} as name, to_json((array_agg(line order by line))[:10]) as lines
      from repeated group by ${nameList(keyNames(table))} order by min(line) limit ${LISTED_ROWS}`,
  );
  return groups.map(({ name, lines }) => ({
    name,
    rows: lines.map((line) => placeOfLine(inputs, line)),
  }));
}
