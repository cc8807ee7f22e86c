/** How a report's hotels and a survey's rivals find each other. */
import { distanceKm, type Point } from "../coordinates.ts";
import type { Tier } from "../tiers.ts";
import type { EvidenceHotel, Forecast } from "./forecast.schema.ts";
import type { Survey, SurveyedRival } from "./survey.schema.ts";

type Named = Point & { name: string };

/** A later import may move a hotel a little. */
const SAME_HOTEL_KM = 0.3;

export const isSameHotel = (one: Named, other: Named): boolean =>
  one.name === other.name && distanceKm(one, other) < SAME_HOTEL_KM;

/** The same on every phone, so that two of them never survey one hotel as two. */
const rivalId = ({ name, lat, lng }: Named): string =>
  `${name}@${lat.toFixed(4)},${lng.toFixed(4)}`;

/** A listed hotel as a survey starts it. */
export const rivalFrom = (
  hotel: Named & Pick<EvidenceHotel, "brand" | "tier" | "rooms">,
): SurveyedRival => ({
  id: rivalId(hotel),
  added: false,
  name: hotel.name,
  lat: hotel.lat,
  lng: hotel.lng,
  brand: hotel.brand,
  tier: hotel.tier,
  rooms: hotel.rooms,
  excluded: false,
  visits: [],
  note: "",
  photoIds: [],
});

/** What the survey holds on a listed hotel. */
export function surveyOf(survey: Survey | null, hotel: Named): SurveyedRival | undefined {
  const id = rivalId(hotel);
  return (
    survey?.rivals.find((rival) => rival.id === id) ??
    survey?.rivals.find((rival) => isSameHotel(rival, hotel))
  );
}

const RIVAL_REACH_KM = 3;

/** Nearest first. Counted rooms weigh the same in any tier, so the tier's own hotels are chosen before heavier ones. */
export function mainRivals(forecast: Forecast, tier: Tier, count: number): EvidenceHotel[] {
  const isDirect = (hotel: EvidenceHotel): boolean =>
    hotel.tier === tier && hotel.km <= RIVAL_REACH_KM;
  return [...forecast.hotels]
    .sort((a, b) => Number(isDirect(b)) - Number(isDirect(a)) || b.weights[tier] - a.weights[tier])
    .slice(0, count)
    .sort((a, b) => a.km - b.km);
}
