/** A report as a page and as a workbook. The app imports this late, to keep its first script small. */
export { fileNameOf } from "./cover/index.ts";
export { lapsedLinkPage, memoPage } from "./memo/index.ts";
export { WORKBOOK_TYPE, workbookBytes } from "./workbook/index.ts";
