import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { MIGRATIONS_DIR } from "../paths.ts";
import { refusalFor } from "../refusal.ts";
import type { Connection, Database } from "./database.ts";
import { checkSchemaVersion } from "./schema-version.ts";

// The embedded database gives bigint as a number, and every stored amount fits one.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// A connection that breaks fails its query, and the pool replaces it. Unheard, the same event
// would end the process.
const survive = (): void => {};

/**
 * drizzle's own transactions never give their connection back if `begin` fails, as it does when the
 * database restarts, and ten such failures would leave the pool empty for good.
 */
function pooledDatabase(pool: pg.Pool): Database {
  const options = { casing: "snake_case" } as const;
  const sessions = new WeakMap<pg.PoolClient, Database>();
  const db: Database = drizzle(pool, options);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle(client, options);
    sessions.set(client, session);
    return session.transaction(work, config).finally(() => client.release());
  };
  return db;
}

/** Processes that start together take turns. A transaction's lock also works through PgBouncer. */
const migrateInTurn = (db: Database, pool: pg.Pool): Promise<void> =>
  db.transaction(async (turn) => {
    await turn.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await checkSchemaVersion(db);
    await migrate(drizzle(pool), { migrationsFolder: MIGRATIONS_DIR });
  });

export async function connectPostgres(url: string): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // Compiling a query takes longer than any of ours runs. PgBouncer refuses this as a start option.
    onConnect: (client) => client.query("set jit = off"),
  });
  pool.on("error", survive).on("connect", (client) => client.on("error", survive));
  const db = pooledDatabase(pool);
  try {
    await migrateInTurn(db, pool);
  } catch (error) {
    await pool.end();
    throw refusalFor("Can't use the database in DATABASE_URL", error);
  }
  return { db, close: () => pool.end() };
}
