/** Tells the operator what an import released or withdrew, and which hotels wait and why. */
import { formatNumber, type Wording } from "@hotel-invest/common";
import {
  type ConfidentialTable,
  LISTED_ROWS,
  REPORT_STATUS_TEXTS,
  type ReportStatus,
} from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import type { Settled } from "./follow-changes.ts";
import { uncounted, withStatus } from "./report-status.ts";

type Counts = Settled & { unpriced: number };

const NOTES: Record<keyof Counts, (count: string) => Wording> = {
  unpriced: (count) => ({
    en: `Hotels whose prices were withdrawn: ${count}. They matched room revenue ÷ nights sold, which is confidential, and prices are shown to users. Import public list prices in their place.`,
    zh: `已撤下 ${count} 家酒店的价格：这些价格等于客房收入 ÷ 已售间夜（保密数据），而价格会向用户公开。请改为导入公开的挂牌价。`,
  }),
  released: (count) => ({
    en: `Block periods published: ${count}.`,
    zh: `发布了 ${count} 个分组期间。`,
  }),
  restated: (count) => ({
    en: `Block periods restated: ${count}. Comparing the two versions could reveal the hotel that changed.`,
    zh: `重述了 ${count} 个分组期间。前后对比可能暴露被更正酒店的数据。`,
  }),
  withdrawn: (count) => ({
    en: `Published block periods that these rows show to be wrong, and that are withdrawn: ${count}. A second version could reveal the hotel that changed. They stay withdrawn unless you restate them.`,
    zh: `${count} 个已发布的分组期间与这些数据不符，已撤回。再次发布可能暴露被更正酒店的数据，因此只有重述后才会恢复。`,
  }),
  resized: (count) => ({
    en: `Published block months that keep the earlier room count: ${count}. If that count was wrong at the time, import these hotels again and restate.`,
    zh: `${count} 个已发布的分组月份仍按原客房数计算。若原客房数当时就有误，请勾选“重述汇总数”后重新导入这些酒店。`,
  }),
};

export const notesOnRelease = (counts: Counts): Wording[] =>
  (Object.keys(NOTES) as (keyof Counts)[]).flatMap((kind) =>
    counts[kind] > 0 ? NOTES[kind](formatNumber(counts[kind])) : [],
  );

interface Waiting {
  status: ReportStatus;
  hotels: number;
  names: string[];
  lines: number[];
}

function noteOn({ status, hotels, names }: Waiting): Wording {
  const [{ en, zh }, more] = [REPORT_STATUS_TEXTS[status], hotels - names.length];
  return {
    en: `${en}: ${names.join(", ")}${more > 0 ? ` and ${formatNumber(more)} more` : ""}.`,
    zh: `${zh}：${names.join("、")}${more > 0 ? `等 ${formatNumber(hotels)} 家` : ""}。`,
  };
}

/** Of the reports in the temporary table `received`. Late lines are in no published figure. */
export async function whoWaits(
  tx: Database,
  table: ConfidentialTable,
  cityCodes: string[],
): Promise<{ notes: Wording[]; lateLines: number[]; held: boolean }> {
  const reports = uncounted(table, sql`table received`);
  const waiting = await queryRows<Waiting>(
    tx,
    sql`select status, count(distinct hotel_id) as hotels,
        to_json((array_agg(distinct name))[:${LISTED_ROWS}]) as names,
        to_json((array_agg(line order by line))[:${LISTED_ROWS}]) as lines
      from (${await withStatus(tx, table, reports, cityCodes)}) reports group by 1 order by 1`,
  );
  const late = waiting.filter(({ status }) => status === "late" || status === "withdrawn");
  return {
    notes: waiting.filter(({ status }) => status !== "held").map(noteOn),
    lateLines: late
      .flatMap(({ lines }) => lines)
      .sort((a, b) => a - b)
      .slice(0, LISTED_ROWS),
    held: waiting.some(({ status }) => status === "held"),
  };
}
