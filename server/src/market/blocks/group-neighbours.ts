/**
 * Splits one city's hotels of one tier into compact groups of 5 to 9. The reach widens in steps. At
 * each, the tightest fives form first, and then lone hotels join a group close by. So hotels of
 * different towns share a group only when none of them has one near.
 */
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from "@hotel-invest/common";
import Flatbush from "flatbush";
import { sum } from "../../statistics.ts";

export const MIN_BLOCK_HOTELS = 5;
const REACHES_KM = [1, 2, 5, 15, Infinity];
/** A joiner from farther off would put a tight group beyond the small circles that can use it. */
export const JOIN_KM = 3;
export const joiningReachKm = (spreadKm: number): number => Math.max(JOIN_KM, 2 * spreadKm);

/** On a plane, in km. */
interface Spot {
  x: number;
  y: number;
}
type Member<Hotel> = Spot & { hotel: Hotel };
type Group<Hotel> = Spot & { members: Member<Hotel>[]; spread: number };

const between = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y);
export const mean = (values: number[]): number => sum(values) / values.length;

function indexOf(spots: Spot[]): Flatbush {
  const index = new Flatbush(spots.length);
  for (const { x, y } of spots) index.add(x, y, x, y);
  index.finish();
  return index;
}

function groupOf<Hotel>(members: Member<Hotel>[]): Group<Hotel> {
  const centre = { x: mean(members.map(({ x }) => x)), y: mean(members.map(({ y }) => y)) };
  const spread = Math.max(...members.map((member) => between(member, centre)));
  return { ...centre, members, spread };
}

/** Takes fives out of `free`, tightest first. One that lost a member to another waits a round. */
function takeFives<Hotel>(free: Set<Member<Hotel>>, reach: number): Group<Hotel>[] {
  if (free.size < MIN_BLOCK_HOTELS) return [];
  const spots = [...free];
  const index = indexOf(spots);
  function around(seed: Member<Hotel>): { five: Member<Hotel>[]; radius: number } {
    const five = index
      .neighbors(seed.x, seed.y, MIN_BLOCK_HOTELS, reach, (at) => free.has(spots[at]))
      .map((at) => spots[at]);
    const last = five[MIN_BLOCK_HOTELS - 1];
    return { five, radius: last ? between(seed, last) : Infinity };
  }
  const seeds = spots
    .map((seed) => ({ seed, radius: around(seed).radius }))
    .filter(({ radius }) => radius < Infinity)
    .sort((a, b) => a.radius - b.radius);
  const groups: Group<Hotel>[] = [];
  for (const { seed, radius } of seeds) {
    const now = free.has(seed) && around(seed);
    if (!now || now.radius > radius) continue;
    for (const member of now.five) free.delete(member);
    groups.push(groupOf(now.five));
  }
  return groups.length > 0 ? [...groups, ...takeFives(free, reach)] : [];
}

function joinNearest<Hotel>(free: Set<Member<Hotel>>, groups: Group<Hotel>[], reach: number): void {
  if (groups.length === 0) return;
  const index = indexOf(groups);
  for (const member of free) {
    const group: Group<Hotel> | undefined =
      groups[index.neighbors(member.x, member.y, 1, reach)[0]];
    if (!group || between(member, group) > joiningReachKm(group.spread)) continue;
    group.members.push(member);
    free.delete(member);
  }
}

/** Halves a group that has grown to ten or more, across its longer side. */
function halve<Hotel>(members: Member<Hotel>[]): Member<Hotel>[][] {
  if (members.length < 2 * MIN_BLOCK_HOTELS) return [members];
  const extent = (axis: keyof Spot): number =>
    Math.max(...members.map((spot) => spot[axis])) - Math.min(...members.map((spot) => spot[axis]));
  const axis = extent("x") > extent("y") ? "x" : "y";
  const sorted = [...members].sort((a, b) => a[axis] - b[axis]);
  const half = Math.floor(sorted.length / 2);
  return [...halve(sorted.slice(0, half)), ...halve(sorted.slice(half))];
}

/** The same groups in any order of `hotels`. Hotels that fit none are left out. */
export function groupNeighbours<Hotel extends Point & { name: string }>(
  hotels: Hotel[],
): Hotel[][] {
  if (hotels.length < MIN_BLOCK_HOTELS) return [];
  const ordered = [...hotels].sort(
    (a, b) => a.lat - b.lat || a.lng - b.lng || (a.name < b.name ? -1 : 1),
  );
  const kmPerLng =
    KM_PER_DEGREE * Math.cos(mean(ordered.map(({ lat }) => lat)) * RADIANS_PER_DEGREE);
  const free = new Set(
    ordered.map((hotel) => ({ hotel, x: hotel.lng * kmPerLng, y: hotel.lat * KM_PER_DEGREE })),
  );
  let groups: Group<Hotel>[] = [];
  for (const reach of REACHES_KM) {
    groups = groups.concat(takeFives(free, reach));
    joinNearest(free, groups, reach);
  }
  return groups
    .flatMap(({ members }) => halve(members))
    .map((members) => members.map(({ hotel }) => hotel));
}
