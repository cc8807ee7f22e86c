/** A report holds hundreds of brands. As columns they take a third of the room that rows would. */
import {
  forecastBrandSchema,
  type BrandColumns,
  type Forecast,
  type ForecastBrand,
} from "./forecast.schema.ts";

const FIELDS = forecastBrandSchema.keyof().options;

export const brandColumns = (brands: ForecastBrand[]): BrandColumns =>
  Object.fromEntries(
    FIELDS.map((field) => [field, brands.map((brand) => brand[field])]),
  ) as BrandColumns;

const brandAt = ({ brands }: Forecast, at: number): ForecastBrand =>
  Object.fromEntries(FIELDS.map((field) => [field, brands[field][at]])) as ForecastBrand;

/** Those with most priced hotels first. */
export const brandsIn = (forecast: Forecast): ForecastBrand[] =>
  forecast.brands.name.map((_, at) => brandAt(forecast, at));

export function brandNamed(
  forecast: Forecast | null,
  name: string | null | undefined,
): ForecastBrand | null {
  const at = forecast && name ? forecast.brands.name.indexOf(name) : -1;
  return forecast && at >= 0 ? brandAt(forecast, at) : null;
}
