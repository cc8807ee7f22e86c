/** A set of hotels from any cities, which is filtered and counted 32 hotels at a time. */
import { addByCategory } from "../../market/snapshot/categories.ts";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import { bitsAt, masked, rowsOf, type Bits } from "./bits.ts";
import type { NumberColumn, CategoryColumn, FlagColumn } from "./columns.ts";
import { quantileOf, type ChosenValues, type Quantile } from "./quantile.ts";

/** Positions in one of a snapshot's lists of hotels, ascending. */
export interface HotelRows {
  among: Hotel[];
  rows: number[];
}

export interface Sum {
  total: number;
  /** How many values were added. */
  known: number;
}

interface Part {
  among: Hotel[];
  chosen: Bits;
  /** The same as positions, once they have been asked for. */
  rows: number[] | null;
}

const rowsIn = (part: Part): number[] => (part.rows ??= rowsOf(part.chosen));

export class HotelSet {
  readonly size: number = 0;

  private constructor(private readonly parts: Part[]) {
    for (const { chosen } of parts) this.size += chosen.count;
  }

  static of(lists: HotelRows[]): HotelSet {
    const parts: Part[] = [];
    for (const { among, rows } of lists) {
      if (rows.length > 0) parts.push({ among, chosen: bitsAt(rows, among.length), rows });
    }
    return new HotelSet(parts);
  }

  private narrowed(narrow: (part: Part) => Bits): HotelSet {
    const parts: Part[] = [];
    for (const part of this.parts)
      parts.push({ among: part.among, chosen: narrow(part), rows: null });
    return new HotelSet(parts);
  }

  where(column: FlagColumn): HotelSet {
    return this.narrowed(({ among, chosen }) => masked(chosen, column(among).yes));
  }

  whereNot(column: FlagColumn): HotelSet {
    return this.narrowed(({ among, chosen }) => masked(chosen, column(among).no));
  }

  whereKnown(column: NumberColumn): HotelSet {
    return this.narrowed(({ among, chosen }) => masked(chosen, column(among).known));
  }

  /** The two sets must draw on different lists. */
  plus(other: HotelSet): HotelSet {
    return new HotelSet(this.parts.concat(other.parts));
  }

  minus(other: HotelSet): HotelSet {
    return this.narrowed(({ among, chosen }) => {
      const taken = other.parts.find((part) => part.among === among);
      return taken ? masked(chosen, taken.chosen.words, -1) : chosen;
    });
  }

  has(hotel: Hotel): boolean {
    const { row } = hotel;
    for (const { among, chosen } of this.parts) {
      if (row < among.length && among[row] === hotel)
        return (chosen.words[row >> 5] & (1 << row)) !== 0;
    }
    return false;
  }

  byList(): HotelRows[] {
    return this.parts.map((part) => ({ among: part.among, rows: rowsIn(part) }));
  }

  sum(column: NumberColumn): Sum {
    let total = 0;
    let known = 0;
    for (const part of this.parts) {
      const { values } = column(part.among);
      const rows = rowsIn(part);
      for (let at = 0; at < rows.length; at++) {
        if (!(values[rows[at]] >= 0)) continue;
        total += values[rows[at]];
        known++;
      }
    }
    return { total, known };
  }

  quantile(column: NumberColumn, fraction: number): Quantile {
    const lists: ChosenValues[] = [];
    for (const part of this.parts) lists.push({ ranking: column(part.among), chosen: part.chosen });
    return quantileOf(lists, fraction);
  }

  /** Each group's sum of `weight`, or its number of hotels. Groups that come to 0 are left out. */
  totalsBy(column: CategoryColumn, weight?: NumberColumn): Map<string, number> {
    const totals = new Map<string, number>();
    for (const part of this.parts) {
      addByCategory(totals, column(part.among), rowsIn(part), weight?.(part.among).values);
    }
    return totals;
  }
}
