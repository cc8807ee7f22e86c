import { randomUUID } from "expo-crypto";
import { useStoredValue } from "./hooks";

type SendOnce = <Reply>(request: object, send: (key: string) => Promise<Reply>) => Promise<Reply>;

/**
 * Gives a paid request its Idempotency-Key. The key is on disk before the request leaves and stays
 * until it succeeds, so asking again after a lost reply, or a restart, is not charged again.
 */
export function usePaidRequest(name: string): SendOnce {
  const [pending, storePending] = useStoredValue<{ request: string; key: string } | null>(
    `paidRequest.${name}`,
    null,
  );
  return async (body, send) => {
    const request = JSON.stringify(body);
    const key = pending?.request === request ? pending.key : randomUUID();
    await storePending({ request, key });
    const reply = await send(key);
    await storePending(undefined);
    return reply;
  };
}
