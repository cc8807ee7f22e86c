/** A site's strongest points and biggest risks. docs/lease-plan.md states the rule. */
import type { Appraisal } from "../lease/index.ts";
import { formatFigure } from "../report/index.ts";
import { TIER_NAMES } from "../tiers.ts";
import type { Language, Wording } from "../wording.ts";
import { LOCATION_SIGNALS } from "./location-signals.ts";
import { MARKET_SIGNALS } from "./market-signals.ts";
import { PLAN_SIGNALS } from "./plan-signals.ts";
import { overridingRisks } from "./overriding-risks.ts";
import type { Finding, Signal } from "./signal.ts";

export type { Finding };

export interface Findings {
  strengths: Finding[];
  risks: Finding[];
  /** How many signals had data, of how many: few findings from few signals prove little. */
  judged: number;
  of: number;
}

export const SIGNALS = [...PLAN_SIGNALS, ...MARKET_SIGNALS, ...LOCATION_SIGNALS];
const SHOWN = 3;
/** So that one extreme of a minor signal can't outrank what decides the return. */
const MAX_STEPS = 3;

/** A gap of this much, but under a step, fills a spare place and is called slight. */
const SLIGHT_STEPS = 1 / 3;

export const FINDINGS_RULE: Wording = {
  en: "Each signal is measured in fixed steps from its city’s value or a norm, and ranked by steps (at most 3) × weight, one for each theme. A gap of under one step only fills a spare place, and is marked slight.",
  zh: "每项信号按固定步长衡量其偏离全市水平或经验基准的程度，按步数（至多 3）× 权重排序，同一主题只取一项。偏离不足一步的仅用于补位，并标为“轻微”。",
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

const isSlight = ({ steps }: Pick<Judgement, "steps">): boolean => Math.abs(steps) < 1;

const byRank = (a: Judgement, b: Judgement): number =>
  Number(isSlight(a)) - Number(isSlight(b)) || score(b) - score(a);

function toFinding(
  { signal, value, benchmark, steps }: Judgement,
  site: Appraisal,
): Finding | null {
  const side = steps > 0 ? signal.strength : signal.risk;
  if (!side || Math.abs(steps) < SLIGHT_STEPS) return null;
  if (steps > 0 && signal.needsEveryHotel && !site.hotelsComplete) return null;
  const headline = isSlight({ steps })
    ? { en: `${side.en} (slight)`, zh: `${side.zh}（轻微）` }
    : side;
  const fill = (language: Language): string =>
    signal.evidence[language]
      .replace("{tier}", TIER_NAMES[site.tier][language])
      .replace("{value}", formatFigure(value, signal.measure.unit, language))
      .replace("{benchmark}", formatFigure(benchmark, signal.measure.unit, language));
  return { id: signal.id, headline, evidence: { en: fill("en"), zh: fill("zh") } };
}

/** A good site is no argument for such a deal, so it is given no strengths. */
export const failsOutright = ({ answer }: Appraisal): boolean =>
  answer.verdict === "walk_away" ||
  (answer.verdict !== "needs_terms" && answer.paybackMonths === null);

export function findingsFor(appraisal: Appraisal): Findings {
  const judgements = SIGNALS.flatMap((signal) => judge(signal, appraisal));
  const strengths: Finding[] = [];
  const risks = overridingRisks(appraisal);
  const themes = new Set<string>();

  for (const judgement of judgements.sort(byRank)) {
    const finding = toFinding(judgement, appraisal);
    if (!finding || themes.has(judgement.signal.theme)) continue;
    themes.add(judgement.signal.theme);
    (judgement.steps > 0 ? strengths : risks).push(finding);
  }
  return {
    strengths: failsOutright(appraisal) ? [] : strengths.slice(0, SHOWN),
    risks: risks.slice(0, SHOWN),
    judged: judgements.length,
    of: SIGNALS.length,
  };
}
