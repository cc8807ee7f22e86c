import { selectOwnerId } from "@/redux/session.slice";
import type { AppState } from "@/redux/state";
import { documentIds, readDocument, removeDocument, writeDocument } from "./files";

export interface Documents<Value> {
  get(id: string): Promise<Value | undefined>;
  /** Rejects when the disk is full. Nothing is evicted from here. */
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
  const shelf = { ownerId: currentOwner(), collection };
  // Ids come from links too, and must not name a path.
  const nameOf = encodeURIComponent;
  return {
    get: (id) => readDocument(shelf, nameOf(id)) as Promise<Value | undefined>,
    async put(id, value) {
      if (currentOwner() === shelf.ownerId) await writeDocument(shelf, nameOf(id), value);
    },
    remove: (id) => removeDocument(shelf, nameOf(id)),
    ids: async () => (await documentIds(shelf)).map(decodeURIComponent),
  };
}
