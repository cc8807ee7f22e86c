import { writeDurably } from "@/services/durable-writes";
import { documentIds, readDocument, removeDocument, writeDocument } from "@/services/files";
import { selectOwnerId } from "./session.slice";
import type { AppState } from "./state";

export interface Documents<Value> {
  get(id: string): Promise<Value | undefined>;
  /** Rejects when the disk is full, and is then stored once there is room. Nothing is evicted. */
  put(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}

/** The current user's large JSON documents. `getState` is that of a thunk, an endpoint or the store. */
export function openDocuments<Value>(
  collection: string,
  getState: () => unknown,
): Documents<Value> {
  const currentOwner = (): string => selectOwnerId(getState() as AppState);
  const folder = { ownerId: currentOwner(), collection };
  // Ids come from links too, and must not name a path.
  const nameOf = encodeURIComponent;
  async function change(id: string, write: () => Promise<void>): Promise<void> {
    const isStored = await writeDurably(`${folder.ownerId}/${collection}/${id}`, async () => {
      if (currentOwner() === folder.ownerId) await write();
    });
    if (!isStored) throw new Error(`No room for ${collection}`);
  }
  return {
    get: (id) => readDocument(folder, nameOf(id)) as Promise<Value | undefined>,
    put: (id, value) => change(id, () => writeDocument(folder, nameOf(id), value)),
    remove: (id) => change(id, () => removeDocument(folder, nameOf(id))),
    ids: async () => (await documentIds(folder)).map(decodeURIComponent),
  };
}
