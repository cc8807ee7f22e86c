/** Ranks a city's built-up cells. Listings come and go, so this is done for each report. */
import { boundsAround, distanceKm, type Point } from "@hotel-invest/common";
import { numberIn } from "@hotel-invest/common/report";
import { ASKING_EVIDENCE, BEST_AREAS, type ScanArea } from "@hotel-invest/common/scan";
import { bisectLeft } from "d3-array";
import { offers, type Offer } from "../evaluation/groups/offers.ts";
import { Located } from "../market/snapshot/point-index.ts";
import { pacer } from "../pacer.ts";
import type { Candidates } from "./summarise.ts";

export type Asking = Pick<ScanArea, "askingRentCents" | "leases">;

const NOT_ASKED: Asking = { askingRentCents: null, leases: 0 };
/** More than any rent in fen, so that it outweighs every difference of rent. */
const AHEAD = 1e6;

export const pointOf = ({ lat, lng }: Candidates, at: number): Point => ({
  lat: lat[at],
  lng: lng[at],
});

/** For each candidate, the asking rent that a 3 km report there would give. */
export async function askingRents(
  candidates: Candidates,
  live: (Offer & Point)[],
): Promise<Asking[]> {
  const pace = pacer();
  const leases = new Located(live.filter(({ type }) => type === "lease"));
  const asked = Array<Asking>(candidates.lat.length).fill(NOT_ASKED);
  if (leases.items.length < ASKING_EVIDENCE.leases) return asked;
  for (let at = 0; at < asked.length; at++) {
    const near = leases.within(pointOf(candidates, at), ASKING_EVIDENCE.km);
    if (near.length < ASKING_EVIDENCE.leases) continue;
    const rent = numberIn(offers(near, near.length).market_rent);
    asked[at] = { askingRentCents: rent && Math.round(rent), leases: near.length };
    await pace();
  }
  return asked;
}

/** First a known margin, then a rent with no asking rent to meet, then a shortfall, then no rent at all. */
function scoreOf(rentCents: number, { askingRentCents }: Asking): number {
  if (askingRentCents === null) return rentCents > 0 ? rentCents : rentCents - 2 * AHEAD;
  const margin = rentCents - askingRentCents;
  return margin + (margin >= 0 ? AHEAD : -AHEAD);
}

/** Scores are kept in groups this large, so that only those struck from are searched again. */
const GROUP = 64;

/** The place of the first of the highest scores, from `from` up to but not including `to`. */
function highest(scores: Float64Array, from: number, to: number): number {
  let top = from;
  for (let at = from, topScore = -Infinity; at < Math.min(to, scores.length); at++) {
    if (scores[at] <= topScore) continue;
    top = at;
    topScore = scores[at];
  }
  return top;
}

/** The best candidate, then the best that is far enough from it, and so on. */
export function bestCandidates(
  candidates: Candidates,
  rentCents: Float32Array,
  asked: Asking[],
  count: number,
): number[] {
  const scores = new Float64Array(rentCents.length);
  for (let at = 0; at < scores.length; at++) scores[at] = scoreOf(rentCents[at], asked[at]);
  const topOf = (group: number): number => highest(scores, group * GROUP, (group + 1) * GROUP);
  const groupScores = new Float64Array(Math.ceil(scores.length / GROUP)).map(
    (_, group) => scores[topOf(group)],
  );
  const best: number[] = [];
  while (best.length < count && groupScores.some((score) => score > -Infinity)) {
    const top = topOf(highest(groupScores, 0, groupScores.length));
    best.push(top);
    const centre = pointOf(candidates, top);
    const { south, west, north, east } = boundsAround(centre, BEST_AREAS.apartKm);
    const [from, to] = [bisectLeft(candidates.lat, south), bisectLeft(candidates.lat, north)];
    for (let at = from; at < to; at++) {
      if (candidates.lng[at] < west || candidates.lng[at] > east || scores[at] === -Infinity)
        continue;
      if (distanceKm(centre, pointOf(candidates, at)) < BEST_AREAS.apartKm) scores[at] = -Infinity;
    }
    for (let group = Math.floor(from / GROUP); group * GROUP < to; group++)
      groupScores[group] = scores[topOf(group)];
  }
  return best;
}
