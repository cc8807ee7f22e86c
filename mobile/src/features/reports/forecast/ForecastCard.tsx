import { accuracyText, forecastFigures, forecastStrings } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ListGroup, ListRow, Section, Text } from "@/components/ui";
import { useLanguage } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useShownReport } from "../figures/report-context";
import { BrandPicker } from "../plan/BrandPicker";
import { NotedFigure } from "../plan/NotedFigure";
import { evidenceStrings } from "./evidence.strings";

export function ForecastCard(): ReactElement | null {
  const [{ report, appraisal }, language] = [useShownReport(), useLanguage()];
  const [{ market, adr, occupancy, wholeCity }, strings] = [appraisal, evidenceStrings[language]];
  if (!market.outlook) return null;
  const figures = forecastFigures(market.outlook, language);
  return (
    <Section
      title={forecastStrings[language].title}
      hint={wholeCity ? strings.inCity : strings.atPin}
    >
      <BrandPicker />
      <ListGroup>
        <View className="gap-3 p-4" testID="forecast-card">
          <View className="-mr-3 flex-row flex-wrap gap-y-3">
            {Object.entries(figures).map(([name, figure]) => (
              <NotedFigure key={name} figure={figure} testID={`forecast-${name}`} large />
            ))}
          </View>
          <Text variant="caption">{accuracyText(report, language)}</Text>
          {(adr !== market.adr || occupancy !== market.occupancy) && (
            <Text variant="caption" tone="warning">
              {strings.overridden}
            </Text>
          )}
        </View>
        <ListRow
          icon="analytics-outline"
          title={strings.see}
          onPress={() => router.push(ROUTES.reportForecast(report.id))}
        />
      </ListGroup>
    </Section>
  );
}
