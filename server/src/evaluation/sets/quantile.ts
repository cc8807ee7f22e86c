/** An exact quantile of chosen rows from several lists, with no sorting. */
import { countIn, type Bits } from "./bits.ts";
import type { Ranking } from "./ranking.ts";

export interface Quantile {
  /** NaN if no value is known. */
  value: number;
  /** How many values are known. */
  n: number;
}

/** The values of one list's chosen rows, lowest first, read from the front. */
export class Ascending {
  readonly length: number;
  /** How many have been read. */
  taken = 0;
  /** For each mark, how many chosen rows come before it; -1 until that is asked. */
  private readonly counts: number[] = [0];
  /** Where in the order the last walk ended, and how many chosen rows are before there. */
  private position = 0;
  private passed = 0;

  constructor(
    private readonly chosen: Bits,
    private readonly ranking: Ranking,
  ) {
    for (let mark = 1; mark <= ranking.marks; mark++) this.counts.push(-1);
    this.length = this.countBefore(ranking.marks);
  }

  private countBefore(mark: number): number {
    const { before, words } = this.ranking;
    if (this.counts[mark] < 0) this.counts[mark] = countIn(this.chosen, before, (mark - 1) * words);
    return this.counts[mark];
  }

  private lastMarkBefore(nth: number): number {
    let mark = 0;
    for (let step = this.ranking.marks >> 1; step > 0; step >>= 1) {
      if (this.countBefore(mark + step) < nth) mark += step;
    }
    return mark;
  }

  /** The nth lowest, from 1, or Infinity if there are fewer. */
  nth(nth: number): number {
    if (nth > this.length) return Infinity;
    const { order, values } = this.ranking;
    const { words } = this.chosen;
    const mark = this.lastMarkBefore(nth);
    const resumes = this.passed < nth && this.passed > this.counts[mark];
    let position = resumes ? this.position : this.ranking.positionOf(mark);
    let passed = resumes ? this.passed : this.counts[mark];
    while (passed < nth) {
      const row = order[position++];
      passed += (words[row >> 5] >> row) & 1;
    }
    this.position = position;
    this.passed = passed;
    return values[order[position - 1]];
  }
}

/** Takes the `count` lowest values that are left in the lists, and gives the highest of them. */
function take(lists: Ascending[], count: number): number {
  let highest = -Infinity;
  for (let left = count; left > 0;) {
    // The list that is lowest this far on can't have passed the value that is sought.
    const step = Math.ceil(left / lists.length);
    let leader = lists[0];
    let lowest = Infinity;
    for (const list of lists) {
      const value = list.nth(list.taken + step);
      if (value >= lowest) continue;
      lowest = value;
      leader = list;
    }
    leader.taken += step;
    left -= step;
    highest = Math.max(highest, lowest);
  }
  return highest;
}

export function quantileOf(lists: Ascending[], fraction: number): Quantile {
  let n = 0;
  for (const list of lists) n += list.length;
  if (n === 0) return { value: NaN, n };
  const position = (n - 1) * fraction;
  const below = take(lists, Math.floor(position) + 1);
  const between = position % 1;
  return { value: between === 0 ? below : below + (take(lists, 1) - below) * between, n };
}
