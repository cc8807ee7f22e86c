/** Monthly figures for the country, a city or, once paid for, a district. */
import {
  COUNTRY_CODE,
  describeCoverage,
  INDUSTRY_UNITS,
  type IndustryArea,
  type IndustryData,
} from "@hotel-invest/common/industry";
import type { Database } from "../../db/database.ts";
import type { Geography } from "../../geo/geography.ts";
import { requireCity } from "../../http/area-errors.ts";
import { invalidFields, paymentRequired } from "../../http/errors.ts";
import { wholeList } from "../../http/paging.ts";
import type { Caller, Services } from "../../http/services.ts";
import { holdsPass } from "../credits/passes.service.ts";
import { countryFigures } from "./country.ts";
import { cityFigures } from "../../evaluation/industry-series.ts";

function cityAskedFor(geography: Geography, { cityCode, districtCode }: IndustryArea): string {
  if (districtCode) {
    const district = geography.district(districtCode);
    if (district && district.cityCode === (cityCode ?? district.cityCode)) return district.cityCode;
    throw invalidFields({
      districtCode: { en: "Not a district of this city", zh: "该城市没有这个区县" },
    });
  }
  if (!cityCode || cityCode === COUNTRY_CODE) return COUNTRY_CODE;
  requireCity(geography, cityCode, "cityCode");
  return cityCode;
}

const mayReadDistrict = async (db: Database, userId: string, code: string): Promise<boolean> =>
  (await holdsPass(db, userId, "member")) || holdsPass(db, userId, "districtUnlock", code);

export async function readIndustryData(
  { db, market }: Services,
  user: Caller | null,
  area: IndustryArea,
): Promise<IndustryData> {
  const view = await market.view();
  const cityCode = cityAskedFor(view.geography, area);
  const { districtCode } = area;
  const figures =
    cityCode === COUNTRY_CODE
      ? await countryFigures(view, db)
      : cityFigures(await view.snapshot(cityCode), districtCode);
  // A district with nothing to show is not locked, so that nobody is asked to pay for it.
  const isPaid = districtCode && figures.length > 0;
  if (isPaid && !(user && (await mayReadDistrict(db, user.id, districtCode)))) {
    const coverage = describeCoverage(figures);
    throw paymentRequired({
      en: `An unlock or a membership opens this district’s data:\n${coverage.en}`,
      zh: `解锁或开通会员后可查看：\n${coverage.zh}`,
    });
  }
  const items = figures.map((figure) => ({
    cityCode,
    districtCode: districtCode ?? null,
    ...figure,
    unit: INDUSTRY_UNITS[figure.indicator],
  }));
  return { ...wholeList(items), sample: view.sample };
}
