/** Sets things up on the test run's backend, past the app's own client. */
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { testReceipt } from "@hotel-invest/common/accounts";
import axios from "axios";

const clientFor = (token?: string) =>
  axios.create({
    baseURL: `${process.env.TEST_BACKEND_URL}/api`,
    adapter: "http",
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

const printedCodes = (email: string) =>
  readFileSync(process.env.TEST_BACKEND_LOG!, "utf8").split(`Sign-in code for ${email}: `).slice(1);

/** The code that the backend prints once `ask` has asked for one. */
export async function codeAfter(email: string, ask: () => unknown) {
  const before = printedCodes(email).length;
  await ask();
  while (printedCodes(email).length === before) await sleep(20);
  return printedCodes(email).at(-1)!.slice(0, 6);
}

export async function signUp({ email = `${randomUUID()}@example.com`, credits = 0 } = {}) {
  const guest = clientFor();
  const code = await codeAfter(email, () => guest.post("/auth/code", { email }));
  const { data: session } = await guest.post("/auth/verify", { email, code });
  const client = clientFor(session.token);
  for (let bought = 0; bought < credits; bought++) {
    await client.post("/entitlements/confirm", { receipt: testReceipt("credit-1", randomUUID()) });
  }
  return { session, client, email, id: session.user.id as string };
}

export const LISTING = {
  type: "transfer",
  title: "外滩精品酒店整体转让",
  address: "上海市黄浦区南京东路 1 号",
  lat: 31.2397,
  lng: 121.4879,
  rooms: 80,
  areaSqm: 3200,
  priceCents: 500_000_000,
  description: "",
  status: "pending",
};
