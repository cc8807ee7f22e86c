/** The files of app/, as the router asks for them. Only the frame and Home are in the first script. */
import type { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";
import { ROUTES } from "@/services/routes";
import { NotLoadedScreen } from "./NotLoadedScreen";

const FILES = Object.keys(import.meta.glob("./**/*.tsx", { base: "/app" }));

let loaded = import.meta.glob(["./**/_layout.tsx", "./*tabs*/index.tsx"], {
  base: "/app",
  eager: true,
});

export async function loadAllScreens(): Promise<void> {
  loaded = (await import("./all-screens")).ALL_SCREENS;
}

/** What a link to `path` needs. Evaluate has a script of its own, being the app's main job. */
export async function loadScreenAt(path: string): Promise<void> {
  if (path === ROUTES.evaluate)
    Object.assign(loaded, (await import("./evaluate-screen")).EVALUATE_SCREEN);
  else if (path !== ROUTES.home) await loadAllScreens();
}

const screenIn = (file: string): unknown =>
  loaded[file] ??
  loadAllScreens().then(
    () => loaded[file],
    () => ({ default: NotLoadedScreen }),
  );

export const screens: ComponentProps<typeof ExpoRoot>["context"] = Object.assign(screenIn, {
  id: "app",
  keys: () => FILES,
  resolve: (file: string) => file,
});
