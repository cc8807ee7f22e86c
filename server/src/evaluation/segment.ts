/** The part of an area that one tier, or all tiers together, makes up. */
import { TIERS, type Tier } from "@hotel-invest/common";
import { HISTORY_MONTHS, type Block } from "../market/snapshot/snapshot.ts";
import type { Area } from "./area.ts";
import { IN_TIER } from "./attributes.ts";
import { sumByMonth, type MonthSums } from "./block-sums.ts";
import type { HotelSet } from "./sets/hotel-set.ts";
import { windowEnding } from "./windows.ts";

export interface Segment {
  area: Area;
  hotels: HotelSet;
  blocks: Block[];
  /** Released sums for each month of the history. */
  months: MonthSums[];
}

export interface TierSegment extends Segment {
  tier: Tier;
}

const segmentOf = (area: Area, hotels: HotelSet, blocks: Block[]): Segment => ({
  area,
  hotels,
  blocks,
  months: sumByMonth(blocks, windowEnding(area.city.latest.performanceMonth, HISTORY_MONTHS)),
});

export const wholeSegment = (area: Area): Segment => segmentOf(area, area.open, area.blocks);

/** In the order of `TIERS`. */
export const tierSegments = (area: Area): TierSegment[] =>
  TIERS.map((tier) => {
    const blocks = area.blocks.filter((block) => block.tier === tier);
    return { tier, ...segmentOf(area, area.open.where(IN_TIER[tier]), blocks) };
  });

/** The released months among the 12 up to the city's latest. */
export function lastYear({ area, months }: Segment): MonthSums[] {
  const { first } = windowEnding(area.city.latest.performanceMonth, 12);
  return months.filter(({ month }) => month >= first);
}
