import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { editOf, rivalFrom } from "@hotel-invest/common/forecast";
import { afterAll, beforeAll, expect, test } from "vitest";
import { submitListing, uploadPhoto } from "../../test/listings.ts";
import { addHotels, bareHotels, PEOPLES_SQUARE } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";

const CIRCLE = { ...PEOPLES_SQUARE, radiusKm: 3 };
const night = (day, roomsTaken) => ({ date: `2026-11-${day}`, priceCents: 30_000, roomsTaken });

let server;
beforeAll(async () => {
  server = await startTestServer();
  await addHotels(server.db, bareHotels(PEOPLES_SQUARE));
});
afterAll(() => server.stop());

async function surveyor() {
  const user = await server.signUp({ credits: 2 });
  const report = (await user.post("/site-reports", CIRCLE)).body;
  const path = `/site-reports/${report.id}`;
  const first = editOf(rivalFrom({ ...report.hotels[0], rooms: 80 }));
  const edit = (changes) => user.patch(`${path}/survey`, { ...first, ...changes });
  const rivals = async () => (await user.get(path)).body.survey.rivals;
  return { user, report, path, edit, rivals };
}

test("edits from several phones, repeated and at once, are all kept once", async () => {
  const { edit, rivals } = await surveyor();
  const edits = [{ visits: [night(10, 60)] }, { visits: [night(11, 70)] }, { set: { note: "旧" } }];
  await Promise.all([...edits, ...edits].map(edit));
  expect(await rivals()).toMatchObject([{ note: "旧", visits: [night(10, 60), night(11, 70)] }]);

  await edit({ set: { rooms: 65 } });
  expect((await rivals())[0].rooms).toBe(70);
  await edit({ visits: [{ ...night(10, null), priceCents: null }] });
  expect((await rivals())[0].visits).toEqual([night(11, 70)]);
  await edit({ remove: true });
  expect(await rivals()).toEqual([]);
});

test("more rooms taken than there are is refused on its field", async () => {
  const { body } = await (await surveyor()).edit({ visits: [night(10, 81)] });
  expect(body.fields).toEqual({ "visits.0.roomsTaken": "More than the hotel's rooms" });
});

test("a survey changes no table but its report's, and nobody else's reply", async () => {
  async function tables() {
    const { rows } = await server.db.execute(`select tablename from pg_tables
      where schemaname = 'public' and tablename <> 'site_reports' order by 1`);
    const selects = rows.map(({ tablename }) => `select t::text as row from "${tablename}" t`);
    return (await server.db.execute(`${selects.join(" union all ")} order by 1`)).rows;
  }
  const [{ edit }, other] = [await surveyor(), await surveyor()];
  const before = await tables();
  expect((await edit({ set: { rooms: 99, excluded: true }, visits: [night(10, 60)] })).status).toBe(
    200,
  );
  expect(await tables()).toEqual(before);
  const { id, createdAt } = other.report;
  expect({ ...(await other.user.post("/site-reports", CIRCLE)).body, id, createdAt }).toEqual(
    other.report,
  );
});

test("photos are private, the owner's own, and go with the last thing that uses them", async () => {
  const { user, path, edit } = await surveyor();
  const [onlyHere, alsoListed] = [await uploadPhoto(user), await uploadPhoto(user)];
  const strangers = await uploadPhoto(await server.signUp());
  await submitListing(user, { photoUrls: [alsoListed.url] });
  expect((await edit({ addPhotos: [strangers.url] })).status).toBe(400);
  const { survey } = (await edit({ addPhotos: [onlyHere.url, alsoListed.url] })).body;
  survey.rivals[0].photoIds.push(strangers.id);
  expect((await user.patch(path, { survey })).status).toBe(400);

  const statusOf = async (url) => (await server.guest.get(url.replace("/api", ""))).status;
  const urls = (await user.get(`${path}/survey-photos`)).body;
  expect([await statusOf(urls[onlyHere.id]), await statusOf(`/uploads/${onlyHere.id}`)]).toEqual([
    200, 404,
  ]);

  const copy = (await user.post(`${path}/copies`, { plan: { rooms: 50 } })).body;
  await user.delete(path);
  expect(await statusOf(onlyHere.url)).toBe(200);
  await user.delete(`/site-reports/${copy.id}`);
  const files = await readdir(join(server.storage.dataDir, "uploads", user.id));
  expect(new Set(files.map((name) => name.split(".")[0]))).toEqual(new Set([alsoListed.id]));
});
