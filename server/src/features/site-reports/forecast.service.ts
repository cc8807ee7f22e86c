/** A report's forecast, with the brands' terms and the city's measured error. */
import { boundsAround } from "@hotel-invest/common";
import { FEWEST_TRIALS, type Forecast } from "@hotel-invest/common/forecast";
import type { Database } from "../../db/database.ts";
import { accuracyOf } from "../../forecast/backtest.ts";
import { forecasterOf, priceModelOf } from "../../forecast/load-forecast.ts";
import { cityForecast, pinForecast } from "../../forecast/stored-forecast.ts";
import type { MarketView } from "../../market/market.ts";
import { memoised } from "../../memo.ts";
import { brandPolicies } from "../brands/brand-policies.ts";
import type { ReportArea } from "./report-area.ts";

const rememberedAccuracy = memoised(accuracyOf);

export async function makeForecast(
  db: Database,
  view: MarketView,
  { area, city, centre }: ReportArea,
): Promise<Forecast | null> {
  const [forecaster, trials, policies] = await Promise.all([
    forecasterOf(db, view, city.code, boundsAround(centre, 0)),
    priceModelOf(view, db).then((model) => model.trialsIn(city.code)),
    brandPolicies.forceFetch(view, { context: db }),
  ]);
  const accuracy = trials.length < FEWEST_TRIALS ? null : rememberedAccuracy(trials);
  return (area.circle ? pinForecast : cityForecast)(forecaster, centre, { accuracy, policies });
}
