export { PALETTES, type Colors, type Scheme } from "./palettes";
export { ThemeRoot, useColors, useScheme } from "./theme";
export type { ColorName } from "./tokens";
