import { sql } from "drizzle-orm";
import { SHARED_TIER } from "../../market/blocks/follow-members.ts";
import { blockMembers, blocks } from "../../market/blocks.table.ts";
import { hotels } from "../../market/market.table.ts";
import { changesTo } from "../../market/store/changes.ts";
import type { Note } from "./table-spec.ts";

/** Hotels whose block won't follow their new tier. */
export const SPLIT_BLOCKS: Note = {
  query: ({ stored }) => sql`select coalesce(sum(leaving), 0)::int as count from (
        select count(*) filter (where tier <> old_tier and tier <> block_tier) as leaving
        from (
          select block_id, block.tier as block_tier, old.tier as old_tier,
            coalesce(change.tier, old.tier) as tier
          from ${stored(blockMembers)} member join ${blocks} block on block.id = block_id
          join ${hotels} old on old.id = hotel_id
          left join ${changesTo(hotels)} change on change.id = hotel_id
        ) members
        group by block_id having ${SHARED_TIER} is null
      ) split`,
  en: `Hotels that change tier while their results stay under the old one: {count}. Moving one hotel's would reveal them, so a block changes tier only when all its hotels have.`,
  zh: `{count} 家酒店的档次已变，但其经营数据仍计入原档次：单独移动会暴露单店数据，只有同一分组的酒店都改为同一档次时才整组移动。`,
};
