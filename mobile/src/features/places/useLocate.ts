import { toGcj02, type Point } from "@hotel-invest/common";
import * as Location from "expo-location";
import { useCallback, useState } from "react";

/** Some phones never answer, so a position that takes this long counts as denied. */
const PATIENCE_MS = 8000;

async function readPosition(): Promise<Point | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  // Timed from here, since a user may take a while over the permission dialog.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const position = await Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), PATIENCE_MS))),
  ]).finally(() => clearTimeout(timer));
  if (!position) return null;
  const { coords } = position;
  // The one place where the device's WGS-84 becomes the GCJ-02 that everything else uses.
  return toGcj02({ lat: coords.latitude, lng: coords.longitude }, "wgs84");
}

interface Locator {
  /** Null if it is denied, fails or takes too long. */
  locate(): Promise<Point | null>;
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
