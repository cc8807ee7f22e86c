/** Which of the blocks that exist already a newcomer may join. */
import { distanceKm, type Point } from "@hotel-invest/common";
import { sum } from "../../statistics.ts";
import { joiningReachKm, MIN_BLOCK_HOTELS } from "./group-neighbours.ts";

/** As many as `reporters` has bits for. */
const MAX_BLOCK_HOTELS = 15;

export interface SizedHotel extends Point {
  rooms: number | null;
}

export interface StandingBlock extends Point {
  id: number;
  members: SizedHotel[];
  nextIndex: number;
}

export const spreadKm = (centre: Point, members: Point[]): number =>
  Math.max(...members.map((member) => distanceKm(centre, member)));

/** Such a hotel would keep the block's figures back in a month when few of the others report. */
function wouldDominate({ rooms }: SizedHotel, { members }: StandingBlock): boolean {
  const sizes = members.flatMap((member) => member.rooms ?? []).sort((a, b) => a - b);
  const others = MIN_BLOCK_HOTELS - 1;
  return rooms !== null && sizes.length >= others && rooms > sum(sizes.slice(0, others));
}

/** `blocks` are those of the hotel's city and tier. */
export const blockToJoin = <Block extends StandingBlock>(
  hotel: SizedHotel,
  blocks: Block[],
): Block | undefined =>
  blocks
    .filter(
      (block) =>
        block.nextIndex < MAX_BLOCK_HOTELS &&
        distanceKm(hotel, block) <= joiningReachKm(spreadKm(block, block.members)) &&
        !wouldDominate(hotel, block),
    )
    .sort((a, b) => distanceKm(hotel, a) - distanceKm(hotel, b))[0];
