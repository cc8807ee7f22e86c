import { randomBytes } from "node:crypto";
import { Refusal } from "../refusal.ts";
import type { Database } from "./database.ts";
import { installation } from "./installation.table.ts";

export type Mode = (typeof installation.$inferSelect)["mode"];

const WRONG_MODE: Record<Mode, string> = {
  demo: "This database belongs to `demo`, whose test purchases are free. Give `serve` its own.",
  live: "This database belongs to `serve`. `demo` would hand out free credits on it.",
};

/** Stamps a new database with `mode`, refuses the other mode's, and gives the signing secret. */
export async function claimInstallation(db: Database, mode: Mode): Promise<string> {
  const secret = randomBytes(32).toString("hex");
  await db.insert(installation).values({ mode, secret }).onConflictDoNothing();
  const [stamp] = await db.select().from(installation);
  if (stamp.mode !== mode) throw new Refusal(WRONG_MODE[stamp.mode]);
  return stamp.secret;
}
