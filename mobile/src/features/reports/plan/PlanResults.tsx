import type { IndicatorId } from "@hotel-invest/common/report";
import {
  cashChart,
  figureStrings,
  fundingFigures,
  marginText,
  PLAN_RESULTS,
  planStrings,
  verdictText,
  yearTable,
} from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LineChart } from "@/components/charts";
import { Card, Divider, Notice, Section, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { FigureGrid } from "../figures/Figure";
import { useShownReport } from "../figures/report-context";
import { formStrings } from "./form.strings";
import { NotedFigure } from "./NotedFigure";
import { WideTable } from "./WideTable";

// The IRR is among the funding figures.
const INDICATORS_SHOWN = PLAN_RESULTS.filter((id) => id !== "irr");

export function PlanResults(): ReactElement {
  const [{ appraisal }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(formStrings),
  ];
  const { results, resultsHint } = useStrings(planStrings);
  const [margin, chart] = [marginText(appraisal, language), cashChart(appraisal, language)];
  if (!chart) return <Notice message={margin ?? strings.needsTerms} />;
  return (
    <Section title={results} hint={resultsHint}>
      <Text>{verdictText(appraisal, language).reason}</Text>
      {margin && <Notice message={margin} />}
      <Card>
        <View className="-mr-3 flex-row flex-wrap gap-y-3" testID="funding">
          {fundingFigures(appraisal, language).map((figure) => (
            <NotedFigure key={figure.label} figure={figure} large />
          ))}
        </View>
        <Divider />
        <FigureGrid ids={INDICATORS_SHOWN} />
        <Text variant="caption">{figureStrings[language].tapToExplain}</Text>
      </Card>
      <Card className="gap-1">
        <LineChart {...chart} />
        <Text variant="caption">{strings.cashHint}</Text>
      </Card>
    </Section>
  );
}

export function Years(): ReactElement | null {
  const table = yearTable(useShownReport().appraisal, useLanguage());
  const { swipe } = useStrings(formStrings);
  if (!table) return null;
  const { title, hint, heads, rows } = table;
  return (
    <Section title={title} hint={`${hint} · ${swipe}`}>
      <WideTable
        label={title}
        columns={heads.map((name) => ({ name }))}
        rows={rows}
        testID="years"
      />
    </Section>
  );
}

const STANDING: IndicatorId[] = ["mpi", "ari", "rgi", "fair_share", "market_rent"];

export function MarketStanding(): ReactElement | null {
  const [{ plan, readings }, strings] = [useShownReport().appraisal, useStrings(formStrings)];
  const ids: IndicatorId[] = plan.brand ? [...STANDING, "brand_km"] : STANDING;
  if (ids.every((id) => readings[id].value === null)) return null;
  return (
    <Section title={strings.market} hint={strings.marketHint}>
      <Card>
        <FigureGrid ids={ids} />
      </Card>
    </Section>
  );
}
