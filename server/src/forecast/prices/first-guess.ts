/** Where a fit starts from. Medians, so that no wild price can vouch for itself. */
import { range } from "d3-array";
import { median } from "../../statistics.ts";
import { NO_TIER, type PriceTable, type Walk } from "./price-table.ts";

const ALIKE = Math.log(2);
/** Beyond plenty of a family's prices, one in ten shows where their middle is. */
const [PLENTY, THINNING] = [50, 10];

/** Ascending, and without those that no other price comes near. */
const borneOut = (logPrices: number[]): Float32Array =>
  new Float32Array(logPrices)
    .sort()
    .filter((price, at, all) => price - all[at - 1] < ALIKE || all[at + 1] - price < ALIKE);

/** By family, a log price: the one nearest its tier's that the middle of its own prices allows. */
export async function firstGuesses(
  { families, family, logPrice }: PriceTable,
  used: Float32Array,
  walk: Walk,
): Promise<number[]> {
  const prices = families.map((): number[] => []);
  await walk((from, to) => {
    for (let row = from; row < to; row++) {
      const own = prices[family[row]];
      if (used[row] > 0 && (own.length < PLENTY || row % THINNING === 0)) own.push(logPrice[row]);
    }
  });
  const ofTier = range(NO_TIER + 1).map((rank) => {
    const priced = prices.filter((own, at) => own.length > 0 && families[at].rank === rank);
    return priced.length > 0 ? median(priced.map(median)) : 0;
  });
  return prices.map(borneOut).map((own, at) => {
    const tier = ofTier[families[at].rank];
    if (own.length === 0) return tier;
    const outer = Math.floor(own.length / 2) - 1;
    return Math.min(Math.max(tier, own[outer]), own[own.length - 1 - outer]);
  });
}
