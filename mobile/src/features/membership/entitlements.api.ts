import type { Entitlements, PassKind } from "@hotel-invest/common/accounts";
import { api } from "@/redux/api";
import { useUser } from "@/redux/hooks";

export const { useEntitlementsQuery, useLazyEntitlementsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    entitlements: build.query<Entitlements, undefined>({
      query: () => "/entitlements",
      providesTags: ["Entitlements"],
    }),
  }),
});

export const holdsIn = (held: Entitlements | undefined, kind: PassKind, scope?: string): boolean =>
  held?.items.some((item) => item.kind === kind && (!scope || item.scope === scope)) ?? false;

interface Holdings {
  /** Undefined for a guest, and until the server has answered. */
  creditsLeft: number | undefined;
  isMember: boolean;
  holds(kind: PassKind, scope?: string): boolean;
}

/** What the server has confirmed. A mutation that spends invalidates the tag "Entitlements". */
export function useEntitlements(): Holdings {
  const { currentData } = useEntitlementsQuery(undefined, {
    skip: useUser() === null,
    refetchOnFocus: true,
  });
  const holds: Holdings["holds"] = (kind, scope) => holdsIn(currentData, kind, scope);
  return { creditsLeft: currentData?.creditsLeft, isMember: holds("member"), holds };
}
