import { claimText, planStrings } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Notice, Section, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";

export function SellersClaim(): ReactElement | null {
  const strings = useStrings(planStrings);
  const claim = claimText(useShownReport().appraisal, useLanguage());
  if (!claim) return null;
  const header = ["", strings.claimColumns.claimed, strings.claimColumns.market];
  return (
    <Section title={strings.claim}>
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
    </Section>
  );
}
