export { PinField } from "./PinField";
export { useGeocode } from "./places.api";
export { PlaceSearch } from "./PlaceSearch";
export { useLocate } from "./useLocate";
