/** Places and companies: the same if they have the same name, and kind, within 200 m. */
import type { Point } from "@hotel-invest/common";
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { companies, places } from "../../market.table.ts";
import { firstFreeId } from "../../store/ids.ts";
import { Misread, text } from "../cells/cell.ts";
import { count, size } from "../cells/numbers.ts";
import { flag, placeKind } from "../cells/words.ts";
import { optional, required } from "../fields.ts";
import { eachStored } from "./each-stored.ts";
import { type Known, nameKey, NearbyIndex, SAME_SPOT_KM } from "./matching.ts";
import { place, POSITION_FIELDS, POSITION_FORMS } from "./position.ts";
import { type ImportContext, tableSpec } from "./table-spec.ts";

/** `label` is, of a stored row, what the matcher is later given for a new one. */
async function siteMatcher(
  { db, stored }: ImportContext,
  table: PgTable,
  label: SQL,
): Promise<(point: Point, label: string) => number> {
  const index = new NearbyIndex();
  await eachStored<Known & { label: string }>(
    db,
    sql`select id, lat, lng, ${label} as label from ${stored(table)} site`,
    ({ label, ...known }) => index.add(nameKey(label), known),
  );
  let nextId = await firstFreeId(db, table);
  return (point, label) => {
    const key = nameKey(label);
    const [same] = index.within(key, point, SAME_SPOT_KM);
    if (same) return same.id;
    index.add(key, { id: nextId, lat: point.lat, lng: point.lng });
    return nextId++;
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
  needsOneOf: POSITION_FORMS,
  async rowMaker(context) {
    const idOf = await siteMatcher(context, places, sql`kind || ' ' || name`);
    return (values) => {
      const placed = place(values, context);
      if (placed instanceof Misread) return placed;
      const id = idOf(placed, `${values.kind} ${values.name}`);
      return Object.assign(values, placed, { id, approximate: false });
    };
  },
  collapses: [{ by: ["id"] }],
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
      "staff 员工人数 员工数 参保人数 从业人数 人数 employees",
      count(5_000_000),
      "350",
    ),
  },
  needsOneOf: POSITION_FORMS,
  async rowMaker(context) {
    const idOf = await siteMatcher(context, companies, sql`name`);
    return (values) => {
      const placed = place(values, context);
      if (placed instanceof Misread) return placed;
      return Object.assign(values, placed, { id: idOf(placed, values.name) });
    };
  },
  collapses: [{ by: ["id"] }],
});
