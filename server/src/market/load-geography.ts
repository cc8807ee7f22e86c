/** The geography in force on a database, kept until its boundaries change. */
import type { Database } from "../db/database.ts";
import { geographyOf } from "../geo/choose-geography.ts";
import type { Geography } from "../geo/geography.ts";
import { boundaries, marketState } from "./market.table.ts";

const loaded = new WeakMap<Database, { version: number; geography: Geography }>();

export async function loadGeography(db: Database): Promise<Geography> {
  const [{ version } = { version: 0 }] = await db
    .select({ version: marketState.boundariesVersion })
    .from(marketState);
  const latest = loaded.get(db);
  if (latest?.version === version) return latest.geography;
  const geography = geographyOf(await db.select().from(boundaries).orderBy(boundaries.code));
  loaded.set(db, { version, geography });
  return geography;
}
