import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { queryRows } from "../../db/database.ts";
import { liveMallItem } from "../../test/content.ts";
import { startTestServer } from "../../test/server.ts";
import { appendMessage } from "./messages.service.ts";

let server, operator, seller, buyer;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
  [seller, buyer] = [await server.signUp(), await server.signUp()];
});
afterAll(() => server.stop());

const newSubject = async () => ({
  subjectType: "mallItem",
  subjectId: (await liveMallItem(seller, operator)).id,
});
const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function startChat() {
  const { id } = (await buyer.post("/conversations", await newSubject())).body;
  const path = `/conversations/${id}/messages`;
  const seen = [];
  async function poll() {
    const { items } = (await seller.get(`${path}?after=${seen.at(-1)?.seq ?? 0}`)).body;
    seen.push(...items);
    return items.length;
  }
  return { id, seen, poll, send: (user, text) => user.post(path, { clientId: text, text }) };
}

test("8 writers sending 1,000 messages beside a live poller lose and repeat none", async () => {
  const { id, seen, poll, send } = await startChat();
  let writing = true;
  const writers = times(8, async (writer) => {
    const sender = writer % 2 ? seller : buyer;
    for (let count = 0; count < 125; count++) {
      if (count % 5 === 0)
        await server.db.execute(sql`delete from usage_counters where subject = ${sender.id}`);
      expect((await send(sender, `${writer}:${count}`)).status).toBe(201);
    }
  }).finally(() => (writing = false));
  while (writing) await poll();
  await writers;
  while (await poll());

  expect(seen.map(({ seq }) => seq)).toEqual(await times(1000, (index) => index + 1));
  for (let writer = 0; writer < 8; writer++) {
    const own = seen.map(({ text }) => text).filter((text) => text.startsWith(`${writer}:`));
    expect(own).toEqual(await times(125, (count) => `${writer}:${count}`));
  }
  expect((await seller.get(`/conversations/${id}`)).body.unread).toMatchObject({
    [seller.id]: 500,
  });
});

test("field case Chat: a send that is slow to commit is not skipped by a poll", async () => {
  const { id, seen, poll, send } = await startChat();
  const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let second;
  await server.db.transaction(async (tx) => {
    await appendMessage(
      tx,
      { conversationId: id, userId: buyer.id },
      { clientId: "first", text: "first" },
    );
    second = send(seller, "second");
    await expect.poll(() => queryRows(server.db, waiting), { timeout: 20_000 }).toHaveLength(1);
    await poll();
  });
  await second;
  await poll();
  await poll();
  expect(seen.map(({ text }) => text)).toEqual(["first", "second"]);
});

test("racing repeats make one conversation, one message and one quote request", async () => {
  const subject = await newSubject();
  const distinctIds = async (path, body) =>
    new Set((await times(8, () => buyer.post(path, body))).map((reply) => reply.body.id));
  const chats = await distinctIds("/conversations", subject);
  const sent = await distinctIds(`/conversations/${[...chats][0]}/messages`, {
    clientId: "a",
    text: "hi",
  });
  const quotes = await distinctIds("/quotes", {
    itemId: subject.subjectId,
    note: "Price?",
    clientId: "a",
  });
  for (const ids of [chats, sent, quotes]) expect([...ids]).toEqual([expect.any(String)]);
  expect((await buyer.post("/conversations", subject)).body.lastSeq).toBe(2);
});
