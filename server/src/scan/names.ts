/** Names an area after the station or town that people would know it by. */
import { distanceKm, type Point } from "@hotel-invest/common";
import type { ScanArea } from "@hotel-invest/common/scan";
import { least } from "d3-array";
import type { City } from "../geo/geography.ts";
import { englishPlaceName } from "../geo/names.ts";
import { towns } from "../geo/towns.ts";
import type { MarketView } from "../market/market.ts";
import { Located } from "../market/snapshot/point-index.ts";
import { lazy, memoised } from "../memo.ts";
import { narrowingAt } from "./grid.ts";

type Names = Pick<ScanArea, "name" | "nameEn">;

const STATION_KM = 1.2;
const TOWN_KM = 25;
/** Farther than this, the name says which way. Areas are 2 km apart, so no two share a bare name. */
const ON_THE_SPOT_KM = 1;
const WAYS = {
  zh: ["东", "东北", "北", "西北", "西", "西南", "南", "东南"],
  en: ["E", "NE", "N", "NW", "W", "SW", "S", "SE"],
};

const locatedTowns = lazy(
  () =>
    new Located(
      towns().map(({ names, nameEn, centre: { lat, lng } }) => ({
        name: names[0],
        nameEn,
        lat,
        lng,
      })),
    ),
);

const nearestTo = <Place extends Point>(point: Point, places: Place[]): Place | undefined =>
  least(places, (place) => distanceKm(point, place));

function stationBy(point: Point, { hubs }: MarketView): (Names & Point) | undefined {
  const near = [hubs.metro, hubs.rail, hubs.airport].flatMap(
    (kind) => kind?.within(point, STATION_KM) ?? [],
  );
  const station = nearestTo(point, near);
  return (
    station && { ...station, nameEn: englishPlaceName(station.name, station.kind) ?? station.name }
  );
}

const seatsOf = memoised((city: City) =>
  [{ ...city, seat: city.centre }, ...city.districts].map(
    ({ name, nameEn, seat: { lat, lng } }) => ({
      name: `${name}政府`,
      nameEn: `${nameEn} government`,
      lat,
      lng,
    }),
  ),
);

const townBy = (point: Point, city: City): Names & Point =>
  nearestTo(point, [...locatedTowns().within(point, TOWN_KM), ...seatsOf(city)]) ??
  seatsOf(city)[0];

export function nameArea(point: Point, city: City, view: MarketView): Names {
  const { name, nameEn, lat, lng } = stationBy(point, view) ?? townBy(point, city);
  const km = distanceKm(point, { lat, lng });
  if (km < ON_THE_SPOT_KM) return { name, nameEn };
  const bearing = Math.atan2(point.lat - lat, (point.lng - lng) * narrowingAt(lat));
  const way = (Math.round((4 * bearing) / Math.PI) + 8) % 8;
  return {
    name: `${name}以${WAYS.zh[way]} ${Math.round(km)} 公里`,
    nameEn: `${Math.round(km)} km ${WAYS.en[way]} of ${nameEn}`,
  };
}
