import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  blockSchema,
  conversationSchema,
  messageInputSchema,
  messageQuerySchema,
  messageSchema,
  readMarkSchema,
  subjectSchema,
  unreadTotalSchema,
} from "@hotel-invest/common/conversations";
import { route } from "../../http/route.ts";
import { setBlocked } from "./blocking.service.ts";
import { openConversation } from "./conversations.service.ts";
import { countUnread, listConversations, readConversation } from "./inbox.service.ts";
import { withImageUrl } from "./message-view.ts";
import { appendMessage, listMessages, markRead } from "./messages.service.ts";

const asParty = { access: "user", params: idParamsSchema } as const;

export const conversationRoutes = [
  route(
    {
      method: "post",
      path: "/conversations",
      summary: "The caller's conversation about a listing or mall item, begun if need be",
      access: "user",
      body: subjectSchema,
      reply: conversationSchema,
      status: 201,
    },
    async ({ body, user }, { db }) =>
      readConversation(
        db,
        user.id,
        await db.transaction((tx) => openConversation(tx, user.id, body)),
      ),
  ),
  route(
    {
      method: "get",
      path: "/conversations",
      summary: "Own conversations, latest first",
      access: "user",
      query: pageQuerySchema,
      reply: pageSchema(conversationSchema),
    },
    ({ query, user }, { db }) => listConversations(db, user.id, query),
  ),
  route(
    {
      method: "get",
      path: "/me/unread",
      summary: "Unread messages in all conversations",
      access: "user",
      reply: unreadTotalSchema,
    },
    async ({ user }, { db }) => ({ total: await countUnread(db, user.id) }),
  ),
  route(
    {
      ...asParty,
      method: "get",
      path: "/conversations/:id",
      summary: "An own conversation",
      reply: conversationSchema,
    },
    ({ params, user }, { db }) => readConversation(db, user.id, params.id),
  ),
  route(
    {
      ...asParty,
      method: "get",
      path: "/conversations/:id/messages",
      summary: "Messages after a seq, oldest first",
      query: messageQuerySchema,
      reply: pageSchema(messageSchema),
    },
    ({ params, query, user }, services) =>
      listMessages(services, { conversationId: params.id, userId: user.id }, query),
  ),
  route(
    {
      ...asParty,
      method: "post",
      path: "/conversations/:id/messages",
      summary: "Send text or an uploaded image, once for each clientId",
      body: messageInputSchema,
      reply: messageSchema,
      status: 201,
    },
    async ({ params, body, user }, { db, secret }) => {
      const side = { conversationId: params.id, userId: user.id };
      return withImageUrl(secret, await db.transaction((tx) => appendMessage(tx, side, body)));
    },
  ),
  route(
    {
      ...asParty,
      method: "post",
      path: "/conversations/:id/read",
      summary: "Mark messages up to a seq as read",
      body: readMarkSchema,
    },
    ({ params, body, user }, { db }) =>
      markRead(db, { conversationId: params.id, userId: user.id }, body.seq),
  ),
  route(
    {
      ...asParty,
      method: "put",
      path: "/conversations/:id/block",
      summary: "Block or unblock the other party, in every conversation with them",
      body: blockSchema,
      reply: conversationSchema,
    },
    ({ params, body, user }, { db }) => setBlocked(db, user.id, params.id, body.blocked),
  ),
];
