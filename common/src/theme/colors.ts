import { TOKENS, type ColorName } from "./tokens.ts";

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

function colorsIn(column: 0 | 1): Colors {
  const entries = Object.entries(TOKENS).map(([name, pair]) => [
    name,
    `rgb(${channels(pair[column]).join(", ")})`,
  ]);
  return Object.fromEntries(entries) as Colors;
}

export const COLORS: Record<Scheme, Colors> = { light: colorsIn(0), dark: colorsIn(1) };
