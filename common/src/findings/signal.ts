/** A signal is one figure that can speak for a site or against it, and how to weigh it. */
import type { Appraisal } from "../lease/index.ts";
import { INDICATORS, numberIn, type IndicatorId, type Unit } from "../report/index.ts";
import type { Wording } from "../wording.ts";

export interface Finding {
  id: IndicatorId;
  headline: Wording;
  /** One sentence with the figures. */
  evidence: Wording;
}

export interface Gap {
  value: number;
  benchmark: number;
}

export interface Measure {
  unit: Unit;
  /** Null if the site can't be judged on this. */
  read(appraisal: Appraisal): Gap | null;
}

export interface Signal {
  /** The indicator that a finding leads to. */
  id: IndicatorId;
  /** Only the loudest signal of a theme is reported, so that findings don't repeat each other. */
  theme: string;
  weight: 1 | 2 | 3;
  measure: Measure;
  /** The gap from the benchmark that counts as one step. Negative if less is better. */
  step: number;
  /** The step is a share of the benchmark. */
  relative?: true;
  /** A side with no headline is never reported. */
  strength?: Wording;
  risk?: Wording;
  /** Its strength is that something is absent, which a partial list of hotels can't show. */
  needsEveryHotel?: true;
  /** With `{tier}`, `{value}` and `{benchmark}` to fill in. */
  evidence: Wording;
}

/** Part of a year, or a whole district, says too little about a site. */
export function siteFigure({ readings }: Appraisal, id: IndicatorId): number | null {
  const reading = readings[id];
  return reading.months === undefined && reading.note !== "district" ? numberIn(reading) : null;
}

export function pair(value: number | null, benchmark: unknown): Gap | null {
  return value !== null && typeof benchmark === "number" ? { value, benchmark } : null;
}

export const againstCity = (id: IndicatorId): Pick<Signal, "id" | "measure"> => ({
  id,
  measure: {
    unit: INDICATORS[id].unit,
    read: (appraisal) => pair(siteFigure(appraisal, id), appraisal.readings[id].cityValue),
  },
});

/** A value above `upTo` is beside the point, such as a metro station in the next city. */
export const againstNorm = (
  id: IndicatorId,
  norm: number,
  upTo = Infinity,
): Pick<Signal, "id" | "measure"> => ({
  id,
  measure: {
    unit: INDICATORS[id].unit,
    read(appraisal) {
      const value = siteFigure(appraisal, id);
      return value !== null && value <= upTo ? pair(value, norm) : null;
    },
  },
});
