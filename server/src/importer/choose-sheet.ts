/** Which of a workbook's sheets is read, and what the operator is told about the others. */
import type { Wording } from "@hotel-invest/common";
import { EMPTY_FILE, type InputFile, likeliest, refuseFile, type Sheet } from "./files/sheet.ts";

/** Whether a sheet has the columns that the table needs. */
type Fits = (sheet: Sheet) => boolean;

/** A sentence that names the sheets, if there are any. */
function listed(sheets: Sheet[], en: string, zh: string): Wording {
  const names = sheets.map(({ name }) => name);
  if (names.length === 0) return { en: "", zh: "" };
  return { en: `${en}: ${names.join(", ")}.`, zh: `${zh}：${names.join("、")}。` };
}

/** A hidden sheet is often an old copy, so it is read only by name. */
export function chooseSheet(file: InputFile, sheets: Sheet[], fits: Fits, wanted?: string): Sheet {
  const offered = sheets.filter(({ name, hidden }) =>
    name && wanted ? name.trim() === wanted.trim() : !hidden,
  );
  const sheet = likeliest(offered.filter(fits)) ?? likeliest(offered);
  if (sheet) return sheet;
  const [en, zh] = wanted
    ? [`there is no sheet "${wanted}". Its sheets are`, `没有工作表“${wanted}”。现有`]
    : ["only hidden sheets hold anything. Unhide one of", "有内容的工作表都已隐藏，请先取消隐藏"];
  throw refuseFile(file, sheets.length > 0 ? listed(sheets, en, zh) : EMPTY_FILE);
}

/** The other visible sheets that hold the same table. */
export const rivalsOf = (sheet: Sheet, sheets: Sheet[], fits: Fits): Sheet[] =>
  sheets
    .filter((other) => other !== sheet && !other.hidden)
    .filter((other) => fits(other) || other.header.join() === sheet.header.join());

export function refuseRivalSheets(file: InputFile, sheet: Sheet, rivals: Sheet[]): void {
  const [en, zh] = ["several sheets hold this table; import each", "有多个工作表符合，请逐个导入"];
  if (rivals.length > 0) throw refuseFile(file, listed([sheet, ...rivals], en, zh), "--sheet NAME");
}

export function noteOnSheets(sheet: Sheet, sheets: Sheet[], rivals: Sheet[]): Wording[] {
  if (!sheet.name) return [];
  const unread = (hidden: boolean): Sheet[] =>
    sheets.filter((other) => other !== sheet && !rivals.includes(other) && other.hidden === hidden);
  const parts = [
    { en: `sheet "${sheet.name}" is read.`, zh: `读取工作表“${sheet.name}”。` },
    listed(rivals, " Sheets like it, which need their own import", "需另行导入的同类工作表"),
    listed(unread(false), " Sheets not read", "未读取的工作表"),
    listed(unread(true), " Hidden sheets not read", "未读取的隐藏工作表"),
  ];
  return [{ en: parts.map(({ en }) => en).join(""), zh: parts.map(({ zh }) => zh).join("") }];
}
