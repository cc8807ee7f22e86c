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
export function joiningFeesCents(
  brand: Pick<Brand, "franchiseFeeCents" | "feePerRoomCents">,
  rooms: number,
): number | null {
  if (brand.franchiseFeeCents === null || brand.feePerRoomCents === null) return null;
  return brand.franchiseFeeCents + brand.feePerRoomCents * rooms;
}

type Project = Pick<BrandMatchQuery, "cityCode" | "budgetCents" | "segment"> & { rooms: number };

const points = (weight: number, fit: number): number => Math.floor(weight * Math.min(1, fit));

/** The best that any candidate offers, which earns all of that part's points. */
interface Best {
  feesCents: number;
  stores: number;
}

/** Any brand within the budget earns over half, and any beyond it under half. */
function budgetFit(feesCents: number, { budgetCents }: Project, best: Best): number {
  if (feesCents > budgetCents) return budgetCents / feesCents / 2;
  return feesCents === 0 ? 1 : (1 + best.feesCents / feesCents) / 2;
}

const storesIn = ({ cityCode }: Project, brand: Brand): number => brand.citiesOpened[cityCode] ?? 0;

/** A figure that the brand hasn't given earns no points. */
function scoreBrand(brand: Brand, project: Project, best: Best): BrandMatch {
  const feesCents = joiningFeesCents(brand, project.rooms);
  const roomsFit = ((brand.minRooms ?? 0) * FULL_FIT_MULTIPLE) / project.rooms;
  const parts = {
    budget:
      feesCents === null ? 0 : points(MATCH_WEIGHTS.budget, budgetFit(feesCents, project, best)),
    rooms: points(MATCH_WEIGHTS.rooms, roomsFit),
    segment: brand.segment === project.segment ? MATCH_WEIGHTS.segment : 0,
    presence: points(MATCH_WEIGHTS.presence, Math.sqrt(storesIn(project, brand) / best.stores)),
  };
  const score = parts.budget + parts.rooms + parts.segment + parts.presence;
  return { brand, score, parts, feesCents };
}

/** The affordable first, then by score and rank. Brands that need more rooms are left out. */
export function matchBrands(brands: Brand[], project: Project): BrandMatch[] {
  const candidates = brands.filter((brand) => (brand.minRooms ?? 0) <= project.rooms);
  const best = {
    feesCents: Math.min(
      ...candidates.map((brand) => joiningFeesCents(brand, project.rooms) || Infinity),
    ),
    stores: Math.max(1, ...candidates.map((brand) => storesIn(project, brand))),
  };
  const isAffordable = ({ feesCents }: BrandMatch): number =>
    Number((feesCents ?? Infinity) <= project.budgetCents);
  return candidates
    .map((brand) => scoreBrand(brand, project, best))
    .sort(
      (a, b) =>
        isAffordable(b) - isAffordable(a) || b.score - a.score || a.brand.rank - b.brand.rank,
    );
}
