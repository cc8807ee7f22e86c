/** The console's side of credits: prices, and each account's ledger, purchases and grants. */
import { idParamsSchema, idSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  grantSchema,
  ledgerEntrySchema,
  productIdSchema,
  productOfferSchema,
  productSchema,
  purchaseSchema,
} from "@hotel-invest/common/accounts";
import { z } from "zod";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import { readUser } from "../accounts/users.service.ts";
import { listLedger } from "./ledger.service.ts";
import { listProducts, readProduct, setOffer } from "./products.service.ts";
import { grantOffline, listPurchases, revokeById } from "./purchases.service.ts";

const productParamsSchema = z.object({ id: productIdSchema });
const userPageSchema = pageQuerySchema.extend({ userId: idSchema });

const products = route(
  {
    method: "get",
    path: "/admin/products",
    summary: "Every product, on sale or not",
    access: "operator",
    reply: pageSchema(productSchema),
  },
  async (_, { db }) => wholeList(await listProducts(db)),
);

const product = route(
  {
    method: "get",
    path: "/admin/products/:id",
    summary: "One product",
    access: "operator",
    params: productParamsSchema,
    reply: productSchema,
  },
  ({ params }, { db }) => readProduct(db, params.id),
);

const changeOffer = route(
  {
    method: "put",
    path: "/admin/products/:id",
    summary: "Set a product's price, and whether it is on sale",
    access: "operator",
    params: productParamsSchema,
    body: productOfferSchema,
    reply: productSchema,
  },
  ({ params, body }, { db }) => setOffer(db, params.id, body),
);

const ledger = route(
  {
    method: "get",
    path: "/admin/ledger",
    summary: "An account's credit ledger",
    access: "operator",
    query: userPageSchema,
    reply: pageSchema(ledgerEntrySchema),
  },
  ({ query }, { db }) => listLedger(db, query.userId, query),
);

const purchases = route(
  {
    method: "get",
    path: "/admin/purchases",
    summary: "An account's purchases and grants",
    access: "operator",
    query: userPageSchema,
    reply: pageSchema(purchaseSchema),
  },
  ({ query }, { db }) => listPurchases(db, query.userId, query),
);

const grant = route(
  {
    method: "post",
    path: "/admin/users/:id/grants",
    summary: "Grant what was paid for offline. A reference grants once",
    access: "operator",
    params: idParamsSchema,
    body: grantSchema,
    reply: purchaseSchema,
    status: 201,
  },
  async ({ params, body }, services) =>
    grantOffline(services, (await readUser(services.db, params.id)).id, body),
);

const revoke = route(
  {
    method: "post",
    path: "/admin/purchases/:id/revoke",
    summary: "Take back a wrong grant or a refunded purchase",
    access: "operator",
    params: idParamsSchema,
    reply: purchaseSchema,
  },
  ({ params }, { db }) => revokeById(db, params.id),
);

export const salesRoutes = [products, product, changeOffer, ledger, purchases, grant, revoke];
