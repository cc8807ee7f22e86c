import { pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  FAVOURITE_TYPES,
  favouriteSchema,
  favouriteTargetSchema,
} from "@hotel-invest/common/favourites";
import { z } from "zod";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import {
  addFavourite,
  favouriteKeys,
  listFavourites,
  removeFavourite,
} from "./favourites.service.ts";

const list = route(
  {
    method: "get",
    path: "/favourites",
    summary: "Your favourites, newest first",
    access: "user",
    query: pageQuerySchema.extend({ targetType: z.enum(FAVOURITE_TYPES).optional() }),
    reply: pageSchema(favouriteSchema),
  },
  ({ query, user }, services) => listFavourites(services, user.id, query),
);

const keys = route(
  {
    method: "get",
    path: "/favourites/keys",
    summary: "The type and id of every one of your favourites",
    access: "user",
    reply: pageSchema(favouriteTargetSchema),
  },
  async ({ user }, { db }) => wholeList(await favouriteKeys(db, user.id)),
);

const add = route(
  {
    method: "post",
    path: "/favourites",
    summary: "Favourite a listing, brand or course, or follow a company that you have found",
    access: "user",
    body: favouriteTargetSchema,
  },
  ({ body, user }, services) => addFavourite(services, user.id, body),
);

const remove = route(
  {
    method: "delete",
    path: "/favourites/:targetType/:targetId",
    summary: "Remove a favourite",
    access: "user",
    params: favouriteTargetSchema,
  },
  ({ params, user }, { db }) => removeFavourite(db, user.id, params),
);

export const favouriteRoutes = [list, keys, add, remove];
