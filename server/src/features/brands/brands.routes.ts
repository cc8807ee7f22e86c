import { idParamsSchema, pageSchema } from "@hotel-invest/common";
import {
  brandFieldsSchema,
  brandMatchesSchema,
  brandMatchQuerySchema,
  brandQuerySchema,
  brandSchema,
} from "@hotel-invest/common/brands";
import { z } from "zod";
import { route } from "../../http/route.ts";
import type { Access, Route } from "../../http/services.ts";
import { findMatches, listBrands, listSegments, readBrand, saveBrand } from "./brands.service.ts";

/** The console reads the same brands as everyone, at its own path. */
const readingRoutes = <Path extends string>(
  path: Path,
  access: Access,
): Route<"get", Path | `${Path}/:id`>[] => [
  route(
    {
      method: "get",
      path,
      summary: "Brands by rank",
      access,
      query: brandQuerySchema,
      reply: pageSchema(brandSchema),
    },
    ({ query }, services) => listBrands(services, query),
  ),
  route(
    {
      method: "get",
      path: `${path}/:id`,
      summary: "A brand's profile, policy and stores by city",
      access,
      params: idParamsSchema,
      reply: brandSchema,
    },
    ({ params }, services) => readBrand(services, params.id),
  ),
];

export const brandsRoutes = [
  ...readingRoutes("/brands", "guest"),
  ...readingRoutes("/admin/brands", "operator"),
  route(
    {
      method: "get",
      path: "/brand-segments",
      summary: "The segments that brands have",
      access: "guest",
      reply: pageSchema(z.string()),
    },
    (_, { db }) => listSegments(db),
  ),
  route(
    {
      method: "get",
      path: "/brand-matches",
      summary: "The ten brands that best suit a property, with each score's parts",
      access: "guest",
      query: brandMatchQuerySchema,
      reply: brandMatchesSchema,
    },
    ({ query }, services) => findMatches(services, query),
  ),
  route(
    {
      method: "post",
      path: "/admin/brands",
      summary: "Create a brand",
      access: "operator",
      body: brandFieldsSchema,
      reply: brandSchema,
      status: 201,
    },
    ({ body }, services) => saveBrand(services, body),
  ),
  route(
    {
      method: "put",
      path: "/admin/brands/:id",
      summary: "Replace a brand's fields",
      access: "operator",
      params: idParamsSchema,
      body: brandFieldsSchema,
      reply: brandSchema,
    },
    ({ params, body }, services) => saveBrand(services, body, params.id),
  ),
];
