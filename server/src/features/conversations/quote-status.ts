/** A request is sent, then answered by the supplier's next message, and closed by either party. */
import { and, eq, or } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { foundRow } from "../../http/errors.ts";
import { quotes } from "./quotes.table.ts";

export async function markQuotesAnswered(
  tx: Database,
  conversationId: string,
  senderId: string,
): Promise<void> {
  await tx
    .update(quotes)
    .set({ status: "answered" })
    .where(
      and(
        eq(quotes.conversationId, conversationId),
        eq(quotes.supplierId, senderId),
        eq(quotes.status, "sent"),
      ),
    );
}

export async function closeQuote(db: Database, id: string, userId: string): Promise<void> {
  const isParty = or(eq(quotes.userId, userId), eq(quotes.supplierId, userId));
  await foundRow(
    db
      .update(quotes)
      .set({ status: "closed" })
      .where(and(eq(quotes.id, id), isParty))
      .returning(),
  );
}
