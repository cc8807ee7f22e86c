/** Finds a block for each reporting hotel that has none. A hotel never leaves its block. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Point, Tier } from "@hotel-invest/common";
import { CONFIDENTIAL_TABLES } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import { insertMany } from "../../db/bulk.ts";
import { type Database, queryRows } from "../../db/database.ts";
import { claimIds, firstFreeId } from "../../db/ids.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import type { Geography } from "../../geo/geography.ts";
import { blockMembers, blocks, reportedPeriods } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { heldPeriods, releasedIn, reportsIn } from "./confidential-tables.ts";
import { groupNeighbours, JOIN_KM, mean } from "./group-neighbours.ts";
import { blockToJoin, type SizedHotel, spreadKm, type StandingBlock } from "./join-block.ts";

/** For each confidential table, the latest period, or 0. */
type Latest = number[];
type Newcomer = SizedHotel & { id: number; name: string; reported: Latest };

interface Waiting {
  cityCode: string;
  tier: Tier;
  newcomers: Newcomer[];
  standing: (StandingBlock & { released: Latest })[];
}

const eachTable = (latest: (table: (typeof CONFIDENTIAL_TABLES)[number]) => SQL): SQL =>
  sql`array[${sql.join(
    CONFIDENTIAL_TABLES.map((table) => sql`coalesce((${latest(table)}), 0)`),
    sql`, `,
  )}]`;

/** One look-up for each hotel, which no out-of-date statistics can turn into a scan for each. */
const LATEST_REPORTED = eachTable(
  (table) => sql`
    select max(period) from ${reportsIn(table)} report
    where hotel_id = hotel.id and (hotel.city_code, period) not in (${heldPeriods(table)})`,
);
export const LATEST_RELEASED = eachTable(
  (table) => sql`select max(period) from ${releasedIn(table)} stored where block_id = block.id`,
);

const waitingIn = (tx: Database, cityCodes: string[]): Promise<Waiting[]> =>
  queryRows(
    tx,
    sql`
      with newcomer as materialized (
        select id, name, lat, lng, rooms, city_code, tier, ${LATEST_REPORTED} as reported
        from ${hotels} hotel
        where city_code = any(array(
            select distinct city_code from ${reportedPeriods} where ${isAnyOf(sql`city_code`, cityCodes)}))
          and tier is not null and kind is distinct from 'homestay'
          and id not in (select hotel_id from ${blockMembers})
      )
      select city_code as "cityCode", tier, json_agg(newcomer order by id) as newcomers, (
        select coalesce(json_agg(standing order by id), '[]') from (
          select id, lat, lng, ${LATEST_RELEASED} as released, members.* from ${blocks} block, lateral (
            select max(member_index) + 1 as "nextIndex",
              json_agg(json_build_object('lat', lat, 'lng', lng, 'rooms', rooms)) as members
            from ${blockMembers} join ${hotels} on id = hotel_id where block_id = block.id
          ) members
          where block.city_code = newcomer.city_code and block.tier = newcomer.tier
        ) standing
      ) as standing
      from newcomer where 0 < any(reported) group by city_code, tier order by 1, 2`,
  );

/** For each hotel with no block that can join one: that block's id. */
export async function blocksToJoin(
  tx: Database,
  cityCodes: string[],
): Promise<[hotelId: number, blockId: number][]> {
  return (await waitingIn(tx, cityCodes)).flatMap(({ newcomers, standing }) =>
    newcomers.flatMap((hotel): [number, number][] => {
      const block = blockToJoin(hotel, standing);
      return block ? [[hotel.id, block.id]] : [];
    }),
  );
}

const centreOf = (group: Point[]): Point => ({
  lat: mean(group.map(({ lat }) => lat)),
  lng: mean(group.map(({ lng }) => lng)),
});

type Member = typeof blockMembers.$inferInsert;

/**
 * A hotel that joins a block counts only in its later periods, while a new block releases its whole
 * history. So close neighbours form their own, and a hotel joins only once it has a later period.
 */
function place(
  { newcomers, standing }: Waiting,
  joinNow: Set<number>,
): { joined: Member[]; groups: Newcomer[][] } {
  const groups = groupNeighbours(newcomers);
  const close = groups.filter((group) => spreadKm(centreOf(group), group) <= JOIN_KM);
  const placed = new Set(close.flat());
  const joined: Member[] = [];
  for (const hotel of newcomers) {
    const block = placed.has(hotel) ? undefined : blockToJoin(hotel, standing);
    const hasLater = block?.released.some((latest, table) => hotel.reported[table] > latest);
    if (!block || !(hasLater || joinNow.has(hotel.id))) continue;
    joined.push({ hotelId: hotel.id, blockId: block.id, memberIndex: block.nextIndex++ });
    placed.add(hotel);
  }
  if (joined.length === 0) return { joined, groups };
  const rest = newcomers.filter((hotel) => !placed.has(hotel));
  return { joined, groups: [...close, ...groupNeighbours(rest)] };
}

export interface Forming {
  geography: Geography;
  cityCodes: string[];
  /** Hotels that a restatement names, which join a block without waiting for a later period. */
  joinNow?: number[];
}

export async function formBlocks(tx: Database, forming: Forming): Promise<void> {
  const firstId = await firstFreeId(tx, blocks);
  const joinNow = new Set(forming.joinNow);
  const formed: (typeof blocks.$inferInsert)[] = [];
  const members: Member[] = [];
  for (const waiting of await waitingIn(tx, forming.cityCodes)) {
    const { cityCode, tier } = waiting;
    const { joined, groups } = place(waiting, joinNow);
    members.push(...joined);
    for (const group of groups) {
      const [blockId, centre] = [firstId + formed.length, centreOf(group)];
      const district = forming.geography.locate(centre)?.district;
      const districtCode = district?.cityCode === cityCode ? district.code : null;
      formed.push({ id: blockId, cityCode, districtCode, tier, ...centre });
      members.push(...group.map(({ id }, memberIndex) => ({ hotelId: id, blockId, memberIndex })));
    }
    await yieldToEventLoop();
  }
  if (members.length === 0) return;
  await insertMany(tx, blocks, formed);
  await insertMany(tx, blockMembers, members);
  await claimIds(tx, blocks);
  await tx.execute(sql`analyze ${blocks}, ${blockMembers}`);
  // A block that has just formed or grown may now reach a hotel that was left over.
  await formBlocks(tx, forming);
}
