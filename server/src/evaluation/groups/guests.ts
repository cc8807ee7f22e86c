import { provinceCodeOf } from "@hotel-invest/common/geo";
import {
  AGE_BANDS,
  GUEST_DIMENSIONS,
  OTHER,
  OVERSEAS,
  type GuestDimension,
} from "@hotel-invest/common/market";
import { blank, type Reading, type Series } from "@hotel-invest/common/report";
import { addByCategory } from "../../market/snapshot/categories.ts";
import type { Block, BlockGuests, CitySnapshot } from "../../market/snapshot/snapshot.ts";
import type { Area } from "../area.ts";
import { reachedByMost } from "../block-sums.ts";
import { measured, sharesOf, type Readings } from "../readings.ts";
import { groupBy, ranked, sum, sumBy } from "../../statistics.ts";

type Id =
  | "top_origins"
  | "origin_top3"
  | "local_share"
  | "province_share"
  | "overseas_share"
  | "business_share"
  | "ota_share"
  | "corporate_share"
  | "member_share"
  | "repeat_share"
  | "guest_age";

const TOP_ORIGINS = 10;

/** One dimension's values, largest first, each with its blocks' shares weighted by their rooms. */
type Breakdown = [value: string, weight: number][];

const guestsOf = (blocks: Block[]): BlockGuests[] =>
  blocks.map((block) => block.guests).filter((own) => own !== null);

export const guestYearOf = (blocks: Block[]): number | null =>
  reachedByMost(guestsOf(blocks).map(({ year }) => year));

/** All their members, so that it can't tell which of them gave this dimension. */
const hotelsBehind = (blocks: Block[], dimension: GuestDimension): number =>
  sumBy(blocks, (block) =>
    block.guests?.dimensions.includes(dimension) ? block.members.length : 0,
  );

/** A dimension that is released nowhere in the city, though others are, was not in its files. */
const isImported = ({ knows, blocks }: CitySnapshot, dimension: GuestDimension): boolean =>
  knows.guests &&
  (guestsOf(blocks.items).length === 0 || hotelsBehind(blocks.items, dimension) > 0);

function rowsOf(blocks: BlockGuests[]): Int32Array {
  const rows = new Int32Array(sumBy(blocks, ({ from, to }) => to - from));
  let count = 0;
  for (const { from, to } of blocks) {
    for (let row = from; row < to; row++) rows[count++] = row;
  }
  return rows;
}

function breakdowns(blocks: Block[]): Map<GuestDimension, Breakdown> {
  const totals = new Map<string, number>();
  for (const [{ values, weights }, own] of groupBy(guestsOf(blocks), ({ shares }) => shares)) {
    addByCategory(totals, values, rowsOf(own), weights);
  }
  const largestFirst = ranked(totals);
  const breakdownOf = (dimension: GuestDimension): Breakdown =>
    largestFirst
      .filter(([name]) => name.startsWith(`${dimension} `))
      .map(([name, weight]) => [name.slice(dimension.length + 1), weight]);
  return new Map(GUEST_DIMENSIONS.map((dimension) => [dimension, breakdownOf(dimension)]));
}

const totalOf = (parts: Breakdown): number => sum(parts.map(([, weight]) => weight));

function topOrigins(origins: Breakdown): Breakdown {
  const top = origins.filter(([value]) => value !== OTHER).slice(0, TOP_ORIGINS);
  const rest = totalOf(origins) - totalOf(top);
  return rest > 0 ? [...top, [OTHER, rest]] : top;
}

function inAgeOrder(ages: Breakdown): Breakdown {
  const parts = new Map(ages);
  const bands = parts.has(OTHER) ? [...AGE_BANDS, OTHER] : AGE_BANDS;
  return bands.map((band) => [band, parts.get(band) ?? 0]);
}

export function guests(area: Area): Readings<Id> {
  const { cityCode } = area.city;
  const byDimension = breakdowns(area.blocks);
  function reading(
    dimension: GuestDimension,
    figure: (parts: Breakdown, whole: number) => number | Series,
  ): Reading {
    const parts = byDimension.get(dimension) ?? [];
    const whole = totalOf(parts);
    if (whole === 0) return blank(isImported(area.city, dimension) ? "confidential" : "no_data");
    return measured(figure(parts, whole), hotelsBehind(area.blocks, dimension));
  }
  const share = (
    dimension: GuestDimension,
    test: (value: string) => boolean,
    most = Infinity,
  ): Reading =>
    reading(
      dimension,
      (parts, whole) => totalOf(parts.filter(([value]) => test(value)).slice(0, most)) / whole,
    );
  const shareOf = (dimension: GuestDimension, wanted: string): Reading =>
    share(dimension, (value) => value === wanted);
  const isOtherCity = (origin: string): boolean => ![cityCode, OVERSEAS, OTHER].includes(origin);
  return {
    top_origins: reading("origin", (parts, whole) => sharesOf(topOrigins(parts), whole)),
    origin_top3: share("origin", isOtherCity, 3),
    local_share: shareOf("origin", cityCode),
    province_share: share(
      "origin",
      (origin) => isOtherCity(origin) && provinceCodeOf(origin) === provinceCodeOf(cityCode),
    ),
    overseas_share: shareOf("origin", OVERSEAS),
    business_share: shareOf("purpose", "business"),
    ota_share: shareOf("channel", "ota"),
    corporate_share: shareOf("channel", "corporate"),
    member_share: shareOf("channel", "member"),
    repeat_share: shareOf("repeat", "repeat"),
    guest_age: reading("age", (parts, whole) => sharesOf(inAgeOrder(parts), whole)),
  };
}
