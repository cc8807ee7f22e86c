export { PinField } from "./PinField";
export { useGeocode } from "./places.api";
export { PlaceSearch } from "./PlaceSearch";
export { useLocate } from "./useLocate";
export { LocateButton } from "./LocateButton";
export { placeStrings } from "./places.strings";
export { usePinFocus } from "./usePinFocus";
