import { afterAll, beforeAll, expect, test } from "vitest";
import { liveMallItem, TOWELS } from "../../test/content.ts";
import { uploadPhoto } from "../../test/listings.ts";
import { startTestServer } from "../../test/server.ts";

let server, operator, supplier;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
  supplier = await server.signUp();
});
afterAll(() => server.stop());

const idsAt = async (user, path) => (await user.get(path)).body.items.map(({ id }) => id);
const decide = (verdict, { id, version }, more) =>
  operator.post(`/admin/mall-items/${id}/${verdict}`, { version, ...more });

test("an item and its photos are public only while approved", async () => {
  const photo = await uploadPhoto(supplier);
  const input = { ...TOWELS, photoUrls: [photo.url], priceFromCents: 3250 };
  const item = (await supplier.post("/mall-items", { ...input, status: "live" })).body;
  const seenByGuest = async () => [
    (await idsAt(server.guest, "/mall-items")).includes(item.id),
    (await server.guest.get(`/mall-items/${item.id}`)).status === 200,
    (await server.guest.get(`/uploads/${photo.id}`)).status === 200,
  ];
  expect(await seenByGuest()).toEqual([false, false, false]);
  expect(await idsAt(operator, "/admin/mall-items")).toEqual([item.id]);
  await decide("approve", item);
  expect(await seenByGuest()).toEqual([true, true, true]);

  const edited = (await supplier.put(`/mall-items/${item.id}`, { ...input, title: "Changed" }))
    .body;
  expect(edited.status).toBe("pending");
  expect((await decide("approve", item)).status).toBe(409);
  expect(await seenByGuest()).toEqual([false, false, false]);

  await decide("approve", edited);
  await supplier.post(`/mall-items/${item.id}/withdraw`);
  expect(await seenByGuest()).toEqual([false, false, false]);
});

test("a rejected item shows its supplier the reason, and can be resubmitted", async () => {
  const item = (await supplier.post("/mall-items", TOWELS)).body;
  await decide("reject", item, { reason: "No sizes" });
  expect((await supplier.get("/me/mall-items")).body.items[0]).toMatchObject({
    status: "hidden",
    rejectReason: "No sizes",
  });
  expect((await supplier.put(`/mall-items/${item.id}`, TOWELS)).body).toMatchObject({
    status: "pending",
    rejectReason: null,
  });
});

test("the list filters by kind and category", async () => {
  await liveMallItem(supplier, operator);
  const advice = await liveMallItem(supplier, operator, {
    kind: "service",
    category: "consulting",
  });
  const design = await liveMallItem(supplier, operator, {
    kind: "service",
    category: "renovation",
  });
  expect(await idsAt(server.guest, "/mall-items?kind=service")).toEqual([design.id, advice.id]);
  expect(await idsAt(server.guest, "/mall-items?category=consulting")).toEqual([advice.id]);
});

test("bad input is named by its field", async () => {
  const faultsOf = async (change) =>
    Object.keys((await supplier.post("/mall-items", { ...TOWELS, ...change })).body.fields);
  expect(await faultsOf({ category: "consulting" })).toEqual(["category"]);
  expect(await faultsOf({ title: "", priceFromCents: -1 })).toEqual(["title", "priceFromCents"]);
  expect(await faultsOf({ photoUrls: [(await uploadPhoto(operator)).url] })).toEqual(["photoUrls"]);
});

test("only its supplier changes an item, and it goes with their account", async () => {
  const leaver = await server.signUp();
  const path = `/mall-items/${(await liveMallItem(leaver, operator)).id}`;
  const replies = [
    await supplier.put(path, TOWELS),
    await supplier.post(`${path}/withdraw`),
    await supplier.delete(path),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await server.guest.get(path)).status).toBe(200);
  await leaver.delete("/me");
  expect((await server.guest.get(path)).status).toBe(404);
});

test("a quote request opens a chat, and the supplier's reply answers it", async () => {
  const buyer = await server.signUp();
  const item = await liveMallItem(supplier, operator);
  const request = { itemId: item.id, note: "By March", quantity: 1200 };
  expect((await supplier.post("/quotes", request)).body.code).toBe("own_subject");
  const quote = (await buyer.post("/quotes", request)).body;
  const chat = `/conversations/${quote.conversationId}/messages`;
  expect((await supplier.get(chat)).body.items).toMatchObject([
    { text: "Quote request, quantity 1,200\nBy March" },
  ]);

  const received = async () => (await supplier.get("/quotes?side=received")).body.items;
  await buyer.post(chat, { clientId: "a", text: "Any news?" });
  expect(await received()).toMatchObject([{ ...request, itemTitle: item.title, status: "sent" }]);
  await supplier.post(chat, { clientId: "a", text: "¥30 each" });
  expect((await buyer.get("/quotes")).body.items).toMatchObject([
    { id: quote.id, status: "answered" },
  ]);

  expect((await operator.post(`/quotes/${quote.id}/close`)).status).toBe(404);
  await buyer.post(`/quotes/${quote.id}/close`);
  await supplier.post(chat, { clientId: "b", text: "Thanks" });
  await supplier.delete(`/mall-items/${item.id}`);
  expect(await received()).toMatchObject([{ status: "closed" }]);
  expect((await buyer.post("/quotes", request)).status).toBe(404);
  await buyer.delete("/me");
  expect(await received()).toEqual([]);
});
