import { pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  entitlementsSchema,
  ledgerEntrySchema,
  productSchema,
  purchaseSchema,
  receiptClaimSchema,
  restoreRequestSchema,
  restoreResultSchema,
} from "@hotel-invest/common/accounts";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import { readEntitlements } from "./entitlements.service.ts";
import { listLedger } from "./ledger.service.ts";
import { listProducts } from "./products.service.ts";
import { IS_PASS, listPurchases } from "./purchases.service.ts";
import { confirmReceipt, restoreReceipts } from "./receipts.service.ts";

const products = route(
  {
    method: "get",
    path: "/products",
    summary: "What is on sale, and its price",
    access: "guest",
    reply: pageSchema(productSchema),
  },
  async (_, { db }) => wholeList((await listProducts(db)).filter((product) => product.onSale)),
);

const entitlements = route(
  {
    method: "get",
    path: "/entitlements",
    summary: "Own credits and current passes",
    access: "user",
    reply: entitlementsSchema,
  },
  ({ user }, { db }) => readEntitlements(db, user.id),
);

const confirm = route(
  {
    method: "post",
    path: "/entitlements/confirm",
    summary: "Grant what a receipt paid for, once",
    access: "user",
    body: receiptClaimSchema,
    reply: entitlementsSchema,
  },
  async ({ user, body }, services) => {
    await confirmReceipt(services, user.id, body);
    return readEntitlements(services.db, user.id);
  },
);

const restore = route(
  {
    method: "post",
    path: "/entitlements/restore",
    summary: "Confirm every receipt that the store still holds",
    access: "user",
    body: restoreRequestSchema,
    reply: restoreResultSchema,
  },
  ({ user, body }, services) => restoreReceipts(services, user.id, body.receipts),
);

const history = route(
  {
    method: "get",
    path: "/entitlements/history",
    summary: "Own credit ledger, newest first",
    access: "user",
    query: pageQuerySchema,
    reply: pageSchema(ledgerEntrySchema),
  },
  ({ user, query }, { db }) => listLedger(db, user.id, query),
);

const passPurchases = route(
  {
    method: "get",
    path: "/entitlements/passes",
    summary: "Own purchases of memberships and other passes, newest first",
    access: "user",
    query: pageQuerySchema,
    reply: pageSchema(purchaseSchema),
  },
  ({ user, query }, { db }) => listPurchases(db, user.id, query, IS_PASS),
);

export const creditRoutes = [products, entitlements, confirm, restore, history, passPurchases];
