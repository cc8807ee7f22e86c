export const EVALUATE_SCREEN = import.meta.glob("./*tabs*/evaluate.tsx", {
  base: "/app",
  eager: true,
});
