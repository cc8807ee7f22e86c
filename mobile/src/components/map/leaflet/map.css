/* The --ink-* colours are the theme's tokens, which LeafletMap sets on the frame. */
.map-frame,
.map-frame > div {
  position: absolute !important;
  inset: 0;
  isolation: isolate;
  background: var(--ink-map-land);
  font-family: system-ui, sans-serif;
}

.map-frame .leaflet-bottom {
  bottom: var(--inset-bottom);
  display: flex;
  align-items: flex-end;
  padding-bottom: 6px;
}

.map-frame .leaflet-container .leaflet-control-attribution,
.map-frame .leaflet-container .leaflet-control-scale {
  order: 1;
  margin: 0 0 0 8px;
  padding: 0 2px;
  background: color-mix(in srgb, var(--ink-map-land) 92%, transparent);
  color: var(--ink-muted-foreground);
  font-size: 10px;
}

.map-frame .leaflet-container .leaflet-control-scale {
  order: 0;
  color: var(--ink-foreground);
}

.map-frame .leaflet-control-scale-line {
  color: inherit;
  border-color: currentColor;
  border-width: 0 1px 1px;
  background: none;
  text-shadow: none;
}

.map-grid .leaflet-tile {
  box-shadow: inset 1px 1px var(--ink-map-line);
  filter: opacity(0.16);
}

.map-label span {
  position: absolute;
  top: 4px;
  transform: translateX(-50%);
  white-space: nowrap;
  color: var(--mark, var(--ink-muted-foreground));
  font-size: 11px;
  -webkit-text-stroke: 3px var(--ink-map-land);
  paint-order: stroke;
}

.map-label::before {
  content: "";
  position: absolute;
  inset: -4px;
  box-sizing: border-box;
  border: 1px solid var(--ink-map-land);
  border-radius: 50%;
  background: var(--ink-map-line);
}

.map-label-city span {
  color: var(--ink-foreground);
  font-size: 12px;
  font-weight: 600;
}

.map-label-district::before {
  display: none;
}

.map-label-district span {
  font-size: 13px;
  font-weight: 600;
}

.map-label-landmark,
.map-label-rail,
.map-label-airport {
  --mark: var(--ink-foreground);
}

.map-label-landmark::before,
.map-label-rail::before,
.map-label-airport::before {
  border-radius: 2px;
  background: var(--ink-muted-foreground);
  transform: rotate(45deg);
}

.map-label-metro::before {
  border: 1.5px solid var(--ink-muted-foreground);
  background: var(--ink-card);
}

.map-pin span {
  display: block;
  width: 28px;
  height: 28px;
  box-sizing: border-box;
  border: 2px solid var(--ink-card);
  border-radius: 50% 50% 0;
  background: radial-gradient(circle, var(--ink-card) 4px, var(--ink-primary) 5px);
  box-shadow: 2px 2px 4px color-mix(in srgb, var(--ink-scrim) 35%, transparent);
  transform: rotate(45deg);
}

.map-frame .map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
}

.map-marker span {
  flex: none;
  box-sizing: border-box;
  padding: 0 9px;
  border: 1px solid var(--ink-primary);
  border-radius: 20px;
  background: var(--ink-card);
  box-shadow: 0 1px 4px color-mix(in srgb, var(--ink-scrim) 30%, transparent);
  color: var(--ink-foreground);
  font-size: 13px;
  font-weight: 600;
  line-height: 26px;
  text-align: center;
  white-space: nowrap;
}

.map-marker:active span {
  opacity: 0.6;
}

.map-marker .map-count-face {
  min-width: 38px;
  border: 2px solid var(--ink-card);
  line-height: 34px;
}

.map-marker .map-rank-face {
  width: 22px;
  padding: 0;
  border: 1.5px solid var(--ink-foreground);
  font-size: 11px;
  font-weight: 700;
  line-height: 19px;
}

.map-marker .map-count-face,
.map-marker .map-selected {
  background: var(--ink-primary);
  color: var(--ink-primary-foreground);
}

.map-caption span {
  display: block;
  overflow: hidden;
  border: 1px solid var(--ink-map-line);
  border-radius: 5px;
  background: var(--ink-card);
  color: var(--ink-foreground);
  font-size: 11px;
  font-weight: 500;
  line-height: 18px;
  text-align: center;
  white-space: nowrap;
}
