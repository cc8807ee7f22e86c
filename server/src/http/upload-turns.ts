/** An account's uploads take turns before their bodies are read, so it can't fill the server's memory. */
import pLimit, { type LimitFunction } from "p-limit";
import { ApiError } from "./errors.ts";

const AT_ONCE = 2;
const MOST_WAITING = 18;

const queues = new Map<string, LimitFunction>();

export async function inUploadTurn(userId: string, upload: () => Promise<void>): Promise<void> {
  const queue = queues.get(userId) ?? pLimit(AT_ONCE);
  if (queue.pendingCount >= MOST_WAITING) {
    throw new ApiError(
      429,
      "too_many_requests",
      {
        en: "Too many uploads at once. Let some finish first.",
        zh: "同时上传的文件过多，请稍后再试。",
      },
      { retryAfterSeconds: 5 },
    );
  }
  queues.set(userId, queue);
  await queue(() =>
    upload().finally(() => {
      const isLast = queue.activeCount === 1 && queue.pendingCount === 0;
      if (isLast) queues.delete(userId);
    }),
  );
}
