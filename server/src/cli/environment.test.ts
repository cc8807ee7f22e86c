import { expect, test } from "vitest";
import { liveSettings } from "./environment.ts";

const DATABASE_URL = "postgres://127.0.0.1/hotel";

test("only the database is needed, and an empty variable is unset", async () => {
  const { host, config } = await liveSettings({ DATABASE_URL, SMTP_URL: "" });
  expect(host).toBe("127.0.0.1");
  expect(config).toEqual({
    mode: "live",
    databaseUrl: DATABASE_URL,
    codeSenders: {},
    phoneApps: {},
  });
});

test.each([
  [{ DATABASE_URL: "" }, /^DATABASE_URL is needed/],
  [{ DATABASE_URL: "mysql://db" }, /^DATABASE_URL must start with postgres/],
  [{ SMTP_URL: "smtp://127.0.0.1" }, /^MAIL_FROM is needed with SMTP_URL/],
  [{ SMTP_URL: "mail.example.com", MAIL_FROM: "a@example.com" }, /^SMTP_URL must be/],
  [{ SMS_GATEWAY_URL: "http://example.com", SMS_GATEWAY_SECRET: "short" }, /https.*\n.*32 char/],
  [{ PUBLIC_URL: "example.com" }, /^PUBLIC_URL must be an https/],
  [{ PUBLIC_URL: "https://example.com/app" }, /^PUBLIC_URL must have no path/],
  [{ TRUSTED_PROXIES: "true" }, /^TRUSTED_PROXIES must list addresses/],
  [{ MAP_TILE_URL: "https://example.com/tiles" }, /^MAP_TILE_URL must contain/],
  [{ ANDROID_PACKAGE: "com.example.app" }, /^ANDROID_CERT_SHA256 is needed/],
  [{ RECEIPT_VERIFIER: "no-such-file.mjs" }, /^RECEIPT_VERIFIER can't be loaded/],
])("%j is refused by name", async (env, message) => {
  await expect(liveSettings({ DATABASE_URL, ...env })).rejects.toThrow(message);
});
