import { isDoubtfulCost, type OpsAnalysis } from "@hotel-invest/common/operations";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  Card,
  IconButton,
  QueryView,
  SampleBadge,
  Screen,
  Stat,
  Text,
  useConfirmedAction,
} from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { goBack } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { CostComparison, EarningsComparison } from "./Comparisons";
import { useDeleteOpsEntryMutation, useOpsAnalysisQuery } from "./operations.api";
import { operationsStrings } from "./operations.strings";

function Analysis(analysis: OpsAnalysis): ReactElement {
  const strings = useStrings(operationsStrings);
  const { entry, sample } = analysis;
  const hasDoubts = analysis.costs.some(isDoubtfulCost);
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="title" role="heading">
            {entry.hotelName}
          </Text>
          <Text tone="muted">{formatDate(entry.month, useLanguage(), "month")}</Text>
        </View>
        {sample && <SampleBadge />}
      </View>
      <Card className="flex-row gap-4">
        {(["health", "competitiveness"] as const).map((name) => {
          const score = analysis[`${name}Score`];
          const note = score === null ? strings.noBenchmark : strings[`${name}Note`];
          return (
            <Stat
              key={name}
              answer
              testID={`score-${name}`}
              className="flex-1"
              label={strings[name]}
              value={score === null ? null : String(score)}
              note={name === "health" && hasDoubts ? strings.checkCosts : note}
            />
          );
        })}
      </Card>
      <CostComparison {...analysis} />
      <EarningsComparison {...analysis} />
    </>
  );
}

export function AnalysisScreen(): ReactElement {
  const strings = useStrings(operationsStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOpsAnalysisQuery(id);
  const confirmed = useConfirmedAction();
  const [deleteEntry] = useDeleteOpsEntryMutation();

  const question = { title: strings.deleteQuestion, confirmLabel: strings.delete };
  const remove = confirmed(question, () => deleteEntry(id), goBack);

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={strings.edit}
        onPress={() => router.push(ROUTES.operationsEdit(id))}
      />
      <IconButton icon="trash-outline" {...remove} />
    </>
  );
  return (
    <Screen title={strings.title} onRefresh={query.refetch} actions={query.currentData && actions}>
      <QueryView query={query}>{(analysis) => <Analysis {...analysis} />}</QueryView>
    </Screen>
  );
}
