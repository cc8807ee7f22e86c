import { del, delMany, get, keys, set } from "idb-keyval";
import type { Folder } from "./files";

const keyOf = ({ ownerId, collection }: Folder, id = ""): string =>
  `${ownerId}/${collection}/${id}`;
const keysUnder = async (prefix: string): Promise<string[]> =>
  (await keys<string>()).filter((key) => key.startsWith(prefix));

export const readDocument = (folder: Folder, id: string): Promise<unknown> =>
  get(keyOf(folder, id));

export const writeDocument = (folder: Folder, id: string, value: unknown): Promise<void> =>
  set(keyOf(folder, id), value);

export const readLocalFile = async (uri: string): Promise<ArrayBuffer> =>
  (await fetch(uri)).arrayBuffer();

export async function keepCopy(folder: Folder, id: string, uri: string): Promise<void> {
  await set(keyOf(folder, id), await readLocalFile(uri));
}

export const readCopy = (folder: Folder, id: string): Promise<ArrayBuffer | undefined> =>
  get(keyOf(folder, id));

export const uriOfCopy = async (folder: Folder, id: string): Promise<string> =>
  URL.createObjectURL(new Blob([(await readCopy(folder, id)) ?? ""]));

export const removeDocument = (folder: Folder, id: string): Promise<void> => del(keyOf(folder, id));

export async function documentIds(folder: Folder): Promise<string[]> {
  const prefix = keyOf(folder);
  return (await keysUnder(prefix)).map((key) => key.slice(prefix.length));
}

export const eraseFiles = async (ownerId: string): Promise<void> =>
  delMany(await keysUnder(`${ownerId}/`));
