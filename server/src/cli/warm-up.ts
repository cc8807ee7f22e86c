import { foundChains } from "../features/brands/found-chains.ts";
import { countryFigures } from "../features/industry/country.ts";
import { priceModelOf } from "../forecast/load-forecast.ts";
import { searchPlaces } from "../search/search-places.ts";
import type { Services } from "../http/services.ts";

/** Works out what a process keeps about the whole country, before any user has to wait for it. */
export async function warmUp({ db, market }: Services): Promise<void> {
  const view = await market.view();
  if (view.cities.size === 0) return;
  await Promise.all([
    countryFigures(view, db),
    foundChains(view, db),
    priceModelOf(view, db),
    // In pinyin, which also spells out the names of stations and sights.
    searchPlaces(db, view, { address: "huochezhan" }),
  ]);
}
