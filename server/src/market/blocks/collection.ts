/** Who in a city has reported which periods, and what becomes of each report. It holds no figure. */
import { TIERS, type Tier } from "@hotel-invest/common";
import {
  type CollectionDetail,
  type ConfidentialTable,
  periodText,
  type ReportStatus,
} from "@hotel-invest/common/market";
import { and, desc, eq, sql } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { groupBy } from "../../statistics.ts";
import { blockMembers, blocks, reportedPeriods } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { releasedIn, reportsIn } from "./confidential-tables.ts";
import { uncounted, withStatus } from "./report-status.ts";

type Group = CollectionDetail["groups"][number];

interface HotelRow {
  id: number;
  name: string;
  blockId: number | null;
  tier: Tier | null;
  reports: Record<number, ReportStatus> | null;
}

export const periodsOf = (
  db: Database,
  table: ConfidentialTable,
  cityCode: string,
): Promise<(typeof reportedPeriods.$inferSelect)[]> =>
  db
    .select()
    .from(reportedPeriods)
    .where(and(eq(reportedPeriods.cityCode, cityCode), eq(reportedPeriods.tableName, table)))
    .orderBy(desc(reportedPeriods.period));

async function hotelRows(
  db: Database,
  table: ConfidentialTable,
  cityCode: string,
): Promise<HotelRow[]> {
  const waiting = await withStatus(db, table, uncounted(table, sql`table reports`), [cityCode]);
  return queryRows(
    db,
    sql`with reports as materialized (
        select own.* from ${hotels} hotel,
          lateral (select distinct * from ${reportsIn(table)} report where hotel_id = hotel.id) own
        where city_code = ${cityCode}
      ), judged as materialized (
        select hotel_id, json_object_agg(period, coalesce(status, 'counted')) as reports
        from reports full join (${waiting}) waiting using (hotel_id, period) group by 1
      )
      select hotel.id, name, block_id as "blockId", block.tier, reports
      from judged full join (
        select * from ${blockMembers}
        where block_id in (select id from ${blocks} where city_code = ${cityCode})
      ) member using (hotel_id)
      join ${hotels} hotel on hotel.id = hotel_id left join ${blocks} block on block.id = block_id
      order by block_id, name collate "C", hotel.id`,
  );
}

type FiguresByBlock = Map<number | null, Group["figures"]>;

export async function shownFigures(
  db: Database,
  table: ConfidentialTable,
  cityCode: string,
): Promise<FiguresByBlock> {
  const stored = await queryRows<{ id: number; figures: Group["figures"] }>(
    db,
    sql`select id, json_object_agg(period, state) as figures from ${blocks}, lateral (
        select period, case when count(withdrawn_by) > 0 then 'withdrawn' else 'published' end as state
        from ${releasedIn(table)} stored where block_id = id group by 1
      ) periods where city_code = ${cityCode} group by 1`,
  );
  return new Map(stored.map(({ id, figures }) => [id, figures]));
}

/** The hotels with no block come first, since they all wait. */
export async function groupsOf(
  db: Database,
  table: ConfidentialTable,
  cityCode: string,
  figuresOf: FiguresByBlock,
): Promise<Group[]> {
  const byText = <Value>(byPeriod?: Record<number, Value> | null): Record<string, Value> =>
    Object.fromEntries(
      Object.entries(byPeriod ?? {}).map(([period, value]) => [
        periodText(table, Number(period)),
        value,
      ]),
    );
  const rank = ({ tier }: Group): number => (tier ? TIERS.indexOf(tier) : -1);
  return [...groupBy(await hotelRows(db, table, cityCode), ({ blockId }) => blockId)]
    .map(([blockId, members]) => ({
      blockId,
      tier: members[0].tier,
      figures: byText(figuresOf.get(blockId)),
      hotels: members.map(({ id, name, reports }) => ({ id, name, reports: byText(reports) })),
    }))
    .sort((a, b) => rank(a) - rank(b));
}
