/** The console's views of accounts and of what operators did. */
import { idSchema, type Page, type PageQuery } from "@hotel-invest/common";
import {
  phoneSchema,
  type Account,
  type AccountDetail,
  type AuditEntry,
} from "@hotel-invest/common/accounts";
import { and, eq, getTableColumns, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { contains } from "../../db/text-search.ts";
import { auditLog } from "../../http/audit.table.ts";
import { found } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { creditBalances } from "../credits/credits.table.ts";
import { readEntitlements } from "../credits/entitlements.service.ts";
import { operators, users } from "./accounts.table.ts";

type Search = PageQuery & { q?: string };

function matching(q: string): SQL | undefined {
  if (idSchema.safeParse(q).success) return eq(users.id, q);
  return or(
    contains(users.displayName, q),
    contains(users.email, q),
    contains(users.phone, phoneSchema.safeParse(q).data ?? q),
  );
}

export function listAccounts(db: Database, query: Search): Promise<Page<Account>> {
  const sortKey = { createdAt: users.createdAt, id: users.id };
  return paginate(query, sortKey, "desc", ({ after, orderBy, limit }) =>
    db
      .select({
        ...getTableColumns(users),
        creditsLeft: sql<number>`coalesce(${creditBalances.credits}, 0)`,
        isOperator: sql<boolean>`${operators.userId} is not null`,
      })
      .from(users)
      .leftJoin(creditBalances, eq(creditBalances.userId, users.id))
      .leftJoin(operators, eq(operators.userId, users.id))
      .where(and(after, query.q ? matching(query.q) : undefined))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function readAccount(db: Database, userId: string): Promise<AccountDetail> {
  const { items } = await listAccounts(db, { q: userId, limit: 1 });
  return { ...found(items[0]), entitlements: await readEntitlements(db, userId) };
}

export function listAudit(db: Database, query: Search): Promise<Page<AuditEntry>> {
  const { q } = query;
  return paginate(query, { id: auditLog.id }, "desc", ({ after, orderBy, limit }) =>
    db
      .select({
        ...getTableColumns(auditLog),
        operator: sql<string | null>`coalesce(${users.email}, ${users.phone})`,
      })
      .from(auditLog)
      .leftJoin(users, eq(users.id, auditLog.operatorId))
      .where(and(after, q ? or(contains(auditLog.action, q), matching(q)) : undefined))
      .orderBy(...orderBy)
      .limit(limit),
  );
}
