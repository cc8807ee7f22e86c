import { vars } from "nativewind";
import { TOKENS, type ColorName } from "./tokens";

export type Scheme = "light" | "dark";
/** As `rgb(r, g, b)`, which React Native, SVG and the maps all read. */
export type Colors = Record<ColorName, string>;

function channels(hsl: string): number[] {
  const [hue, saturation, lightness] = hsl.split(" ").map(parseFloat);
  const reach = (saturation / 100) * Math.min(lightness, 100 - lightness);
  return [0, 8, 4].map((offset) => {
    const sector = (offset + hue / 30) % 12;
    return Math.round(
      2.55 * (lightness - reach * Math.max(-1, Math.min(sector - 3, 9 - sector, 1))),
    );
  });
}

function palette(column: 0 | 1): { colors: Colors; variables: ReturnType<typeof vars> } {
  const entries = Object.entries(TOKENS).map(
    ([name, pair]) => [name, channels(pair[column])] as const,
  );
  return {
    colors: Object.fromEntries(
      entries.map(([name, rgb]) => [name, `rgb(${rgb.join(", ")})`]),
    ) as Colors,
    variables: vars(Object.fromEntries(entries.map(([name, rgb]) => [`--${name}`, rgb.join(" ")]))),
  };
}

export const PALETTES = { light: palette(0), dark: palette(1) };
