/** The settings that come from the environment. A wrong one stops the start, and is named. */
import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { SUBDOMAIN_RANGE } from "@hotel-invest/common/geo";
import proxyAddress from "proxy-addr";
import { z } from "zod";
import type { Config, ReceiptVerifier } from "../config.ts";
import { smsGatewaySender, smtpSender } from "../features/accounts/code-senders.ts";
import { Refusal } from "../refusal.ts";

const LOOPBACK = /^(([^.]+\.)?localhost|127\.0\.0\.1|\[::1\])$/;

const secureUrl = z.string().refine((text) => {
  const url = URL.parse(text);
  return url?.protocol === "https:" || (url?.protocol === "http:" && LOOPBACK.test(url.hostname));
}, "must be an https:// address (http:// only for localhost)");

const tileTemplate = secureUrl
  .regex(/^(?=.*\{x\})(?=.*\{-?y\})(?=.*\{z\})/, "must contain {x}, {y} and {z}")
  .refine(
    (template) => !/\{(?!([rsxz]|-?y)\})/.test(template.replace(SUBDOMAIN_RANGE, "")),
    "may have only {x}, {y}, {z} and a range of subdomains, such as {0-7}, in braces",
  );

const proxyList = z.string().transform((text, context) => {
  const proxies = text.split(",").map((entry) => entry.trim());
  try {
    proxyAddress.compile(proxies);
  } catch {
    context.addIssue("must list addresses or ranges, as in loopback,10.0.0.0/8");
  }
  return proxies;
});

const sharedSchema = z.object({
  OPERATOR_CONTACT: z.string().max(200, "must be at most 200 characters").optional(),
  PRIVACY_URL: secureUrl.optional(),
  TERMS_URL: secureUrl.optional(),
  ICP_NUMBER: z.string().max(40, "must be at most 40 characters").optional(),
  CITY_CACHE_MB: z
    .string()
    .regex(/^[1-9]\d{2,5}$/, "must be a whole number, 100 or more")
    .transform(Number)
    .optional(),
  MAP_TILE_URL: tileTemplate.optional(),
  MAP_LABEL_TILE_URL: tileTemplate.optional(),
  MAP_TILE_DATUM: z
    .string()
    .transform((name) => name.toLowerCase().replace("-", ""))
    .pipe(z.enum(["gcj02", "wgs84", "cgcs2000"], "must be gcj02, wgs84 or cgcs2000"))
    // The two differ by centimetres.
    .transform((datum) => (datum === "cgcs2000" ? "wgs84" : datum))
    .optional(),
  MAP_ATTRIBUTION: z.string().max(200, "must be at most 200 characters").optional(),
});

const PAIRS = [
  ["SMTP_URL", "MAIL_FROM"],
  ["SMS_GATEWAY_URL", "SMS_GATEWAY_SECRET"],
  ["ANDROID_PACKAGE", "ANDROID_CERT_SHA256"],
] as const;

export const liveSchema = sharedSchema
  .extend({
    DATABASE_URL: z
      .string("is needed: `serve` runs on PostgreSQL. To try the product, run `demo`")
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
    HOST: z.string().default("127.0.0.1"),
    LOG_LEVEL: z.enum(["info", "warn", "error"], "must be info, warn or error").default("info"),
    PUBLIC_URL: secureUrl.regex(/^\w+:\/\/[^/?#]+\/?$/, "must have no path").optional(),
    TRUSTED_PROXIES: proxyList.optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" })
      .optional(),
    MAIL_FROM: z.string().includes("@", "must be an e-mail address").optional(),
    SMS_GATEWAY_URL: secureUrl.optional(),
    SMS_GATEWAY_SECRET: z.string().min(32, "must be at least 32 characters").optional(),
    RECEIPT_VERIFIER: z.string().optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}\.[\w.-]+$/, "must be TEAM_ID.BUNDLE_ID")
      .optional(),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^\w+(\.\w+)+$/, "must be a package name")
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, "must be 32 hex pairs with colons between")
      .optional(),
  })
  .superRefine((env, context) => {
    for (const [first, second] of PAIRS) {
      if (!env[first] === !env[second]) continue;
      const [given, missing] = env[first] ? [first, second] : [second, first];
      context.addIssue({ code: "custom", path: [missing], message: `is needed with ${given}` });
    }
  });

/** An empty variable counts as unset. Values are never repeated, since some are secrets. */
function read<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, text]) => text)),
  );
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join(".")} ${message}.`);
  throw new Refusal(faults.join("\n"));
}

async function loadVerifier(path: string): Promise<ReceiptVerifier> {
  const loaded = await import(pathToFileURL(resolve(path)).href).catch((error: Error) => {
    throw new Refusal(`RECEIPT_VERIFIER can't be loaded: ${error.message}`);
  });
  if (typeof loaded.default === "function") return loaded.default;
  throw new Refusal("RECEIPT_VERIFIER must be a module whose default export is a function.");
}

/** The settings that `demo` takes too. */
export function demoSettings(source = process.env): Partial<Config> {
  const env = read(sharedSchema, source);
  return {
    contact: env.OPERATOR_CONTACT,
    privacyUrl: env.PRIVACY_URL,
    termsUrl: env.TERMS_URL,
    icpNumber: env.ICP_NUMBER,
    cityCacheMb: env.CITY_CACHE_MB,
    tileUrl: env.MAP_TILE_URL,
    labelTileUrl: env.MAP_LABEL_TILE_URL,
    tileDatum: env.MAP_TILE_DATUM,
    tileAttribution: env.MAP_ATTRIBUTION,
  };
}

interface LiveSettings {
  host: string;
  logLevel: string;
  config: Omit<Config, "dataDir" | "print">;
}

export async function liveSettings(source = process.env): Promise<LiveSettings> {
  const env = read(liveSchema, source);
  const both = <Made>(
    first = "",
    second = "",
    make: (a: string, b: string) => Made,
  ): Made | undefined => (first && second ? make(first, second) : undefined);
  return {
    host: env.HOST,
    logLevel: env.LOG_LEVEL,
    config: {
      ...demoSettings(source),
      mode: "live",
      databaseUrl: env.DATABASE_URL,
      publicUrl: env.PUBLIC_URL?.toLowerCase(),
      trustedProxies: env.TRUSTED_PROXIES,
      codeSenders: {
        email: both(env.SMTP_URL, env.MAIL_FROM, smtpSender),
        phone: both(env.SMS_GATEWAY_URL, env.SMS_GATEWAY_SECRET, smsGatewaySender),
      },
      verifyReceipt: env.RECEIPT_VERIFIER ? await loadVerifier(env.RECEIPT_VERIFIER) : undefined,
      phoneApps: {
        appleAppId: env.APPLE_APP_ID,
        android: both(
          env.ANDROID_PACKAGE,
          env.ANDROID_CERT_SHA256,
          (packageName, certificateSha256) => ({
            packageName,
            certificateSha256,
          }),
        ),
      },
    },
  };
}
