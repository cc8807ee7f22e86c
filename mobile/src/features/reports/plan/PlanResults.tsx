import { type IndicatorId } from "@hotel-invest/common/report";
import {
  cashChart,
  figureStrings,
  marginText,
  PLAN_RESULTS,
  readingText,
  verdictText,
} from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LineChart } from "@/components/charts";
import { Card, Notice, Section, Select, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { Amount, FigureGrid } from "../figures/Figure";
import { useShownSite } from "../figures/site-context";
import { useSetTerm } from "../figures/useSetTerm";
import { formStrings } from "./form.strings";

/** Stays above the form, so that the answer moves in sight of whoever is typing. */
export function AnswerBar({ faults }: { faults: string[] }): ReactElement {
  const [site, language, strings] = [useShownSite(), useLanguage(), useStrings(formStrings)];
  const { limit, payback: ownRent, title } = verdictText(site.appraisal, language);
  const rent = limit?.value;
  const payback = readingText(site, "payback_full", language);
  return (
    <View className="bg-accent px-4 py-2" aria-live="polite">
      <View className="flex-row items-end gap-4">
        <View className="flex-1">
          <Text variant="caption">
            {title} {limit?.label}
          </Text>
          <Amount
            text={rent ?? "—"}
            variant={rent ? "answer" : "title"}
            tone={rent ? "primary" : "warning"}
            testID="plan-walk-away-rent"
          />
        </View>
        {ownRent && (
          <View className="items-end">
            <Text variant="caption">{payback.name}</Text>
            <Amount
              text={payback.value ?? payback.reason ?? ""}
              variant={payback.value ? "answer" : "title"}

              testID="plan-payback"
            />
          </View>
        )}
      </View>
      {Object.keys(site.appraisal.unusual).length > 0 && (
        <Text variant="caption" tone="warning">
          {strings.checkUnusual}
        </Text>
      )}
      {faults.length > 0 && (
        <Text variant="caption" tone="destructive">
          {strings.checkFields(faults)}
        </Text>
      )}
    </View>
  );
}

export function PlanResults(): ReactElement {
  const [{ appraisal }, language, strings] = [
    useShownSite(),
    useLanguage(),
    useStrings(formStrings),
  ];
  const { reason, payback: ownRent } = verdictText(appraisal, language);
  const [margin, chart] = [marginText(appraisal, language), cashChart(appraisal, language)];
  return (
    <Section title={strings.results} hint={strings.resultsHint}>
      <Text>{reason}</Text>
      {ownRent && <Notice message={margin ?? ""} />}
      {!ownRent && appraisal.terms && <Notice message={margin ?? strings.needsRent} />}
      {ownRent && (
        <Card>
          <FigureGrid ids={PLAN_RESULTS} />
          <Text variant="caption">{figureStrings[language].tapToExplain}</Text>
        </Card>
      )}
      {chart && (
        <Card className="gap-1">
          <LineChart {...chart} />
          <Text variant="caption">{strings.cashHint}</Text>
        </Card>
      )}
    </Section>
  );
}

const STANDING: IndicatorId[] = ["mpi", "ari", "rgi", "fair_share", "diluted_occ", "market_rent"];

export function MarketStanding(): ReactElement {
  const [{ report, appraisal }, strings] = [useShownSite(), useStrings(formStrings)];
  const [{ brand = null }, setTerm] = [appraisal.plan, useSetTerm()];
  const nearby = [...report.hotels, ...report.pipelineHotels].flatMap((hotel) => hotel.brand ?? []);
  const brands = [...new Set(nearby)].sort((a, b) => a.localeCompare(b, "zh"));
  const options = [
    { value: null, label: strings.noBrand },
    ...brands.map((name) => ({ value: name, label: name })),
  ];
  return (
    <Section title={strings.market} hint={strings.marketHint}>
      <Card>
        <FigureGrid ids={brand ? [...STANDING, "brand_km"] : STANDING} />
        {report.radiusKm !== null && brands.length > 0 && (
          <Select<string | null>
            label={strings.brand}
            options={options}
            value={brand}
            onChange={(chosen) => setTerm("brand", chosen ?? undefined)}
          />
        )}
      </Card>
    </Section>
  );
}
