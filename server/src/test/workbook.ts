/** Builds xlsx files for tests, with the cells and sheets that the writer has no way to ask for. */
import writeXlsx, { type Row } from "write-excel-file/node";

interface TestSheet {
  sheet: string;
  data: Row[];
  hidden?: boolean;
}

export const down = (value: string | number, rowSpan = 2) => ({ value, rowSpan });
export const across = (value: string | number, columnSpan = 2) => ({ value, columnSpan });

/** A formula, with the result and type that a spreadsheet saved for it, if any did. */
export const formula = (result = "", type = "n") => ({
  type: "Formula" as const,
  value: `SAVED|${type}|${result}`,
});

const SAVED = /<c (r="\w+")[^>]*><f>SAVED\|(\w+)\|([^<]*)<\/f><\/c>/g;

export function workbook(
  content: Row[] | TestSheet[],
  { awaitsCalculation = false } = {},
): Promise<Buffer> {
  const sheets = (
    Array.isArray(content[0]) ? [{ sheet: "Sheet1", data: content }] : content
  ) as TestSheet[];
  const settings = (xml: string): string =>
    sheets
      .filter(({ hidden }) => hidden)
      .reduce((all, { sheet }) => all.replace(`name="${sheet}"`, '$& state="hidden"'), xml)
      .replace("<calcPr/>", awaitsCalculation ? '<calcPr fullCalcOnLoad="1"/>' : "$&");
  const results = (xml: string): string =>
    xml.replace(SAVED, '<c $1 t="$2"><f>Z99</f><v>$3</v></c>');
  const transform = {
    "xl/workbook.xml": { transform: settings },
    "xl/worksheets/sheet{id}.xml": { transform: results },
  };
  return writeXlsx(sheets, { features: [{ files: { transform } }] }).toBuffer();
}
