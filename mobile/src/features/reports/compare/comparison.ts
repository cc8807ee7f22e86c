/** The rows of a side-by-side comparison, and which report leads each. */
import type { Language } from "@hotel-invest/common";
import { originName, type AppraisedReport } from "@hotel-invest/common/lease";
import {
  formatFigure,
  INDICATOR_GROUPS,
  INDICATORS,
  numberIn,
  type IndicatorGroup,
  type IndicatorId,
} from "@hotel-invest/common/report";
import {
  fundingFigures,
  readingText,
  verdictText,
  type LabelledFigure,
  type VerdictText,
} from "@hotel-invest/common/report-text";

export const MAX_COMPARED = 3;

interface Cell {
  value: string | null;
  note: string | null;
  leads: boolean;
  tone?: VerdictText["tone"];
}

export type Row = { key: string; title: string; cells?: Cell[] };

const MORE = 1;
const LESS = -1;

/** Only where one way is plainly better for an investor, and the size of the circle doesn't decide it. */
const BETTER: Partial<Record<IndicatorId, number>> = {
  walk_away_rent: MORE,
  tier_occ: MORE,
  tier_adr: MORE,
  tier_revpar: MORE,
  tier_price: MORE,
  revpar_vs_city: MORE,
  revpar_rank: MORE,
  revpar_yoy: MORE,
  demand_growth: MORE,
  trough_occ: MORE,
  diluted_occ: MORE,
  rent_cover: MORE,
  irr: MORE,
  stress_cash: MORE,
  tier_pipeline: LESS,
  closure_rate: LESS,
  rivals_1km: LESS,
  metro_km: LESS,
  market_rent: LESS,
  breakeven_occ: LESS,
  payback_full: LESS,
};

const AT_A_GLANCE: IndicatorGroup = {
  name: { en: "At a glance", zh: "关键指标" },
  ids: [
    "walk_away_rent",
    "payback_full",
    "irr",
    "tier_occ",
    "tier_adr",
    "tier_revpar",
    "tier_price",
    "revpar_yoy",
    "tier_pipeline",
    "rivals_1km",
    "metro_km",
  ],
};

/** A row each, since either may be the user's while the other is the market's. */
const ASSUMED = [
  { key: "occupancy", title: { en: "Occupancy behind that rent", zh: "测算所用的出租率" } },
  { key: "adr", title: { en: "ADR behind that rent", zh: "测算所用的平均房价" } },
] as const;

function indicatorCells(sites: AppraisedReport[], id: IndicatorId, language: Language): Cell[] {
  const texts = sites.map((site) => readingText(site, id, language));
  const direction = BETTER[id] ?? 0;
  const scores = sites.map(({ appraisal }) => {
    const reading = appraisal.readings[id];
    // "No payback" is a result, and the worst. Any other blank, or part of a year, is out of the running.
    if (reading.reason === "no_payback") return -Infinity;
    const value = reading.months === undefined ? numberIn(reading) : null;
    return value === null ? null : value * direction;
  });
  const running = texts.filter((_, column) => scores[column] !== null);
  const best = texts[scores.indexOf(Math.max(...scores.filter((score) => score !== null)))];
  // Figures that read the same are level, whatever their further digits.
  const decided = direction !== 0 && running.some((text) => text.value !== best.value);
  return texts.map(({ value, reason, part, caveats }, column) => ({
    value,
    note: reason ?? part ?? caveats.at(-1) ?? null,
    leads: decided && scores[column] !== null && value === best.value,
  }));
}

function assumedCell(
  { appraisal }: AppraisedReport,
  id: "occupancy" | "adr",
  language: Language,
): Cell {
  const seed = appraisal[id];
  return {
    value: seed && formatFigure(seed.value, INDICATORS[id].unit, language),
    note: seed && originName(seed.from, appraisal)[language],
    leads: false,
  };
}

const VERDICT = { en: "Verdict", zh: "结论" };

/** None until a site has a verdict. A lease and a takeover have different limits, and so rows. */
function verdictRows(sites: AppraisedReport[], language: Language): Row[] {
  if (sites.every(({ appraisal }) => appraisal.answer.verdict === "needs_terms")) return [];
  const texts = sites.map(({ appraisal }) => verdictText(appraisal, language));
  const verdicts = texts.map(({ title, tone, chance, basis, reason }) => ({
    value: chance && title,
    note: chance ? basis : reason,
    leads: false,
    tone,
  }));
  const figureRow = (key: string, figures: (LabelledFigure | null | undefined)[]): Row[] => {
    const title = figures.find(Boolean)?.label;
    const cells = figures.map((figure) => ({ value: null, note: null, ...figure, leads: false }));
    return title ? [{ key, title, cells }] : [];
  };
  return [
    { key: "verdict", title: VERDICT[language], cells: verdicts },
    ...figureRow(
      "chance",
      texts.map(({ chance }) => chance),
    ),
    ...figureRow(
      "price",
      sites.map(({ appraisal }, at) => (appraisal.plan.takeover ? texts[at].limit : null)),
    ),
    ...figureRow(
      "peak cash",
      sites.map(({ appraisal }) => fundingFigures(appraisal, language).at(0)),
    ),
  ];
}

/** The verdicts, the key figures, then every group. A row that is blank for all is left out. */
export function comparisonRows(sites: AppraisedReport[], language: Language): Row[] {
  const groups = [AT_A_GLANCE, ...INDICATOR_GROUPS].map(({ name, ids }) => {
    const told = ids.filter((id) =>
      sites.some(
        ({ appraisal: { readings } }) =>
          readings[id].value !== null || readings[id].reason === "no_payback",
      ),
    );
    const rows = told.map((id) => ({
      key: `${name.en} ${id}`,
      title: INDICATORS[id].name[language],
      cells: indicatorCells(sites, id, language),
    }));
    return rows.length > 0 ? [{ key: name.en, title: name[language] }, ...rows] : [];
  });
  const rows: Row[] = groups.flat();
  const afterRent = rows.findIndex(({ key }) => key.endsWith("walk_away_rent")) + 1;
  const assumed = ASSUMED.map(({ key, title }) => ({
    key: `assumed ${key}`,
    title: title[language],
    cells: sites.map((site) => assumedCell(site, key, language)),
  }));
  if (afterRent > 0) rows.splice(afterRent, 0, ...assumed);
  return [...verdictRows(sites, language), ...rows];
}
