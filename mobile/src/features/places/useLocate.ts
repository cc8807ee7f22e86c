import { useCallback, useState } from "react";
import { PATIENCE_MS, readPosition, type Position } from "./position";

interface Locator {
  /** Null if it is denied, fails or takes too long. */
  locate(): Promise<Position | null>;
  locating: boolean;
  /** Whether the last try gave nothing. */
  failed: boolean;
}

export function useLocate(): Locator {
  const [status, setStatus] = useState<"idle" | "locating" | "failed">("idle");
  const locate = useCallback(async () => {
    setStatus("locating");
    const timer = setTimeout(setStatus, PATIENCE_MS, "failed");
    const point = await readPosition().catch(() => null);
    clearTimeout(timer);
    setStatus(point ? "idle" : "failed");
    return point;
  }, []);
  return { locate, locating: status === "locating", failed: status === "failed" };
}
