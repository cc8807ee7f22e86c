/** How chains stand in the region around a point: what they charge there, and how near they come. */
import { boundsAround, type Point } from "@hotel-invest/common";
import { nearness } from "@hotel-invest/common/forecast";
import { PRICE_SCALES } from "../layers.ts";
import type { PriceFit } from "./price-fit.ts";
import { citiesIn } from "./price-layers.ts";
import type { Chain } from "./price-table.ts";

const REGION_KM = PRICE_SCALES[0].reachKm;
/** A brand's standing in a region leans on its national one, as on this many hotels. */
const REGION_LEAN = 3;

const weightAt = (fit: PriceFit, row: number, km: number): number =>
  fit.weight[row] * nearness(km, REGION_KM);

const effectOf = (errors: number, weights: number): number => errors / (weights + REGION_LEAN);

/** What a brand's hotels in the region charge over its national premium, as a log. */
export function regionalEffect(fit: PriceFit, chain: Chain, point: Point): number {
  const { among, rows, km } = chain.hotels.around(point, REGION_KM);
  let weights = 0;
  let errors = 0;
  for (let at = 0; at < rows.length; at++) {
    const { row } = among[rows[at]];
    const weight = weightAt(fit, row, km[at]);
    weights += weight;
    errors += weight * fit.error[row];
  }
  return effectOf(errors, weights);
}

/** Each list is by family. */
export interface Region {
  effect: Float64Array;
  /** Infinite for a family with no hotel in the region. */
  nearestKm: Float64Array;
  nearestRow: Int32Array;
}

/** For every chain at once: one pass over the region is quicker than hundreds of searches. */
export function regionAround(fit: PriceFit, point: Point): Region {
  const { table } = fit;
  const { length } = table.families;
  const weights = new Float64Array(length);
  const errors = new Float64Array(length);
  const nearestKm = new Float64Array(length).fill(Infinity);
  const nearestRow = new Int32Array(length);
  for (const { hotels, from } of citiesIn(table, boundsAround(point, REGION_KM))) {
    hotels.index.visit(point, REGION_KM, (at, km) => {
      const row = from + at;
      const family = table.family[row];
      const weight = weightAt(fit, row, km);
      weights[family] += weight;
      errors[family] += weight * fit.error[row];
      if (km >= nearestKm[family]) return;
      nearestKm[family] = km;
      nearestRow[family] = row;
    });
  }
  const effect = errors.map((sum, family) => effectOf(sum, weights[family]));
  return { effect, nearestKm, nearestRow };
}
