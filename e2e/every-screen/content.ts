/** One of everything that a screen can show. Every text that a person wrote holds markup. */
import { randomUUID } from "node:crypto";
import * as input from "../../server/src/features/whole-server/test/inputs.ts";
import type { Reply } from "../../server/src/test/client.ts";
import { announceEvent, liveMallItem, TOWELS } from "../../server/src/test/content.ts";
import { liveListing, submitListing } from "../../server/src/test/listings.ts";
import type { Backend, TestUser } from "../support/backend.ts";
import { expect } from "../support/test.ts";

export const MARKUP = "外滩<i data-markup>&amp;</i>";

const SHANGHAI = { lat: 31.2304, lng: 121.4737, radiusKm: 3 };
const CHENGDU = { lat: 30.657, lng: 104.08, radiusKm: 3 };

/** With a rent and a seller's claim, the lease plan shows all of its parts. */
const PLAN = {
  rent: { cents: 345, per: "sqmDay" },
  claimedAdrCents: 560_00,
  claimedOccupancy: 0.9,
};

async function idOf(sent: Promise<Reply<unknown>>): Promise<string> {
  const { status, body } = await sent;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  const reply = body as { id: string; items?: { id: string }[] };
  return reply.items?.[0]?.id ?? reply.id;
}

async function trade(user: TestUser, seller: TestUser, operator: TestUser) {
  const texts = { title: MARKUP, description: MARKUP };
  const listing = (await liveListing(seller, operator, { ...texts, address: MARKUP })).id;
  const item = (await liveMallItem(seller, operator, texts)).id;
  const chat = await idOf(
    user.post("/conversations", { subjectType: "listing", subjectId: listing }),
  );
  for (const sender of [user, seller]) {
    const message = { clientId: randomUUID(), text: MARKUP };
    await idOf(sender.post(`/conversations/${chat}/messages`, message));
  }
  await submitListing(user, texts);
  await idOf(user.post("/mall-items", { ...TOWELS, ...texts }));
  await idOf(user.post("/quotes", { itemId: item, note: MARKUP }));
  await idOf(user.post("/favourites", { targetType: "listing", targetId: listing }));
  await idOf(user.post("/reports", { targetId: listing, reason: MARKUP }));
  return { listing, item, chat };
}

async function study(user: TestUser) {
  await idOf(user.post("/roi-scenarios", { name: MARKUP, inputs: input.ROI_INPUTS }));
  return {
    report: await idOf(user.post("/site-reports", { ...SHANGHAI, name: MARKUP, plan: PLAN })),
    otherReport: await idOf(user.post("/site-reports", CHENGDU)),
    cityReport: await idOf(user.post("/site-reports", { cityCode: "330100" })),
    search: await idOf(user.post("/client-searches", { ...SHANGHAI, label: MARKUP })),
    entry: await idOf(user.post("/ops-entries", { ...input.OPS_ENTRY, hotelName: MARKUP })),
  };
}

export async function createContent(backend: Backend, operator: TestUser) {
  const [user, seller] = [
    await backend.signUp({ products: ["credit-10"] }),
    await backend.signUp(),
  ];
  for (const person of [user, seller]) await idOf(person.patch("/me", { displayName: MARKUP }));
  const ids = {
    ...(await trade(user, seller, operator)),
    ...(await study(user)),
    user: user.id,
    event: (await announceEvent(operator, { title: MARKUP, venue: MARKUP })).id,
    article: await idOf(operator.post("/admin/articles", { title: MARKUP, body: MARKUP })),
    brand: await idOf(user.get("/brands")),
    course: await idOf(user.get("/courses")),
  };
  await idOf(user.post("/registrations", { eventId: ids.event }));
  return { user, ids };
}

export type Content = Awaited<ReturnType<typeof createContent>>;
