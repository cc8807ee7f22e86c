/**
 * The cash model as formulas, by month and by year. It is the twin of lease/cash.ts and
 * lease/funding.ts, and a test has LibreOffice hold the two together.
 */
import { sum } from "d3-array";
import { colToLetter } from "hucre/xlsx";
import type { AppraisedReport } from "../../lease/index.ts";
import { tableStrings } from "../../report-text/index.ts";
import type { Language } from "../../wording.ts";
import { cashModel, type Line } from "./model.ts";
import { FORMATS, NONE, type Row, type Sheet } from "./sheet.ts";
import { workbookStrings } from "./workbook.strings.ts";

/**
 * In column order. `[line]` is that line's cell in the same month, and `[line-1]` in the month
 * before. Any other name is a cell of the plan's sheet.
 */
const FORMULAS: Record<Line, string | undefined> = {
  month: undefined,
  year: undefined,
  nights:
    "IF([month]>worksMonths,365*rooms*occupancy/12*MIN(1,rampStart+rampStep*([month]-1-worksMonths)),0)",
  revenue: "[nights]*adrYuan*(1+otherIncomeShare)*(1+adrGrowth)^([year]-1)",
  fees: "-[revenue]*revenueShare",
  vat: "-[revenue]*vatShare",
  runningCost:
    "-IF([month]>worksMonths,([nights]*costPerNightYuan+yearlyFixedCostYuan/12)*(1+costGrowth)^([year]-1),0)",
  rent: "-yearlyRent/12*[rentLevel]",
  operatingCash: "SUM([revenue]:[rent])",
  outlay: "-IF([month]=0,outlay,0)",
  deposit: "(N([monthsHeld-1])-[monthsHeld])*yearlyRent/12",
  loan: "IF([month]=0,loanYuan,0)",
  loanPayment: "-IF(AND([month]>0,[month]<=loanMonths),loanPayment,0)",
  netCash: "SUM([operatingCash]:[loanPayment])",
  cumulativeCash: "N([cumulativeCash-1])+[netCash]",
  cashBeforeLoan: "SUM([operatingCash]:[deposit])",
  totalBeforeLoan: "N([totalBeforeLoan-1])+[cashBeforeLoan]",
  earnedBack: "N([earnedBack-1])+[operatingCash]+[outlay]",
  isBack:
    "IF(AND([month]>worksMonths,ROUND([earnedBack],2)>=0,OR([month]>=targetMonth,[isBack+1]=1)),1,0)",
  rentLevel: "IF([month]>rentFreeMonths,(1+rentRise)^INT(([month]-1)/rentRiseEveryMonths),0)",
  monthsHeld:
    "IF([month]<leaseMonths,depositMonths+MIN(MAX(0,leaseMonths-MAX([month],rentFreeMonths)),IF(rentAheadMonths>0,rentAheadMonths-MOD(MAX(0,[month]-rentFreeMonths),rentAheadMonths),0)),0)",
};
const LINES = Object.keys(FORMULAS) as Line[];

const YEAR_LINES = LINES.slice(LINES.indexOf("revenue"), LINES.indexOf("cumulativeCash") + 1);
const TOTALS: Line[] = ["operatingCash", "netCash", "cumulativeCash"];
const FRACTIONAL: Line[] = ["rentLevel", "monthsHeld"];

/** The heading is row 1, and the signing row 2. */
const formulaFor = (line: Line, month: number): string | undefined =>
  FORMULAS[line]?.replace(
    /\[(\w+)([-+]1)?\]/g,
    (_, named: Line, shift = 0) => colToLetter(LINES.indexOf(named)) + (month + 2 + Number(shift)),
  );

function lineNames(language: Language): Record<Line, string> {
  const shared = Object.entries(tableStrings[language].yearLines).map(([line, name]) => [
    line.replace("Cents", ""),
    name,
  ]);
  return { ...Object.fromEntries(shared), ...workbookStrings[language].lines };
}

export function monthlyCashSheet({ appraisal }: AppraisedReport, language: Language): Sheet {
  const [{ monthly }, names] = [cashModel(appraisal), lineNames(language)];
  const rows = monthly.month.map((month): Row =>
    LINES.map((line) => ({
      value: monthly[line][month],
      formula: formulaFor(line, month),
      format: FRACTIONAL.includes(line) ? FORMATS.fen : FORMATS.whole,
      bold: TOTALS.includes(line),
      ...(month === 0 && { name: `monthly_${line}`, height: monthly.month.length }),
    })),
  );
  return {
    widths: LINES.map((line) => (FORMULAS[line] ? 17 : 7)),
    rows: [LINES.map((line) => ({ value: names[line], format: FORMATS.whole })), ...rows],
    frozenColumns: 1,
  };
}

export function yearlyCashSheet({ appraisal }: AppraisedReport, language: Language): Sheet {
  const [{ monthly }, names] = [cashModel(appraisal), lineNames(language)];
  const [strings, words] = [workbookStrings[language], tableStrings[language]];
  const years = [...new Set(monthly.year)];
  const totalOf = (line: Line, counts: (year: number) => boolean): number =>
    sum(monthly[line].filter((_, month) => counts(monthly.year[month])));

  const yearCell = (line: Line, year: number): { value: number; formula: string } =>
    line === "cumulativeCash"
      ? {
          value: totalOf("netCash", (one) => one <= year),
          formula: `SUMIF(monthly_year,"<=${year}",monthly_netCash)`,
        }
      : {
          value: totalOf(line, (one) => one === year),
          formula: `SUMIF(monthly_year,${year},monthly_${line})`,
        };

  const lineRows = YEAR_LINES.map((line): Row => {
    const bold = TOTALS.includes(line);
    const cells = years.map((year) => ({ ...yearCell(line, year), format: FORMATS.whole, bold }));
    return [{ value: names[line], bold }, ...cells];
  });
  const covers = years.map((year) => {
    const [cash, paid] = [yearCell("operatingCash", year), yearCell("loanPayment", year)];
    return {
      value: paid.value < 0 ? -cash.value / paid.value : NONE,
      formula: `IFERROR(-${cash.formula}/${paid.formula},"${NONE}")`,
      format: FORMATS.times,
    };
  });
  const corner = {
    value: appraisal.answer.missing.length > 0 ? strings.incomplete : strings.inYuan,
    formula: `IF(COUNT(rentYuan,upfrontYuan,adrYuan)<3,"${strings.incomplete}","${strings.inYuan}")`,
  };
  return {
    widths: [26, ...years.map(() => 14)],
    rows: [
      [corner, ...years.map((year) => ({ value: words.year(year), format: FORMATS.whole }))],
      ...lineRows,
      [words.funding.debtCover.label, ...covers],
    ],
    frozenColumns: 1,
  };
}
