import { z } from "zod";
import { tileSettingsSchema } from "../geo/index.ts";

/** What this backend's operator has set up, so that the app offers only what will work. */
export const serviceInfoSchema = z
  .object({
    mode: z.enum(["demo", "live"]),
    signIn: z.object({ phone: z.boolean(), email: z.boolean(), passkey: z.boolean() }),
    /** `test` takes test receipts, `store` real ones, and `offline` none: the operator grants. */
    billing: z.enum(["test", "store", "offline"]),
    /** How to reach the operator, in their own words. */
    contact: z.string().nullable(),
    privacyUrl: z.string().nullable(),
    termsUrl: z.string().nullable(),
    /** The filing number that sites and apps in China must show. */
    icpNumber: z.string().nullable(),
    ...tileSettingsSchema.shape,
  })
  .meta({ id: "ServiceInfo" });
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;
