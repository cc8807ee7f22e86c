import { hasTerms, verdictText } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { Amount } from "../figures/Figure";
import { useShownSite } from "../figures/site-context";
import { reportStrings } from "./report.strings";

/** The highest rent to sign, and what it assumes. */
export function AnswerCard(): ReactElement {
  const [{ report, appraisal }, language] = [useShownSite(), useLanguage()];
  const strings = useStrings(reportStrings);
  const { limit, reason, assumes, title } = verdictText(appraisal, language);
  const rent = limit?.value;

  return (
    <View className="gap-2 rounded-lg bg-accent p-4">
      <View>
        <View className="flex-row items-baseline justify-between">
          <Text variant="label">{limit?.label}</Text>
          <Text variant="caption">{title}</Text>
        </View>
        <Amount
          text={rent ?? "—"}
          variant={rent ? "answer" : "title"}
          tone={rent ? "primary" : "warning"}
          testID="walk-away-rent"
        />
        <Text variant="label" className="font-normal">
          {reason}
        </Text>
      </View>
      {assumes && <Text variant="caption">{assumes}</Text>}
      <Button
        label={hasTerms(report.plan) ? strings.editPlan : strings.startPlan}
        size="small"
        className="mt-1"
        onPress={() => router.push(ROUTES.reportPlan(report.id))}
      />
    </View>
  );
}
