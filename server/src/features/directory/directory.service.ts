/** The console's views of accounts and of what operators did. */
import { idSchema, type Page, type PageQuery } from "@hotel-invest/common";
import {
  phoneSchema,
  type Account,
  type AccountDetail,
  type AuditEntry,
} from "@hotel-invest/common/accounts";
import {
  and,
  arrayOverlaps,
  eq,
  getTableColumns,
  inArray,
  or,
  sql,
  type Column,
  type SQL,
} from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { auditLog } from "../../http/audit.table.ts";
import { found } from "../../http/errors.ts";
import { idsOnPage, paginate } from "../../http/paging.ts";
import { creditBalances } from "../credits/credits.table.ts";
import { readEntitlements } from "../credits/entitlements.service.ts";
import { operators, suspensions, users } from "../accounts/accounts.table.ts";
import { idsNamed, namesOf } from "./audit-subjects.ts";

type Search = PageQuery & { q?: string };

/** A `searchText` column is lowered once on saving, since ILIKE is several times slower. */
const mentions = (searchText: Column | SQL, text: string): SQL =>
  sql`strpos(${searchText}, lower(${text})) > 0`;

/** Without its country code, a number is also found in an address such as 13800138000@qq.com. */
const plainly = (q: string): string => phoneSchema.safeParse(q).data?.replace(/^\+86/, "") ?? q;

function matching(q: string): SQL {
  if (idSchema.safeParse(q).success) return eq(users.id, q);
  return mentions(users.searchText, plainly(q));
}

export function listAccounts(db: Database, query: Search): Promise<Page<Account>> {
  const sortKey = { createdAt: users.createdAt, id: users.id };
  const accounts = db
    .select({
      ...getTableColumns(users),
      creditsLeft: sql<number>`coalesce(${creditBalances.credits}, 0)`,
      isOperator: sql<boolean>`${operators.userId} is not null`,
      isSuspended: sql<boolean>`${suspensions.userId} is not null`,
    })
    .from(users)
    .leftJoin(creditBalances, eq(creditBalances.userId, users.id))
    .leftJoin(suspensions, eq(suspensions.userId, users.id))
    .leftJoin(operators, eq(operators.userId, users.id));
  const onPage = idsOnPage(db, query, sortKey, "desc", query.q ? matching(query.q) : undefined);
  return paginate(query, sortKey, "desc", accounts, onPage);
}

export async function readAccount(db: Database, userId: string): Promise<AccountDetail> {
  const { items } = await listAccounts(db, { q: userId, limit: 1 });
  return { ...found(items[0]), entitlements: await readEntitlements(db, userId) };
}

export async function setSuspended(
  db: Database,
  userId: string,
  suspended: boolean,
): Promise<AccountDetail> {
  const account = await readAccount(db, userId);
  if (suspended) await db.insert(suspensions).values({ userId }).onConflictDoNothing();
  else await db.delete(suspensions).where(eq(suspensions.userId, userId));
  return { ...account, isSuspended: suspended };
}

/** Everyone in the log, former operators too, found by skipping from one to the next in its index. */
const pastOperators = sql`(
  with recursive seen(id) as (
    (select operator_id from ${auditLog} order by 1 limit 1)
    union all
    select (select operator_id from ${auditLog} where operator_id > seen.id order by 1 limit 1)
    from seen where seen.id is not null
  )
  select id from seen)`;

const typedTitle = sql<
  string | null
>`coalesce(${auditLog.detail}->>'title', ${auditLog.detail}->>'name')`;

async function entriesMatching(db: Database, q: string): Promise<SQL | undefined> {
  const named = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, pastOperators), matching(q)));
  const ids = named.map(({ id }) => id);
  const subjects = await idsNamed(db, plainly(q));
  return or(
    mentions(auditLog.searchText, q),
    mentions(sql`lower(${typedTitle})`, q),
    inArray(auditLog.operatorId, ids),
    subjects.length > 0 ? arrayOverlaps(auditLog.namedIds, subjects) : undefined,
  );
}

export async function listAudit(db: Database, query: Search): Promise<Page<AuditEntry>> {
  const entries = db
    .select({
      ...getTableColumns(auditLog),
      typedTitle,
      operator: sql<string | null>`coalesce(${users.email}, ${users.phone})`,
    })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.operatorId));
  const sortKey = { id: auditLog.id };
  const filter = query.q ? await entriesMatching(db, query.q) : undefined;
  const page = await paginate(
    query,
    sortKey,
    "desc",
    entries,
    idsOnPage(db, query, sortKey, "desc", filter),
  );
  const names = await namesOf(
    db,
    page.items.flatMap(({ namedIds }) => namedIds.slice(0, 1)),
  );
  const items = page.items.map((entry) => ({
    ...entry,
    subject: entry.typedTitle ?? names.get(entry.namedIds[0]) ?? null,
  }));
  return { ...page, items };
}
