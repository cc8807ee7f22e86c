/** How wrong a plan can afford to be. */
import { paybackMonth } from "./cash.ts";
import { targetOf } from "./target.ts";
import type { LeaseTerms } from "./terms.ts";

const ADR_SHIFTS = [-0.2, -0.1, 0, 0.1, 0.2];
const OCCUPANCY_SHIFTS = [0.1, 0.05, 0, -0.05, -0.1, -0.15];

export interface GridCell {
  walkAwayRent: number | null;
  /** Null with no rent. Only a takeover shows it. */
  highestPrice: number | null;
  /** Null with no rent, or if the lease ends first. */
  paybackMonth: number | null;
  /** Whether the money is back by the target: at the rent, or with none given, at any rent. */
  onTarget: boolean;
  isPlan: boolean;
}

export interface Grid {
  adrsCents: number[];
  rows: { occupancy: number; cells: GridCell[] }[];
}

function gridCell(terms: LeaseTerms, yearlyRentCents: number | null, isPlan: boolean): GridCell {
  const target = targetOf(terms);
  const walkAwayRent = target.highestRent(terms);
  const hasRent = yearlyRentCents !== null;
  return {
    walkAwayRent,
    highestPrice: hasRent ? target.highestPrice(terms, yearlyRentCents) : null,
    paybackMonth: hasRent ? paybackMonth(terms, yearlyRentCents) : null,
    onTarget: hasRent ? target.isMet(terms, yearlyRentCents) : walkAwayRent !== null,
    isPlan,
  };
}

/** The plan at other ADRs (across) and occupancies (down). Impossible occupancies are left out. */
export function sensitivityGrid(terms: LeaseTerms, yearlyRentCents: number | null): Grid {
  const adrsCents = ADR_SHIFTS.map((shift) => Math.round(terms.adrCents * (1 + shift)));
  const rows = OCCUPANCY_SHIFTS.flatMap((shift) => {
    const occupancy = terms.occupancy + shift;
    if (occupancy < 0 || occupancy > 1 + Number.EPSILON) return [];
    const cells = adrsCents.map((adrCents, column) =>
      gridCell({ ...terms, occupancy, adrCents }, yearlyRentCents, !shift && !ADR_SHIFTS[column]),
    );
    return [{ occupancy, cells }];
  });
  return { adrsCents, rows };
}
