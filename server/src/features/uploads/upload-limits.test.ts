import { once } from "node:events";
import { request } from "node:http";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { blankImage } from "../../test/listings.ts";
import { startTestServer } from "../../test/server.ts";
import { uploads } from "./uploads.table.ts";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const upload = async (user, side) =>
  user.post("/uploads", await blankImage(side, side).jpeg().toBuffer());

test("an account's stalled uploads are bounded, hold up nobody else, and free their turns", async () => {
  const [staller, other] = [await server.signUp(), await server.signUp()];
  const refusals = [];
  const stalled = Array.from({ length: 30 }, () => {
    const headers = { authorization: `Bearer ${staller.token}`, "content-length": 1000 };
    const sent = request(`${server.url}/api/uploads`, { method: "POST", headers });
    once(sent, "response").then(
      ([{ statusCode }]) => refusals.push(statusCode),
      () => {},
    );
    sent.on("error", () => {}).write("x");
    return sent;
  });
  await expect.poll(() => refusals, { timeout: 20_000 }).toEqual(Array(10).fill(429));
  expect((await upload(other, 8)).body).toMatchObject({ width: 8 });

  for (const sent of stalled) sent.destroy();
  await expect
    .poll(async () => (await upload(staller, 8)).body, { timeout: 20_000 })
    .toMatchObject({ width: 8 });
});

test("an account whose photos fill its quota can add no new one", async () => {
  const user = await server.signUp();
  const { body: first } = await upload(user, 8);
  const [{ bytes }] = await server.db.select().from(uploads).where(eq(uploads.userId, user.id));
  expect(bytes).toBeGreaterThan(0);
  await server.db
    .update(uploads)
    .set({ bytes: 500 * 2 ** 20 })
    .where(eq(uploads.userId, user.id));
  expect(await upload(user, 9)).toMatchObject({ status: 413, body: { code: "quota_full" } });
  expect((await upload(user, 8)).body.id).toBe(first.id);
});
