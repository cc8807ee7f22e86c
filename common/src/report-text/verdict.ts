/** The answer in words, the same on screen, in the memo and in the command. */
import {
  HOPEFUL_OCCUPANCY,
  hopefulLimit,
  isRough,
  marginIn,
  originName,
  outlay,
  type Appraisal,
  type Assumptions,
  type Verdict,
} from "../lease/index.ts";
import { formatYuanCompact } from "../money.ts";
import { formatFigure, numberIn, type LeasePlan } from "../report/index.ts";
import { TIER_NAMES } from "../tiers.ts";
import type { Language } from "../wording.ts";
import {
  chanceText,
  limitRent,
  limitSum,
  paybackText,
  quotedRent,
  roundSum,
  wholePercent,
} from "./deal-figures.ts";
import { verdictStrings } from "./verdict.strings.ts";

/** Named as the theme names its colours. Only `go` is ever teal. */
export const VERDICT_TONES = {
  needs_terms: "muted",
  walk_away: "destructive",
  survey_first: "warning",
  negotiate: "warning",
  go: "primary",
} as const satisfies Record<Verdict, string>;

export interface LabelledFigure {
  label: string;
  /** Null if there is no such figure, and `note` then says why. */
  value: string | null;
  note: string;
}

export interface VerdictText {
  title: string;
  tone: (typeof VERDICT_TONES)[Verdict];
  /** Why, and what to do, in two or three sentences. */
  reason: string;
  /** The label "On your figures", where ADR or occupancy was typed. */
  basis: string | null;
  /** Each is null while a term that it needs is missing. */
  chance: LabelledFigure | null;
  offer: LabelledFigure | null;
  /** The walk-away rent, or a takeover's highest price. */
  limit: LabelledFigure | null;
  payback: LabelledFigure | null;
  assumes: string | null;
}

/** Choosing a tier alone doesn't make a plan. */
export const hasTerms = (plan: LeasePlan | null): boolean =>
  Object.keys(plan ?? {}).some((term) => term !== "tier" && term !== "defaultsChanged");

export function hotelName({ plan, tier }: Assumptions, language: Language): string {
  const kind = plan.brand ?? (plan.independent && verdictStrings[language].independent);
  return [TIER_NAMES[tier][language], kind].filter(Boolean).join(" · ");
}

function limits(appraisal: Appraisal, language: Language): Pick<VerdictText, "limit" | "offer"> {
  const [{ answer, plan }, strings] = [appraisal, verdictStrings[language]];
  const otherHalf = plan.takeover ? "upfrontCents" : "rent";
  if (answer.missing.some((term) => term !== otherHalf)) return { limit: null, offer: null };

  const [show, label, none, limit, offer] = plan.takeover
    ? [
        limitSum,
        strings.highestPrice,
        strings.noPrice,
        answer.highestPriceCents,
        answer.openingPriceCents,
      ]
    : [
        limitRent,
        strings.walkAwayRent,
        strings.noRent,
        answer.walkAwayRentCents,
        answer.openingRentCents,
      ];
  const text = (cents: number | null): string | null =>
    cents === null ? null : show(cents, appraisal, language);
  // Nobody should be told to open above what is asked.
  const offerWords =
    answer.verdict !== "needs_terms" && answer.asks.opening === null
      ? { label: strings.safeLimit, note: strings.askedIsUnder }
      : { label: strings.offer, note: offer === null ? strings.noGoodChance : strings.goodChance };
  return {
    limit: { label, value: text(limit), note: limit === null ? none : strings.evenChance },
    offer: { ...offerWords, value: text(offer) },
  };
}

function paybackSentence({ answer, plan, costs, readings }: Appraisal, language: Language): string {
  const [strings, month] = [verdictStrings[language], answer.paybackMonths];
  const at =
    plan.rent && !plan.takeover
      ? strings.atRent(quotedRent(plan.rent, language))
      : strings.atPrice(formatYuanCompact(costs.upfrontCents, language));
  if (month === null) return strings.never(at);
  if (month > answer.targetMonth) return strings.late(at, month, answer.targetMonth);
  return (numberIn(readings.profit) ?? 0) < 0 ? strings.rentUnearned : strings.onTime(at, month);
}

