import { byTier, parseYuan, TIERS, type Language, type Tier } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import {
  areasOpenTo,
  bandAt,
  cashToTake,
  roomsWithin,
  type Band,
  type CityScan,
  type ScanArea,
  type ScanBrand,
  type TierScan,
} from "@hotel-invest/common/scan";
import { useMemo } from "react";
import { useCityListingsQuery } from "@/features/listings/listings.api";
import { useStoredValue } from "@/redux/hooks";
import { useShownReport } from "../figures/report-context";

/** A budget is typed in 万 or in millions. This is one of those, in yuan. */
export const BUDGET_UNIT: Record<Language, number> = { zh: 1e4, en: 1e6 };

/** In fen. An amount with its own unit, or too large to be in the field's, is taken as it stands. */
export function readBudget(text: string, language: Language): number | null {
  const cents = parseYuan(text);
  if (cents === null || cents <= 0) return null;
  return /[万亿]/.test(text) || cents >= 1e7 ? cents : cents * BUDGET_UNIT[language];
}

/** Both are the user's own, so they carry over from one city's report to the next. */
export const useBudget = (): ReturnType<typeof useStoredValue<number | null>> =>
  useStoredValue<number | null>("scan-budget", null);
export const useBrandName = (): ReturnType<typeof useStoredValue<string | null>> =>
  useStoredValue<string | null>("scan-brand", null);

export type BandedListing = Listing & { lat: number; lng: number; band: Band | null };

/** A city's scan, narrowed to the user's tier, budget and brand. */
export interface CityChoice {
  scan: CityScan;
  tier: Tier;
  tierScan: TierScan | null;
  /** The most rooms that the budget opens in each tier. Null with no budget. */
  rooms: Record<Tier, number | null> | null;
  brand: ScanBrand | undefined;
  areas: ScanArea[];
  hidden: number;
  /** Those in the best band first. */
  listings: BandedListing[];
}

const roomsByTier = (scan: CityScan, budgetCents: number): Record<Tier, number | null> =>
  byTier((tier) => scan.tiers[tier] && roomsWithin(budgetCents, tier, scan.tiers[tier]));

export const tiersWithin = (rooms: Record<Tier, number | null>): Tier[] =>
  TIERS.filter((tier) => rooms[tier] !== null);

export function useCityChoice(scan: CityScan): CityChoice {
  const {
    report,
    appraisal: { tier },
  } = useShownReport();
  const [[budget], [brandName]] = [useBudget(), useBrandName()];
  const live = useCityListingsQuery(report.cityCode).currentData;
  const tierScan = scan.tiers[tier];
  const brand = scan.brands.find(({ name }) => name === brandName);
  const open = useMemo(
    () => areasOpenTo(brand, [...(report.areas?.[tier] ?? []), ...scan.nextAreas[tier]]),
    [brand, report.areas, scan, tier],
  );
  const listings = (live ?? [])
    .flatMap((listing) => {
      const { lat, lng } = listing;
      if (!tierScan || lat === null || lng === null) return [];
      if (budget !== null && cashToTake(listing, tierScan) > budget) return [];
      return { ...listing, lat, lng, band: bandAt(scan.grid, tierScan.bands, { lat, lng }) };
    })
    .sort((a, b) => (b.band ?? 0) - (a.band ?? 0));
  const rooms = budget === null ? null : roomsByTier(scan, budget);
  return { scan, tier, tierScan, rooms, brand, listings, ...open };
}
