/** What the platform's own live listings ask. */
import { blank } from "@hotel-invest/common/report";
import { measured, medianOf, type Readings } from "../readings.ts";

export interface Offer {
  type: "transfer" | "lease";
  rooms: number;
  areaSqm: number;
  priceCents: number | null;
  monthlyRentCents: number | null;
}

export type OfferId = "market_rent" | "transfer_price" | "transfer_rate";

export function offers(live: Offer[], hotelCount: number): Readings<OfferId> {
  const leases = live.filter(({ type }) => type === "lease");
  const transfers = live.filter(({ type }) => type === "transfer");
  return {
    market_rent: medianOf(
      leases,
      ({ monthlyRentCents, areaSqm }) =>
        monthlyRentCents && (12 * monthlyRentCents) / areaSqm / 365,
    ),
    transfer_price: medianOf(
      transfers,
      ({ priceCents, rooms }) => priceCents && priceCents / rooms,
    ),
    // Where nobody lists at all, no transfers says more about the platform than the market.
    transfer_rate:
      live.length === 0
        ? blank("no_data")
        : measured(transfers.length / hotelCount, transfers.length),
  };
}
