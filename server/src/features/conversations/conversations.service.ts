/** How conversations begin and end. */
import type { Subject } from "@hotel-invest/common/conversations";
import { and, eq, inArray, ne, notExists, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { ApiError, notFound } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { conversations, participants } from "./conversations.table.ts";
import { findSubjects } from "./subjects.ts";

const DAILY_CHATS: Limit = {
  name: "chats",
  max: 100,
  per: "day",
  wording: { en: "You can start 100 chats a day", zh: "每天最多发起 100 个会话" },
};

async function findConversation(
  db: Database,
  enquirerId: string,
  subject: Subject,
): Promise<string | undefined> {
  const [existing] = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.enquirerId, enquirerId),
        eq(conversations.subjectType, subject.subjectType),
        eq(conversations.subjectId, subject.subjectId),
      ),
    );
  return existing?.id;
}

/** The subject's owner and title, if `enquirerId` may ask about it now. */
export async function requireOpenSubject(
  db: Database,
  enquirerId: string,
  subject: Subject,
): Promise<{ ownerId: string; title: string }> {
  const [facts] = (await findSubjects(db, [subject])).values();
  if (facts?.ownerId === enquirerId) {
    throw new ApiError(422, "own_subject", {
      en: "You can't chat with yourself",
      zh: "不能与自己对话",
    });
  }
  if (facts?.state !== "live") throw notFound();
  return facts;
}

/** The id of the enquirer's one conversation about `subject`. Call it in a transaction. */
export async function openConversation(
  tx: Database,
  enquirerId: string,
  subject: Subject,
): Promise<string> {
  const existing = await findConversation(tx, enquirerId, subject);
  if (existing) return existing;
  const { ownerId, title } = await requireOpenSubject(tx, enquirerId, subject);
  const [started] = await tx
    .insert(conversations)
    .values({ ...subject, subjectTitle: title, enquirerId })
    .onConflictDoNothing()
    .returning({ conversationId: conversations.id });
  // A twin request got there first, and has committed by now.
  if (!started) return openConversation(tx, enquirerId, subject);
  await countUse(tx, DAILY_CHATS, enquirerId);
  await tx.insert(participants).values([
    { ...started, userId: enquirerId, listed: true },
    { ...started, userId: ownerId, listed: false },
  ]);
  return started.conversationId;
}

/** The user's messages go by cascade. The other party keeps their own, and nothing else. */
export async function leaveConversations(tx: Database, userId: string): Promise<void> {
  const joined = tx
    .select({ id: participants.conversationId })
    .from(participants)
    .where(eq(participants.userId, userId));
  const isTheirs = inArray(conversations.id, joined);
  const seenByOther = tx
    .select()
    .from(participants)
    .where(
      and(
        eq(participants.conversationId, conversations.id),
        ne(participants.userId, userId),
        participants.listed,
      ),
    );
  await tx
    .update(conversations)
    .set({
      subjectTitle: sql`case when ${conversations.enquirerId} = ${userId} then subject_title end`,
    })
    .where(isTheirs);
  await tx
    .update(participants)
    .set({ unread: 0 })
    .where(inArray(participants.conversationId, joined));
  await tx.delete(conversations).where(and(isTheirs, notExists(seenByOther)));
}
