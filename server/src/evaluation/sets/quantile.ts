/** An exact quantile of chosen rows from one list or several, with no sorting. */
import { valueAt } from "../../statistics.ts";
import { countIn, lowestBit, type Bits } from "./bits.ts";
import type { Ranking } from "./ranking.ts";

export interface Quantile {
  /** NaN if no value is known. */
  value: number;
  /** How many values are known. */
  n: number;
}

export interface ChosenValues {
  ranking: Ranking;
  chosen: Bits;
}

const NO_OTHERS: number[] = [];

/** How many values come before a mark: the list's chosen ones, and `others` among them. */
function countBefore({ ranking, chosen }: ChosenValues, mark: number, others = NO_OTHERS): number {
  let count = countIn(chosen, ranking.before, (mark - 1) * ranking.words);
  if (others.length === 0) return count;
  const limit = ranking.cutAt(mark);
  for (let at = 0; at < others.length; at++) count += Number(others[at] < limit);
  return count;
}

/** The last mark, short of the end, that has at most `most` values before it. */
function lastMark(
  list: ChosenValues,
  most: number,
  others = NO_OTHERS,
): { mark: number; passed: number } {
  let mark = 0;
  let passed = 0;
  for (let step = list.ranking.marks >> 1; step > 0; step >>= 1) {
    const count = countBefore(list, mark + step, others);
    if (count > most) continue;
    mark += step;
    passed = count;
  }
  return { mark, passed };
}

/** Walks the order from `from`, and gives the position of the `nth` chosen row, counting from 1. */
function walk(
  { ranking: { order }, chosen: { words } }: ChosenValues,
  from: number,
  nth: number,
): number {
  let at = from;
  for (let left = nth; left > 0; at = (at + 1) | 0) {
    const row = order[at];
    left = (left - ((words[row >> 5] >> row) & 1)) | 0;
  }
  return at - 1;
}

function valueInOne(list: ChosenValues, position: number): number {
  const { order, values } = list.ranking;
  const rank = Math.floor(position);
  const { mark, passed } = lastMark(list, rank);
  const at = walk(list, list.ranking.positionOf(mark), rank - passed + 1);
  const below = values[order[at]];
  if (rank === position) return below;
  return below + (values[order[walk(list, at + 1, 1)]] - below) * (position - rank);
}

/** Adds the chosen values that lie between two marks. */
function gather(
  found: number[],
  { ranking, chosen }: ChosenValues,
  from: number,
  to: number,
): void {
  const { before, words, values } = ranking;
  for (let at = chosen.from; at < chosen.to; at++) {
    let set = chosen.words[at] & before[(to - 1) * words + at];
    if (from > 0) set &= ~before[(from - 1) * words + at];
    for (; set !== 0; set &= (set - 1) | 0) found.push(values[(at << 5) | lowestBit(set)]);
  }
}

/** The longest list's marks cut the others' values too, and leave few to compare. */
function valueInSeveral(longest: ChosenValues, lists: ChosenValues[], position: number): number {
  const others: number[] = [];
  for (const list of lists) if (list !== longest) gather(others, list, 0, list.ranking.marks);
  const { mark, passed } = lastMark(longest, position, others);
  let end = mark + 1;
  while (countBefore(longest, end, others) <= Math.ceil(position)) end++;
  const [least, limit] = [longest.ranking.cutAt(mark), longest.ranking.cutAt(end)];
  const near = others.filter((value) => value >= least && value < limit);
  gather(near, longest, mark, end);
  return valueAt(near, position - passed);
}

export function quantileOf(lists: ChosenValues[], fraction: number): Quantile {
  let n = 0;
  let longest = lists[0];
  let most = 0;
  for (const list of lists) {
    const known = countBefore(list, list.ranking.marks);
    n += known;
    if (known <= most) continue;
    most = known;
    longest = list;
  }
  if (n === 0) return { value: NaN, n };
  const position = (n - 1) * fraction;
  if (most === n) return { value: valueInOne(longest, position), n };
  return { value: valueInSeveral(longest, lists, position), n };
}
