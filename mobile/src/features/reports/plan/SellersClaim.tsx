import { claimText } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Notice, Section, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownSite } from "../figures/site-context";
import { TermField } from "./TermField";
import { TermFields } from "./TermFields";
import { formStrings } from "./form.strings";

export function SellersClaim(): ReactElement {
  const strings = useStrings(formStrings);
  const claim = claimText(useShownSite().appraisal, useLanguage());
  const header = ["", strings.claimColumns.claimed, strings.claimColumns.market];
  return (
    <Section title={strings.claim} hint={strings.claimHint}>
      <TermFields>
        <TermField name="claimedAdrCents" />
        <TermField name="claimedOccupancy" />
      </TermFields>
      {claim && (
        <Card testID="sellers-claim">
          <Notice tone={claim.doubtful ? "warning" : "muted"} message={claim.verdict} />
          {[header, ...claim.rows].map(([name, ...figures]) => (
            <View key={name} className="flex-row items-center gap-2">
              <Text variant="caption" className="flex-1">
                {name}
              </Text>
              {figures.map((figure, column) => (
                <Text
                  key={column}
                  variant={name ? "label" : "caption"}
                  className="w-[33%] text-right"
                >
                  {figure}
                </Text>
              ))}
            </View>
          ))}
          {claim.footnote && <Text variant="caption">{claim.footnote}</Text>}
        </Card>
      )}
    </Section>
  );
}
