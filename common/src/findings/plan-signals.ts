/** Whether the deal itself holds up. */
import { dailyRentPerSqm, shownRent, shownSum, type Appraisal } from "../lease/index.ts";
import { pair, siteFigure, type Gap, type Signal } from "./signal.ts";

/** A plan that can't pay back even rent-free can bear a rent of nothing. */
const bearableRent = (site: Appraisal): number | null =>
  site.terms && !site.plan.takeover ? shownRent(site.answer.walkAwayRentCents ?? 0, site) : null;

function bearablePrice(site: Appraisal): number | null {
  const { plan, answer } = site;
  const isJudged = plan.takeover && answer.verdict !== "needs_terms";
  return isJudged ? shownSum(answer.highestPriceCents ?? 0, site) : null;
}

/** A gap is a risk only of a deal that misses its target, and a strength only of one to sign. */
const againstLimit = (
  { answer }: Appraisal,
  own: number | null,
  limit: number | null,
): Gap | null => (answer.asks.even || answer.verdict === "go" ? pair(own, limit) : null);

const ownRent = ({ yearlyRentCents, costs }: Appraisal): number | null =>
  yearlyRentCents === null ? null : dailyRentPerSqm(yearlyRentCents, costs.areaSqm);

const USUAL_LEASE_MONTHS = 96;

const RENT = { theme: "rent", weight: 3, relative: true } as const;

export const PLAN_SIGNALS: Signal[] = [
  {
    ...RENT,
    id: "walk_away_rent",
    measure: {
      unit: "rent",
      read: (site) => againstLimit(site, ownRent(site), bearableRent(site)),
    },
    step: -0.05,
    strength: { en: "Your rent leaves a margin", zh: "租金留有余地" },
    risk: { en: "Your rent is too high", zh: "租金过高" },
    evidence: {
      en: "It is {value}, and your hotel can bear {benchmark}.",
      zh: "您的租金为 {value}，可承受的上限为 {benchmark}。",
    },
  },
  {
    ...RENT,
    id: "payback_full",
    measure: {
      unit: "yuanPerRoom",
      read(site: Appraisal): Gap | null {
        const [{ upfrontCents, rooms }, limit] = [site.costs, bearablePrice(site)];
        return againstLimit(site, upfrontCents / rooms, limit && limit / rooms);
      },
    },
    step: -0.05,
    strength: { en: "The price leaves a margin", zh: "转让价留有余地" },
    risk: { en: "The price is too high", zh: "转让价过高" },
    evidence: {
      en: "It is {value}, and the hotel earns back {benchmark} in time.",
      zh: "转让价折合 {value}，按期可收回 {benchmark}。",
    },
  },
  {
    ...RENT,
    id: "market_rent",
    measure: {
      unit: "rent",
      // What others ask stops mattering once the user has a rent of their own.
      read: (site) =>
        ownRent(site) === null ? pair(siteFigure(site, "market_rent"), bearableRent(site)) : null,
    },
    step: -0.15,
    strength: { en: "Asking rents are within reach", zh: "市场租金可以承受" },
    risk: { en: "Asking rents are out of reach", zh: "市场租金高于上限" },
    evidence: {
      en: "Landlords ask {value}, and your hotel can bear {benchmark}.",
      zh: "招租物业报价 {value}，可承受的上限为 {benchmark}。",
    },
  },
  {
    id: "lease_margin",
    theme: "lease",
    weight: 3,
    measure: {
      unit: "months",
      read: ({ plan }) => pair(plan.leaseMonths ?? null, USUAL_LEASE_MONTHS),
    },
    step: 18,
    risk: { en: "The lease is short", zh: "租期偏短" },
    evidence: {
      en: "It has {value} to run, where hotels usually sign for {benchmark} or more.",
      zh: "租期只有 {value}，酒店通常签 {benchmark}以上。",
    },
  },
];
