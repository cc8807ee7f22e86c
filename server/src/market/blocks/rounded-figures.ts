/**
 * The only queries that turn hotels' rows into figures for users. Each gives rounded ratios and no
 * totals, because two totals that differ by one hotel would reveal it by subtraction.
 *
 * They read the temporary tables `due` (blocks' periods) and `members` (those blocks' hotels), and
 * count the rows, named `report`, that pass `counts`.
 */
import {
  type ConfidentialTable,
  COST_CATEGORIES,
  OTHER,
  SHARE_SCALE,
} from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import { costs, guests, hotelMonths } from "../market.table.ts";
import { availableNights } from "../nights-available.ts";
import { CONFIDENTIAL } from "./confidential-tables.ts";
import { MIN_BLOCK_HOTELS } from "./group-neighbours.ts";

/** Half a point. */
const SHARE_STEP = 5;
const STEPS = SHARE_SCALE / SHARE_STEP;
/** Keeps a cost beside next to no revenue within its column. */
const MAX_RATIO = 1000;

/** Stands in for a room count that nothing gives. */
export const USUAL_ROOMS = 100;
const MIN_PRICED_SHARE = 0.7;

const MIN_DIMENSION_NIGHTS = 500;
const MIN_VALUE_NIGHTS = 30;
/** Moving more of a dimension's nights than this to "other" would bend its shares. */
const MAX_MOVED_GUESTS = 0.05;

/** Either of two hotels could subtract its own part. */
const MIN_CONTRIBUTORS = 3;
const MAX_PERCENT_OF_FIGURE = 80;

const share = (part: string, whole: string): SQL =>
  sql.raw(
    `${SHARE_STEP} * floor(least(${STEPS} * (${part})::float8 / (${whole}), ${STEPS * MAX_RATIO}) + 0.5)`,
  );

/** Reporters that give 0, or next to it, hide nobody. A sum of nothing but zeros passes. */
const isSpread = (figure: string): SQL =>
  sql.raw(`(max(${figure}) = 0 or count(nullif(${figure}, 0)) >= ${MIN_CONTRIBUTORS}
    and 100::bigint * max(${figure}) <= ${MAX_PERCENT_OF_FIGURE} * sum(${figure}))`);

/**
 * Over the reporters in a group that give `figure`. Where a room count is unknown, `size` stands in
 * for them all.
 */
function hidesEachHotel(figure: string, size: string): SQL {
  const over = (aggregate: string): string => `${aggregate} filter (where ${figure} is not null)`;
  const noMajority = (of: string): string =>
    `2::bigint * ${over(`max(${of})`)} <= ${over(`sum(${of})`)}`;
  const enough = sql.raw(`count(${figure}) >= ${MIN_BLOCK_HOTELS} and case
    when ${over("count(rooms)")} = count(${figure}) then ${noMajority("rooms")}
    else ${noMajority(size)} end`);
  return sql`${enough} and ${isSpread(figure)}`;
}

const WHOLE_YUAN_ADR = "100 * floor(sum(room_revenue)::float8 / sum(sold) / 100 + 0.5)";
const MEAN_LIST_PRICE = `sum(price::float8 * coalesce(rooms, ${USUAL_ROOMS}))
  / sum(coalesce(rooms, ${USUAL_ROOMS})) filter (where price is not null)`;

/**
 * The achieved share divides the rounded ADR by the public prices of all open members. Over the
 * reporters alone, it would tell which of them was missing.
 */
