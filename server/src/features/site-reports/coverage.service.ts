/** What a report on a circle would and wouldn't contain. It is free, so it holds no paid figure. */
import { monthText } from "@hotel-invest/common";
import {
  blank,
  MIN_REPORT_HOTELS,
  SECTIONS,
  type Circle,
  type Reading,
  type SiteCoverage,
} from "@hotel-invest/common/report";
import { companies } from "../../evaluation/groups/companies.ts";
import { crowd } from "../../evaluation/groups/crowd.ts";
import { demand } from "../../evaluation/groups/demand.ts";
import { guests } from "../../evaluation/groups/guests.ts";
import { medianPriceByMonth } from "../../evaluation/price-trend.ts";
import { lastYear, wholeSegment } from "../../evaluation/segment.ts";
import type { MarketView } from "../../market/market.ts";
import {
  areaNames,
  findReportArea,
  hasEveryHotel,
  locateScope,
  type ReportArea,
} from "./report-area.ts";

const anyKnown = (readings: Reading[]): boolean => readings.some(({ value }) => value !== null);

/** Asks the report's own code, so that the promise and the report can't differ. */
function sectionsOf({ area, district }: ReportArea, view: MarketView): SiteCoverage["sections"] {
  const { age_mix, income_mix } = crowd(area, district?.code ?? null, blank("no_data")).readings;
  return {
    hotels: area.open.size >= MIN_REPORT_HOTELS,
    // One month is a price, not yet a trend.
    priceTrend: medianPriceByMonth(area).length > 1,
    guestSources: anyKnown([guests(area).top_origins]),
    crowd: anyKnown([age_mix, income_mix]),
    performance: lastYear(wholeSegment(area)).length > 0,
    demand: anyKnown(Object.values({ ...demand(area, view.hubs).readings, ...companies(area) })),
  };
}

const NO_SECTIONS = Object.fromEntries(
  SECTIONS.map((name) => [name, false]),
) as SiteCoverage["sections"];

export async function checkCoverage(view: MarketView, circle: Circle): Promise<SiteCoverage> {
  const covered = await findReportArea(view, circle);
  const { city, district } = covered ?? locateScope(view, circle) ?? {};
  const latest = covered?.area.city.latest;
  return {
    covered: covered !== null,
    cityCode: city?.code ?? null,
    districtCode: district?.code ?? null,
    areaNames: areaNames(view.geography, [city?.code, district?.code]),
    hotelCount: covered?.area.open.size ?? 0,
    hotelsComplete: covered !== null && hasEveryHotel(view, covered.area),
    asOf: latest ? monthText(latest.priceMonth ?? latest.hotelMonth) : null,
    sample: view.sample,
    sections: covered ? sectionsOf(covered, view) : NO_SECTIONS,
  };
}
