/** Four new accounts and one of everything, each thing made through the API when first asked for. */
import { randomUUID } from "node:crypto";
import { Authenticator } from "../../../test/authenticator.ts";
import type { Client, Reply } from "../../../test/client.ts";
import { liveMallItem, TOWELS } from "../../../test/content.ts";
import { asNewPhoto, liveListing, TRANSFER } from "../../../test/listings.ts";
import type { TestServer, TestUser } from "../../../test/server.ts";
import * as input from "./inputs.ts";
import { CIRCLE } from "./market.ts";

/** A reply, of which tests use a field or two. */
type Thing = { id: string } & Record<string, unknown>;

async function made<Body = Thing>(sent: Promise<Reply<unknown>>): Promise<Body> {
  const { status, body } = await sent;
  if (status >= 300) throw new Error(`A fixture was refused: ${status} ${JSON.stringify(body)}`);
  return body as Body;
}

const firstOf = async (sent: Promise<Reply<unknown>>): Promise<Thing> =>
  (await made<{ items: Thing[] }>(sent)).items[0];

/** The id and signature in a URL such as `/api/videos/ID?expires=…`. */
function signedParts(url: unknown): Thing {
  const { pathname, searchParams } = new URL(String(url), "http://localhost");
  return { id: pathname.split("/")[3], url, query: Object.fromEntries(searchParams) };
}

async function chat(enquirer: Client, subjectId: string): Promise<Thing> {
  const opened = await made(enquirer.post("/conversations", { subjectType: "listing", subjectId }));
  await made(enquirer.post(`/conversations/${opened.id}/messages`, { clientId: "0", text: "Hi" }));
  return opened;
}

type Maker = (world: World) => Promise<{ id: string }>;

const OPERATORS_THINGS = {
  article: (w) => made(w.operator.post("/admin/articles", input.ARTICLE)),
  scheduledArticle: (w) =>
    made(
      w.operator.post("/admin/articles", { ...input.ARTICLE, publishedAt: input.EVENT.startsAt }),
    ),
  brand: (w) => made(w.operator.post("/admin/brands", { ...input.BRAND, name: randomUUID() })),
  event: (w) => made(w.operator.post("/admin/events", input.EVENT)),
  video: (w) => made(w.operator.post("/admin/videos", input.VIDEO)),
  course: async (w) => {
    const lessons = [{ ...input.LESSON, videoId: await w.id("video") }];
    return made(w.operator.post("/admin/courses", { ...input.COURSE, lessons }));
  },
  lesson: async (w) => {
    const { lessons } = await made<{ lessons: Thing[] }>(
      w.owner.get(`/courses/${await w.id("course")}`),
    );
    return lessons[0];
  },
  signedVideo: async (w) => signedParts((await w.get("lesson")).videoUrl),
  importFile: (w) =>
    made(w.operator.post("/admin/import-files?name=companies.csv", input.COMPANIES_CSV)),
  /** Taken with one row skipped. */
  importedFile: async (w) => {
    const rows = Buffer.from(`name,lat,lng\n${randomUUID()},31.23,121.47\nlost,north,east\n`);
    const file = await made(w.operator.post("/admin/import-files?name=companies.csv", rows));
    const options = { ...input.IMPORT_OPTIONS, fileId: file.id, skipBadRows: true };
    await made(w.operator.post("/admin/imports", options));
    return file;
  },
  import: async (w) => {
    await w.get("importedFile");
    return firstOf(w.operator.get("/admin/imports"));
  },
} satisfies Record<string, Maker>;

const PEERS_THINGS = {
  peerListing: (w) => liveListing(w.peer, w.operator),
  peerItem: (w) => liveMallItem(w.peer, w.operator),
} satisfies Record<string, Maker>;

