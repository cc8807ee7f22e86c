import { sql } from "drizzle-orm";
import { z } from "zod";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createApp } from "../app.ts";
import { startTestServer } from "../test/server.ts";
import { liveLog } from "./request-log.ts";
import { route } from "./route.ts";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test("a failed query is logged without the value that failed it", async () => {
  const params = z.object({ phone: z.string() });
  const broken = route(
    { method: "get", path: "/broken/:phone", summary: "", access: "guest", params },
    ({ params }, { db }) => db.execute(sql`select ${params.phone}::text::uuid`),
  );
  const lines = [];
  const log = liveLog("info", { write: (line) => lines.push(line) });
  const app = createApp({ ...server.services, log, features: [{ routes: [broken] }] });

  expect((await app.request("/api/broken/13800138000?q=13800138000")).status).toBe(500);
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { msg: "request failed", sqlState: "22P02" },
    { msg: "request", method: "GET", route: "/api/broken/:phone", status: 500 },
  ]);
  expect(lines.join()).not.toContain("13800138000");
});
