import { INDICATORS, type IndicatorId } from "@hotel-invest/common/report";
import {
  bandsChart,
  curveChart,
  figureStrings,
  mixItems,
  mixTitle,
} from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { ColumnChart, LineChart, ShareBars } from "@/components/charts";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "./report-context";

/** A mix as bars, or a curve as a chart. Nothing for a blank or a single number. */
export function SeriesView({ id }: { id: IndicatorId }): ReactElement | null {
  const [site, language, strings] = [useShownReport(), useLanguage(), useStrings(figureStrings)];
  if (id === "price_bands") {
    const chart = bandsChart(site, language);
    return chart && <ColumnChart {...chart} />;
  }
  if (INDICATORS[id].keys === "month") {
    const chart = curveChart(site, id, language);
    return chart && (id === "season_curve" ? <ColumnChart {...chart} /> : <LineChart {...chart} />);
  }
  const items = mixItems(site, id, language);
  const title = mixTitle(site, id, language);
  return items.length > 0 ? (
    <ShareBars title={title} items={items} referenceName={strings.city} />
  ) : null;
}
