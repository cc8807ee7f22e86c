/** What draws guests: invented stations, hospitals, malls and the like, beside the real landmarks. */
import type { PlaceKind } from "@hotel-invest/common/market";
import type { NewRow } from "../store/rows.ts";
import { moved } from "./dice.ts";
import { anyWord } from "./made-up-names.ts";
import type { SampleCity, Spot } from "./sample-city.ts";

type InventedKind = Exclude<PlaceKind, "landmark">;

/** `perHotel` is how many there are for each of a city's hotels. */
const KINDS: Record<InventedKind, { ending: string; size?: number; perHotel?: number }> = {
  metro: { ending: "站" },
  rail: { ending: "火车站" },
  airport: { ending: "机场" },
  dining: { ending: "餐厅", perHotel: 0.9 },
  office: { ending: "大厦", size: 55_000, perHotel: 0.14 },
  mall: { ending: "商场", size: 80_000, perHotel: 0.06 },
  hospital: { ending: "医院", size: 700, perHotel: 0.04 },
  university: { ending: "学院", size: 14_000, perHotel: 0.02 },
  scenic: { ending: "公园", size: 1_200_000, perHotel: 0.02 },
  convention: { ending: "会展中心", size: 90_000, perHotel: 0.003 },
};
const STATION_GAP_KM = 1.4;

function place(
  { dice }: SampleCity,
  kind: InventedKind,
  spot: Spot,
  planned = false,
): NewRow<"places"> {
  const { ending, size } = KINDS[kind];
  return {
    ...spot,
    name: `示例${anyWord(dice)}${ending}`,
    kind,
    size: size ? Math.round((size * dice.wobble(0.45)) / 10) * 10 : null,
    planned,
    approximate: false,
  };
}

/** Lines cross near the centre. The last one is still to be built. */
function metroOf(town: SampleCity): NewRow<"places">[] {
  const { dice, grade, city } = town;
  const stops = Math.round((grade.reachKm * 1.8) / STATION_GAP_KM);
  return Array.from({ length: grade.metroLines }, (_, line) => {
    const through = town.within(city.centre, grade.reachKm / 2.5);
    const bearing = (Math.PI * line) / grade.metroLines + dice.between(0, 0.3);
    return Array.from({ length: 2 * stops + 1 }, (_, stop) =>
      town.spotAt(moved(through, (stop - stops) * STATION_GAP_KM, bearing + 0.012 * stop)),
    ).flatMap((spot) => (spot ? place(town, "metro", spot, line === grade.metroLines - 1) : []));
  }).flat();
}

function gatewaysOf(town: SampleCity): NewRow<"places">[] {
  const { city, landmarks } = town;
  const distancesKm = { rail: 3, airport: 18 };
  return (["rail", "airport"] as const)
    .filter((kind) => !landmarks.some((landmark) => landmark.kind === kind))
    .filter((kind) => kind === "rail" || city.districts.length > 5)
    .map((kind) => place(town, kind, town.around(city.centre, distancesKm[kind])));
}

export function placesOf(town: SampleCity, hotelCount: number): NewRow<"places">[] {
  const { dice, centres, landmarks, city } = town;
  const real = landmarks.map((landmark) => ({
    ...landmark,
    size: null,
    planned: false,
    approximate: true,
  }));
  const scattered = (Object.keys(KINDS) as InventedKind[]).flatMap((kind) => {
    const { perHotel } = KINDS[kind];
    if (!perHotel) return [];
    return [
      place(town, kind, town.within(city.centre, 2.5)),
      ...Array.from({ length: Math.floor(hotelCount * perHotel) }, () =>
        place(town, kind, town.anywhere(), kind !== "dining" && dice.chance(0.06)),
      ),
    ];
  });
  const inEveryTown = centres.flatMap((centre) => [
    place(town, "dining", town.within(centre, 0.45)),
    place(town, dice.pick(["hospital", "mall"] as const), town.within(centre, 1.5)),
  ]);
  return [...real, ...metroOf(town), ...gatewaysOf(town), ...scattered, ...inEveryTown];
}
