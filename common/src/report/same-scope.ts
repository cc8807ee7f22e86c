import { distanceKm } from "../coordinates.ts";

/** A circle, or with no radius a whole city. */
interface Scope {
  lat?: number | null;
  lng?: number | null;
  radiusKm?: number | null;
  cityCode?: string | null;
}

const SAME_SPOT_KM = 0.1;

/** Whether a report or search that the user has paid for already answers a new request. */
export function isSameScope(owned: Scope, { lat, lng, radiusKm, cityCode }: Scope): boolean {
  if (lat == null || lng == null) return owned.radiusKm == null && owned.cityCode === cityCode;
  if (owned.lat == null || owned.lng == null || owned.radiusKm !== radiusKm) return false;
  return distanceKm({ lat: owned.lat, lng: owned.lng }, { lat, lng }) <= SAME_SPOT_KM;
}
