/** The stored hotels, for an operator who is matching a file's names to them. No results are read. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { StoredHotel } from "@hotel-invest/common/market";
import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { contains } from "../../db/text-search.ts";
import { paginate } from "../../http/paging.ts";
import { hotels } from "../../market/market.table.ts";
import { hotelIds } from "../../market/store/imports.table.ts";

const { id, name, address, cityCode, brand, tier, rooms, status, closed } = hotels;

function matching(search: string): SQL | undefined {
  const number = /^#(\d{1,9})\b/.exec(search)?.[1];
  if (number) return eq(id, Number(number));
  const words = search.split(/[\s()（）·]+/).filter(Boolean);
  return or(
    and(...words.map((word) => or(contains(name, word), contains(address, word)))),
    sql`${id} in (select hotel_id from ${hotelIds} given where given.source_id = ${search})`,
  );
}

export function listHotels(
  db: Database,
  query: PageQuery & { q?: string; cityCode?: string },
): Promise<Page<StoredHotel>> {
  const rows = db
    .select({
      ...{ id, name, address, cityCode, brand, tier, rooms },
      status: sql<
        StoredHotel["status"]
      >`coalesce(${status}, case when ${closed} is null then 'open' else 'closed' end)`,
      sourceIds: sql<StoredHotel["sourceIds"]>`(
        select coalesce(json_agg(json_build_object('source', given.source, 'id', given.source_id)), '[]')
        from ${hotelIds} given where hotel_id = ${id})`,
    })
    .from(hotels);
  const filter = and(
    query.q ? matching(query.q) : undefined,
    query.cityCode ? eq(cityCode, query.cityCode) : undefined,
  );
  return paginate(query, { id }, "asc", rows, filter);
}
