import { formatYuan } from "@hotel-invest/common";
import { PRODUCTS, type Product } from "@hotel-invest/common/accounts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, Button, ListRow, Text } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { useAppSelector, useOnline } from "@/redux/hooks";
import { useEntitlements } from "./entitlements.api";
import { membershipStrings } from "./membership.strings";
import { selectUnspentUnlock } from "./receipts.saga";

export const formatPrice = (cents: number): string => formatYuan(cents, cents % 100 === 0 ? 0 : 2);

interface OfferRowProps {
  product: Product;
  /** The district, for a district unlock. */
  scope?: string;
  /** Missing where the app has no store. */
  onBuy?(): void;
  /** The product that is being bought just now. */
  buying?: Product["id"];
}

function useUnitPrice({ id, priceCents }: Product): string | undefined {
  const { each, monthly } = useStrings(membershipStrings);
  const { benefit } = PRODUCTS[id];
  const [units, wording] =
    benefit.kind === "queryCredit" ? [benefit.credits, each] : [benefit.months ?? 1, monthly];
  return units > 1 ? wording(formatPrice(Math.round(priceCents / units))) : undefined;
}

export function OfferRow({ product, scope, onBuy, buying }: OfferRowProps): ReactElement {
  const strings = useStrings(membershipStrings);
  const name = useWording()(PRODUCTS[product.id].name);
  const online = useOnline();
  const { holds, isMember } = useEntitlements();
  const { kind } = product;
  const owned = kind === "districtUnlock" && scope !== undefined && holds(kind, scope);
  const renews = (kind === "member" || kind === "clientFinderYear") && holds(kind);
  const paid = useAppSelector(selectUnspentUnlock) !== undefined && kind === "districtUnlock";
  const unitPrice = useUnitPrice(product);
  const included = isMember && kind === "districtUnlock";
  const verb = strings[paid ? "unlock" : renews ? "renew" : "buy"];
  return (
    <ListRow
      title={name}
      subtitle={included ? strings.included : unitPrice}
      className="min-h-16"
      trailing={
        <View className="flex-row items-center gap-3">
          <Text variant="heading">{paid ? strings.paid : formatPrice(product.priceCents)}</Text>
          {owned && <Badge label={strings.owned} tone="primary" />}
          {onBuy && !owned && (
            <Button
              label={verb}
              aria-label={`${verb} ${name}`}
              testID={`buy-${product.id}`}
              variant="secondary"
              size="small"
              className="min-w-16"
              loading={buying === product.id}
              disabled={!online || (buying !== undefined && buying !== product.id)}
              onPress={onBuy}
            />
          )}
        </View>
      }
    />
  );
}
