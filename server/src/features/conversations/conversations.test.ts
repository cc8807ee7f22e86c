import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { liveListing, submitListing, TRANSFER, uploadPhoto } from "../../test/listings.ts";
import { startTestServer } from "../../test/server.ts";
import { conversations } from "./conversations.table.ts";

let server, operator;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
});
afterAll(() => server.stop());

const contact = (user, { id }) =>
  user.post("/conversations", { subjectType: "listing", subjectId: id });
const inbox = async (user) => (await user.get("/conversations")).body.items;
const unread = async (user) => (await user.get("/me/unread")).body.total;

async function startChat() {
  const [seller, buyer] = [await server.signUp(), await server.signUp()];
  const listing = await liveListing(seller, operator);
  const { id } = (await contact(buyer, listing)).body;
  const path = `/conversations/${id}`;
  const send = (user, text, more = {}) =>
    user.post(`${path}/messages`, { clientId: randomUUID(), text, ...more });
  const texts = async (user, after = 0) =>
    (await user.get(`${path}/messages?after=${after}`)).body.items.map(({ text }) => text);
  return { seller, buyer, listing, id, path, send, texts };
}

test("there is one conversation for each subject and enquirer, and none with oneself", async () => {
  const { seller, buyer, listing, id } = await startChat();
  expect((await contact(buyer, listing)).body).toMatchObject({
    id,
    participantIds: [buyer.id, seller.id],
    subjectTitle: listing.title,
    subjectState: "live",
  });
  expect((await contact(await server.signUp(), listing)).body.id).not.toBe(id);
  expect((await contact(seller, listing)).body.code).toBe("own_subject");
  expect((await contact(server.guest, listing)).status).toBe(401);
  expect((await contact(buyer, await submitListing(seller))).status).toBe(404);
});

test("the owner sees a conversation once it has a message, and neither sees a contact detail", async () => {
  const { seller, buyer, send } = await startChat();
  expect(await inbox(seller)).toEqual([]);
  expect(await inbox(buyer)).toHaveLength(1);
  await send(buyer, "Is it available?");
  expect(await inbox(seller)).toMatchObject([
    { lastMessage: { text: "Is it available?" }, unread: { [seller.id]: 1, [buyer.id]: 0 } },
  ]);
  expect(JSON.stringify([await inbox(seller), await inbox(buyer)])).not.toContain("@example.com");
});

test("the conversation with the latest message comes first", async () => {
  const { seller, buyer, listing, id, send } = await startChat();
  const later = (await contact(buyer, await liveListing(seller, operator))).body;
  expect((await inbox(buyer)).map(({ id }) => id)).toEqual([later.id, id]);
  await send(seller, "Hello");
  expect((await inbox(buyer))[0].subjectId).toBe(listing.id);
});

test("a poll gives what follows a seq, and a replayed send adds nothing", async () => {
  const { seller, buyer, send, texts } = await startChat();
  const first = (await send(buyer, "one", { clientId: "a" })).body;
  expect((await send(buyer, "one", { clientId: "a" })).body).toEqual(first);
  expect((await send(seller, "two", { clientId: "a" })).body.seq).toBe(2);
  expect((await send(buyer, "one", { clientId: "a" })).body).toEqual(first);
  expect(await texts(seller)).toEqual(["one", "two"]);
  expect(await texts(seller, "")).toEqual(["one", "two"]);
  expect(await texts(seller, 1)).toEqual(["two"]);
  expect(await unread(seller)).toBe(1);
});

test("unread counts only the other's messages past the read mark, which never moves back", async () => {
  const { seller, buyer, path, send } = await startChat();
  for (const user of [buyer, buyer, seller, buyer]) await send(user, "hi");
  expect([await unread(seller), await unread(buyer)]).toEqual([3, 1]);
  await seller.post(`${path}/read`, { seq: 2 });
  await seller.post(`${path}/read`, { seq: 1 });
  expect(await unread(seller)).toBe(1);
  await seller.post(`${path}/read`, { seq: 999 });
  await send(buyer, "more");
  expect(await unread(seller)).toBe(1);
  await seller.post(`${path}/read`, { seq: 5 });
  expect(await unread(seller)).toBe(0);
});

test("a third person can neither read nor write", async () => {
  const { path, send } = await startChat();
  const replies = [
    await operator.get(path),
    await operator.get(`${path}/messages`),
    await operator.post(`${path}/read`, { seq: 1 }),
    await send(operator, "hi"),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test("an image is one's own upload, and stays private to the chat", async () => {
  const { seller, buyer, path, send } = await startChat();
  const photo = await uploadPhoto(buyer);
  expect((await send(seller, null, { imageUrl: photo.url })).body.fields).toHaveProperty(
    "imageUrl",
  );
  await send(buyer, null, { imageUrl: photo.url });
  const [{ imageUrl }] = (await seller.get(`${path}/messages`)).body.items;
  expect((await server.guest.get(imageUrl.replace("/api", ""))).status).toBe(200);
  expect((await server.guest.get(`/uploads/${photo.id}`)).status).toBe(404);
});

test("an empty or overlong message is refused on its field", async () => {
  const { buyer, send } = await startChat();
  for (const text of [undefined, "  ", "长".repeat(2001)]) {
    expect(await send(buyer, text)).toMatchObject({
      status: 400,
      body: { fields: { text: expect.any(String) } },
    });
  }
});

test("a chat outlives its listing, and never shows a title that awaits review", async () => {
  const { seller, buyer, listing, id, send, texts } = await startChat();
  await send(buyer, "hi");
  await seller.patch(`/listings/${listing.id}`, { title: "An unreviewed title" });
  expect(await inbox(buyer)).toMatchObject([
    { subjectState: "inReview", subjectTitle: TRANSFER.title },
  ]);
  await seller.delete(`/listings/${listing.id}`);
  expect((await contact(buyer, listing)).body).toMatchObject({
    id,
    subjectState: "gone",
    subjectTitle: TRANSFER.title,
  });
  await send(seller, "sold");
  expect(await texts(buyer)).toEqual(["hi", "sold"]);
});

test("deleting an account leaves the other party only their own messages", async () => {
  const { seller, buyer, id, send, texts } = await startChat();
  await send(buyer, "mine");
  await send(seller, "theirs");
  await seller.delete("/me");
  expect(await inbox(buyer)).toMatchObject([
    {
      peerName: null,
      participantIds: [buyer.id],
      subjectTitle: null,
      subjectState: "gone",
      lastMessage: { text: "mine" },
    },
  ]);
  expect(await unread(buyer)).toBe(0);
  expect((await send(buyer, "hello?")).body.code).toBe("peer_deleted");
  expect(await texts(buyer)).toEqual(["mine"]);
  await buyer.delete("/me");
  expect(await server.db.$count(conversations, eq(conversations.id, id))).toBe(0);
});
