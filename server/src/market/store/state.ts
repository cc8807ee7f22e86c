/** What running servers watch: the market's version, and each city's. */
import { isNull, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import {
  blockCosts,
  blockGuests,
  blockMembers,
  blockMonths,
  blocks,
  reportedPeriods,
} from "../blocks.table.ts";
import {
  brands,
  cityMarkets,
  completeCities,
  hotelIsOpen,
  hotels,
  marketState,
} from "../market.table.ts";
import {
  companyStatuses,
  hotelIds,
  hotelSightings,
  importJournal,
  imports,
  wordMeanings,
} from "./imports.table.ts";
import { isEmbedded } from "./lock.ts";
import { MarketRefusal } from "./refusal.ts";
import { MARKET_DATA } from "./rows.ts";

export const JOURNALLED_TABLES = [
  ...Object.values(MARKET_DATA),
  blocks,
  hotelIds,
  hotelSightings,
  companyStatuses,
  wordMeanings,
];
/** What users have seen can't be taken back, so an undo works these out again. */
const RELEASE_TABLES = [blockMembers, blockMonths, blockGuests, blockCosts, reportedPeriods];

const HOLDS_SAMPLE = {
  en: "This database holds sample data, which is never mixed with real data. Add --replace-sample to remove the sample first.",
  zh: "数据库中是示例数据，不能与真实数据混用。请勾选“替换示例数据”。",
};
const HOLDS_REAL_DATA = {
  en: "This database holds real market data, which is never mixed with sample data.",
  zh: "数据库中已有真实数据，不能再载入示例数据。",
};

export async function holdsSample(db: Database): Promise<boolean | undefined> {
  return (await db.select().from(marketState))[0]?.sample;
}

export async function refuseToMix(db: Database, sample: boolean): Promise<void> {
  if ((await holdsSample(db)) === !sample) {
    throw sample
      ? new MarketRefusal(HOLDS_REAL_DATA)
      : new MarketRefusal(HOLDS_SAMPLE, "holds_sample");
  }
}

/** The rows that `clearMarket` leaves: brands that the operator entered. */
export const rowsKeptOf = (table: PgTable): SQL =>
  sql`(select * from ${table} where ${table === brands ? sql`edited_at is not null` : sql`false`})`;

export async function clearMarket(tx: Database): Promise<void> {
  const tables = [
    ...JOURNALLED_TABLES,
    ...RELEASE_TABLES,
    cityMarkets,
    completeCities,
    imports,
    importJournal,
  ];
  // Truncating would shut out readers until the commit. The embedded database has none meanwhile,
  // and no vacuum to clear deleted rows away.
  const empty = sql.raw(isEmbedded(tx) ? "truncate" : "delete from");
  for (const table of tables) if (table !== brands) await tx.execute(sql`${empty} ${table}`);
  await tx.delete(brands).where(isNull(brands.editedAt));
}

interface Publication {
  sample: boolean;
  cityCodes: Iterable<string>;
  boundariesChanged?: boolean;
}

/** Moves the version, and brings the rows of the cities that changed up to date. */
export async function publish(tx: Database, publication: Publication): Promise<void> {
  const { sample, boundariesChanged } = publication;
  const next = sql`${marketState.version} + 1`;
  const [{ version }] = await tx
    .insert(marketState)
    .values({ version: 1, sample, boundariesVersion: boundariesChanged ? 1 : 0 })
    .onConflictDoUpdate({
      target: marketState.singleton,
      set: { version: next, sample, ...(boundariesChanged && { boundariesVersion: next }) },
    })
    .returning();
  const changed = isAnyOf(sql`city_code`, publication.cityCodes);
  await tx.execute(sql`delete from ${cityMarkets} where ${changed}`);
  await tx.execute(sql`
    with latest as (
      select city_code, table_name, credit.key as source, max(as_of) as as_of
      from ${imports}, jsonb_each(cities_by_source) credit,
        jsonb_array_elements_text(credit.value) city_code
      where undone_at is null and ${changed}
      group by 1, 2, 3
    ), sourced as (
      select city_code, jsonb_agg(jsonb_build_object(
        'table', table_name,
        'source', source,
        'asOf', as_of / 12 || '-' || lpad((as_of % 12 + 1)::text, 2, '0')
      ) order by table_name, source) as sources
      from latest group by 1
    ), counted as (
      select city_code, count(*) filter (
        where kind is distinct from 'homestay' and ${hotelIsOpen}
      ) as open_hotels
      from ${hotels} where ${changed} group by 1
    )
    insert into ${cityMarkets} (city_code, version, open_hotels, sources)
    select city_code, ${version}, coalesce(open_hotels, 0), coalesce(sources, '[]')
    from sourced full join counted using (city_code)`);
}
