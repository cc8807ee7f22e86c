/** Looks companies up in the market data, keeping the largest where there are too many. */
import {
  boundsAround,
  distanceKm,
  EARTH_RADIUS_KM,
  RADIANS_PER_DEGREE,
  type Point,
} from "@hotel-invest/common";
import { LARGE_COMPANY_STAFF, MAX_COMPANIES_KEPT } from "@hotel-invest/common/clients";
import { and, between, eq, gte, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { companies } from "../../market/market.table.ts";

type CompanyRow = typeof companies.$inferSelect;

export interface FoundCompanies {
  foundCount: number;
  kept: (CompanyRow & { distanceKm: number | null })[];
}

/** Ranks on indexed columns alone, and reads whole rows only for those that it keeps. */
async function largest(db: Database, matching?: SQL): Promise<FoundCompanies> {
  const largestFirst = [sql`${companies.staff} desc nulls last`, companies.id];
  const ranked = db
    .select({ id: companies.id, foundCount: sql<number>`count(*) over ()`.as("found_count") })
    .from(companies)
    .where(matching)
    .orderBy(...largestFirst)
    .limit(MAX_COMPANIES_KEPT)
    .as("ranked");
  const rows = await db
    .select({ company: companies, foundCount: ranked.foundCount })
    .from(ranked)
    .innerJoin(companies, eq(companies.id, ranked.id))
    .orderBy(...largestFirst);
  return {
    foundCount: rows[0]?.foundCount ?? 0,
    kept: rows.map(({ company }) => ({ ...company, distanceKm: null })),
  };
}

/** The great-circle test, as the cosine of the angle between two points at the Earth's centre. */
function inCircle(centre: Point, radiusKm: number): SQL | undefined {
  const { south, north, west, east } = boundsAround(centre, radiusKm);
  const centreLat = centre.lat * RADIANS_PER_DEGREE;
  const lat = sql`radians(${companies.lat})`;
  return and(
    between(companies.lat, south, north),
    between(companies.lng, west, east),
    sql`${Math.sin(centreLat)} * sin(${lat})
      + ${Math.cos(centreLat)} * cos(${lat}) * cos(radians(${companies.lng} - ${centre.lng}))
      >= ${Math.cos(radiusKm / EARTH_RADIUS_KM)}`,
  );
}

/** Nearest first, in whichever cities the circle reaches. */
export async function companiesAround(
  db: Database,
  centre: Point,
  radiusKm: number,
): Promise<FoundCompanies> {
  const { foundCount, kept } = await largest(db, inCircle(centre, radiusKm));
  const measured = kept.map((company) => ({ ...company, distanceKm: distanceKm(centre, company) }));
  return { foundCount, kept: measured.sort((one, other) => one.distanceKm - other.distanceKm) };
}

/** Largest first. */
export const largeCompaniesOf = (db: Database, cityCode: string): Promise<FoundCompanies> =>
  largest(db, and(eq(companies.cityCode, cityCode), gte(companies.staff, LARGE_COMPANY_STAFF)));
