import { boundsAround, distanceKm, type Bounds, type Point } from "@hotel-invest/common";
import { useState } from "react";

interface PinFocus {
  /** For the map. Null while there is no pin. */
  focus: (Bounds & { visit: number }) | null;
  /** Call with a tap that moves the pin. */
  follow(point: Point): void;
  /** Centres the map, even if the user has since moved it away from the same point. */
  jumpTo(point: Point): void;
}

/** A map that follows its pin, but holds still for the small moves that fine-tune it. */
export function usePinFocus(pin: Point | null, radiusKm: number): PinFocus {
  const [{ anchor, visit }, setView] = useState({ anchor: pin, visit: 0 });
  const nearOr = (centre: Point | null, point: Point): Point =>
    centre && distanceKm(centre, point) < radiusKm / 3 ? centre : point;
  const centre = pin && nearOr(anchor, pin);
  return {
    focus: centre && { ...boundsAround(centre, radiusKm), visit },
    follow: (point) => setView({ anchor: nearOr(centre, point), visit }),
    jumpTo: (point) => setView((view) => ({ anchor: point, visit: view.visit + 1 })),
  };
}
