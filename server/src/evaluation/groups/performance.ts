import { blank, type Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import { sumBy } from "../../statistics.ts";
import { adrOf, occupancyOf, revparOf, total } from "../block-sums.ts";
import { yearOfBlock, type BlockYear } from "../block-year.ts";
import { allOf, derived, estimatedIf, measured, ratio, sumOf, type Readings } from "../readings.ts";
import { lastYear, type Segment } from "../segment.ts";

export const blockYears = ({ blocks, lastMonth }: Segment): BlockYear[] =>
  blocks.map((block) => yearOfBlock(block, lastMonth));

function results(segment: Segment): Readings<"occupancy" | "adr" | "revpar"> {
  const months = lastYear(segment);
  if (months.length === 0) {
    const reason = segment.area.city.knows.results ? "confidential" : "no_data";
    return allOf(["occupancy", "adr", "revpar"], blank(reason));
  }
  const sums = total(months);
  const n = sumBy(blockYears(segment), ({ reporters }) => reporters.length);
  const reading = (value: number): Reading => ({
    ...measured(value, n),
    ...(months.length < 12 && { months: months.length }),
  });
  return {
    occupancy: reading(occupancyOf(sums)),
    adr: reading(adrOf(sums)),
    revpar: reading(revparOf(sums)),
  };
}

const realisation = (years: BlockYear[]): number =>
  sumBy(years, (year) => year.pricedRevenue) / sumBy(years, (year) => year.revenueAtListPrice);

const hourlyRatio = (years: BlockYear[]): number =>
  sumBy(years, (year) => year.hourly) / sumBy(years, (year) => year.soldBesideHourly);

function coverage({ area }: Segment, years: BlockYear[], rooms: Reading): Reading {
  if (!area.city.knows.results) return blank("no_data");
  const reporting: Hotel[] = [];
  for (const { reporters } of years) {
    for (const hotel of reporters) if (hotel && area.open.has(hotel)) reporting.push(hotel);
  }
  return ratio(
    sumOf(reporting, (hotel) => hotel.rooms, true),
    rooms,
  );
}

export function performance(
  segment: Segment,
  rooms: Reading,
): Readings<"occupancy" | "adr" | "revpar" | "realisation" | "hourly_ratio" | "coverage"> {
  const figures = results(segment);
  const years = blockYears(segment);
  return {
    ...figures,
    realisation: derived([figures.adr], () => realisation(years)),
    hourly_ratio: derived([figures.occupancy], () => hourlyRatio(years)),
    coverage: coverage(segment, years, rooms),
  };
}

export function tierPerformance(
  segment: Segment,
  rooms: Reading,
): Readings<"tier_occ" | "tier_adr" | "tier_revpar" | "market_nights"> {
  const { occupancy, adr, revpar } = results(segment);
  const nights = derived([occupancy, rooms], (share, count) => share * count * 365);
  return {
    tier_occ: occupancy,
    tier_adr: adr,
    tier_revpar: revpar,
    market_nights: estimatedIf(true, nights),
  };
}
