/** Brands, with their stores in each city as the market data has them. */
import type { Page, PageQuery } from "@hotel-invest/common";
import {
  matchBrands,
  roomsInArea,
  type Brand,
  type BrandFields,
  type BrandFilters,
  type BrandMatches,
  type BrandMatchQuery,
} from "@hotel-invest/common/brands";
import { and, count, desc, eq, sql, type SQL } from "drizzle-orm";
import { sqlState, type Database } from "../../db/database.ts";
import { contains } from "../../db/text-search.ts";
import { requireCity } from "../../http/area-errors.ts";
import { found, refusalAt } from "../../http/errors.ts";
import { paginate, wholeList } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { brands } from "../../market/market.table.ts";
import { storeCounts } from "./store-counts.ts";

type BrandRow = typeof brands.$inferSelect;

const MATCHES_SHOWN = 10;
const UNIQUE_VIOLATION = "23505";

async function withStores({ db, market }: Services, rows: BrandRow[]): Promise<Brand[]> {
  const view = await market.view();
  const stores = await storeCounts(view, db);
  return rows.map(({ editedAt: _private, ...row }) => ({
    ...row,
    citiesOpened: stores.get(row.name) ?? {},
    sample: view.sample,
  }));
}

const passing = ({ q, tier, segment }: BrandFilters): SQL | undefined =>
  and(
    q ? contains(brands.name, q) : undefined,
    tier && eq(brands.tier, tier),
    segment ? eq(brands.segment, segment) : undefined,
  );

export async function listBrands(
  services: Services,
  query: PageQuery & BrandFilters,
): Promise<Page<Brand>> {
  const { rank, id } = brands;
  const rows = services.db.select().from(brands);
  const page = await paginate(query, { rank, id }, "asc", rows, passing(query));
  return { ...page, items: await withStores(services, page.items) };
}

export async function readBrand(services: Services, id: string): Promise<Brand> {
  const rows = await services.db.select().from(brands).where(eq(brands.id, id));
  return found((await withStores(services, rows))[0]);
}

/** The commonest first. */
export async function listSegments(db: Database): Promise<Page<string>> {
  const rows = await db
    .select({ segment: brands.segment })
    .from(brands)
    .groupBy(brands.segment)
    .orderBy(desc(count()), brands.segment);
  return wholeList(rows.map(({ segment }) => segment));
}

export async function findMatches(
  services: Services,
  query: BrandMatchQuery,
): Promise<BrandMatches> {
  const { geography, sample } = await services.market.view();
  requireCity(geography, query.cityCode, "cityCode");
  const rooms = query.rooms ?? roomsInArea(query.areaSqm);
  const rows = await services.db
    .select()
    .from(brands)
    .where(passing({ tier: query.tier }))
    .orderBy(brands.id);
  const matches = matchBrands(await withStores(services, rows), { ...query, rooms });
  return { ...wholeList(matches.slice(0, MATCHES_SHOWN)), rooms, sample };
}

/** Creates a brand, or with an `id` replaces one. */
export async function saveBrand(
  services: Services,
  fields: BrandFields,
  id?: string,
): Promise<Brand> {
  const { db } = services;
  // A sample brand stays fictional however it is edited, and goes with the sample.
  const isSample = id && (await services.market.view()).sample;
  const saved = { ...fields, editedAt: isSample ? undefined : sql`now()` };
  try {
    const rows = await (id
      ? db.update(brands).set(saved).where(eq(brands.id, id)).returning()
      : db.insert(brands).values(saved).returning());
    return found((await withStores(services, rows))[0]);
  } catch (error) {
    if (sqlState(error) !== UNIQUE_VIOLATION) throw error;
    throw refusalAt("name", 409, "name_taken", {
      en: "Another brand has this name",
      zh: "已有同名品牌",
    });
  }
}
