import { AGE_BANDS, INCOME_BANDS } from "@hotel-invest/common/market";
import { blank, type Reading } from "@hotel-invest/common/report";
import {
  AGE_COUNTS,
  INCOME_COUNTS,
  type People,
  type PeopleCount,
} from "../../market/snapshot/snapshot.ts";
import { itemsIn, type Area } from "../area.ts";
import { derived, measured, sharesOf, sumOf, type Readings } from "../readings.ts";
import { sum, sumBy } from "../../statistics.ts";

type Id =
  | "residents"
  | "workers"
  | "visitors"
  | "job_ratio"
  | "weekend_ratio"
  | "pop_growth"
  | "age_mix"
  | "income_mix"
  | "rooms_per_1k";
type Count = PeopleCount | "residentsYearBefore";

const totalOf = (rows: People[], count: Count): number => sumBy(rows, (row) => row[count] ?? 0);

function headCount(rows: People[], count: PeopleCount): Reading {
  const own = rows.filter((row) => !row.countedElsewhere?.includes(count));
  return sumOf(own, (row) => row[count], false);
}

function ratioOf(rows: People[], above: Count, below: Count): Reading {
  const complete = rows.filter((row) => row[above] !== null && row[below] !== null);
  return measured(
    totalOf(complete, above) / totalOf(complete, below),
    complete.length,
    rows.length,
  );
}

function mixOf(rows: People[], counts: readonly Count[], bands: readonly string[]): Reading {
  const complete = rows.filter((row) => counts.every((count) => row[count] !== null));
  const totals = counts.map((count, at): [string, number] => [bands[at], totalOf(complete, count)]);
  const whole = sum(totals.map(([, people]) => people));
  return whole === 0
    ? blank("no_data")
    : measured(sharesOf(totals, whole), complete.length, rows.length);
}

/** The rows of the pin's district, or of the whole city if there is no pin or it has no districts. */
function districtRows({ city }: Area, districtCode: string | null): People[] {
  const own = city.districts.filter((row) => row.districtCode === (districtCode ?? city.cityCode));
  return districtCode || own.length > 0 ? own : city.districts;
}

export function crowd(
  area: Area,
  districtCode: string | null,
  rooms: Reading,
): { readings: Readings<Id>; year: number | null } {
  const cells = itemsIn(area, (snapshot) => snapshot.cells);
  const districts = districtRows(area, districtCode);
  const fromEither = (figure: (rows: People[]) => Reading, fitsACircle = false): Reading => {
    const fine = figure(cells);
    if (fine.value !== null || (area.circle && !fitsACircle)) return fine;
    const coarse = figure(districts);
    return area.circle && coarse.value !== null
      ? { ...coarse, basis: "estimated", note: "district" }
      : coarse;
  };
  const count = (of: PeopleCount): Reading => fromEither((rows) => headCount(rows, of));
  const jobRatio = fromEither((rows) => ratioOf(rows, "workers", "residents"));
  const [residents, workers] = [count("residents"), count("workers")];
  const readings = {
    residents,
    workers,
    visitors: count("visitors"),
    // On two grids no cell has both, so the totals are compared.
    job_ratio: cells.some((cell) => cell.countedElsewhere?.includes("workers"))
      ? derived([workers, residents], (jobs, homes) => jobs / homes)
      : jobRatio,
    weekend_ratio: fromEither((rows) => ratioOf(rows, "weekendVisitors", "visitors")),
    pop_growth: derived(
      [fromEither((rows) => ratioOf(rows, "residents", "residentsYearBefore"))],
      (gain) => gain - 1,
    ),
    age_mix: fromEither((rows) => mixOf(rows, AGE_COUNTS, AGE_BANDS), true),
    income_mix: fromEither((rows) => mixOf(rows, INCOME_COUNTS, INCOME_BANDS), true),
    rooms_per_1k: derived(
      [rooms, residents, workers],
      (all, living, working) => (1000 * all) / (living + working),
    ),
  };
  // Where places were last counted in different years, the oldest is the one to own up to.
  const counted = cells.length > 0 ? cells : districts;
  const oldest = counted.reduce((year, row) => Math.min(year, row.year), Infinity);
  return { readings, year: counted.length > 0 ? oldest : null };
}
