/** A private photo's URL is signed, so that a plain image element can load it. */
import { createHmac, timingSafeEqual } from "node:crypto";

const DAY_SECONDS = 86_400;

const sign = (secret: string, id: string, expires: number): string =>
  createHmac("sha256", secret).update(`upload:${id}:${expires}`).digest("hex");

export const publicPhotoUrl = (id: string): string => `/api/uploads/${id}`;

/** Good for one to two days, and the same all day so that clients can cache the photo. */
export function signedPhotoUrl(secret: string, id: string): string {
  const expires = (Math.floor(Date.now() / 1000 / DAY_SECONDS) + 2) * DAY_SECONDS;
  return `${publicPhotoUrl(id)}?expires=${expires}&signature=${sign(secret, id, expires)}`;
}

export function isSigned(
  secret: string,
  id: string,
  { expires = 0, signature = "" }: { expires?: number; signature?: string },
): boolean {
  const [given, wanted] = [signature, sign(secret, id, expires)].map((text) => Buffer.from(text));
  return (
    expires > Date.now() / 1000 && given.length === wanted.length && timingSafeEqual(given, wanted)
  );
}
