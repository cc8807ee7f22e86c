import type { Wording } from "../wording.ts";

export const EVENT_STATUSES = ["upcoming", "full", "ended", "cancelled"] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const EVENT_STATUS_LABELS: Record<EventStatus, Wording> = {
  upcoming: { en: "Open", zh: "报名中" },
  full: { en: "Full", zh: "已满" },
  ended: { en: "Ended", zh: "已结束" },
  cancelled: { en: "Cancelled", zh: "已取消" },
};
