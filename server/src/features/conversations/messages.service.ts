/**
 * A message takes its `seq` under its conversation's row lock, which is held until commit. So
 * messages commit in `seq` order, and a poll for those after the last one seen can't skip any.
 */
import type { Page } from "@hotel-invest/common";
import type { Message, MessageInput, MessageQuery } from "@hotel-invest/common/conversations";
import { and, eq, gt, lt, ne, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { ApiError, found, notFound } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { refuseIfBlocked } from "./blocking.service.ts";
import { withImageUrl, type MessageRow } from "./message-view.ts";
import { markQuotesAnswered } from "./quote-status.ts";
import { ownUploadIds } from "../uploads/uploads.service.ts";
import { conversations, messages, participants } from "./conversations.table.ts";

const MESSAGES_A_MINUTE: Limit = {
  name: "messages",
  max: 60,
  per: 60,
  wording: { en: "You can send 60 messages a minute", zh: "每分钟最多发送 60 条消息" },
};

export interface Side {
  conversationId: string;
  userId: string;
}

const isSide = ({ conversationId, userId }: Side): SQL | undefined =>
  and(eq(participants.conversationId, conversationId), eq(participants.userId, userId));

/** Waits for other writers, or throws a 404 for someone who isn't a party. */
async function lockConversation(
  tx: Database,
  side: Side,
): Promise<typeof conversations.$inferSelect> {
  const [row] = await tx
    .select()
    .from(conversations)
    .innerJoin(participants, eq(participants.conversationId, conversations.id))
    .where(isSide(side))
    .for("no key update", { of: conversations });
  return found(row).conversations;
}

async function notifyParties(
  tx: Database,
  { conversationId, senderId, sentAt }: MessageRow,
): Promise<void> {
  const parties = await tx
    .update(participants)
    .set({
      listed: true,
      lastMessageAt: sentAt,
      unread: sql`${participants.unread} + (${participants.userId} <> ${senderId})::int`,
    })
    .where(eq(participants.conversationId, conversationId))
    .returning({ userId: participants.userId });
  const partyIds = parties.map(({ userId }) => userId);
  if (partyIds.length === 2) return refuseIfBlocked(tx, partyIds);
  throw new ApiError(409, "peer_deleted", {
    en: "This user has deleted their account",
    zh: "对方已注销账号",
  });
}

/** Call it in a transaction. The same `clientId` again gives the message that it first sent. */
export async function appendMessage(
  tx: Database,
  side: Side,
  input: MessageInput,
): Promise<MessageRow> {
  const { conversationId, userId: senderId } = side;
  const { clientId, text, imageUrl } = input;
  const { lastSeq, subjectType } = await lockConversation(tx, side);
  const [imageId] = await ownUploadIds(tx, senderId, imageUrl ? [imageUrl] : [], "imageUrl");
  const seq = lastSeq + 1;
  const [message] = await tx
    .insert(messages)
    .values({
      conversationId,
      seq,
      senderId,
      clientId,
      text,
      imageId,
      sentAt: sql`clock_timestamp()`,
    })
    // An update that changes nothing, so that a replay returns the first row.
    .onConflictDoUpdate({
      target: [messages.senderId, messages.conversationId, messages.clientId],
      set: { clientId },
    })
    .returning();
  if (message.seq !== seq) return message;
  await countUse(tx, MESSAGES_A_MINUTE, senderId);
  await tx.update(conversations).set({ lastSeq: seq }).where(eq(conversations.id, conversationId));
  await notifyParties(tx, message);
  if (subjectType === "mallItem") await markQuotesAnswered(tx, conversationId, senderId);
  return message;
}

/** Takes one of the user's own messages out of the chat. Call it in a transaction. */
export async function retractMessage(tx: Database, side: Side, clientId: string): Promise<void> {
  const { conversationId, userId } = side;
  await lockConversation(tx, side);
  const [{ seq }] = await tx
    .delete(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        eq(messages.senderId, userId),
        eq(messages.clientId, clientId),
      ),
    )
    .returning();
  await tx
    .update(participants)
    .set({ unread: sql`${participants.unread} - 1` })
    .where(
      and(
        eq(participants.conversationId, conversationId),
        ne(participants.userId, userId),
        lt(participants.readSeq, seq),
      ),
    );
}

export async function listMessages(
  { db, secret }: Services,
  side: Side,
  query: MessageQuery,
): Promise<Page<Message>> {
  if ((await db.$count(participants, isSide(side))) === 0) throw notFound();
  const page = await paginate(
    query,
    { seq: messages.seq },
    "asc",
    db.select().from(messages),
    and(eq(messages.conversationId, side.conversationId), gt(messages.seq, query.after)),
  );
  return { ...page, items: page.items.map((row) => withImageUrl(secret, row)) };
}

/** The mark never moves back, nor past the last message. */
export function markRead(db: Database, side: Side, seq: number): Promise<void> {
  return db.transaction(async (tx) => {
    const readSeq = Math.min(seq, (await lockConversation(tx, side)).lastSeq);
    const unread = await tx.$count(
      messages,
      and(
        eq(messages.conversationId, side.conversationId),
        gt(messages.seq, readSeq),
        ne(messages.senderId, side.userId),
      ),
    );
    await tx
      .update(participants)
      .set({ readSeq, unread })
      .where(and(isSide(side), lt(participants.readSeq, readSeq)));
  });
}
