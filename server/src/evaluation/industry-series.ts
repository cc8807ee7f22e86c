/** Monthly industry figures, by the rules that site reports use. */
import { monthText, type Month } from "@hotel-invest/common";
import type { IndustryIndicator } from "@hotel-invest/common/industry";
import { blocksInDistrict, wasOpenIn } from "./area.ts";
import { performanceTrend, sumByMonth, type MonthSums } from "./block-sums.ts";
import { windowEnding } from "./windows.ts";
import { HISTORY_MONTHS, type CitySnapshot } from "../market/snapshot/snapshot.ts";

export interface Figure {
  month: string;
  indicator: IndustryIndicator;
  value: number;
}

/** One hotel, or `count` that are alike. */
type Hotels = Parameters<typeof wasOpenIn>[0] & { count?: number };

/** With fewer opening months known, earlier counts would only repeat today's. */
const MIN_DATED_SHARE = 0.7;
/** Later than any stated month, so that the latest count goes by status, as a report's does. */
const NOW = Infinity;

function countOpen(hotels: Hotels[], month: Month): number {
  let open = 0;
  for (const hotel of hotels) if (wasOpenIn(hotel, month)) open += hotel.count ?? 1;
  return open;
}

export function hotelCounts(hotels: Hotels[], latest: Month): Figure[] {
  if (hotels.length === 0) return [];
  const dated = hotels.filter(({ opened }) => opened !== null);
  const hasHistory = countOpen(dated, NOW) >= MIN_DATED_SHARE * countOpen(hotels, NOW);
  const { first } = windowEnding(latest, hasHistory ? HISTORY_MONTHS : 1);
  return Array.from({ length: latest - first + 1 }, (_, step) => first + step).map((month) => ({
    month: monthText(month),
    indicator: "hotel_count",
    value: countOpen(hotels, month === latest ? NOW : month),
  }));
}

export const performanceFigures = (months: MonthSums[]): Figure[] =>
  performanceTrend(months).flatMap(({ month, occupancy, achievedAdrCents, revparCents }) => {
    const values = [
      ["occupancy", occupancy],
      ["adr", achievedAdrCents],
      ["revpar", revparCents],
    ] as const;
    return values.flatMap(([indicator, value]) =>
      value === null ? [] : { month, indicator, value },
    );
  });

/** Of a whole city, or of one of its districts. */
export function cityFigures(city: CitySnapshot, districtCode: string | undefined): Figure[] {
  const { hotelMonth, performanceMonth } = city.latest;
  const hotels = [...city.hotels.items, ...city.others.items].filter(
    (hotel) => !districtCode || hotel.districtCode === districtCode,
  );
  const blocks = districtCode ? blocksInDistrict(city, districtCode) : city.blocks.items;
  return [
    ...hotelCounts(hotels, hotelMonth),
    ...performanceFigures(sumByMonth(blocks, windowEnding(performanceMonth, HISTORY_MONTHS))),
  ];
}
