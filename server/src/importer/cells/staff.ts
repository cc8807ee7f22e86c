/** A company's staff, as a head count or as the range that a registry gives. */
import { LARGE_COMPANY_STAFF, SIZE_BANDS, sizeBandOf } from "@hotel-invest/common/clients";
import { type CellReader, Fault } from "./cell.ts";
import { count } from "./numbers.ts";
import { UNITS } from "./units.ts";

const exactly = count(5_000_000);

const BANDS = SIZE_BANDS.join(", ");
const SPANS_BANDS = new Fault(
  `spans several size bands (${BANDS}), so large firms would be miscounted; give a head count such as 参保人数, empty the cell, or leave the column out`,
  `跨越多个规模档（${BANDS}），会使大型企业的统计出错；请改填具体人数（如参保人数）、清空该格，或不导入此列`,
);

const RANGES: [RegExp, (first: number, second: number) => [number, number]][] = [
  [/^(\d{1,6})[-~–—至到](\d{1,6})$/, (least, most) => [least, most]],
  [/^(\d{1,6})(?:及?以上|\+)$/, (least) => [least, Infinity]],
  [/^(?:少于|小于|不足|<)(\d{1,6})$/, (limit) => [0, limit - 1]],
  [/^(\d{1,6})以下$/, (limit) => [0, limit - 1]],
];

/** Users see only a size band, so the start of a range can stand for it if both ends share one. */
const countOrRange: CellReader<number> = (cell, exponent) => {
  const exact = exactly(cell, exponent);
  if (!(exact instanceof Fault) || exponent !== 0) return exact;
  const typed = cell.normalize("NFKC").replace(/[ ,人]/g, "");
  for (const [pattern, ends] of RANGES) {
    const match = pattern.exec(typed);
    if (!match) continue;
    const [least, most] = ends(Number(match[1]), Number(match[2]));
    if (least > most) return exact;
    if (sizeBandOf(least) === sizeBandOf(most)) return least;
    return most < LARGE_COMPANY_STAFF ? null : SPANS_BANDS;
  }
  return exact;
};

export const staffCount = Object.assign(countOrRange, { addsUp: true, units: UNITS.people });
