/** Every colour of the app, as [light, dark] in HSL. Each is also a Tailwind colour: `bg-card`. */
export const TOKENS = {
  background: ["0 0% 100%", "0 0% 4%"],
  card: ["0 0% 100%", "0 0% 8%"],
  foreground: ["0 0% 4%", "0 0% 98%"],
  muted: ["0 0% 96%", "0 0% 14%"],
  "muted-foreground": ["0 0% 38%", "0 0% 66%"],
  border: ["0 0% 89%", "0 0% 19%"],
  primary: ["169 85% 25%", "167 66% 48%"],
  "primary-foreground": ["0 0% 100%", "170 60% 6%"],
  accent: ["166 52% 94%", "170 34% 13%"],
  destructive: ["0 72% 44%", "0 90% 72%"],
  warning: ["28 90% 30%", "40 92% 64%"],
  "warning-ground": ["42 95% 92%", "36 45% 13%"],
  "chart-1": ["205 70% 46%", "205 80% 64%"],
  "chart-2": ["169 80% 31%", "167 66% 48%"],
  "chart-3": ["32 90% 44%", "36 90% 60%"],
  "chart-4": ["290 42% 48%", "290 62% 72%"],
  "map-land": ["50 22% 95%", "200 6% 13%"],
  "map-water": ["200 62% 83%", "208 42% 8%"],
  "map-line": ["220 10% 68%", "210 7% 36%"],
  // From least to most. Each step is darker, or in the dark lighter, so no hue has to be told apart.
  "heat-1": ["62 62% 78%", "215 32% 25%"],
  "heat-2": ["120 38% 66%", "195 52% 31%"],
  "heat-3": ["168 50% 46%", "170 56% 39%"],
  "heat-4": ["192 78% 30%", "125 48% 60%"],
  "heat-5": ["222 72% 18%", "56 96% 72%"],
  // The same in both schemes: what dims a screen or a photo, and what is drawn on top of that.
  scrim: ["0 0% 0%", "0 0% 0%"],
  "scrim-foreground": ["0 0% 100%", "0 0% 100%"],
} as const;

export type ColorName = keyof typeof TOKENS;
