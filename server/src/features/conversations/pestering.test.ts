import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { liveListing, TRANSFER } from "../../test/listings.ts";
import { startTestServer } from "../../test/server.ts";

const server = await startTestServer();
afterAll(server.stop);
const operator = await server.signUp({ operator: true });

async function chat(seller, pest) {
  const { id: subjectId } = await liveListing(seller, operator);
  const { id } = (await pest.post("/conversations", { subjectType: "listing", subjectId })).body;
  const say = (user, text = "Hello", clientId = randomUUID()) =>
    user.post(`/conversations/${id}/messages`, { clientId, text });
  return { id, say };
}
const pair = () => Promise.all([server.signUp(), server.signUp()]);

test("the 61st message in a minute is refused, and a repeat doesn't count", async () => {
  const [seller, pest] = await pair();
  const { say } = await chat(seller, pest);
  for (let sent = 0; sent < 60; sent++) expect((await say(pest, "Hi", `${sent}`)).status).toBe(201);
  expect((await say(pest, "Hi", "0")).status).toBe(201);
  expect((await say(pest)).status).toBe(429);
  expect((await seller.get("/me/unread")).body.total).toBe(60);
});

test("a block stops messages in every chat between the two, until the one who set it lifts it", async () => {
  const [seller, pest] = await pair();
  const { id, say } = await chat(seller, pest);
  const block = (user, blocked) => user.put(`/conversations/${id}/block`, { blocked });
  await block(seller, true);
  await block(pest, false);
  const other = await chat(seller, pest);
  for (const refused of [await say(pest), await other.say(pest)])
    expect(refused.body.code).toBe("blocked");
  expect((await seller.get(`/conversations/${other.id}`)).body.blocked).toBe(true);
  expect((await pest.get(`/conversations/${id}`)).body.blocked).toBe(false);
  expect((await seller.get("/me/unread")).body.total).toBe(0);
  await block(seller, false);
  expect((await say(pest)).status).toBe(201);
});

test("a reported chat shows operators only the other party's messages, and they can suspend that account", async () => {
  const [seller, pest] = await pair();
  const { id, say } = await chat(seller, pest);
  await say(pest, "Buy my coins");
  await say(seller, "A private answer");
  const report = { targetType: "conversation", targetId: id, reason: "Spam" };
  expect((await operator.post("/reports", report)).status).toBe(404);
  await seller.post("/reports", report);
  expect((await operator.get("/admin/reports")).body.items).toMatchObject([
    { conversation: { userId: pest.id, messages: [{ text: "Buy my coins" }] } },
  ]);

  const suspend = (suspended) => operator.put(`/admin/users/${pest.id}/suspension`, { suspended });
  await suspend(true);
  for (const refused of [await say(pest), await pest.post("/listings", TRANSFER)])
    expect(refused.body.code).toBe("account_suspended");
  expect((await pest.get("/conversations")).status).toBe(200);
  await suspend(false);
  expect((await say(pest)).status).toBe(201);
});
