import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS_DIR } from "../paths.ts";
import { Refusal } from "../refusal.ts";
import { queryRows, type Database } from "./database.ts";

/** Code must not write to tables that another version, such as a later release, has changed. */
export async function checkSchemaVersion(db: Database): Promise<void> {
  const [{ migrated }] = await queryRows<{ migrated: boolean }>(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as migrated`,
  );
  if (!migrated) return;
  const applied = await queryRows<{ at: number }>(
    db,
    sql`select created_at as at from drizzle.__drizzle_migrations`,
  );
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  if (applied.some(({ at }) => known.every(({ folderMillis }) => folderMillis !== at))) {
    throw new Refusal(
      "Another version of hotel-invest has changed this database's tables. Run that version, or use a new database or --data-dir.",
    );
  }
  // An upgrade can take minutes, and a silent one looks like a hang.
  if (applied.length > 0 && applied.length < known.length)
    console.error("Upgrading the database. This happens once, and may take a few minutes.");
}
