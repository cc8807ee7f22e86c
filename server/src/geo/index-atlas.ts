/** Answers geography's questions from an atlas, reading no more of it than they need. */
import type { Bounds, Point } from "@hotel-invest/common";
import { cityCodeOf, isMainland, provinceCodeOf } from "@hotel-invest/common/geo";
import { pairs } from "d3-array";
import Flatbush from "flatbush";
import type { Atlas, AtlasCity, Region } from "./atlas.ts";
import { provinces } from "./built-in-atlas.ts";
import type { City, District, Geography, Location } from "./geography.ts";
import { lazy } from "../memo.ts";
import { sumBy } from "../statistics.ts";
import { englishName } from "./names.ts";
import { boundsOfAll, isEnclosed, overlap, type Shape } from "./shape.ts";

/** Outlines are simplified, so a waterfront hotel can fall just outside every one of them. */
const SNAP_KM = 1;
/** More than that, even in longitude at the country's northern tip. */
const SNAP_DEGREES = 0.016;
/** Imports locate hundreds of thousands of points, so the candidates of each cell are kept. */
const CELLS_PER_DEGREE = 8;

interface Land {
  shape: Shape;
  location: Location;
}

interface IndexedCity {
  city: City;
  source: AtlasCity;
  lands(): Land[];
}

function toDistrict({ code, name, seat, shape }: Region, cityCode: string): District {
  const centre = shape.holds(seat) ? seat : shape.innerPoint();
  return { code, cityCode, name, nameEn: englishName(name), centre, seat };
}

/** 苏州 and 宿州 are both Suzhou, so the later one also names its province. */
function distinctEnglishName({ code, name }: AtlasCity, taken: Set<string>): string {
  const plain = englishName(name);
  const province = provinces().find((region) => region.code === provinceCodeOf(code));
  const distinct =
    taken.has(plain) && province ? `${plain} (${englishName(province.name)})` : plain;
  taken.add(plain);
  return distinct;
}

function indexCity(source: AtlasCity, nameEn: string): IndexedCity {
  const { code, name, seat } = source;
  const lands: () => Land[] = lazy(() =>
    source.regions().map((region) => ({
      shape: region.shape,
      location: { city, district: region.code === code ? null : toDistrict(region, code) },
    })),
  );
  const districts = lazy(() => lands().flatMap(({ location }) => location.district ?? []));
  const areaKm2 = lazy(() => sumBy(lands(), ({ shape }) => shape.areaKm2));
  const bounds = lazy(() => boundsOfAll(lands().map(({ shape }) => shape.bounds)));
  const city: City = {
    code,
    name,
    nameEn,
    centre: seat,
    get districts() {
      return districts();
    },
    get areaKm2() {
      return areaKm2();
    },
    get bounds() {
      return bounds();
    },
  };
  return { city, source, lands };
}

/** Where outlines overlap, a district's is the finer; of two cities, the smaller is an enclave. */
function mostExact(holders: Land[]): Land {
  if (holders.length === 1) return holders[0];
  return (
    holders.find(({ location }) => location.district) ??
    holders.sort((a, b) => a.location.city.areaKm2 - b.location.city.areaKm2)[0]
  );
}

function nearestWithinSnap(lands: Land[], point: Point): Land | undefined {
  return lands
    .map((land) => ({ land, km: land.shape.edgeDistanceKm(point) }))
    .filter(({ km }) => km <= SNAP_KM)
    .sort((a, b) => a.km - b.km)[0]?.land;
}

function widened({ south, west, north, east }: Bounds): Bounds {
  const margin = SNAP_DEGREES;
  return { south: south - margin, west: west - margin, north: north + margin, east: east + margin };
}

const cellBounds = (row: number, column: number): Bounds => ({
  south: row / CELLS_PER_DEGREE,
  west: column / CELLS_PER_DEGREE,
  north: (row + 1) / CELLS_PER_DEGREE,
  east: (column + 1) / CELLS_PER_DEGREE,
});

export function indexAtlas(atlas: Atlas): Geography {
  const taken = new Set<string>();
  const indexed = atlas.cities.map((city) => indexCity(city, distinctEnglishName(city, taken)));
  const byCode = new Map(indexed.map(({ city }) => [city.code, city]));
  const cityOf = (code: string): City | undefined => byCode.get(cityCodeOf(code));
  const reaches = new Flatbush(indexed.length);
  for (const { reach } of atlas.cities)
    reaches.add(reach.west, reach.south, reach.east, reach.north);
  reaches.finish();
  const reaching = ({ west, south, east, north }: Bounds): IndexedCity[] =>
    reaches
      .search(west, south, east, north)
      .sort((a, b) => a - b)
      .map((at) => indexed[at]);

  function landsIn(bounds: Bounds): Land[] {
    const found = [];
    for (const { lands } of reaching(bounds)) {
      for (const land of lands()) if (overlap(land.shape.bounds, bounds)) found.push(land);
    }
    return found;
  }

  const landsByCell = new Map<number, Land[]>();
  function landsNear({ lat, lng }: Point): Land[] {
    const row = Math.floor(lat * CELLS_PER_DEGREE);
    const column = Math.floor(lng * CELLS_PER_DEGREE);
    const cell = row * 360 * CELLS_PER_DEGREE + column;
    const lands = landsByCell.get(cell) ?? landsIn(widened(cellBounds(row, column)));
    if (lands.length > 0) landsByCell.set(cell, lands);
    return lands;
  }

  return {
    provinces: provinces()
      .filter(({ code }) => isMainland(code))
      .map(({ code, name }) => ({ code, name, nameEn: englishName(name) })),
    cities: [...byCode.values()],
    city: (code) => byCode.get(code),
    cityOf,
    district: (code) => cityOf(code)?.districts.find((district) => district.code === code),
    citiesTouching(bounds) {
      const wide = widened(bounds);
      return reaching(wide)
        .filter(({ lands }) => lands().some(({ shape }) => overlap(shape.bounds, wide)))
        .map(({ city }) => city);
    },
    locate(point) {
      if (atlas.uncovered.some((shape) => shape.holds(point))) return null;
      const near = landsNear(point);
      const holders = near.filter(({ shape }) => shape.holds(point));
      const land = holders.length > 0 ? mostExact(holders) : nearestWithinSnap(near, point);
      return land?.location ?? null;
    },
    landAlong(city, lat) {
      const lands = landsIn({ ...city.bounds, south: lat, north: lat });
      const crossings = lands.map(({ shape }) => shape.crossings(lat));
      const edges = [...new Set(([] as number[]).concat(...crossings))].sort((a, b) => a - b);
      return pairs(edges).flatMap(([west, east]) => {
        const holders = lands.filter((_, at) => isEnclosed((west + east) / 2, crossings[at]));
        const location = holders.length > 0 ? mostExact(holders).location : null;
        return location?.city === city ? { west, east, district: location.district } : [];
      });
    },
    only: (city) =>
      indexAtlas({ ...atlas, cities: atlas.cities.filter(({ code }) => code === city.code) }),
    outlines(bounds, level) {
      const mainland = {
        province: () => atlas.roughShapes(),
        city: () => reaching(bounds).flatMap(({ source }) => source.roughShapes()),
        district: () => landsIn(bounds).map(({ shape }) => shape),
      }[level]();
      return [...mainland, ...atlas.uncovered].filter((shape) => overlap(shape.bounds, bounds));
    },
  };
}
