import type { Month } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import { UNKNOWN } from "../../market/snapshot/month-grid.ts";
import type { Block } from "../../market/snapshot/snapshot.ts";
import { addBlockMonth, adrOf, noSums, occupancyOf, revparOf, total } from "../block-sums.ts";
import { allOf, derived, estimatedIf, measured, ratio, sumOf, type Readings } from "../readings.ts";
import { reportersIn, seatsIn, unreleased } from "../reporters.ts";
import { roomsOf } from "../room-shares.ts";
import { lastYear, type Segment } from "../segment.ts";
import { windowEnding, type Window } from "../windows.ts";

const yearOf = ({ area }: Segment): Window => windowEnding(area.city.latest.performanceMonth, 12);

function results(segment: Segment): Readings<"occupancy" | "adr" | "revpar"> {
  const months = lastYear(segment);
  if (months.length === 0) return allOf(["occupancy", "adr", "revpar"], unreleased(segment.area));
  const sums = total(months);
  const n = reportersIn(segment.blocks, yearOf(segment)).length;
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

/** The reporters' rooms, and those rooms at list price; null unless every one of them has both. */
function listedIn(block: Block, month: Month): { rooms: number; value: number } | null {
  const seats = seatsIn(block, month);
  let rooms = 0;
  let value = 0;
  for (let seat = 0; seats >> seat > 0; seat++) {
    if (!(seats & (1 << seat))) continue;
    const hotel = block.members[seat];
    const price = hotel ? hotel.prices.list.at(hotel.row, month) : UNKNOWN;
    if (price === UNKNOWN || !hotel?.rooms) return null;
    rooms += hotel.rooms;
    value += hotel.rooms * price;
  }
  return rooms > 0 ? { rooms, value } : null;
}

function realisation(blocks: Block[], { first, last }: Window): number {
  const sums = noSums();
  let rooms = 0;
  let value = 0;
  for (const block of blocks) {
    for (let month = first; month <= last; month++) {
      const listed = listedIn(block, month);
      if (!listed) continue;
      addBlockMonth(sums, block, month);
      rooms += listed.rooms;
      value += listed.value;
    }
  }
  return adrOf(sums) / (value / rooms);
}

function hourlyRatio(blocks: Block[], { first, last }: Window): number {
  let hourly = 0;
  let sold = 0;
  for (const { history, row } of blocks) {
    for (let month = first; month <= last; month++) {
      if (history.hourlySold.at(row, month) === UNKNOWN) continue;
      hourly += history.hourlySold.at(row, month);
      sold += history.sold.at(row, month);
    }
  }
  return hourly / sold;
}

function coverage(segment: Segment, rooms: Reading): Reading {
  if (!segment.area.city.knows.results) return blank("no_data");
  const reporters = new Set(reportersIn(segment.blocks, yearOf(segment)));
  return ratio(
    sumOf(
      segment.hotels.filter((hotel) => reporters.has(hotel)),
      roomsOf,
      true,
    ),
    rooms,
  );
}

export function performance(
  segment: Segment,
  rooms: Reading,
): Readings<"occupancy" | "adr" | "revpar" | "realisation" | "hourly_ratio" | "coverage"> {
  const figures = results(segment);
  const year = yearOf(segment);
  return {
    ...figures,
    realisation: derived([figures.adr], () => realisation(segment.blocks, year)),
    hourly_ratio: derived([figures.occupancy], () => hourlyRatio(segment.blocks, year)),
    coverage: coverage(segment, rooms),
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
