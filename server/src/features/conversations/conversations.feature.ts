import type { Feature } from "../../http/services.ts";
import { photosIn } from "../uploads/uploads.service.ts";
import { conversationRoutes } from "./conversations.routes.ts";
import { leaveConversations } from "./conversations.service.ts";
import { quoteRoutes } from "./quotes.routes.ts";
import { loadSampleEnquiries } from "./quotes.sample.ts";
import { messages } from "./conversations.table.ts";

export const conversationsFeature = {
  routes: [...conversationRoutes, ...quoteRoutes],
  photosInUse: photosIn(messages.imageId, messages.senderId),
  loadSample: loadSampleEnquiries,
  eraseUser: leaveConversations,
} satisfies Feature;
