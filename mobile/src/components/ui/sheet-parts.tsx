/** A phone's system places, sizes and announces its own sheet. */
import type { ViewStyle } from "react-native";

export { Fragment as SheetTitle } from "react";
export const SHEET_FRAME: ViewStyle = {};
