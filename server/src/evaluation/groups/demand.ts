import { distanceKm, type Point } from "@hotel-invest/common";
import type { PlaceKind } from "@hotel-invest/common/market";
import { blank, roundFigure, type Reading, type ReportPlace } from "@hotel-invest/common/report";
import type { Place, PlacesByKind } from "../../market/snapshot/snapshot.ts";
import { sum, valueAt } from "../../statistics.ts";
import { itemsIn, type Area } from "../area.ts";
import { counted, estimatedIf, measured, sumOf, type Readings } from "../readings.ts";

// A short search usually finds one, and spares measuring a whole metro network.
const HUB_REACHES_KM = [3, 50];
const DINING_REACH_KM = 0.5;
const LARGEST_LISTED = 3;
const PLANNED_LISTED = 10;

const HUBS = {
  metro_km: "metro",
  rail_km: "rail",
  airport_km: "airport",
  expo_km: "convention",
} as const;
const SIZED = {
  hospital_beds: "hospital",
  students: "university",
  mall_area: "mall",
  office_area: "office",
  scenic_visits: "scenic",
} as const;

type Id =
  keyof typeof HUBS | keyof typeof SIZED | "metro_stations" | "dining_500m" | "planned_places";

function nearestHub(hubs: PlacesByKind, kind: PlaceKind, pin: Point): Place | undefined {
  for (const reachKm of HUB_REACHES_KM) {
    const near = hubs[kind]?.around(pin, reachKm);
    if (near?.km.length) return near.among[near.rows[near.km.indexOf(Math.min(...near.km))]];
  }
  return undefined;
}

/** None is only an answer where that kind of place was imported. */
const countOf = (count: number, imported: boolean): Reading =>
  count > 0 || imported ? counted(count) : blank("no_data");

function largest(places: Place[], count: number): Place[] {
  const sizeOf = (place: Place): number => place.size ?? 0;
  // Sorting only those that can be among them is several times as quick.
  const least = places.length > count ? valueAt(places.map(sizeOf), places.length - count) : 0;
  const contenders = places.filter((place) => sizeOf(place) >= least);
  return contenders.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, count);
}

/** The figures, and the places that a report names. */
export function demand(
  area: Area,
  hubs: PlacesByKind,
): { readings: Readings<Id>; places: ReportPlace[] } {
  const { city, circle, snapshots } = area;
  const named: Place[] = [];
  const placesOf = (kind: PlaceKind): Place[] => itemsIn(area, ({ places }) => places[kind]);

  function distanceTo(kind: PlaceKind): Reading {
    if (!circle) return blank("not_applicable");
    const hub = nearestHub(hubs, kind, circle);
    if (!hub) return blank("no_data");
    named.push(hub);
    return estimatedIf(hub.approximate, measured(distanceKm(circle, hub), 1));
  }

  function sizeOf(kind: PlaceKind): Reading {
    const places = placesOf(kind);
    named.push(...largest(places, LARGEST_LISTED));
    return sumOf(places, (place) => place.size, kind in city.places);
  }

  function dining(): Reading {
    if (!circle) return blank("not_applicable");
    const count = sum(snapshots.map(({ dining }) => dining.search(circle, DINING_REACH_KM).length));
    return countOf(count, city.dining.size > 0);
  }

  const each = <Key extends string>(
    kinds: Record<Key, PlaceKind>,
    figure: (kind: PlaceKind) => Reading,
  ): Record<Key, Reading> =>
    Object.fromEntries(
      Object.entries<PlaceKind>(kinds).map(([id, kind]) => [id, figure(kind)]),
    ) as Record<Key, Reading>;
  const planned = itemsIn(area, (snapshot) => snapshot.planned);
  const readings = {
    ...each(HUBS, distanceTo),
    ...each(SIZED, sizeOf),
    metro_stations: countOf(placesOf("metro").length, "metro" in city.places),
    dining_500m: dining(),
    planned_places: countOf(planned.length, city.knows.planned),
  };
  const places = circle
    ? [...named, ...largest(planned, PLANNED_LISTED)].map(
        ({ name, kind, size, planned, lat, lng }) => {
          const km = roundFigure(distanceKm(circle, { lat, lng }), "km");
          return { name, kind, size, planned: planned === true, lat, lng, km };
        },
      )
    : [];
  return { readings, places };
}
