/** Loads what is around a city's hotels: people, places and companies. */
import type { Point } from "@hotel-invest/common";
import type { PlaceKind } from "@hotel-invest/common/market";
import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { companies, places, population } from "../market.table.ts";
import { Located, PointIndex } from "./point-index.ts";
import type { CitySnapshot, Companies, People, Place, PlacesByKind } from "./snapshot.ts";

type PopulationRow = typeof population.$inferSelect;

/** `rows` are newest first. Each cell or district keeps its latest year, and last year's residents. */
function latestYears<Row extends PopulationRow>(
  rows: Row[],
  keyOf: (row: Row) => string,
): (Row & People)[] {
  const latest = new Map<string, Row & People>();
  for (const row of rows) {
    const newer = latest.get(keyOf(row));
    if (!newer) latest.set(keyOf(row), { ...row, residentsYearBefore: null });
    else if (newer.year === row.year + 1) newer.residentsYearBefore = row.residents;
  }
  return [...latest.values()];
}

export async function loadPeople(
  db: Database,
  cityCode: string,
): Promise<Pick<CitySnapshot, "cells" | "districts">> {
  const rows = await db
    .select()
    .from(population)
    .where(eq(population.cityCode, cityCode))
    .orderBy(desc(population.year), population.id);
  const cellRows = rows.filter((row): row is PopulationRow & Point => row.lat !== null);
  // A supplier's grid may shift between years, so older cells would count people twice.
  const cells = latestYears(cellRows, ({ lat, lng }) => `${lat},${lng}`).filter(
    ({ year }) => year === cellRows[0].year,
  );
  const districtRows = rows.filter((row) => row.lat === null);
  return {
    cells: new Located(cells),
    districts: latestYears(districtRows, (row) => row.districtCode ?? `${row.id}`),
  };
}

const readPlaces = (db: Database, where: SQL | undefined): Promise<Place[]> => {
  const { name, kind, lat, lng, size, planned, approximate } = places;
  return db
    .select({ name, kind, lat, lng, size, planned, approximate })
    .from(places)
    .where(where)
    .orderBy(places.id);
};

function byKind(open: Place[]): PlacesByKind {
  const kinds = [...new Set(open.map(({ kind }) => kind))];
  return Object.fromEntries(
    kinds.map((kind) => [kind, new Located(open.filter((place) => place.kind === kind))]),
  );
}

export async function loadPlaces(
  db: Database,
  cityCode: string,
): Promise<Pick<CitySnapshot, "places" | "planned"> & { knowsPlanned: boolean }> {
  const rows = await readPlaces(db, eq(places.cityCode, cityCode));
  return {
    places: byKind(rows.filter(({ planned }) => !planned)),
    planned: new Located(rows.filter(({ planned }) => planned)),
    knowsPlanned: rows.some(({ planned }) => planned !== null),
  };
}

/** The whole country's, since the nearest airport is often in the next city. */
export async function loadHubs(db: Database): Promise<PlacesByKind> {
  const kinds: PlaceKind[] = ["metro", "rail", "airport", "convention"];
  return byKind(
    await readPlaces(db, and(inArray(places.kind, kinds), sql`${places.planned} is not true`)),
  );
}

export async function loadCompanies(db: Database, cityCode: string): Promise<Companies> {
  const { lat, lng, industry, staff } = companies;
  const rows = await db
    .select({ lat, lng, industry, staff })
    .from(companies)
    .where(eq(companies.cityCode, cityCode))
    .orderBy(lat);
  const industries = [...new Set(rows.map((row) => row.industry))].filter((name) => name !== null);
  const positionOf = new Map<string | null, number>(
    industries.map((name, position) => [name, position]),
  );
  return {
    index: new PointIndex(rows),
    staff: Int32Array.from(rows.map((row) => row.staff ?? -1)),
    industry: Int32Array.from(rows.map((row) => positionOf.get(row.industry) ?? -1)),
    industries,
  };
}
