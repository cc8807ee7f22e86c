/** What an operator does with collected reports: look them over, publish, withdraw and restate. */
import {
  type BlockPeriod,
  type CollectionDetail,
  type ConfidentialTable,
  parsePeriod,
  periodText,
  type Publication,
} from "@hotel-invest/common/market";
import { and, sql } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { rehearse } from "../../db/rehearse.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import { blockMembers, blocks } from "../blocks.table.ts";
import { groupsOf, periodsOf, shownFigures } from "../blocks/collection.ts";
import { releasedIn } from "../blocks/confidential-tables.ts";
import { restateFigures, withdrawFigures } from "../blocks/corrections.ts";
import { setHeld, settleBlocks } from "../blocks/settle-blocks.ts";
import { loadGeography } from "../load-geography.ts";
import { asMarketWriter } from "./lock.ts";
import { MarketRefusal } from "./refusal.ts";
import { holdsSample, publish } from "./state.ts";

const NEVER_PUBLISHED = {
  en: "That block has published nothing for that period.",
  zh: "该分组没有发布过这一期的数据。",
};
const TOO_FEW_LEFT = {
  en: "Too few of this block's reports are left to hide each hotel, so it stays as it is.",
  zh: "该分组剩余的数据不足以隐藏单店，因此保持不变。",
};

/** Gives the cities whose periods were freed, and how many blocks' periods that released. */
async function free(
  tx: Database,
  { table, cityCode, periods }: Publication,
): Promise<{ cityCodes: string[]; released: number }> {
  const chosen = and(
    sql`held`,
    cityCode === undefined ? undefined : sql`city_code = ${cityCode}`,
    periods && isAnyOf(sql`period`, periods.map(parsePeriod)),
  );
  const freed = await setHeld(tx, table, sql`${chosen}`, false);
  const cityCodes = [...new Set(freed.map((row) => row.cityCode))];
  if (cityCodes.length === 0) return { cityCodes, released: 0 };
  const written = { [table]: freed.map(({ period }) => period) };
  const geography = await loadGeography(tx);
  return { cityCodes, released: await settleBlocks(tx, { geography, cityCodes, written }) };
}

/** Runs `change` in a transaction, and tells running servers of the cities that it gives. */
const changeFigures = <Result extends { cityCodes: string[] }>(
  db: Database,
  change: (tx: Database) => Promise<Result>,
): Promise<Result> =>
  asMarketWriter(db, (session) =>
    session.transaction(async (tx) => {
      const result = await change(tx);
      const { cityCodes } = result;
      if (cityCodes.length > 0)
        await publish(tx, { sample: Boolean(await holdsSample(tx)), cityCodes });
      return result;
    }),
  );

export const publishPeriods = (db: Database, publication: Publication): ReturnType<typeof free> =>
  changeFigures(db, (tx) => free(tx, publication));

/** As it would be if every held period were published now. */
export const previewCollection = (
  db: Database,
  table: ConfidentialTable,
  cityCode: string,
): Promise<CollectionDetail> =>
  asMarketWriter(db, (session) =>
    rehearse(session, async (tx) => {
      const periods = await periodsOf(tx, table, cityCode);
      const shown = await shownFigures(tx, table, cityCode);
      await free(tx, { table, cityCode });
      return {
        periods: periods.map(({ period, held, hotels }) => ({
          period: periodText(table, period),
          held,
          hotels,
        })),
        groups: await groupsOf(tx, table, cityCode, shown),
      };
    }),
  );

async function cityOf(tx: Database, { table, blockId, period }: BlockPeriod): Promise<string> {
  const [block] = await queryRows<{ code: string }>(
    tx,
    sql`select city_code as code from ${blocks} join ${releasedIn(table)} stored on block_id = id
      where id = ${blockId} and period = ${parsePeriod(period)} limit 1`,
  );
  if (!block) throw new MarketRefusal(NEVER_PUBLISHED, "not_published");
  return block.code;
}

export async function withdrawPeriod(db: Database, named: BlockPeriod): Promise<void> {
  await changeFigures(db, async (tx) => {
    const cityCodes = [await cityOf(tx, named)];
    await withdrawFigures(tx, named.table, { ...named, period: parsePeriod(named.period) });
    return { cityCodes };
  });
}

/** The second version counts every report that the block's hotels have given by now. */
export async function restatePeriod(db: Database, named: BlockPeriod): Promise<void> {
  await changeFigures(db, async (tx) => {
    const cityCodes = [await cityOf(tx, named)];
    const reports = sql`select hotel_id, ${parsePeriod(named.period)}::smallint as period
      from ${blockMembers} where block_id = ${named.blockId}`;
    if ((await restateFigures(tx, named.table, reports)) === 0) {
      throw new MarketRefusal(TOO_FEW_LEFT, "too_few_reports");
    }
    return { cityCodes };
  });
}
