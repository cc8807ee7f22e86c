/** Brings plans stored by release 1 up to date. A migration does the same to the database's. */
import { withTerms, type LeasePlan } from "./plan.schema.ts";
import type { ReportChanges } from "./report.schema.ts";

/** The terms for which release 1 had a default. */
const DEFAULTED_TERMS = [
  "rooms",
  "areaSqm",
  "upfrontCents",
  "yearlyFixedCostCents",
  "costPerNightCents",
  "revenueShare",
  "otherIncomeShare",
  "occupancy",
  "adrCents",
  "paybackYears",
  "leaseMonths",
  "rentFreeMonths",
  "rentRise",
  "rentRiseEveryMonths",
  "rampStart",
  "rampStep",
] as const;

/** Rent-free months were also the works. A plan that took no default keeps all its figures. */
function addedTerms(plan: LeasePlan): LeasePlan {
  const allTyped = DEFAULTED_TERMS.every((term) => plan[term] !== undefined);
  return {
    ...(plan.rentFreeMonths !== undefined && { worksMonths: plan.rentFreeMonths }),
    ...(allTyped
      ? { vatShare: 0, depositMonths: 0, rentAheadMonths: 0 }
      : { defaultsChanged: true }),
  };
}

/** Only for a plan known to be release 1's: a newer one may look the same and mean otherwise. */
export const upgradeRelease1Plan = (plan: LeasePlan | null): LeasePlan | null =>
  plan && { ...plan, ...addedTerms(plan) };

/** An unsent edit of the release 1 plan `stored`, as an edit of that plan once upgraded. */
export function upgradeRelease1Edit(edit: ReportChanges, stored: LeasePlan | null): ReportChanges {
  const upgraded = { ...edit, ...(edit.plan && { plan: upgradeRelease1Plan(edit.plan) }) };
  if (!edit.terms) return upgraded;

  const before = edit.plan === undefined ? stored : edit.plan;
  const had = before ? addedTerms(before) : {};
  const needs = addedTerms(withTerms(before, edit.terms));
  const differences = (Object.keys({ ...had, ...needs }) as (keyof LeasePlan)[])
    .filter((term) => had[term] !== needs[term])
    .map((term) => [term, needs[term] ?? null]);
  // Another phone may have changed the stored months, so the works always travel with them.
  const { rentFreeMonths } = edit.terms;
  const works = rentFreeMonths !== undefined && { worksMonths: rentFreeMonths };
  return { ...upgraded, terms: { ...edit.terms, ...Object.fromEntries(differences), ...works } };
}
