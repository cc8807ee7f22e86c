import type { Outlook } from "@hotel-invest/common/forecast";
import {
  accuracyText,
  forecastFigures,
  forecastSteps,
  forecastStrings,
  titleOf,
  type Derivation,
} from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, EmptyState, Screen, Section, Stat, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { WithReport } from "../figures/WithReport";
import { PlanTierSwitch } from "../figures/TierSwitch";
import { BrandPicker } from "../plan/BrandPicker";
import { evidenceStrings } from "./evidence.strings";
import { EvidenceHotels } from "./EvidenceHotels";

/** Laid out as a bill is: the steps, then what they come to. */
function Steps({ steps, result }: Derivation): ReactElement {
  return (
    <>
      <View className="gap-3 px-4 py-3">
        {steps.map(({ label, value, note }) => (
          <View key={label} className="flex-row gap-3">
            <View className="flex-1">
              <Text>{label}</Text>
              <Text variant="caption">{note}</Text>
            </View>
            <Text>{value}</Text>
          </View>
        ))}
      </View>
      <View className="flex-row gap-3 bg-muted px-4 py-2.5">
        <Text variant="heading" className="flex-1">
          {result.label}
        </Text>
        <Text variant="heading">{result.value}</Text>
      </View>
    </>
  );
}

function Evidence({ outlook }: { outlook: Outlook }): ReactElement {
  const [site, language, strings] = [useShownReport(), useLanguage(), useStrings(evidenceStrings)];
  const { listPrice, revpar } = forecastFigures(outlook, language);
  return (
    <>
      <BrandPicker />
      <Stat {...listPrice} answer testID="forecast-answer" />
      {outlook.evidence.length > 0 && (
        <EvidenceHotels key={outlook.tier} pin={site.report} hotels={outlook.evidence} />
      )}
      <Section title={strings.steps}>
        <Card flush testID="forecast-steps">
          {forecastSteps(site, outlook, language).map((derivation) => (
            <Steps key={derivation.result.label} {...derivation} />
          ))}
        </Card>
      </Section>
      <Section title={strings.error}>
        <Card>
          <Stat {...revpar} />
          <Text>{accuracyText(site.report, language)}</Text>
          <Text variant="caption">{strings.limits}</Text>
        </Card>
      </Section>
    </>
  );
}

function Forecast(): ReactElement {
  const [{ report, appraisal }, language] = [useShownReport(), useLanguage()];
  const [{ outlook }, strings] = [appraisal.market, useStrings(evidenceStrings)];
  return (
    <Screen
      title={forecastStrings[language].title}
      subtitle={titleOf(report, language)}
      sample={report.sample}
    >
      <PlanTierSwitch />
      {outlook ? (
        <Evidence outlook={outlook} />
      ) : (
        <EmptyState icon="analytics-outline" title={strings.none} message={strings.noneHint} />
      )}
    </Screen>
  );
}

export function ForecastScreen(): ReactElement {
  return (
    <WithReport title={useStrings(forecastStrings).title}>
      <Forecast />
    </WithReport>
  );
}
