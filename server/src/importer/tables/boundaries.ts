import { formatNumber, toGcj02 } from "@hotel-invest/common";
import { cityCodeOf, isMainland, isMunicipality } from "@hotel-invest/common/geo";
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { tableOf } from "../../db/bulk.ts";
import { queryRows } from "../../db/database.ts";
import type { Geography } from "../../geo/geography.ts";
import type { Boundary } from "../../geo/imported-atlas.ts";
import { geographyOf } from "../../geo/choose-geography.ts";
import { blocks } from "../../market/blocks.table.ts";
import { boundaries, companies, hotels, places, population } from "../../market/market.table.ts";
import { onlyColumns, prepareChanges } from "../../market/store/changes.ts";
import { areaCode } from "../cells/area-code.ts";
import { Fault, text } from "../cells/cell.ts";
import { polygons } from "../cells/polygons.ts";
import { required } from "../fields.ts";
import type { Known } from "./matching.ts";
import { eachStored } from "./stored-rows.ts";
import { type ImportContext, tableSpec } from "./table-spec.ts";

const LOCATED_TABLES = [hotels, places, companies, population, blocks];
const PROVINCE = new Fault("is a province; give its districts", "是省级代码，请提供区县", "code");
const EXAMPLE = "[[121.46,31.2],[121.5,31.2],[121.5,31.25],[121.46,31.25],[121.46,31.2]]";

/** Prepares the rows' new cities and districts. Gives how many are in none, and so stay as they are. */
async function relocate(
  context: ImportContext,
  table: PgTable,
  geography: Geography,
): Promise<number> {
  const moves: [number, string, string | null][] = [];
  let outside = 0;
  await eachStored<Known & { city: string; district: string | null }>(
    context.db,
    sql`select id, lat, lng, city_code as city, district_code as district
      from ${context.stored(table)} located where lat is not null`,
    (row) => {
      const location = geography.locate(row);
      if (!location) return void outside++;
      const [city, district] = [location.city.code, location.district?.code ?? null];
      if (city !== row.city || district !== row.district) moves.push([row.id, city, district]);
    },
  );
  const moved = tableOf("moves", { id: "int", city: "text", district: "text" }, moves);
  const given = onlyColumns(table, {
    id: sql`id`,
    city_code: sql`city`,
    district_code: sql`district`,
  });
  await prepareChanges(context, table, sql`select ${given} from ${moved}`, {
    columns: { district_code: sql`given.district_code` },
  });
  return outside;
}

export const boundariesSpec = tableSpec({
  fields: {
    code: required(
      "code 区划代码 adcode district_code 行政区划代码 区县代码 pac",
      areaCode,
      "310101",
    ),
    name: required("name 名称 区县名称 区县 district_name", text(60), "黄浦区"),
    polygons: required("geometry 边界", polygons, `{"type":"Polygon","coordinates":[${EXAMPLE}]}`),
  },
  async rowMaker({ datum }) {
    function convert([lng, lat]: number[]): number[] {
      const point = toGcj02({ lat, lng }, datum);
      return [point.lng, point.lat];
    }
    return async (batch) =>
      batch.map(({ code, name, polygons }) => {
        if (isMainland(code) && code.endsWith("0000") && !isMunicipality(code)) return PROVINCE;
        const converted = polygons.map((rings) => rings.map((ring) => ring.map(convert)));
        const city = isMainland(code) ? cityCodeOf(code) : undefined;
        return { code, name, polygons: converted, city };
      });
  },
  repeats: { strict: true },
  async prepare(context) {
    await prepareChanges(context, boundaries, sql`table staged`);
    const geography = geographyOf(
      await queryRows<Boundary>(
        context.db,
        sql`select code, name, polygons from staged
          union all select code, name, polygons from ${context.stored(boundaries)} kept
          where code not in (select code from staged) order by code`,
      ),
    );
    let outside = 0;
    for (const table of LOCATED_TABLES) outside += await relocate(context, table, geography);
    const [cities, left] = [geography.cities.length, outside].map((n) => formatNumber(n));
    context.notes.push({
      en: `Imported boundaries replace all the built-in ones. Cities with boundaries: ${cities}. Stored rows outside them: ${left}.`,
      zh: `导入的边界会取代全部内置边界。现有 ${cities} 个城市有边界，${left} 条已有数据落在边界之外。`,
    });
    return [boundaries, ...LOCATED_TABLES];
  },
});
