/** A real `demo` process on the sample, used only as a person could: by HTTP and its terminal. */
import { randomUUID } from "node:crypto";
import { testReceipt, type ProductId, type Session } from "@hotel-invest/common/accounts";
import { expect } from "@playwright/test";
import { apiClient, type Client } from "../../server/src/test/client.ts";
import { startServerProcess } from "../../server/src/test/process.ts";
import { createStorage, type TestStorage } from "../../server/src/test/storage.ts";

export interface Grants {
  email?: string;
  credits?: number;
  products?: ProductId[];
}

export type TestUser = Client & Session & { id: string; email: string };
export type Backend = Awaited<ReturnType<typeof startBackend>>;

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** On the sample, unless given a database that holds other data. */
export async function startBackend(filled?: TestStorage, env = {}) {
  const storage = filled ?? (await createStorage({ sample: true }));
  const server = await startServerProcess(storage, ["demo"], env);
  const guest = apiClient(server.url);
  // The first search builds the place directory, which no test should have to wait for.
  await guest.post("/geo/geocode", { address: "上海" });
  const codesTaken = new Map<string, number>();

  /** The newest code that was printed for an address and not taken yet. */
  async function codeFor(address: string): Promise<string> {
    const codes = () => server.output.stdout.split(`Sign-in code for ${address}: `).slice(1);
    await expect.poll(() => codes().length).toBeGreaterThan(codesTaken.get(address) ?? 0);
    codesTaken.set(address, codes().length);
    return codes().at(-1)!.slice(0, 6);
  }

  async function signUp({
    email = newEmail(),
    credits = 0,
    products = [],
  }: Grants = {}): Promise<TestUser> {
    await guest.post("/auth/code", { email });
    const { body } = await guest.post<Session>("/auth/verify", {
      email,
      code: await codeFor(email),
    });
    const client = apiClient(server.url, body.token);
    for (const product of [...Array<ProductId>(credits).fill("credit-1"), ...products]) {
      const receipt = testReceipt(product, randomUUID());
      expect((await client.post("/entitlements/confirm", { receipt })).status).toBeLessThan(300);
    }
    return { ...client, ...body, id: body.user.id, email };
  }

  return {
    // Passkeys need a host name.
    url: server.url.replace("127.0.0.1", "localhost"),
    guest,
    codeFor,
    signUp,
    stop: () => server.stop().then(storage.remove),
  };
}
