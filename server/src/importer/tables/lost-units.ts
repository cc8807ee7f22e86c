/** Figures so small that they can only be in 万, with the unit left out of the header. */
import type { PlaceKind } from "@hotel-invest/common/market";
import type { Fault } from "../cells/cell.ts";
import { lostUnit } from "./figure-faults.ts";

/** In 万 no district passes 1,100, and in 2020 the smallest ordinary one had 8,454 people. */
const MIN_RESIDENTS = 2000;
/** Development zones and 三沙's reefs, of which the smallest had 145. */
const SPARSE_DISTRICT = /^4603|7\d$/;
const MIN_SPARSE_RESIDENTS = 100;

/** In 万 m² the largest of these buildings is about 150. */
const MIN_FLOOR_AREA = 200;
const SIZED_BY_AREA: PlaceKind[] = ["mall", "office", "convention"];

const TOO_FEW = lostUnit("is too few for a whole district", "人数太少", "residents", "万人");
const TOO_SMALL = lostUnit("is too few m² for such a building", "面积太小", "size", "万平方米");

export function districtFault(code: string, residents?: number): Fault | undefined {
  const floor = SPARSE_DISTRICT.test(code) ? MIN_SPARSE_RESIDENTS : MIN_RESIDENTS;
  return residents && residents < floor ? TOO_FEW : undefined;
}

export const placeFault = (kind: PlaceKind, size?: number): Fault | undefined =>
  size && size < MIN_FLOOR_AREA && SIZED_BY_AREA.includes(kind) ? TOO_SMALL : undefined;
