/** What a sum of money can open, on the default deal. */
import type { Listing } from "../listings/index.ts";
import type { Tier } from "../tiers.ts";
import type { TierScan } from "./scan.schema.ts";

/** Rules of thumb: a smaller hotel can't carry its front desk, and chains seldom sign one. */
export const FEWEST_ROOMS: Record<Tier, number> = {
  economy: 40,
  midscale: 60,
  upscale: 100,
  luxury: 150,
};

/** A deposit of three months, and three months paid ahead. */
const MONTHS_DOWN = 6;

/** At the rent that the top band bears, since that is where one would look. */
export function cashPerRoom({ outlayPerRoomCents, sqmPerRoom, breaksCents }: TierScan): number {
  const monthlyRent = (Math.max(0, ...breaksCents) * sqmPerRoom * 365) / 12;
  return outlayPerRoomCents + MONTHS_DOWN * monthlyRent;
}

/** In fives. Null if the budget is too small for the tier. */
export function roomsWithin(budgetCents: number, tier: Tier, scan: TierScan): number | null {
  const rooms = 5 * Math.floor(budgetCents / cashPerRoom(scan) / 5);
  return rooms >= FEWEST_ROOMS[tier] ? rooms : null;
}

type Offer = Pick<Listing, "type" | "rooms" | "priceCents" | "monthlyRentCents">;

/** A transfer's price, or a lease's fit-out in the tier, with the rent that is paid down. */
export function cashToTake(offer: Offer, { outlayPerRoomCents }: TierScan): number {
  const outlay =
    offer.type === "transfer" ? (offer.priceCents ?? 0) : (offer.rooms ?? 0) * outlayPerRoomCents;
  return outlay + MONTHS_DOWN * (offer.monthlyRentCents ?? 0);
}
