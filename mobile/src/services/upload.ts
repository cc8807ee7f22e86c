import type { Upload } from "@hotel-invest/common/uploads";
import { readLocalFile } from "./files";
import { http } from "./http";

// Ten megabytes take longer than the usual 15 s on a weak signal.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to the image's URL on the backend. */
export async function uploadBytes(bytes: ArrayBuffer): Promise<string> {
  const { data } = await http.post<Upload>("/uploads", bytes, {
    headers: { "Content-Type": "application/octet-stream" },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data.url;
}

/** For a form that is sent at once. The outbox uploads a job's images by itself. */
export const uploadImage = async (uri: string): Promise<string> =>
  uploadBytes(await readLocalFile(uri));
