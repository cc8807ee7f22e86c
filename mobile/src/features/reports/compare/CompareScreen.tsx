import { appraise, type AppraisedReport } from "@hotel-invest/common/lease";
import { withTerms } from "@hotel-invest/common/report";
import { hasTerms, hotelName, reachAndDate, titleOf } from "@hotel-invest/common/report-text";
import { FlashList } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Chips,
  EmptyState,
  Icon,
  Notice,
  QueryView,
  Screen,
  SignedInOnly,
  Text,
  Touchable,
  type Option,
} from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { Amount } from "../figures/Figure";
import { TierSwitch } from "../figures/TierSwitch";
import { useAppraisedReport } from "../library/useReports";
import { compareStrings } from "./compare.strings";
import { comparisonRows, type Row } from "./comparison";

function ComparisonRow({ row: { title, cells, key } }: { row: Row }): ReactElement {
  const { leads } = useStrings(compareStrings);
  if (!cells) {
    return (
      <Text variant="heading" role="heading" className="px-4 pt-5">
        {title}
      </Text>
    );
  }
  return (
    <View className="mx-4 gap-0.5 border-b border-border py-2.5" testID={`compare-${key}`}>
      <Text variant="caption">{title}</Text>
      <View className="flex-row gap-2">
        {cells.map((cell, column) => (
          <View key={column} className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-0.5">
              <Amount
                text={cell.value ?? "—"}
                variant="heading"
                narrow={cells.length > 2}
                className="shrink"
                tone={cell.tone ?? (cell.leads ? "primary" : cell.value ? "default" : "muted")}
              />
              {cell.leads && (
                <View accessible role="img" aria-label={leads}>
                  <Icon name="checkmark" color="primary" size={14} />
                </View>
              )}
            </View>
            {cell.note ? <Text variant="caption">{cell.note}</Text> : null}
          </View>
        ))}
      </View>
    </View>
  );
}

function ColumnHeads({
  sites,
  withTiers,
}: {
  sites: AppraisedReport[];
  withTiers: boolean;
}): ReactElement {
  const language = useLanguage();
  return (
    <View className="flex-row gap-2">
      {sites.map(({ report, appraisal }) => (
        <Touchable
          key={report.id}
          className="min-h-11 flex-1 justify-end"
          onPress={() => router.push(ROUTES.report(report.id))}
        >
          <Text variant="label" numberOfLines={2} className="font-semibold">
            {titleOf(report, language)}
          </Text>
          <Text variant="caption">{reachAndDate(report, language)}</Text>
          {withTiers && <Text variant="caption">{hotelName(appraisal, language)}</Text>}
        </Touchable>
      ))}
    </View>
  );
}

/** Each site's own plan, the default one, or the plan of the site in that column. */
type PlanChoice = "own" | "default" | number;

/** What a hotel achieves belongs to its site, so it isn't carried to the others. */
const OWN_TRADING = {
  adrCents: null,
  occupancy: null,
  claimedAdrCents: null,
  claimedOccupancy: null,
};

function Comparison({ sites }: { sites: AppraisedReport[] }): ReactElement {
  const [strings, language, { bottom }] = [
    useStrings(compareStrings),
    useLanguage(),
    useSafeAreaInsets(),
  ];
  const [tier, setTier] = useState(sites[0].appraisal.tier);
  const planned = sites.map(({ report }) => hasTerms(report.plan));
  const [choice, choose] = useState<PlanChoice>(planned.some(Boolean) ? "own" : "default");
  const compared = sites.map((site) => {
    if (choice === "own") return site;
    if (choice === "default") return { ...site, appraisal: appraise(site.report, tier) };
    const shared = sites[choice].appraisal;
    return {
      ...site,
      appraisal: appraise(site.report, shared.tier, withTerms(shared.plan, OWN_TRADING)),
    };
  });
  const plans: Option<PlanChoice>[] = [
    { value: "own", label: strings.ownPlans },
    { value: "default", label: strings.defaultPlan },
    ...sites
      .map(({ report }, value) => ({
        value,
        label: strings.planOf(value + 1, titleOf(report, language)),
      }))
      .filter(({ value }) => planned[value]),
  ];
  const header = (
    <View className="gap-2 px-4 pt-3">
      {planned.some(Boolean) && (
        <Chips label={strings.plans} options={plans} value={choice} onChange={choose} />
      )}
      {choice === "default" && <TierSwitch value={tier} onChange={setTier} />}
      {typeof choice === "number" && <Text variant="caption">{strings.ownForecasts}</Text>}
      {new Set(sites.map(({ report }) => report.radiusKm)).size > 1 && (
        <Notice message={strings.unevenRadii} />
      )}
      <Text variant="caption">{strings.legend}</Text>
    </View>
  );
  return (
    <Screen title={strings.title} sample={sites.some(({ report }) => report.sample)} scroll={false}>
      <View className="border-b border-border bg-muted px-4 py-2">
        <ColumnHeads sites={compared} withTiers={choice !== "default"} />
      </View>
      <FlashList
        data={comparisonRows(compared, language)}
        keyExtractor={({ key }) => key}
        getItemType={({ cells }) => typeof cells}
        renderItem={({ item }) => <ComparisonRow row={item} />}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

export function CompareScreen(): ReactElement {
  const [strings, user] = [useStrings(compareStrings), useUser()];
  const params = useLocalSearchParams<{ ids?: string }>();
  const ids = user
    ? [
        ...new Set(
          String(params.ids ?? "")
            .split(",")
            .filter(Boolean),
        ),
      ]
    : [];
  const queries = [
    useAppraisedReport(ids[0]),
    useAppraisedReport(ids[1]),
    useAppraisedReport(ids[2]),
  ].slice(0, ids.length);
  const sites = queries.flatMap((query) => query.currentData ?? []);
  const awaited = queries.find((query) => !query.currentData);
  if (!awaited && sites.length > 1) return <Comparison sites={sites} />;

  const choose = { label: strings.choose, onPress: () => router.replace(ROUTES.reports) };
  const state: ReactNode = awaited ? (
    <QueryView query={awaited}>{() => null}</QueryView>
  ) : (
    <EmptyState icon="git-compare-outline" title={strings.tooFew} action={choose} />
  );
  return (
    <Screen title={strings.title}>
      <SignedInOnly>{state}</SignedInOnly>
    </Screen>
  );
}
