import type { Feature } from "../../http/services.ts";
import { conversationRoutes } from "./conversations.routes.ts";
import { leaveConversations } from "./conversations.service.ts";

export const conversationsFeature = {
  routes: conversationRoutes,
  eraseUser: leaveConversations,
} satisfies Feature;
