import { BASIS_NAMES, INDICATORS } from "@hotel-invest/common/report";
import { hasTerms, verdictOn } from "@hotel-invest/common/report-text";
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
  const { rent, headline, meaning, assumes, ownRent } = verdictOn(appraisal, language);

  return (
    <View className="gap-2 rounded-lg bg-accent p-4">
      <View>
        <View className="flex-row items-baseline justify-between">
          <Text variant="label">{INDICATORS.walk_away_rent.name[language]}</Text>
          <Text variant="caption">{BASIS_NAMES.assumed[language]}</Text>
        </View>
        <Amount
          text={headline}
          variant={rent ? "answer" : "title"}
          tone={rent ? "primary" : "warning"}
          testID="walk-away-rent"
        />
        <Text variant="label" className="font-normal">
          {meaning}
        </Text>
      </View>
      {ownRent && (
        <Text variant="label" tone={ownRent.bearable ? "primary" : "destructive"}>
          {ownRent.text}
        </Text>
      )}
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
