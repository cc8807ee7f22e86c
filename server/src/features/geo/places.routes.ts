import {
  baseMapQuerySchema,
  baseMapSchema,
  geocodeRequestSchema,
  placeMatchesSchema,
} from "@hotel-invest/common/geo";
import { drawBaseMap } from "./base-map.ts";
import { NOTICES, searchPlaces } from "../../search/search-places.ts";
import { languageOf } from "../../http/language.ts";
import { route } from "../../http/route.ts";

export const geocode = route(
  {
    method: "post",
    path: "/geo/geocode",
    summary: "Places that fit a name, address, map link or message, best first",
    access: "guest",
    body: geocodeRequestSchema,
    reply: placeMatchesSchema,
  },
  async ({ body, http }, { db, market }) => {
    const { matches, notice: code } = await searchPlaces(db, await market.view(), body);
    return {
      items: matches,
      nextCursor: null,
      notice: code && { code, message: NOTICES[code][languageOf(http)] },
    };
  },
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
