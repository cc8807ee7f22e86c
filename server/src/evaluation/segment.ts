/** The part of an area that one tier, or all tiers together, makes up. */
import { TIERS, type Tier } from "@hotel-invest/common";
import { HISTORY_MONTHS, type Block } from "../market/snapshot/snapshot.ts";
import { subset, type Area, type HotelSet } from "./area.ts";
import { sumByMonth, type MonthSums } from "./block-sums.ts";
import { windowEnding } from "./windows.ts";

export interface Segment extends HotelSet {
  area: Area;
  blocks: Block[];
  /** Released sums for each month of the history. */
  months: MonthSums[];
}

export interface TierSegment extends Segment {
  tier: Tier;
}

function segmentOf(area: Area, set: HotelSet, blocks: Block[]): Segment {
  const history = windowEnding(area.city.latest.performanceMonth, HISTORY_MONTHS);
  return { ...set, area, blocks, months: sumByMonth(blocks, history) };
}

export const wholeSegment = (area: Area): Segment => segmentOf(area, area.open, area.blocks);

/** In the order of `TIERS`. */
export const tierSegments = (area: Area): TierSegment[] =>
  TIERS.map((tier) => ({
    tier,
    ...segmentOf(
      area,
      subset(area.open, (hotel) => hotel.tier === tier),
      area.blocks.filter((block) => block.tier === tier),
    ),
  }));

/** The released months among the 12 up to the city's latest. */
export function lastYear({ area, months }: Segment): MonthSums[] {
  const { first } = windowEnding(area.city.latest.performanceMonth, 12);
  return months.filter(({ month }) => month >= first);
}
