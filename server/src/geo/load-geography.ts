/** The geography in force on a database: its imported boundaries, or else the built-in ones. */
import type { Database } from "../db/database.ts";
import { boundaries, marketState } from "../market/market.table.ts";
import { isMainland } from "./area-codes.ts";
import { builtInAtlas } from "./built-in-atlas.ts";
import type { Geography } from "./geography.ts";
import { importedAtlas, type Boundary } from "./imported-atlas.ts";
import { indexAtlas } from "./index-atlas.ts";
import { lazy } from "../memo.ts";

export const builtInGeography: () => Geography = lazy(() => indexAtlas(builtInAtlas()));

export const geographyOf = (imported: Boundary[]): Geography =>
  imported.some(({ code }) => isMainland(code))
    ? indexAtlas(importedAtlas(imported))
    : builtInGeography();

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
