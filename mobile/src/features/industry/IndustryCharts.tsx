import {
  INDUSTRY_CHARTS,
  type CityIndicator,
  type IndustryData,
} from "@hotel-invest/common/industry";
import type { ReactElement } from "react";
import { formatsFor, LineChart, monthAxis } from "@/components/charts";
import { Card, EmptyState, Notice, Stat, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { industryStrings } from "./industry.strings";

const CHART_UNITS = {
  hotel_count: "count",
  adr: "yuan",
  occupancy: "share",
  revpar: "yuan",
} as const;
type Charted = keyof typeof CHART_UNITS;

function IndicatorCard({
  indicator,
  rows,
}: {
  indicator: Charted;
  rows: CityIndicator[];
}): ReactElement {
  const language = useLanguage();
  const title = INDUSTRY_CHARTS[indicator][language];
  const { labels, axisLabels, valuesOf } = monthAxis(rows, language);
  const { format, formatTick } = formatsFor(CHART_UNITS[indicator], language);
  return (
    <Card testID={`industry-${indicator}`}>
      {rows.length === 1 ? (
        <Stat label={title} value={format(rows[0].value)} note={labels[0]} />
      ) : (
        <LineChart
          {...{ title, labels, axisLabels, format, formatTick }}
          series={[{ name: title, values: valuesOf(rows, (row) => row.value) }]}
        />
      )}
    </Card>
  );
}

export function IndustryCharts({ items }: IndustryData): ReactElement {
  const strings = useStrings(industryStrings);
  const rowsOf = (name: CityIndicator["indicator"]): CityIndicator[] =>
    items.filter(({ indicator }) => indicator === name);
  if (items.length === 0) {
    return (
      <EmptyState icon="stats-chart-outline" title={strings.empty} message={strings.emptyHint} />
    );
  }
  const charted = (Object.keys(CHART_UNITS) as Charted[]).filter((name) => rowsOf(name).length > 0);
  const cities = rowsOf("reporting_cities").map(({ value }) => value);
  const [latest, most] = [cities[cities.length - 1], Math.max(...cities)];
  return (
    <>
      {latest < most && <Notice tone="warning" message={strings.cities(latest, most)} />}
      {charted.map((indicator) => (
        <IndicatorCard key={indicator} indicator={indicator} rows={rowsOf(indicator)} />
      ))}
      {charted.includes("occupancy") ? (
        <Text variant="caption">{strings.basis}</Text>
      ) : (
        <Notice message={strings.noPerformance} />
      )}
    </>
  );
}
