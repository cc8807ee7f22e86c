/** Places and companies: the same if they have the same name, and kind, within 200 m. */
import type { PlaceKind } from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import { companies, places, storedNameKey } from "../../market/market.table.ts";
import { firstFreeId } from "../../db/ids.ts";
import { Fault, text } from "../cells/cell.ts";
import { size } from "../cells/numbers.ts";
import { staffCount } from "../cells/staff.ts";
import { flag, placeKind } from "../cells/words.ts";
import { optional, required, type ValuesOf } from "../fields.ts";
import { isDissolved, prepareCompanies, removeDissolved } from "./dissolved-firms.ts";
import { placeFault } from "./lost-units.ts";
import { type Known, nameKey, NearbyIndex, SAME_SPOT_KM } from "./matching.ts";
import { place, POSITION_FIELDS, POSITION_FORMS } from "./position.ts";
import { lookUpIn } from "./stored-rows.ts";
import { type ImportContext, type StagedRow, tableSpec } from "./table-spec.ts";

type NamedPoint = ValuesOf<typeof POSITION_FIELDS> & {
  name: string;
  kind?: PlaceKind;
  size?: number;
  gone?: boolean;
};

/** Each row is also given the `constants`. */
async function pointMaker(
  context: ImportContext,
  table: typeof places | typeof companies,
  constants: object = {},
): Promise<(batch: NamedPoint[]) => Promise<(StagedRow | Fault)[]>> {
  const index = new NearbyIndex();
  const storedNames = new Set<string>();
  const lookUpNames = lookUpIn<Known & { kind: string }>(
    context.db,
    sql`select ${storedNameKey(sql`name`)} as key, id, lat, lng,
      ${table === places ? sql`kind` : sql`''`} as kind from ${context.stored(table)} kept`,
    (stored) => {
      index.add(`${stored.kind} ${stored.key}`, stored);
      storedNames.add(stored.key);
    },
  );
  let nextId = await firstFreeId(context.db, table);
  return async (batch) => {
    const names = batch.map(({ name }) => nameKey(name));
    await lookUpNames(names);
    return batch.map((values, at) => {
      const fault = values.kind && placeFault(values.kind, values.size);
      if (fault) return fault;
      const placed = place(values, context);
      if (placed instanceof Fault) {
        // A dissolved firm needs a position only to be told from a stored one.
        return values.gone && !storedNames.has(names[at]) ? { ...values, id: nextId++ } : placed;
      }
      const key = `${values.kind ?? ""} ${names[at]}`;
      const [same] = index.within(key, placed, SAME_SPOT_KM);
      const id = same?.id ?? nextId++;
      if (!same) index.add(key, { id, lat: placed.lat, lng: placed.lng });
      return Object.assign(values, placed, constants, { id });
    });
  };
}

export const placesSpec = tableSpec({
  fields: {
    name: required("name 名称 地点名称 站名 站点名称 place_name", text(200), "示例医院"),
    kind: required("kind 类型 类别 种类 type category", placeKind, "医院"),
    ...POSITION_FIELDS,
    size: optional("size 规模", size, "800"),
    planned: optional("planned 规划中 是否规划 规划", flag, "否"),
  },
  needs: [POSITION_FORMS],
  rowMaker: (context) => pointMaker(context, places, { approximate: false }),
  repeats: {},
});

export const companiesSpec = tableSpec({
  fields: {
    name: required(
      "name 企业名称 公司名称 单位名称 名称 company_name company",
      text(200),
      "示例科技有限公司",
    ),
    ...POSITION_FIELDS,
    industry: optional("industry 行业 所属行业 行业门类 行业分类", text(60), "信息技术"),
    staff: optional(
      "staff 员工人数 员工数 参保人数 从业人数 人数 employees 人员规模",
      staffCount,
      "350",
    ),
    gone: optional("status 登记状态 经营状态 企业状态", isDissolved),
  },
  needs: [POSITION_FORMS],
  rowMaker: (context) => pointMaker(context, companies),
  // A firm may be registered again under its old name.
  repeats: { combine: { gone: sql`bool_and(gone is true)` } },
  prepare: prepareCompanies,
  finish: removeDissolved,
});
