import type { LeasePlan, TermChanges } from "@hotel-invest/common/report";
import { useEditReport } from "../library/useReports";
import { useShownReport } from "./report-context";

/** Stores some terms of the plan at once. Null puts a term back to its default. */
export function useChangeTerms(): (changes: TermChanges) => void {
  const { report, appraisal } = useShownReport();
  const edit = useEditReport(report.id);
  // The first term also settles the tier that the report opened on.
  const opened = appraisal.plan.tier === undefined && { tier: appraisal.tier };
  return (changes) => edit({ terms: { ...opened, ...changes } });
}

/** Stores one term of the plan. With no value, the term goes back to its default. */
export function useSetTerm(): <Name extends keyof LeasePlan>(
  name: Name,
  value: LeasePlan[Name],
) => void {
  const change = useChangeTerms();
  return (name, value) => change({ [name]: value ?? null });
}
