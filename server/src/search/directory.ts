/** The names of imported places and hotels, held in memory city by city. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { inArray, sql, type Column, type SQL } from "drizzle-orm";
import pLimit from "p-limit";
import { queryRows, type Database } from "../db/database.ts";
import { isAnyOf } from "../db/sql-parts.ts";
import { hotels, places } from "../market/market.table.ts";
import type { MarketView } from "../market/market.ts";
import { lazy, rememberFor } from "../memo.ts";
import { spellOut, SPELT_KINDS } from "../geo/names.ts";
import { indexNames, type NameIndex } from "./name-index.ts";

export const LISTED_TABLES = ["place", "hotel"] as const;
export type ListedTable = (typeof LISTED_TABLES)[number];

/** One table's rows in one city. Line N of each index is row N. */
export interface Listing {
  ids: Int32Array;
  /** 0 for none. */
  districtCodes: Int32Array;
  names: NameIndex;
  /** Stations and sights in pinyin. */
  spellings(): NameIndex;
}

/** By city code, with the version of the city that was read. */
export type Directory = Map<string, { version: number } & { [Table in ListedTable]?: Listing }>;

interface CityRows {
  cityCode: string;
  ids: number[];
  districtCodes: number[];
  names: string;
  toSpell: string;
}

/** Few enough that reading their names holds up no other request for long. */
const CITIES_PER_QUERY = 8;
const QUERIES_AT_ONCE = 3;

const oneLine = (column: Column): SQL =>
  sql`replace(replace(coalesce(${column}, ''), E'\\n', ' '), E'\\t', ' ')`;

const placeName = oneLine(places.name);

/** People add 站 or 地铁站 to a metro station's bare name, and say 火车站 for a railway's 站. */
const ROWS: Record<ListedTable, SQL> = {
  place: sql`select id, city_code, district_code,
      case kind
        when 'metro' then format(E'%1$s\\t%1$s站\\t%1$s地铁站', ${placeName})
        when 'rail' then ${placeName} || E'\\t' || regexp_replace(${placeName}, '(火车)?站?$', '火车站')
        else ${placeName} end as names,
      case when ${inArray(places.kind, SPELT_KINDS)} then ${placeName} end as to_spell
    from ${places}`,
  hotel: sql`select id, city_code, district_code, null as to_spell,
      ${oneLine(hotels.name)} || E'\\t' || ${oneLine(hotels.address)} as names
    from ${hotels}`,
};

const asLines = (names: SQL): SQL =>
  sql`string_agg(coalesce(E'\\t' || ${names} || E'\\t\\n', E'\\n'), '')`;

/** Joined by the database, since 350,000 rows as objects would take seconds and much memory. */
function readCities(db: Database, rows: SQL, cityCodes: string[]): Promise<CityRows[]> {
  return queryRows(
    db,
    sql`select city_code as "cityCode", json_agg(id) as ids,
          json_agg(coalesce(district_code, '0')::int) as "districtCodes",
          ${asLines(sql`names`)} as names, ${asLines(sql`to_spell`)} as "toSpell"
        from (${rows} where ${isAnyOf(sql`city_code`, cityCodes)} order by city_code, id) as listed
        group by city_code`,
  );
}

/** Apart from `fill`, so that it doesn't keep all of a query's rows in memory. */
const spelt = (toSpell: string): Listing["spellings"] =>
  lazy(() => indexNames(toSpell.replace(/[^\n\t]+/g, spellOut)));

async function fill(directory: Directory, db: Database, cityCodes: string[]): Promise<void> {
  for (const table of LISTED_TABLES) {
    for (const rows of await readCities(db, ROWS[table], cityCodes)) {
      const listing: Listing = {
        ids: Int32Array.from(rows.ids),
        districtCodes: Int32Array.from(rows.districtCodes),
        names: indexNames(rows.names),
        spellings: spelt(rows.toSpell),
      };
      Object.assign(directory.get(rows.cityCode) ?? {}, { [table]: listing });
      await yieldToEventLoop();
    }
  }
}

const latest = new WeakMap<Database, Directory>();

/** After an import, only the cities that it changed are read again. */
export const directoryOf = rememberFor(async (view: Pick<MarketView, "cities">, db: Database) => {
  const directory: Directory = new Map();
  const changed: string[] = [];
  for (const { cityCode, version } of view.cities.values()) {
    const known = latest.get(db)?.get(cityCode);
    if (known?.version !== version) changed.push(cityCode);
    directory.set(cityCode, known?.version === version ? known : { version });
  }
  const batches: string[][] = [];
  while (changed.length > 0) batches.push(changed.splice(0, CITIES_PER_QUERY));
  await pLimit(QUERIES_AT_ONCE).map(batches, (cityCodes) => fill(directory, db, cityCodes));
  latest.set(db, directory);
  return directory;
});
