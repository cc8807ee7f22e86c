/** WebAuthn's JSON forms. Only the fields that the server checks are named. */
import { z } from "zod";
import { instantSchema, textSchema } from "../api.schema.ts";

const base64url = (max: number): z.ZodString =>
  z
    .string()
    .max(max)
    .regex(/^[\w-]+$/);

export const passkeyIdSchema = base64url(1400);

const credentialSchema = z.object({
  id: passkeyIdSchema,
  rawId: passkeyIdSchema,
  type: z.literal("public-key"),
});

/** Pass it whole to the platform's `create` or `get`. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });

export const passkeyEnrolmentSchema = z.object({
  /** What the user knows the device as. */
  name: textSchema(0, 60).default(""),
  credential: credentialSchema.extend({
    response: z.object({ clientDataJSON: base64url(4000), attestationObject: base64url(40_000) }),
  }),
});
export type PasskeyEnrolment = z.infer<typeof passkeyEnrolmentSchema>;

export const passkeySignInSchema = z.object({
  credential: credentialSchema.extend({
    response: z.object({
      clientDataJSON: base64url(4000),
      authenticatorData: base64url(4000),
      signature: base64url(8000),
    }),
  }),
});
export type PasskeySignIn = z.infer<typeof passkeySignInSchema>;

export const passkeySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable(),
  })
  .meta({ id: "Passkey" });
export type Passkey = z.infer<typeof passkeySchema>;
