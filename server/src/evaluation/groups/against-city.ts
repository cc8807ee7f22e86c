/** The indicators that set a circle against its city. */
import type { Tier } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import type { Area } from "../area.ts";
import { revparOf, sumByMonth, total } from "../block-sums.ts";
import type { Measurement } from "../measure.ts";
import {
  allOf,
  derived,
  MIN_FOR_MEDIAN,
  partOf,
  premium,
  ratio,
  tooFew,
  type Readings,
} from "../readings.ts";
import { countWhere } from "../../statistics.ts";
import { windowEnding } from "../windows.ts";
import { tierMix } from "./supply.ts";

const TIER_IDS = ["tier_gap", "price_vs_city", "revpar_vs_city", "revpar_rank"] as const;

export interface Baseline extends Measurement {
  /** The yearly RevPAR of each of the city's blocks that has one. */
  blockRevpars: { tier: Tier; revpar: number }[];
  tierMixByHotels: Reading;
}

export function baselineOf(measurement: Measurement, { blocks, open }: Area): Baseline {
  const blockRevpars = blocks.flatMap((block) => {
    const year = windowEnding(block.recent?.lastMonth ?? null, 12);
    return block.recent
      ? { tier: block.tier, revpar: revparOf(total(sumByMonth([block], year))) }
      : [];
  });
  return { ...measurement, blockRevpars, tierMixByHotels: tierMix(open, false) };
}

function tierGap(area: Area, own: Measurement, city: Baseline, tier: Tier): Reading {
  // A share of rooms can't be taken from a share of hotels.
  const mixes =
    own.indicators.tier_mix.note === city.indicators.tier_mix.note
      ? [own.indicators.tier_mix, city.indicators.tier_mix]
      : [tierMix(area.open, false), city.tierMixByHotels];
  return derived(
    mixes.map((mix) => partOf(mix, tier)),
    (here, citywide) => citywide - here,
  );
}

function revparRank(revpar: Reading, city: Baseline, tier: Tier): Reading {
  const peers = city.blockRevpars.filter((block) => block.tier === tier);
  if (revpar.value === null) return revpar;
  if (peers.length < MIN_FOR_MEDIAN) return tooFew(peers.length);
  const rank = derived(
    [revpar],
    (own) => countWhere(peers, (peer) => peer.revpar < own) / peers.length,
  );
  return { ...rank, n: peers.length };
}

export function tierAgainstCity(
  area: Area,
  own: Measurement,
  city: Baseline,
  tier: Tier,
): Readings<(typeof TIER_IDS)[number]> {
  if (!area.circle) return allOf(TIER_IDS, blank("not_applicable"));
  const [here, citywide] = [own.tiers[tier], city.tiers[tier]];
  return {
    tier_gap: tierGap(area, own, city, tier),
    price_vs_city: premium(here.tier_price, citywide.tier_price),
    revpar_vs_city: ratio(here.tier_revpar, citywide.tier_revpar),
    revpar_rank: revparRank(here.tier_revpar, city, tier),
  };
}

export function affluence(area: Area, own: Measurement, city: Baseline): Reading {
  if (!area.circle) return blank("not_applicable");
  return ratio(
    partOf(own.indicators.income_mix, "high"),
    partOf(city.indicators.income_mix, "high"),
  );
}
