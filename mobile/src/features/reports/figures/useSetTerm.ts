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
  return (name, value) => {
    const { [name]: _before, ...others } = { ...appraisal.plan, tier: appraisal.tier };
    edit({ plan: { ...others, ...(value !== undefined && { [name]: value }) } });
  };
}
