export { PALETTES, type Colors } from "./palettes";
export { ThemeRoot, useColors, useScheme } from "./theme";
export type { ColorName } from "./tokens";
