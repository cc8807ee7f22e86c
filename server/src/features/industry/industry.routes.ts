import { industryAreaSchema, industryDataSchema } from "@hotel-invest/common/industry";
import { route } from "../../http/route.ts";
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
];
