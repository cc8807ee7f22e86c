/**
 * Splits every hotel's log price into its family's level and its location's effect, by fitting the
 * two in turns. Each hotel is judged by what the others predict for it, and counts for less the
 * farther off it is. A wild price counts for nothing.
 */
import { RANGE_DEVIATIONS } from "@hotel-invest/common/forecast";
import { quantile } from "d3-array";
import { narrowed, PRICE_SCALES } from "../layers.ts";
import { firstGuesses } from "./first-guess.ts";
import { latticeOf, sumNeighbours, type Lattice, type Weighted } from "./lattice.ts";
import {
  fitLevels,
  fitScatter,
  Means,
  typicalLevels,
  USUAL_TIER_VARIANCE,
  type Levels,
  type Scatter,
} from "./levels.ts";
import { NO_TIER, rowWalker, type PriceTable, type Walk } from "./price-table.ts";

export interface PriceFit {
  table: PriceTable;
  levels: Levels;
  /** By rank. NaN for a tier with too few prices. */
  typicalLevel: number[];
  scatter: Scatter;
  /** By family: the hotels whose prices count. */
  counted: Int32Array;
  /** By hotel. A typical chain hotel at its expected price weighs 1. */
  weight: Float32Array;
  /** What it charges over its family's level and what density explains. */
  residual: Float32Array;
  /** What it charges over its family's level and its whole location effect. */
  error: Float32Array;
  /** Prices tend to rise by this for each unit of `densityOf`. */
  densitySlope: number;
  meanDensity: number;
  /** Widens or narrows the model's spreads so that 80% of left-out hotels lie in their range. */
  rangeScale: number;
}

/** How strictly each round judges. The first ones know too little of locations to call a price wild. */
const LENIENCE = [3, 1.5, 1, 1, 1, 1, 1, 1];
/** Three times or a third of what was expected; more where no tier says what to expect. */
const WILD_SQUARED = Math.log(3) ** 2;
/** Three standard deviations. */
const WILD_VARIANCES = 9;
/** Errors have the long tails of Student's t, with this many degrees of freedom. */
const TAILS = 5;
const SLOPE_LEAN = 5;
/** A little over 80%, since a hotel left out of the means has still shaped its brand's scatter. */
const RANGE_SHARE = 0.815;
const USUAL_RANGE_SCALE = 1.2;
const RANGE_LEAN = 30;
const RANGE_SAMPLE = 20_000;

export const DENSITY_SCALE = 2;
export const densityOf = (hotelsNearby: number): number => Math.log(3 + hotelsNearby);

class Fitting {
  readonly fit: PriceFit;
  private readonly walk: Walk;
  /** 1 for a hotel that takes part. */
  private readonly used: Float32Array;
  /** A hotel's weight in its family's level. */
  private readonly trust: Float32Array;
  private readonly density: Float32Array;
  /** What the other hotels say of its place, and how doubtful that is. */
  private readonly location: Float32Array;
  private readonly doubt: Float32Array;
  /** How far off the others' prediction is, in the model's standard deviations. */
  private readonly miss: Float32Array;
  private readonly neighbours: Weighted;
  /** By family. */
  private firstGuess: number[] = [];

  constructor(
    private readonly table: PriceTable,
    private readonly lattices: Lattice[],
  ) {
    const column = (): Float32Array => new Float32Array(table.hotels.length);
    const nothing = new Means(table.families.length);
    this.walk = rowWalker(table);
    this.used = column();
    this.trust = column();
    this.density = column();
    this.location = column();
    this.doubt = column();
    this.miss = column();
    this.neighbours = { weights: column(), values: column() };
    this.fit = {
      table,
      levels: fitLevels(table.families, nothing, USUAL_TIER_VARIANCE, []),
      typicalLevel: [],
      scatter: fitScatter(table.families, nothing),
      counted: new Int32Array(table.families.length),
      weight: column(),
      residual: column(),
      error: column(),
      densitySlope: 0,
      meanDensity: 0,
      rangeScale: USUAL_RANGE_SCALE,
    };
  }

