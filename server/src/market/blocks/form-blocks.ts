import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Point, Tier } from "@hotel-invest/common";
import { sql, type SQL } from "drizzle-orm";
import { insertMany } from "../../db/bulk.ts";
import { type Database, queryRows } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import type { Geography } from "../../geo/geography.ts";
import { blockMembers, blocks } from "../blocks.table.ts";
import { costs, guests, hotelMonths, hotels } from "../market.table.ts";
import { claimIds, firstFreeId } from "../store/ids.ts";
import type { Journal } from "../store/journal.ts";
import { IS_TRADING } from "./block-sums.ts";
import { groupNeighbours, mean } from "./group-neighbours.ts";

export interface Forming {
  geography: Geography;
  journal: Journal;
  cityCodes: string[];
  /** A query for the ids of the hotels whose rows were written, if not all were. */
  written?: SQL;
}

interface Waiting {
  cityCode: string;
  tier: Tier;
  members: (Point & { id: number; name: string })[];
}

const IS_WAITING = sql`tier is not null and kind is distinct from 'homestay'
  and not exists (select from ${blockMembers} where hotel_id = hotel.id)
  and (
    exists (select from ${hotelMonths} where hotel_id = hotel.id and ${IS_TRADING.hotel_months})
    or exists (select from ${guests} where hotel_id = hotel.id and ${IS_TRADING.guests})
    or exists (select from ${costs} where hotel_id = hotel.id and ${IS_TRADING.costs})
  )`;

/** Too few were waiting before, so only a city where one of the written hotels waits can gain a block. */
async function citiesToLookIn(tx: Database, { cityCodes, written }: Forming): Promise<string[]> {
  if (!written) return cityCodes;
  const rows = await queryRows<{ code: string }>(
    tx,
    sql`select distinct city_code as code from ${hotels} hotel
      where id in (${written}) and ${IS_WAITING}`,
  );
  return rows.map(({ code }) => code);
}

const waitingHotels = (tx: Database, cityCodes: string[]): Promise<Waiting[]> =>
  queryRows(
    tx,
    sql`
      select city_code as "cityCode", tier,
        json_agg(json_build_object('id', id, 'name', name, 'lat', lat, 'lng', lng)) as members
      from ${hotels} hotel where ${isAnyOf(sql`city_code`, cityCodes)} and ${IS_WAITING}
      group by 1, 2 order by 1, 2`,
  );

/** Puts reporting hotels that have no block into new ones. Gives the first new id, if any formed. */
export async function formBlocks(tx: Database, forming: Forming): Promise<number | null> {
  const { geography, journal } = forming;
  const cityCodes = await citiesToLookIn(tx, forming);
  const firstId = await firstFreeId(tx, blocks);
  const formed: (typeof blocks.$inferInsert)[] = [];
  const seated: (typeof blockMembers.$inferInsert)[] = [];
  for (const { cityCode, tier, members } of await waitingHotels(tx, cityCodes)) {
    for (const group of groupNeighbours(members)) {
      const blockId = firstId + formed.length;
      const centre = {
        lat: mean(group.map(({ lat }) => lat)),
        lng: mean(group.map(({ lng }) => lng)),
      };
      const district = geography.locate(centre)?.district;
      const districtCode = district?.cityCode === cityCode ? district.code : null;
      formed.push({ id: blockId, cityCode, districtCode, tier, ...centre });
      seated.push(...group.map(({ id }, seat) => ({ hotelId: id, blockId, seat })));
    }
    await yieldToEventLoop();
  }
  if (formed.length === 0) return null;
  await insertMany(tx, blocks, formed);
  await insertMany(tx, blockMembers, seated);
  await claimIds(tx, blocks);
  await journal(blocks, "added", sql`select * from ${blocks} where id >= ${firstId}`);
  await journal(
    blockMembers,
    "added",
    sql`select * from ${blockMembers} where block_id >= ${firstId}`,
  );
  await tx.execute(sql`analyze ${blocks}, ${blockMembers}`);
  return firstId;
}