function reasons(
  appraisal: Appraisal,
  limit: LabelledFigure | null,
  language: Language,
): (string | false)[] {
  const [{ answer, plan, terms, yearlyRentCents }, strings] = [appraisal, verdictStrings[language]];
  const hopeless = plan.takeover ? strings.notEvenAsGift : strings.notEvenRentFree;
  const payback = paybackSentence(appraisal, language);
  switch (answer.verdict) {
    case "needs_terms":
      return [
        terms === null && strings.noPriceForTier,
        strings.needs(answer.missing.map((term) => strings.missing[term])),
      ];
    case "walk_away":
      return [
        payback,
        answer.occupancyAssumed && strings.evenIfBusy(wholePercent(HOPEFUL_OCCUPANCY)),
        !answer.occupancyAssumed && (limit?.value ? strings.onlyAt(limit.value) : hopeless),
      ];
    case "survey_first": {
      const needed = terms && marginIn(terms, yearlyRentCents ?? 0, "occupancy");
      const best = hopefulLimit(appraisal);
      const show = plan.takeover ? limitSum : limitRent;
      return [
        needed
          ? strings.needsOccupancy(`${Math.ceil(Math.round(needed.lowest * 1000) / 10)}%`)
          : strings.needsFullHouse,
        best !== null &&
          strings.limitIfBusy(wholePercent(HOPEFUL_OCCUPANCY), show(best, appraisal, language)),
        strings.goAndSee,
      ];
    }
    case "negotiate":
      if (answer.asks.even)
        return [payback, limit?.value ? strings.bargain(limit.value) : hopeless];
      return [payback, answer.aboveForecast ? strings.aboveForecast : strings.thin];
    case "go":
      return [payback, strings.roomToSpare];
  }
}

function assumesText(appraisal: Appraisal, language: Language): string | null {
  const { plan, costs, occupancy, adr, answer } = appraisal;
  if (!adr) return null;
  return verdictStrings[language].assumes({
    takeover: plan.takeover ?? false,
    hotel: hotelName(appraisal, language),
    rooms: formatFigure(costs.rooms, "rooms", language),
    lease: formatFigure(costs.leaseMonths / 12, "years", language).replace(".0", ""),
    outlay: answer.missing.includes("upfrontCents") ? null : roundSum(outlay(costs), language),
    refit: costs.refitCents > 0 ? roundSum(costs.refitCents, language) : null,
    occupancy: wholePercent(occupancy.value),
    occupancyFrom: originName(occupancy.from, appraisal)[language],
    adr: formatFigure(adr.value, "yuan", language),
    adrFrom: originName(adr.from, appraisal)[language],
  });
}

export function verdictText(appraisal: Appraisal, language: Language): VerdictText {
  const [{ answer, occupancy }, strings] = [appraisal, verdictStrings[language]];
  const { limit, offer } = limits(appraisal, language);
  const note = isRough(appraisal)
    ? strings.ifOccupancy(wholePercent(occupancy.value))
    : strings.within(answer.targetMonth);
  const { chance, paybackMonths } = answer;
  return {
    title: strings.titles[answer.verdict],
    tone: VERDICT_TONES[answer.verdict],
    reason: strings.sentences(reasons(appraisal, limit, language).filter((text) => text !== false)),
    basis: answer.onYourFigures ? strings.onYourFigures : null,
    chance:
      chance === null
        ? null
        : { label: strings.chance, value: chanceText(chance, appraisal), note },
    offer,
    limit,
    payback:
      chance === null
        ? null
        : {
            label: strings.payback,
            value: paybackText(paybackMonths, language),
            note: strings.fromSigning,
          },
    assumes: assumesText(appraisal, language),
  };
}

/** How far ADR or occupancy may slip, or must rise. With no rent, it speaks only if none would do. */
export function marginText(
  { terms, yearlyRentCents, answer }: Appraisal,
  language: Language,
): string | null {
  if (!terms || answer.missing.includes("upfrontCents")) return null;
  if (yearlyRentCents === null && answer.walkAwayRentCents !== null) return null;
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
  if (ways.length > 0) return strings.margin(answer.targetMonth, yearlyRentCents === null, ways);
  return adr?.room === "none" ? strings.noMargin(answer.targetMonth) : null;
}
