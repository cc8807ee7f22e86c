/** Makes a report's figures. The API and the `report` command both come here. */
import { boundsAround, distanceKm } from "@hotel-invest/common";
import {
  MIN_REPORT_HOTELS,
  REPORT_FORMAT,
  type ReportFigures,
  type ReportScope,
} from "@hotel-invest/common/report";
import { LRUCache } from "lru-cache";
import type { Database } from "../../db/database.ts";
import type { Area } from "../../evaluation/area.ts";
import { evaluate, type Surroundings } from "../../evaluation/evaluate.ts";
import { offers } from "../../evaluation/groups/offers.ts";
import { areaNotCovered } from "../../http/area-errors.ts";
import { ApiError } from "../../http/errors.ts";
import type { CityMarket, MarketView } from "../../market/market.ts";
import { reportedScan } from "../../scan/city-scan.ts";
import { liveOffers, type LiveOffer } from "../listings/listing-offers.ts";
import { makeForecast } from "./forecast.service.ts";
import {
  areaNames,
  citiesIn,
  findReportArea,
  hasEveryHotel,
  type ReportArea,
} from "./report-area.ts";

// A city's medians barely move with one listing, and reading all of them would slow every report.
const cityOffers = new LRUCache<CityMarket, Surroundings["cityOffers"], Database>({
  max: 400,
  ttl: 60_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: async (city, _stale, { context: db }) =>
    offers(await liveOffers(db, city), city.openHotels),
});

export async function offersIn(db: Database, scope: ReportScope): Promise<LiveOffer[]> {
  if ("cityCode" in scope) return liveOffers(db, scope);
  const near = await liveOffers(db, boundsAround(scope, scope.radiusKm));
  return near.filter((offer) => distanceKm(scope, offer) <= scope.radiusKm);
}

function sourcesOf(view: MarketView, area: Area): ReportFigures["sources"] {
  const sources = citiesIn(area).flatMap((cityCode) => view.cities.get(cityCode)?.sources ?? []);
  const distinct = new Map(
    sources.map(({ table, source, asOf }) => [
      `${table} ${asOf} ${source}`,
      { table, source, asOf },
    ]),
  );
  return [...distinct.values()].filter(({ table }) => table !== "costs" && table !== "brands");
}

async function areaToReportOn(view: MarketView, scope: ReportScope): Promise<ReportArea> {
  const covered = await findReportArea(view, scope);
  if (!covered) throw areaNotCovered();
  const hotelCount = covered.area.open.size;
  if (hotelCount < MIN_REPORT_HOTELS) {
    throw new ApiError(422, "too_few_hotels", {
      en: `A report needs ${MIN_REPORT_HOTELS} hotels and this circle has ${hotelCount}. Widen it or move the pin.`,
      zh: `生成报告至少需要 ${MIN_REPORT_HOTELS} 家酒店，此范围内只有 ${hotelCount} 家。请扩大半径或移动选址点。`,
    });
  }
  return covered;
}

/** `ownOffers` is for a caller that has already read them, beside its other queries. */
export async function makeFigures(
  db: Database,
  view: MarketView,
  scope: ReportScope,
  ownOffers?: LiveOffer[],
): Promise<ReportFigures> {
  const { area, city, district, centre } = await areaToReportOn(view, scope);
  const listed = ownOffers ?? (await offersIn(db, scope));
  const evaluation = evaluate(area, {
    cityAreaKm2: city.areaKm2,
    districtCode: district?.code ?? null,
    hubs: view.hubs,
    offers: listed,
    cityOffers: await cityOffers.forceFetch(view.cities.get(city.code) as CityMarket, {
      context: db,
    }),
  });
  const { value, cityValue } = evaluation.indicators.top_origins;
  const origins = [value, cityValue].flatMap((mix) =>
    Array.isArray(mix) ? mix.map(({ key }) => key) : [],
  );
  return {
    format: REPORT_FORMAT,
    lat: centre.lat,
    lng: centre.lng,
    radiusKm: area.circle?.radiusKm ?? null,
    cityCode: city.code,
    districtCode: district?.code ?? null,
    areaNames: areaNames(view.geography, [city.code, district?.code, ...origins]),
    sample: view.sample,
    sources: sourcesOf(view, area),
    hotelsComplete: hasEveryHotel(view, area),
    forecast: await makeForecast(db, view, { area, city, district, centre }),
    ...evaluation,
    ...(area.circle ? { areas: null, scan: null } : await reportedScan(db, view, city, listed)),
  };
}
