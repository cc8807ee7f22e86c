/** URLs that carry their own permission, for image and video elements, which send no token. */
import { createHmac, timingSafeEqual } from "node:crypto";
import { queryNumber } from "@hotel-invest/common";
import { z } from "zod";

export const signatureQuerySchema = z.object({
  expires: queryNumber(z.int()).optional(),
  signature: z.string().max(64).optional(),
});

const sign = (secret: string, path: string, expires: number): string =>
  createHmac("sha256", secret).update(`url:${path}:${expires}`).digest("hex");

/** Good for one to two periods, and the same throughout a period so that clients can cache it. */
export function signedUrl(secret: string, path: string, periodSeconds: number): string {
  const expires = (Math.floor(Date.now() / 1000 / periodSeconds) + 2) * periodSeconds;
  return `${path}?expires=${expires}&signature=${sign(secret, path, expires)}`;
}

export function isSigned(
  secret: string,
  path: string,
  { expires = 0, signature = "" }: z.infer<typeof signatureQuerySchema>,
): boolean {
  const [given, wanted] = [signature, sign(secret, path, expires)].map((text) => Buffer.from(text));
  return (
    expires > Date.now() / 1000 && given.length === wanted.length && timingSafeEqual(given, wanted)
  );
}
