/** What one city's snapshot gives a forecast. It is worked out once for each. */
import { TIERS } from "@hotel-invest/common";
import { ASSUMED_ROOMS, type Forecast } from "@hotel-invest/common/forecast";
import { isComing } from "../../evaluation/groups/pipeline.ts";
import { Located } from "../../market/snapshot/point-index.ts";
import type { CitySnapshot, Hotel } from "../../market/snapshot/snapshot.ts";
import { memoised } from "../../memo.ts";
import { sumBy } from "../../statistics.ts";
import { layerOf, ROOMS_SLOT, type Layer } from "../layers.ts";
import { blockRates, type CityRates } from "./block-rates.ts";
import { calendarOf, type Calendar } from "./calendar.ts";

export interface CityTrading {
  rates: CityRates;
  layers: Layer[];
  /** Of the whole city. */
  supply: Forecast["supply"];
  calendar: Calendar;
}

export const tradingOf = memoised((snapshot: CitySnapshot): CityTrading => {
  const { hotels, others, blocks } = snapshot;
  const roomsOf = ({ rooms, tier }: Hotel): number => rooms ?? ASSUMED_ROOMS[tier ?? TIERS[0]];
  const coming = new Located(others.items.filter(isComing));
  const { city, layers } = blockRates(blocks.items);
  return {
    rates: city,
    layers: [
      ...layers,
      layerOf(ROOMS_SLOT, hotels, (hotel, into, at) => (into[at] = roomsOf(hotel))),
      layerOf(ROOMS_SLOT, coming, (hotel, into, at) => (into[at + 1] = roomsOf(hotel))),
    ],
    supply: { openRooms: sumBy(hotels.items, roomsOf), comingRooms: sumBy(coming.items, roomsOf) },
    calendar: calendarOf(snapshot),
  };
});
