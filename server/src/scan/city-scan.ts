/** A city report's scan. The cells are worked out once for each version of the market. */
import { byTier, TIERS, type Point } from "@hotel-invest/common";
import {
  BEST_AREAS,
  CELL_EVIDENCE,
  type AreasByTier,
  type CityScan,
  type ScanArea,
} from "@hotel-invest/common/scan";
import type { Database } from "../db/database.ts";
import type { Offer } from "../evaluation/groups/offers.ts";
import { forecasterOf, snapshotsInReach } from "../forecast/load-forecast.ts";
import type { City } from "../geo/geography.ts";
import { snapshotsAround, type MarketView } from "../market/market.ts";
import type { Hotel } from "../market/snapshot/snapshot.ts";
import { memoised, rememberFor } from "../memo.ts";
import { pacer } from "../pacer.ts";
import { countWhere, sumBy } from "../statistics.ts";
import { askingRents, bestCandidates, pointOf, type Asking } from "./best-areas.ts";
import { brandsOf } from "./brands.ts";
import { nameArea } from "./names.ts";
import { scanCells, type ScanInputs } from "./scan-cells.ts";
import {
  roughPrice,
  roughRent,
  summarise,
  type Candidates,
  type ScanSummary,
} from "./summarise.ts";

/** Enough that ten are usually left once a large chain has hidden its share. */
const AREAS_STORED = 30;

export async function scanInputs(db: Database, view: MarketView, city: City): Promise<ScanInputs> {
  const [forecaster, snapshot, snapshots] = await Promise.all([
    forecasterOf(db, view, city.code, city.bounds),
    view.snapshot(city.code),
    snapshotsInReach(view, city.bounds),
  ]);
  return { city, geography: view.geography, snapshot, snapshots, forecaster };
}

const scansOf = memoised((view: MarketView) =>
  rememberFor(async (city: City, db: Database) => {
    const inputs = await scanInputs(db, view, city);
    return summarise(inputs, await scanCells(inputs));
  }),
);

/** Waits for a scan that is under way, and starts one if none is. */
export const scanOf = (db: Database, view: MarketView, city: City): Promise<ScanSummary> =>
  scansOf(view)(city, db);

interface Surroundings extends Pick<ScanArea, "name" | "nameEn" | "lat" | "lng" | "districtCode"> {
  /** City by city. */
  near: Hotel[][];
}

async function surroundingsOf(view: MarketView, city: City, centre: Point): Promise<Surroundings> {
  const snapshots = await snapshotsAround(view, centre, CELL_EVIDENCE.km);
  const near = snapshots.map(({ hotels }) => hotels.within(centre, CELL_EVIDENCE.km));
  const districtCode = view.geography.locate(centre)?.district?.code ?? null;
  return { near, districtCode, ...nameArea(centre, city, view), ...centre };
}

async function rankedAreas(
  surroundingsAt: (candidate: number) => Promise<Surroundings>,
  candidates: Candidates,
  asked: Asking[],
  rank: number,
): Promise<ScanArea[]> {
  const pace = pacer();
  const figures = candidates.tiers[rank];
  if (!figures) return [];
  const areas: ScanArea[] = [];
  for (const at of bestCandidates(candidates, figures.rentCents, asked, AREAS_STORED)) {
    const { name, nameEn, lat, lng, districtCode, near } = await surroundingsAt(at);
    areas.push({
      name,
      nameEn,
      lat,
      lng,
      districtCode,
      rentCents: roughRent(figures.rentCents[at]),
      ...asked[at],
      listPriceCents: roughPrice(figures.listPriceCents[at]),
      occupancy: Math.round(100 * figures.occupancy[at]) / 100,
      occupancyAssumed: figures.occupancyAssumed[at] === 1,
      hotels: sumBy(near, ({ length }) => length),
      tierHotels: sumBy(near, (hotels) =>
        countWhere(hotels, ({ tier, price }) => tier === TIERS[rank] && price !== null),
      ),
    });
    await pace();
  }
  return areas;
}

/** `offers` are the city's live listings. */
export async function reportedScan(
  db: Database,
  view: MarketView,
  city: City,
  offers: (Offer & Point)[],
): Promise<{ areas: AreasByTier; scan: CityScan }> {
  const { stored, candidates } = await scanOf(db, view, city);
  const asked = await askingRents(candidates, offers);
  // Tiers often choose the same cells.
  const known: Record<number, Promise<Surroundings> | undefined> = {};
  const surroundingsAt = (at: number): Promise<Surroundings> =>
    (known[at] ??= surroundingsOf(view, city, pointOf(candidates, at)));
  const ranked: ScanArea[][] = [];
  for (const rank of TIERS.keys())
    ranked.push(await rankedAreas(surroundingsAt, candidates, asked, rank));
  return {
    areas: byTier((_, rank) => ranked[rank].slice(0, BEST_AREAS.count)),
    scan: {
      ...stored,
      nextAreas: byTier((_, rank) => ranked[rank].slice(BEST_AREAS.count)),
      brands: brandsOf(await view.snapshot(city.code)),
    },
  };
}
