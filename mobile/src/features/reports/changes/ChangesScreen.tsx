import type { Appraisal } from "@hotel-invest/common/lease";
import type { SiteReport } from "@hotel-invest/common/report";
import { titleOf } from "@hotel-invest/common/report-text";
import {
  answerChanges,
  appraiseEarlier,
  changesStrings,
  hotelChangeLists,
} from "@hotel-invest/common/rerun";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  SampleBadge,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { NamedRows } from "../figures/NamedRows";
import { useShownReport } from "../figures/report-context";
import { WithReport } from "../figures/WithReport";
import { useSavedReports, useAppraisedReport } from "../library/useReports";
import { rerunStrings } from "./rerun.strings";

function AnswerRows({ earlier, later }: Record<"earlier" | "later", Appraisal>): ReactElement {
  const [language, strings] = [useLanguage(), useStrings(rerunStrings)];
  return (
    <ListGroup>
      {answerChanges(earlier, later, language).map(({ label, before, after }) => (
        <ListRow
          key={label}
          title={label}
          className="min-h-12"
          trailing={
            after === before ? (
              <Text tone="muted">{after}</Text>
            ) : (
              <View className="items-end">
                <Text className="font-semibold">{after}</Text>
                <Text variant="caption">{strings.was(before)}</Text>
              </View>
            )
          }
        />
      ))}
    </ListGroup>
  );
}

function Changes({ earlierReport }: { earlierReport: SiteReport }): ReactElement {
  const later = useShownReport();
  const language = useLanguage();
  const strings = useStrings(rerunStrings);
  const earlier = useMemo(() => appraiseEarlier(earlierReport, later), [earlierReport, later]);
  const lists = useMemo(
    () => hotelChangeLists(earlier, later, language),
    [earlier, later, language],
  );
  return (
    <View className="gap-4" testID="changes">
      <Section
        title={strings.effect}
        hint={strings.effectHint}
        badge={later.report.sample && <SampleBadge />}
      >
        <AnswerRows earlier={earlier.appraisal} later={later.appraisal} />
      </Section>
      {lists.map(({ title, rows }) => (
        <Section key={title} title={title} badge={<Badge label={String(rows.length)} />}>
          <NamedRows rows={rows} first={5} />
        </Section>
      ))}
      {lists.length === 0 && later.report.radiusKm !== null && (
        <Notice message={changesStrings[language].noHotelChanged} />
      )}
      <Button
        variant="outline"
        label={strings.earlier(formatDate(earlierReport.createdAt, language))}
        onPress={() => router.push(ROUTES.report(earlierReport.id))}
      />
    </View>
  );
}

function Loaded(): ReactElement {
  const [{ report }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(rerunStrings),
  ];
  const earlierId = useSavedReports().reports.find(({ id }) => id === report.previousId)?.id;
  const earlier = useAppraisedReport(earlierId);
  return (
    <Screen title={strings.changes} subtitle={titleOf(report, language)}>
      {earlierId ? (
        <QueryView query={earlier}>{(found) => <Changes earlierReport={found.report} />}</QueryView>
      ) : (
        <Notice message={strings.noEarlier} />
      )}
    </Screen>
  );
}

export function ChangesScreen(): ReactElement {
  return (
    <WithReport title={useStrings(rerunStrings).changes}>
      <Loaded />
    </WithReport>
  );
}
