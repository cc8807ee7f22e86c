/** Everything that an area says by itself, before it is set against its city. Nothing is rounded. */
import { byTier, type Tier } from "@hotel-invest/common";
import type { AreaIndicatorId, ReportPlace, TierIndicatorId } from "@hotel-invest/common/report";
import type { PlacesByKind } from "../market/snapshot/snapshot.ts";
import { sumBy } from "../statistics.ts";
import type { Area, HotelList } from "./area.ts";
import { TIER_ESTIMATED } from "./attributes.ts";
import type { MonthSums } from "./block-sums.ts";
import { companies } from "./groups/companies.ts";
import { competition } from "./groups/competition.ts";
import { crowd } from "./groups/crowd.ts";
import { demand } from "./groups/demand.ts";
import { guests } from "./groups/guests.ts";
import type { OfferId } from "./groups/offers.ts";
import { performance, tierPerformance } from "./groups/performance.ts";
import {
  pastRooms,
  pipeline,
  supplyYearBefore,
  tierPipeline,
  type PastSupply,
} from "./groups/pipeline.ts";
import { price, tierPrice } from "./groups/price.ts";
import { supply } from "./groups/supply.ts";
import { demandGrowth, trend } from "./groups/trend.ts";
import { estimatedIf, type Readings } from "./readings.ts";
import { tierSegments, wholeSegment, type TierSegment } from "./segment.ts";

type OwnTierId = Exclude<
  TierIndicatorId,
  "tier_gap" | "price_vs_city" | "revpar_vs_city" | "revpar_rank"
>;

export interface Setting {
  areaKm2: number;
  /** The pin's. */
  districtCode: string | null;
  hubs: PlacesByKind;
}

export interface Measurement {
  indicators: Readings<Exclude<AreaIndicatorId, "affluence" | OfferId>>;
  tiers: Record<Tier, Readings<OwnTierId>>;
  months: MonthSums[];
  tierMonths: Record<Tier, MonthSums[]>;
  places: ReportPlace[];
  populationYear: number | null;
}

function measureTier(
  segments: TierSegment[],
  rank: number,
  sorted: HotelList,
  past: PastSupply,
): Readings<OwnTierId> {
  const [segment, nextUp] = [segments[rank], segments.at(rank + 1)];
  const rivals = competition(
    segment,
    sorted,
    sumBy(segments, ({ hotels }) => hotels.size),
  );
  const rooms = rivals.tier_rooms;
  const ofHotels = { ...rivals, ...tierPipeline(segment, rooms), ...tierPrice(segment, nextUp) };
  const tierGuessed = segment.hotels.where(TIER_ESTIMATED).size > 0;
  for (const id of Object.keys(ofHotels) as (keyof typeof ofHotels)[]) {
    ofHotels[id] = estimatedIf(tierGuessed, ofHotels[id]);
  }
  const results = tierPerformance(segment, rooms);
  return {
    ...ofHotels,
    ...results,
    demand_growth: demandGrowth(
      segment,
      results.market_nights,
      rooms,
      pastRooms(past, segment.tier),
    ),
  };
}

/** `sorted` is the open hotels nearest first, or none if there is no pin. */
export function measure(
  area: Area,
  sorted: HotelList,
  { areaKm2, districtCode, hubs }: Setting,
): Measurement {
  const whole = wholeSegment(area);
  const segments = tierSegments(area);
  const stock = supply(area, areaKm2);
  const past = supplyYearBefore(area);
  const results = performance(whole, stock.room_count);
  const people = crowd(area, districtCode, stock.room_count);
  const generators = demand(area, hubs);
  return {
    indicators: {
      ...stock,
      ...pipeline(area, stock.room_count, past),
      ...price(area),
      ...results,
      ...trend(whole, results.occupancy),
      ...guests(area),
      ...people.readings,
      ...generators.readings,
      ...companies(area),
    },
    tiers: byTier((_, rank) => measureTier(segments, rank, sorted, past)),
    months: whole.months,
    tierMonths: byTier((_, rank) => segments[rank].months),
    places: generators.places,
    populationYear: people.year,
  };
}
