/** Sells and stores client searches. What is stored is free to read for good. */
import { randomUUID } from "node:crypto";
import type { Page, PageQuery } from "@hotel-invest/common";
import {
  sizeBandOf,
  type ClientSearch,
  type Company,
  type NewClientSearch,
} from "@hotel-invest/common/clients";
import { and, eq, gt } from "drizzle-orm";
import { insertMany } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { Geography } from "../../geo/geography.ts";
import { areaNotCovered } from "../../http/area-errors.ts";
import { foundRow } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { commitOnce, earlierResult } from "../credits/idempotency.service.ts";
import { spendCredit } from "../credits/ledger.service.ts";
import { holdsPass } from "../credits/passes.service.ts";
import { clientResults, clientSearches } from "./clients.table.ts";
import { companiesAround, largeCompaniesOf, type FoundCompanies } from "./find-companies.ts";

const DAILY_SEARCHES: Limit = {
  name: "client-search",
  max: 200,
  per: "day",
  wording: { en: "You can run 200 client searches a day", zh: "每天最多查询 200 次企业客户" },
};

type SearchArea = Pick<
  typeof clientSearches.$inferInsert,
  "label" | "cityCode" | "lat" | "lng" | "radiusKm"
>;

function describeArea(geography: Geography, asked: NewClientSearch): SearchArea {
  if ("cityCode" in asked) {
    const city = geography.city(asked.cityCode);
    if (city) return { cityCode: city.code, label: city.name };
  } else {
    const { city, district } = geography.locate(asked) ?? {};
    if (city) {
      return {
        ...asked,
        cityCode: city.code,
        label: asked.label || city.name + (district?.name ?? ""),
      };
    }
  }
  throw areaNotCovered();
}

const findCompanies = (db: Database, asked: NewClientSearch): Promise<FoundCompanies> =>
  "cityCode" in asked
    ? largeCompaniesOf(db, asked.cityCode)
    : companiesAround(db, asked, asked.radiusKm);

export async function runSearch(
  { db, market }: Services,
  userId: string,
  asked: NewClientSearch,
  key: string | undefined,
): Promise<ClientSearch> {
  const paid = { userId, key, request: `client-searches ${JSON.stringify(asked)}` };
  const earlierId = await earlierResult(db, paid);
  if (earlierId) return readSearch(db, userId, earlierId);

  const { geography, sample } = await market.view();
  const area = describeArea(geography, asked);
  const { foundCount, kept } = await findCompanies(db, asked);
  const creditSpent = foundCount > 0 && !(await holdsPass(db, userId, "clientFinderYear"));
  const searchId = randomUUID();
  const search = { id: searchId, userId, ...area, foundCount, keptCount: kept.length };
  const results = kept.map(({ id, staff, districtCode, ...company }, ordinal) => ({
    ...company,
    searchId,
    ordinal,
    userId,
    companyId: id,
    sizeBand: sizeBandOf(staff),
  }));

  const storedId = await commitOnce(db, paid, searchId, async (tx) => {
    await countUse(tx, DAILY_SEARCHES, userId);
    if (creditSpent) await spendCredit(tx, { userId, reason: "clientSearch", causeId: searchId });
    await tx.insert(clientSearches).values({ ...search, creditSpent, sample });
    await insertMany(tx, clientResults, results);
  });
  return readSearch(db, userId, storedId);
}

export function readSearch(db: Database, userId: string, id: string): Promise<ClientSearch> {
  return foundRow(
    db
      .select()
      .from(clientSearches)
      .where(and(eq(clientSearches.id, id), eq(clientSearches.userId, userId))),
  );
}

export function listSearches(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<ClientSearch>> {
  const { createdAt, id } = clientSearches;
  return paginate(
    page,
    { createdAt, id },
    "desc",
    db.select().from(clientSearches),
    and(eq(clientSearches.userId, userId), gt(clientSearches.keptCount, 0)),
  );
}

export async function listCompanies(
  { db, market }: Services,
  { id, sample }: ClientSearch,
  page: PageQuery,
): Promise<Page<Company>> {
  const { items, nextCursor } = await paginate(
    page,
    { ordinal: clientResults.ordinal },
    "asc",
    db.select().from(clientResults),
    eq(clientResults.searchId, id),
  );
  const { geography } = await market.view();
  const companies = items.map((row) => {
    const location = geography.locate(row);
    const named = location?.district ?? location?.city;
    const area = named ? { zh: named.name, en: named.nameEn } : null;
    return { ...row, id: String(row.companyId), city: row.cityCode, area, sample };
  });
  return { items: companies, nextCursor };
}
