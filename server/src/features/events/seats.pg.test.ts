import { afterAll, beforeAll, expect, test } from "vitest";
import { announceEvent } from "../../test/content.ts";
import { startTestServer } from "../../test/server.ts";

let server, operator, people;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
  people = await Promise.all(Array.from({ length: 100 }, () => server.signUp()));
});
afterAll(() => server.stop());

async function seatsOf({ id }) {
  const { registeredCount } = (await server.guest.get(`/events/${id}`)).body;
  const { items } = (await operator.get(`/admin/events/${id}/attendees?limit=100`)).body;
  return { registeredCount, attendees: items.length };
}

test("100 people racing for 10 seats get exactly 10", async () => {
  const event = await announceEvent(operator, { capacity: 10 });
  const replies = await Promise.all(
    people.map((user) => user.post("/registrations", { eventId: event.id })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(201),
    ...Array(90).fill(409),
  ]);
  expect(await seatsOf(event)).toEqual({ registeredCount: 10, attendees: 10 });
});

test("double taps and changes of mind keep the count equal to the attendees", async () => {
  const event = await announceEvent(operator, { capacity: 10 });
  const replies = await Promise.all(
    people
      .slice(0, 20)
      .flatMap((user) =>
        [1, 2, 3].flatMap(() => [
          user.post("/registrations", { eventId: event.id }),
          user.delete(`/registrations/${event.id}`),
        ]),
      ),
  );
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  const { registeredCount, attendees } = await seatsOf(event);
  expect(registeredCount).toBe(attendees);
});

test("everyone who got a seat while the event was being cancelled is told", async () => {
  const event = await announceEvent(operator, { capacity: 100 });
  const racers = people.slice(0, 40);
  const pending = racers.map((user) => user.post("/registrations", { eventId: event.id }));
  await Promise.race(pending);
  await operator.post(`/admin/events/${event.id}/cancel`);
  const seated = (await Promise.all(pending)).map(({ status }) => Number(status === 201));
  const told = await Promise.all(
    racers.map(async (user) => (await user.get("/notices")).body.items.length),
  );
  expect(told).toEqual(seated);
});
