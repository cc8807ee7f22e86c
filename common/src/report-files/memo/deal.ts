/** The memo's parts that follow from the plan. */
import { sensitivityGrid, type Appraisal } from "../../lease/index.ts";
import { formatYuan, formatYuanCompact } from "../../money.ts";
import {
  asksTable,
  cashChart,
  cellText,
  claimText,
  fundingFigures,
  marginText,
  planStrings,
  quotedRent,
  termRows,
  verdictText,
  wholePercent,
  yearTable,
  type LabelledFigure,
  type TermRow,
} from "../../report-text/index.ts";
import { BASIS_NAMES } from "../../report/index.ts";
import type { Language } from "../../wording.ts";
import { lineFigure } from "./charts.ts";
import { block, html, note, table, type Content } from "./markup.ts";
import { memoStrings } from "./memo.strings.ts";

/** More would not fit the second page. */
const YEARS_SHOWN = 15;

export const tiles = (figures: (LabelledFigure | null)[]): Content =>
  html`<div class="figures">
    ${figures.map((figure) => figure && html`<div class="figure"><small>${figure.label}</small><b>${figure.value ?? "—"}</b><small>${figure.note}</small></div>`)}
  </div>`;

export function verdict(appraisal: Appraisal, language: Language): Content {
  const { title, tone, reason, basis, chance, offer, limit, payback, assumes } = verdictText(
    appraisal,
    language,
  );
  // The app's title asks for the terms, which a reader can't enter.
  const heading =
    appraisal.answer.verdict === "needs_terms" ? memoStrings[language].noVerdict : title;
  return html`<section class="verdict ${tone}">
    <h2>${heading}<span class="note">${basis}</span></h2>
    <p>${reason}</p>
    ${tiles([chance, offer, limit, payback])} ${note(marginText(appraisal, language))}
    ${note(assumes)}
  </section>`;
}

const withUnit = ({ text, unit }: TermRow): string =>
  unit === "%" ? `${text}%` : `${text} ${unit}`;

const mainTerms = ({ plan }: Appraisal): TermRow["name"][] => [
  "rent",
  "upfrontCents",
  "rooms",
  "areaSqm",
  "leaseMonths",
  plan.takeover ? "refitCents" : "rentFreeMonths",
];

export function deal(appraisal: Appraisal, language: Language): Content {
  const [{ plan }, strings] = [appraisal, memoStrings[language]];
  function shown(row: TermRow): string {
    if (row.name === "rent" && plan.rent) return quotedRent(plan.rent, language);
    if (row.name !== "upfrontCents" && row.name !== "refitCents") return withUnit(row);
    return formatYuanCompact(appraisal.costs[row.name], language);
  }
  const terms = termRows(appraisal, language)
    .filter(({ name }) => mainTerms(appraisal).includes(name))
    .map((row) => ({
      label: row.label,
      value: shown(row),
      note: plan[row.name] === undefined ? BASIS_NAMES.assumed[language] : "",
    }));
  return block(
    plan.takeover ? strings.takeover : strings.lease,
    tiles([...terms, ...fundingFigures(appraisal, language)]),
  );
}

export function asks(appraisal: Appraisal, language: Language): Content {
  const asked = asksTable(appraisal, language);
  if (!asked) return null;
  const rows = asked.rows.map(({ label, cells }) => [label, ...cells]);
  return block(asked.title, rows.length > 0 && table(["", ...asked.heads], rows), note(asked.hint));
}

export function sellersClaim(appraisal: Appraisal, language: Language): Content {
  const [claim, strings] = [claimText(appraisal, language), planStrings[language]];
  if (!claim) return null;
  const { claimed, market } = strings.claimColumns;
  return block(strings.claim, table(["", claimed, market], claim.rows), note(claim.verdict));
}

const dashForNil = (sum: string): string => (Number(sum) === 0 ? "—" : sum);

/** A row for each year, since a page is taller than it is wide. A long lease skips to its last. */
export function years(appraisal: Appraisal, language: Language): Content {
  const yearly = yearTable(appraisal, language);
  if (!yearly) return null;
  const rows = yearly.heads.map((year, at) => [
    year,
    ...yearly.rows.map(({ cells, strong }) =>
      strong ? html`<b>${cells[at]}</b>` : dashForNil(cells[at]),
    ),
  ]);
  const isLong = rows.length > YEARS_SHOWN;
  const shown = isLong ? [...rows.slice(0, YEARS_SHOWN - 2), ["…"], ...rows.slice(-1)] : rows;
  const hints = [yearly.hint, isLong && memoStrings[language].laterYears].filter(Boolean);
  return html`<section class="years">
    <h2>${yearly.title}<span class="note">${hints.join(" · ")}</span></h2>
    <p class="note phone-only">${memoStrings[language].swipe}</p>
    ${table(["", ...yearly.rows.map(({ label }) => label)], shown)}
  </section>`;
}

export function cashCurve(appraisal: Appraisal, language: Language): Content {
  const chart = cashChart(appraisal, language);
  return chart && block(chart.title, lineFigure({ ...chart, title: "" }));
}

export function sensitivity(appraisal: Appraisal, language: Language): Content {
  const [{ terms, plan, yearlyRentCents }, strings] = [appraisal, planStrings[language]];
  if (!terms || (plan.takeover && yearlyRentCents === null)) return null;
  const { adrsCents, rows } = sensitivityGrid(terms, yearlyRentCents);
  const measure = plan.takeover ? "highestPrice" : "walkAwayRent";
  const body = rows.map(({ occupancy, cells }) => [
    wholePercent(occupancy),
    ...cells.map((cell) => {
      const marks = `${cell.onTarget ? "on-target" : ""} ${cell.isPlan ? "is-plan" : ""}`;
      return html`<span class="${marks}">${cellText(cell, measure, appraisal, language)}</span>`;
    }),
  ]);
  return block(
    html`${strings.grid}<span class="note"
        >${plan.takeover ? strings.gridPrice : strings.gridRent}</span
      >`,
    table(["", ...adrsCents.map((cents) => formatYuan(cents))], body),
    note(yearlyRentCents === null ? strings.ceilingsHint : strings.gridHint),
  );
}

/** The terms whose default may come from data rather than a rule of thumb. */
const SOURCED: TermRow["name"][] = [
  "adrCents",
  "occupancy",
  "fitOutCents",
  "joiningFeeCents",
  "franchiseShare",
  "otaShare",
];

export function assumptions(appraisal: Appraisal, language: Language): Content {
  const strings = memoStrings[language];
  const rows = termRows(appraisal, language).filter(
    ({ name }) => !mainTerms(appraisal).includes(name) && !name.startsWith("claimed"),
  );
  const isEntered = ({ name }: TermRow): boolean => appraisal.plan[name] !== undefined;
  const sources = rows
    .filter(
      (row) =>
        SOURCED.includes(row.name) &&
        !isEntered(row) &&
        row.origin !== BASIS_NAMES.assumed[language],
    )
    .map(({ label, origin }) => strings.pair(label, origin));
  return block(
    strings.assumptions,
    html`<div class="terms">
      ${rows.map((row) => html`<div>${row.label}${isEntered(row) ? html`<b>${withUnit(row)}</b>` : html`<span>${withUnit(row)}</span>`}</div>`)}
    </div>`,
    note([strings.entered, ...sources].join(" ")),
  );
}
