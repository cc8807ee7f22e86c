/** Every open hotel in the country with its public price, laid out for the fit. */
import {
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
  TIERS,
  type Bounds,
  type Point,
  type Tier,
} from "@hotel-invest/common";
import { extent, maxIndex } from "d3-array";
import { Located } from "../../market/snapshot/point-index.ts";
import { pacer } from "../../pacer.ts";

export interface TableHotel extends Point {
  brand: string | null;
  tier: Tier | null;
  /** Such a tier says nothing about what the tier charges, since it follows from the price. */
  tierFromPrice: boolean;
  rooms: number | null;
  price: number | null;
  /** Set when it joins a table. */
  row: number;
}

export interface CityHotels {
  /** South first. */
  hotels: TableHotel[];
  /** In the same order. Few cities' names are ever shown, so they are unpacked on first use. */
  names: () => string[];
}

/** The rank after the tiers', for hotels whose tier no one has given. */
export const NO_TIER = TIERS.length;

/** Hotels that share a price level: a brand's, or the independents of a tier. */
export interface Family {
  brand: string | null;
  /** Of its tier. */
  rank: number;
}

export interface Chain {
  family: number;
  /** The tier of most of its hotels, even if guessed. */
  tier: Tier | null;
  hotels: Located<TableHotel>;
}

/** A city's hotels have consecutive rows. */
export interface CityRows {
  from: number;
  to: number;
  bounds: Bounds;
  names: CityHotels["names"];
  hotels: Located<TableHotel>;
}

export interface PriceTable {
  hotels: TableHotel[];
  cities: Map<string, CityRows>;
  /** The same, in order. */
  cityRows: CityRows[];
  /** The independents of each rank come first, so a rank is also their family. */
  families: Family[];
  chains: Map<string, Chain>;
  /** By hotel: its family, its own rank, and its city's place among `cities`. */
  family: Int32Array;
  rank: Uint8Array;
  city: Uint16Array;
  /** NaN where the price is unknown. */
  logPrice: Float64Array;
  /** On a flat map, which is only used to sort hotels into squares. */
  eastKm: Float32Array;
  northKm: Float32Array;
}

const CENTRAL_MERIDIAN = 110;

const rankOf = ({ tier, tierFromPrice }: TableHotel): number =>
  tier === null || tierFromPrice ? NO_TIER : TIERS.indexOf(tier);

function boundsOf({ items: points }: Located<Point>): Bounds {
  const [south = 0, north = 0] = [points.at(0)?.lat, points.at(-1)?.lat];
  const [west = 0, east = 0] = extent(points, ({ lng }) => lng);
  return { south, west, north, east };
}

function commonestRank(ranks: number[]): number {
  const counts = TIERS.map(() => 0);
  for (const rank of ranks) if (rank !== NO_TIER) counts[rank]++;
  return counts.some((count) => count > 0) ? maxIndex(counts) : NO_TIER;
}

function addChain(table: PriceTable, brand: string, hotels: TableHotel[]): void {
  const rank = commonestRank(hotels.map(({ row }) => table.rank[row]));
  const guessed = (): number[] => hotels.map(({ tier }) => (tier ? TIERS.indexOf(tier) : NO_TIER));
  const tier = TIERS[rank] ?? TIERS[commonestRank(guessed())] ?? null;
  const family = table.families.push({ brand, rank }) - 1;
  for (const { row } of hotels) table.family[row] = family;
  table.chains.set(brand, { family, tier, hotels: new Located(hotels) });
}

export async function tabulate(
  cities: AsyncIterable<[string, CityHotels]> | [string, CityHotels][],
): Promise<PriceTable> {
  const pace = pacer();
  const byCity = new Map<string, CityRows>();
  let size = 0;
  for await (const [cityCode, city] of cities) {
    const [from, hotels] = [size, new Located(city.hotels)];
    size += hotels.items.length;
    byCity.set(cityCode, { from, to: size, bounds: boundsOf(hotels), names: city.names, hotels });
    await pace();
  }
  const table: PriceTable = {
    hotels: [],
    cities: byCity,
    cityRows: [...byCity.values()],
    families: [...TIERS.keys(), NO_TIER].map((rank) => ({ brand: null, rank })),
    chains: new Map(),
    family: new Int32Array(size),
    rank: new Uint8Array(size),
    city: new Uint16Array(size),
    logPrice: new Float64Array(size),
    eastKm: new Float32Array(size),
    northKm: new Float32Array(size),
  };
  const byBrand = new Map<string, TableHotel[]>();
  for (const [city, { hotels }] of table.cityRows.entries()) {
    for (const hotel of hotels.items) {
      const { lat, lng, price, brand } = hotel;
      const row = (hotel.row = table.hotels.push(hotel) - 1);
      table.family[row] = table.rank[row] = rankOf(hotel);
      table.city[row] = city;
      table.logPrice[row] = price ? Math.log(price) : NaN;
      table.eastKm[row] =
        (lng - CENTRAL_MERIDIAN) * KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
      table.northKm[row] = lat * KM_PER_DEGREE;
      if (brand === null) continue;
      if (!byBrand.has(brand)) byBrand.set(brand, []);
      byBrand.get(brand)?.push(hotel);
    }
    await pace();
  }
  for (const [brand, hotels] of byBrand) {
    addChain(table, brand, hotels);
    await pace();
  }
  return table;
}

export function nameOf({ cityRows, city }: PriceTable, row: number): string {
  const { names, from } = cityRows[city[row]];
  return names()[row - from];
}

const ROWS_A_TURN = 8192;

/** Does `work` for every row, a stretch at a time, and lets other requests through in between. */
export function rowWalker({ hotels }: PriceTable): Walk {
  const pace = pacer();
  return async (work) => {
    for (let from = 0; from < hotels.length; from += ROWS_A_TURN) {
      work(from, Math.min(from + ROWS_A_TURN, hotels.length));
      await pace();
    }
  };
}

export type Walk = (work: (from: number, to: number) => void) => Promise<void>;
