/** Turns candidates into the matches that a user is shown. */
import type { PlaceMatch } from "@hotel-invest/common/geo";
import { inArray } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { hotels, places } from "../market/market.table.ts";
import type { Geography } from "../geo/geography.ts";
import type { Candidate } from "./candidates.ts";
import type { Area } from "./gazetteer.ts";
import type { PastedPoint } from "./pasted-point.ts";

type Naming = Pick<PlaceMatch, "label" | "name" | "area">;

function naming(name: string, outer: (string | undefined)[]): Naming {
  const area = outer.filter(Boolean).join(" ");
  return { name, area, label: `${area} ${name}`.trim() };
}

function describeArea({
  level,
  name,
  centre,
  city,
  district,
  approximate = false,
}: Area): PlaceMatch {
  const names = {
    province: naming(city.name, [name]),
    city: naming(name, []),
    district: naming(name, [city.name]),
    town: naming(name, [city.name, district?.name]),
  };
  const precision = level === "province" ? "city" : level;
  return {
    ...names[level],
    ...centre,
    precision,
    kind: null,
    cityCode: city.code,
    approximate,
  };
}

/** Null outside the mainland. */
export function pinnedMatch(geography: Geography, point: PastedPoint): PlaceMatch | null {
  const [lat, lng] = [point.lat, point.lng].map((angle) => Number(angle.toFixed(6)));
  const location = geography.locate({ lat, lng });
  if (!location) return null;
  const names = naming(point.name ?? `${lat}, ${lng}`, [
    location.city.name,
    location.district?.name,
  ]);
  const cityCode = location.city.code;
  return { ...names, lat, lng, precision: "place", kind: null, cityCode, approximate: false };
}

/** In the order given. Null for a row that an import has taken away since it was indexed. */
export async function describe(
  db: Database,
  candidates: Candidate[],
): Promise<(PlaceMatch | null)[]> {
  const idsIn = (table: string): number[] =>
    candidates.flatMap((found) => ("id" in found && found.table === table ? found.id : []));
  const [placeRows, hotelRows] = await Promise.all([
    db
      .select()
      .from(places)
      .where(inArray(places.id, idsIn("place"))),
    db
      .select()
      .from(hotels)
      .where(inArray(hotels.id, idsIn("hotel"))),
  ]);
  const rows = {
    place: placeRows,
    hotel: hotelRows.map((row) => ({ ...row, kind: "hotel" as const, approximate: false })),
  };
  return candidates.map((found) => {
    if ("area" in found) return describeArea(found.area);
    const row = rows[found.table].find(({ id }) => id === found.id);
    if (!row) return null;
    const { name, lat, lng, kind, cityCode, districtCode } = row;
    const approximate = found.nearby || row.approximate;
    const district = found.city.districts.find(({ code }) => code === districtCode);
    const precision = found.nearby ? "town" : "place";
    const names = naming(name, [found.city.name, district?.name]);
    return { ...names, lat, lng, precision, kind, cityCode, approximate };
  });
}
