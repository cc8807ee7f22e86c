import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { apiClient } from "../../test/client.ts";
import { startTestServer } from "../../test/server.ts";
import { sweepExpired } from "./sweep.service.ts";

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

describe("on demo", () => {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());

  async function codeFor(contact) {
    expect((await server.guest.post("/auth/code", contact)).status).toBe(200);
    return server.printed.at(-1).slice(-6);
  }
  const verify = (contact, code) => server.guest.post("/auth/verify", { ...contact, code });
  const signIn = async (contact) => (await verify(contact, await codeFor(contact))).body;

  test("a code signs in once, and the new account has no credits", async () => {
    const contact = { email: "new@example.com" };
    const code = await codeFor(contact);
    expect(server.printed.at(-1)).toBe(`Sign-in code for new@example.com: ${code}`);
    const { token, user } = (await verify(contact, code)).body;
    expect(user).toMatchObject({ ...contact, phone: null, roles: ["investor"] });
    expect(user.displayName).toMatch(/^User \d{4}$/);
    const entitlements = await apiClient(server.url, token).get("/entitlements");
    expect(entitlements.body).toEqual({ creditsLeft: 0, items: [] });
    expect((await verify(contact, code)).status).toBe(400);
  });

  test.each([
    [{ phone: "138 0013 8000" }, { phone: "+8613800138000" }],
    [{ phone: "１３９００１３９０００" }, { phone: "0086 139-0013-9000" }],
    [{ email: " Li@Example.com" }, { email: "li＠example。com" }],
  ])("%j and %j are one person", async (first, second) => {
    expect((await signIn(first)).user.id).toBe((await signIn(second)).user.id);
  });

  test.each([
    [{ phone: "12345" }, "phone"],
    [{ email: "nobody" }, "email"],
    [{}, "body"],
    [{ phone: "13800138000", email: "a@example.com" }, "body"],
  ])("%j is refused at %s", async (contact, field) => {
    const { status, body } = await server.guest.post("/auth/code", contact);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test("a code takes five guesses, even at once", async () => {
    const contact = { email: "five@example.com" };
    const code = await codeFor(contact);
    const guesses = Array.from({ length: 12 }, () => verify(contact, otherThan(code)));
    const wrong = (await Promise.all(guesses)).filter(({ body }) => body.code === "wrong_code");
    expect(wrong).toHaveLength(5);
    expect((await verify(contact, code)).body.fields.code).toMatch(/expired/);
  });

  test("a new code replaces the old, and doesn't reset the day's twenty guesses", async () => {
    const contact = { email: "twenty@example.com" };
    for (let round = 0; round < 4; round++) {
      const code = await codeFor(contact);
      for (let guess = 0; guess < 5; guess++) await verify(contact, otherThan(code));
    }
    const reply = await verify(contact, await codeFor(contact));
    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get("retry-after"))).toBeGreaterThan(0);
  });

  test("right codes don't use up the day's guesses", async () => {
    for (let count = 0; count < 22; count++) {
      expect(await signIn({ email: "often@example.com" })).toHaveProperty("token");
    }
  });

  test("a code ends after five minutes", async () => {
    const contact = { email: "late@example.com" };
    const code = await codeFor(contact);
    await server.db.execute(
      sql`update sign_in_codes set expires_at = expires_at - interval '301 s'`,
    );
    expect((await verify(contact, code)).body.code).toBe("expired_code");
  });

  test("neither code, contact nor token is stored readably", async () => {
    const { token } = await signIn({ email: "stored@example.com" });
    const code = await codeFor({ email: "stored@example.com" });
    const { rows } = await server.db.execute(sql`
      select contact_hash || code_hash as text from sign_in_codes
      union all select subject from usage_counters union all select token_hash from sessions`);
    for (const secret of [token, `:${code}`, "stored@"]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });

  test("signing out revokes that token only", async () => {
    const contact = { email: "two-phones@example.com" };
    const first = apiClient(server.url, (await signIn(contact)).token);
    const second = apiClient(server.url, (await signIn(contact)).token);
    expect((await first.post("/auth/sign-out")).status).toBe(204);
    expect((await first.get("/me")).status).toBe(401);
    expect((await second.get("/me")).status).toBe(200);
  });

  test("console rights last 12 hours, a session 30 days, and then it is swept", async () => {
    const operator = apiClient(server.url, (await signIn({ email: "operator@example.com" })).token);
    const age = (by) =>
      server.db.execute(sql`update sessions set created_at = now() - ${by}::interval`);
    expect((await operator.get("/admin/me")).status).toBe(200);
    await age("13 hours");
    await sweepExpired(server.services);
    expect((await operator.get("/admin/me")).status).toBe(403);
    expect((await operator.get("/me")).status).toBe(200);
    await age("31 days");
    expect((await operator.get("/me")).status).toBe(401);
    await server.db.execute(sql`update sign_in_codes set expires_at = now() - interval '1 s'`);
    await server.db.execute(sql`update usage_counters set resets_at = now() - interval '1 s'`);
    await sweepExpired(server.services);
    const { rows } = await server.db.execute(sql`
      select 1 from sessions union select 1 from sign_in_codes union select 1 from usage_counters`);
    expect(rows).toEqual([]);
  });
});

describe("on serve", () => {
  let server;
  let failing = false;
  async function email() {
    if (failing) throw new Error("down");
  }
  beforeAll(async () => {
    server = await startTestServer();
    const live = { mode: "live", codeSenders: { email }, trustedProxies: [] };
    Object.assign(server.services.config, live);
  });
  afterAll(() => server.stop());

  const ask = (name, forwardedFor = "198.51.100.1") =>
    server.guest.post(
      "/auth/code",
      { email: `${name}@example.com` },
      { "x-forwarded-for": forwardedFor },
    );
  const forget = (limit) =>
    server.db.execute(sql`delete from usage_counters where limit_name = ${limit}`);

  test("one send a minute, five an hour and ten a day", async () => {
    for (let count = 0; count < 10; count++) {
      if (count === 5) {
        expect((await ask("eager")).body.message).toMatch(/five codes in an hour/);
        await forget("codes-an-hour");
      }
      expect((await ask("eager")).status).toBe(200);
      expect((await ask("eager")).status).toBe(429);
      await forget("codes-a-minute");
    }
    expect((await ask("eager")).body.message).toMatch(/tomorrow/);
    expect(server.printed).toEqual([]);
  });

  test("a failed send says so, and can be retried at once", async () => {
    failing = true;
    expect((await ask("unlucky")).body.code).toBe("code_not_sent");
    failing = false;
    expect((await ask("unlucky")).status).toBe(200);
  });

  test("a channel that isn't set up is hidden and answers 503", async () => {
    const { signIn } = (await server.guest.get("/service")).body;
    expect(signIn).toEqual({ email: true, phone: false, passkey: false });
    expect((await server.guest.post("/auth/code", { phone: "13800138000" })).status).toBe(503);
    expect((await server.guest.post("/auth/passkey/challenge")).status).toBe(503);
  });

  test("a forwarded address counts only behind a trusted proxy", async () => {
    const useUp = () => server.db.execute(sql`update usage_counters set used = 60`);
    await useUp();
    expect((await ask("a", "198.51.100.2")).status).toBe(429);

    server.services.config.trustedProxies = ["loopback"];
    expect((await ask("b", "2001:db8::1")).status).toBe(200);
    await useUp();
    expect((await ask("c", "198.51.100.3, 2001:db8::2")).status).toBe(429);
    expect((await ask("d", "2001:db8:0:1::1")).status).toBe(200);
  });
});
