import { SURVEY_LIMITS, type Forecast } from "@hotel-invest/common/forecast";
import { titleOf } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import {
  Badge,
  Button,
  EmptyState,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  toast,
} from "@/components/ui";
import { useOutbox } from "@/features/outbox/useOutbox";
import { useLanguage, useStrings } from "@/i18n";
import { SURVEY_EDIT, surveyJobsOf } from "@/redux/autosave-jobs";
import { ROUTES } from "@/services/routes";
import { useShownReport } from "../figures/report-context";
import { WithReport } from "../figures/WithReport";
import { AnswerBar } from "../plan/AnswerBar";
import { nightText, stopText, visitText } from "./survey-text";
import { surveyStrings } from "./survey.strings";
import { SurveyProgress } from "./SurveyProgress";
import { isDue, nightsAgo, walkOf, type Stop } from "./walk";

const NIGHTS_SHOWN = 2;

function StopRow({ stop, onPress }: { stop: Stop; onPress(): void }): ReactElement {
  const [strings, language] = [useStrings(surveyStrings), useLanguage()];
  const { name, visits, rooms, excluded } = stop.rival;
  const nights = visits
    .slice(-NIGHTS_SHOWN)
    .map((visit) => `${nightText(visit.date, language)} ${visitText(visit, rooms)}`);
  const isSeen = visits.length > 0 && !excluded;
  return (
    <ListRow
      testID="survey-stop"
      leading={
        <Icon
          name={
            isSeen ? "checkmark-circle" : excluded ? "remove-circle-outline" : "ellipse-outline"
          }
          color={isSeen ? "primary" : "muted-foreground"}
          size={22}
        />
      }
      title={name}
      subtitle={[stopText(stop, language), ...nights].join("\n")}
      trailing={excluded ? <Badge label={strings.excluded} /> : undefined}
      onPress={onPress}
    />
  );
}

function Refusals({ reportId }: { reportId: string }): ReactElement[] {
  const [{ jobs, discard }, strings] = [useOutbox(SURVEY_EDIT), useStrings(surveyStrings)];
  return surveyJobsOf(jobs, reportId).flatMap(({ id, request, failure }) =>
    failure ? (
      <Notice
        key={id}
        tone="destructive"
        title={strings.notSent(request.data.hotel.name)}
        message={failure.message}
        action={{ label: strings.discard, onPress: () => void discard(id) }}
      />
    ) : (
      []
    ),
  );
}

function Walk({ forecast }: { forecast: Forecast }): ReactElement {
  const [{ report, appraisal }, strings, language] = [
    useShownReport(),
    useStrings(surveyStrings),
    useLanguage(),
  ];
  const stops = walkOf(forecast, appraisal.tier, report.survey);
  const next = stops.find((stop) => isDue(stop, nightsAgo(0)));
  const { outlook } = appraisal.market;

  function open(stop?: Stop): void {
    const rivals = report.survey?.rivals ?? [];
    const hasRoom = rivals.length < SURVEY_LIMITS.rivals || (stop && rivals.includes(stop.rival));
    if (hasRoom) router.push(ROUTES.surveyRival(report.id, { rival: stop?.rival.id }));
    else toast(strings.full(SURVEY_LIMITS.rivals));
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button label={strings.add} variant="outline" className="flex-1" onPress={() => open()} />
      {next && <Button label={strings.start} className="flex-1" onPress={() => open(next)} />}
    </View>
  );
  return (
    <Screen
      title={strings.title}
      subtitle={titleOf(report, language)}
      sample={report.sample}
      footer={footer}
      scroll={false}
    >
      <AnswerBar />
      <ScrollView>
        <View className="gap-4 p-4">
          <Refusals reportId={report.id} />
          {outlook && <SurveyProgress outlook={outlook} />}
          <Section title={strings.rivals} hint={strings.invitation}>
            <ListGroup>
              {stops.map((stop) => (
                <StopRow key={stop.rival.id} stop={stop} onPress={() => open(stop)} />
              ))}
            </ListGroup>
          </Section>
        </View>
      </ScrollView>
    </Screen>
  );
}

export function NoForecast(): ReactElement {
  const strings = useStrings(surveyStrings);
  return (
    <Screen title={strings.title}>
      <EmptyState icon="walk-outline" title={strings.noForecast} message={strings.noForecastHint} />
    </Screen>
  );
}

function Survey(): ReactElement {
  const { forecast } = useShownReport().report;
  return forecast ? <Walk forecast={forecast} /> : <NoForecast />;
}

export function SurveyScreen(): ReactElement {
  return (
    <WithReport title={useStrings(surveyStrings).title}>
      <Survey />
    </WithReport>
  );
}
