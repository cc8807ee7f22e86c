/** Finds the market around a pin, or of a city, and refuses where there is none. */
import type { Point, Wording } from "@hotel-invest/common";
import { COVERED_CITY_HOTELS } from "@hotel-invest/common/market";
import type { ReportScope } from "@hotel-invest/common/report";
import { circleArea, cityArea, type Area } from "../../evaluation/area.ts";
import type { Geography, Location } from "../../geo/geography.ts";
import { snapshotsAround, type MarketView } from "../../market/market.ts";

export interface ReportArea extends Location {
  centre: Point;
  area: Area;
}

export function locateScope({ geography }: MarketView, scope: ReportScope): Location | null {
  if (!("cityCode" in scope)) return geography.locate(scope);
  const city = geography.city(scope.cityCode);
  return city ? { city, district: null } : null;
}

/** Null outside every covered city. */
export async function findReportArea(
  view: MarketView,
  scope: ReportScope,
): Promise<ReportArea | null> {
  const location = locateScope(view, scope);
  const openHotels = (location && view.cities.get(location.city.code)?.openHotels) ?? 0;
  if (!location || openHotels < COVERED_CITY_HOTELS) return null;
  const home = view.snapshot(location.city.code);
  if ("cityCode" in scope)
    return { ...location, centre: location.city.centre, area: cityArea(await home) };
  const [city, snapshots] = await Promise.all([home, snapshotsAround(view, scope, scope.radiusKm)]);
  return { ...location, centre: scope, area: circleArea(city, snapshots, scope) };
}

/** The pin's city, and each neighbour that has a hotel in the circle. */
export const citiesIn = ({ city, snapshots, found }: Area): string[] =>
  snapshots
    .filter((snapshot, at) => snapshot === city || found[at].rows.length > 0)
    .map(({ cityCode }) => cityCode);

/** Reports carry their areas' names, so that they read the same offline and after a renaming. */
export function areaNames(
  geography: Geography,
  codes: (string | undefined)[],
): Record<string, Wording> {
  const areaOf = (code: string): Geography["provinces"][number] | undefined =>
    geography.city(code) ??
    geography.district(code) ??
    geography.provinces.find((province) => province.code === code);
  const areas = codes.flatMap((code) => (code && areaOf(code)) || []);
  return Object.fromEntries(
    areas.map(({ code, name, nameEn }) => [code, { zh: name, en: nameEn }]),
  );
}

export const hasEveryHotel = ({ completeCities }: MarketView, area: Area): boolean =>
  citiesIn(area).every((cityCode) => completeCities.has(cityCode));
