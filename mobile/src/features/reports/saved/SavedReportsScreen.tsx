import { LANGUAGES } from "@hotel-invest/common";
import { placeOf } from "@hotel-invest/common/report-text";
import { FlashList } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Button,
  Divider,
  EmptyState,
  QueryView,
  Screen,
  SearchField,
  SignedInOnly,
  SkeletonRows,
  toast,
} from "@/components/ui";
import { useRefresh } from "@/components/ui/useRefresh";
import { useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { MAX_COMPARED } from "../compare/comparison";
import { matches } from "../library/search";
import { useSavedReports, type SavedReport } from "../library/useReports";
import { useReportIndexSyncQuery } from "../reports.api";
import { ManageSheet } from "./ManageSheet";
import { ReportRow } from "./ReportRow";
import { savedStrings } from "./saved.strings";

const searchable = (report: SavedReport): string[] => [
  report.name ?? "",
  report.originalName ?? "",
  ...LANGUAGES.map((language) => placeOf(report, language)),
];

function SavedReports({ userId }: { userId: string }): ReactElement {
  const strings = useStrings(savedStrings);
  const { reports, loaded } = useSavedReports();
  const sync = useReportIndexSyncQuery(userId);
  const refreshControl = useRefresh(sync.refetch);
  const { bottom } = useSafeAreaInsets();
  const { compare } = useLocalSearchParams<{ compare?: string }>();
  const [search, setSearch] = useState("");
  const [chosen, setChosen] = useState(compare ? [compare] : null);
  const [managedId, manage] = useState<string | null>(null);
  const managed = reports.find(({ id }) => id === managedId);

  function press({ id }: SavedReport): void {
    if (!chosen) router.push(ROUTES.report(id));
    else if (chosen.includes(id)) setChosen(chosen.filter((other) => other !== id));
    else if (chosen.length < MAX_COMPARED) setChosen([...chosen, id]);
    else toast(strings.atMostThree);
  }

  function whenEmpty(): ReactNode {
    if (!loaded) return <SkeletonRows />;
    if (reports.length > 0)
      return (
        <EmptyState icon="search-outline" title={strings.noMatch} message={strings.noMatchHint} />
      );
    const action = { label: strings.evaluate, onPress: () => router.navigate(ROUTES.evaluate) };
    return (
      <QueryView query={sync}>
        {() => (
          <EmptyState
            icon="map-outline"
            title={strings.none}
            message={strings.noneHint}
            action={action}
          />
        )}
      </QueryView>
    );
  }

  const toggle = (reports.length > 1 || chosen) && (
    <Button
      label={chosen ? strings.cancel : strings.compare}
      variant="ghost"
      size="small"
      onPress={() => setChosen(chosen ? null : [])}
    />
  );
  const footer = chosen && (
    <Button
      label={strings.compareChosen(chosen.length)}
      disabled={chosen.length < 2}
      onPress={() =>
        router.push({ pathname: ROUTES.reportsCompare, params: { ids: chosen.join(",") } })
      }
    />
  );
  return (
    <Screen title={strings.title} actions={toggle} footer={footer} scroll={false}>
      {reports.length > 0 && (
        <View className="px-4 py-2">
          <SearchField label={strings.search} value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlashList
        data={reports.filter((report) => matches(search, searchable(report)))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ReportRow
            report={item}
            checked={chosen?.includes(item.id)}
            onPress={() => press(item)}
            onManage={() => manage(item.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<View className="p-4">{whenEmpty()}</View>}
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
      {managed && <ManageSheet report={managed} onClose={() => manage(null)} />}
    </Screen>
  );
}

export function SavedReportsScreen(): ReactElement {
  const [strings, user] = [useStrings(savedStrings), useUser()];
  if (user) return <SavedReports key={user.id} userId={user.id} />;
  return (
    <Screen title={strings.title}>
      <SignedInOnly message={strings.signIn} />
    </Screen>
  );
}
