import type { ServiceInfo } from "@hotel-invest/common/accounts";
import { api } from "./api";

export const { useServiceInfoQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    serviceInfo: build.query<ServiceInfo, undefined>({ query: () => "/service" }),
  }),
});
