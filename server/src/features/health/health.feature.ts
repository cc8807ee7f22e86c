import { sql } from "drizzle-orm";
import { z } from "zod";
import { route } from "../../http/route.ts";
import type { Feature } from "../../http/services.ts";

const health = route(
  {
    method: "get",
    path: "/health",
    summary: "Whether the server and its database answer",
    access: "guest",
    reply: z.object({ status: z.literal("ok"), mode: z.enum(["demo", "live"]) }),
  },
  async (_, { db, config }) => {
    await db.execute(sql`select 1`);
    return { status: "ok" as const, mode: config.mode };
  },
);

export const healthFeature: Feature = { routes: [health] };
