/** The part of an area that one tier, or all tiers together, makes up. */
import { TIERS, type Tier } from "@hotel-invest/common";
import { HISTORY_MONTHS, type Block } from "../market/snapshot/snapshot.ts";
import type { Area, HotelSet } from "./area.ts";
import { sumByMonth, type MonthSums } from "./block-sums.ts";
import { tierSizes } from "./selection.ts";
import { windowEnding } from "./windows.ts";

export interface Segment extends HotelSet {
  area: Area;
  blocks: Block[];
  months: MonthSums[];
}

export interface TierSegment extends Segment {
  tier: Tier;
}

/** Released sums for each month of the history. */
export const historyOf = ({ city }: Area, blocks: Block[]): MonthSums[] =>
  sumByMonth(blocks, windowEnding(city.latest.performanceMonth, HISTORY_MONTHS));

export const blocksOfTier = ({ blocks }: Area, tier: Tier): Block[] =>
  blocks.filter((block) => block.tier === tier);

const segmentOf = (area: Area, { hotels, km }: HotelSet, blocks: Block[]): Segment => ({
  hotels,
  km,
  area,
  blocks,
  months: historyOf(area, blocks),
});

export const wholeSegment = (area: Area): Segment => segmentOf(area, area.open, area.blocks);

/** In the order of `TIERS`, each keeping the area's order of hotels. */
export function tierSegments(area: Area): TierSegment[] {
  const { hotels, km } = area.open;
  const sizes = tierSizes(area.selection);
  const sets = sizes.map((size): HotelSet => ({
    hotels: new Array(size),
    km: new Array(km.length && size),
  }));
  for (let at = hotels.length - 1; at >= 0; at--) {
    const rank = hotels[at].tierRank;
    if (rank < 0) continue;
    const place = --sizes[rank];
    sets[rank].hotels[place] = hotels[at];
    if (km.length > 0) sets[rank].km[place] = km[at];
  }
  return TIERS.map((tier, rank) => ({
    tier,
    ...segmentOf(area, sets[rank], blocksOfTier(area, tier)),
  }));
}

/** The released months among the 12 up to the city's latest. */
export function lastYear({ area, months }: Segment): MonthSums[] {
  const { first } = windowEnding(area.city.latest.performanceMonth, 12);
  return months.filter(({ month }) => month >= first);
}
