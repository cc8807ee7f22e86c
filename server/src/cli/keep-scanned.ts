/** Scans every city after an import, which may have run in another process, so that no buyer waits. */
import { setTimeout as pause } from "node:timers/promises";
import { COVERED_CITY_HOTELS } from "@hotel-invest/common/market";
import { backtestCity } from "../features/backtest/backtest.service.ts";
import { failureCode } from "../http/request-log.ts";
import type { Services } from "../http/services.ts";
import type { MarketView } from "../market/market.ts";
import { scanOf } from "../scan/city-scan.ts";

const LOOK_EVERY_MS = 5000;

async function scanAll(
  { db, market, log }: Services,
  view: MarketView,
  stop: AbortSignal,
): Promise<void> {
  // In the order of their codes, so a city's neighbours are mostly still in memory.
  const cities = view.geography.cities.filter(
    ({ code }) => (view.cities.get(code)?.openHotels ?? 0) >= COVERED_CITY_HOTELS,
  );
  for (const city of cities) {
    if (stop.aborted || (await market.view()) !== view) return;
    await scanOf(db, view, city);
    // Its first report, and the console's back-test, would otherwise wait for this.
    await backtestCity(view, db, city);
  }
  log.info({ cities: cities.length }, "scanned");
}

/** The sample is only ever tried out, so its cities are scanned when first asked for. */
export async function keepScanned(services: Services, stop: AbortSignal): Promise<void> {
  let scannedVersion = 0;
  while (await pause(LOOK_EVERY_MS, true, { signal: stop }).catch(() => false)) {
    try {
      const view = await services.market.view();
      if (!view.sample && view.version !== scannedVersion) await scanAll(services, view, stop);
      scannedVersion = view.version;
    } catch (error) {
      services.log.warn({ failure: failureCode(error) }, "city scan failed");
    }
  }
}
