import { provinceCodeOf } from "@hotel-invest/common/geo";
import { AGE_BANDS, GUEST_DIMS, OTHER, OVERSEAS, type GuestDim } from "@hotel-invest/common/market";
import { blank, type Reading, type Series } from "@hotel-invest/common/report";
import { addByCategory } from "../../market/snapshot/categories.ts";
import type { Block, CitySnapshot } from "../../market/snapshot/snapshot.ts";
import type { Area } from "../area.ts";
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

const MIN_NIGHTS = 500;
const TOP_ORIGINS = 10;

/** One dim's values with their nights, largest first. */
type Nights = [value: string, nights: number][];

const isOf = (dim: GuestDim, name: string): boolean => name.startsWith(`${dim} `);

/** A dim that is released nowhere in the city, though others are, was not in its files. */
function isImported({ knows, blocks }: CitySnapshot, dim: GuestDim): boolean {
  const released = blocks.items[0]?.guests.values.names ?? [];
  return knows.guests && (released.length === 0 || released.some((name) => isOf(dim, name)));
}

function guestRowsOf(blocks: Block[]): Int32Array {
  const rows = new Int32Array(sumBy(blocks, (block) => block.guestsTo - block.guestsFrom));
  let count = 0;
  for (const { guestsFrom, guestsTo } of blocks) {
    for (let row = guestsFrom; row < guestsTo; row++) rows[count++] = row;
  }
  return rows;
}

function nightsByDim({ blocks, city }: Area): Record<GuestDim, Nights> {
  const totals = new Map<string, number>();
  for (const [{ year, values, nights }, own] of groupBy(blocks, (block) => block.guests)) {
    if (year === city.latest.guestYear) addByCategory(totals, values, guestRowsOf(own), nights);
  }
  const largestFirst = ranked(totals);
  const nightsOf = (dim: GuestDim): Nights =>
    largestFirst
      .filter(([name]) => isOf(dim, name))
      .map(([name, nights]) => [name.slice(dim.length + 1), nights]);
  return Object.fromEntries(GUEST_DIMS.map((dim) => [dim, nightsOf(dim)])) as Record<
    GuestDim,
    Nights
  >;
}

const totalOf = (nights: Nights): number => sum(nights.map(([, count]) => count));

function topOrigins(origins: Nights): Nights {
  const top = origins.filter(([value]) => value !== OTHER).slice(0, TOP_ORIGINS);
  const rest = totalOf(origins) - totalOf(top);
  return rest > 0 ? [...top, [OTHER, rest]] : top;
}

function inAgeOrder(ages: Nights): Nights {
  const nights = new Map(ages);
  const bands = nights.has(OTHER) ? [...AGE_BANDS, OTHER] : AGE_BANDS;
  return bands.map((band) => [band, nights.get(band) ?? 0]);
}

export function guests(area: Area): Readings<Id> {
  const { cityCode } = area.city;
  const byDim = nightsByDim(area);
  function reading(
    dim: GuestDim,
    figure: (nights: Nights, whole: number) => number | Series,
  ): Reading {
    const whole = totalOf(byDim[dim]);
    if (whole === 0) return blank(isImported(area.city, dim) ? "confidential" : "no_data");
    return whole < MIN_NIGHTS
      ? blank("small_sample", whole)
      : measured(figure(byDim[dim], whole), whole);
  }
  const share = (dim: GuestDim, test: (value: string) => boolean, most = Infinity): Reading =>
    reading(
      dim,
      (nights, whole) => totalOf(nights.filter(([value]) => test(value)).slice(0, most)) / whole,
    );
  const shareOf = (dim: GuestDim, wanted: string): Reading =>
    share(dim, (value) => value === wanted);
  const isOtherCity = (origin: string): boolean => ![cityCode, OVERSEAS, OTHER].includes(origin);
  return {
    top_origins: reading("origin", (nights, whole) => sharesOf(topOrigins(nights), whole)),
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
    guest_age: reading("age", (nights, whole) => sharesOf(inAgeOrder(nights), whole)),
  };
}
