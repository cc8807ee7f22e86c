import { idParamsSchema, pageQuerySchema, pageSchema, textSchema } from "@hotel-invest/common";
import {
  accountDetailSchema,
  accountSchema,
  auditEntrySchema,
  suspensionSchema,
  userSchema,
} from "@hotel-invest/common/accounts";
import { route } from "../../http/route.ts";
import { listAccounts, listAudit, readAccount, setSuspended } from "./directory.service.ts";
import { readUser } from "../accounts/users.service.ts";

const searchSchema = pageQuerySchema.extend({ q: textSchema(0, 254).optional() });

const whoAmI = route(
  {
    method: "get",
    path: "/admin/me",
    summary: "The signed-in operator",
    access: "operator",
    reply: userSchema,
  },
  ({ user }, { db }) => readUser(db, user.id),
);

const accounts = route(
  {
    method: "get",
    path: "/admin/users",
    summary: "Accounts, newest first, by name, phone, e-mail or id",
    access: "operator",
    query: searchSchema,
    reply: pageSchema(accountSchema),
  },
  ({ query }, { db }) => listAccounts(db, query),
);

const account = route(
  {
    method: "get",
    path: "/admin/users/:id",
    summary: "An account and its entitlements",
    access: "operator",
    params: idParamsSchema,
    reply: accountDetailSchema,
  },
  ({ params }, { db }) => readAccount(db, params.id),
);

const suspension = route(
  {
    method: "put",
    path: "/admin/users/:id/suspension",
    summary: "Suspend an account, so that it can create nothing, or lift the suspension",
    access: "operator",
    params: idParamsSchema,
    body: suspensionSchema,
    reply: accountDetailSchema,
  },
  ({ params, body }, { db }) => setSuspended(db, params.id, body.suspended),
);

const audit = route(
  {
    method: "get",
    path: "/admin/audit",
    summary: "What operators changed, newest first",
    access: "operator",
    query: searchSchema,
    reply: pageSchema(auditEntrySchema),
  },
  ({ query }, { db }) => listAudit(db, query),
);

export const directoryRoutes = [whoAmI, accounts, account, suspension, audit];
