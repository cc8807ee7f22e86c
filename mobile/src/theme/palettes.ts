import { COLORS, type Colors } from "@hotel-invest/common/theme";
import { vars } from "nativewind";

/** Tailwind adds the opacity itself, so its variables hold the bare channels. */
function palette(colors: Colors): { colors: Colors; variables: ReturnType<typeof vars> } {
  const entries = Object.entries(colors).map(([name, rgb]) => [
    `--${name}`,
    rgb.replace(/[^\d ]/g, ""),
  ]);
  return { colors, variables: vars(Object.fromEntries(entries)) };
}

export const PALETTES = { light: palette(COLORS.light), dark: palette(COLORS.dark) };
