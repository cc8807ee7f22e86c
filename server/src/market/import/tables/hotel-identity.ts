/** Which hotel a row is about. */
import type { Point } from "@hotel-invest/common";
import { sql, type SQL } from "drizzle-orm";
import { hotels } from "../../market.table.ts";
import { firstFreeId } from "../../store/ids.ts";
import { hotelIds } from "../../store/imports.table.ts";
import { Misread } from "../cells/cell.ts";
import { eachStored } from "./each-stored.ts";
import { type Known, nameKey, NearbyIndex, SAME_SPOT_KM } from "./matching.ts";
import type { ImportContext } from "./table-spec.ts";

const SAME_NAME_AND_ID_KM = 5;

type StoredHotel = Known & { name: string; city: string; ids: [string, string][] | null };

/** With each of its ids as a pair of source and id. */
const storedHotels = ({ stored }: ImportContext): SQL => sql`
  select id, name, lat, lng, city_code as city, (
    select json_agg(json_build_array(source, source_id)) from ${hotelIds} where hotel_id = hotel.id
  ) as ids
  from ${stored(hotels)} hotel`;

/**
 * Gives a row of `hotels` the id of the hotel that it repeats, or a new one. Two rows are one hotel
 * if they share a name or an id within 200 m, or both within 5 km.
 */
export async function hotelMatcher(
  context: ImportContext,
): Promise<(point: Point, name: string, sourceId?: string) => number> {
  const [byName, byId] = [new NearbyIndex(), new NearbyIndex()];
  await eachStored<StoredHotel>(
    context.db,
    storedHotels(context),
    ({ id, name, lat, lng, ids }) => {
      const known = { id, lat, lng };
      byName.add(nameKey(name), known);
      for (const [, sourceId] of ids ?? []) byId.add(sourceId, known);
    },
  );
  let nextId = await firstFreeId(context.db, hotels);

  return (point, name, sourceId) => {
    const key = nameKey(name);
    const sameId = (km: number): Known[] => (sourceId ? byId.within(sourceId, point, km) : []);
    const known = sameId(SAME_NAME_AND_ID_KM).find((other) => byName.has(key, other)) ??
      byName.within(key, point, SAME_SPOT_KM)[0] ??
      sameId(SAME_SPOT_KM)[0] ?? { id: nextId++, lat: point.lat, lng: point.lng };
    byName.add(key, known);
    if (sourceId) byId.add(sourceId, known);
    return known.id;
  };
}

interface Found {
  hotelId: number;
  city: string;
}

const UNKNOWN_ID = new Misread(
  "is not the id of any imported hotel; import the hotels first, with their id column",
  "没有这个 ID 的酒店，请先导入带 ID 列的酒店表",
  "hotelId",
);

function ambiguousId(sources: string[]): Misread {
  const names = [...new Set(sources)].sort();
  const [en, zh] =
    names.length > 1
      ? [
          `choose with --source, one of: ${names.join(", ")}`,
          `请在“数据来源”中填写：${names.join("、")}之一`,
        ]
      : [`the source ${names[0]} gave it to each`, `来源“${names[0]}”中此 ID 不唯一`];
  return new Misread(`fits more than one hotel; ${en}`, `对应多家酒店，${zh}`, "hotelId");
}

/** Finds the hotel that another table's `hotel_id` means. */
export async function hotelFinder(
  context: ImportContext,
): Promise<(sourceId: string) => Found | Misread> {
  const bySourceId = new Map<string, (Found & { source: string })[]>();
  await eachStored<StoredHotel>(context.db, storedHotels(context), ({ id, city, ids }) => {
    for (const [source, sourceId] of ids ?? []) {
      const owner = { hotelId: id, city, source };
      if (!bySourceId.get(sourceId)?.push(owner)) bySourceId.set(sourceId, [owner]);
    }
  });
  const areOne = (owners: Found[]): boolean =>
    owners.length > 0 && owners.every(({ hotelId }) => hotelId === owners[0].hotelId);

  return (sourceId) => {
    const owners = bySourceId.get(sourceId);
    if (!owners) return UNKNOWN_ID;
    const fitting = areOne(owners)
      ? owners
      : owners.filter(({ source }) => source === context.source);
    if (!areOne(fitting)) return ambiguousId(owners.map(({ source }) => source));
    return { hotelId: fitting[0].hotelId, city: fitting[0].city };
  };
}
