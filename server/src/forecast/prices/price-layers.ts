/**
 * A fit's hotels as layers. Those that lie close together, for a scale's reach, are pooled at their
 * centre, so a point has at most some 200 pools in reach however dense its city is.
 */
import { TIERS, within, type Bounds, type Point } from "@hotel-invest/common";
import { relevance } from "@hotel-invest/common/forecast";
import { bisector } from "d3-array";
import { overlap } from "../../geo/shape.ts";
import { Located } from "../../market/snapshot/point-index.ts";
import { pacer } from "../../pacer.ts";
import { widened } from "../bounds.ts";
import { HOTEL_COUNT, layerOf, PRICE_SCALES, type Layer, type Scale } from "../layers.ts";
import { gridKey } from "./lattice.ts";
import type { PriceFit } from "./price-fit.ts";
import type { CityRows, PriceTable } from "./price-table.ts";

const POOLS_PER_REACH = 8;

/** By a hotel's rank, what it says about each tier. */
export const RELEVANCE = [...TIERS, null].map((own) => TIERS.map((tier) => relevance(tier, own)));

interface Pool extends Point {
  /** Where its values begin among those of all pools. */
  start: number;
}

export interface PriceLayer extends Layer {
  pools: Map<number, Point>;
}

export const poolKey = (table: PriceTable, row: number, reachKm: number): number =>
  gridKey(
    Math.floor((table.eastKm[row] * POOLS_PER_REACH) / reachKm),
    Math.floor((table.northKm[row] * POOLS_PER_REACH) / reachKm),
  );

export const citiesIn = ({ cityRows }: PriceTable, bounds: Bounds): CityRows[] =>
  cityRows.filter((city) => overlap(city.bounds, bounds));

const byLatitude = bisector(({ lat }: Point) => lat);

function addToPool(pool: Pool, values: Float64Array, fit: PriceFit, row: number): void {
  const { table, weight, residual } = fit;
  const { start } = pool;
  const count = ++values[start + HOTEL_COUNT];
  pool.lat += (table.hotels[row].lat - pool.lat) / count;
  pool.lng += (table.hotels[row].lng - pool.lng) / count;
  const says = RELEVANCE[table.families[table.family[row]].rank];
  for (let rank = 0; rank < TIERS.length; rank++) {
    const share = weight[row] * says[rank];
    values[start + rank * 2] += share;
    values[start + rank * 2 + 1] += share * residual[row];
  }
}

function rowsIn({ table, weight }: PriceFit, region: Bounds): number[] {
  const rows: number[] = [];
  for (const { from, hotels } of citiesIn(table, region)) {
    const to = from + byLatitude.right(hotels.items, region.north);
    for (let row = from + byLatitude.left(hotels.items, region.south); row < to; row++) {
      if (weight[row] !== 0 && within(region, table.hotels[row])) rows.push(row);
    }
  }
  return rows;
}

function pooled(
  fit: PriceFit,
  rows: number[],
  { reachKm, width }: Scale,
): [Map<number, Pool>, Float64Array] {
  const pools = new Map<number, Pool>();
  const values = new Float64Array(rows.length * width);
  for (const row of rows) {
    const key = poolKey(fit.table, row, reachKm);
    let pool = pools.get(key);
    if (!pool) pools.set(key, (pool = { lat: 0, lng: 0, start: pools.size * width }));
    addToPool(pool, values, fit, row);
  }
  return [pools, values];
}

async function priceLayer(fit: PriceFit, scale: Scale, bounds: Bounds): Promise<PriceLayer> {
  const pace = pacer();
  // Wide enough that a pool in reach is whole, and so the same from either side of a border.
  const region = widened(bounds, scale.reachKm * (1 + 2 / POOLS_PER_REACH));
  const [pools, values] = pooled(fit, rowsIn(fit, region), scale);
  await pace();
  const layer = layerOf(scale, new Located([...pools.values()]), ({ start }, into, at) => {
    for (let sum = 0; sum < scale.width; sum++) into[at + sum] = values[start + sum];
  });
  return { ...layer, pools };
}

/** One for each scale. They serve any point within `bounds`. */
export async function priceLayers(fit: PriceFit, bounds: Bounds): Promise<PriceLayer[]> {
  const pace = pacer();
  const layers: PriceLayer[] = [];
  for (const scale of PRICE_SCALES) {
    layers.push(await priceLayer(fit, scale, bounds));
    await pace();
  }
  return layers;
}
