/** Boils a city's cells down to what its reports store, and what choosing areas needs. */
import { byTier, type Point } from "@hotel-invest/common";
import type { DefaultDeal } from "@hotel-invest/common/lease";
import type { CityScan, ScanDistrict, ScanGrid, TierScan } from "@hotel-invest/common/scan";
import { range } from "d3-array";
import { pacer } from "../pacer.ts";
import { groupBy, median, quantile } from "../statistics.ts";
import type { Cell } from "./cells.ts";
import { centreOf } from "./grid.ts";
import { figuresOf, type Figures, type ScanInputs, type ScannedCells } from "./scan-cells.ts";

/** The share of cells below each of bands 2 to 5. The top bands are narrow: people choose among those. */
const BAND_STARTS = [0.35, 0.6, 0.8, 0.93];

// Exact figures for a place are what a site report sells.
export const roughRent = (cents: number): number => 5 * Math.floor(cents / 5);
export const roughPrice = (cents: number): number => 1000 * Math.round(cents / 1000);

/** The built-up cells, from the south. Only they can be a best area. */
export interface Candidates extends Record<keyof Point, Float64Array> {
  tiers: (Figures<Float32Array> | null)[];
}

export interface ScanSummary {
  stored: Pick<CityScan, "grid" | "tiers" | "districts">;
  candidates: Candidates;
}

function runsOf(cells: Cell[]): ScanGrid["runs"] {
  const runs: ScanGrid["runs"] = [];
  for (const { row, column } of cells) {
    const last = runs.at(-1);
    if (last?.[0] === row && last[1] + last[2] === column) last[2]++;
    else runs.push([row, column, 1]);
  }
  return runs;
}

function picked(list: Float64Array, places: number[]): number[] {
  const values = Array<number>(places.length);
  for (let at = 0; at < places.length; at++) values[at] = list[places[at]];
  return values;
}

function bandsOf(rentCents: Float64Array, breaksCents: number[]): string {
  const digits = Buffer.alloc(rentCents.length, "1");
  for (const start of breaksCents) {
    for (let at = 0; at < digits.length; at++) if (rentCents[at] >= start) digits[at]++;
  }
  return digits.toString();
}

function tierScan(
  { rentCents, listPriceCents }: Figures,
  everyCell: number[],
  deal: DefaultDeal,
): TierScan | null {
  if (rentCents.length === 0) return null;
  const rents = picked(rentCents, everyCell);
  const breaksCents = BAND_STARTS.map((share) => Math.round(quantile(rents, share)));
  return {
    bands: bandsOf(rentCents, breaksCents),
    breaksCents,
    typicalPriceCents: roughPrice(median(picked(listPriceCents, everyCell))),
    outlayPerRoomCents: Math.round(deal.outlayCents / deal.rooms),
    sqmPerRoom: deal.areaSqm / deal.rooms,
  };
}

function districtsOf(
  { city, snapshot }: ScanInputs,
  { cells, tiers }: ScannedCells,
): ScanDistrict[] {
  const cellsIn = groupBy(range(cells.length), (at) => cells[at].district?.code);
  const hotelsIn = groupBy(snapshot.hotels.items, ({ districtCode }) => districtCode);
  return city.districts.map(({ code, name, nameEn }) => ({
    code,
    name,
    nameEn,
    hotels: hotelsIn.get(code)?.length ?? 0,
    tiers: byTier((_, rank) => {
      const [own, { rentCents }] = [cellsIn.get(code), tiers[rank]];
      if (!own || rentCents.length === 0) return null;
      const rents = picked(rentCents, own);
      return {
        medianRentCents: roughRent(median(rents)),
        bestRentCents: roughRent(rents.reduce((best, rent) => Math.max(best, rent))),
      };
    }),
  }));
}

function candidatesOf({ grid, cells, tiers }: ScannedCells): Candidates {
  const builtUp = range(cells.length).filter((at) => cells[at].builtUp);
  const [lat, lng] = [new Float64Array(builtUp.length), new Float64Array(builtUp.length)];
  builtUp.forEach((cell, at) => {
    const centre = centreOf(grid, cells[cell].row, cells[cell].column);
    lat[at] = centre.lat;
    lng[at] = centre.lng;
  });
  function kept(list: Float64Array): Float32Array {
    const values = new Float32Array(builtUp.length);
    for (let at = 0; at < values.length; at++) values[at] = list[builtUp[at]];
    return values;
  }
  return {
    lat,
    lng,
    tiers: tiers.map((figures) =>
      figures.rentCents.length === 0 ? null : figuresOf((name) => kept(figures[name])),
    ),
  };
}

export async function summarise(inputs: ScanInputs, scanned: ScannedCells): Promise<ScanSummary> {
  const pace = pacer();
  const tiers: (TierScan | null)[] = [];
  const everyCell = range(scanned.cells.length);
  for (const [rank, deal] of scanned.dealsIn(inputs.city).entries()) {
    tiers.push(tierScan(scanned.tiers[rank], everyCell, deal));
    await pace();
  }
  const stored = {
    grid: { ...scanned.grid, runs: runsOf(scanned.cells) },
    tiers: byTier((_, rank) => tiers[rank]),
    districts: districtsOf(inputs, scanned),
  };
  await pace();
  return { stored, candidates: candidatesOf(scanned) };
}
