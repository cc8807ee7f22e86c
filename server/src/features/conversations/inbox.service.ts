/** Conversations as one of their two parties sees them. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { Conversation } from "@hotel-invest/common/conversations";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { found } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { conversations, participants } from "./conversations.table.ts";
import { findSubjects } from "./subjects.ts";

const peer = sql<{ id: string; name: string; unread: number } | null>`(
  select json_build_object('id', users.id, 'name', users.display_name, 'unread', other.unread)
  from participants other join users on users.id = other.user_id
  where other.conversation_id = ${conversations.id} and other.user_id <> ${participants.userId})`;

const lastMessage = sql<Conversation["lastMessage"]>`(
  select json_build_object('text', left(messages.text, 80)) from messages
  where messages.conversation_id = ${conversations.id} order by seq desc limit 1)`;

const blocked = sql<boolean>`exists (
  select from chat_blocks join participants other on other.user_id = chat_blocks.blocked_id
  where other.conversation_id = ${conversations.id} and chat_blocks.user_id = ${participants.userId})`;

function selectSides(db: Database) {
  const { lastMessageAt, unread } = participants;
  return db
    .select({
      ...getTableColumns(conversations),
      lastMessageAt,
      unread,
      peer,
      lastMessage,
      blocked,
    })
    .from(participants)
    .innerJoin(conversations, eq(conversations.id, participants.conversationId));
}

async function describe(
  db: Database,
  userId: string,
  sides: Awaited<ReturnType<typeof selectSides>>,
): Promise<Conversation[]> {
  const subjects = await findSubjects(db, sides);
  return sides.map((side) => {
    const subject = subjects.get(side.subjectId);
    return {
      ...side,
      participantIds: side.peer ? [userId, side.peer.id] : [userId],
      peerName: side.peer?.name ?? null,
      subjectTitle: subject?.state === "live" ? subject.title : side.subjectTitle,
      subjectState: subject?.state ?? "gone",
      unread: { [userId]: side.unread, ...(side.peer && { [side.peer.id]: side.peer.unread }) },
    };
  });
}

export async function listConversations(
  db: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const sortKey = { lastMessageAt: participants.lastMessageAt, id: participants.conversationId };
  const page = await paginate(
    query,
    sortKey,
    "desc",
    selectSides(db),
    and(eq(participants.userId, userId), eq(participants.listed, true)),
  );
  return { ...page, items: await describe(db, userId, page.items) };
}

export async function readConversation(
  db: Database,
  userId: string,
  id: string,
): Promise<Conversation> {
  const own = and(eq(participants.userId, userId), eq(conversations.id, id));
  const [conversation] = await describe(db, userId, await selectSides(db).where(own));
  return found(conversation);
}

export async function countUnread(db: Database, userId: string): Promise<number> {
  const [{ total }] = await db
    .select({ total: sql<number>`coalesce(sum(${participants.unread}), 0)` })
    .from(participants)
    .where(eq(participants.userId, userId));
  return total;
}
