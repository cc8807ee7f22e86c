import type { MarketTable } from "../../market/index.ts";
import type { Wording } from "../../wording.ts";
import type { Unit } from "../units.ts";

/**
 * What a figure depends on: the `area` alone, also the target `tier`, or also the user's `plan`.
 * The server computes the first two; the phone computes the third.
 */
export type Level = "area" | "tier" | "plan";

export interface Indicator<Of extends Level = Level> {
  level: Of;
  unit: Unit;
  name: Wording;
  explanation: Wording;
  formula: Wording;
  /** What it mainly rests on; look it up in the report's `sources`. */
  source: MarketTable | "listings" | "plan";
  /** Present on a mix or curve: what its keys are. A `month` is YYYY-MM. */
  keys?: "name" | "text" | "km" | "yuan" | "age" | "month";
}

type Pair = [en: string, zh: string];

/** Gives a function that declares indicators resting on `source`. */
export const restingOn =
  (source: Indicator["source"]) =>
  <Of extends Level>(
    level: Of,
    unit: Unit,
    name: Pair,
    explanation: Pair,
    formula: Pair,
    keys?: Indicator["keys"],
  ): Indicator<Of> => ({
    level,
    unit,
    name: { en: name[0], zh: name[1] },
    explanation: { en: explanation[0], zh: explanation[1] },
    formula: { en: formula[0], zh: formula[1] },
    source,
    keys,
  });
