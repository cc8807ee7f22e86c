import type { Feature } from "../../http/services.ts";
import { eventRoutes } from "./events.routes.ts";
import { loadSampleEvents } from "./events.sample.ts";
import { noticeRoutes } from "./notices.routes.ts";
import { seatRoutes } from "./seats.routes.ts";
import { freeSeatsOf } from "./seats.service.ts";

export const eventsFeature = {
  routes: [...eventRoutes, ...seatRoutes, ...noticeRoutes],
  loadSample: loadSampleEvents,
  eraseUser: freeSeatsOf,
} satisfies Feature;
