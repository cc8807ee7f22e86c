/** The files of app/, as the router asks for them. Only the frame and Home are in the first script. */
import type { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";
import { NotLoadedScreen } from "./NotLoadedScreen";

const FILES = Object.keys(import.meta.glob("./**/*.tsx", { base: "/app" }));

let loaded = import.meta.glob(["./**/_layout.tsx", "./*tabs*/index.tsx"], {
  base: "/app",
  eager: true,
});

export async function loadAllScreens(): Promise<void> {
  loaded = (await import("./all-screens")).ALL_SCREENS;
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