const monthFigures = (counts: SQL): SQL => sql`
  select block_id, month, bit_or(1 << member_index) filter (where sold is not null) as reporters,
    ${share("sum(sold)", "sum(nights) filter (where sold is not null)")} as occupancy,
    ${sql.raw(WHOLE_YUAN_ADR)} as adr,
    case when ${hidesEachHotel("hourly_sold", "nights")}
      then ${share("sum(hourly_sold)", "sum(sold) filter (where hourly_sold is not null)")}
      end as hourly_ratio,
    case when count(price) > 0
      and count(price) >= ${MIN_PRICED_SHARE}::numeric * count(*) filter (where was_open)
      then ${share(WHOLE_YUAN_ADR, MEAN_LIST_PRICE)} end as achieved_share
  from (
    select block_id, month, member_index, rooms, nights, was_open,
      case when was_open then price end as price,
      case when counted then sold end as sold,
      case when counted then room_revenue end as room_revenue,
      case when counted then hourly_sold end as hourly_sold
    from (
      select *, ${CONFIDENTIAL.hotel_months.isReport} and coalesce(available, rooms) > 0
          and ${counts} as counted,
        ${availableNights(sql`available`)} as nights,
        nullif(coalesce(list_price, latest_price), 0) as price,
        coalesce(opened <= month, true) and coalesce(closed >= month, true) as was_open
      from (due join members using (block_id) left join ${hotelMonths} using (hotel_id, month)) report
      -- Keeps the planner from working these out again for each aggregate.
      offset 0
    ) judged
  ) reports
  group by 1, 2 having ${hidesEachHotel("sold", "nights")} and ${isSpread("room_revenue")}`;

/** Shares are rounded by largest remainder, so that they still add up to the whole. */
const guestFigures = (counts: SQL): SQL => sql`
  with reports as (
    select block_id, year, dimension, value, member_index, rooms, sum(nights) as nights
    from (due join members using (block_id) join ${guests} using (hotel_id, year)) report
    where ${CONFIDENTIAL.guests.isReport} and ${counts}
    group by 1, 2, 3, 4, 5, 6
  ), hidden as (
    select block_id, year, dimension, sum(nights) as all_nights,
      bit_or(1 << member_index) as reporters
    from (
      select block_id, year, dimension, member_index, min(rooms) as rooms, sum(nights) as nights
      from reports group by 1, 2, 3, 4
    ) reporters
    group by 1, 2, 3
    having ${hidesEachHotel("nights", "nights")} and sum(nights) >= ${MIN_DIMENSION_NIGHTS}
  ), totals as (
    select block_id, year, dimension, value, sum(nights) as nights,
      value = ${OTHER} or sum(nights) < ${MIN_VALUE_NIGHTS} as is_other,
      ${isSpread("nights")} as is_spread
    from reports group by 1, 2, 3, 4
  ), exact as (
    select block_id, year, dimension, reporters,
      case when is_other or not is_spread then ${OTHER} else value end as value,
      ${STEPS} * sum(nights)::float8 / min(all_nights) as steps
    from (
      select *, bool_and(is_other or is_spread or nights <= all_nights * ${MAX_MOVED_GUESTS}::float8)
        over (partition by block_id, year, dimension) as keeps_shares
      from totals join hidden using (block_id, year, dimension)
    ) judged
    where keeps_shares
    group by 1, 2, 3, 4, 5
  ), rounded as (
    select *, ${SHARE_STEP} * (floor(steps) + (
      row_number() over (whole order by floor(steps) - steps, value collate "C")
        <= ${STEPS} - sum(floor(steps)) over whole)::int) as share
    from exact window whole as (partition by block_id, year, dimension)
  )
  select * from rounded where share > 0`;

const COST_LINES = sql.raw(COST_CATEGORIES.map((name) => `('${name}', "${name}")`).join(", "));

const costFigures = (counts: SQL): SQL => sql`
  select block_id, month, category, bit_or(1 << member_index) as reporters,
    ${share("sum(cost)", "sum(revenue)")} as share
  from (
    due join members using (block_id) join ${costs} using (hotel_id, month)
    cross join lateral (values ${COST_LINES}) line (category, cost)
  ) report
  where ${CONFIDENTIAL.costs.isReport} and cost is not null and ${counts}
  group by 1, 2, 3 having ${hidesEachHotel("cost", "revenue")} and ${isSpread("revenue")}`;

export const ROUNDED_FIGURES: Record<ConfidentialTable, (counts: SQL) => SQL> = {
  hotel_months: monthFigures,
  guests: guestFigures,
  costs: costFigures,
};
