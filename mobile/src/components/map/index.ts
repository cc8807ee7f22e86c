export { CHINA, SHADE_OPACITY } from "./geometry";
export { MapView } from "./MapView";
