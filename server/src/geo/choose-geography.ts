/** Imported boundaries replace the built-in ones. */
import { isMainland } from "@hotel-invest/common/geo";
import { builtInAtlas } from "./built-in-atlas.ts";
import type { Geography } from "./geography.ts";
import { importedAtlas, type Boundary } from "./imported-atlas.ts";
import { indexAtlas } from "./index-atlas.ts";
import { lazy } from "../memo.ts";

export const builtInGeography: () => Geography = lazy(() => indexAtlas(builtInAtlas()));

export const geographyOf = (imported: Boundary[]): Geography =>
  imported.some(({ code }) => isMainland(code))
    ? indexAtlas(importedAtlas(imported))
    : builtInGeography();
