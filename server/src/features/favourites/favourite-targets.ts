/** What each kind of favourite is called, for the targets that this user may see. */
import { idSchema } from "@hotel-invest/common";
import type { FavouriteType } from "@hotel-invest/common/favourites";
import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import type { Services } from "../../http/services.ts";
import { brands } from "../../market/market.table.ts";
import { courses } from "../academy/academy.table.ts";
import { withFoundChains } from "../brands/brands.service.ts";
import { clientResults } from "../clients/clients.table.ts";
import { isLive, listings } from "../listings/listings.table.ts";

interface Target {
  id: string | number;
  title: string;
  subtitle: string | null;
  openId?: string;
}

type Finder = (services: Services, ids: string[], userId: string) => Promise<Target[]>;

const uuids = (ids: string[]): string[] => ids.filter((id) => idSchema.safeParse(id).success);
const integers = (ids: string[]): number[] => ids.map(Number).filter(Number.isInteger);

export const FIND_TARGETS: Record<FavouriteType, Finder> = {
  listing: ({ db }, ids) =>
    db
      .select({ id: listings.id, title: listings.title, subtitle: listings.address })
      .from(listings)
      .where(and(isLive, inArray(listings.id, uuids(ids)))),
  brand: async (services, ids) => {
    const rows = await (
      await withFoundChains(services)
    )
      .select({ id: brands.id, title: brands.name })
      .from(brands)
      .where(inArray(brands.id, uuids(ids)));
    return rows.map((brand) => ({ ...brand, subtitle: null }));
  },
  course: ({ db }, ids) =>
    db
      .select({ id: courses.id, title: courses.title, subtitle: courses.teacher })
      .from(courses)
      .where(inArray(courses.id, uuids(ids))),
  // Companies are paid data with guessable ids, so only the user's own results are read.
  company: ({ db }, ids, userId) =>
    db
      .selectDistinctOn([clientResults.companyId], {
        id: clientResults.companyId,
        title: clientResults.name,
        subtitle: clientResults.industry,
        openId: clientResults.searchId,
      })
      .from(clientResults)
      .where(
        and(eq(clientResults.userId, userId), inArray(clientResults.companyId, integers(ids))),
      ),
};

export async function listingsInReview(db: Database, ids: string[]): Promise<string[]> {
  const rows = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.status, "pending"), inArray(listings.id, uuids(ids))));
  return rows.map(({ id }) => id);
}
