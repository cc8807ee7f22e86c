import { afterAll, beforeAll, expect, test } from "vitest";
import { createApp } from "../app.ts";
import { startTestServer } from "../test/server.ts";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function headersOf(settings, path, headers = {}) {
  const config = { ...server.services.config, ...settings };
  return (await createApp({ ...server.services, config }).request(path, { headers })).headers;
}

test("pages may load from this server and the operator's tile host only", async () => {
  const tileUrl = "https://t{s}.tiles.example.com/{z}/{x}/{y}.png?key=1";
  const headers = await headersOf({ tileUrl, publicUrl: "https://example.com" }, "/admin/");
  const policy = headers.get("content-security-policy").split("; ");
  expect(policy).toContain("default-src 'self'");
  expect(policy).toContain("img-src 'self' blob: data: https://*.tiles.example.com");
  expect(headers.get("strict-transport-security")).toBe("max-age=31536000");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
});

test.each([
  ["demo", "http://localhost:8081", "http://localhost:8081"],
  ["demo", "http://localhost.example.com:8081", null],
  ["live", "http://localhost:8081", null],
])("%s answers a page from %s with the allowed origin %s", async (mode, origin, allowed) => {
  const headers = await headersOf({ mode }, "/api/health", { origin });
  expect(headers.get("access-control-allow-origin")).toBe(allowed);
});

test("large JSON is gzipped for a client that takes it, and nothing is cached", async () => {
  const get = (path, encoding) =>
    server.guest.get(path, undefined, { "accept-encoding": encoding });
  const [packed, plain] = [
    await get("/openapi.json", "br, gzip"),
    await get("/openapi.json", "gzip;q=0"),
  ];
  expect(packed.headers.get("content-encoding")).toBe("gzip");
  expect(plain.headers.get("content-encoding")).toBeNull();
  expect(packed.body).toEqual(plain.body);
  const small = await get("/health", "gzip");
  expect(small.headers.get("content-encoding")).toBeNull();
  expect(small.headers.get("cache-control")).toBe("no-store");
});
