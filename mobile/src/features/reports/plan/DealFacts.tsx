import { termLabel } from "@hotel-invest/common/report-text";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { confirm, Segmented } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { useChangeTerms } from "../figures/useSetTerm";
import { formStrings } from "./form.strings";
import { RentField } from "./RentField";
import { TermField } from "./TermField";

function KindSwitch(): ReactElement {
  const [{ plan }, language] = [useShownReport().appraisal, useLanguage()];
  const [strings, change] = [useStrings(formStrings), useChangeTerms()];
  const kinds = [
    { value: false, label: strings.newHotel },
    { value: true, label: strings.takeover },
  ];

  // One term holds a takeover's price and a new hotel's whole cost. Neither may pass for the other.
  async function switchTo(takeover: boolean): Promise<void> {
    if (takeover === (plan.takeover ?? false)) return;
    if (plan.upfrontCents === undefined) return change({ takeover: takeover || null });
    const agreed = await confirm({
      title: strings.switchTo(takeover ? strings.takeover : strings.newHotel),
      message: strings.clears([termLabel("upfrontCents", plan, language)]),
      confirmLabel: strings.switch,
    });
    if (agreed) change({ takeover: takeover || null, upfrontCents: null });
  }

  return (
    <Segmented
      label={strings.kind}
      options={kinds}
      value={plan.takeover ?? false}
      onChange={(takeover) => void switchTo(takeover)}
    />
  );
}

/** What a landlord or seller tells you at the first meeting. Children are further fields. */
export function DealFacts({ children }: PropsWithChildren): ReactElement {
  const { plan, market } = useShownReport().appraisal;
  const hasClaim = plan.claimedAdrCents !== undefined || plan.claimedOccupancy !== undefined;
  return (
    <>
      <KindSwitch />
      <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
        {plan.takeover ? (
          <TermField key="price" name="upfrontCents" brief />
        ) : (
          <TermField key="area" name="areaSqm" brief />
        )}
        <TermField name="rooms" brief />
        <RentField />
        <TermField name="leaseMonths" brief />
        {plan.takeover ? (
          <TermField key="refit" name="yearsSinceRefit" brief />
        ) : (
          <TermField key="free" name="rentFreeMonths" brief />
        )}
        {(plan.takeover || hasClaim) && (
          <>
            <TermField name="claimedOccupancy" brief />
            <TermField name="claimedAdrCents" brief />
          </>
        )}
        {plan.takeover && plan.rent?.per === "sqmDay" && <TermField name="areaSqm" brief />}
        {market.adr === null && <TermField name="adrCents" brief />}
        {children}
      </View>
    </>
  );
}
