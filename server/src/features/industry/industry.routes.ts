import {
  cityTableSchema,
  industryAreaSchema,
  industryDataSchema,
} from "@hotel-invest/common/industry";
import { route } from "../../http/route.ts";
import { cityTable } from "./city-table.ts";
import { readIndustryData } from "./industry.service.ts";

export const industryRoutes = [
  route(
    {
      method: "get",
      path: "/indicators",
      summary: "Monthly figures of the country, a city, or a district that the caller has unlocked",
      access: "guest",
      query: industryAreaSchema,
      reply: industryDataSchema,
    },
    ({ user, query }, services) => readIndustryData(services, user, query),
  ),
  route(
    {
      method: "get",
      path: "/indicators/cities",
      summary: "Every covered city's hotels, and its results over its latest 12 months",
      access: "guest",
      reply: cityTableSchema,
    },
    async (_, { db, market }) => cityTable(await market.view(), db),
  ),
];
