import { signedUrl } from "../../http/signed-url.ts";

const DAY_SECONDS = 86_400;

export const publicPhotoUrl = (id: string): string => `/api/uploads/${id}`;

/** Opens a private photo for one to two days. */
export const signedPhotoUrl = (secret: string, id: string): string =>
  signedUrl(secret, publicPhotoUrl(id), DAY_SECONDS);
