/** The answer as formulas over the plan's cells and the monthly lines: the twin of lease/target.ts. */
import { loanPayments, outlay, yearlyEarnings, type Appraisal } from "../../lease/index.ts";
import { tableStrings, verdictStrings } from "../../report-text/index.ts";
import { UNITS, type Rent, type Unit } from "../../report/index.ts";
import type { Language } from "../../wording.ts";
import { cashModel } from "./model.ts";
import { FORMATS, NONE, yuan, type Row } from "./sheet.ts";
import { workbookStrings } from "./workbook.strings.ts";

const UNIT_FORMATS = {
  yuan: FORMATS.whole,
  rent: FORMATS.fen,
  months: FORMATS.whole,
  share: FORMATS.percent,
  times: FORMATS.fen,
} satisfies Partial<Record<Unit, string>>;

interface Result {
  label: string;
  note?: string;
  unit: keyof typeof UNIT_FORMATS;
  /** The app's figure, as the app stores it. */
  stored: number | null;
  formula: string;
}

function toRows(results: Record<string, Result | false>, language: Language): Row[] {
  return Object.entries(results).flatMap(([name, result]) => {
    if (!result) return [];
    const { label, note = null, unit, stored, formula } = result;
    // The cell's own format makes a percentage of a fraction.
    const { scale, symbol } = unit === "share" ? UNITS.decimal : UNITS[unit];
    const value = stored === null ? NONE : scale < 1 ? yuan(stored) : stored;
    return [
      [
        label,
        { name, value, formula, format: UNIT_FORMATS[unit], bold: true },
        symbol[language] || null,
        note,
      ],
    ];
  });
}

const onlyIf = (conditions: string[], formula: string): string =>
  `IF(AND(${conditions.join()}),${formula},"${NONE}")`;

const given = (...names: string[]): string => `COUNT(${names.join()})=${names.length}`;
const COMPLETE = given("rentYuan", "upfrontYuan", "adrYuan");
const OPENS_IN_TIME = "targetMonth>worksMonths";

const flooredToFen = (formula: string): string => `INT((${formula})*100+0.000001)/100`;

const untilTarget = (line: string): string =>
  `SUMIF(monthly_month,"<="&targetMonth,monthly_${line})`;

// The tiny divisor stands for no rent at all before the target, when only the earnings limit it.
const BEARABLE_RENT = `MIN(settledEarnings,12*(cashAtTarget-${untilTarget("rent")})/MAX(1E-9,${untilTarget("rentLevel")}))`;

/** A spreadsheet's search for a monthly rate strays unless it starts near the answer. */
function yearlyIrr(flows: string): string {
  const guess = `(-SUMIF(${flows},">0")/SUMIF(${flows},"<0"))^(2/leaseMonths)-1`;
  const everGains = `OR(INDEX(monthly_operatingCash,leaseMonths+1)>0,SUM(${flows})>=0)`;
  return onlyIf(
    [COMPLETE, `INDEX(${flows},1)<0`, everGains],
    `IFERROR((1+IRR(${flows},${guess}))^12-1,"${NONE}")`,
  );
}

export function resultRows({ answer, plan }: Appraisal, language: Language): Row[] {
  const [words, { funding }] = [verdictStrings[language], tableStrings[language]];
  return toRows(
    {
      highestPrice: plan.takeover === true && {
        label: words.highestPrice,
        note: words.evenChance,
        unit: "yuan",
        stored: answer.highestPriceCents,
        formula: onlyIf(
          [
            given("rentYuan", "adrYuan"),
            OPENS_IN_TIME,
            "ROUND(settledEarnings-yearlyRent,2)>=0",
            "cashAtTarget+upfrontYuan>0",
          ],
          flooredToFen("cashAtTarget+upfrontYuan"),
        ),
      },
      walkAwayRent: {
        label: words.walkAwayRent,
        note: words.evenChance,
        unit: "rent",
        stored: answer.walkAwayRentCents,
        formula: onlyIf(
          [given("upfrontYuan", "adrYuan"), OPENS_IN_TIME, `${BEARABLE_RENT}>0`],
          flooredToFen(`${BEARABLE_RENT}/365/areaSqm`),
        ),
      },
      paybackMonths: {
        label: words.payback,
        note: words.fromSigning,
        unit: "months",
        stored: answer.paybackMonths,
        formula: onlyIf([COMPLETE, "SUM(monthly_isBack)>0"], "MATCH(1,monthly_isBack,0)-1"),
      },
      peakCash: {
        ...funding.peakCashCents,
        unit: "yuan",
        stored: answer.peakCashCents,
        formula: onlyIf([COMPLETE], flooredToFen("-MIN(0,monthly_totalBeforeLoan)")),
      },
      projectReturn: {
        ...funding.irr,
        unit: "share",
        stored: answer.irr,
        formula: yearlyIrr("monthly_cashBeforeLoan"),
      },
      ownCash: {
        ...funding.ownCashCents,
        unit: "yuan",
        stored: answer.ownCashCents,
        formula: onlyIf([COMPLETE], flooredToFen("-MIN(0,monthly_cumulativeCash)")),
      },
      equityReturn: {
        ...funding.equityReturn,
        unit: "share",
        stored: answer.equityReturn,
        formula: yearlyIrr("monthly_netCash"),
      },
      debtCover: {
        ...funding.debtCover,
        unit: "times",
        stored: answer.debtCover,
        formula: onlyIf(
          [COMPLETE, "loanYuan>0"],
          "(settledEarnings-yearlyRent)/loanPayment/MAX(1,MIN(12,loanMonths,leaseMonths))",
        ),
      },
    },
    language,
  );
}

const QUOTES_A_YEAR: Record<Rent["per"], string> = {
  year: "1",
  month: "12",
  sqmDay: "365*areaSqm",
};

/** The steps between the terms and the results. */
export function workingRows(appraisal: Appraisal, language: Language): Row[] {
  const [{ plan, answer }, labels] = [appraisal, workbookStrings[language].workings];
  const { terms, yearlyRentCents, monthly } = cashModel(appraisal);
  return toRows(
    {
      yearlyRent: {
        label: labels.yearlyRent,
        unit: "yuan",
        stored: yearlyRentCents,
        formula: `rentYuan*${QUOTES_A_YEAR[plan.rent?.per ?? "sqmDay"]}`,
      },
      outlay: {
        label: labels.outlay,
        unit: "yuan",
        stored: outlay(terms),
        formula: `upfrontYuan${plan.takeover ? "+refitYuan" : ""}-contributionYuan`,
      },
      settledEarnings: {
        label: labels.settledEarnings,
        unit: "yuan",
        stored: yearlyEarnings(terms),
        formula:
          "365*rooms*occupancy*(adrYuan*(1+otherIncomeShare)*(1-revenueShare-vatShare)-costPerNightYuan)-yearlyFixedCostYuan",
      },
      targetMonth: {
        label: labels.targetMonth,
        unit: "months",
        stored: answer.targetMonth,
        formula: "MIN(leaseMonths,ROUND(12*paybackYears,0))",
      },
      cashAtTarget: {
        label: labels.cashAtTarget,
        unit: "yuan",
        stored: 100 * monthly.earnedBack[answer.targetMonth],
        formula: "INDEX(monthly_earnedBack,targetMonth+1)",
      },
      loanPayment: {
        label: labels.loanPayment,
        unit: "yuan",
        stored: loanPayments(terms).each,
        formula: "-PMT(loanRate/12,MAX(1,MIN(loanMonths,leaseMonths)),loanYuan)",
      },
    },
    language,
  );
}
