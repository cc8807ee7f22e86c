/** For a command, which would otherwise index the whole country to answer one search. */
import type { Database } from "../db/database.ts";
import { shortName } from "../geo/names.ts";
import type { MarketView } from "../market/market.ts";
import { isExact, searchPlaces, type Found } from "./search-places.ts";

const PROVINCE = /^.{2,6}?(省|自治区)/;

/** Looks first in the city that the address starts with. */
export async function searchOnce(db: Database, view: MarketView, address: string): Promise<Found> {
  const start = address.replace(PROVINCE, "");
  const city = view.geography.cities.find(({ name }) => start.startsWith(shortName(name)));
  if (city) {
    const cities = new Map([...view.cities].filter(([code]) => code === city.code));
    const found = await searchPlaces(
      db,
      { geography: view.geography.only(city), cities },
      { address },
    );
    const [first] = found.matches;
    // 中山公园 starts with a city's name too, and many cities have one.
    const isInThatCity =
      first && isExact(first) && (first.kind === "rail" || first.name !== address);
    if (start.startsWith(city.name) || isInThatCity) return found;
  }
  return searchPlaces(db, view, { address });
}
