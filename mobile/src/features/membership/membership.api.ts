import type { Page } from "@hotel-invest/common";
import type { LedgerEntry, Product, Purchase, ServiceInfo } from "@hotel-invest/common/accounts";
import { api, cursorPaging } from "@/redux/api";
import { selectLanguage } from "@/redux/settings.slice";
import type { AppState } from "@/redux/state";
import { failureOf } from "@/services/failure";
import { BILLINGS } from "./billings";

export const { useOffersQuery, useLedgerInfiniteQuery, usePassPurchasesQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      /** The store's prices, or without a store the operator's. */
      offers: build.query<Product[], ServiceInfo["billing"]>({
        async queryFn(kind, { getState }, _, request) {
          try {
            const products = await BILLINGS[kind]?.getProducts();
            if (products) return { data: products };
          } catch (error) {
            return { error: failureOf(error, selectLanguage(getState() as AppState)) };
          }
          const { data, error } = await request("/products");
          return error ? { error } : { data: (data as Page<Product>).items };
        },
      }),
      passPurchases: build.query<Page<Purchase>, undefined>({
        query: () => ({ url: "/entitlements/passes", params: { limit: 100 } }),
        providesTags: ["Entitlements"],
      }),
      ledger: build.infiniteQuery<Page<LedgerEntry>, undefined, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: ({ pageParam }) => ({ url: "/entitlements/history", params: { cursor: pageParam } }),
        providesTags: ["Entitlements"],
      }),
    }),
  });
