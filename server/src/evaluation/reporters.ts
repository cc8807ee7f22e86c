/** Who stands behind a block's released sums. */
import type { Month } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import type { Block, Hotel } from "../market/snapshot/snapshot.ts";
import type { Area } from "./area.ts";
import type { Window } from "./windows.ts";

/** One bit for each seat that reported; 0 if the month isn't released. */
export const seatsIn = ({ history, row }: Block, month: Month): number =>
  Math.max(0, history.reporters.at(row, month));

export const hotelsAt = (block: Block, seats: number): (Hotel | undefined)[] =>
  block.members.filter((_, seat) => seats & (1 << seat));

/** The hotels that are in any released month of the window. */
export function reportersIn(blocks: Block[], { first, last }: Window): (Hotel | undefined)[] {
  const reporters: (Hotel | undefined)[] = [];
  for (const block of blocks) {
    let seats = 0;
    for (let month = first; month <= last; month++) seats |= seatsIn(block, month);
    reporters.push(...hotelsAt(block, seats));
  }
  return reporters;
}

/** Why there are no results: none were imported, or too few hotels here share theirs. */
export const unreleased = ({ city }: Area): Reading =>
  blank(city.knows.results ? "confidential" : "no_data");
