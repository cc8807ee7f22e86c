import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QueryView, Screen } from "@/components/ui";
import { useStrings } from "@/i18n";
import { goBack } from "@/services/navigation";
import { EntryForm } from "./EntryForm";
import { useOpsAnalysisQuery } from "./operations.api";
import { operationsStrings } from "./operations.strings";

export function EditEntryScreen(): ReactElement {
  const { edit } = useStrings(operationsStrings);
  const query = useOpsAnalysisQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.currentData)
    return <EntryForm title={edit} start={query.currentData.entry} onSaved={goBack} />;
  return (
    <Screen title={edit}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
