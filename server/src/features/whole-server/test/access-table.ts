/** Every route, a valid request to it about the owner's things, and what each caller must get. */
import { editOf, rivalFrom } from "@hotel-invest/common/forecast";
import { randomUUID } from "node:crypto";
import { Authenticator } from "../../../test/authenticator.ts";
import { TOWELS } from "../../../test/content.ts";
import { TRANSFER } from "../../../test/listings.ts";
import { of, type Example } from "./examples.ts";
import * as input from "./inputs.ts";
import { CIRCLE, HUANGPU, PUBLISHED, SHANGHAI } from "./market.ts";
import type { World } from "./world.ts";

/** They call in this order, so the owner's success also shows that no refusal did harm. */
export const CALLERS = ["guest", "stranger", "operator", "owner"] as const;

type Statuses = [guest: number, stranger: number, operator: number, owner: number];
export type Row = [route: string, statuses: Statuses, example?: Example];

const anyone = (status = 200): Statuses => [status, status, status, status];
const signedIn = (status = 200): Statuses => [401, status, status, status];
const ownerOnly = (status = 200): Statuses => [401, 404, 404, status];
const operatorOnly = (status = 200): Statuses => [401, 403, status, 403];
const paid = (status = 200): Statuses => [401, 402, 402, status];

async function signInCode({ server }: World): Promise<object> {
  const email = `${randomUUID()}@example.com`;
  await server.guest.post("/auth/code", { email });
  return { email, code: server.printed.at(-1)?.slice(-6) };
}

async function passkeyAnswer(world: World): Promise<object> {
  await world.get("passkey");
  const { body } = await world.server.guest.post<{ challenge: string }>("/auth/passkey/challenge");
  return world.device.get(body.challenge);
}

async function newPasskey({ owner, device }: World): Promise<object> {
  const { body } = await owner.post<{ challenge: string }>("/me/passkeys/challenge");
  return new Authenticator(device.rpId, device.origin).create(body.challenge);
}

const unique = (): string => randomUUID();
const claim = { receipt: () => `test:credit-1:${randomUUID()}` };
const ownersRows = { query: { userId: of("account") } };
const brand = { ...input.BRAND, name: unique };
const course = { ...input.COURSE, lessons: [{ ...input.LESSON, videoId: of("video") }] };
const bounds = { south: 31.1, west: 121.3, north: 31.3, east: 121.6 };
const favourite = { targetType: "listing", targetId: of("peerListing") };
const [approval, rejection] = [{ version: 1 }, { version: 1, reason: "Blurred photos" }];

