/** A city's invented hotels, each with the rate and occupancy that its months vary around. */
import type { Month, Point, Tier } from "@hotel-invest/common";
import { shortName } from "../../geo/names.ts";
import type { NewRow } from "../store/rows.ts";
import type { SampleBrand } from "./brands.ts";
import { anyWord, markedAsSample } from "./made-up-names.ts";
import type { SampleCity, Spot } from "./sample-city.ts";

export interface SampleHotel {
  row: NewRow<"hotels"> & { rooms: number; tier: Tier; listPrice: number; opened: Month };
  occupancy: number;
  /** The rate that it achieves, over its list price. */
  realisation: number;
  /** Whether it gives confidential figures. Those that do miss no month. */
  reports: boolean;
}

export interface Setting {
  brands: Record<Tier, SampleBrand[]>;
  firstMonth: Month;
  lastMonth: Month;
}

/** Set so that the whole sample averages near the published national rates and chain shares. */
const NORMS = {
  economy: { listYuan: 204, occupancy: 0.61, rooms: 36, chained: 0.18, rating: 4.35, sign: "宾馆" },
  midscale: { listYuan: 304, occupancy: 0.71, rooms: 66, chained: 0.3, rating: 4.55, sign: "酒店" },
  upscale: {
    listYuan: 440,
    occupancy: 0.69,
    rooms: 135,
    chained: 0.5,
    rating: 4.62,
    sign: "大酒店",
  },
  luxury: {
    listYuan: 950,
    occupancy: 0.6,
    rooms: 220,
    chained: 0.7,
    rating: 4.7,
    sign: "国际酒店",
  },
};

const FATES = { open: 0.83, homestay: 0.09, pipeline: 0.04, closed: 0.04 };
type Fate = keyof typeof FATES | "reporting";

/** Five hotels this close together always form a block that a 2 km circle can use. */
const CLUSTER = { hotels: 5, radiusKm: 0.5 };
const REPORTING_SHARE = 0.55;

function lifeOf(
  { dice }: SampleCity,
  fate: Fate,
  { firstMonth, lastMonth }: Setting,
): Pick<SampleHotel["row"], "status" | "opened" | "renovated" | "closed"> {
  if (fate === "pipeline") {
    return { status: fate, opened: lastMonth + dice.whole(2, 15), renovated: null, closed: null };
  }
  const isEstablished = fate === "reporting" || fate === "closed";
  const opened = isEstablished
    ? firstMonth - 6 - dice.whole(0, 200)
    : lastMonth - Math.floor(dice.between(0, 1) ** 1.5 * 150);
  const isRenovated = lastMonth - opened > 84 && fate !== "closed" && dice.chance(0.45);
  return {
    status: fate === "closed" ? fate : "open",
    opened,
    renovated: isRenovated ? dice.whole(opened + 60, lastMonth - 1) : null,
    closed: fate === "closed" ? dice.whole(Math.max(firstMonth, lastMonth - 22), lastMonth) : null,
  };
}

function inventHotel(
  town: SampleCity,
  setting: Setting,
  spot: Spot,
  tier: Tier,
  fate: Fate,
): SampleHotel {
  const { dice, geography, city } = town;
  const norm = NORMS[tier];
  const isHomestay = fate === "homestay";
  const chainOdds = norm.chained * town.rateAt(spot);
  const brand = !isHomestay && dice.chance(chainOdds) ? dice.favourite(setting.brands[tier]) : null;
  const life = lifeOf(town, fate, setting);
  if (brand && life.status === "open") brand.stores++;

  const years = Math.max(0, setting.lastMonth - (life.renovated ?? life.opened)) / 12;
  const rating = Math.min(
    5,
    Math.round((norm.rating + 0.1 - years * 0.02) * dice.wobble(0.045) * 10) / 10,
  );
  const appeal =
    (brand ? 1.07 : 0.97) * (1.08 - years * 0.014) * (1 + (rating - norm.rating) * 0.2);
  const listYuan = Math.round(
    norm.listYuan * town.rateAt(spot) * appeal * (brand?.premium ?? 1) * dice.wobble(0.09),
  );
  const demand =
    town.fortune.occupancy * town.rateAt(spot) ** 0.22 * (1 + 0.08 * town.quarter(spot));
  const district = (spot.districtCode && geography.district(spot.districtCode)) || null;
  const area = shortName((district ?? city).name);
  const isTrading = fate !== "pipeline";
  return {
    row: {
      ...spot,
      ...life,
      name: brand
        ? `${brand.sign}（${area}示例${dice.whole(1, 99)}店）`
        : markedAsSample(area + anyWord(dice) + (isHomestay ? "民宿" : norm.sign)),
      address: `${city.name}${district?.name ?? ""}示例${anyWord(dice)}路${dice.whole(1, 999)}号`,
      kind: isHomestay ? "homestay" : "hotel",
      rooms: isHomestay
        ? dice.whole(4, 14)
        : Math.round(norm.rooms * (brand ? 1.3 : 0.92) * dice.between(0.7, 1.3)),
      tier,
      tierOrigin: "stated",
      brand: brand?.name ?? null,
      brandGroup: brand?.group ?? null,
      listPrice: listYuan * 100,
      rating: isTrading ? rating : null,
    },
    occupancy: Math.min(0.88, norm.occupancy * demand * appeal ** 0.3 * dice.wobble(0.05)),
    realisation: dice.between(0.87, 0.96),
    reports: fate === "reporting",
  };
}

/** Clusters that make sure of a full report at each centre, and of coverage in the smallest city. */
function anchors({ centres, grade, city }: SampleCity): [Point, Tier][] {
  const hubs = centres.length > 1 ? centres : [city.centre, city.centre];
  const everywhere = hubs.flatMap((hub): [Point, Tier][] => [
    [hub, "economy"],
    [hub, "midscale"],
  ]);
  const dearTiers: Tier[] = grade.reachKm > 2 ? ["upscale", "luxury"] : [];
  return [...everywhere, ...dearTiers.map((tier): [Point, Tier] => [city.centre, tier])];
}

export const anchoredCount = (town: SampleCity): number => anchors(town).length * CLUSTER.hotels;

export function inventHotels(town: SampleCity, setting: Setting, scattered: number): SampleHotel[] {
  const { dice, grade } = town;
  const anchored = anchors(town).flatMap(([hub, tier]) =>
    Array.from({ length: CLUSTER.hotels }, () =>
      inventHotel(town, setting, town.within(hub, CLUSTER.radiusKm), tier, "reporting"),
    ),
  );
  const others = Array.from({ length: scattered }, () => {
    const spot = town.anywhere();
    const drawn = dice.weighted(FATES);
    // Far from others, a reporting hotel would only stretch the block that it joined.
    const reports =
      drawn === "open" && dice.chance(REPORTING_SHARE * Math.sqrt(town.centrality(spot)));
    return inventHotel(
      town,
      setting,
      spot,
      dice.weighted(grade.tiers),
      reports ? "reporting" : drawn,
    );
  });
  return [...anchored, ...others];
}
