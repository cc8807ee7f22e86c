/** Writes that must not be lost. One that finds no room is owed: the user is told, and it is tried again. */
import { Mutex } from "async-mutex";
import { useSyncExternalStore } from "react";
import { offlineCache } from "./offline-cache";

type Write = () => Promise<void>;

/** By the name of what is written, so that a later write takes the place of an earlier one. */
const owed = new Map<string, Write>();
const disk = new Mutex();
const listeners = new Set<() => void>();

async function attempt(name: string, write: Write): Promise<boolean> {
  try {
    await write().catch(() => offlineCache.clear().then(write));
    owed.delete(name);
  } catch {
    owed.set(name, write);
  }
  listeners.forEach((notify) => notify());
  return !owed.has(name);
}

/** Resolves to whether it is on disk. When the disk is full, cached lists make way for it. */
export const writeDurably = (name: string, write: Write): Promise<boolean> =>
  disk.runExclusive(() => attempt(name, write));

export function retryOwedWrites(): void {
  for (const name of owed.keys()) {
    void disk.runExclusive(async () => {
      const write = owed.get(name);
      if (write) await attempt(name, write);
    });
  }
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Whether something that should be on disk is only in memory. */
export const useWritesOwed = (): boolean => useSyncExternalStore(subscribe, () => owed.size > 0);
