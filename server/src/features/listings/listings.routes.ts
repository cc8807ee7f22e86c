import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  LISTING_STATUSES,
  listingChangeSchema,
  listingClusterSchema,
  listingFilterSchema,
  listingSchema,
  newListingSchema,
} from "@hotel-invest/common/listings";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import { reviewRoutes } from "../review/review.routes.ts";
import { withAddressChecked } from "./address-check.ts";
import { clusterListings, searchResults } from "./listing-search.ts";
import { pageOfListings, presentListing } from "./listing-view.ts";
import {
  cancelListing,
  changeListing,
  createListing,
  deleteListing,
  readListing,
} from "./listings.service.ts";
import { listings } from "./listings.table.ts";

const search = route(
  {
    method: "get",
    path: "/listings",
    summary: "Live listings, latest approved first",
    access: "guest",
    query: pageQuerySchema.extend(listingFilterSchema.shape),
    reply: pageSchema(listingSchema),
  },
  ({ query }, services) => pageOfListings(services, query, searchResults(services.db, query)),
);

const map = route(
  {
    method: "get",
    path: "/listings/map",
    summary: "Every live listing in view, in at most 100 clusters",
    access: "guest",
    query: listingFilterSchema,
    reply: pageSchema(listingClusterSchema),
  },
  async ({ query }, { db }) => wholeList(await clusterListings(db, query)),
);

const mine = route(
  {
    method: "get",
    path: "/listings/mine",
    summary: "Your listings in every status, latest change first",
    access: "user",
    query: pageQuerySchema,
    reply: pageSchema(listingSchema),
  },
  ({ query, user }, services) => pageOfListings(services, query, eq(listings.ownerId, user.id)),
);

const read = route(
  {
    method: "get",
    path: "/listings/:id",
    summary: "A live listing, or one of your own",
    access: "guest",
    params: idParamsSchema,
    reply: listingSchema,
  },
  async ({ params, user }, services) =>
    presentListing(services, await readListing(services.db, params.id, user)),
);

const create = route(
  {
    method: "post",
    path: "/listings",
    summary: "Save a draft, or submit a listing for review",
    access: "user",
    body: newListingSchema,
    reply: listingSchema,
    status: 201,
    amends: true,
  },
  async ({ body, user, earlierId }, services) => {
    const { clientId, ...sent } = await withAddressChecked(services, body);
    const listing = earlierId
      ? await changeListing(services, user.id, earlierId, sent)
      : await createListing(services, user.id, { ...sent, clientId });
    return presentListing(services, listing);
  },
);

const change = route(
  {
    method: "patch",
    path: "/listings/:id",
    summary:
      "Edit, submit, withdraw or close your listing; an edit sends a live one back to review",
    access: "user",
    params: idParamsSchema,
    body: listingChangeSchema,
    reply: listingSchema,
  },
  async ({ params, body, user }, services) => {
    const change = await withAddressChecked(services, body);
    return presentListing(services, await changeListing(services, user.id, params.id, change));
  },
);

const remove = route(
  {
    method: "delete",
    path: "/listings/:id",
    summary: "Delete your listing; its conversations stay",
    access: "user",
    params: idParamsSchema,
  },
  ({ params, user }, { db }) => deleteListing(db, user.id, params.id),
);

const cancel = route(
  {
    method: "delete",
    path: "/listings/by-client-id/:clientId",
    summary: "Delete the listing that you sent with this clientId, if it arrived",
    access: "user",
    params: newListingSchema.pick({ clientId: true }).required(),
  },
  ({ params, user }, { db }) => cancelListing(db, user.id, params.clientId),
);

const queue = route(
  {
    method: "get",
    path: "/admin/listings",
    summary: "Submitted listings in one status; pending ones come longest waiting first",
    access: "operator",
    query: pageQuerySchema.extend({
      status: z.enum(LISTING_STATUSES).exclude(["draft"]).default("pending"),
    }),
    reply: pageSchema(listingSchema),
  },
  ({ query: { status, ...page } }, services) =>
    pageOfListings(
      services,
      page,
      eq(listings.status, status),
      status === "pending" ? "asc" : "desc",
    ),
);

export const listingRoutes = [
  ...[search, map, mine, read, create, change, remove, cancel, queue],
  ...reviewRoutes("/admin/listings", listings, "rejected"),
];
