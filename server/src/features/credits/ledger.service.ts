/** The only code that moves credits. Each move is atomic, so balance and ledger agree. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { LedgerEntry, LedgerReason } from "@hotel-invest/common/accounts";
import { eq, sql } from "drizzle-orm";
import { queryRows, type Database } from "../../db/database.ts";
import { paymentRequired } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { creditBalances, creditLedger } from "./credits.table.ts";

export interface Booking {
  userId: string;
  reason: LedgerReason;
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

/** Takes back as many of `credits` as are unspent. Call it in a transaction. */
export async function reclaimCredits(
  tx: Database,
  booking: Booking,
  credits: number,
): Promise<void> {
  const own = eq(creditBalances.userId, booking.userId);
  const [balance] = await tx.select().from(creditBalances).where(own).for("update");
  const taken = Math.min(credits, balance?.credits ?? 0);
  await tx
    .update(creditBalances)
    .set({ credits: sql`credits - ${taken}` })
    .where(own);
  await tx.insert(creditLedger).values({ ...booking, change: -taken, cause: causeOf(booking) });
}

export async function creditsLeft(db: Database, userId: string): Promise<number> {
  const [balance] = await db.select().from(creditBalances).where(eq(creditBalances.userId, userId));
  return balance?.credits ?? 0;
}

export async function listLedger(
  db: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<LedgerEntry>> {
  const rows = db.select().from(creditLedger);
  const page = await paginate(
    query,
    { id: creditLedger.id },
    "desc",
    rows,
    eq(creditLedger.userId, userId),
  );
  const items = page.items.map((row) => ({
    ...row,
    causeId: row.cause.slice(row.reason.length + 1),
  }));
  return { ...page, items };
}
