import { serviceInfoSchema } from "@hotel-invest/common/accounts";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { isDiskFull } from "../../db/data-folder.ts";
import { ApiError } from "../../http/errors.ts";
import { route } from "../../http/route.ts";
import type { Feature } from "../../http/services.ts";
import { senderFor } from "../accounts/codes.service.ts";
import { relyingParty } from "../accounts/relying-party.ts";
import { billingOf } from "../credits/receipts.service.ts";

const health = route(
  {
    method: "get",
    path: "/health",
    summary: "Whether the server and its database answer, and its disk has room",
    access: "guest",
    reply: z.object({ status: z.literal("ok"), mode: z.enum(["demo", "live"]) }),
  },
  async (_, { db, config }) => {
    await db.execute(sql`select 1`);
    if (await isDiskFull(config.dataDir)) {
      throw new ApiError(503, "disk_full", {
        en: "The server's disk is full",
        zh: "服务器磁盘已满",
      });
    }
    return { status: "ok" as const, mode: config.mode };
  },
);

const service = route(
  {
    method: "get",
    path: "/service",
    summary: "Which ways to sign in and to pay are set up, and how to reach the operator",
    access: "guest",
    reply: serviceInfoSchema,
  },
  async ({ http }, { config }) => ({
    mode: config.mode,
    signIn: {
      phone: Boolean(senderFor(config, "phone")),
      email: Boolean(senderFor(config, "email")),
      passkey: Boolean(relyingParty(config, http.req.url)),
    },
    billing: billingOf(config),
    contact: config.contact ?? null,
    privacyUrl: config.privacyUrl ?? null,
    termsUrl: config.termsUrl ?? null,
    icpNumber: config.icpNumber ?? null,
    tileUrl: config.tileUrl ?? null,
    labelTileUrl: config.labelTileUrl ?? null,
    tileDatum: config.tileDatum ?? "gcj02",
    tileAttribution: config.tileAttribution ?? null,
  }),
);

export const healthFeature = { routes: [health, service] } satisfies Feature;
