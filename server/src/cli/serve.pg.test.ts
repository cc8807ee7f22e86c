import { createHmac, randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { connect } from "../db/connect.ts";
import { claimInstallation } from "../db/installation.ts";
import { operators, users } from "../features/accounts/accounts.table.ts";
import { startSession } from "../features/accounts/sessions.service.ts";
import { marketState } from "../market/market.table.ts";
import { apiClient } from "../test/client.ts";
import { startMailServer, startSmsGateway } from "../test/code-receivers.ts";
import { runCommand, startServerProcess } from "../test/process.ts";
import { createStorage } from "../test/storage.ts";

const TEST_RECEIPT = { receipt: `test:credit-10:${randomUUID()}` };

async function openDatabase() {
  const storage = await createStorage();
  const { db, close } = await connect(storage);
  onTestFinished(() => close().then(storage.remove));
  return { storage, db };
}

test("with only DATABASE_URL it takes no test receipt, reveals no code, and has no operator or sample", async () => {
  const { storage, db } = await openDatabase();
  const server = await startServerProcess(storage, ["serve"]);
  try {
    const guest = apiClient(server.url);
    expect((await guest.get("/service")).body).toMatchObject({
      mode: "live",
      billing: "offline",
      signIn: { phone: false, email: false, passkey: false },
    });
    for (const contact of [{ email: "operator@example.com" }, { phone: "13800138000" }]) {
      expect((await guest.post("/auth/code", contact)).status).toBe(503);
    }
    for (const table of [users, operators, marketState]) expect(await db.$count(table)).toBe(0);

    const [{ id }] = await db.insert(users).values({ displayName: "Buyer" }).returning();
    const buyer = apiClient(server.url, await startSession(db, id));
    expect((await buyer.post("/entitlements/confirm", TEST_RECEIPT)).status).toBe(503);
    expect((await buyer.get("/entitlements")).body.creditsLeft).toBe(0);
  } finally {
    expect(await server.stop()).toBe(0);
  }
  expect(server.output.stdout).not.toMatch(/Sign-in code|example\.com/);
  expect(server.output.stdout).toContain("nobody can sign in");
  await expect(claimInstallation(db, "demo")).rejects.toThrow("belongs to `serve`");
});

test("it refuses a demo database", async () => {
  const { storage, db } = await openDatabase();
  await claimInstallation(db, "demo");
  const { code, stderr } = await runCommand(storage, ["serve", "--port", "0"]);
  expect([code, stderr]).toEqual([1, expect.stringContaining("belongs to `demo`")]);
});

describe("two processes with mail, SMS and a verifier", () => {
  const SECRET = "s".repeat(32);
  const VERIFIER = `
    export default async function verify(receipt) {
      const [verdict, productId, transactionId] = receipt.split(":");
      if (verdict === "down") throw new Error("The store didn't answer about " + receipt);
      if (verdict === "slow") {
        console.log("verifying slowly");
        await new Promise((resolve) => process.once("SIGTERM", () => setTimeout(resolve, 200)));
      }
      return verdict === "forged" ? null : { productId, transactionId };
    }`;
  const secrets = [];
  let storage, mail, sms, servers;

  beforeAll(async () => {
    [storage, mail, sms] = await Promise.all([
      createStorage(),
      startMailServer(),
      startSmsGateway(),
    ]);
    const env = {
      SMTP_URL: mail.url,
      MAIL_FROM: "Hotel Invest <codes@example.com>",
      SMS_GATEWAY_URL: sms.url,
      SMS_GATEWAY_SECRET: SECRET,
      RECEIPT_VERIFIER: join(storage.dataDir, "verifier.mjs"),
    };
    await writeFile(env.RECEIPT_VERIFIER, VERIFIER);
    servers = await Promise.all([0, 1].map(() => startServerProcess(storage, ["serve"], env)));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    mail.close();
    sms.close();
    await storage.remove();
  });

  const guest = (index) => apiClient(servers[index].url);
  const confirm = (user, receipt) => user.post("/entitlements/confirm", { receipt });

  /** Asks one process for the code and gives it to the other. Returns a client for each. */
  async function signInByMail(email) {
    expect((await guest(0).post("/auth/code", { email })).body).toEqual({ resendAfterSeconds: 60 });
    const [, code] = /code is (\d{6})/.exec(mail.received.find(({ to }) => to === email).source);
    const { token } = (await guest(1).post("/auth/verify", { email, code })).body;
    secrets.push(email, token, `"${code}"`, ` ${code}`);
    return servers.map(({ url }) => apiClient(url, token));
  }

  test("sign-in works against a real SMTP server, and its limit holds across processes", async () => {
    const [user] = await signInByMail("li@example.com");
    expect((await user.get("/me")).body.email).toBe("li@example.com");
    expect(mail.received[0].source).toContain("From: Hotel Invest <codes@example.com>");
    expect((await guest(1).post("/auth/code", { email: "LI@example.com" })).status).toBe(429);
    expect((await guest(0).post("/auth/code", { email: "unknown@example.com" })).status).toBe(503);
  });

  test("a phone's code goes to the gateway in a signed POST", async () => {
    const phone = "138 0013 8000";
    await guest(0).post("/auth/code", { phone }, { "accept-language": "zh-CN" });
    const [{ headers, body }] = sms.received;
    const signed = createHmac("sha256", SECRET).update(`${headers["x-timestamp"]}.${body}`);
    expect(headers["x-signature"]).toBe(signed.digest("hex"));
    const { code, ...message } = JSON.parse(body);
    expect(message).toMatchObject({
      phone: "+8613800138000",
      text: expect.stringContaining(`验证码是 ${code}`),
    });
    expect((await guest(1).post("/auth/verify", { phone, code })).status).toBe(200);
    expect((await guest(0).post("/auth/code", { phone: "13800138502" })).status).toBe(503);
  });

  test("`operator add` and `remove` take effect on an open session", async () => {
    const [boss] = await signInByMail("boss@example.com");
    const operator = (action) => runCommand(storage, ["operator", action, "Boss@Example.com"]);
    expect((await boss.get("/admin/users")).status).toBe(403);
    expect((await operator("add")).stdout).toBe("boss@example.com is now an operator.\n");
    expect((await boss.get("/admin/users")).status).toBe(200);
    expect((await operator("remove")).code).toBe(0);
    expect((await boss.get("/admin/users")).status).toBe(403);
  });

  test("only a receipt that the verifier vouches for grants", async () => {
    const [user] = await signInByMail("buyer@example.com");
    expect((await confirm(user, TEST_RECEIPT.receipt)).status).toBe(400);
    expect((await confirm(user, "forged:credit-10:1")).status).toBe(400);
    expect((await confirm(user, "down:credit-10:2")).status).toBe(503);
    expect((await confirm(user, "paid:unheard-of:3")).status).toBe(503);
    expect((await confirm(user, "paid:credit-1:4")).body.creditsLeft).toBe(1);
    expect((await confirm(user, "reissued:credit-1:4")).body.creditsLeft).toBe(1);
  });

  test("one receipt posted 25 times each by two accounts at once grants once", async () => {
    const accounts = [await signInByMail("a@example.com"), await signInByMail("b@example.com")];
    const outcomes = await Promise.all(
      accounts.map(async (clients) => {
        const posts = Array.from({ length: 25 }, (_, n) =>
          confirm(clients[n % 2], "paid:credit-10:5"),
        );
        const statuses = [...new Set((await Promise.all(posts)).map(({ status }) => status))];
        return { statuses, credits: (await clients[0].get("/entitlements")).body.creditsLeft };
      }),
    );
    expect(outcomes.toSorted((a, b) => a.credits - b.credits)).toEqual([
      { statuses: [409], credits: 0 },
      { statuses: [200], credits: 10 },
    ]);
  });

  test("a stop lets the request in flight finish", async () => {
    const [user] = await signInByMail("patient@example.com");
    const inFlight = confirm(user, "slow:credit-1:6");
    await expect
      .poll(() => servers[0].output.stdout, { timeout: 20_000 })
      .toContain("verifying slowly");
    const stopped = servers[0].stop();
    expect((await inFlight).body.creditsLeft).toBe(1);
    expect(await stopped).toBe(0);
  });

  test("the logs are JSON lines that hold nothing personal", () => {
    const text = servers.map(({ output }) => output.stdout + output.stderr).join("");
    const lines = text.split("\n").filter((line) => line.startsWith("{"));
    expect(lines.map((line) => JSON.parse(line))).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ route: "/api/auth/verify", status: 200 }),
        expect.objectContaining({ channel: "email", failure: "EENVELOPE" }),
        expect.objectContaining({ channel: "phone", failure: "HTTP_502" }),
      ]),
    );
    for (const secret of [...secrets, "unknown@", "13800138", "credit-10:2"]) {
      expect(text).not.toContain(secret);
    }
  });
});
