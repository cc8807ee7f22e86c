/** Hotels and places as rows of a list. */
import { TIER_NAMES, TIERS, type Tier } from "../tiers.ts";
import type { Language } from "../wording.ts";
import {
  formatFigure,
  PLACE_KIND_NAMES,
  type ReportFigures,
  type ReportHotel,
  type ReportPlace,
} from "../report/index.ts";
import type { ColorName } from "../theme/index.ts";
import { figureStrings } from "./figures.strings.ts";

export interface NamedRow {
  name: string;
  details: string;
  figure: string | null;
}

const TIER_COLORS = {
  economy: "chart-1",
  midscale: "chart-2",
  upscale: "chart-3",
  luxury: "chart-4",
} as const;

export const tierColor = (tier: Tier | null): ColorName =>
  tier ? TIER_COLORS[tier] : "muted-foreground";

export const tierName = (tier: Tier | null, language: Language): string =>
  tier ? TIER_NAMES[tier][language] : figureStrings[language].unknownTier;

/** For a map's legend. Null stands for hotels whose tier is unknown. */
export const tierCounts = (hotels: ReportHotel[]): { tier: Tier | null; count: number }[] =>
  [...TIERS, null]
    .map((tier) => ({ tier, count: hotels.filter((hotel) => hotel.tier === tier).length }))
    .filter(({ count }) => count > 0);

const joined = (parts: (string | false | null)[]): string => parts.filter(Boolean).join(" · ");

function hotelFacts({ name, brand, rooms, rating }: ReportHotel, language: Language): string {
  return joined([
    rooms !== null && formatFigure(rooms, "rooms", language),
    rating !== null && `★${formatFigure(rating, "rating", language)}`,
    // Most names already hold their brand, less any remark in brackets.
    brand !== null && !name.includes(brand.split(/[（(]/)[0]) && brand,
  ]);
}

export function hotelRow(hotel: ReportHotel, language: Language): NamedRow {
  return {
    name: hotel.name,
    details: joined([formatFigure(hotel.km, "km", language), hotelFacts(hotel, language)]),
    figure: hotel.adrCents === null ? null : formatFigure(hotel.adrCents, "yuan", language),
  };
}

/** Those of the tier first, since they are the ones that will take guests. */
export function pipelineRows(report: ReportFigures, tier: Tier, language: Language): NamedRow[] {
  const rank = (hotel: ReportHotel): number => Number(hotel.tier !== tier);
  return [...report.pipelineHotels]
    .sort((a, b) => rank(a) - rank(b) || a.km - b.km)
    .map((hotel) => ({
      name: hotel.name,
      details: joined([tierName(hotel.tier, language), hotelFacts(hotel, language)]),
      figure: report.radiusKm === null ? null : formatFigure(hotel.km, "km", language),
    }));
}

const SIZE_UNITS: Partial<Record<ReportPlace["kind"], Record<Language, string>>> = {
  hospital: { en: " beds", zh: " 张床位" },
  university: { en: " students", zh: " 名学生" },
  mall: { en: " m²", zh: " m²" },
  office: { en: " m²", zh: " m²" },
  convention: { en: " m²", zh: " m²" },
  scenic: { en: " visits a year", zh: " 人次/年" },
};

export function placeRows(report: ReportFigures, language: Language): NamedRow[] {
  const hasPin = report.radiusKm !== null;
  const places = hasPin ? [...report.places].sort((a, b) => a.km - b.km) : report.places;
  return places.map(({ name, kind, size, planned, km }) => {
    const unit = SIZE_UNITS[kind]?.[language];
    return {
      name,
      details: joined([
        PLACE_KIND_NAMES[kind][language],
        size !== null && unit !== undefined && formatFigure(size, "count", language) + unit,
        planned && figureStrings[language].planned,
      ]),
      figure: hasPin ? formatFigure(km, "km", language) : null,
    };
  });
}
