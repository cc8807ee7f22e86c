import { expect, test } from "vitest";
import { builtInAtlas } from "../geo/built-in-atlas.ts";
import { indexAtlas } from "../geo/index-atlas.ts";
import { FORMER_NAMES, ZONES } from "./other-names.ts";

test("every former name and zone belongs to an area that the boundaries have", () => {
  const geography = indexAtlas(builtInAtlas());
  const isKnown = (code) => geography.city(code) ?? geography.district(code);
  expect(Object.keys(FORMER_NAMES).filter((code) => !isKnown(code))).toEqual([]);
  expect(ZONES.filter((zone) => !geography.locate(zone))).toEqual([]);
});
