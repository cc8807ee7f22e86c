import type { Layer, Map } from "leaflet";
import { useEffect, useEffectEvent } from "react";

/**
 * Draws `content`, if there is any, and again whenever it or `rest` changes. They are compared by
 * value, because a web view gets a new copy of every prop on each render.
 */
export function useLayer<Content, Rest extends unknown[]>(
  map: Map | undefined,
  draw: (content: Content, ...rest: Rest) => Layer,
  content: Content | null | undefined,
  ...rest: Rest
): void {
  const create = useEffectEvent(() => (content ? draw(content, ...rest) : undefined));
  const drawn = JSON.stringify([content, rest]);
  useEffect(() => {
    const layer = map && create()?.addTo(map);
    return () => void layer?.remove();
  }, [map, drawn]);
}