  async start(isHeldOut: (row: number) => boolean): Promise<void> {
    const { table, fit, used, trust, density, neighbours, walk } = this;
    await walk((from, to) => {
      for (let row = from; row < to; row++) {
        used[row] = Number.isNaN(table.logPrice[row]) || isHeldOut(row) ? 0 : 1;
      }
    });
    this.firstGuess = await firstGuesses(table, used, walk);
    const counts = { weights: used, values: used };
    await sumNeighbours(this.lattices[DENSITY_SCALE], counts, neighbours, walk);
    const mean = new Means(1);
    await walk((from, to) => {
      for (let row = from; row < to; row++) {
        density[row] = densityOf(neighbours.weights[row]);
        if (used[row] === 0) continue;
        mean.add(0, 1, density[row]);
        trust[row] = this.nearFirstGuess(row) / fit.scatter.byFamily[table.family[row]];
      }
    });
    fit.meanDensity = mean.leaning(0, 0, 0);
  }

  async fitFamilies(): Promise<void> {
    const { table, fit, trust, location } = this;
    const prices = new Means(table.families.length);
    await this.walk((from, to) => {
      const { family, logPrice } = table;
      for (let row = from; row < to; row++) {
        if (trust[row] > 0) prices.add(family[row], trust[row], logPrice[row] - location[row]);
      }
    });
    fit.levels = fitLevels(table.families, prices, fit.levels.tierVariance, this.firstGuess);
  }

  async weighHotels(lenience: number): Promise<void> {
    const { table, fit } = this;
    const squaredErrors = new Means(table.families.length);
    fit.counted.fill(0);
    await this.walk((from, to) => {
      for (let row = from; row < to; row++) {
        if (this.used[row] > 0) this.weighHotel(row, lenience, squaredErrors);
      }
    });
    if (lenience < LENIENCE[0]) fit.scatter = fitScatter(table.families, squaredErrors);
  }

  private weighHotel(row: number, lenience: number, squaredErrors: Means): void {
    const { table, fit, trust } = this;
    const family = table.family[row];
    const scatter = fit.scatter.byFamily[family];
    const error = table.logPrice[row] - this.location[row] - fit.levels.level[family];
    // The same against the level that its family would have without it.
    const levelVariance = 1 / (fit.levels.precision[family] - trust[row]);
    const surprise = error * fit.levels.precision[family] * levelVariance;
    const variance = scatter + levelVariance;

    const squared = (surprise * surprise) / (lenience * lenience);
    const leeway = table.families[family].rank === NO_TIER ? WILD_VARIANCES * levelVariance : 0;
    const tame = Math.max(0, 1 - squared / (WILD_SQUARED + leeway));
    const usual = TAILS / (TAILS + squared / variance);
    const belief = usual * tame * tame * (lenience > 1 ? this.nearFirstGuess(row) : 1);
    trust[row] = ((1 + 1 / TAILS) * belief) / scatter;
    fit.weight[row] = (belief * fit.levels.belonging[family] * fit.scatter.typical) / variance;
    fit.error[row] = error;
    fit.residual[row] = surprise + this.location[row] - this.densityEffect(row);
    this.miss[row] = surprise / Math.sqrt(variance + fit.scatter.typical * this.doubt[row]);
    if (belief === 0) return;
    const own = scatter / variance;
    squaredErrors.add(family, own * own, (1 + 1 / TAILS) * usual * surprise * surprise * own);
    fit.counted[family]++;
  }

  /** Where a small brand's prices disagree, this settles which of them the fit comes to believe. */
  private nearFirstGuess(row: number): number {
    const { family, families, logPrice } = this.table;
    const gap = logPrice[row] - this.location[row] - this.firstGuess[family[row]];
    const far = (gap * gap) / (WILD_VARIANCES * USUAL_TIER_VARIANCE[families[family[row]].rank]);
    return 1 / (1 + far * far * far);
  }

