/** Which site and phone apps a passkey belongs to. */
import { Hono } from "hono";
import type { Config, PhoneApps } from "../../config.ts";

export interface RelyingParty {
  id: string;
  origins: string[];
}

function androidOrigins({ android }: PhoneApps): string[] {
  if (!android) return [];
  const hash = Buffer.from(android.certificateSha256.replaceAll(":", ""), "hex");
  return [`android:apk-key-hash:${hash.toString("base64url")}`];
}

/** `serve` never takes its name from a request. `demo` answers to whatever it was reached as. */
export function relyingParty(config: Config, requestUrl: string): RelyingParty | undefined {
  const site = config.mode === "demo" ? requestUrl : config.publicUrl;
  if (!site) return undefined;
  const { hostname, origin } = new URL(site);
  return { id: hostname, origins: [origin, ...androidOrigins(config.phoneApps ?? {})] };
}

/** The files under /.well-known that iOS and Android read before letting an app use passkeys. */
export function appAssociations({ appleAppId, android }: PhoneApps = {}): Hono {
  const assetLink = android && {
    relation: [
      "delegate_permission/common.handle_all_urls",
      "delegate_permission/common.get_login_creds",
    ],
    target: {
      namespace: "android_app",
      package_name: android.packageName,
      sha256_cert_fingerprints: [android.certificateSha256],
    },
  };
  return new Hono()
    .get("/apple-app-site-association", (http) =>
      http.json({ webcredentials: { apps: appleAppId ? [appleAppId] : [] } }),
    )
    .get("/assetlinks.json", (http) => http.json(assetLink ? [assetLink] : []));
}
