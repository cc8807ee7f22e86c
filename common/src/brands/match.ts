/** Scores how well each brand suits a property and a budget. */
import type { Brand, BrandMatch, BrandMatchQuery } from "./brand.schema.ts";

export const MATCH_WEIGHTS = { budget: 35, rooms: 25, segment: 25, presence: 15 } as const;

/** Gross area, so it includes each room's share of corridors and the lobby. */
export const SQM_PER_ROOM = 40;

/** A brand's format is taken to suit properties of up to this multiple of its minimum. */
const FULL_FIT_MULTIPLE = 2;

export const roomsInArea = (areaSqm: number): number =>
  Math.min(2000, Math.floor(areaSqm / SQM_PER_ROOM));

/** What joining costs, or null unless the brand has given both of its fees. */
export function joiningFeesCents(brand: Brand, rooms: number): number | null {
  if (brand.franchiseFeeCents === null || brand.feePerRoomCents === null) return null;
  return brand.franchiseFeeCents + brand.feePerRoomCents * rooms;
}

type Project = Pick<BrandMatchQuery, "cityCode" | "budgetCents" | "segment"> & { rooms: number };

const points = (weight: number, fit: number): number => Math.floor(weight * Math.min(1, fit));

/** A figure that the brand hasn't given earns no points. */
function scoreBrand(brand: Brand, project: Project): BrandMatch {
  const feesCents = joiningFeesCents(brand, project.rooms);
  const roomsFit = ((brand.minRooms ?? 0) * FULL_FIT_MULTIPLE) / project.rooms;
  const parts = {
    budget: feesCents === null ? 0 : points(MATCH_WEIGHTS.budget, project.budgetCents / feesCents),
    rooms: points(MATCH_WEIGHTS.rooms, roomsFit),
    segment: brand.segment === project.segment ? MATCH_WEIGHTS.segment : 0,
    presence: brand.citiesOpened[project.cityCode] ? MATCH_WEIGHTS.presence : 0,
  };
  const score = parts.budget + parts.rooms + parts.segment + parts.presence;
  return { brand, score, parts, feesCents };
}

/** Best first, ties by rank, without the brands that need more rooms than the property has. */
export function matchBrands(brands: Brand[], project: Project): BrandMatch[] {
  return brands
    .filter((brand) => (brand.minRooms ?? 0) <= project.rooms)
    .map((brand) => scoreBrand(brand, project))
    .sort((one, other) => other.score - one.score || one.brand.rank - other.brand.rank);
}