  private densityEffect(row: number): number {
    return this.fit.densitySlope * (this.density[row] - this.fit.meanDensity);
  }

  /** Compares hotels within a city only, since one city's list may be fuller than another's. */
  async fitDensity(): Promise<void> {
    const { table, fit, density } = this;
    const { weight, error, residual } = fit;
    const cities = new Means(table.cities.size);
    await this.walk((from, to) => {
      for (let row = from; row < to; row++) cities.add(table.city[row], weight[row], density[row]);
    });
    const slope = new Means(1);
    await this.walk((from, to) => {
      for (let row = from; row < to; row++) {
        const gap = density[row] - cities.leaning(table.city[row], 0, 0);
        if (gap !== 0) slope.add(0, weight[row] * gap * gap, error[row] / gap);
      }
    });
    const step = slope.leaning(0, SLOPE_LEAN, -fit.densitySlope);
    fit.densitySlope += step;
    await this.walk((from, to) => {
      for (let row = from; row < to; row++)
        residual[row] -= step * (density[row] - fit.meanDensity);
    });
  }

  async fitLocations(): Promise<void> {
    const { fit, location, doubt, neighbours, walk } = this;
    const residuals = { weights: fit.weight, values: fit.residual };
    location.fill(0);
    doubt.fill(0);
    for (const [at, scale] of PRICE_SCALES.entries()) {
      await sumNeighbours(this.lattices[at], residuals, neighbours, walk);
      await walk((from, to) => {
        const { weights, values } = neighbours;
        for (let row = from; row < to; row++) {
          location[row] = (values[row] + scale.lean * location[row]) / (weights[row] + scale.lean);
          doubt[row] = narrowed(doubt[row], scale, weights[row]);
        }
      });
    }
    // An average place has no effect, or levels and locations could drift apart together.
    const mean = new Means(1);
    await walk((from, to) => {
      for (let row = from; row < to; row++) mean.add(0, fit.weight[row], location[row]);
    });
    const drift = mean.leaning(0, 0, 0);
    await walk((from, to) => {
      for (let row = from; row < to; row++) location[row] += this.densityEffect(row) - drift;
    });
  }

  /** Wild prices count here: the range is a promise about every hotel. */
  fitRange(): void {
    const { hotels, families, family } = this.table;
    const misses: number[] = [];
    for (let row = 0; row < hotels.length; row += Math.ceil(hotels.length / RANGE_SAMPLE)) {
      const isChain = families[family[row]].brand !== null;
      if (isChain && this.used[row] > 0) misses.push(Math.abs(this.miss[row]));
    }
    const scale = new Means(1);
    scale.add(0, misses.length, (quantile(misses, RANGE_SHARE) ?? 0) / RANGE_DEVIATIONS);
    this.fit.rangeScale = scale.leaning(0, RANGE_LEAN, USUAL_RANGE_SCALE);
  }
}

export type Fitter = (isHeldOut?: (row: number) => boolean) => Promise<PriceFit>;

/** Does once what all fits of a table share. */
export async function fitterOf(table: PriceTable): Promise<Fitter> {
  const lattices: Lattice[] = [];
  const walk = rowWalker(table);
  for (const { reachKm } of PRICE_SCALES) lattices.push(await latticeOf(table, reachKm, walk));

  return async (isHeldOut = () => false) => {
    const fitting = new Fitting(table, lattices);
    await fitting.start(isHeldOut);
    for (const [round, lenience] of LENIENCE.entries()) {
      if (round > 0) {
        await fitting.fitDensity();
        await fitting.fitLocations();
      }
      await fitting.fitFamilies();
      await fitting.weighHotels(lenience);
    }
    fitting.fitRange();
    const { fit } = fitting;
    return { ...fit, typicalLevel: typicalLevels(table.families, fit.levels, fit.counted) };
  };
}
