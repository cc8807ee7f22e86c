/** Only the operator can know whether a city's hotel list is whole. Until told, we assume it isn't. */
import { inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { completeCities } from "../market.table.ts";
import { asMarketWriter } from "./lock.ts";
import { holdsSample, publish } from "./state.ts";

export function setHotelsComplete(db: Database, codes: string[], complete: boolean): Promise<void> {
  const rows = codes.map((cityCode) => ({ cityCode }));
  return asMarketWriter(db, (session) =>
    session.transaction(async (tx) => {
      if (complete) await tx.insert(completeCities).values(rows).onConflictDoNothing();
      else await tx.delete(completeCities).where(inArray(completeCities.cityCode, codes));
      await publish(tx, { sample: (await holdsSample(tx)) ?? false, cityCodes: [] });
    }),
  );
}
