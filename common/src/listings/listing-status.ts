import type { Wording } from "../wording.ts";

export const LISTING_STATUSES = [
  "draft",
  "pending",
  "live",
  "rejected",
  "withdrawn",
  "closed",
] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const LISTING_STATUS_NAMES: Record<ListingStatus, Wording> = {
  draft: { en: "Draft", zh: "草稿" },
  pending: { en: "Pending", zh: "审核中" },
  live: { en: "Live", zh: "展示中" },
  rejected: { en: "Rejected", zh: "未通过" },
  withdrawn: { en: "Withdrawn", zh: "已下架" },
  closed: { en: "Closed", zh: "已关闭" },
};

/** What an owner may ask for. Only an operator makes a listing live or rejected. */
export type OwnerStatus = Exclude<ListingStatus, "live" | "rejected">;

const OWNER_MOVES: Record<ListingStatus, OwnerStatus[]> = {
  draft: ["draft", "pending"],
  pending: ["draft", "pending", "withdrawn", "closed"],
  live: ["pending", "withdrawn", "closed"],
  rejected: ["draft", "pending", "closed"],
  withdrawn: ["draft", "pending", "withdrawn", "closed"],
  closed: [],
};

export const ownerMayMove = (from: ListingStatus, to: OwnerStatus): boolean =>
  OWNER_MOVES[from].includes(to);

/** Where an edit that names no status leaves a listing. */
export const statusAfterEdit = (status: ListingStatus): OwnerStatus =>
  status === "live" || status === "rejected" ? "pending" : status;
