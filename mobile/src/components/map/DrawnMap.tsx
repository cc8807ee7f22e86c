import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactElement } from "react";
import { useLanguage } from "@/i18n";
import { useServiceInfoQuery } from "@/redux/service.api";
import { useColors } from "@/theme";
import { placeCaptions } from "./captions";
import { sheetAround } from "./geometry";
import LeafletMap from "./leaflet/LeafletMap";
import { useMapSheetQuery } from "./map.api";
import type { MapProps, Viewport } from "./map.types";

/** Feeds the Leaflet view, which on a phone runs in a web view and can reach nothing by itself. */
export function DrawnMap({ onViewport, captions = [], ...map }: MapProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport>();
  // Panning would push every list out of the offline cache, so only a still map's sheet is kept.
  const { data: sheet } = useMapSheetQuery(
    viewport ? { bounds: sheetAround(viewport), keepOffline: map.still === true } : skipToken,
    { refetchOnMountOrArgChange: false },
  );
  return (
    <LeafletMap
      {...map}
      sheet={sheet}
      tiles={useServiceInfoQuery(undefined).data}
      captions={viewport ? placeCaptions(captions, viewport, map) : []}
      colors={useColors()}
      language={useLanguage()}
      onViewport={(next) => {
        setViewport(next);
        onViewport?.(next);
      }}
      // Android's web view otherwise keeps every drag from the page around it.
      dom={{ style: { flex: 1 }, scrollEnabled: false, nestedScrollEnabled: !map.still }}
    />
  );
}
