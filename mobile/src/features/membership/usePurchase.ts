import { PRODUCTS, type ProductId } from "@hotel-invest/common/accounts";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { toast } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { useRequireSignIn } from "@/redux/gates";
import { useAppDispatch } from "@/redux/hooks";
import type { Billing } from "./billing";
import { holdsIn, useLazyEntitlementsQuery } from "./entitlements.api";
import { membershipStrings } from "./membership.strings";
import { purchase } from "./purchases";

interface Purchasing {
  buying: { productId: ProductId; scope?: string } | undefined;
  buy(billing: Billing, productId: ProductId, scope?: string): void;
}

/** Buys, says how it went, and after a grant leaves by `goOn`, which is told any district bought. */
export function usePurchase(goOn: (district?: string) => void): Purchasing {
  const strings = useStrings(membershipStrings);
  const say = useWording();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [fetchEntitlements] = useLazyEntitlementsQuery();
  const [buying, setBuying] = useState<Purchasing["buying"]>();
  async function run(billing: Billing, productId: ProductId, scope?: string): Promise<void> {
    setBuying({ productId, scope });
    // Someone who chose a district as a guest may turn out to own it.
    const owned =
      scope && holdsIn((await fetchEntitlements(undefined)).data, "districtUnlock", scope);
    const outcome = owned ? "owned" : await dispatch(purchase(billing, productId, scope));
    setBuying(undefined);
    if (outcome === "cancelled" || outcome === "failed" || outcome === "pending")
      toast(strings[outcome]);
    if (outcome === "owned") toast(strings.ownedAlready);
    if (outcome !== "granted") return;
    toast(strings.granted(say(PRODUCTS[productId].name)));
    if (navigation.isFocused() && router.canGoBack()) goOn(scope);
  }
  return { buying, buy: (...order) => requireSignIn(() => void run(...order)) };
}
