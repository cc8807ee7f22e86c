import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { useStoredValue } from "./hooks";

interface Pending {
  request: string;
  key: string;
}

type SendOnce = <Reply>(request: object, send: (key: string) => Promise<Reply>) => Promise<Reply>;

/**
 * Gives a paid request its Idempotency-Key. The key is on disk before the request leaves and stays
 * until it succeeds, so asking again after a lost reply, or a restart, is not charged again.
 */
export function usePaidRequest(name: string): SendOnce {
  const [stored, store] = useStoredValue<Pending | null>(`paidRequest.${name}`, null);
  // A second tap in the same frame doesn't see the stored key yet.
  const sent = useRef<Pending | null>(null);
  return async (body, send) => {
    const request = JSON.stringify(body);
    const earlier = sent.current ?? stored;
    const key = earlier?.request === request ? earlier.key : randomUUID();
    sent.current = { request, key };
    await store(sent.current);
    const reply = await send(key);
    sent.current = null;
    await store(undefined);
    return reply;
  };
}
