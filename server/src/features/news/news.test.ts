import { afterAll, beforeAll, expect, test } from "vitest";
import { inDays } from "../../test/content.ts";
import { startTestServer } from "../../test/server.ts";

let server, operator;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
});
afterAll(() => server.stop());

const publish = async (fields) =>
  (await operator.post("/admin/articles", { title: "Rents", body: "长".repeat(500), ...fields }))
    .body;

test("readers get published articles, latest first, and never a scheduled one", async () => {
  const older = await publish({ publishedAt: inDays(-2) });
  const scheduled = await publish({ publishedAt: inDays(1) });
  const latest = await publish();

  const { items } = (await server.guest.get("/articles")).body;
  expect(items.map(({ id }) => id)).toEqual([latest.id, older.id]);
  expect(items[0].body).toHaveLength(500);
  const headlines = (await server.guest.get("/articles/headlines")).body.items;
  expect(headlines.map(({ id }) => id)).toEqual([latest.id, older.id]);
  expect([headlines[0].excerpt, headlines[0].body]).toEqual(["长".repeat(120), undefined]);
  expect((await server.guest.get(`/articles/${latest.id}`)).body.body).toHaveLength(500);
  expect((await server.guest.get(`/articles/${scheduled.id}`)).status).toBe(404);
  expect((await operator.get("/admin/articles")).body.items[0].id).toBe(scheduled.id);
});

test("only an operator edits or deletes, and an edit keeps the date", async () => {
  const { id, publishedAt } = await publish({ publishedAt: inDays(-9) });
  const edit = { title: "Corrected", body: "New text" };
  expect((await (await server.signUp()).put(`/admin/articles/${id}`, edit)).status).toBe(403);
  expect((await operator.put(`/admin/articles/${id}`, edit)).body).toMatchObject({
    ...edit,
    publishedAt,
  });
  await operator.delete(`/admin/articles/${id}`);
  expect((await server.guest.get(`/articles/${id}`)).status).toBe(404);
});

test("bad input is named by its field", async () => {
  const { fields } = await publish({ title: " ", publishedAt: "0001-01-01T00:00:00Z" });
  expect(Object.keys(fields)).toEqual(["title", "publishedAt"]);
  expect((await publish({ publishedAt: "soon" })).fields).toHaveProperty("publishedAt");
});
