import { distanceKm, type Point } from "@hotel-invest/common";
import { geocodeRequestSchema, MAX_ADDRESS_LENGTH } from "@hotel-invest/common/geo";
import type { Database } from "../../db/database.ts";
import { searchOnce } from "../../search/search-once.ts";
import { NOTICES } from "../../search/search-places.ts";
import type { MarketView } from "../../market/market.ts";
import { Refusal } from "../../refusal.ts";
import { sumBy } from "../../statistics.ts";

/** Of hotels that are named after a place, the one amid the others is likeliest to be there. */
function mostCentral<Match extends Point>(matches: Match[]): Match {
  const remoteness = (match: Match): number => sumBy(matches, (other) => distanceKm(match, other));
  return matches.reduce((best, match) => (remoteness(match) < remoteness(best) ? match : best));
}

/** The best match, which it prints to stderr. It won't choose between equal matches in two cities. */
export async function findAddress(db: Database, view: MarketView, address: string): Promise<Point> {
  const request = geocodeRequestSchema.safeParse({ address });
  if (!request.success) throw new Refusal(`An address has 1 to ${MAX_ADDRESS_LENGTH} characters.`);
  const { matches, notice } = await searchOnce(db, view, request.data.address);
  if (notice) throw new Refusal(NOTICES[notice].en);
  const [first] = matches;
  if (!first)
    throw new Refusal(`Nothing matches "${address}". Try a nearby landmark, or --at LAT,LNG.`);
  const tied = matches.filter(({ rank }) => rank === first.rank);
  if (tied.some(({ cityCode }) => cityCode !== first.cityCode)) {
    const choices = tied.map(({ label, lat, lng }) => `  ${label} (--at ${lat},${lng})`);
    throw new Refusal(
      [`"${address}" is in several cities. Put the city first, or pick one:`, ...choices].join(
        "\n",
      ),
    );
  }
  const best = mostCentral(tied);
  console.error(`Found ${best.label} (${best.precision}) at ${best.lat},${best.lng}`);
  return best;
}
