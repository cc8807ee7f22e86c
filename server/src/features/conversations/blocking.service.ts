/** What a user can do about someone who pesters them. */
import type { Conversation } from "@hotel-invest/common/conversations";
import type { AbuseCase } from "@hotel-invest/common/listings";
import { and, desc, eq, inArray, ne } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { ApiError, found } from "../../http/errors.ts";
import type { Services } from "../../http/services.ts";
import { users } from "../accounts/accounts.table.ts";
import { chatBlocks, messages, participants } from "./conversations.table.ts";
import { readConversation } from "./inbox.service.ts";
import { withImageUrl } from "./message-view.ts";

const MESSAGES_SHOWN_TO_OPERATORS = 20;

export async function setBlocked(
  db: Database,
  userId: string,
  conversationId: string,
  blocked: boolean,
): Promise<Conversation> {
  const conversation = await readConversation(db, userId, conversationId);
  const blockedId = found(conversation.participantIds[1]);
  if (blocked) await db.insert(chatBlocks).values({ userId, blockedId }).onConflictDoNothing();
  else
    await db
      .delete(chatBlocks)
      .where(and(eq(chatBlocks.userId, userId), eq(chatBlocks.blockedId, blockedId)));
  return { ...conversation, blocked };
}

export async function refuseIfBlocked(db: Database, partyIds: string[]): Promise<void> {
  const between = and(
    inArray(chatBlocks.userId, partyIds),
    inArray(chatBlocks.blockedId, partyIds),
  );
  if ((await db.$count(chatBlocks, between)) === 0) return;
  throw new ApiError(403, "blocked", {
    en: "Messages between you and this user are blocked",
    zh: "您与对方之间的消息已被屏蔽",
  });
}

/** What operators see of a reported chat: the other party, and only that party's latest messages. */
export async function reportedChat(
  { db, secret }: Services,
  conversationId: string,
  reporterId: string,
): Promise<AbuseCase["conversation"]> {
  const [sender] = await db
    .select({ userId: users.id, userName: users.displayName })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(and(eq(participants.conversationId, conversationId), ne(users.id, reporterId)));
  if (!sender) return null;
  const latest = await db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), eq(messages.senderId, sender.userId)))
    .orderBy(desc(messages.seq))
    .limit(MESSAGES_SHOWN_TO_OPERATORS);
  return { ...sender, messages: latest.reverse().map((row) => withImageUrl(secret, row)) };
}
