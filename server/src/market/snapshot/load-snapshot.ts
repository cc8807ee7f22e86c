import { monthAt, parseMonth } from "@hotel-invest/common";
import type { Database } from "../../db/database.ts";
import type { DataSource } from "../market.table.ts";
import { loadBlocks } from "./load-blocks.ts";
import { loadHotels } from "./load-hotels.ts";
import { loadCompanies, loadPeople, loadPlaces } from "./load-surroundings.ts";
import { Located } from "./point-index.ts";
import type { CitySnapshot } from "./snapshot.ts";

async function read(tx: Database, cityCode: string, sources: DataSource[]): Promise<CitySnapshot> {
  const hotels = await loadHotels(tx, cityCode);
  const { blocks, performanceMonth, knows } = await loadBlocks(tx, cityCode, hotels);
  const { knowsPlanned, ...places } = await loadPlaces(tx, cityCode);
  const monthsOf = (table: string): number[] =>
    sources.filter((source) => source.table === table).map(({ asOf }) => parseMonth(asOf));
  return {
    cityCode,
    hotels: hotels.open,
    others: hotels.others,
    blocks: new Located(blocks),
    ...places,
    ...(await loadPeople(tx, cityCode)),
    companies: await loadCompanies(tx, cityCode),
    knows: {
      ...hotels.knows,
      planned: knowsPlanned,
      ...knows,
    },
    latest: {
      hotelMonth: Math.max(0, ...monthsOf("hotels")) || monthAt(new Date()),
      priceMonth: hotels.priceMonth,
      performanceMonth,
    },
    reviewMonths: hotels.reviewMonths,
  };
}

/** In one transaction, so that an import which commits meanwhile is seen whole or not at all. */
export const loadSnapshot = (
  db: Database,
  cityCode: string,
  sources: DataSource[],
): Promise<CitySnapshot> =>
  db.transaction((tx) => read(tx, cityCode, sources), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });

/** Roughly what a snapshot takes in memory, with the columns that reports make of it. */
export function snapshotBytes({
  hotels,
  others,
  blocks,
  cells,
  places,
  dining,
  companies,
}: CitySnapshot): number {
  const placeCount = Object.values(places).reduce((count, { items }) => count + items.length, 0);
  return (
    100_000 +
    (hotels.items.length + others.items.length) * 1000 +
    blocks.items.length * 3000 +
    cells.items.length * 300 +
    placeCount * 200 +
    (companies.index.size + dining.size) * 32
  );
}
