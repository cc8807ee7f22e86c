import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS_DIR } from "../paths.ts";
import { Refusal } from "../refusal.ts";
import { queryRows, type Database } from "./database.ts";

/** Old code must not write to tables that a later release has changed. */
export async function refuseNewerSchema(db: Database): Promise<void> {
  const [{ migrated }] = await queryRows<{ migrated: boolean }>(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as migrated`,
  );
  if (!migrated) return;
  const [{ latest }] = await queryRows<{ latest: number | null }>(
    db,
    sql`select max(created_at) as latest from drizzle.__drizzle_migrations`,
  );
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  if (latest !== null && known.every(({ folderMillis }) => folderMillis < latest)) {
    throw new Refusal("A newer release has upgraded this database. Run that release instead.");
  }
}
