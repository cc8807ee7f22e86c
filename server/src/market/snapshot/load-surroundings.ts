/** Loads what is around a city's hotels: people, places and companies. */
import type { Point } from "@hotel-invest/common";
import type { PlaceKind } from "@hotel-invest/common/market";
import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { groupBy } from "../../statistics.ts";
import { companies, places, population } from "../market.table.ts";
import { categorise } from "./categories.ts";
import { latestCells } from "./latest-cells.ts";
import { Located, PointIndex } from "./point-index.ts";
import { shared } from "./shared-texts.ts";
import type { CitySnapshot, Companies, People, Place, PlacesByKind } from "./snapshot.ts";

type PopulationRow = typeof population.$inferSelect;

/** Written out, because a spread or a driver's row takes four times the memory. */
const toPeople = (row: PopulationRow): People & Point => ({
  lat: row.lat ?? NaN,
  lng: row.lng ?? NaN,
  districtCode: shared(row.districtCode),
  year: row.year,
  residents: row.residents,
  residentsYearBefore: null,
  workers: row.workers,
  visitors: row.visitors,
  weekendVisitors: row.weekendVisitors,
  age0To14: row.age0To14,
  age15To24: row.age15To24,
  age25To34: row.age25To34,
  age35To44: row.age35To44,
  age45To59: row.age45To59,
  age60Plus: row.age60Plus,
  incomeLow: row.incomeLow,
  incomeMiddle: row.incomeMiddle,
  incomeHigh: row.incomeHigh,
});

/** `rows` are newest first. Each district keeps its latest year, and last year's residents. */
function latestYears(rows: PopulationRow[]): People[] {
  return [...groupBy(rows, (row) => row.districtCode).values()].map(([latest, before]) => {
    const people = toPeople(latest);
    if (before?.year === latest.year - 1) people.residentsYearBefore = before.residents;
    return people;
  });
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
  return {
    cells: new Located(latestCells(rows.filter((row) => row.lat !== null).map(toPeople))),
    districts: latestYears(rows.filter((row) => row.lat === null)),
  };
}

async function readPlaces(db: Database, where: SQL | undefined): Promise<Place[]> {
  const rows = await db.select().from(places).where(where).orderBy(places.id);
  return rows.map(({ name, kind, lat, lng, size, planned, approximate }) => ({
    name,
    kind: shared(kind),
    lat,
    lng,
    size,
    planned,
    approximate,
  }));
}

const byKind = (open: Place[]): PlacesByKind =>
  Object.fromEntries(
    [...groupBy(open, ({ kind }) => kind)].map(([kind, own]) => [kind, new Located(own)]),
  );

const isOpen = sql`${places.planned} is not true`;

export async function loadPlaces(
  db: Database,
  cityCode: string,
): Promise<Pick<CitySnapshot, "places" | "planned" | "dining"> & { knowsPlanned: boolean }> {
  const inCity = eq(places.cityCode, cityCode);
  const isDining = sql`${places.kind} = 'dining' and ${isOpen}`;
  const named = await readPlaces(db, and(inCity, sql`not (${isDining})`));
  const { lat, lng, planned } = places;
  const dining = await db
    .select({ lat, lng, planned })
    .from(places)
    .where(and(inCity, isDining))
    .orderBy(lat);
  return {
    places: byKind(named.filter((place) => !place.planned)),
    planned: new Located(named.filter((place) => place.planned)),
    dining: new PointIndex(dining),
    knowsPlanned: [named, dining].some((rows) => rows.some((place) => place.planned !== null)),
  };
}

/** The whole country's, since the nearest airport is often in the next city. */
export async function loadHubs(db: Database): Promise<PlacesByKind> {
  const kinds: PlaceKind[] = ["metro", "rail", "airport", "convention"];
  return byKind(await readPlaces(db, and(inArray(places.kind, kinds), isOpen)));
}

export async function loadCompanies(db: Database, cityCode: string): Promise<Companies> {
  const { lat, lng, industry, staff } = companies;
  const rows = await db
    .select({ lat, lng, industry, staff })
    .from(companies)
    .where(eq(companies.cityCode, cityCode))
    .orderBy(lat);
  return {
    index: new PointIndex(rows),
    staff: Int32Array.from(rows.map((row) => row.staff ?? -1)),
    industries: categorise(rows.map((row) => row.industry)),
  };
}
