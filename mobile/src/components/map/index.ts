export { CHINA } from "./geometry";
export { MapView } from "./MapView";
