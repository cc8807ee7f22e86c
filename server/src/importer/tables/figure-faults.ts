/** Figures that read well but can't be what they seem. Once in a released sum, they would stay. */
import { type Month, monthAt, yearOf } from "@hotel-invest/common";
import { COST_CATEGORIES } from "@hotel-invest/common/market";
import { Fault } from "../cells/cell.ts";

const MONTH_NOT_OVER = new Fault(
  "has not ended in China, so its totals are partial; import them once it has. Until then, a row may give only prices",
  "该月尚未结束，数据不完整，请在月底之后导入；此前只能导入价格",
  "month",
);
const YEAR_NOT_OVER = new Fault(
  "has not ended in China, so its guests are those of part of a year; import them once it has",
  "该年尚未结束，客源数据不完整，请在年底之后导入",
  "year",
);

const hasEnded = (month: Month): boolean => month < monthAt(new Date());

export const guestYearFault = (year: number): Fault | undefined =>
  year < yearOf(monthAt(new Date())) ? undefined : YEAR_NOT_OVER;

/** Outside these, revenue is in another unit than its header says. */
const NIGHT_CENTS = { min: 5_00, max: 20_000_00 };
const MONTH_CENTS = { min: 500_00, max: 200_000_000_00 };

/** The figure may be in 万, with the unit left out. */
export const lostUnit = (en: string, zh: string, field?: string, unit = "万元"): Fault =>
  new Fault(
    `${en}; if it is in 万, end the header with (${unit})`,
    `${zh}；若单位是万，请在表头注明“(${unit})”`,
    field,
  );
const strayUnit = (en: string, zh: string, field: string): Fault =>
  new Fault(
    `${en}; if it is in yuan, take the unit, such as (万元), out of the header`,
    `${zh}；若单位是元，请删去表头中的“(万元)”等单位`,
    field,
  );

const REVENUE_FAULTS = {
  noRevenue: new Fault("is needed beside nights sold", "须与已售间夜一并填写", "roomRevenue"),
  noNights: new Fault("is needed beside room revenue", "须与客房收入一并填写", "sold"),
  tooLittle: lostUnit("comes to under ¥5 a night", "折合每间夜不足 5 元", "roomRevenue"),
  tooMuch: strayUnit("comes to over ¥20,000 a night", "折合每间夜超过 2 万元", "roomRevenue"),
};

/** What adds up over a month, unlike a price. */
const MONTH_TOTALS = ["sold", "roomRevenue", "available", "hourlySold", "newReviews"] as const;

type MonthFigures = { month: Month } & Partial<Record<(typeof MONTH_TOTALS)[number], number>>;

export function monthFault(values: MonthFigures): Fault | undefined {
  const { month, sold, roomRevenue, hourlySold = 0 } = values;
  const hasTotals = MONTH_TOTALS.some((total) => values[total] !== undefined);
  if (hasTotals && !hasEnded(month)) return MONTH_NOT_OVER;
  if (sold === undefined) return roomRevenue === undefined ? undefined : REVENUE_FAULTS.noNights;
  if (roomRevenue === undefined) return REVENUE_FAULTS.noRevenue;
  if (roomRevenue < sold * NIGHT_CENTS.min) return REVENUE_FAULTS.tooLittle;
  const most = Math.max(sold + hourlySold, 1) * NIGHT_CENTS.max;
  return roomRevenue > most ? REVENUE_FAULTS.tooMuch : undefined;
}

const COST_FAULTS = {
  tooLittle: lostUnit("is under ¥500", "不足 500 元", "revenue"),
  tooMuch: strayUnit("is too much for this hotel's month", "远超该酒店一个月的合理金额", "revenue"),
  aShare: new Fault("is under ¥1; give the amount, not its share", "不足 1 元；请填金额而非占比"),
  tooSmall: lostUnit(
    "is under a thousandth of revenue; give the amount, not a percentage",
    "不足收入的千分之一；请填写金额而不是百分比",
  ),
};

/** A cost may be many times the revenue of a month that the hotel was shut, but not above this. */
const IDLE_COST_CENTS = 5_000_000_00;

/** Unlike the others, these are never a trifle. */
const MAIN_COSTS = new Set(["rent", "staff", "energy"]);

type Costs = { month: Month; revenue: number } & Partial<
  Record<(typeof COST_CATEGORIES)[number], number>
>;

export function costFault(values: Costs): Fault | undefined {
  const { month, revenue } = values;
  if (!hasEnded(month)) return MONTH_NOT_OVER;
  if (revenue > 0 && revenue < MONTH_CENTS.min) return COST_FAULTS.tooLittle;
  if (revenue > MONTH_CENTS.max) return COST_FAULTS.tooMuch;
  for (const category of COST_CATEGORIES) {
    const cost = values[category] ?? 0;
    if (cost > 0 && cost < 100) return COST_FAULTS.aShare.blaming(category);
    if (cost > 0 && cost < revenue / 1000 && MAIN_COSTS.has(category)) {
      return COST_FAULTS.tooSmall.blaming(category);
    }
    if (cost > Math.max(revenue * 10, IDLE_COST_CENTS))
      return COST_FAULTS.tooMuch.blaming(category);
  }
  return undefined;
}
