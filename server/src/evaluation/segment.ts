/** The part of an area that one tier, or all tiers together, makes up. */
import { TIERS, type Month, type Tier } from "@hotel-invest/common";
import { HISTORY_MONTHS, type Block } from "../market/snapshot/snapshot.ts";
import type { Area } from "./area.ts";
import { IN_TIER } from "./attributes.ts";
import { lastMonthOf, sumByMonth, type MonthSums } from "./block-sums.ts";
import type { HotelSet } from "./sets/hotel-set.ts";
import { windowEnding } from "./windows.ts";

export interface Segment {
  area: Area;
  hotels: HotelSet;
  blocks: Block[];
  /** Where its year of results ends. */
  lastMonth: Month | null;
  /** Released sums for each month of the history. */
  months: MonthSums[];
}

export interface TierSegment extends Segment {
  tier: Tier;
}

function segmentOf(area: Area, hotels: HotelSet, blocks: Block[]): Segment {
  const lastMonth = lastMonthOf(blocks) ?? area.city.latest.performanceMonth;
  const months = sumByMonth(blocks, windowEnding(lastMonth, HISTORY_MONTHS));
  return { area, hotels, blocks, lastMonth, months };
}

export const wholeSegment = (area: Area): Segment => segmentOf(area, area.open, area.blocks);

/** In the order of `TIERS`. */
export const tierSegments = (area: Area): TierSegment[] =>
  TIERS.map((tier) => {
    const blocks = area.blocks.filter((block) => block.tier === tier);
    return { tier, ...segmentOf(area, area.open.where(IN_TIER[tier]), blocks) };
  });

/** The released months among the 12 up to its last. */
export function lastYear({ lastMonth, months }: Segment): MonthSums[] {
  const { first } = windowEnding(lastMonth, 12);
  return months.filter(({ month }) => month >= first);
}
