/** What an owner does to a listing. Every change gets a new version and takes it out of search. */
import { isDeepStrictEqual } from "node:util";
import {
  BLANK_LISTING,
  ownerMayMove,
  statusAfterEdit,
  type ListingChange,
  type ListingStatus,
  type NewListing,
  type OwnerStatus,
} from "@hotel-invest/common/listings";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { ApiError, found, foundRow, invalidFields, notFound } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import type { Caller, Services } from "../../http/services.ts";
import { ownUploadIds, setPublicPhotos } from "../uploads/uploads.service.ts";
import { listingContent } from "./listing-content.ts";
import { listings, type ListingRow } from "./listings.table.ts";

const DAILY_LISTINGS: Limit = {
  name: "listings",
  max: 50,
  per: "day",
  wording: { en: "You can add 50 listings a day", zh: "每天最多新建 50 个项目" },
};

const ownListing = (ownerId: string, id: string): SQL | undefined =>
  and(eq(listings.id, id), eq(listings.ownerId, ownerId));

const sentAs = (ownerId: string, clientId: string): SQL | undefined =>
  and(eq(listings.ownerId, ownerId), eq(listings.clientId, clientId));

const cannotMove = (from: ListingStatus): ApiError =>
  new ApiError(
    409,
    "status_conflict",
    from === "closed"
      ? { en: "A closed listing can't be changed", zh: "已关闭的项目不能再修改" }
      : { en: "This listing's status doesn't allow that", zh: "项目当前的状态不允许此操作" },
  );

/** An operator's verdict asks for nothing if the listing already has it, and is refused otherwise. */
function statusAskedFor(
  sent: ListingStatus | undefined,
  held: ListingStatus,
): OwnerStatus | undefined {
  if (sent !== "live" && sent !== "rejected") return sent;
  if (sent === held) return undefined;
  throw invalidFields({
    status: { en: "Only an operator sets this status", zh: "该状态只能由平台审核后设置" },
  });
}

export async function readListing(
  db: Database,
  id: string,
  reader: Caller | null,
): Promise<ListingRow> {
  const listing = await foundRow(db.select().from(listings).where(eq(listings.id, id)));
  const reviewable = reader?.isOperator && listing.status !== "draft";
  if (listing.status === "live" || listing.ownerId === reader?.id || reviewable) return listing;
  // People hold links to a listing that was live before its owner's change.
  if (listing.status === "pending" && listing.version > 1)
    throw new ApiError(404, "in_review", { en: "Being reviewed", zh: "正在审核" });
  throw notFound();
}

export async function createListing(
  { db, market }: Services,
  ownerId: string,
  { status, clientId, photoUrls = [], ...facts }: NewListing,
): Promise<ListingRow> {
  const { geography } = await market.view();
  const content = listingContent(geography, { ...BLANK_LISTING, ...facts }, status);
  const photoIds = await ownUploadIds(db, ownerId, photoUrls);
  return db.transaction(async (tx) => {
    const [created] = await tx
      .insert(listings)
      .values({ ...content, ownerId, clientId, status, photoIds })
      .onConflictDoNothing()
      .returning();
    if (created) {
      await countUse(tx, DAILY_LISTINGS, ownerId);
      return created;
    }
    return foundRow(
      tx
        .select()
        .from(listings)
        .where(sentAs(ownerId, clientId ?? "")),
    );
  });
}

export async function changeListing(
  { db, market }: Services,
  ownerId: string,
  id: string,
  { status: sent, photoUrls, ...facts }: ListingChange,
): Promise<ListingRow> {
  const { geography } = await market.view();
  const edits = {
    ...facts,
    ...(photoUrls && { photoIds: await ownUploadIds(db, ownerId, photoUrls) }),
  };
  return db.transaction(async (tx) => {
    const [row] = await tx.select().from(listings).where(ownListing(ownerId, id)).for("update");
    const before = found(row);
    const asked = statusAskedFor(sent, before.status);
    const after = { ...before, ...edits };
    // A replayed or empty edit must not cost a live listing its place.
    const settled =
      !asked || asked === before.status || (asked === "pending" && before.status === "live");
    if (settled && isDeepStrictEqual(after, { ...before })) return before;

    const status = asked ?? statusAfterEdit(before.status);
    if (!ownerMayMove(before.status, status)) throw cannotMove(before.status);
    await setPublicPhotos(tx, id, []);
    const [changed] = await tx
      .update(listings)
      .set({
        ...listingContent(geography, after, status),
        photoIds: after.photoIds,
        status,
        rejectReason: null,
        version: before.version + 1,
        updatedAt: sql`now()`,
      })
      .where(eq(listings.id, id))
      .returning();
    return changed;
  });
}

export function deleteListing(db: Database, ownerId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await foundRow(tx.delete(listings).where(ownListing(ownerId, id)).returning());
    await setPublicPhotos(tx, id, []);
  });
}

export async function cancelListing(
  db: Database,
  ownerId: string,
  clientId: string,
): Promise<void> {
  const [sent] = await db
    .select({ id: listings.id })
    .from(listings)
    .where(sentAs(ownerId, clientId));
  if (sent) await deleteListing(db, ownerId, sent.id);
}
