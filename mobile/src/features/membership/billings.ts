import type { ServiceInfo } from "@hotel-invest/common/accounts";
import type { Billing } from "./billing";
import { testBilling } from "./test-billing";

/** The store for each kind of backend. A real one goes under `store`; without one, the operator sells. */
export const BILLINGS: Partial<Record<ServiceInfo["billing"], Billing>> = { test: testBilling };
