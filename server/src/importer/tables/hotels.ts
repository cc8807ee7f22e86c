import { sql, type SQL } from "drizzle-orm";
import { hotelMonths, hotels } from "../../market/market.table.ts";
import { changesTo, onlyColumns, prepareChanges, removeRows } from "../../market/store/changes.ts";
import { hotelIds, hotelSightings } from "../../market/store/imports.table.ts";
import { recogniseChain } from "../brands/recognise-chain.ts";
import { identifier, Fault, text } from "../cells/cell.ts";
import { eventMonth } from "../cells/dates.ts";
import { count, price, rating } from "../cells/numbers.ts";
import { hotelKind, hotelStatus, tier } from "../cells/words.ts";
import { optional, required } from "../fields.ts";
import { SPLIT_BLOCKS } from "./block-notes.ts";
import { ONLY_IN_OLDER, prepareSightings, trimOlderRows } from "./hotel-backfill.ts";
import { hotelMatcher } from "./hotel-identity.ts";
import { hotelRules } from "./hotel-rules.ts";
import { brandOrGroup } from "./no-brand.ts";
import { place, POSITION_FIELDS, POSITION_FORMS } from "./position.ts";
import { type ImportContext, type Note, tableSpec } from "./table-spec.ts";

export const LIST_PRICE = optional(
  "list_price 挂牌价 价格 房价 起价 最低价 最低价格 参考价 门市价 酒店价格 price rate biz_ext.lowest_price",
  price,
  "328",
);

export const medianPrice = (column: string): SQL =>
  sql.raw(`round(percentile_cont(0.5) within group (order by ${column}))`);

const CLOSED_FIRST = new Fault("is before the hotel opened", "早于开业时间", "closed");

const fields = {
  sourceId: optional(
    "id 酒店ID hotel_id 酒店编号 酒店代码 门店编号 门店ID poi_id uid 编号",
    identifier,
    "H001",
  ),
  name: required(
    "name 酒店名称 hotel_name 酒店名 名称 门店名称 店名 酒店 hotel title",
    text(200),
    "示例酒店(人民广场店)",
  ),
  ...POSITION_FIELDS,
  address: optional("address 地址 酒店地址 详细地址 addr", text(300), "黄浦区示例路1号"),
  listPrice: LIST_PRICE,
  rooms: optional(
    "rooms 房间数 客房数 房量 房间数量 客房数量 客房总数 房间总数 总房量 room_count number_of_rooms",
    count(10_000, { zeroIsUnknown: true }),
    "120",
  ),
  tier: optional(
    "tier 档次 酒店档次 星级 酒店星级 钻级 等级 酒店等级 stars star star_rating",
    tier,
    "舒适型",
  ),
  brand: optional("brand 品牌 酒店品牌 品牌名称 所属品牌 brand_name", brandOrGroup, "示例品牌"),
  brandGroup: optional(
    "group 集团 所属集团 酒店集团 集团名称 brand_group",
    brandOrGroup,
    "示例集团",
  ),
  kind: optional("kind 业态 住宿类型", hotelKind, "酒店"),
  status: optional("status 状态 营业状态 经营状态", hotelStatus, "营业"),
  opened: optional(
    "opened 开业时间 开业日期 开业年月 开业年份 开业 opening_date open_date",
    eventMonth,
    "2019-05",
  ),
  renovated: optional(
    "renovated 装修时间 装修日期 装修年份 最近装修 翻新时间 renovation_date",
    eventMonth,
    "2024-03",
  ),
  closed: optional(
    "closed 停业时间 停业日期 关店时间 关店日期 关闭时间 closing_date",
    eventMonth,
    "",
  ),
  rating: optional(
    "rating 评分 点评分 用户评分 酒店评分 综合评分 携程评分 美团评分 score",
    rating,
    "4.7",
  ),
};

/** Every id that the import gave a hotel, those of merged rows too. */
const GIVEN_IDS = sql`
  select id as hotel_id, source, source_id from staged where source_id is not null
  union select id, source, source_id from repeated where source_id is not null`;

