/** Whether a row of `hotels` is a stored hotel or a new one. */
import type { Point } from "@hotel-invest/common";
import { sql, type SQL } from "drizzle-orm";
import { hotels, storedNameKey } from "../../market/market.table.ts";
import { firstFreeId } from "../../db/ids.ts";
import { hotelIds } from "../../market/store/imports.table.ts";
import { Fault } from "../cells/cell.ts";
import { type Known, nameKey, NearbyIndex, SAME_SPOT_KM } from "./matching.ts";
import { lookUpIn } from "./stored-rows.ts";
import type { ImportContext } from "./table-spec.ts";

const SAME_NAME_AND_ID_KM = 5;

/** Such an id may be only a row's number, which unrelated hotels in two files share by chance. */
const ROW_NUMBER = /^\d{1,5}$/;
const LIKE_NAME_KM = 1;

const MOVED_AND_RENAMED = new Fault(
  "is the id of a stored hotel nearby, but both name and position differ. To correct that hotel, change them in separate imports; for another hotel, give another id or none",
  "附近已有酒店使用此 ID，但名称和位置都不同。如需更正，请分两次导入，分别修改名称和位置；若是另一家酒店，请改用其他 ID 或留空",
  "sourceId",
);

/** Whether most characters of one name are in the other. */
const mostlyIn = (name: string, other: string): boolean =>
  [...name].filter((character) => other.includes(character)).length > name.length / 2;

/** A row for each id that a source has for a hotel. The limit keeps the join from scanning hotels. */
export const hotelsBySourceId = ({ stored }: ImportContext): SQL => sql`
  select given.source_id as key, given.source, id, name, address, lat, lng, city_code as city
  from ${hotelIds} given,
    lateral (select * from ${stored(hotels)} hotel where id = hotel_id limit 1) hotel`;

interface Named {
  name: string;
  sourceId?: string;
}

interface HotelMatcher {
  /** Must have been given a row before `idOf` is. */
  lookUp(batch: Named[]): Promise<void>;
  idOf(point: Point, row: Named): number | Fault;
}

/**
 * Gives a row of `hotels` the id of the hotel that it repeats, or a new one. Two rows are one hotel
 * if they share a name or an id within 200 m, or both within 5 km. A row that could be either a
 * correction or a new hotel is a fault.
 */
export async function hotelMatcher(context: ImportContext): Promise<HotelMatcher> {
  const { db, stored } = context;
  const [byName, byId] = [new NearbyIndex(), new NearbyIndex()];
  const lookUpNames = lookUpIn<Known>(
    db,
    sql`select ${storedNameKey(sql`name`)} as key, id, lat, lng from ${stored(hotels)} hotel`,
    (hotel) => byName.add(hotel.key, hotel),
  );
  const storedNames = new Map<number, string>();
  const lookUpIds = lookUpIn<Known & Named>(db, hotelsBySourceId(context), (hotel) => {
    byId.add(hotel.key, hotel);
    storedNames.set(hotel.id, hotel.name);
  });
  let nextId = await firstFreeId(db, hotels);

  async function lookUp(batch: Named[]): Promise<void> {
    await lookUpNames(batch.map(({ name }) => nameKey(name)));
    await lookUpIds(batch.map(({ sourceId }) => sourceId));
  }

  function mayBeCorrection(point: Point, name: string, sourceId: string): boolean {
    const isRowNumber = ROW_NUMBER.test(sourceId);
    const near = byId.within(sourceId, point, isRowNumber ? LIKE_NAME_KM : SAME_NAME_AND_ID_KM);
    return near.some(({ id }) => {
      const old = storedNames.get(id);
      return old !== undefined && (!isRowNumber || mostlyIn(old, name) || mostlyIn(name, old));
    });
  }

  function idOf(point: Point, { name, sourceId }: Named): number | Fault {
    const key = nameKey(name);
    const sameId = (km: number): Known[] => (sourceId ? byId.within(sourceId, point, km) : []);
    const same =
      sameId(SAME_NAME_AND_ID_KM).find((other) => byName.has(key, other)) ??
      byName.within(key, point, SAME_SPOT_KM)[0] ??
      sameId(SAME_SPOT_KM)[0];
    if (!same && sourceId && mayBeCorrection(point, name, sourceId)) return MOVED_AND_RENAMED;
    const known = same ?? { id: nextId++, lat: point.lat, lng: point.lng };
    byName.add(key, known);
    if (sourceId) byId.add(sourceId, known);
    return known.id;
  }

  return { lookUp, idOf };
}
