import { TIER_NAMES, TIERS, type Tier } from "@hotel-invest/common";
import type { ReactElement } from "react";
import { Segmented } from "@/components/ui";
import { useWording } from "@/i18n";
import { useEditReport } from "../library/useReports";
import { useShownSite } from "./site-context";

export function TierSwitch(props: { value: Tier; onChange(tier: Tier): void }): ReactElement {
  const say = useWording();
  const options = TIERS.map((tier) => ({ value: tier, label: say(TIER_NAMES[tier]) }));
  return (
    <Segmented
      label={say({ en: "Your hotel’s tier", zh: "目标档次" })}
      options={options}
      {...props}
    />
  );
}

/** The tier is part of the plan, so a report reopens on the one last chosen. */
export function PlanTierSwitch(): ReactElement {
  const { report, appraisal } = useShownSite();
  const edit = useEditReport(report.id);
  return (
    <TierSwitch
      value={appraisal.tier}
      onChange={(tier) => edit({ plan: { ...appraisal.plan, tier } })}
    />
  );
}
