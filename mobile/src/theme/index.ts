export type { ColorName, Colors } from "@hotel-invest/common/theme";
export { PALETTES } from "./palettes";
export { ThemeRoot, useColors, useScheme } from "./theme";
