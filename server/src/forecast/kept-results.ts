/** What takes seconds to work out from the prices is stored, for other processes and later starts. */
import { createHash } from "node:crypto";
import { deserialize, serialize } from "node:v8";
import { and, eq } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { priceResults } from "./forecast.table.ts";
import type { PriceTable } from "./prices/price-table.ts";

/** Raise it whenever the fit or the back-test changes, so that older results are not used. */
export const METHOD_VERSION = 2;

/** Not the market's version, which also moves with imports that change no hotel. */
function fingerprintOf(table: PriceTable): string {
  const { cities, families, chains, family, rank, city, logPrice, eastKm, northKm } = table;
  const tiers = [...chains.values()].map(({ tier }) => tier);
  const hash = createHash("sha256").update(
    JSON.stringify([METHOD_VERSION, process.versions.v8, [...cities.keys()], families, tiers]),
  );
  for (const column of [family, rank, city, logPrice, eastKm, northKm]) hash.update(column);
  return hash.digest("hex");
}

type Kept = <Value>(name: string, make: () => Promise<Value>) => Promise<Value>;

export function keptResults(db: Database, table: PriceTable): Kept {
  const fingerprint = fingerprintOf(table);
  return async (name, make) => {
    const [stored] = await db
      .select({ value: priceResults.value })
      .from(priceResults)
      .where(and(eq(priceResults.name, name), eq(priceResults.fingerprint, fingerprint)));
    if (stored) return deserialize(stored.value) as ReturnType<typeof make>;

    const made = await make();
    const set = { fingerprint, value: serialize(made) };
    await db
      .insert(priceResults)
      .values({ name, ...set })
      .onConflictDoUpdate({ target: priceResults.name, set });
    return made;
  };
}
