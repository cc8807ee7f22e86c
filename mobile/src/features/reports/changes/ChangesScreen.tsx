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
  cn,
  ListGroup,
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
import { useShownSite } from "../figures/site-context";
import { SiteScreen } from "../figures/SiteScreen";
import { useSavedReports, useSite } from "../library/useReports";
import { rerunStrings } from "./rerun.strings";

const ROW = "min-h-11 flex-row items-center gap-2 px-3 py-2";

function AnswerTable({ earlier, later }: Record<"earlier" | "later", Appraisal>): ReactElement {
  const [language, strings] = [useLanguage(), useStrings(rerunStrings)];
  return (
    <ListGroup>
      <View className={ROW} aria-hidden>
        <View className="flex-1" />
        {[strings.before, strings.now].map((head) => (
          <Text key={head} variant="caption" className="w-[35%] text-right">
            {head}
          </Text>
        ))}
      </View>
      {answerChanges(earlier, later, language).map(({ label, before, after }) => (
        <View
          key={label}
          className={ROW}
          accessible
          role="group"
          aria-label={`${label}: ${strings.before} ${before}, ${strings.now} ${after}`}
        >
          <Text variant="caption" className="flex-1">
            {label}
          </Text>
          <Text variant="label" tone="muted" className="w-[35%] text-right font-normal">
            {before}
          </Text>
          <Text
            variant="label"
            tone={after === before ? "muted" : "default"}
            className={cn("w-[35%] text-right", after === before ? "font-normal" : "font-bold")}
          >
            {after}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

function Changes({ earlierReport }: { earlierReport: SiteReport }): ReactElement {
  const [later, language, strings] = [useShownSite(), useLanguage(), useStrings(rerunStrings)];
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
        <AnswerTable earlier={earlier.appraisal} later={later.appraisal} />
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
  const [{ report }, language, strings] = [useShownSite(), useLanguage(), useStrings(rerunStrings)];
  const earlierId = useSavedReports().reports.find(({ id }) => id === report.previousId)?.id;
  const earlier = useSite(earlierId);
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
    <SiteScreen title={useStrings(rerunStrings).changes}>
      <Loaded />
    </SiteScreen>
  );
}
