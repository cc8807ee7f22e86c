import type { Feature } from "../../http/services.ts";
import { conversationRoutes } from "./conversations.routes.ts";
import { leaveConversations } from "./conversations.service.ts";
import { quoteRoutes } from "./quotes.routes.ts";
import { loadSampleEnquiries } from "./quotes.sample.ts";

export const conversationsFeature = {
  routes: [...conversationRoutes, ...quoteRoutes],
  loadSample: loadSampleEnquiries,
  eraseUser: leaveConversations,
} satisfies Feature;
