import { distanceKm } from "../coordinates.ts";
import { BEST_AREAS, type ScanArea, type ScanBrand } from "./scan.schema.ts";

/** A rule of thumb for the ground that a chain keeps for each of its hotels. */
export const TERRITORY_KM = 1;

/** The best areas that the brand's own hotels leave free, and how many better ones they hide. */
export function areasOpenTo(
  brand: ScanBrand | undefined,
  ranked: ScanArea[],
): { areas: ScanArea[]; hidden: number } {
  const isFree = (area: ScanArea): boolean =>
    !brand?.hotels.some(([lat, lng]) => distanceKm(area, { lat, lng }) < TERRITORY_KM);
  const areas = ranked.filter(isFree).slice(0, BEST_AREAS.count);
  const passed = ranked.indexOf(areas[BEST_AREAS.count - 1]) + 1 || ranked.length;
  return { areas, hidden: passed - areas.length };
}
