/** Suppliers' products and services, which are reviewed as listings are. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { MallItem, MallItemInput } from "@hotel-invest/common/mall";
import { and, eq, getTableColumns, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { found } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { paginate, type Direction } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { users } from "../accounts/accounts.table.ts";
import { photoUrlsOf } from "../review/review.service.ts";
import { ownUploadIds, setPublicPhotos } from "../uploads/uploads.service.ts";
import { mallItems } from "./mall.table.ts";

const DAILY_ITEMS: Limit = {
  name: "mall-items",
  max: 50,
  per: "day",
  wording: { en: "You can publish 50 items a day", zh: "每天最多发布 50 个商品或服务" },
};

export const isOnSale = eq(mallItems.status, "live");
export const suppliedBy = (userId: string): SQL => eq(mallItems.supplierId, userId);
const ownItem = (id: string, userId: string): SQL | undefined =>
  and(eq(mallItems.id, id), suppliedBy(userId));

const selectItems = (db: Database) =>
  db
    .select({ ...getTableColumns(mallItems), supplierName: users.displayName })
    .from(mallItems)
    .innerJoin(users, eq(users.id, mallItems.supplierId));

export async function listItems(
  { db, secret }: Services,
  query: PageQuery,
  filter: SQL | undefined,
  direction: Direction = "desc",
): Promise<Page<MallItem>> {
  const sortKey = { updatedAt: mallItems.updatedAt, id: mallItems.id };
  const page = await paginate(query, sortKey, direction, selectItems(db), filter);
  return {
    ...page,
    items: page.items.map((row) => ({ ...row, photoUrls: photoUrlsOf(secret, row) })),
  };
}

/** A live item, or any of the reader's own. */
export async function readItem(
  { db, secret }: Services,
  id: string,
  userId?: string,
): Promise<MallItem> {
  const visible = userId ? or(isOnSale, suppliedBy(userId)) : isOnSale;
  const [row] = await selectItems(db).where(and(eq(mallItems.id, id), visible));
  return { ...found(row), photoUrls: photoUrlsOf(secret, row) };
}

export async function publishItem(
  services: Services,
  supplierId: string,
  { photoUrls, ...input }: MallItemInput,
): Promise<MallItem> {
  const { db } = services;
  const photoIds = await ownUploadIds(db, supplierId, photoUrls);
  await countUse(db, DAILY_ITEMS, supplierId);
  const [{ id }] = await db
    .insert(mallItems)
    .values({ ...input, photoIds, supplierId, status: "pending" })
    .returning();
  return readItem(services, id, supplierId);
}

/** Any change by the supplier takes the item off sale, and voids a review in progress. */
async function revise(
  services: Services,
  id: string,
  supplierId: string,
  change: Partial<typeof mallItems.$inferInsert> & { status: "pending" | "hidden" },
): Promise<MallItem> {
  await services.db.transaction(async (tx) => {
    const [row] = await tx
      .update(mallItems)
      .set({
        ...change,
        rejectReason: null,
        version: sql`${mallItems.version} + 1`,
        updatedAt: sql`now()`,
      })
      .where(ownItem(id, supplierId))
      .returning();
    await setPublicPhotos(tx, found(row).id, []);
  });
  return readItem(services, id, supplierId);
}

export async function editItem(
  services: Services,
  id: string,
  supplierId: string,
  { photoUrls, ...input }: MallItemInput,
): Promise<MallItem> {
  const photoIds = await ownUploadIds(services.db, supplierId, photoUrls);
  return revise(services, id, supplierId, { ...input, photoIds, status: "pending" });
}

export const withdrawItem = (
  services: Services,
  id: string,
  supplierId: string,
): Promise<MallItem> => revise(services, id, supplierId, { status: "hidden" });

export function deleteItem(db: Database, id: string, supplierId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [row] = await tx.delete(mallItems).where(ownItem(id, supplierId)).returning();
    await setPublicPhotos(tx, found(row).id, []);
  });
}
