import type { ServiceInfo } from "@hotel-invest/common/accounts";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  Card,
  Notice,
  QueryView,
  Screen,
  Text,
  toast,
  useErrorMessage,
} from "@/components/ui";
import { useStrings } from "@/i18n";
import { useGate, useRequireSignIn } from "@/redux/gates";
import { useAppDispatch, useUser } from "@/redux/hooks";
import { useServiceInfoQuery } from "@/redux/service.api";
import { ROUTES } from "@/services/routes";
import type { Billing } from "./billing";
import { BILLINGS } from "./billings";
import { HeldReceipts } from "./HeldReceipts";
import { Holdings } from "./Holdings";
import { useOffersQuery } from "./membership.api";
import { membershipStrings } from "./membership.strings";
import { Offers } from "./Offers";
import { restorePurchases } from "./purchases";

function RestoreButton({ billing }: { billing: Billing }): ReactElement {
  const strings = useStrings(membershipStrings);
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const describe = useErrorMessage();
  const [restoring, setRestoring] = useState(false);
  async function restore(): Promise<void> {
    setRestoring(true);
    toast(await dispatch(restorePurchases(billing)).then(strings.restored, describe));
    setRestoring(false);
  }
  return (
    <Button
      label={strings.restore}
      variant="ghost"
      loading={restoring}
      onPress={() => requireSignIn(restore)}
    />
  );
}

function Shop({ service }: { service: ServiceInfo }): ReactElement {
  const strings = useStrings(membershipStrings);
  const { district } = useLocalSearchParams<{ district?: string }>();
  const offers = useOffersQuery(service.billing);
  const billing = BILLINGS[service.billing];
  const user = useUser();
  const account = user?.phone ?? user?.email;
  return (
    <>
      {!billing && (
        <Card className="gap-1 bg-accent">
          <Text variant="heading">{strings.contactTitle}</Text>
          <Text selectable>{service.contact ?? strings.contactFallback}</Text>
          {account ? (
            <Text selectable tone="muted">
              {strings.quoteAccount(account)}
            </Text>
          ) : null}
        </Card>
      )}
      <QueryView query={offers}>
        {(products) => (
          <Offers
            products={products}
            billing={billing}
            askedDistrict={district && String(district)}
          />
        )}
      </QueryView>
      {billing && <RestoreButton billing={billing} />}
    </>
  );
}

export function MembershipScreen(): ReactElement {
  useGate("/membership");
  const strings = useStrings(membershipStrings);
  const service = useServiceInfoQuery(undefined);
  const history = (
    <Button
      label={strings.history}
      variant="outline"
      size="small"
      onPress={() => router.push(ROUTES.creditHistory)}
    />
  );
  return (
    <Screen title={strings.title}>
      {useUser() ? <Holdings action={history} /> : <Notice message={strings.guestBalance} />}
      <HeldReceipts />
      <QueryView query={service}>{(info) => <Shop service={info} />}</QueryView>
    </Screen>
  );
}
