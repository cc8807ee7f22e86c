import { z } from "zod";
import type { Wording } from "./wording.ts";

/** From cheapest to dearest. */
export const TIERS = ["economy", "midscale", "upscale", "luxury"] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

export const TIER_NAMES: Record<Tier, Wording> = {
  economy: { en: "Economy", zh: "经济型" },
  midscale: { en: "Midscale", zh: "中档" },
  upscale: { en: "Upscale", zh: "高档" },
  luxury: { en: "Luxury", zh: "豪华" },
};

export const byTier = <Value>(make: (tier: Tier, rank: number) => Value): Record<Tier, Value> =>
  Object.fromEntries(TIERS.map((tier, rank) => [tier, make(tier, rank)])) as Record<Tier, Value>;
