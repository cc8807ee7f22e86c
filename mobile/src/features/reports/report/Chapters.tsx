/** The evidence below the answer. */
import { TIER_NAMES } from "@hotel-invest/common";
import { INDICATORS, rivalsIn } from "@hotel-invest/common/report";
import {
  figureStrings,
  hotelRow,
  performanceChart,
  pipelineRows,
  placeRows,
  priceChart,
  TOPICS,
  TREND_METRICS,
  type Topic,
  type TrendMetric,
} from "@hotel-invest/common/report-text";
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { LineChart } from "@/components/charts";
import { Card, Section, Segmented, Text } from "@/components/ui";
import { useLanguage, useStrings, useWording } from "@/i18n";
import { FigureGrid } from "../figures/Figure";
import { NamedRows } from "../figures/NamedRows";
import { SeriesView } from "../figures/SeriesView";
import { useShownReport } from "../figures/report-context";
import { HotelMapPreview } from "./HotelMap";
import { reportStrings } from "./report.strings";

interface ChapterProps extends PropsWithChildren {
  topic: Topic;
  hint?: string;
  /** Above the card, and below it. Children go inside it, before the figures. */
  before?: ReactNode;
  after?: ReactNode;
}

function Chapter({ topic, hint, before, after, children }: ChapterProps): ReactElement {
  const say = useWording();
  return (
    <Section title={say(topic.title)} hint={hint}>
      {before}
      <Card className="gap-5">
        {children}
        {topic.mixes.map((id) => (
          <SeriesView key={id} id={id} />
        ))}
        <FigureGrid ids={topic.figures} others={topic.mixes} />
      </Card>
      {after}
    </Section>
  );
}

function Rivals(): ReactElement {
  const [{ report, appraisal }, language] = [useShownReport(), useLanguage()];
  const [{ rivals, noRivals }, { rivalsHint }] = [
    useStrings(figureStrings),
    useStrings(reportStrings),
  ];
  const tier = TIER_NAMES[appraisal.tier][language];
  const rows = rivalsIn(report, appraisal.tier).map((hotel) => hotelRow(hotel, language));
  return (
    <Section title={`${rivals} · ${tier}`} hint={rows.length > 0 ? rivalsHint : noRivals(tier)}>
      <NamedRows rows={rows} first={rows.length} key={rows.length} ranked />
    </Section>
  );
}

function Prices(): ReactElement {
  const strings = useStrings(reportStrings);
  const chart = priceChart(useShownReport(), useLanguage());
  return (
    <Chapter topic={TOPICS.prices} hint={strings.pricesHint}>
      {chart ? <LineChart {...chart} /> : <Text variant="caption">{strings.onePriceMonth}</Text>}
      <SeriesView id="price_bands" />
    </Chapter>
  );
}

function Performance(): ReactElement {
  const [strings, language] = [useStrings(reportStrings), useLanguage()];
  const [metric, setMetric] = useState<TrendMetric>("occupancy");
  const chart = performanceChart(useShownReport(), metric, language);
  const options = TREND_METRICS.map((value) => ({
    value,
    label: INDICATORS[value].name[language],
  }));
  return (
    <Chapter topic={TOPICS.performance} hint={strings.performanceHint}>
      {chart && (
        <>
          <Segmented label={strings.metric} options={options} value={metric} onChange={setMetric} />
          <LineChart {...chart} />
        </>
      )}
      <SeriesView id="season_curve" />
    </Chapter>
  );
}

export function Chapters(): ReactElement {
  const [{ report, appraisal }, language] = [useShownReport(), useLanguage()];
  const strings = useStrings(reportStrings);
  const { tapToExplain, partialList } = useStrings(figureStrings);
  const hasPin = report.radiusKm !== null;
  const { guestYear, populationYear } = report.latest;
  const crowdHint = [strings.crowdHint, populationYear && strings.year(populationYear)];
  return (
    <>
      <Chapter
        topic={TOPICS.hotels}
        hint={report.hotelsComplete ? undefined : partialList}
        before={hasPin && <HotelMapPreview />}
        after={<Text variant="caption">{tapToExplain}</Text>}
      />
      {hasPin && <Rivals />}
      <Chapter
        topic={TOPICS.pipeline}
        after={
          <NamedRows
            rows={pipelineRows(report, appraisal.tier, language)}
            first={3}
            caption={strings.pipelineHotels}
          />
        }
      />
      <Prices />
      <Performance />
      <Chapter topic={TOPICS.guests} hint={guestYear ? strings.year(guestYear) : undefined} />
      <Chapter topic={TOPICS.crowd} hint={crowdHint.filter(Boolean).join(" · ")} />
      <Chapter
        topic={TOPICS.demand}
        after={
          <NamedRows
            rows={placeRows(report, language)}
            first={5}
            caption={hasPin ? strings.nearestPlaces : undefined}
          />
        }
      />
      <Chapter topic={TOPICS.deals} hint={strings.dealsHint} />
    </>
  );
}