const OWNERS_THINGS = {
  account: async (w) => ({ id: w.owner.id }),
  passkey: async (w) => {
    const { challenge } = await made(w.owner.post("/me/passkeys/challenge"));
    const credential = w.device.create(String(challenge));
    return made(w.owner.post("/me/passkeys", { name: w.secret, credential }));
  },
  grant: (w) => {
    const grant = { productId: "credit-1", reference: `${w.secret} paid` };
    return made(w.operator.post(`/admin/users/${w.owner.id}/grants`, grant));
  },
  photo: async (w) => signedParts((await made(w.owner.post("/uploads", input.PHOTO))).url),
  publicPhoto: async (w) => {
    const photo = await made(w.owner.post("/uploads", asNewPhoto(input.PHOTO)));
    await liveListing(w.owner, w.operator, { photoUrls: [String(photo.url)] });
    return photo;
  },
  draftListing: (w) =>
    made(w.owner.post("/listings", { ...TRANSFER, title: w.secret, status: "draft" })),
  pendingListing: async (w) => {
    const photoUrls = [(await w.get("photo")).url];
    return made(w.owner.post("/listings", { ...TRANSFER, title: w.secret, photoUrls }));
  },
  liveListing: (w) => liveListing(w.owner, w.operator),
  pendingItem: (w) => made(w.owner.post("/mall-items", { ...TOWELS, title: w.secret })),
  liveItem: (w) => liveMallItem(w.owner, w.operator),
  conversation: async (w) => {
    const opened = await chat(w.owner, await w.id("peerListing"));
    const message = { clientId: "1", text: w.secret, imageUrl: (await w.get("photo")).url };
    await made(w.owner.post(`/conversations/${opened.id}/messages`, message));
    return opened;
  },
  enquiry: async (w) => chat(w.peer, await w.id("liveListing")),
  quote: async (w) =>
    made(w.owner.post("/quotes", { itemId: await w.id("peerItem"), note: w.secret })),
  receivedQuote: async (w) =>
    made(w.peer.post("/quotes", { itemId: await w.id("liveItem"), note: "200, please" })),
  abuseReport: async (w) =>
    made(w.owner.post("/reports", { targetId: await w.id("peerListing"), reason: w.secret })),
  favourite: async (w) => {
    const id = await w.id("peerListing");
    await made(w.owner.post("/favourites", { targetType: "listing", targetId: id }));
    return { id };
  },
  progress: async (w) => {
    const [courseId, lessonId] = [await w.id("course"), await w.id("lesson")];
    await made(w.owner.put("/progress", { courseId, lessonId, positionSec: 9 }));
    return { id: courseId };
  },
  seat: async (w) => {
    await made(w.owner.post("/registrations", { eventId: await w.id("event") }));
    return w.get("event");
  },
  notice: async (w) => {
    const { id } = await made(w.operator.post("/admin/events", input.EVENT));
    await made(w.owner.post("/registrations", { eventId: id }));
    await made(w.operator.post(`/admin/events/${id}/cancel`));
    return firstOf(w.owner.get("/notices"));
  },
  siteReport: (w) =>
    made(w.owner.post("/site-reports", { ...CIRCLE, name: w.secret }, { "idempotency-key": "k" })),
  memoLink: async (w) => {
    const { id } = await made(w.owner.post("/site-reports", CIRCLE));
    return made(w.owner.post(`/site-reports/${id}/links`, {}));
  },
  memoToken: async (w) => signedParts((await w.get("memoLink")).url),
  clientSearch: (w) => made(w.owner.post("/client-searches", { ...CIRCLE, label: w.secret })),
  company: async (w) =>
    firstOf(w.owner.get(`/client-searches/${await w.id("clientSearch")}/companies`)),
  purchase: (w) =>
    made(
      w.operator.post(`/admin/users/${w.owner.id}/grants`, {
        productId: "credit-1",
        reference: randomUUID(),
      }),
    ),
  opsEntry: (w) => made(w.owner.post("/ops-entries", { ...input.OPS_ENTRY, hotelName: w.secret })),
  scenario: (w) =>
    made(w.owner.post("/roi-scenarios", { name: w.secret, inputs: input.ROI_INPUTS })),
} satisfies Record<string, Maker>;

const MAKERS = { ...OPERATORS_THINGS, ...PEERS_THINGS, ...OWNERS_THINGS };
export type ThingName = keyof typeof MAKERS;

export interface World {
  server: TestServer;
  /** A member with credits, whose things these are. */
  owner: TestUser;
  /** Has nothing, and nothing to do with the owner. */
  stranger: TestUser;
  operator: TestUser;
  /** The other party to the owner's chats and quotes. */
  peer: TestUser;
  /** In every text of the owner's that is not public. */
  secret: string;
  /** The owner's. */
  device: Authenticator;
  get(name: string): Promise<Thing>;
  id(name: string): Promise<string>;
}

export async function createWorld(server: TestServer): Promise<World> {
  const [owner, stranger, operator, peer] = await Promise.all(
    [{ credits: 100, passes: ["member" as const] }, {}, { operator: true }, {}].map(server.signUp),
  );
  const things = new Map<string, Promise<unknown>>();
  const world: World = {
    ...{ server, owner, stranger, operator, peer },
    secret: randomUUID(),
    device: new Authenticator("127.0.0.1", server.url),
    get(name) {
      if (!things.has(name)) things.set(name, MAKERS[name as ThingName](world));
      return things.get(name) as Promise<Thing>;
    },
    id: async (name) => (await world.get(name)).id,
  };
  return world;
}

/** Makes everything, and gives the ids. */
export async function makeAll(world: World): Promise<string[]> {
  const ids = [];
  for (const name of Object.keys(MAKERS)) ids.push(await world.id(name));
  return ids;
}