// prettier-ignore
export const ACCESS_TABLE: Row[] = [
  ["GET /health", anyone()],
  ["GET /service", anyone()],

  ["POST /auth/code", anyone(), { body: { phone: "13800138000" } }],
  ["POST /auth/verify", anyone(), { body: signInCode }],
  ["POST /auth/sign-out", signedIn(204)],
  ["POST /auth/passkey/challenge", anyone()],
  ["POST /auth/passkey/verify", anyone(), { body: { credential: passkeyAnswer } }],
  ["POST /me/passkeys/challenge", signedIn()],
  ["POST /me/passkeys", [401, 400, 400, 201], { body: { credential: newPasskey } }],
  ["GET /me/passkeys", signedIn()],
  ["DELETE /me/passkeys/:id", ownerOnly(204), { at: "passkey" }],
  ["GET /me", signedIn()],
  ["PATCH /me", signedIn(), { body: { displayName: "陈先生" } }],
  ["DELETE /me", signedIn(204)],
  ["GET /admin/me", operatorOnly()],
  ["GET /admin/users", operatorOnly()],
  ["GET /admin/users/:id", operatorOnly(), { at: "account" }],
  ["PUT /admin/users/:id/suspension", operatorOnly(), { at: "account", body: { suspended: false } }],
  ["POST /admin/purchases/:id/revoke", operatorOnly(), { at: "purchase" }],
  ["GET /admin/audit", operatorOnly()],

  ["GET /products", anyone()],
  ["GET /entitlements", signedIn()],
  ["POST /entitlements/confirm", signedIn(), { body: claim }],
  ["POST /entitlements/restore", signedIn(), { body: { receipts: [claim] } }],
  ["GET /entitlements/history", signedIn()],
  ["GET /entitlements/passes", signedIn()],
  ["GET /admin/products", operatorOnly()],
  ["GET /admin/products/:id", operatorOnly(), { params: { id: "credit-1" } }],
  ["PUT /admin/products/:id", operatorOnly(), { params: { id: "credit-1" }, body: { priceCents: 100, onSale: true } }],
  ["GET /admin/ledger", operatorOnly(), ownersRows],
  ["GET /admin/purchases", operatorOnly(), ownersRows],
  ["POST /admin/users/:id/grants", operatorOnly(201), { at: "account", body: { productId: "credit-1", reference: unique } }],

  ["GET /cities", anyone()],
  ["GET /cities/:code/districts", anyone(), { params: { code: SHANGHAI } }],
  ["POST /geo/geocode", anyone(), { body: { address: "上海市黄浦区" } }],
  ["GET /geo/map", anyone(), { query: bounds }],
  ["GET /indicators/cities", anyone()],
  ["GET /indicators", anyone(), { query: { cityCode: SHANGHAI } }],
  ["GET /indicators", [402, 402, 402, 200], { query: { districtCode: HUANGPU } }],

  ["GET /site-coverage", anyone(), { query: CIRCLE }],
  ["POST /site-reports", paid(201), { body: CIRCLE }],
  ["POST /site-reports", paid(201), { body: { cityCode: SHANGHAI } }],
  ["GET /site-reports", signedIn()],
  ["GET /site-reports/:id", ownerOnly(), { at: "siteReport" }],
  ["PATCH /site-reports/:id", ownerOnly(), { at: "siteReport", body: { saved: false } }],
  ["PATCH /site-reports/:id/survey", ownerOnly(), { at: "siteReport", body: editOf(rivalFrom({ ...CIRCLE, name: "Rival", brand: null, tier: null, rooms: 80 })) }],
  ["GET /site-reports/:id/survey-photos", ownerOnly(), { at: "siteReport" }],
  ["DELETE /site-reports/:id", ownerOnly(204), { at: "siteReport" }],
  ["GET /site-reports/:id/appraisal", ownerOnly(), { at: "siteReport" }],
  ["POST /site-reports/:id/copies", ownerOnly(201), { at: "siteReport", body: { plan: {} } }],
  ["POST /site-reports/:id/links", ownerOnly(201), { at: "siteReport", body: { days: 7 } }],
  ["GET /site-reports/:id/links", ownerOnly(), { at: "siteReport" }],
  ["DELETE /memo-links/:id", ownerOnly(204), { at: "memoLink" }],
  ["GET /memos/:token", anyone(), { at: "memoToken" }],
  ["GET /memos/:token", anyone(404), { params: { token: "0".repeat(32) } }],
  ["GET /memos/:token/workbook.xlsx", anyone(), { at: "memoToken" }],
  ["GET /memos/:token/photos/:id", anyone(404), { at: "photo", params: { token: of("memoToken") } }],
  ["GET /site-reports/:id/newer-data", ownerOnly(), { at: "siteReport" }],

  ["POST /admin/import-files", operatorOnly(201), { query: { name: "a.csv" }, body: input.COMPANIES_CSV }],
  ["GET /admin/import-files/:id", operatorOnly(), { at: "importFile", query: { table: "companies" } }],
  ["GET /admin/import-files/:id/skipped", operatorOnly(), { at: "importedFile" }],
  ["POST /admin/imports", operatorOnly(), { body: { ...input.IMPORT_OPTIONS, fileId: of("importFile"), dryRun: true } }],
  ["GET /admin/imports", operatorOnly()],
  ["POST /admin/imports/:id/undo", operatorOnly(204), { at: "import", body: {} }],
  ["GET /admin/import-templates/:table", operatorOnly(), { params: { table: "hotels" } }],
  ["GET /admin/coverage", operatorOnly()],
  ["PUT /admin/coverage/:id", operatorOnly(204), { params: { id: SHANGHAI }, body: { hotelsComplete: true } }],
  ["GET /admin/backtest", operatorOnly()],
  ["GET /admin/hotels", operatorOnly()],
  ["GET /admin/publishing", operatorOnly()],
  ["GET /admin/publishing/:cityCode/:table", operatorOnly(), { params: { cityCode: SHANGHAI, table: "costs" } }],
  ["POST /admin/publishing/publish", operatorOnly(), { body: { table: "costs", cityCode: SHANGHAI, periods: ["2026-06"] } }],
  ["POST /admin/publishing/withdraw", operatorOnly(204), { body: PUBLISHED }],
  ["POST /admin/publishing/restate", operatorOnly(204), { body: PUBLISHED }],

  ["POST /uploads", signedIn(201), { body: input.PHOTO }],
  ["GET /uploads/:id", anyone(), { at: "publicPhoto" }],
  ["GET /uploads/:id", anyone(), { at: "photo", query: of("photo", "query") }],
  ["GET /uploads/:id", anyone(404), { at: "photo" }],

  ["GET /listings", anyone()],
  ["GET /listings/map", anyone(), { query: bounds }],
  ["GET /listings/mine", signedIn()],
  ["GET /listings/:id", anyone(), { at: "liveListing" }],
  ["GET /listings/:id", [404, 404, 200, 200], { at: "pendingListing" }],
  ["GET /listings/:id", [404, 404, 404, 200], { at: "draftListing" }],
  ["POST /listings", signedIn(201), { body: TRANSFER }],
  ["POST /listings", [401, 400, 400, 201], { body: { ...TRANSFER, photoUrls: [of("photo", "url")] } }],
  ["PATCH /listings/:id", ownerOnly(), { at: "liveListing", body: { rooms: 81 } }],
  ["DELETE /listings/:id", ownerOnly(204), { at: "liveListing" }],
  ["DELETE /listings/by-client-id/:clientId", signedIn(204), { params: { clientId: "unsent" } }],
  ["GET /admin/listings", operatorOnly()],
  ["POST /admin/listings/:id/approve", operatorOnly(), { at: "pendingListing", body: approval }],
  ["POST /admin/listings/:id/reject", operatorOnly(), { at: "pendingListing", body: rejection }],
  ["POST /reports", signedIn(201), { body: { targetId: of("peerListing"), reason: "Sold long ago" } }],
  ["GET /admin/reports", operatorOnly()],
  ["PATCH /admin/reports/:id", operatorOnly(), { at: "abuseReport", body: { status: "dismissed" } }],

  ["GET /favourites", signedIn()],
  ["GET /favourites/keys", signedIn()],
  ["POST /favourites", signedIn(204), { body: favourite }],
  ["POST /favourites", ownerOnly(204), { body: { targetType: "company", targetId: of("company") } }],
  ["DELETE /favourites/:targetType/:targetId", signedIn(204), { at: "favourite", params: favourite }],

  ["POST /conversations", [401, 201, 201, 422], { body: { subjectType: "listing", subjectId: of("liveListing") } }],
  ["POST /conversations", [401, 404, 404, 422], { body: { subjectType: "listing", subjectId: of("pendingListing") } }],
  ["GET /conversations", signedIn()],
  ["GET /me/unread", signedIn()],
  ["GET /conversations/:id", ownerOnly(), { at: "conversation" }],
  ["GET /conversations/:id/messages", ownerOnly(), { at: "conversation" }],
  ["POST /conversations/:id/messages", ownerOnly(201), { at: "conversation", body: { clientId: unique, text: "Hello" } }],
  ["PUT /conversations/:id/block", ownerOnly(), { at: "conversation", body: { blocked: false } }],
  ["POST /conversations/:id/read", ownerOnly(204), { at: "enquiry", body: { seq: 1 } }],

  ["GET /mall-items", anyone()],
  ["GET /me/mall-items", signedIn()],
  ["GET /mall-items/:id", anyone(), { at: "liveItem" }],
  ["GET /mall-items/:id", [404, 404, 404, 200], { at: "pendingItem" }],
  ["POST /mall-items", signedIn(201), { body: TOWELS }],
  ["POST /mall-items", [401, 400, 400, 201], { body: { ...TOWELS, photoUrls: [of("photo", "url")] } }],
  ["PUT /mall-items/:id", ownerOnly(), { at: "liveItem", body: TOWELS }],
  ["POST /mall-items/:id/withdraw", ownerOnly(), { at: "liveItem" }],
  ["DELETE /mall-items/:id", ownerOnly(204), { at: "liveItem" }],
  ["GET /admin/mall-items", operatorOnly()],
  ["POST /admin/mall-items/:id/approve", operatorOnly(), { at: "pendingItem", body: approval }],
  ["POST /admin/mall-items/:id/reject", operatorOnly(), { at: "pendingItem", body: rejection }],
  ["POST /quotes", signedIn(201), { body: { itemId: of("peerItem"), note: "200, please" } }],
  ["GET /quotes", signedIn()],
  ["POST /quotes/:id/close", ownerOnly(), { at: "quote" }],

  ["GET /brands", anyone()],
  ["GET /brands/:id", anyone(), { at: "brand" }],
  ["GET /brand-segments", anyone()],
  ["GET /brand-matches", anyone(), { query: { cityCode: SHANGHAI, budgetCents: 1e8, areaSqm: 4000, segment: of("brand", "segment") } }],
  ["GET /admin/brands", operatorOnly()],
  ["GET /admin/brands/:id", operatorOnly(), { at: "brand" }],
  ["POST /admin/brands", operatorOnly(201), { body: brand }],
  ["PUT /admin/brands/:id", operatorOnly(), { at: "brand", body: brand }],

  ["POST /roi-scenarios", signedIn(201), { body: { inputs: input.ROI_INPUTS } }],
  ["PUT /roi-scenarios/:id", ownerOnly(), { at: "scenario", body: { inputs: input.ROI_INPUTS } }],
  ["GET /roi-scenarios", signedIn()],
  ["DELETE /roi-scenarios/:id", ownerOnly(204), { at: "scenario" }],
  ["POST /ops-entries", signedIn(201), { body: input.OPS_ENTRY }],
  ["GET /ops-entries", signedIn()],
  ["GET /ops-entries/:id/analysis", ownerOnly(), { at: "opsEntry" }],
  ["PUT /ops-entries/:id", ownerOnly(), { at: "opsEntry", body: input.OPS_ENTRY }],
  ["DELETE /ops-entries/:id", ownerOnly(204), { at: "opsEntry" }],
  ["POST /client-searches", paid(201), { body: CIRCLE }],
  ["GET /client-searches", signedIn()],
  ["GET /client-searches/:id", ownerOnly(), { at: "clientSearch" }],
  ["GET /client-searches/:id/companies", ownerOnly(), { at: "clientSearch" }],

  ["GET /courses", anyone()],
  ["GET /courses/:id", anyone(), { at: "course" }],
  ["GET /videos/:id", anyone(), { at: "signedVideo", query: of("signedVideo", "query") }],
  ["GET /videos/:id", anyone(404), { at: "signedVideo" }],
  ["GET /progress", signedIn(), { query: { courseId: of("progress") } }],
  ["PUT /progress", signedIn(), { body: { courseId: of("course"), lessonId: of("lesson"), positionSec: 5 } }],
  ["GET /admin/courses", operatorOnly()],
  ["GET /admin/courses/:id", operatorOnly(), { at: "course" }],
  ["POST /admin/courses", operatorOnly(201), { body: course }],
  ["PUT /admin/courses/:id", operatorOnly(), { at: "course", body: course }],
  ["DELETE /admin/courses/:id", operatorOnly(204), { at: "course" }],
  ["POST /admin/videos", operatorOnly(201), { body: input.VIDEO }],

  ["GET /events", anyone()],
  ["GET /events/:id", anyone(), { at: "event" }],
  ["GET /registrations", signedIn()],
  ["POST /registrations", signedIn(201), { body: { eventId: of("event") } }],
  ["DELETE /registrations/:eventId", ownerOnly(), { at: "seat" }],
  ["GET /notices", signedIn()],
  ["DELETE /notices/:id", ownerOnly(204), { at: "notice" }],
  ["GET /admin/events", operatorOnly()],
  ["GET /admin/events/:id", operatorOnly(), { at: "event" }],
  ["POST /admin/events", operatorOnly(201), { body: input.EVENT }],
  ["PUT /admin/events/:id", operatorOnly(), { at: "seat", body: input.EVENT }],
  ["POST /admin/events/:id/cancel", operatorOnly(), { at: "seat" }],
  ["GET /admin/events/:id/attendees", operatorOnly(), { at: "seat" }],

  ["GET /articles", anyone()],
  ["GET /articles/headlines", anyone()],
  ["GET /articles/:id", anyone(), { at: "article" }],
  ["GET /articles/:id", anyone(404), { at: "scheduledArticle" }],
  ["GET /admin/articles", operatorOnly()],
  ["GET /admin/articles/:id", operatorOnly(), { at: "scheduledArticle" }],
  ["POST /admin/articles", operatorOnly(201), { body: input.ARTICLE }],
  ["PUT /admin/articles/:id", operatorOnly(), { at: "article", body: input.ARTICLE }],
  ["DELETE /admin/articles/:id", operatorOnly(204), { at: "article" }],
];
