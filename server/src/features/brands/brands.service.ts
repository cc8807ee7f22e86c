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
import { and, count, desc, eq, getTableName, sql, type SQL } from "drizzle-orm";
import { sqlState, type Database } from "../../db/database.ts";
import { contains } from "../../db/text-search.ts";
import { requireCity } from "../../http/area-errors.ts";
import { found, refusalAt } from "../../http/errors.ts";
import { paginate, wholeList } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { brands } from "../../market/market.table.ts";
import { brandPolicies } from "./brand-policies.ts";
import { foundChains } from "./found-chains.ts";

type BrandRow = typeof brands.$inferSelect;

/** Of a chain that the operator hasn't listed. A listed brand must have one. */
const NO_SEGMENT = "";
const MATCHES_SHOWN = 10;
const UNIQUE_VIOLATION = "23505";

async function withStores({ db, market }: Services, rows: BrandRow[]): Promise<Brand[]> {
  const view = await market.view();
  const chains = await foundChains(view, db);
  return rows.map(({ editedAt: _private, ...row }) => ({
    ...row,
    listed: row.segment !== NO_SEGMENT,
    citiesOpened: chains.get(row.name)?.citiesOpened ?? {},
    medianPriceCents: chains.get(row.name)?.medianPriceCents ?? null,
    sample: view.sample,
  }));
}

/** A database in which `brands` also holds, ranked after its own, the chains that it lacks. */
export async function withFoundChains({ db, market }: Services): Promise<Pick<Database, "select">> {
  const chains = [...(await foundChains(await market.view(), db)).values()];
  const rows = chains.map(({ id, name, tier }, rank) => ({ id, name, tier, rank }));
  const all = db.$with(getTableName(brands), {}).as(sql`
    select * from ${brands}
    union all
    select ranked.* from (
      select chain, row_number() over (order by rank) as place
      from json_populate_recordset(null::${brands}, ${JSON.stringify(rows)}::text::json) chain
      where tier is not null and name not in (select name from ${brands})
        and id not in (select id from ${brands})
    ) unlisted, json_populate_record(chain, json_build_object(
      'segment', ${NO_SEGMENT}::text,
      'rank', place + (select coalesce(max(rank), 0) from ${brands})
    )) ranked`);
  return db.with(all);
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
  const rows = (await withFoundChains(services)).select().from(brands);
  const page = await paginate(query, { rank, id }, "asc", rows, passing(query));
  return { ...page, items: await withStores(services, page.items) };
}

export async function readBrand(services: Services, id: string): Promise<Brand> {
  const rows = await (
    await withFoundChains(services)
  )
    .select()
    .from(brands)
    .where(eq(brands.id, id));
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

/** Creates a brand, or with an `id` replaces one, or lists a chain that was only found. */
export async function saveBrand(
  services: Services,
  fields: BrandFields,
  id?: string,
): Promise<Brand> {
  const { db } = services;
  // A sample brand stays fictional however it is edited, and goes with the sample.
  const isSample = id && (await services.market.view()).sample;
  const saved = { ...fields, editedAt: isSample ? undefined : sql`now()` };
  if (id) await readBrand(services, id);
  try {
    const rows = await db
      .insert(brands)
      .values({ ...saved, id })
      .onConflictDoUpdate({ target: brands.id, set: saved })
      .returning();
    brandPolicies.clear();
    return found((await withStores(services, rows))[0]);
  } catch (error) {
    if (sqlState(error) !== UNIQUE_VIOLATION) throw error;
    throw refusalAt("name", 409, "name_taken", {
      en: "Another brand has this name",
      zh: "已有同名品牌",
    });
  }
}
