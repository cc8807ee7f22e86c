import { TIER_NAMES, TIERS, type Tier } from "@hotel-invest/common";
import type { ReactElement } from "react";
import { Segmented } from "@/components/ui";
import { useWording } from "@/i18n";
import { useShownReport } from "./report-context";
import { useChangeTerms } from "./useSetTerm";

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
  const [{ tier, brand }, change] = [useShownReport().appraisal, useChangeTerms()];
  // A brand belongs to its tier.
  const choose = (chosen: Tier): void =>
    change({ tier: chosen, ...(brand && chosen !== tier && { brand: null }) });
  return <TierSwitch value={tier} onChange={choose} />;
}
