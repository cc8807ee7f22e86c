import { afterAll, beforeAll, expect, test } from "vitest";
import { announceEvent, inDays } from "../../test/content.ts";
import { startTestServer } from "../../test/server.ts";

let server, operator, ann, bo;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
  [ann, bo] = [await server.signUp(), await server.signUp()];
});
afterAll(() => server.stop());

const register = (user, { id }) => user.post("/registrations", { eventId: id });
const read = async (user, { id }) => (await user.get(`/events/${id}`)).body;
const heldBy = async (user) =>
  (await user.get("/registrations")).body.items.map(({ eventId }) => eventId);

test("upcoming events come soonest first, and past ones latest first", async () => {
  for (const days of [30, -30, 3, -3])
    await announceEvent(operator, { title: `${days}`, startsAt: inDays(days) });
  const list = async (when) => (await server.guest.get(`/events?when=${when}`)).body.items;
  expect(await list("upcoming")).toMatchObject([
    { title: "3", status: "upcoming", cityName: { en: "Shanghai" } },
    { title: "30" },
  ]);
  expect(await list("past")).toMatchObject([{ title: "-3", status: "ended" }, { title: "-30" }]);
});

test("acceptance check 10: an event at capacity is full, until a seat is given up", async () => {
  const event = await announceEvent(operator, { capacity: 1 });
  expect((await register(server.guest, event)).status).toBe(401);
  expect((await register(ann, event)).body).toEqual({
    eventId: event.id,
    userId: ann.id,
    status: "registered",
  });
  expect((await register(ann, event)).status).toBe(201);
  expect(await register(bo, event)).toMatchObject({ status: 409, body: { code: "event_full" } });
  expect(await read(ann, event)).toMatchObject({
    status: "full",
    registeredCount: 1,
    registered: true,
  });
  expect((await read(bo, event)).registered).toBe(false);

  expect((await bo.delete(`/registrations/${event.id}`)).status).toBe(404);
  await ann.delete(`/registrations/${event.id}`);
  await ann.delete(`/registrations/${event.id}`);
  expect(await read(ann, event)).toMatchObject({
    status: "upcoming",
    registeredCount: 0,
    registered: false,
  });
  expect((await register(bo, event)).status).toBe(201);
  expect((await register(ann, event)).status).toBe(409);
  expect((await operator.get(`/admin/events/${event.id}/attendees`)).body.items).toMatchObject([
    { email: bo.email },
  ]);
});

test("registration closes at the start", async () => {
  const event = await announceEvent(operator);
  await register(ann, event);
  await operator.put(`/admin/events/${event.id}`, { ...event, startsAt: inDays(-0.001) });
  expect((await register(bo, event)).body.code).toBe("event_ended");
  expect((await ann.delete(`/registrations/${event.id}`)).body.code).toBe("event_ended");
  expect(await heldBy(ann)).not.toContain(event.id);
});

test("cancelling an event tells each registrant once, and nobody else", async () => {
  const event = await announceEvent(operator);
  await register(ann, event);
  await register(bo, event);
  await bo.delete(`/registrations/${event.id}`);
  expect(await heldBy(ann)).toContain(event.id);

  await operator.post(`/admin/events/${event.id}/cancel`);
  expect((await operator.post(`/admin/events/${event.id}/cancel`)).body.status).toBe("cancelled");
  const { items } = (await ann.get("/notices")).body;
  expect(items).toMatchObject([{ eventId: event.id, title: event.title }]);
  expect((await bo.get("/notices")).body.items).toEqual([]);
  expect(await heldBy(ann)).not.toContain(event.id);
  expect((await register(bo, event)).body.code).toBe("event_cancelled");

  expect((await bo.delete(`/notices/${items[0].id}`)).status).toBe(404);
  await ann.delete(`/notices/${items[0].id}`);
  expect((await ann.get("/notices")).body.items).toEqual([]);
});

test("registrants are told of a new time or venue, once, and of no other edit", async () => {
  const [event, guest] = [await announceEvent(operator), await server.signUp()];
  await register(guest, event);
  async function noticesAfter(change) {
    await operator.put(`/admin/events/${event.id}`, { ...event, ...change });
    return (await guest.get("/notices")).body.items;
  }
  expect(await noticesAfter({ description: "Bring a card" })).toEqual([]);
  expect(await noticesAfter({ venue: "Hall 2" })).toMatchObject([
    { kind: "moved", venue: "Hall 2" },
  ]);
  const startsAt = new Date(Date.parse(event.startsAt) + 3_600_000).toISOString();
  expect(await noticesAfter({ venue: "Hall 2", startsAt })).toMatchObject([{ kind: "moved" }]);
});

test("an edit can't take away seats or name an unknown city", async () => {
  const event = await announceEvent(operator);
  await register(ann, event);
  await register(bo, event);
  const edit = async (change) =>
    (await operator.put(`/admin/events/${event.id}`, { ...event, ...change })).body;
  expect((await edit({ capacity: 1 })).fields).toEqual({ capacity: "2 seats are already taken" });
  expect((await edit({ city: "999999" })).fields).toHaveProperty("city");
  expect((await edit({ capacity: 2 })).status).toBe("full");
});

test("deleting an account frees its seats", async () => {
  const [held, left] = [
    await announceEvent(operator, { capacity: 1 }),
    await announceEvent(operator),
  ];
  const leaver = await server.signUp();
  await register(leaver, held);
  await register(leaver, left);
  await register(ann, left);
  await leaver.delete(`/registrations/${left.id}`);
  await leaver.delete("/me");
  expect(await read(ann, held)).toMatchObject({ status: "upcoming", registeredCount: 0 });
  expect((await read(ann, left)).registeredCount).toBe(1);
});
