import { router } from "expo-router";
import type { ReactElement } from "react";
import { Screen, SignedInOnly, SkeletonRows } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { EntryForm } from "./EntryForm";
import { useOpsEntriesInfiniteQuery } from "./operations.api";
import { operationsStrings } from "./operations.strings";

/** Starts from the hotel of the latest entry, as most owners enter one hotel month after month. */
export function NewEntryScreen(): ReactElement {
  const strings = useStrings(operationsStrings);
  const user = useUser();
  const { data, isLoading } = useOpsEntriesInfiniteQuery(undefined, { skip: !user });
  if (!user || isLoading) {
    return (
      <Screen title={strings.add}>
        <SignedInOnly message={strings.signInReason}>
          <SkeletonRows />
        </SignedInOnly>
      </Screen>
    );
  }
  const { hotelName = "", lat, lng, rooms, tier } = data?.pages[0].items[0] ?? {};
  return (
    <EntryForm
      key={user.id}
      title={strings.add}
      start={{ hotelName, lat, lng, rooms, tier }}
      onSaved={({ id }) => router.replace(ROUTES.operationsEntry(id))}
    />
  );
}
