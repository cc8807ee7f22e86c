/** The terms that each report stores for its brands. */
import { LRUCache } from "lru-cache";
import type { Database } from "../../db/database.ts";
import type { BrandPolicy } from "../../forecast/brand-choices.ts";
import { brands } from "../../market/market.table.ts";
import type { MarketView } from "../../market/market.ts";

const { name, tier, franchiseFeeCents, feePerRoomCents, franchiseShare, minRooms } = brands;

/** Reading hundreds of rows would slow every report. An edit reaches other processes within a minute. */
export const brandPolicies = new LRUCache<MarketView, BrandPolicy[], Database>({
  max: 1,
  ttl: 60_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: async (_view, _stale, { context: db }) =>
    db
      .select({ name, tier, franchiseFeeCents, feePerRoomCents, franchiseShare, minRooms })
      .from(brands)
      .orderBy(brands.rank, name),
});
