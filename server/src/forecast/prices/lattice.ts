/**
 * Sums over every hotel's neighbours, at a cost that doesn't grow with how many it has. Each hotel
 * shares its value among the corners of its square, and reads them back. That is close to counting
 * neighbours by their distance: close enough to judge prices by, though pins use true distances.
 */
import type { PriceTable, Walk } from "./price-table.ts";

// With these, a neighbour on the spot counts about 1, and an even spread as it would by distance.
const SIDE_PER_REACH = 0.59;
const GAIN = 2.25;

/** One small integer for each square or corner of a grid over the country. */
export const gridKey = (column: number, row: number): number => column * 32_768 + row;

export interface Lattice {
  /** Four for each hotel: south-west, south-east, north-west, north-east. */
  corners: Int32Array;
  /** Each hotel's share in those corners. */
  shares: Float32Array;
  cornerCount: number;
}

export async function latticeOf(table: PriceTable, reachKm: number, walk: Walk): Promise<Lattice> {
  const corners = new Int32Array(table.hotels.length * 4);
  const shares = new Float32Array(corners.length);
  const numbers = new Map<number, number>();
  function numberOf(key: number): number {
    let number = numbers.get(key);
    if (number === undefined) numbers.set(key, (number = numbers.size));
    return number;
  }
  // Most hotels share a square with an earlier one, which spares looking up four corners.
  const firstRows = new Map<number, number>();
  await walk((from, to) => {
    const { eastKm, northKm } = table;
    firstRows.clear();
    for (let row = from; row < to; row++) {
      const x = eastKm[row] / (reachKm * SIDE_PER_REACH);
      const y = northKm[row] / (reachKm * SIDE_PER_REACH);
      const square = gridKey(Math.floor(x), Math.floor(y));
      const first = firstRows.get(square);
      if (first === undefined) firstRows.set(square, row);
      for (let corner = 0; corner < 4; corner++) {
        const east = Math.floor(x) + (corner & 1);
        const north = Math.floor(y) + (corner >> 1);
        corners[row * 4 + corner] =
          first === undefined ? numberOf(gridKey(east, north)) : corners[first * 4 + corner];
        shares[row * 4 + corner] = (1 - Math.abs(x - east)) * (1 - Math.abs(y - north));
      }
    }
  });
  return { corners, shares, cornerCount: numbers.size };
}

/** A weight and a value for each hotel. */
export interface Weighted {
  weights: Float32Array;
  values: Float32Array;
}

/** `totals` has a weight and a weighted sum for each corner. */
function deposit(
  { corners, shares }: Lattice,
  { weights, values }: Weighted,
  totals: Float64Array,
  from: number,
  to: number,
): void {
  for (let row = from; row < to; row++) {
    const weight = weights[row];
    const sum = weight * values[row];
    for (let at = row * 4; at < row * 4 + 4; at++) {
      const corner = corners[at] * 2;
      const share = shares[at];
      totals[corner] += share * weight;
      totals[corner + 1] += share * sum;
    }
  }
}

function readBack(
  { corners, shares }: Lattice,
  { weights, values }: Weighted,
  totals: Float64Array,
  { weights: allWeights, values: allValues }: Weighted,
  from: number,
  to: number,
): void {
  for (let row = from; row < to; row++) {
    let weight = 0;
    let sum = 0;
    let ownShare = 0;
    for (let at = row * 4; at < row * 4 + 4; at++) {
      const corner = corners[at] * 2;
      const share = shares[at];
      weight += share * totals[corner];
      sum += share * totals[corner + 1];
      ownShare += share * share;
    }
    const own = ownShare * weights[row];
    allWeights[row] = GAIN * (weight - own);
    allValues[row] = GAIN * (sum - own * values[row]);
  }
}

/** Gives each hotel, `into`, the sums of its neighbours' weights and weighted values, less its own. */
export async function sumNeighbours(
  lattice: Lattice,
  hotels: Weighted,
  into: Weighted,
  walk: Walk,
): Promise<void> {
  const totals = new Float64Array(lattice.cornerCount * 2);
  await walk((from, to) => deposit(lattice, hotels, totals, from, to));
  await walk((from, to) => readBack(lattice, hotels, totals, into, from, to));
}
