import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { Authenticator } from "../../test/authenticator.ts";
import { startTestServer } from "../../test/server.ts";

const CERTIFICATE = Array(32).fill("AB").join(":");

let server;
beforeAll(async () => {
  const android = { packageName: "com.example.app", certificateSha256: CERTIFICATE };
  const phoneApps = { appleAppId: "ABCDE12345.com.example.app", android };
  server = await startTestServer({ config: { phoneApps } });
  Object.assign(server.services.config, { mode: "live", publicUrl: "https://example.com" });
});
afterAll(() => server.stop());

const newDevice = () => new Authenticator("example.com", "https://example.com");
const challenge = async () => (await server.guest.post("/auth/passkey/challenge")).body.challenge;
const enrolmentChallenge = async (user) =>
  (await user.post("/me/passkeys/challenge")).body.challenge;
const verify = (credential) => server.guest.post("/auth/passkey/verify", { credential });

async function enrolled() {
  const [user, device] = [await server.signUp(), newDevice()];
  const credential = device.create(await enrolmentChallenge(user));
  const { status, body: passkey } = await user.post("/me/passkeys", { name: "Phone", credential });
  expect(status).toBe(201);
  return { user, device, passkey };
}

test("a passkey signs its owner in, until they remove it", async () => {
  const { user, device, passkey } = await enrolled();
  expect((await verify(device.get(await challenge()))).body.user.id).toBe(user.id);
  expect((await user.get("/me/passkeys")).body.items).toEqual([
    { ...passkey, name: "Phone", lastUsedAt: expect.any(String) },
  ]);
  expect((await (await server.signUp()).delete(`/me/passkeys/${passkey.id}`)).status).toBe(404);
  expect((await user.delete(`/me/passkeys/${passkey.id}`)).status).toBe(204);
  expect((await verify(device.get(await challenge()))).status).toBe(400);
});

test("a challenge works once, for five minutes, and for what it was made for", async () => {
  const { user, device } = await enrolled();
  const used = await challenge();
  expect((await verify(device.get(used))).status).toBe(200);
  const old = await challenge();
  await server.db.execute(
    sql`update passkey_challenges set expires_at = expires_at - interval '301 s'`,
  );
  for (const bad of [used, old, await enrolmentChallenge(user), "made-up", "\0"]) {
    expect((await verify(device.get(bad))).body.code).toBe("passkey_rejected");
  }
});

test("another site, another key and a cloned key are refused", async () => {
  const { device, passkey } = await enrolled();
  const otherKey = { ...newDevice().get(await challenge()), id: passkey.id, rawId: passkey.id };
  expect((await verify(otherKey)).status).toBe(400);
  expect((await verify(device.get(await challenge()))).status).toBe(200);
  device.counter = 0;
  expect((await verify(device.get(await challenge()))).status).toBe(400);
  device.origin = "https://example.org";
  expect((await verify(device.get(await challenge()))).status).toBe(400);
});

test("enrolment refuses another's challenge or key, an attestation, and junk", async () => {
  const { user, device } = await enrolled();
  const other = await server.signUp();
  const junk = {
    ...device.create("x"),
    response: { clientDataJSON: "AA", attestationObject: "AA" },
  };
  for (const credential of [
    newDevice().create(await enrolmentChallenge(user)),
    device.create(await enrolmentChallenge(other)),
    newDevice().create(await enrolmentChallenge(other), "android-key"),
    junk,
  ]) {
    expect((await other.post("/me/passkeys", { credential })).body.code).toBe("passkey_rejected");
  }
});

test("the operator's phone builds are vouched for, and Android's origin signs in", async () => {
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect((await read("apple-app-site-association")).webcredentials.apps).toEqual([
    "ABCDE12345.com.example.app",
  ]);
  expect((await read("assetlinks.json"))[0].target.sha256_cert_fingerprints).toEqual([CERTIFICATE]);
  const { device } = await enrolled();
  device.origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString("base64url")}`;
  expect((await verify(device.get(await challenge()))).status).toBe(200);
});
