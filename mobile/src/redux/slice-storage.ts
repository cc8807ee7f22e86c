/** Where one slice is stored. Browser tabs share it, so each writes only what it has changed. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { WebStorage } from "redux-persist";
import { writeDurably } from "@/services/durable-writes";

/** For a slice that is a list: the field that holds it, and the fields that tell its rows apart. */
export interface ListShape {
  field: string;
  identity: string[];
}

/** As redux-persist writes a slice: a JSON object, each of whose fields is JSON again. */
type Text = string | null;

interface Versions {
  /** The last that this tab read or wrote. */
  base: Text;
  own: Text;
  stored: Text;
}

function rowsOf(text: Text, { field, identity }: ListShape): Map<string, string> {
  const rows: Record<string, unknown>[] = JSON.parse(JSON.parse(text ?? "{}")[field] ?? "[]");
  return new Map(
    rows.map((row) => [identity.map((name) => row[name]).join(), JSON.stringify(row)]),
  );
}

/** What is stored, with this tab's changes since `base` on top. */
function merge({ base, own, stored }: Versions, list?: ListShape): Text {
  if (own === base) return stored;
  if (stored === base || !list) return own;
  const [before, after, merged] = [base, own, stored].map((text) => rowsOf(text, list));
  for (const id of before.keys()) if (!after.has(id)) merged.delete(id);
  for (const [id, row] of after) if (row !== before.get(id)) merged.set(id, row);
  const rows = `[${[...merged.values()].join()}]`;
  return JSON.stringify({ ...JSON.parse(own ?? "{}"), [list.field]: rows });
}

export function sliceStorage(list?: ListShape): WebStorage {
  let [base, own]: Text[] = [null, null];

  async function write(key: string): Promise<void> {
    const stored = await AsyncStorage.getItem(key);
    const written = own;
    const merged = merge({ base, own, stored }, list);
    if (merged !== null && merged !== stored) await AsyncStorage.setItem(key, merged);
    base = written;
  }

  return {
    async getItem(key) {
      const stored = await AsyncStorage.getItem(key);
      [base, own] = [stored, merge({ base, own, stored }, list)];
      return own;
    },
    async setItem(key, text) {
      own = text;
      await writeDurably(key, () => write(key));
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
