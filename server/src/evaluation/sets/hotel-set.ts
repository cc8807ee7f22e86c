/** A set of hotels from any cities, which is filtered and counted 32 hotels at a time. */
import { addByCategory } from "../../market/snapshot/categories.ts";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import { bitsAt, countIn, masked, rowsOf, type Bits } from "./bits.ts";
import type { Gauge, Grouping, Trait } from "./columns.ts";
import { Ascending, quantileOf, type Quantile } from "./quantile.ts";

/** Positions in one of a snapshot's lists of hotels, ascending. */
export interface HotelRows {
  among: Hotel[];
  rows: Int32Array;
}

export interface Sum {
  total: number;
  /** How many values were added. */
  known: number;
}

interface Part {
  among: Hotel[];
  chosen: Bits;
}

export class HotelSet {
  readonly size: number = 0;

  private constructor(private readonly parts: Part[]) {
    for (const { chosen } of parts) this.size += countIn(chosen, chosen.words);
  }

  static of(lists: HotelRows[]): HotelSet {
    const parts: Part[] = [];
    for (const { among, rows } of lists) {
      if (rows.length > 0) parts.push({ among, chosen: bitsAt(rows, among.length) });
    }
    return new HotelSet(parts);
  }

  private narrowed(narrow: (part: Part) => Bits): HotelSet {
    const parts: Part[] = [];
    for (const part of this.parts) parts.push({ among: part.among, chosen: narrow(part) });
    return new HotelSet(parts);
  }

  where(trait: Trait): HotelSet {
    return this.narrowed(({ among, chosen }) => masked(chosen, trait(among).yes));
  }

  whereNot(trait: Trait): HotelSet {
    return this.narrowed(({ among, chosen }) => masked(chosen, trait(among).no));
  }

  whereKnown(gauge: Gauge): HotelSet {
    return this.narrowed(({ among, chosen }) => masked(chosen, gauge(among).known));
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

  /** Only open hotels are found, since only their `row` is their position in a list. */
  has(hotel: Hotel): boolean {
    const { row } = hotel;
    for (const { among, chosen } of this.parts) {
      if (row < among.length && among[row] === hotel)
        return (chosen.words[row >> 5] & (1 << row)) !== 0;
    }
    return false;
  }

  byList(): HotelRows[] {
    return this.parts.map(({ among, chosen }) => ({ among, rows: rowsOf(chosen).slice() }));
  }

  sum(gauge: Gauge): Sum {
    let total = 0;
    let known = 0;
    for (const { among, chosen } of this.whereKnown(gauge).parts) {
      const [{ values }, rows] = [gauge(among), rowsOf(chosen)];
      for (let at = 0; at < rows.length; at++) total += values[rows[at]];
      known += rows.length;
    }
    return { total, known };
  }

  quantile(gauge: Gauge, fraction: number): Quantile {
    const lists: Ascending[] = [];
    for (const { among, chosen } of this.parts) lists.push(new Ascending(chosen, gauge(among)));
    return quantileOf(lists, fraction);
  }

  /** Each group's sum of `weight`, or its number of hotels. Groups that come to 0 are left out. */
  totalsBy(grouping: Grouping, weight?: Gauge): Map<string, number> {
    const totals = new Map<string, number>();
    for (const { among, chosen } of this.parts) {
      addByCategory(totals, grouping(among), rowsOf(chosen), weight?.(among).values);
    }
    return totals;
  }
}
