import type { MarketTable } from "@hotel-invest/common/market";
import { boundariesSpec } from "./boundaries.ts";
import { brandsSpec } from "./brands.ts";
import { costsSpec } from "./costs.ts";
import { guestsSpec } from "./guests.ts";
import { hotelMonthsSpec } from "./hotel-months.ts";
import { hotelsSpec } from "./hotels.ts";
import { populationSpec } from "./population.ts";
import { companiesSpec, placesSpec } from "./surroundings.ts";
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
