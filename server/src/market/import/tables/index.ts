import type { MarketTable } from "@hotel-invest/common/market";
import { boundariesSpec } from "./boundaries.ts";
import { brandsSpec } from "./brands.ts";
import { costsSpec, guestsSpec, hotelMonthsSpec } from "./hotel-figures.ts";
import { hotelsSpec } from "./hotels.ts";
import { populationSpec } from "./population.ts";
import { companiesSpec, placesSpec } from "./sites.ts";
import type { TableSpec } from "./table-spec.ts";

export const TABLE_SPECS: Record<MarketTable, TableSpec> = {
  hotels: hotelsSpec,
  hotel_months: hotelMonthsSpec,
  guests: guestsSpec,
  costs: costsSpec,
  population: populationSpec,
  places: placesSpec,
  companies: companiesSpec,
  brands: brandsSpec,
  boundaries: boundariesSpec,
};
