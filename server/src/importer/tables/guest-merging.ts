/**
 * A row replaces the stored one with its spelling. This settles what becomes of a value's other
 * stored rows, when a file brings a new spelling and leaves those out.
 */
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { guests } from "../../market/market.table.ts";
import { removeRows } from "../../market/store/changes.ts";
import type { Journal } from "../../market/store/journal.ts";
import { Fault } from "../cells/cell.ts";
import type { Check, ImportContext } from "./table-spec.ts";

const VALUE = sql`hotel_id, year, dimension, value`;

/**
 * Only OTA is surely the total of parts that never overlap. 商务 may or may not include 会议, and
 * 苏州 昆山, so elsewhere just one name of the value itself can stand for another.
 */
const VERDICT = sql`case
  when value <> 'ota' then case when gives_part or leaves_part then 'unclear' else 'replace' end
  when not gives_part then 'replace'
  when leaves_part then 'keep'
  when given_nights >= left_nights then 'replace'
  else 'unclear' end`;

const valuesJudged = (verdict: "replace" | "unclear", { stored }: ImportContext): SQL => sql`
  select ${VALUE} from (
    select ${VALUE},
      bool_or(given.is_part) filter (where old.nights is null) as gives_part,
      bool_or(old.is_part) filter (where given.nights is null) as leaves_part,
      sum(given.nights) as given_nights,
      sum(old.nights) filter (where given.nights is null) as left_nights
    from staged given full join (
      select * from ${stored(guests)} kept
      where nights > 0 and (${VALUE}) in (select ${VALUE} from staged)
    ) old using (${VALUE}, spelling)
    group by ${VALUE}
  ) compared
  where gives_part is not null and leaves_part is not null and ${VERDICT} = ${verdict}`;

const linesOf = (values: SQL): SQL => sql`select line from staged where (${VALUE}) in (${values})`;

export const SPELLING_CHECKS: Check[] = [
  {
    fault: new Fault(
      "is the total of its cities' rows; remove it",
      "是其下各城市的合计，请删去",
      "value",
    ),
    lines: () => sql`select line from staged where (${VALUE}, nights) in (
      select hotel_id, year, dimension, left(value, 2) || '0000', sum(nights) from staged
      where dimension = 'origin' and value not like '__0000' group by 1, 2, 3, 4 having count(*) > 1)`,
  },
  {
    fault: new Fault(
      "would count nights twice, since the file gives both OTA and its platforms for this hotel and year; keep the total or the platforms",
      "同一酒店同一年份既有 OTA 合计又有各平台，会重复计数；请只保留合计或各平台",
      "value",
    ),
    lines: () =>
      linesOf(sql`select ${VALUE} from staged where value = 'ota' and nights > 0
        group by ${VALUE} having count(distinct is_part) > 1`),
  },
  {
    fault: new Fault(
      "may overlap nights that an earlier import gave under another name, as 美团 does OTA, or 昆山 苏州. Give the earlier rows again in this file, with 0 nights for any that no longer count",
      "可能与此前以其他名称导入的间夜重叠（如美团与 OTA、昆山与苏州）。请在本文件中一并列出此前的行，不再计入的填 0",
      "value",
    ),
    lines: (context) => linesOf(valuesJudged("unclear", context)),
  },
];

export async function findReplacedSpellings(context: ImportContext): Promise<void> {
  await context.db.execute(sql`create temp table replaced_spellings as
    select ${VALUE}, spelling from ${guests} where (${VALUE}) in (${valuesJudged("replace", context)})
    except select ${VALUE}, spelling from staged`);
}

export const dropReplacedSpellings = (tx: Database, journal: Journal): Promise<void> =>
  removeRows(tx, guests, sql`(${VALUE}, spelling) in (table replaced_spellings)`, journal);
