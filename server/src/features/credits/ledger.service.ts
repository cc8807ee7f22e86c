/** The only code that moves credits. Each move is one statement, so balance and ledger agree. */
import { sql } from "drizzle-orm";
import { queryRows, type Database } from "../../db/database.ts";
import { paymentRequired } from "../../http/errors.ts";
import type { LEDGER_REASONS } from "./credits.table.ts";

export interface Booking {
  userId: string;
  reason: (typeof LEDGER_REASONS)[number];
  /** The purchase, report or search that it is for. */
  causeId: string;
}

const causeOf = ({ reason, causeId }: Booking): string => `${reason}:${causeId}`;

export async function addCredits(db: Database, booking: Booking, credits: number): Promise<void> {
  await db.execute(sql`
    with booked as (
      insert into credit_ledger (user_id, change, reason, cause)
      values (${booking.userId}, ${credits}, ${booking.reason}, ${causeOf(booking)})
      returning user_id, change
    )
    insert into credit_balances (user_id, credits) select * from booked
    on conflict (user_id) do update set credits = credit_balances.credits + excluded.credits`);
}

/** Takes one credit, or throws a 402. */
export async function spendCredit(tx: Database, booking: Booking): Promise<void> {
  const booked = await queryRows(
    tx,
    sql`
      with paid as (
        update credit_balances set credits = credits - 1
        where user_id = ${booking.userId} and credits > 0
        returning user_id
      )
      insert into credit_ledger (user_id, change, reason, cause)
      select user_id, -1, ${booking.reason}, ${causeOf(booking)} from paid
      returning id`,
  );
  if (booked.length === 0) throw paymentRequired({ en: "No credits left", zh: "查询次数已用完" });
}
