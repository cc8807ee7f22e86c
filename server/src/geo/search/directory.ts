/** The names of imported places and hotels, held in memory city by city. */
import type { PlaceKind } from "@hotel-invest/common/market";
import { inArray, sql, type Column, type SQL } from "drizzle-orm";
import { queryRows, type Database } from "../../db/database.ts";
import { hotels, places } from "../../market/market.table.ts";
import { lazy } from "../../memo.ts";
import { spellOut } from "../names.ts";
import { NameIndex } from "./name-index.ts";

/** One table's rows in one city. Line N of each index is row N. */
export interface Listing {
  table: "place" | "hotel";
  ids: Int32Array;
  /** 0 for none. */
  districtCodes: Int32Array;
  names: NameIndex;
  /** Stations and sights in pinyin. */
  spellings(): NameIndex;
}

export type Directory = Map<string, Listing[]>;

interface CityRows {
  cityCode: string;
  ids: number[];
  districtCodes: number[];
  names: string;
  toSpell: string;
}

const SPELT_KINDS: PlaceKind[] = ["metro", "rail", "airport", "landmark", "scenic"];

const oneLine = (column: Column): SQL => sql`translate(coalesce(${column}, ''), E'\\n\\t', '  ')`;

/** Metro stations are listed bare, as 陆家嘴, while people add 站 or 地铁站. */
const placeNames = sql`case when ${places.kind} = 'metro'
  then format(E'%1$s\\t%1$s站\\t%1$s地铁站', ${oneLine(places.name)}) else ${oneLine(places.name)} end`;

/** Joined by the database, since 350,000 rows as objects would take seconds and much memory. */
function readCities(db: Database, rows: SQL): Promise<CityRows[]> {
  return queryRows(
    db,
    sql`select city_code as "cityCode", json_agg(id) as ids,
          json_agg(coalesce(district_code, '0')::int) as "districtCodes",
          string_agg(names, E'\\n') as names, string_agg(to_spell, E'\\n') as "toSpell"
        from (${rows} order by id) as listed group by city_code`,
  );
}

export async function loadDirectory(db: Database): Promise<Directory> {
  const tables = {
    place: sql`select id, city_code, district_code, ${placeNames} as names,
      case when ${inArray(places.kind, SPELT_KINDS)} then ${oneLine(places.name)} else '' end
        as to_spell from ${places}`,
    hotel: sql`select id, city_code, district_code, '' as to_spell,
      ${oneLine(hotels.name)} || E'\\t' || ${oneLine(hotels.address)} as names from ${hotels}`,
  };
  const directory: Directory = new Map();
  for (const table of ["place", "hotel"] as const) {
    for (const { cityCode, toSpell, ...rows } of await readCities(db, tables[table])) {
      const listing: Listing = {
        table,
        ids: Int32Array.from(rows.ids),
        districtCodes: Int32Array.from(rows.districtCodes),
        names: new NameIndex(rows.names),
        spellings: lazy(() => new NameIndex(toSpell.trim() && spellOut(toSpell))),
      };
      directory.set(cityCode, [...(directory.get(cityCode) ?? []), listing]);
    }
  }
  return directory;
}
