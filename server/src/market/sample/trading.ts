/** Month by month: prices, reviews, nights sold and costs. */
import { daysIn, monthOfYear, toMonth, yearOf, type Month } from "@hotel-invest/common";
import type { NewRow } from "../store/rows.ts";
import type { SampleHotel, Setting } from "./hotels.ts";
import type { SampleCity } from "./sample-city.ts";

export type StoredHotel = SampleHotel & { id: number };

type TradedMonth = Omit<NewRow<"hotel_months">, "hotelId">;

interface Season {
  month: Month;
  days: number;
  /** Factors on a hotel's usual occupancy, and list price. */
  demand: number;
  price: number;
  hasHoliday: boolean;
}

/** January to December, before the New Year's own effect. */
const BUSINESS_YEAR = [0.93, 0.95, 1, 1.03, 1.02, 1, 1.09, 1.11, 0.99, 1.03, 0.99, 0.95];
const LEISURE_YEAR = [0.86, 0.9, 0.88, 0.99, 1.05, 0.98, 1.25, 1.28, 0.92, 1.1, 0.86, 0.85];
const HOLIDAY_MONTHS = [1, 4, 5, 6, 9, 10];
const COSTED_MONTHS = 3;

const lunarMonth = new Intl.DateTimeFormat("en-u-ca-chinese", {
  month: "numeric",
  timeZone: "UTC",
});

function newYearMonth(year: number): Month {
  const hasBegun = lunarMonth.format(Date.UTC(year, 0, 31)) === "1";
  return toMonth(year, hasBegun ? 1 : 2);
}

export function seasonsOf(
  { grade, fortune }: SampleCity,
  { firstMonth, lastMonth }: Setting,
): Season[] {
  return Array.from({ length: lastMonth - firstMonth + 1 }, (_, index) => {
    const month = firstMonth + index;
    const at = monthOfYear(month) - 1;
    const isNewYear = at < 2 && month === newYearMonth(yearOf(month));
    const usual = BUSINESS_YEAR[at] * (1 - grade.leisure) + LEISURE_YEAR[at] * grade.leisure;
    // Business stops for the New Year, while resorts fill.
    const busyness = usual * (isNewYear ? 0.55 + grade.leisure * 0.72 : 1);
    const trend = (1 + fortune.growth) ** ((month - lastMonth) / 12);
    return {
      month,
      days: daysIn(month),
      demand: busyness * Math.sqrt(trend),
      price: busyness ** 0.55 * trend,
      hasHoliday: isNewYear || HOLIDAY_MONTHS.includes(at + 1),
    };
  });
}

const wholeYuan = (cents: number): number => Math.round(cents / 100) * 100;

function monthOf({ dice, grade }: SampleCity, hotel: SampleHotel, season: Season): TradedMonth {
  const { row, occupancy, realisation, reports } = hotel;
  const listPrice = wholeYuan(row.listPrice * season.price * dice.between(0.975, 1.025));
  const filled = Math.min(0.98, occupancy * season.demand * dice.between(0.95, 1.05));
  const sold = Math.round(row.rooms * season.days * filled);
  const hourlyShare = row.tier === "economy" ? 0.07 : row.tier === "midscale" ? 0.035 : 0.005;
  return {
    month: season.month,
    listPrice,
    weekendPrice: wholeYuan(listPrice * (1 + grade.leisure * dice.between(0.1, 0.4))),
    holidayPrice: season.hasHoliday
      ? wholeYuan(listPrice * (1.1 + grade.leisure * dice.between(0.5, 1.1)))
      : null,
    newReviews: Math.round(sold * dice.between(0.015, 0.035)),
    sold: reports ? sold : null,
    hourlySold: reports ? Math.round(sold * hourlyShare * dice.between(0.6, 1.4)) : null,
    roomRevenue: reports ? wholeYuan(sold * listPrice * realisation) : null,
  };
}

/** The months in which a hotel traded. */
export const monthsOf = (town: SampleCity, hotel: SampleHotel, seasons: Season[]): TradedMonth[] =>
  seasons
    .filter(({ month }) => month >= hotel.row.opened && month < (hotel.row.closed ?? Infinity))
    .map((season) => monthOf(town, hotel, season));

export function costsOf(
  town: SampleCity,
  { row }: StoredHotel,
  months: NewRow<"hotel_months">[],
): NewRow<"costs">[] {
  if (town.isOutlying(row)) return [];
  const { dice } = town;
  const rentShare = 0.22 * Math.sqrt(town.rateAt(row)) * dice.wobble(0.15);
  return months.slice(-COSTED_MONTHS).map(({ hotelId, month, roomRevenue }) => {
    const revenue = wholeYuan((roomRevenue ?? 0) * 1.04);
    const about = (share: number): number => wholeYuan(revenue * share * dice.between(0.85, 1.15));
    return {
      hotelId,
      month,
      revenue,
      rent: wholeYuan(revenue * rentShare),
      staff: about(0.2),
      energy: about(0.06),
      supplies: about(0.07),
      marketing: about(0.08),
      franchise: row.brand ? about(0.06) : 0,
      other: about(0.05),
    };
  });
}
