/** The sheet that a partner works in: the results, then the terms that they can change. */
import type { z } from "zod";
import type { Appraisal, AppraisedReport, LeaseTerms, LINES_OF } from "../../lease/index.ts";
import {
  hotelName,
  MONTHS,
  originOf,
  RENT_LABELS,
  termInUse,
  termLabel,
  termNotation,
  termRows,
  YUAN,
} from "../../report-text/index.ts";
import { planSchema, rentSchema } from "../../report/index.ts";
import type { Language } from "../../wording.ts";
import { resultRows, workingRows } from "./results.ts";
import { bold, FORMATS, yuan, type RichCell, type Row, type Sheet } from "./sheet.ts";
import { workbookStrings } from "./workbook.strings.ts";

type Term = keyof LeaseTerms;

const SUMS: Record<keyof typeof LINES_OF, string> = {
  upfrontCents: "fitOutYuan+joiningFeeYuan+openingCostYuan",
  yearlyFixedCostCents: "yearlyStaffYuan+yearlyEnergyYuan+yearlyUpkeepYuan",
  revenueShare: "franchiseShare+otaShare*otaCommission+reserveShare",
};

/** Those that get argued over come first. The loan's are there even with no loan, so one can be tried. */
function termsOf(appraisal: Appraisal, language: Language): Term[] {
  const inUse = termRows(appraisal, language)
    .map(({ name }) => name)
    .filter((name): name is Term => name in appraisal.costs);
  return [
    ...new Set<Term>(["upfrontCents", "adrCents", "occupancy", ...inUse, "loanRate", "loanMonths"]),
  ];
}

function moneyCell(name: string, cents: number | undefined, schema: z.ZodNumber): RichCell {
  return {
    name: name.replace("Cents", "Yuan"),
    value: cents === undefined ? null : yuan(cents),
    format: FORMATS.fen,
    input: { least: 0, most: yuan(schema.maxValue ?? 0), whole: false },
  };
}

/** Formulas read plain yuan, months and fractions, whichever unit the app's form asks for. */
function termCell(appraisal: Appraisal, name: Term, language: Language): [RichCell, string | null] {
  const [value, schema] = [termInUse(appraisal, name), planSchema.shape[name].unwrap()];
  if (name.endsWith("Cents")) return [moneyCell(name, value, schema), YUAN.unit[language]];

  const { scale, unit } = name.endsWith("Months") ? MONTHS : termNotation(name, language);
  const input = {
    least: schema.minValue ?? 0,
    most: schema.maxValue ?? 0,
    whole: schema.format !== null,
  };
  const cell = { name, value: value ?? null, input };
  return scale === 100 ? [{ ...cell, format: FORMATS.percent }, null] : [cell, unit[language]];
}

function termRow(appraisal: Appraisal, name: Term, language: Language): Row {
  const { plan } = appraisal;
  const label = termLabel(name, plan, language);
  const [cell, unit] = termCell(appraisal, name, language);
  const { input, ...fixed } = cell;
  // The monthly sheet has a row for each month of this lease, and no more.
  if (name === "leaseMonths") return [label, fixed, unit, workbookStrings[language].fixedLease];
  if (cell.value === null) return [label, cell, unit, workbookStrings[language].toEnter];

  const formula = plan[name] === undefined && SUMS[name as keyof typeof SUMS];
  return [label, formula ? { ...fixed, formula } : cell, unit, originOf(appraisal, name, language)];
}

function rentRow(appraisal: Appraisal, language: Language): Row {
  const { rent } = appraisal.plan;
  return [
    RENT_LABELS[rent?.per ?? "sqmDay"][language],
    moneyCell("rentCents", rent?.cents, rentSchema.shape.cents),
    YUAN.unit[language],
    rent ? originOf(appraisal, "rent", language) : workbookStrings[language].toEnter,
  ];
}

export function planSheet({ appraisal }: AppraisedReport, language: Language): Sheet {
  const strings = workbookStrings[language];
  const { value, unit, notes } = strings.columns;
  return {
    widths: [32, 18, 12, 52],
    rows: [
      [strings.results, value, unit, notes],
      ...resultRows(appraisal, language),
      [],
      [bold(strings.terms), hotelName(appraisal, language), null, strings.termsHint],
      rentRow(appraisal, language),
      ...termsOf(appraisal, language).map((name) => termRow(appraisal, name, language)),
      [],
      [bold(strings.working)],
      ...workingRows(appraisal, language),
    ],
  };
}
