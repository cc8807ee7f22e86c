import axios from "axios";
import { absoluteUrl } from "@/services/config";

const TIMEOUT_MS = 30_000;

async function dataUrlOf(signedUrl: string): Promise<string> {
  const { data } = await axios.get<Blob>(absoluteUrl(signedUrl), {
    params: { size: "thumbnail" },
    responseType: "blob",
    timeout: TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(data);
  });
}

/** A PDF is printed without waiting for the network, so its page must hold the photos themselves. */
export async function embedPhotos(
  ids: string[],
  signedUrls: Partial<Record<string, string>>,
): Promise<Map<string, string>> {
  const photos = ids.map(async (id) => {
    const url = signedUrls[id];
    if (!url) throw new Error("A photo has not been uploaded yet");
    return [id, await dataUrlOf(url)] as const;
  });
  return new Map(await Promise.all(photos));
}
