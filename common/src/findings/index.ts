/** A site's strongest points and biggest risks. docs/lease-plan.md states the rule. */
import type { Appraisal } from "../lease/index.ts";
import { formatFigure, type IndicatorId } from "../report/index.ts";
import { TIER_NAMES } from "../tiers.ts";
import type { Language, Wording } from "../wording.ts";
import { LOCATION_SIGNALS } from "./location-signals.ts";
import { MARKET_SIGNALS } from "./market-signals.ts";
import { PLAN_SIGNALS } from "./plan-signals.ts";
import type { Signal } from "./signal.ts";

export interface Finding {
  id: IndicatorId;
  headline: Wording;
  /** One sentence with the figures. */
  evidence: Wording;
}

export interface Findings {
  strengths: Finding[];
  risks: Finding[];
  /** How many signals had data, of how many: few findings from few signals prove little. */
  judged: number;
  of: number;
}

const SIGNALS = [...PLAN_SIGNALS, ...MARKET_SIGNALS, ...LOCATION_SIGNALS];
const SHOWN = 3;
/** So that one extreme of a minor signal can't outrank what decides the return. */
const MAX_STEPS = 3;

export const FINDINGS_RULE: Wording = {
  en: "Each signal is measured in fixed steps from its city’s value or a norm. Those a full step or more away are ranked by steps (at most 3) × weight, one for each theme.",
  zh: "每项信号按固定步长衡量其偏离全市水平或经验基准的程度；偏离满一步的，按步数（至多 3）× 权重排序，同一主题只取一项。",
};

interface Judgement {
  signal: Signal;
  value: number;
  benchmark: number;
  /** Positive in the site's favour. */
  steps: number;
}

function judge(signal: Signal, appraisal: Appraisal): Judgement[] {
  const read = signal.measure.read(appraisal);
  if (!read) return [];
  const gap = read.value - read.benchmark;
  const steps = gap === 0 ? 0 : gap / (signal.relative ? read.benchmark : 1) / signal.step;
  // Rounded, so that a gap of exactly one step isn't lost to binary fractions.
  return [{ signal, ...read, steps: Math.round(steps * 1e6) / 1e6 }];
}

const score = ({ signal, steps }: Judgement): number =>
  Math.min(MAX_STEPS, Math.abs(steps)) * signal.weight;

function toFinding(
  { signal, value, benchmark, steps }: Judgement,
  site: Appraisal,
): Finding | null {
  const headline = steps > 0 ? signal.strength : signal.risk;
  if (!headline || Math.abs(steps) < 1) return null;
  const fill = (language: Language): string =>
    signal.evidence[language]
      .replace("{tier}", TIER_NAMES[site.tier][language])
      .replace("{value}", formatFigure(value, signal.measure.unit, language))
      .replace("{benchmark}", formatFigure(benchmark, signal.measure.unit, language));
  return { id: signal.id, headline, evidence: { en: fill("en"), zh: fill("zh") } };
}

export function findingsFor(appraisal: Appraisal): Findings {
  const judgements = SIGNALS.flatMap((signal) => judge(signal, appraisal));
  const [strengths, risks]: Finding[][] = [[], []];
  const themes = new Set<string>();

  for (const judgement of judgements.sort((a, b) => score(b) - score(a))) {
    const finding = toFinding(judgement, appraisal);
    if (!finding || themes.has(judgement.signal.theme)) continue;
    themes.add(judgement.signal.theme);
    (judgement.steps > 0 ? strengths : risks).push(finding);
  }
  return {
    strengths: strengths.slice(0, SHOWN),
    risks: risks.slice(0, SHOWN),
    judged: judgements.length,
    of: SIGNALS.length,
  };
}
