/** A favourite stores only its target's id, so its title follows the target and goes with it. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { Favourite, FavouriteTarget, FavouriteType } from "@hotel-invest/common/favourites";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { ApiError, foundRow } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { FIND_TARGETS, listingsInReview } from "./favourite-targets.ts";
import { favourites } from "./favourites.table.ts";

/** Keeps the list of keys, which the app holds whole, small. */
const MAX_FAVOURITES = 2000;

export async function addFavourite(
  services: Services,
  userId: string,
  target: FavouriteTarget,
): Promise<void> {
  const { db } = services;
  await foundRow(FIND_TARGETS[target.targetType](services, [target.targetId], userId));
  if ((await db.$count(favourites, eq(favourites.userId, userId))) >= MAX_FAVOURITES) {
    throw new ApiError(409, "too_many_favourites", {
      en: `You can keep ${MAX_FAVOURITES} favourites. Remove some first.`,
      zh: `最多收藏 ${MAX_FAVOURITES} 项，请先取消一些。`,
    });
  }
  await db
    .insert(favourites)
    .values({ ...target, userId })
    .onConflictDoNothing();
}

export async function removeFavourite(
  db: Database,
  userId: string,
  { targetType, targetId }: FavouriteTarget,
): Promise<void> {
  await db
    .delete(favourites)
    .where(
      and(
        eq(favourites.userId, userId),
        eq(favourites.targetType, targetType),
        eq(favourites.targetId, targetId),
      ),
    );
}

export const favouriteKeys = (db: Database, userId: string): Promise<FavouriteTarget[]> =>
  db.select().from(favourites).where(eq(favourites.userId, userId));

export async function listFavourites(
  services: Services,
  userId: string,
  { targetType, ...query }: PageQuery & { targetType?: FavouriteType },
): Promise<Page<Favourite>> {
  const sortKey = { createdAt: favourites.createdAt, targetId: favourites.targetId };
  const ofType = targetType && eq(favourites.targetType, targetType);
  const page = await paginate(
    query,
    sortKey,
    "desc",
    services.db.select().from(favourites),
    and(eq(favourites.userId, userId), ofType),
  );
  const types = [...new Set(page.items.map((row) => row.targetType))];
  const ids = page.items.map((row) => row.targetId);
  const targets = (
    await Promise.all(types.map((type) => FIND_TARGETS[type](services, ids, userId)))
  ).flat();
  const inReview = await listingsInReview(services.db, ids);
  const items = page.items.map((row) => {
    const target = targets.find(({ id }) => String(id) === row.targetId);
    return {
      ...row,
      title: target?.title ?? null,
      subtitle: target?.subtitle || null,
      inReview: inReview.includes(row.targetId),
      openId: target ? (target.openId ?? row.targetId) : null,
    };
  });
  return { ...page, items };
}
