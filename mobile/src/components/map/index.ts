export { CHINA } from "./geometry";
export type { MapDot, MapMarker, Viewport } from "./map.types";
export { MapView } from "./MapView";
