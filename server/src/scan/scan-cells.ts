/** The forecast and the default deal in each of a city's cells, by the functions that a pin uses. */
import { TIERS } from "@hotel-invest/common";
import { cityClassOf, defaultDeal, type DefaultDeal } from "@hotel-invest/common/lease";
import { numberIn } from "@hotel-invest/common/report";
import { cityArea } from "../evaluation/area.ts";
import { guests } from "../evaluation/groups/guests.ts";
import { estimate, type Estimate, type Forecaster } from "../forecast/forecaster.ts";
import { marketRate } from "../forecast/trading/block-rates.ts";
import type { City, District, Geography } from "../geo/geography.ts";
import type { CitySnapshot } from "../market/snapshot/snapshot.ts";
import { memoised } from "../memo.ts";
import { pacer } from "../pacer.ts";
import { sumBy } from "../statistics.ts";
import { cellsOf, type Cell } from "./cells.ts";
import { gridAround, Stretch, type Grid } from "./grid.ts";
import { Sweep } from "./sweep.ts";

export interface ScanInputs {
  city: City;
  geography: Geography;
  snapshot: CitySnapshot;
  /** The city's own, and its neighbours'. */
  snapshots: CitySnapshot[];
  forecaster: Forecaster;
}

/** One tier's figures, cell by cell. They are empty for a tier that has no forecast. */
export type Figures<List = Float64Array> = Record<
  "listPriceCents" | "occupancy" | "occupancyAssumed" | "rentCents",
  List
>;

export const figuresOf = <List>(listOf: (name: keyof Figures) => List): Figures<List> => ({
  listPriceCents: listOf("listPriceCents"),
  occupancy: listOf("occupancy"),
  occupancyAssumed: listOf("occupancyAssumed"),
  rentCents: listOf("rentCents"),
});

/** Lists of tiers are in the order of `TIERS`. */
export interface ScannedCells {
  grid: Grid;
  cells: Cell[];
  tiers: Figures[];
  /** A county's costs are lower than its city's. */
  dealsIn(place: City | District): DefaultDeal[];
}

export async function scanCells(inputs: ScanInputs): Promise<ScannedCells> {
  const { city, geography, snapshot, snapshots, forecaster } = inputs;
  const { rates } = forecaster.trading;
  const pace = pacer();
  const grid = gridAround(city.centre);
  const otaShare = numberIn(guests(cityArea(snapshot)).ota_share);
  const dealsByClass = new Map<object, DefaultDeal[]>();
  const dealsIn = memoised((place: City | District) => {
    const terms = {
      cityCode: city.code,
      districtCode: place === city ? null : place.code,
      otaShare,
    };
    const deals =
      dealsByClass.get(cityClassOf(terms)) ?? Array.from(TIERS, (tier) => defaultDeal(tier, terms));
    dealsByClass.set(cityClassOf(terms), deals);
    return deals;
  });
  const stretches: Cell[][] = [];
  for (const chosen of cellsOf(city, grid, snapshots, geography)) {
    stretches.push(chosen);
    await pace();
  }
  const cells: Cell[] = [];
  const most = sumBy(stretches, ({ length }) => length);
  // `map` gives another kind of array once it is compiled, and the loops would be compiled again.
  const tiers = Array.from(TIERS, () => figuresOf(() => new Float64Array(most)));
  const counts = new Int32Array(TIERS.length);
  const hotel: Estimate = { listPriceCents: 0, adrCents: 0, occupancy: 0 };

  function appraise(cell: Cell, sums: Float64Array): void {
    const deals = dealsIn(cell.district ?? city);
    let hasForecast = false;
    for (let rank = 0; rank < TIERS.length; rank++) {
      if (!estimate(forecaster, sums, rank, deals[rank].rooms, hotel)) continue;
      hasForecast = true;
      const assumed =
        !rates.occupancy && marketRate(rates, sums, "occupancy", rank).source === "assumed";
      const at = counts[rank]++;
      const figures = tiers[rank];
      figures.listPriceCents[at] = hotel.listPriceCents;
      figures.occupancy[at] = hotel.occupancy;
      figures.occupancyAssumed[at] = assumed ? 1 : 0;
      figures.rentCents[at] = deals[rank].rentLimit(hotel.adrCents, hotel.occupancy);
    }
    if (hasForecast) cells.push(cell);
  }

  await pace();
  const sweep = new Sweep(grid, forecaster.layers);
  await pace();
  for (const chosen of stretches) {
    const columns = chosen.map(({ column }) => column);
    sweep.along(chosen[0].row, new Stretch(columns), (at, sums) => appraise(chosen[at], sums));
    await pace();
  }
  const filled = tiers.map((all, rank) => figuresOf((name) => all[name].subarray(0, counts[rank])));
  return { grid, cells, tiers: filled, dealsIn };
}
