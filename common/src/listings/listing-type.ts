import type { Wording } from "../wording.ts";

export const LISTING_TYPES = ["transfer", "lease"] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const LISTING_TYPE_NAMES: Record<ListingType, Wording> = {
  transfer: { en: "Transfer", zh: "转让" },
  lease: { en: "Lease", zh: "出租" },
};
