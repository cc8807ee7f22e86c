/** The answer in words: the rent that a site can bear, what that assumes, and how the user's compares. */
import { formatYuan, formatYuanCompact } from "../money.ts";
import type { Language } from "../wording.ts";
import {
  dailyRentPerSqm,
  marginIn,
  paybackMonth,
  rentStanding,
  seedName,
  targetMonth,
  walkAwayMonthlyRent,
  walkAwayRent,
  type Appraisal,
  type LeaseTerms,
} from "../lease/index.ts";
import { formatFigure, type LeasePlan } from "../report/index.ts";
import { verdictStrings } from "./verdict.strings.ts";

const MILLION_YUAN = 100_000_000;

export interface Verdict {
  /** The walk-away rent. Null if there is none, and `headline` then says so or is a dash. */
  rent: string | null;
  headline: string;
  meaning: string;
  assumes: string | null;
  ownRent: { text: string; bearable: boolean } | null;
}

/** Choosing a tier alone doesn't make a plan. */
export const hasTerms = (plan: LeasePlan | null): boolean =>
  Object.keys(plan ?? {}).some((term) => term !== "tier");

function meaningOf(terms: LeaseTerms, language: Language): string {
  const [strings, target] = [verdictStrings[language], targetMonth(terms)];
  const monthly = walkAwayMonthlyRent(terms);
  if (monthly !== null) {
    const area = formatFigure(terms.areaSqm, "area", language);
    // From a million up the short form drops digits, and could round the limit up.
    const sum = monthly < MILLION_YUAN ? formatYuanCompact(monthly, language) : formatYuan(monthly);
    const meaning = strings.ceiling(sum, area, target);
    return target === terms.leaseMonths ? meaning + strings.leaseEndsThen : meaning;
  }
  const month = paybackMonth(terms, 0);
  return month === null ? strings.neverEvenFree : strings.lateEvenFree(target, month);
}

function ownRentOf(terms: LeaseTerms, rent: number, language: Language): Verdict["ownRent"] {
  const strings = verdictStrings[language];
  const quoted = formatFigure(dailyRentPerSqm(rent, terms.areaSqm), "rent", language);
  const month = paybackMonth(terms, rent);
  const payback = month === null ? strings.neverBack : strings.backIn(month);
  const standing = rentStanding(terms, rent);
  if (!standing) return { text: strings.yourRent(quoted) + payback, bearable: false };

  const { bearable, gap } = standing;
  const text =
    gap === null
      ? (bearable ? strings.atLimit : strings.justOver)(quoted)
      : (bearable ? strings.under : strings.over)(quoted, formatFigure(gap, "share", language));
  return { text: text + payback, bearable };
}

export function verdictOn(appraisal: Appraisal, language: Language): Verdict {
  const { terms, occupancy, adr, yearlyRentCents } = appraisal;
  const strings = verdictStrings[language];
  if (!terms || !adr)
    return { rent: null, headline: "—", meaning: strings.needsAdr, assumes: null, ownRent: null };

  const limit = walkAwayRent(terms);
  const rent = limit === null ? null : formatFigure(limit, "rent", language);
  return {
    rent,
    headline: rent ?? strings.noRent,
    meaning: meaningOf(terms, language),
    assumes: strings.assumes({
      takeover: appraisal.plan.takeover ?? false,
      rooms: formatFigure(terms.rooms, "rooms", language),
      leaseMonths: terms.leaseMonths,
      upfront: formatYuanCompact(terms.upfrontCents, language),
      occupancy: formatFigure(occupancy.value, "share", language),
      occupancyFrom: seedName(occupancy.from, appraisal)[language],
      adr: formatFigure(adr.value, "yuan", language),
      adrFrom: seedName(adr.from, appraisal)[language],
    }),
    ownRent: yearlyRentCents === null ? null : ownRentOf(terms, yearlyRentCents, language),
  };
}

/** How far ADR or occupancy may slip, or must rise. With no rent, it speaks only if none would do. */
export function marginText(
  { terms, yearlyRentCents }: Appraisal,
  language: Language,
): string | null {
  if (!terms || (yearlyRentCents === null && walkAwayRent(terms) !== null)) return null;
  const strings = verdictStrings[language];
  const adr = marginIn(terms, yearlyRentCents ?? 0, "adrCents");
  const occupancy = marginIn(terms, yearlyRentCents ?? 0, "occupancy");
  const ways: string[] = [];
  if (adr && adr.room !== "none" && terms.adrCents > 0) {
    const say = adr.room === "spare" ? strings.adrCanFall : strings.adrMustRise;
    const gap = formatFigure(adr.lowest / terms.adrCents - 1, "change", language);
    ways.push(say(formatFigure(adr.lowest, "yuan", language), gap));
  }
  if (occupancy && occupancy.room !== "none") {
    const say = occupancy.room === "spare" ? strings.occupancyCanFall : strings.occupancyMustRise;
    const gap = formatFigure(occupancy.lowest - terms.occupancy, "points", language);
    ways.push(say(formatFigure(occupancy.lowest, "share", language), gap));
  }
  if (ways.length > 0) return strings.margin(targetMonth(terms), yearlyRentCents === null, ways);
  return adr?.room === "none" ? strings.noMargin(targetMonth(terms)) : null;
}
