/** A set of hotels from any cities, which is filtered and counted 32 hotels at a time. */
import { addByCategory } from "../../market/snapshot/categories.ts";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import { bitsAt, countOf, masked, rowsOf, wordAt, type Bits } from "./bits.ts";
import type { Gauge, Grouping, Trait } from "./columns.ts";
import { quantileOf, searchIn, type Quantile, type Search } from "./quantile.ts";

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

export class HotelSet {
  readonly size: number;
  private searches?: Search[];

  /** Side by side: each list, and which of its hotels are in. */
  private constructor(
    private readonly lists: Hotel[][],
    private readonly chosen: Bits[],
  ) {
    this.size = chosen.reduce((size, bits) => size + countOf(bits), 0);
  }

  static of(parts: HotelRows[]): HotelSet {
    const held = parts.filter(({ rows }) => rows.length > 0);
    return new HotelSet(
      held.map(({ among }) => among),
      held.map(({ rows }) => bitsAt(rows)),
    );
  }

  private within(maskOf: (hotels: Hotel[]) => Int32Array): HotelSet {
    const kept = this.chosen.map((bits, list) => masked(bits, maskOf(this.lists[list])));
    return new HotelSet(this.lists, kept);
  }

  where(trait: Trait): HotelSet {
    return this.within((hotels) => trait(hotels).yes);
  }

  whereNot(trait: Trait): HotelSet {
    return this.within((hotels) => trait(hotels).no);
  }

  whereKnown(gauge: Gauge): HotelSet {
    return this.within((hotels) => gauge(hotels).bits);
  }

  /** The two sets must draw on different lists. */
  plus(other: HotelSet): HotelSet {
    return new HotelSet([...this.lists, ...other.lists], [...this.chosen, ...other.chosen]);
  }

  minus(other: HotelSet): HotelSet {
    const kept = this.chosen.map(({ from, words }, list) => {
      const taken = other.chosen[other.lists.indexOf(this.lists[list])];
      return {
        from,
        words: words.map((word, at) => word & ~(taken ? wordAt(taken, from + at) : 0)),
      };
    });
    return new HotelSet(this.lists, kept);
  }

  /** Only open hotels are found, since only their `row` is their position in a list. */
  has(hotel: Hotel): boolean {
    const { row } = hotel;
    for (let list = 0; list < this.lists.length; list++) {
      if (row < this.lists[list].length && this.lists[list][row] === hotel)
        return (wordAt(this.chosen[list], row >> 5) & (1 << row)) !== 0;
    }
    return false;
  }

  parts(): HotelRows[] {
    return this.lists.map((among, list) => ({ among, rows: rowsOf(this.chosen[list]).slice() }));
  }

  sum(gauge: Gauge): Sum {
    let total = 0;
    let known = 0;
    for (let list = 0; list < this.lists.length; list++) {
      const { values, bits } = gauge(this.lists[list]);
      const rows = rowsOf(masked(this.chosen[list], bits));
      for (let at = 0; at < rows.length; at++) total += values[rows[at]];
      known += rows.length;
    }
    return { total, known };
  }

  quantile(gauge: Gauge, fraction: number): Quantile {
    this.searches ??= this.chosen.map(searchIn);
    return quantileOf(this.searches, this.lists.map(gauge), fraction);
  }

  /** Each group's sum of `weight`, or its number of hotels. Groups that come to 0 are left out. */
  totalsBy(grouping: Grouping, weight?: Gauge): Map<string, number> {
    const totals = new Map<string, number>();
    this.lists.forEach((hotels, list) =>
      addByCategory(totals, grouping(hotels), rowsOf(this.chosen[list]), weight?.(hotels).values),
    );
    return totals;
  }
}
