/** Of the rows that can't be read, tells those that were never data from those that are faulty. */
import { cleanCell, errorIn } from "./cells/cell.ts";
import type { Column } from "./fields.ts";
import type { Input } from "./inputs.ts";
import { HOTEL_FIELDS } from "./tables/hotel-period.ts";
import { POSITION_FORMS } from "./tables/position.ts";

const TOTAL = /^(?:合计|总计|小计|汇总|(?:grand|sub-?)?totals?)[:：]?$/i;
const NAMED_TOTAL = /(?:合计|总计|小计|汇总)[:：]?$/;
/** In a column of names, 上海区合计 is a total but 百合计 may be a hotel. */
const AREA_TOTAL = /(?:[区市省县店]|区域|集团|品牌)(?:合计|总计|小计|汇总)[:：]?$/;
const FOOTNOTE =
  /^(?:备?注\d?|说明|数据来源|(?:计量|金额)?单位|(?:制表|填表|填报|审核|复核|打印|导出)(?:人|单位|日期|时间)?|负责人|notes?|source)[:：]/i;

const unspaced = (text: string): string => text.replaceAll(" ", "");

/** A row with coordinates is a real place, whatever it is called. Sums of coordinates pass 180. */
function hasPosition(texts: string[], columns: Column[]): boolean {
  const degrees = columns
    .filter(({ key }) => POSITION_FORMS.flat().includes(key))
    .flatMap(({ index }) => /\d+/.exec(texts[index] ?? "") ?? [])
    .map(Number);
  return degrees.length > 0 && degrees.every((degree) => degree <= 180);
}

const isName = (column?: Column): boolean => column?.key === "name" || column?.key === "hotelName";
const isKey = (column: Column): boolean => column.field.required || column.key in HOTEL_FIELDS;

function labelsTotal(at: number, texts: string[], columns: Column[]): boolean {
  const label = unspaced(texts[at]);
  const own = columns.find(({ index }) => index === at);
  const lacksKey = columns.some((column) => isKey(column) && !texts[column.index]);
  if (TOTAL.test(label) && (own || lacksKey || at === texts.findIndex(Boolean))) return true;
  if (!(isName(own) ? AREA_TOTAL : NAMED_TOTAL).test(label)) return false;
  // It stands in place of an id, a month or a kind.
  if (own && isKey(own) && !isName(own)) return true;
  const identifies = ({ key, field, index }: Column): boolean =>
    index !== at && !field.read.units && key !== "month" && key !== "year" && Boolean(texts[index]);
  return !columns.some(identifies);
}

export const isFootnote = (cells: string[]): boolean =>
  FOOTNOTE.test(unspaced(cells.map(cleanCell).find(Boolean) ?? ""));

/** An empty row, a line of totals, a footnote, or the header again. */
export function holdsNoData(cells: string[], { sheet, columns }: Input): boolean {
  // Formulas are often filled down past the data, in columns that aren't read.
  const texts = cells
    .map(cleanCell)
    .map((text, at) => (errorIn(text) && !columns.some(({ index }) => index === at) ? "" : text));
  const isHeader = (text: string, at: number): boolean =>
    (sheet.stacks ? ["", ...(sheet.stacks[at] ?? [])] : [sheet.header[at] ?? ""])
      .map(cleanCell)
      .includes(text);
  if (!texts.some(Boolean) || texts.every(isHeader)) return true;
  if (hasPosition(texts, columns)) return false;
  return isFootnote(texts) || texts.some((_, at) => labelsTotal(at, texts, columns));
}
