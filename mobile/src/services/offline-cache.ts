/** The last reply to each GET, for when the backend can't be reached. Bounded, and always expendable. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex } from "async-mutex";

const PREFIX = "cache:";
// Android's AsyncStorage holds 6 MB in all, and the outbox must always find room.
const TOTAL_BYTES = 2_000_000;
const ENTRY_BYTES = 500_000;

interface Entry {
  storedAt: number;
  data: unknown;
}

/** The bytes under each key, oldest first. */
type Sizes = Map<string, number>;

let sizes: Sizes | undefined;
const cache = new Mutex();

const bytesOf = (key: string, text: string): number => new TextEncoder().encode(key + text).length;
const keyOf = (ownerId: string, url: string): string => `${PREFIX}${ownerId}:${url}`;
const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** One at a time, so that a write can't land after the wipe that followed it. A failure is a miss. */
const inTurn = <Result>(task: () => Promise<Result>): Promise<Result | undefined> =>
  cache.runExclusive(task).catch(() => undefined);

async function measure(): Promise<Sizes> {
  const entries = (await AsyncStorage.multiGet(await storedKeys())).map(([key, text]) => ({
    key,
    bytes: bytesOf(key, text ?? ""),
    storedAt: (JSON.parse(text ?? "{}") as Entry).storedAt,
  }));
  entries.sort((a, b) => a.storedAt - b.storedAt);
  return new Map(entries.map(({ key, bytes }) => [key, bytes]));
}

async function makeRoom(known: Sizes, needed: number): Promise<void> {
  let total = [...known.values()].reduce((sum, bytes) => sum + bytes, needed);
  for (const [key, bytes] of known) {
    if (total <= TOTAL_BYTES) return;
    await AsyncStorage.removeItem(key);
    known.delete(key);
    total -= bytes;
  }
}

async function write(key: string, data: unknown): Promise<void> {
  sizes ??= await measure();
  const text = JSON.stringify({ storedAt: Date.now(), data } satisfies Entry);
  const bytes = bytesOf(key, text);
  sizes.delete(key);
  if (bytes > ENTRY_BYTES) return AsyncStorage.removeItem(key);
  await makeRoom(sizes, bytes);
  sizes.set(key, bytes);
  await AsyncStorage.setItem(key, text);
}

export const offlineCache = {
  write: (ownerId: string, url: string, data: unknown): Promise<void> =>
    inTurn(() => write(keyOf(ownerId, url), data)),

  read: (ownerId: string, url: string): Promise<unknown> =>
    inTurn(async () => {
      const text = await AsyncStorage.getItem(keyOf(ownerId, url));
      return text === null ? undefined : (JSON.parse(text) as Entry).data;
    }),

  clear: (): Promise<void> =>
    inTurn(async () => {
      sizes = undefined;
      const keys = await storedKeys();
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    }),
};
