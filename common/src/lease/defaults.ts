/** What a plan assumes until the user says otherwise. These are rules of thumb, not measurements. */
import type { Tier } from "../tiers.ts";

/** For one room in a first-tier city. Money is yuan; staff, energy and upkeep are for a year. */
// prettier-ignore
export const PER_ROOM = {
  economy: { sqm: 30, fitOut: 63_000, joining: 4000, opening: 3000, staff: 6200, energy: 2500, upkeep: 1300, night: 25 },
  midscale: { sqm: 40, fitOut: 110_000, joining: 5000, opening: 5000, staff: 9500, energy: 3500, upkeep: 2000, night: 40 },
  upscale: { sqm: 70, fitOut: 280_000, joining: 8000, opening: 12_000, staff: 29_000, energy: 10_000, upkeep: 6000, night: 80 },
  luxury: { sqm: 110, fitOut: 660_000, joining: 10_000, opening: 30_000, staff: 72_000, energy: 23_000, upkeep: 15_000, night: 160 },
} satisfies Record<Tier, Record<string, number>>;

export const DEFAULT_ROOMS = 100;

/** A full refit costs this share of a new fit-out, and falls due evenly between these years. */
export const REFIT = { share: 0.5, fromYear: 3, byYear: 10 };

const EITHER_KIND = {
  rentRise: 0.05,
  rentRiseEveryMonths: 36,
  depositMonths: 3,
  rentAheadMonths: 3,
  contributionCents: 0,
  otherIncomeShare: 0.03,
  rampStep: 0.09,
  adrGrowth: 0,
  costGrowth: 0,
  franchiseShare: 0.08,
  otaShare: 0.35,
  otaCommission: 0.13,
  reserveShare: 0.03,
  vatShare: 0.025,
  loanCents: 0,
  loanRate: 0.05,
  loanMonths: 60,
};

export const NEW_HOTEL_DEFAULTS = {
  ...EITHER_KIND,
  paybackYears: 5,
  leaseMonths: 144,
  rentFreeMonths: 4,
  worksMonths: 4,
  rampStart: 0.55,
};

export const TAKEOVER_DEFAULTS: typeof NEW_HOTEL_DEFAULTS = {
  ...EITHER_KIND,
  paybackYears: 3,
  leaseMonths: 96,
  rentFreeMonths: 0,
  worksMonths: 0,
  rampStart: 1,
};
