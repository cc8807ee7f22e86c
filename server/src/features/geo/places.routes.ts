import { pageSchema } from "@hotel-invest/common";
import {
  baseMapQuerySchema,
  baseMapSchema,
  geocodeRequestSchema,
  placeMatchSchema,
} from "@hotel-invest/common/geo";
import { drawBaseMap } from "./base-map.ts";
import { searchPlaces } from "../../search/search-places.ts";
import { route } from "../../http/route.ts";

export const geocode = route(
  {
    method: "post",
    path: "/geo/geocode",
    summary: "Places that fit a name or address, best first",
    access: "guest",
    body: geocodeRequestSchema,
    reply: pageSchema(placeMatchSchema),
  },
  async ({ body }, { db, market }) => ({
    items: await searchPlaces(db, await market.view(), body),
    nextCursor: null,
  }),
);

export const baseMap = route(
  {
    method: "get",
    path: "/geo/map",
    summary: "Outlines, names and known places in a viewport",
    access: "guest",
    query: baseMapQuerySchema,
    reply: baseMapSchema,
  },
  async ({ query }, { db, market }) => drawBaseMap(db, await market.view(), query),
);
