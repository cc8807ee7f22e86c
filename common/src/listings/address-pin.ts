/** What a search for a listing's address says about its pin. */
import { distanceKm, type Point } from "../coordinates.ts";
import { isRoughMatch, type PlaceMatch } from "../geo/index.ts";

/** How far from a match's centre a building at that address can plausibly be. */
const REACH_KM: Record<PlaceMatch["precision"], number> = {
  place: 5,
  town: 20,
  district: 60,
  city: 150,
};

/** The best match, if it is exact enough to place the pin unasked. */
export function certainMatch([best, ...others]: PlaceMatch[]): PlaceMatch | undefined {
  if (!best || isRoughMatch(best)) return undefined;
  const inManyCities = others.some(
    ({ name, cityCode }) => name === best.name && cityCode !== best.cityCode,
  );
  return inManyCities ? undefined : best;
}

export const isFarFromAddress = (pin: Point, matches: PlaceMatch[]): boolean =>
  matches.length > 0 &&
  matches.every((match) => distanceKm(pin, match) > REACH_KM[match.precision]);
