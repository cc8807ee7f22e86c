/** Which of a workbook's sheets is read, and what the operator is told about the others. */
import type { Wording } from "@hotel-invest/common";
import { type InputFile, likeliest, refuseFile, type Sheet } from "./files/sheet.ts";

/** Whether a sheet has the columns that the table needs. */
type Fits = (sheet: Sheet) => boolean;

const namesOf = (sheets: Sheet[], separator = ", "): string =>
  sheets.map(({ name }) => name).join(separator);

/** A hidden sheet is often an old copy, so it is read only by name. */
export function chooseSheet(file: InputFile, sheets: Sheet[], fits: Fits, wanted?: string): Sheet {
  const offered = sheets.filter(({ name, hidden }) =>
    name && wanted ? name.trim() === wanted.trim() : !hidden,
  );
  const sheet = likeliest(offered.filter(fits)) ?? likeliest(offered);
  if (sheet) return sheet;
  if (sheets.length === 0) throw refuseFile(file, { en: "the file is empty.", zh: "文件是空的。" });
  const [en, zh] = [namesOf(sheets), namesOf(sheets, "、")];
  throw refuseFile(
    file,
    wanted
      ? {
          en: `there is no sheet "${wanted}". Its sheets are: ${en}.`,
          zh: `没有工作表“${wanted}”。现有：${zh}。`,
        }
      : {
          en: `only hidden sheets hold anything: ${en}. Unhide the one to import.`,
          zh: `只有隐藏的工作表有内容：${zh}。请先取消隐藏要导入的工作表。`,
        },
  );
}

/** The other visible sheets that hold the same table. */
export const rivalsOf = (sheet: Sheet, sheets: Sheet[], fits: Fits): Sheet[] =>
  sheets.filter(
    (other) =>
      other !== sheet &&
      !other.hidden &&
      (fits(other) || other.header.join() === sheet.header.join()),
  );

export function refuseRivalSheets(file: InputFile, sheet: Sheet, rivals: Sheet[]): void {
  if (rivals.length === 0) return;
  const all = [sheet, ...rivals];
  throw refuseFile(
    file,
    {
      en: `several sheets hold this table: ${namesOf(all)}. Import each in turn.`,
      zh: `有多个工作表符合：${namesOf(all, "、")}。请逐个选择导入。`,
    },
    "--sheet NAME",
  );
}

export function noteOnSheets(
  file: InputFile,
  sheet: Sheet,
  sheets: Sheet[],
  rivals: Sheet[],
): Wording | undefined {
  if (!sheet.name) return undefined;
  const others = sheets.filter((other) => other !== sheet && !rivals.includes(other));
  const listed = (group: Sheet[], en: string, zh: string): Wording[] =>
    group.length > 0
      ? [{ en: ` ${en}: ${namesOf(group)}.`, zh: `${zh}：${namesOf(group, "、")}。` }]
      : [];
  const [hidden, visible] = [true, false].map((state) =>
    others.filter((other) => other.hidden === state),
  );
  const parts = [
    {
      en: `${file.name}: sheet "${sheet.name}" is read.`,
      zh: `${file.name}：读取工作表“${sheet.name}”。`,
    },
    ...listed(
      rivals,
      "Sheets that hold this table too, and each need their own import",
      "以下工作表也是此类数据，需另行导入",
    ),
    ...listed(visible, "Sheets not read", "未读取的工作表"),
    ...listed(hidden, "Hidden sheets not read", "未读取的隐藏工作表"),
  ];
  return { en: parts.map(({ en }) => en).join(""), zh: parts.map(({ zh }) => zh).join("") };
}
