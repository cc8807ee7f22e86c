import { formatYuanCompact } from "@hotel-invest/common";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, EmptyState, ListRow, PagedList, Screen, SignedInOnly } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { useOpsEntriesInfiniteQuery } from "./operations.api";
import { operationsStrings } from "./operations.strings";

function Entries(): ReactElement {
  const strings = useStrings(operationsStrings);
  const language = useLanguage();
  return (
    <PagedList
      variant="rows"
      query={useOpsEntriesInfiniteQuery(undefined)}
      keyOf={({ id }) => id}
      empty={<EmptyState icon="pulse-outline" title={strings.empty} message={strings.emptyHint} />}
      renderItem={({ id, hotelName, month, revenueCents }) => (
        <ListRow
          title={hotelName}
          subtitle={`${formatDate(month, language, "month")} · ${strings.revenue} ${formatYuanCompact(revenueCents, language)}`}
          onPress={() => router.push(ROUTES.operationsEntry(id))}
        />
      )}
    />
  );
}

export function OperationsScreen(): ReactElement {
  const strings = useStrings(operationsStrings);
  return (
    <Screen
      title={strings.title}
      scroll={false}
      footer={
        useUser() && (
          <Button
            label={strings.add}
            icon="add"
            onPress={() => router.push(ROUTES.operationsNew)}
          />
        )
      }
    >
      <SignedInOnly message={strings.signInReason}>
        <Entries />
      </SignedInOnly>
    </Screen>
  );
}
