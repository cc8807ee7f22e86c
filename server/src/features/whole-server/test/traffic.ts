/** Writers that remember what the server acknowledged, for tests that break it under them. */
import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { queryRows, type Database } from "../../../db/database.ts";
import { apiClient, type Client } from "../../../test/client.ts";
import { asNewPhoto, TRANSFER } from "../../../test/listings.ts";
import type { TestServer } from "../../../test/server.ts";
import { PHOTO } from "./inputs.ts";
import { CIRCLE } from "./market.ts";
import { createWorld } from "./world.ts";

interface Result {
  id: string;
  url: string;
  seq: number;
  code?: string;
}

interface Plan {
  token: string;
  path: string;
  body: unknown;
  isKept(client: Client, result: Result): Promise<boolean>;
}

type Write = Plan & { kind: string; key: string; result?: Result };
type Planners = Record<string, (key: string) => Plan>;

const isThere = async (client: Client, path: string): Promise<boolean> =>
  (await client.get(path)).status === 200;

/** New accounts with credits to spend, and how to make each kind of write as them. */
export async function prepareWriters(server: TestServer): Promise<Planners> {
  const { stranger: user, operator, id } = await createWorld(server);
  const { token } = user;
  const grants = `/admin/users/${user.id}/grants`;
  await operator.post(grants, { productId: "credit-10", quantity: 50, reference: randomUUID() });
  const subject = { subjectType: "listing", subjectId: await id("peerListing") };
  const { body: conversation } = await user.post<Result>("/conversations", subject);
  const messages = `/conversations/${conversation.id}/messages`;
  const readable = (path: string, body: object): Plan => ({
    ...{ token, path, body },
    isKept: (client, result) => isThere(client, `${path}/${result.id}`),
  });

  return {
    report: () => readable("/site-reports", CIRCLE),
    search: () => readable("/client-searches", CIRCLE),
    listing: (clientId) => readable("/listings", { ...TRANSFER, clientId }),
    photo: () => ({
      ...{ token, path: "/uploads", body: asNewPhoto(PHOTO) },
      isKept: (client, { url }) => isThere(client, url.replace("/api", "")),
    }),
    message: (text) => ({
      ...{ token, path: messages, body: { clientId: text, text } },
      isKept: async (client, { seq }) =>
        JSON.stringify((await client.get(`${messages}?after=${seq - 1}`)).body).includes(text),
    }),
    receipt(key) {
      const body = { receipt: `test:credit-1:${key}` };
      const isKept = async (client: Client): Promise<boolean> =>
        (await client.post<{ restored: number }>("/entitlements/restore", { receipts: [body] }))
          .body.restored === 0;
      return { token, path: "/entitlements/confirm", body, isKept };
    },
    grant(reference) {
      const body = { productId: "credit-1", reference };
      const isKept = async (client: Client): Promise<boolean> =>
        (await client.post(grants, body)).status === 409;
      return { token: operator.token, path: grants, body, isKept };
    },
  };
}

/** False if the server or its database is down. Any other failure is thrown. */
async function deliver(write: Write, url: string): Promise<boolean> {
  const reply = await apiClient(url, write.token)
    .post<Result>(write.path, write.body, { "idempotency-key": write.key })
    .catch(() => null);
  if (!reply || reply.status === 503) return false;
  if (reply.status >= 300 && reply.body.code !== "reference_used") {
    throw new Error(`A ${write.kind} got ${reply.status} ${JSON.stringify(reply.body)}`);
  }
  write.result = reply.body;
  return true;
}

/** Fewer than any daily limit allows. */
const MOST_OF_A_KIND = 45;

export class Traffic {
  readonly writes: Write[] = [];

  get acknowledged(): Write[] {
    return this.writes.filter(({ result }) => result);
  }

  /** Sends every kind of write side by side, each until one goes unanswered. */
  async flow(planners: Planners, url: string): Promise<void> {
    const lanes = Object.entries(planners).map(async ([kind, plan]) => {
      for (let sent = 0; sent < MOST_OF_A_KIND; sent++) {
        const key = randomUUID();
        const write = { ...plan(key), kind, key };
        this.writes.push(write);
        if (!(await deliver(write, url))) return;
      }
    });
    await Promise.all(lanes);
  }

  /** Sends again what went unanswered, as the app does, and says how many that was. */
  async resend(url: string): Promise<number> {
    const unanswered = this.writes.filter(({ result }) => !result);
    for (const write of unanswered) {
      if (!(await deliver(write, url))) throw new Error(`No answer to a ${write.kind} sent again`);
    }
    return unanswered.length;
  }

  /** The kind of each acknowledged write that the server no longer has. */
  async lost(url: string): Promise<string[]> {
    const kinds = [];
    for (const { kind, token, isKept, result } of this.acknowledged) {
      if (!(await isKept(apiClient(url, token), result!))) kinds.push(kind);
    }
    return kinds;
  }

  /** Comparable with `countStored`. */
  countSent(): Record<string, number> {
    const kinds = ["report", "search", "listing", "photo", "message", "receipt", "grant"];
    const count = (kind: string): number => this.writes.filter((each) => each.kind === kind).length;
    return Object.fromEntries(kinds.map((kind) => [kind, count(kind)]));
  }
}

/** Leaves out what `prepareWriters` made. */
export async function countStored(db: Database): Promise<Record<string, number>> {
  const [counts] = await queryRows<Record<string, number>>(
    db,
    sql`select
      (select count(*) from site_reports) as report,
      (select count(*) from client_searches) as search,
      (select count(*) from listings where status = 'pending') as listing,
      (select count(*) from uploads) as photo,
      (select count(*) from messages) as message,
      (select count(*) from purchases where reference is null) as receipt,
      (select count(*) from purchases where quantity = 1 and exists (
        select from audit_log where detail ->> 'reference' = reference
      )) as grant`,
  );
  return counts;
}
