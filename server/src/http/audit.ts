import type { Database } from "../db/database.ts";
import { auditLog } from "./audit.table.ts";

/** Every operator route that changes something is recorded; handlers needn't call this. */
export async function recordAudit(
  db: Database,
  operatorId: string,
  action: string,
  detail: unknown,
): Promise<void> {
  await db.insert(auditLog).values({ operatorId, action, detail });
}
