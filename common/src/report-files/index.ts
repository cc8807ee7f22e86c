/** A report as a page and as a workbook. The app imports this late, to keep its first script small. */
export { fileNameOf } from "./cover.ts";
export { printableReport } from "./printable.ts";
export { WORKBOOK_TYPE, workbookBytes } from "./workbook.ts";
