import type { LeasePlan } from "@hotel-invest/common/report";
import { useEditReport } from "../library/useReports";
import { useShownSite } from "./site-context";

/** Stores one term of the plan. With no value, the term goes back to its default. */
export function useSetTerm(): <Name extends keyof LeasePlan>(
  name: Name,
  value: LeasePlan[Name],
) => void {
  const { report, appraisal } = useShownSite();
  const edit = useEditReport(report.id);
  // The first term also settles the tier that the report opened on.
  const opened = appraisal.plan.tier === undefined && { tier: appraisal.tier };
  return (name, value) => edit({ terms: { ...opened, [name]: value ?? null } });
}
