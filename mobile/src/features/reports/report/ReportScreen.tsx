import { INDICATOR_IDS } from "@hotel-invest/common/report";
import {
  figureStrings,
  isBlank,
  reachAndDate,
  sourceList,
  staleNotice,
  subtitleOf,
  titleOf,
} from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  SampleBadge,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { goBack } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { ReportNews } from "../changes/ReportNews";
import { WhereToLook } from "../city/WhereToLook";
import { useShownReport } from "../figures/report-context";
import { WithReport, Unhurried } from "../figures/WithReport";
import { PlanTierSwitch } from "../figures/TierSwitch";
import { ForecastCard } from "../forecast/ForecastCard";
import { Alternatives } from "../plan/Alternatives";
import { Asks } from "../plan/Asks";
import { RoiRow } from "../plan/RoiRow";
import { SellersClaim } from "../plan/SellersClaim";
import { VerdictCard } from "../plan/VerdictCard";
import { ManageSheet } from "../saved/ManageSheet";
import { ShareSheet } from "../share/ShareSheet";
import { SurveyRow } from "../survey/SurveyRow";
import { Chapters } from "./Chapters";
import { FindingsView } from "./FindingsView";
import { Headline } from "./Headline";
import { reportStrings } from "./report.strings";

function NextSteps(): ReactElement {
  const [site, strings] = [useShownReport(), useStrings(reportStrings)];
  const known = INDICATOR_IDS.filter((id) => !isBlank(site, id)).length;
  const { id } = site.report;
  return (
    <ListGroup>
      <ListRow
        icon="list-outline"
        title={strings.allIndicators(INDICATOR_IDS.length)}
        subtitle={strings.withValue(known)}
        onPress={() => router.push(ROUTES.reportIndicators(id))}
      />
      <ListRow
        icon="git-compare-outline"
        title={strings.compare}
        onPress={() => router.push({ pathname: ROUTES.reports, params: { compare: id } })}
      />
      <RoiRow />
    </ListGroup>
  );
}

function Sources(): ReactElement {
  const sources = sourceList(useShownReport().report, useLanguage());
  return (
    <Section title={useStrings(figureStrings).sources}>
      <Text variant="caption">
        {sources.map(({ kind, suppliers }) => `${kind} · ${suppliers}`).join("\n")}
      </Text>
    </Section>
  );
}

// Made once, so that it is drawn again only when the deferred report changes.
const evidence = (
  <Unhurried>
    <Alternatives />
    <Headline />
    <Chapters />
    <NextSteps />
    <Sources />
  </Unhurried>
);

function Report(): ReactElement {
  const [{ report }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(reportStrings),
  ];
  const [sheet, openSheet] = useState<"share" | "manage" | null>(null);
  const { bottom } = useSafeAreaInsets();
  const stale = staleNotice(report, language);
  const scroll = useRef<ScrollView>(null);
  const verdictTop = useRef(0);
  const showVerdict = (): void => scroll.current?.scrollTo({ y: verdictTop.current });
  const close = (): void => openSheet(null);
  const actions = (
    <View className="flex-row">
      <IconButton
        icon="search-outline"
        label={strings.searchIndicators}
        onPress={() => router.push(ROUTES.reportIndicators(report.id))}
      />
      <IconButton icon="share-outline" label={strings.share} onPress={() => openSheet("share")} />
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.manage}
        onPress={() => openSheet("manage")}
      />
    </View>
  );

  return (
    <Screen
      title={titleOf(report, language)}
      subtitle={subtitleOf(report, language)}
      actions={actions}
      scroll={false}
    >
      <View className="px-4 py-2">
        <PlanTierSwitch />
      </View>
      <ScrollView
        ref={scroll}
        testID="report-scroll"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
      >
        <View className="gap-4 px-4">
          <View className="-mb-1 flex-row items-center gap-2">
            <Text variant="caption" className="flex-1">
              {reachAndDate(report, language)}
            </Text>
            {report.sample && <SampleBadge />}
          </View>
          {stale && <Notice tone="warning" message={stale} />}
          <ReportNews report={report} />
          {report.scan && <WhereToLook scan={report.scan} />}
          <View
            className="gap-4"
            onLayout={({ nativeEvent }) => (verdictTop.current = nativeEvent.layout.y)}
          >
            <VerdictCard onShare={() => openSheet("share")} onAnswer={showVerdict} />
          </View>
          <Asks />
          <SellersClaim />
          <ForecastCard />
          <SurveyRow />
          <FindingsView />
          {evidence}
        </View>
      </ScrollView>
      {sheet === "share" && <ShareSheet onClose={close} />}
      {sheet === "manage" && <ManageSheet report={report} onClose={close} onDeleted={goBack} />}
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  return (
    <WithReport title={useStrings(reportStrings).title}>
      <Report />
    </WithReport>
  );
}
