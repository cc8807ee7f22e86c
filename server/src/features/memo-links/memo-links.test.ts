import { rivalFrom } from "@hotel-invest/common/forecast";
import { eq } from "drizzle-orm";
import { readXlsx } from "hucre/xlsx";
import { afterAll, expect, test } from "vitest";
import { createApp } from "../../app.ts";
import { liveLog } from "../../http/request-log.ts";
import { addHotels, bareHotels, PEOPLES_SQUARE } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";
import { PHOTO } from "../whole-server/test/inputs.ts";
import { memoLinks } from "./memo-links.table.ts";

const server = await startTestServer();
afterAll(server.stop);
await addHotels(server.db, bareHotels(PEOPLES_SQUARE));

const PLAN = {
  areaSqm: 4500,
  rent: { cents: 220, per: "sqmDay" },
  adrCents: 38_000,
  occupancy: 0.8,
};

const open = (path) => fetch(server.url + path);
const textAt = async (path) => (await open(path)).text();
const statusesOf = (...paths) => Promise.all(paths.map(async (path) => (await open(path)).status));
const cellsAt = async (path) =>
  (await readXlsx(await (await open(path)).arrayBuffer())).sheets.flatMap(({ rows }) =>
    rows.flat(),
  );

async function ownerWithReport(request = {}) {
  const owner = await server.signUp({ credits: 1 });
  const { body: report } = await owner.post("/site-reports", {
    ...PEOPLES_SQUARE,
    radiusKm: 2,
    plan: PLAN,
    ...request,
  });
  const path = `/site-reports/${report.id}`;
  const share = async (choices = {}) => (await owner.post(`${path}/links`, choices)).body;
  return { owner, report, path, share };
}

test("a link opens the memo and its workbook with no sign-in, and neither is kept or indexed", async () => {
  const { owner, path, share } = await ownerWithReport({ name: "东站项目" });
  const { paybackMonths, walkAwayRentCents } = (await owner.get(`${path}/appraisal`)).body;
  const link = await share({ language: "zh" });
  expect(link.url).toMatch(/^\/api\/memos\/[0-9a-f]{32}$/);
  expect(Math.round((Date.parse(link.expiresAt) - Date.now()) / 86_400_000)).toBe(30);

  const [page, workbook] = [await open(link.url), await open(link.workbookUrl)];
  for (const { headers } of [page, workbook]) {
    expect(headers.get("cache-control")).toBe("no-store");
    expect(headers.get("x-robots-tag")).toContain("noindex");
  }
  const html = await page.text();
  expect(html).toContain(`<b>${paybackMonths} 个月</b`);
  expect(html).toContain(`href="${link.workbookUrl}"`);
  expect(html).not.toMatch(/<script|暂无数据/);
  expect(decodeURIComponent(workbook.headers.get("content-disposition"))).toContain(
    "东站项目.xlsx",
  );
  expect(await cellsAt(link.workbookUrl)).toContain(walkAwayRentCents / 100);
});

test("a link keeps the plan that was shared, and the owner's words stay text", async () => {
  const name = '=1+1 </title><script>"';
  const { owner, path, share } = await ownerWithReport({ name, plan: { ...PLAN, brand: "<img>" } });
  const link = await share();
  const html = await textAt(link.url);
  expect(html).not.toMatch(/<script|<img/);
  expect(await cellsAt(link.workbookUrl)).toContain(name);

  await owner.patch(path, { name: "Later", terms: { rent: { cents: 300, per: "sqmDay" } } });
  expect(await textAt(link.url)).toBe(html);
  expect(await textAt((await share()).url)).toContain("¥3.00/m²/day");
});

test("a survey's counts go with the memo, and its notes and photos only if chosen", async () => {
  const { owner, report, path, share } = await ownerWithReport();
  const { body: photo } = await owner.post("/uploads", PHOTO);
  const visits = [{ date: "2027-01-04", priceCents: 28_800, roomsTaken: 60 }];
  const rival = {
    ...rivalFrom(report.hotels[1]),
    rooms: 80,
    visits,
    note: "Damp lobby",
    photoIds: [photo.id],
  };
  expect((await owner.patch(path, { survey: { rivals: [rival] } })).status).toBe(200);

  for (const choices of [{}, { notes: true }, { photos: true }]) {
    const { notes = false, photos = false } = choices;
    const link = await share(choices);
    const [html, photoUrl] = [await textAt(link.url), `${link.url}/photos/${photo.id}`];
    expect(html).toContain("60 · 75%");
    expect(html.includes("Damp lobby")).toBe(notes);
    expect((await cellsAt(link.workbookUrl)).includes("Damp lobby")).toBe(notes);
    expect(html.includes(photo.id)).toBe(photos);
    expect(await statusesOf(photoUrl)).toEqual([photos ? 200 : 404]);
    await owner.delete(`/memo-links/${link.id}`);
    expect(await statusesOf(photoUrl)).toEqual([404]);
  }
});

test("a link shows nobody else's photo, nor one that has left the survey", async () => {
  const { owner, report, path, share } = await ownerWithReport();
  const surveyWith = (...photoIds) =>
    owner.patch(path, { survey: { rivals: [{ ...rivalFrom(report.hotels[0]), photoIds }] } });
  const { body: foreign } = await (await server.signUp()).post("/uploads", PHOTO);
  expect((await surveyWith(foreign.id)).status).toBe(400);

  const { body: own } = await owner.post("/uploads", PHOTO);
  await surveyWith(own.id);
  const link = await share({ photos: true });
  const photoUrls = [own, foreign].map(({ id }) => `${link.url}/photos/${id}`);
  expect(await statusesOf(...photoUrls)).toEqual([200, 404]);
  await surveyWith();
  expect(await statusesOf(...photoUrls)).toEqual([404, 404]);
  expect(await textAt(link.url)).not.toContain("<img");
});

const expire = ({ link }) =>
  server.db.update(memoLinks).set({ expiresAt: link.createdAt }).where(eq(memoLinks.id, link.id));

test.each([
  ["is revoked", ({ owner, link }) => owner.delete(`/memo-links/${link.id}`)],
  ["expires", expire],
  ["loses its report", ({ owner, path }) => owner.delete(path)],
  ["loses its account", ({ owner }) => owner.delete("/me")],
])("a link that %s is like one that never was", async (_, end) => {
  const { owner, path, share } = await ownerWithReport();
  const link = await share();
  expect((await owner.get(`${path}/links`)).body.items).toEqual([link]);
  await end({ owner, path, link });
  expect(await statusesOf(link.url, link.workbookUrl)).toEqual([404, 404]);
  expect(await textAt(link.url)).toBe(await textAt("/api/memos/abc"));
  expect(await textAt(link.url)).toContain("链接已失效");
  expect((await owner.get(`${path}/links`)).body.items ?? []).toEqual([]);
});

test("the log names the route, and never the link", async () => {
  const link = await (await ownerWithReport()).share();
  const lines = [];
  const app = createApp({
    ...server.services,
    log: liveLog("trace", { write: (line) => lines.push(line) }),
  });
  for (const path of [link.url, link.workbookUrl, `${link.url}/mistyped`]) await app.request(path);
  expect(lines).toHaveLength(3);
  expect(lines.join()).not.toContain(link.url.slice(-32));
});

test("a link can't be made to last past 90 days", async () => {
  expect(await (await ownerWithReport()).share({ days: 91 })).toMatchObject({
    fields: { days: "Must be at most 90" },
  });
});
