/** How a hotel's brand, group and tier follow from what is known. An estimate never replaces a fact. */
import { sql, type SQL } from "drizzle-orm";
import { tableOf } from "../../db/bulk.ts";
import { queryRows } from "../../db/database.ts";
import { brands, hotels } from "../../market/market.table.ts";
import type { MergeRules } from "../../market/store/changes.ts";
import { chainNamed } from "../brands/recognise-chain.ts";
import type { ImportContext } from "./table-spec.ts";

const TIER_BY_PRICE = sql`case
  when merged.list_price < 20000 then 'economy'
  when merged.list_price < 45000 then 'midscale'
  when merged.list_price < 90000 then 'upscale'
  when merged.list_price is not null then 'luxury' end`;

// `given.brand_estimated` says that the name was searched for a brand, whether or not it held one.
// A brand or group of '' says that there is none.
const TAKES_BRAND = sql`case when given.brand_estimated
  then old.brand is null or old.brand_estimated else given.brand is not null end`;
const STATED_TIER = sql`coalesce(given.tier, case when old.tier_origin = 'stated' then old.tier end)`;

/** `given` is the query for the rows to be merged. */
export async function hotelRules(
  { db, stored }: ImportContext,
  given: SQL,
): Promise<Required<MergeRules>> {
  const inUse = await queryRows<{ brand: string }>(
    db,
    sql`select distinct named.brand
      from (${given}) given left join ${stored(hotels)} old using (id),
        lateral (values (given.brand), (old.brand)) named (brand)
      where named.brand is not null`,
  );
  const chains = tableOf(
    "chain",
    { name: "text", brand_group: "text", tier: "text" },
    inUse.map(({ brand }) => [brand, chainNamed(brand)?.group, chainNamed(brand)?.tier]),
  );
  const brandTier = sql`coalesce(listed.tier, chain.tier)`;
  return {
    columns: {
      source_id: sql`coalesce(old.source_id, given.source_id)`,
      source: sql`case when old.source_id is null and given.source_id is not null
        then given.source else coalesce(old.source, given.source) end`,
      brand: sql`case when ${TAKES_BRAND} then nullif(given.brand, '') else old.brand end`,
      brand_estimated: sql`case when ${TAKES_BRAND}
        then given.brand_estimated and given.brand is not null
        else coalesce(old.brand_estimated, false) end`,
      brand_group: sql`nullif(case when ${TAKES_BRAND} and old.brand is distinct from given.brand
        and old.brand is not null then given.brand_group
        else coalesce(given.brand_group, old.brand_group) end, '')`,
      tier: STATED_TIER,
    },
    derive: {
      joins: sql`
        left join ${chains} on chain.name = merged.brand
        left join ${stored(brands)} listed on listed.name = merged.brand`,
      columns: {
        brand_group: sql`coalesce(merged.brand_group, chain.brand_group)`,
        tier: sql`coalesce(merged.tier, ${brandTier}, ${TIER_BY_PRICE})`,
        tier_origin: sql`case
          when merged.tier is not null then 'stated'
          when ${brandTier} is not null then 'brand'
          when merged.list_price is not null then 'price' end`,
      },
    },
  };
}
