import { areaCodeSchema, pageSchema } from "@hotel-invest/common";
import { citySchema, districtSchema } from "@hotel-invest/common/geo";
import { COVERED_CITY_HOTELS } from "@hotel-invest/common/market";
import { z } from "zod";
import { found } from "../../http/errors.ts";
import { route } from "../../http/route.ts";

export const listCities = route(
  {
    method: "get",
    path: "/cities",
    summary: "Every mainland city, and whether it has enough data for reports",
    access: "guest",
    reply: pageSchema(citySchema),
  },
  async (_, { market }) => {
    const { geography, cities } = await market.view();
    const items = geography.cities.map(({ code, name, nameEn, centre }) => ({
      code,
      name,
      nameEn,
      ...centre,
      covered: (cities.get(code)?.openHotels ?? 0) >= COVERED_CITY_HOTELS,
    }));
    return { items, nextCursor: null };
  },
);

export const listDistricts = route(
  {
    method: "get",
    path: "/cities/:code/districts",
    summary: "A city's districts and counties; none for a city that is not divided",
    access: "guest",
    params: z.object({ code: areaCodeSchema }),
    reply: pageSchema(districtSchema),
  },
  async ({ params }, { market }) => {
    const { districts } = found((await market.view()).geography.city(params.code));
    const items = districts.map((district) => ({ ...district, ...district.centre }));
    return { items, nextCursor: null };
  },
);
