import { formatNumber } from "@hotel-invest/common";
import {
  LEDGER_REASON_NAMES,
  PRODUCTS,
  type LedgerEntry,
  type Purchase,
} from "@hotel-invest/common/accounts";
import { titleOf } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  Badge,
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  Section,
  SignedInOnly,
  Text,
} from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useSavedReports, type SavedReport } from "../reports/library/useReports";
import { useLedgerInfiniteQuery, usePassPurchasesQuery } from "./membership.api";
import { membershipStrings } from "./membership.strings";
import { useDistrict } from "./useDistrict";

/** `report` is what the credit bought, unless it has been deleted since. */
function LedgerRow({
  entry: { reason, change, createdAt },
  report,
}: {
  entry: LedgerEntry;
  report?: SavedReport;
}): ReactElement {
  const language = useLanguage();
  const title = [LEDGER_REASON_NAMES[reason][language], report && titleOf(report, language)];
  return (
    <ListRow
      title={title.filter(Boolean).join(" · ")}
      subtitle={formatDate(createdAt, language, "dateTime")}
      trailing={
        <Text variant="heading" tone={change > 0 ? "primary" : "default"}>
          {(change > 0 ? "+" : "") + formatNumber(change)}
        </Text>
      }
      onPress={report && (() => router.push(ROUTES.report(report.id)))}
    />
  );
}

function PassRow({ purchase }: { purchase: Purchase }): ReactElement {
  const { productId, quantity, scope, revokedAt, createdAt } = purchase;
  const [{ refunded }, language] = [useStrings(membershipStrings), useLanguage()];
  const title = [
    PRODUCTS[productId].name[language],
    useDistrict(scope ?? undefined).name,
    quantity > 1 && `×${quantity}`,
  ];
  return (
    <ListRow
      title={title.filter(Boolean).join(" · ")}
      subtitle={formatDate(createdAt, language, "dateTime")}
      trailing={revokedAt && <Badge label={refunded} />}
    />
  );
}

function Ledger(): ReactElement {
  const strings = useStrings(membershipStrings);
  const { reports } = useSavedReports();
  const ledger = useLedgerInfiniteQuery(undefined);
  const passes = usePassPurchasesQuery(undefined).currentData?.items ?? [];
  return (
    <PagedList
      variant="rows"
      query={ledger}
      keyOf={({ id }) => String(id)}
      header={
        passes.length > 0 && (
          <Section title={strings.passPurchases}>
            <Card flush>
              {passes.map((purchase) => (
                <PassRow key={purchase.id} purchase={purchase} />
              ))}
            </Card>
            {ledger.currentData?.pages[0].items.length ? (
              <Text variant="heading" role="heading" className="pt-3">
                {strings.kinds.queryCredit}
              </Text>
            ) : null}
          </Section>
        )
      }
      empty={
        passes.length === 0 && (
          <EmptyState
            icon="receipt-outline"
            title={strings.noHistory}
            message={strings.noHistoryHint}
          />
        )
      }
      renderItem={(entry) => (
        <LedgerRow entry={entry} report={reports.find(({ id }) => id === entry.causeId)} />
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
