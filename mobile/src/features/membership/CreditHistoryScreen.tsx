import { formatNumber } from "@hotel-invest/common";
import { LEDGER_REASON_NAMES } from "@hotel-invest/common/accounts";
import type { ReactElement } from "react";
import { EmptyState, ListRow, PagedList, Screen, SignedInOnly, Text } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useLedgerInfiniteQuery } from "./membership.api";
import { membershipStrings } from "./membership.strings";

function Ledger(): ReactElement {
  const strings = useStrings(membershipStrings);
  const language = useLanguage();
  return (
    <PagedList
      variant="rows"
      query={useLedgerInfiniteQuery(undefined)}
      keyOf={({ id }) => String(id)}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={strings.noHistory}
          message={strings.noHistoryHint}
        />
      }
      renderItem={({ reason, change, createdAt }) => (
        <ListRow
          title={LEDGER_REASON_NAMES[reason][language]}
          subtitle={formatDate(createdAt, language, "dateTime")}
          trailing={
            <Text variant="heading" tone={change > 0 ? "primary" : "default"}>
              {(change > 0 ? "+" : "") + formatNumber(change)}
            </Text>
          }
        />
      )}
    />
  );
}

export function CreditHistoryScreen(): ReactElement {
  return (
    <Screen title={useStrings(membershipStrings).history} scroll={false}>
      <SignedInOnly>
        <Ledger />
      </SignedInOnly>
    </Screen>
  );
}
