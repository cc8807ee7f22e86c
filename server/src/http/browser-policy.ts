/** What browsers may do with the server's pages and API. */
import { SUBDOMAIN_RANGE } from "@hotel-invest/common/geo";
import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";
import type { Config } from "../config.ts";

/** A choice of subdomains lets in any. */
const tileSource = (template: string): string =>
  new URL(template.replace(SUBDOMAIN_RANGE, "{s}").replace(/\/\/[^./]*\{s\}[^./]*\./, "//*."))
    .origin;

export function securityHeaders({
  mode,
  tileUrl,
  labelTileUrl,
  publicUrl,
}: Config): MiddlewareHandler {
  // Picked photos are previewed and read back through blob: and data: URLs.
  const own = ["'self'", "blob:", "data:"];
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // react-native-web, Material UI and Leaflet all write styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: [...own, ...[tileUrl, labelTileUrl].flatMap((url) => (url ? tileSource(url) : []))],
      fontSrc: own,
      connectSrc: own,
      // A lesson's video may be a link to the operator's own host.
      mediaSrc: [...own, "https:"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
    // Tile providers check which site is asking.
    referrerPolicy: "strict-origin-when-cross-origin",
    strictTransportSecurity: publicUrl?.startsWith("https:") ? "max-age=31536000" : false,
    crossOriginResourcePolicy: mode === "demo" ? "cross-origin" : "same-origin",
  });
}

/** Lets a page from `expo start` or Vite on the same computer call `demo`. */
export const developmentCors = (): MiddlewareHandler =>
  cors({
    origin: (origin) => (/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin) ? origin : null),
    exposeHeaders: ["Retry-After", "Content-Disposition"],
    maxAge: 600,
  });

/** Replies are personal unless their route says otherwise. */
export const privateByDefault: MiddlewareHandler = async (http, next) => {
  await next();
  if (!http.res.headers.has("Cache-Control")) http.header("Cache-Control", "no-store");
};
