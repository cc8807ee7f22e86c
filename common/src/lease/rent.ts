/** The three ways in which a rent is quoted. */
import type { Rent } from "../report/index.ts";

export const DAYS_A_YEAR = 365;

/** Rounds down to a whole number of steps, forgiving what binary fractions lose. */
export const floorTo = (value: number, step = 1): number => Math.floor(value / step + 1e-6) * step;

/** A yearly rent as leases are quoted in China: fen for a square metre for a day. */
export const dailyRentPerSqm = (yearlyRentCents: number, areaSqm: number): number =>
  yearlyRentCents / DAYS_A_YEAR / areaSqm;

const quotesAYear = (per: Rent["per"], areaSqm: number): number =>
  ({ year: 1, month: 12, sqmDay: DAYS_A_YEAR * areaSqm })[per];

export const yearlyRent = ({ cents, per }: Rent, areaSqm: number): number =>
  cents * quotesAYear(per, areaSqm);

/** The same rent in another unit, unrounded. */
export const rentPer = (per: Rent["per"], rent: Rent, areaSqm: number): number =>
  yearlyRent(rent, areaSqm) / quotesAYear(per, areaSqm);
