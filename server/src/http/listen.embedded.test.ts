import { once } from "node:events";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { Hono } from "hono";
import { afterAll, beforeAll, expect, test } from "vitest";
import { listen } from "./listen.ts";

const STALL_MS = 1500;

let listener;
beforeAll(async () => {
  const app = new Hono()
    .post("/echo", async (http) => http.text(await http.req.text()))
    .post("/slow", (http) => http.req.text().then(() => sleep(2 * STALL_MS, http.text("done"))))
    .onError((_, http) => http.text("", 500));
  listener = await listen(app, "127.0.0.1", 0, STALL_MS);
});
afterAll(() => listener.close());

const post = (path) => request(listener.url + path, { method: "POST" });
const replyTo = async (sent) => text((await once(sent, "response"))[0]);

test.concurrent("a slow and steady body finishes", async () => {
  const sent = post("/echo");
  for (let part = 0; part < 30; part++) await sleep(STALL_MS / 15, sent.write("x"));
  expect(await replyTo(sent.end())).toHaveLength(30);
});

test.concurrent("a stalled body is cut off", async () => {
  const sent = post("/echo");
  sent.write("x");
  await expect(replyTo(sent)).rejects.toThrow("socket hang up");
});

test.concurrent("a reply that takes long to work out is not", async () => {
  expect(await replyTo(post("/slow").end("x"))).toBe("done");
});
