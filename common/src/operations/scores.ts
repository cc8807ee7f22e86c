/** Turns a month's books and the competitors' benchmarks into two scores of 0 to 100. */
import { COST_CATEGORIES, type CostCategory } from "../market/index.ts";
import { daysIn, parseMonth } from "../months.ts";
import type { CostBenchmark, OpsAnalysis, OpsEntryFields, TierBenchmark } from "./entry.schema.ts";

export type CostBenchmarks = Partial<Record<CostCategory, CostBenchmark>>;

/** Health lost for each point of revenue by which a cost exceeds its median. */
const PENALTY_PER_POINT = 4;
/** The competitiveness of a hotel that earns just what its tier does. */
const PAR_SCORE = 50;

/** The share of revenue below which a cost is more likely a forgotten 万 than thrift. */
const LEAST_MAIN_COST = 0.001;
const LEAST_OTHER_COST = 0.0001;
const MAIN_COSTS: CostCategory[] = ["rent", "staff", "energy", "supplies"];

/** Too low to be believed, so it is sent back for a check and not scored. */
export function isDoubtfulCost({
  category,
  ratio,
}: {
  category: CostCategory;
  ratio: number;
}): boolean {
  const isMain = MAIN_COSTS.includes(category);
  // An owner pays no rent, and an independent no fees, but every hotel has staff.
  if (ratio === 0) return isMain && category !== "rent";
  return ratio < (isMain ? LEAST_MAIN_COST : LEAST_OTHER_COST);
}

export function scoreHealth(
  { costLines, revenueCents }: Pick<OpsEntryFields, "costLines" | "revenueCents">,
  benchmarks: CostBenchmarks,
): Pick<OpsAnalysis, "costs" | "blankCategories" | "healthScore"> {
  const costs = COST_CATEGORIES.flatMap((category) => {
    const cost = costLines[category];
    if (cost === undefined) return [];
    const ratio = cost / revenueCents;
    const benchmark = benchmarks[category] ?? null;
    const isScored = benchmark !== null && !isDoubtfulCost({ category, ratio });
    const penalty = isScored
      ? Math.min(100, Math.max(0, ratio - benchmark.ratio) * 100 * PENALTY_PER_POINT)
      : null;
    return [{ category, ratio, benchmark, penalty }];
  });
  const lost = costs.reduce((sum, { penalty }) => sum + (penalty ?? 0), 0);
  return {
    costs,
    blankCategories: COST_CATEGORIES.filter((category) => costLines[category] === undefined),
    healthScore: costs.some(({ penalty }) => penalty !== null)
      ? Math.max(0, Math.round(100 - lost))
      : null,
  };
}

export function scoreCompetitiveness(
  entry: Pick<OpsEntryFields, "rooms" | "month" | "revenueCents" | "nightsSold">,
  tierBenchmark: TierBenchmark | null,
): Pick<OpsAnalysis, "own" | "tierBenchmark" | "competitivenessScore"> {
  const { revenueCents, nightsSold } = entry;
  const available = entry.rooms * daysIn(parseMonth(entry.month));
  const revparCents = revenueCents / available;
  return {
    own: {
      revparCents,
      occupancy: nightsSold && nightsSold / available,
      adrCents: nightsSold && revenueCents / nightsSold,
    },
    tierBenchmark,
    competitivenessScore:
      tierBenchmark &&
      Math.min(100, Math.round((PAR_SCORE * revparCents) / tierBenchmark.revparCents)),
  };
}
