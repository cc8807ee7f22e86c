import { formatNumber } from "@hotel-invest/common";
import type { Entitlements, PassKind } from "@hotel-invest/common/accounts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, ListRow, QueryView, Skeleton, Stat } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { foregroundPolling } from "@/redux/foreground";
import { useEntitlementsQuery } from "./entitlements.api";
import { membershipStrings } from "./membership.strings";
import { useDistrict } from "./useDistrict";

type Pass = Entitlements["items"][number] & { kind: PassKind };

function PassRow({ kind, scope, expiresAt }: Pass): ReactElement {
  const strings = useStrings(membershipStrings);
  const language = useLanguage();
  const { name } = useDistrict(scope);
  return (
    <>
      <Divider />
      <ListRow
        icon="ribbon-outline"
        title={name ?? strings.passes[kind]}
        subtitle={expiresAt ? strings.until(formatDate(expiresAt, language)) : strings.forGood}
      />
    </>
  );
}

/** A signed-in user's balance and passes, as the server has confirmed them. */
export function Holdings({ action }: { action: ReactNode }): ReactElement {
  const strings = useStrings(membershipStrings);
  // The operator may grant a payment while this is open.
  const query = useEntitlementsQuery(undefined, {
    refetchOnMountOrArgChange: true,
    ...foregroundPolling(10),
  });
  return (
    <QueryView query={query} skeleton={<Skeleton className="h-[92px]" />}>
      {({ creditsLeft, items }) => (
        <Card flush>
          <View className="flex-row items-center gap-3 p-4">
            <Stat
              answer
              label={strings.creditsLeft}
              value={formatNumber(creditsLeft)}
              className="flex-1"
              testID="credits-left"
            />
            {action}
          </View>
          {items
            .filter((item): item is Pass => item.kind !== "queryCredit")
            .map((pass) => (
              <PassRow key={`${pass.kind}${pass.scope}`} {...pass} />
            ))}
        </Card>
      )}
    </QueryView>
  );
}
