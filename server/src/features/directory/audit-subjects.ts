/** What the ids in the audit log are called. It is read when shown, so a deleted account leaves no name. */
import { sql } from "drizzle-orm";
import { queryRows, type Database } from "../../db/database.ts";

const MOST_MATCHES = 500;

const userName = sql`concat_ws(' ', users.display_name, users.phone, users.email)`;
const names = sql`(
  select id, title as name from listings
  union all select id, title from mall_items
  union all select id, title from articles
  union all select id, title from courses
  union all select id, title from events
  union all select id, name from brands
  union all select id, ${userName} from users
  union all select purchases.id, ${userName} from purchases join users on users.id = user_id
  union all select abuse_reports.id, title from abuse_reports join listings on listings.id = target_id
) as names`;

type Named = { id: string; name: string };

export async function namesOf(db: Database, ids: string[]): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const rows = await queryRows<Named>(db, sql`select * from ${names} where id in ${ids}`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function idsNamed(db: Database, text: string): Promise<string[]> {
  const rows = await queryRows<Named>(
    db,
    sql`select id from ${names} where strpos(lower(name), lower(${text})) > 0 limit ${MOST_MATCHES}`,
  );
  return rows.map(({ id }) => id);
}
