import { del, delMany, get, keys, set } from "idb-keyval";
import type { Shelf } from "./files";

const keyOf = ({ ownerId, collection }: Shelf, id = ""): string => `${ownerId}/${collection}/${id}`;
const keysUnder = async (prefix: string): Promise<string[]> =>
  (await keys<string>()).filter((key) => key.startsWith(prefix));

export const readDocument = (shelf: Shelf, id: string): Promise<unknown> => get(keyOf(shelf, id));

export const writeDocument = (shelf: Shelf, id: string, value: unknown): Promise<void> =>
  set(keyOf(shelf, id), value);

export const readLocalFile = async (uri: string): Promise<ArrayBuffer> =>
  (await fetch(uri)).arrayBuffer();

export async function keepCopy(shelf: Shelf, id: string, uri: string): Promise<void> {
  await set(keyOf(shelf, id), await readLocalFile(uri));
}

export const readCopy = (shelf: Shelf, id: string): Promise<ArrayBuffer | undefined> =>
  get(keyOf(shelf, id));

export const removeDocument = (shelf: Shelf, id: string): Promise<void> => del(keyOf(shelf, id));

export async function documentIds(shelf: Shelf): Promise<string[]> {
  const prefix = keyOf(shelf);
  return (await keysUnder(prefix)).map((key) => key.slice(prefix.length));
}

export const eraseFiles = async (ownerId: string): Promise<void> =>
  delMany(await keysUnder(`${ownerId}/`));
