import type { Tier } from "../tiers.ts";
import type { ReportFigures, ReportHotel } from "./report.schema.ts";

export const RIVAL_COUNT = 8;

/** The nearest hotels of the tier: those that `comp_price` and `comp_rating` describe. */
export const rivalsIn = (report: Pick<ReportFigures, "hotels">, tier: Tier): ReportHotel[] =>
  report.hotels.filter((hotel) => hotel.tier === tier).slice(0, RIVAL_COUNT);
