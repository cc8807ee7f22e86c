/** What must hold of the credit tables after any fault, while no account or report is deleted. */
import { sql } from "drizzle-orm";
import { queryRows, type Database } from "../../../db/database.ts";

/** Each way in which the books are wrong. */
export async function faultsInBooks(db: Database): Promise<string[]> {
  const faults = await queryRows<{ fault: string }>(
    db,
    sql`
      with sold as (
        select 'siteReport:' || id as cause, user_id, user_id not in (
          select user_id from passes where kind = 'member'
        ) as must_be_paid from site_reports
        union all select 'clientSearch:' || id, user_id, credit_spent from client_searches
      ), bought as (
        select id, user_id, quantity * split_part(product_id, '-', 2)::int as credits
        from purchases where product_id like 'credit-%'
      )
      select 'the balance is not the sum of the ledger: ' || user_id as fault
      from credit_balances
      full join (select user_id, sum(change) from credit_ledger group by 1) sums using (user_id)
      where credits is distinct from sum
      union all
      select 'a debit without its result: ' || cause
      from credit_ledger left join sold using (cause, user_id)
      where change < 0 and (change <> -1 or must_be_paid is null)
      union all
      select 'a result without its debit: ' || cause
      from sold left join credit_ledger using (cause, user_id)
      where must_be_paid and change is null
      union all
      select 'a purchase and its credits differ: ' || coalesce(cause, bought.id::text)
      from bought
      -- Leaves out the credits that a test's account starts with.
      full join (select * from credit_ledger where change > 0 and cause <> 'grant:' || user_id) booked
        on split_part(cause, ':', 2) = bought.id::text and booked.user_id = bought.user_id
      where credits is distinct from change`,
  );
  return faults.map(({ fault }) => fault);
}
