import { pageSchema, textSchema } from "@hotel-invest/common";
import {
  blockPeriodSchema,
  collectionDetailSchema,
  collectionSchema,
  publicationSchema,
} from "@hotel-invest/common/market";
import { z } from "zod";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import {
  previewCollection,
  publishPeriods,
  restatePeriod,
  withdrawPeriod,
} from "../../market/store/publishing.ts";
import { refuseWith } from "../imports/imports.routes.ts";
import { listCollections } from "./collections.service.ts";

const list = route(
  {
    method: "get",
    path: "/admin/publishing",
    summary: "For each city, the periods of results, guests and costs that wait to be published",
    access: "operator",
    query: z.object({ q: textSchema(0, 60).default("") }),
    reply: pageSchema(collectionSchema),
  },
  async ({ query }, { db, market }) =>
    wholeList(
      (await listCollections(db, (await market.view()).geography)).filter(
        ({ cityCode, cityName }) =>
          `${cityCode} ${cityName.zh} ${cityName.en}`.toLowerCase().includes(query.q.toLowerCase()),
      ),
    ),
);

const detail = route(
  {
    method: "get",
    path: "/admin/publishing/:cityCode/:table",
    summary: "Who has reported, and who would wait and why if the held periods were published now",
    access: "operator",
    params: collectionSchema.pick({ cityCode: true, table: true }),
    reply: collectionDetailSchema,
  },
  ({ params }, { db }) => previewCollection(db, params.table, params.cityCode),
);

const publish = route(
  {
    method: "post",
    path: "/admin/publishing/publish",
    summary: "Publish held periods",
    access: "operator",
    body: publicationSchema,
    reply: z.object({
      cityCodes: z.array(z.string()),
      released: z.int().describe("How many blocks' periods gained figures"),
    }),
  },
  ({ body }, { db }) => publishPeriods(db, body),
);

const withdraw = route(
  {
    method: "post",
    path: "/admin/publishing/withdraw",
    summary: "Take a block's period out of new reports",
    access: "operator",
    body: blockPeriodSchema,
  },
  ({ body }, { db }) => withdrawPeriod(db, body).catch(refuseWith(409)),
);

const restate = route(
  {
    method: "post",
    path: "/admin/publishing/restate",
    summary: "Publish a second version of a block's period, which may reveal a hotel that changed",
    access: "operator",
    body: blockPeriodSchema,
  },
  ({ body }, { db }) => restatePeriod(db, body).catch(refuseWith(409)),
);

export const publishingRoutes = [list, detail, publish, withdraw, restate];
