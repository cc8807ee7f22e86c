import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QueryView, Screen, useFormStart } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { goBack } from "@/services/navigation";
import { EntryForm } from "./EntryForm";
import { useOpsAnalysisQuery } from "./operations.api";
import { operationsStrings } from "./operations.strings";

function EditEntry({ id }: { id: string }): ReactElement {
  const { edit } = useStrings(operationsStrings);
  const query = useFormStart(useOpsAnalysisQuery(id));
  if (query.currentData)
    return <EntryForm title={edit} start={query.currentData.entry} onSaved={goBack} />;
  return (
    <Screen title={edit}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function EditEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEntry key={useUser()?.id} id={id} />;
}
