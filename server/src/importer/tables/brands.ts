import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { queryRows } from "../../db/database.ts";
import { brands } from "../../market/market.table.ts";
import { text } from "../cells/cell.ts";
import { amount, count, feeShare } from "../cells/numbers.ts";
import { tier } from "../cells/words.ts";
import { optional, required } from "../fields.ts";
import { nameKey } from "./matching.ts";
import { tableSpec } from "./table-spec.ts";

export const brandsSpec = tableSpec({
  fields: {
    name: required("name 品牌名称 品牌 名称 brand brand_name", text(60), "示例品牌"),
    tier: required("tier 档次 品牌档次 星级", tier, "舒适型"),
    segment: required("segment 细分市场 定位 品牌定位 类型", text(40), "商务"),
    rank: required("rank 排名 名次 排行 ranking", count(100_000), "12"),
    storeCount: optional("store_count 门店数 门店数量 开业门店数 stores", count(1_000_000), "480"),
    franchiseFeeCents: optional("franchise_fee 加盟费 品牌加盟费", amount, "300000"),
    feePerRoomCents: optional(
      "fee_per_room 每间费用 单房费用 单房加盟费 每间加盟费",
      amount,
      "4000",
    ),
    franchiseShare: optional("franchise_share 持续费率 管理费率 持续管理费率", feeShare, "7%"),
    minRooms: optional("min_rooms 最少房间数 最低房量 最低房间数 房量要求", count(10_000), "70"),
    profile: optional(
      "profile 品牌简介 简介 品牌介绍 description",
      text(4000),
      "面向商旅客人的中档连锁。",
    ),
    policyText: optional(
      "policy_text 加盟政策 政策 policy",
      text(4000),
      "合同期十年，管理费为营收的 7%。",
    ),
  },
  async rowMaker({ db, stored }) {
    const rows = await queryRows<{ id: string; name: string }>(
      db,
      sql`select id, name from ${stored(brands)} brand`,
    );
    const known = new Map(rows.map((row) => [nameKey(row.name), row]));
    return async (batch) =>
      batch.map((values) => {
        const brand = known.get(nameKey(values.name)) ?? { id: randomUUID(), name: values.name };
        known.set(nameKey(values.name), brand);
        return { ...values, ...brand };
      });
  },
  repeats: { strict: true },
});