const NOTES: Note[] = [
  {
    query: () => sql`select brands + tiers as count, * from (
      select count(*) filter (where brand_estimated) as brands,
        count(*) filter (where tier_origin = 'price') as tiers from ${changesTo(hotels)}) counted`,
    en: "Estimated: the brand of {brands} from the name, and the tier of {tiers} from the price.",
    zh: "估算：{brands} 家按名称识别品牌，{tiers} 家按价格推定档次。",
  },
  {
    query: ({ stored }) => sql`
      select (count(coalesce(given.list_price, old.list_price)) = 0)::int as count
      from staged given left join ${stored(hotels)} old using (id)`,
    en: "None of these hotels has a price, and without prices a report gives no rent. If the file has one, import it again with that column chosen as the list price.",
    zh: "这些酒店都没有价格，报告将无法测算租金。若文件中有价格列，请指定为“挂牌价”后再次导入。",
  },
  {
    query: ({ stored }) => sql`select count(distinct added.id), min(source_id) as example
      from ${changesTo(hotels)} added join ${stored(hotelIds)} known using (source, source_id)
      where is_new`,
    en: "Added as new hotels, though this source already gave their ids (such as {example}) to others: {count}. To correct a hotel, change its name and its position in separate imports.",
    zh: "{count} 家酒店作为新酒店添加，但该来源已把其 ID（如 {example}）用于其他酒店。如需更正，请分两次导入，分别修改名称和位置。",
  },
];

async function prepareHotels(context: ImportContext): Promise<void> {
  const { stored, asOf } = context;
  const { columns, derive } = await hotelRules(context, sql`table staged`);
  // Filling in an earlier month leaves today's price alone.
  const list_price = sql`case when exists (
      select from ${stored(hotelMonths)} later
      where hotel_id = old.id and month > ${asOf} and later.list_price is not null
    ) then coalesce(old.list_price, given.list_price)
    else coalesce(given.list_price, old.list_price) end`;
  await prepareChanges(context, hotels, sql`table staged`, {
    columns: { ...columns, list_price },
    derive,
  });
}

export const hotelsSpec = tableSpec({
  fields,
  needs: [POSITION_FORMS],
  async rowMaker(context) {
    const matcher = await hotelMatcher(context);
    return async (batch, file) => {
      await matcher.lookUp(batch);
      const brandEstimated = !file.has("brand");
      return batch.map((values) => {
        const placed = place(values, context);
        if (placed instanceof Fault) return placed;
        const { name, opened, closed } = values;
        if (opened && closed && closed < opened) return CLOSED_FIRST;
        const id = matcher.idOf(placed, values);
        if (id instanceof Fault) return id;
        const brand = brandEstimated ? recogniseChain(name)?.name : values.brand;
        return Object.assign(values, placed, { id, source: file.source, brandEstimated, brand });
      });
    };
  },
  repeats: {
    combine: {
      list_price: medianPrice("list_price"),
      brand: sql`(array_agg(brand order by brand is null, brand_estimated, line))[1]`,
      brand_estimated: sql`(array_agg(brand_estimated order by brand is null, brand_estimated))[1]`,
    },
  },
  notes: [SPLIT_BLOCKS, ...NOTES, ONLY_IN_OLDER],
  async prepare(context) {
    await trimOlderRows(context);
    await prepareHotels(context);
    const month = sql`${context.asOf}::smallint`;
    const price = { hotel_id: sql`id`, month, list_price: sql`list_price` };
    const prices = sql`select ${onlyColumns(hotelMonths, price)} from staged where list_price > 0`;
    await prepareChanges(context, hotelMonths, prices);
    await prepareChanges(context, hotelIds, GIVEN_IDS);
    await prepareSightings(context);
    return [hotels, hotelMonths, hotelIds, hotelSightings];
  },
  /** A source that renumbers a hotel no longer means it by the old number. */
  async finish(tx, journal) {
    await tx.execute(sql`create temp table dropped_ids as
      with given as (${GIVEN_IDS})
      select * from ${hotelIds} where (hotel_id, source) in (select hotel_id, source from given)
      except table given`);
    const isDropped = sql`(hotel_id, source, source_id) in (table dropped_ids)`;
    await removeRows(tx, hotelIds, isDropped, journal);
  },
});
