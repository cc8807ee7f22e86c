import { SUBJECT_TYPES } from "@hotel-invest/common/conversations";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, randomId } from "../../db/columns.ts";
import { owned, users } from "../accounts/accounts.table.ts";

/** Whatever changes a conversation's messages or unread counts locks its row first. */
export const conversations = pgTable(
  "conversations",
  {
    ...randomId,
    subjectType: text({ enum: SUBJECT_TYPES }).notNull(),
    /** No foreign key, since a conversation outlives its subject. */
    subjectId: uuid().notNull(),
    /** As approved when the conversation began. */
    subjectTitle: text(),
    enquirerId: uuid().references(() => users.id, { onDelete: "set null" }),
    lastSeq: integer().notNull().default(0),
  },
  (table) => [uniqueIndex().on(table.enquirerId, table.subjectType, table.subjectId)],
);

export const ofConversation = {
  conversationId: uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: "cascade" }),
};

/** One party's side of a conversation. */
export const participants = pgTable(
  "participants",
  {
    ...ofConversation,
    ...owned,
    /** False for the subject's owner until there is a message to see. */
    listed: boolean().notNull(),
    readSeq: integer().notNull().default(0),
    /** The other party's messages past `readSeq`. */
    unread: integer().notNull().default(0),
    lastMessageAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId, table.lastMessageAt, table.conversationId),
  ],
);

export const messages = pgTable(
  "messages",
  {
    ...ofConversation,
    seq: integer().notNull(),
    id: uuid().notNull().defaultRandom(),
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    clientId: text().notNull(),
    text: text(),
    /** One of the sender's uploads, which last as long as their account. */
    imageId: uuid(),
    sentAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.seq] }),
    uniqueIndex().on(table.senderId, table.conversationId, table.clientId),
  ],
);

/** A block holds in every conversation between the two, and both ways. */
export const chatBlocks = pgTable(
  "chat_blocks",
  {
    ...owned,
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
