/** Requests for a price. The answer comes in the chat, and payment is settled offline. */
import { randomUUID } from "node:crypto";
import { formatNumber, type Language, type Page } from "@hotel-invest/common";
import type { Quote, QuoteInput, QuoteQuery } from "@hotel-invest/common/mall";
import { eq, getTableColumns } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { paginate } from "../../http/paging.ts";
import { users } from "../accounts/accounts.table.ts";
import { openConversation, requireOpenSubject } from "./conversations.service.ts";
import { appendMessage, retractMessage } from "./messages.service.ts";
import { quotes } from "./quotes.table.ts";

const selectQuotes = (db: Database) =>
  db
    .select({ ...getTableColumns(quotes), userName: users.displayName })
    .from(quotes)
    .innerJoin(users, eq(users.id, quotes.userId));

export async function readQuote(db: Database, id: string): Promise<Quote> {
  return (await selectQuotes(db).where(eq(quotes.id, id)))[0];
}

function asMessage({ note, quantity }: QuoteInput, language: Language): string {
  const heading = quantity
    ? {
        en: `Quote request, quantity ${formatNumber(quantity)}`,
        zh: `询价，数量 ${formatNumber(quantity)}`,
      }
    : { en: "Quote request", zh: "询价" };
  return `${heading[language]}\n${note}`;
}

/** Saves the request, and posts it in the chat about the item so that the supplier hears of it. */
export function requestQuote(
  db: Database,
  userId: string,
  input: QuoteInput,
  language: Language,
  replacedId?: string,
): Promise<Quote> {
  const { clientId = randomUUID(), ...request } = input;
  const subject = { subjectType: "mallItem", subjectId: input.itemId } as const;
  return db.transaction(async (tx) => {
    const { ownerId: supplierId, title: itemTitle } = await requireOpenSubject(tx, userId, subject);
    const side = { conversationId: await openConversation(tx, userId, subject), userId };
    if (replacedId) {
      const [replaced] = await tx.delete(quotes).where(eq(quotes.id, replacedId)).returning();
      if (replaced) await retractMessage(tx, replaced, `quote:${replaced.clientId}`);
    }
    await appendMessage(tx, side, {
      clientId: `quote:${clientId}`,
      text: asMessage(input, language),
    });
    const [{ id }] = await tx
      .insert(quotes)
      .values({ ...request, ...side, clientId, supplierId, itemTitle })
      .onConflictDoUpdate({ target: [quotes.conversationId, quotes.clientId], set: { clientId } })
      .returning();
    return readQuote(tx, id);
  });
}

export function listQuotes(db: Database, userId: string, query: QuoteQuery): Promise<Page<Quote>> {
  const party = query.side === "sent" ? quotes.userId : quotes.supplierId;
  return paginate(
    query,
    { createdAt: quotes.createdAt, id: quotes.id },
    "desc",
    selectQuotes(db),
    eq(party, userId),
  );
}
