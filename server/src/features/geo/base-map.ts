/** Outlines and names for a viewport, in as much detail as a screen of it can show. */
import { within, type Bounds } from "@hotel-invest/common";
import type { BaseMap, MapLabel } from "@hotel-invest/common/geo";
import type { PlaceKind } from "@hotel-invest/common/market";
import polyline from "@googlemaps/polyline-codec";
import { and, between, inArray, sql } from "drizzle-orm";
import simplify from "simplify-js";
import type { Database } from "../../db/database.ts";
import { places } from "../../market/market.table.ts";
import type { MarketView } from "../../market/market.ts";
import type { Geography } from "../../geo/geography.ts";
import { englishPlaceName, shortName } from "../../geo/names.ts";
import { placeTown, towns } from "../../geo/towns.ts";

/** The widest view, in degrees, that shows each thing. */
const SHOWN_UP_TO = { cityOutlines: 30, districts: 6, towns: 1.2, places: 1.2 };
/** An outline may stray by this share of the view: about a pixel. */
const TOLERANCE = 1 / 2500;
const MAX_PLACES = 600;

/** In order of use for finding one's way. */
const LABELLED_KINDS: PlaceKind[] = [
  "landmark",
  "airport",
  "rail",
  "metro",
  "scenic",
  "convention",
  "university",
  "hospital",
  "mall",
];

function landIn(geography: Geography, bounds: Bounds, span: number): BaseMap["land"] {
  const level =
    span > SHOWN_UP_TO.cityOutlines
      ? "province"
      : span > SHOWN_UP_TO.districts
        ? "city"
        : "district";
  return geography.outlines(bounds, level).map((shape) =>
    shape
      .outline()
      .map((ring) => simplify(ring, span * TOLERANCE))
      .filter((ring) => ring.length > 3)
      .map((ring) => polyline.encode(ring.map(({ x, y }) => [y, x]))),
  );
}

function cityLabels({ geography, cities }: MarketView): MapLabel[] {
  const size = (code: string): number => cities.get(code)?.openHotels ?? 0;
  return [...geography.cities]
    .sort((a, b) => size(b.code) - size(a.code))
    .map(({ name, nameEn, centre }) => ({
      kind: "city",
      name: shortName(name),
      nameEn,
      ...centre,
    }));
}

const districtLabels = (geography: Geography, bounds: Bounds): MapLabel[] =>
  geography
    .citiesTouching(bounds)
    .flatMap((city) => city.districts)
    .map(({ name, nameEn, centre }) => ({ kind: "district", name, nameEn, ...centre }));

const townLabels = (geography: Geography, bounds: Bounds): MapLabel[] =>
  towns()
    .filter(({ centre }) => within(bounds, centre))
    .flatMap((town) => placeTown(town, geography) ?? [])
    .map(({ names, nameEn, centre }) => ({ kind: "town", name: names[0], nameEn, ...centre }));

async function placeLabels(
  db: Database,
  geography: Geography,
  bounds: Bounds,
): Promise<MapLabel[]> {
  const cityCodes = geography.citiesTouching(bounds).map(({ code }) => code);
  const rows = await db
    .select({ name: places.name, kind: places.kind, lat: places.lat, lng: places.lng })
    .from(places)
    .where(
      and(
        inArray(places.cityCode, cityCodes),
        inArray(places.kind, LABELLED_KINDS),
        between(places.lat, bounds.south, bounds.north),
        between(places.lng, bounds.west, bounds.east),
        sql`${places.planned} is not true`,
      ),
    )
    .orderBy(
      sql`array_position(${`{${LABELLED_KINDS.join()}}`}::text[], ${places.kind})`,
      places.id,
    )
    .limit(MAX_PLACES);
  return rows.map((row) => ({ ...row, nameEn: englishPlaceName(row.name, row.kind) }));
}

export async function drawBaseMap(
  db: Database,
  view: MarketView,
  bounds: Bounds,
): Promise<BaseMap> {
  const { geography } = view;
  const span = Math.max(bounds.north - bounds.south, bounds.east - bounds.west);
  const labels = [
    cityLabels(view),
    span <= SHOWN_UP_TO.districts ? districtLabels(geography, bounds) : [],
    span <= SHOWN_UP_TO.places ? await placeLabels(db, geography, bounds) : [],
    span <= SHOWN_UP_TO.towns ? townLabels(geography, bounds) : [],
  ];
  return {
    land: landIn(geography, bounds, span),
    labels: labels.flat().filter((label) => within(bounds, label)),
  };
}
