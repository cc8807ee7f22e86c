/** Who lives and works there, in cells of under a kilometre, for two years. */
import { boundsAround, distanceKm, type Point } from "@hotel-invest/common";
import type { NewRow } from "../store/rows.ts";
import type { SampleCity, Spot } from "./sample-city.ts";

const CELL_DEGREES = 0.009;
const TOWN = { radiusKm: 1.2, density: 9000 };

/** Cells lie on one lattice, so that neighbouring towns share theirs. */
function* cellsAround(hub: Point, radiusKm: number): Generator<Point> {
  const { south, west, north, east } = boundsAround(hub, radiusKm);
  for (let row = Math.ceil(south / CELL_DEGREES); row * CELL_DEGREES <= north; row++) {
    for (let column = Math.ceil(west / CELL_DEGREES); column * CELL_DEGREES <= east; column++) {
      const cell = { lat: (row * 9) / 1000, lng: (column * 9) / 1000 };
      if (distanceKm(hub, cell) <= radiusKm) yield cell;
    }
  }
}

function builtUpCells(town: SampleCity): Spot[] {
  const cells = [
    ...cellsAround(town.city.centre, town.grade.reachKm * 2),
    ...[...town.centres, ...town.landmarks].flatMap((hub) => [...cellsAround(hub, TOWN.radiusKm)]),
  ];
  const distinct = new Map(cells.map((cell) => [`${cell.lat} ${cell.lng}`, cell]));
  return [...distinct.values()].flatMap((cell) => town.spotAt(cell) ?? []);
}

function countCell(
  town: SampleCity,
  cell: Spot,
  year: number,
  residents: number,
): NewRow<"population"> {
  const central = town.centrality(cell);
  const young = 0.04 * town.quarter(cell) + 0.008 * town.grade.metroLines;
  const high = Math.max(0.03, 0.36 * (town.rateAt(cell) - 0.7));
  const low = Math.max(0.1, 0.48 - high);
  const visitors = residents * (0.15 + central ** 2 * 0.9);
  const part = (share: number): number => Math.round(residents * share);
  return {
    ...cell,
    year,
    residents: part(1),
    workers: part(0.4 + central ** 2 * (0.8 + 0.3 * town.quarter(cell))),
    visitors: Math.round(visitors),
    weekendVisitors: Math.round(visitors * (0.85 + town.grade.leisure - 0.2 * town.quarter(cell))),
    age0To14: part(0.17 - young),
    age15To24: part(0.11),
    age25To34: part(0.16 + young * 1.5),
    age35To44: part(0.15 + young * 0.5),
    age45To59: part(0.23 - young),
    age60Plus: part(0.18),
    incomeLow: part(low),
    incomeMiddle: part(1 - low - high),
    incomeHigh: part(high),
  };
}

export function populationOf(town: SampleCity, year: number): NewRow<"population">[] {
  return builtUpCells(town).flatMap((cell) => {
    const density = Math.max(TOWN.density, town.grade.density * town.centrality(cell));
    const residents = density * 0.85 * town.dice.wobble(0.25);
    const growth = town.fortune.growth / 3 + 0.01 * town.quarter(cell);
    return [
      countCell(town, cell, year - 1, residents / (1 + growth)),
      countCell(town, cell, year, residents),
    ];
  });
}
