/** Layouts in which a column's figures may not be what its header alone says. */
import { fieldTitle } from "@hotel-invest/common/market";
import { wordKey } from "./cells/cell.ts";
import { largeUnitsIn, readUnit, vatNoteIn } from "./cells/units.ts";
import { carriesRoomVat, type Column, exponentOf, knowsHeader, unitFits } from "./fields.ts";
import { columnLabel, type InputFile, refuseFile, type Sheet } from "./files/sheet.ts";

/**
 * Words that only sort columns into groups. Any other may change what a figure is, as 去年同期,
 * 预算 and 钟点房 do, and no list of those could be whole.
 */
const PLAIN_WORDS = [
  "本月 本期 当月 当期 月度 实际 完成 合计 总计 基本 基础 主要 其中 其他 及 与 和 数 类 项 额",
  "信息 数据 情况 概况 指标 明细 统计 资料 构成 结构 分布 分组 水平 项目 金额 数量 必填 选填",
  "酒店 门店 客房 房间 间夜 品牌 加盟 企业 人员 规模 经营 运营 营业 业绩 财务 销售 出租",
  "收入 营收 成本 费用 支出 固定 变动 价格 房价 点评 评价 口碑 人口 常住 年龄 段 客流 不?含税 渠道 ota 线[上下]",
  "actuals? current month basic details? info data figures results performance hotels? rooms?",
  "revenue costs? expenses prices? reviews? population age income size and",
];
const PLAIN_HEADING = new RegExp(`^(?:${PLAIN_WORDS.join(" ").replaceAll(" ", "|")})*$`);

/** Text, dates and positions are in doubt only under a heading that puts them at another time. */
const OTHER_TIME = /去年|上年|同期|上期|上月|变更前|计划|预计|last year|previous/i;
const [INCOME, OUTGOINGS] = [/收入|营收|revenue/i, /成本|费用|支出|cost|expense/i];

const otherHeadings = (sheet: Sheet, index: number): string[] =>
  (sheet.stacks?.[index] ?? []).filter((cell) => cell !== sheet.header[index]);

/** A heading above or below a column that may make it something else. */
export function doubtfulHeading(
  sheet: Sheet,
  { field, index }: Pick<Column, "field" | "index">,
): string | undefined {
  const headings = otherHeadings(sheet, index);
  if (!field.read.units) return headings.find((cell) => OTHER_TIME.test(cell));
  // 其他 under 收入 is no cost.
  const opposite = field.name.includes("revenue") ? OUTGOINGS : INCOME;
  const isMoney = field.read.units.test("元");
  function isPlain(part: string): boolean {
    const unit = readUnit(part);
    if (unit) return unitFits(field, unit) && exponentOf(field, unit) >= 0;
    if (isMoney && opposite.test(part)) return false;
    return !/[%$€£]/.test(part) && PLAIN_HEADING.test(wordKey(part));
  }
  return headings.find(
    (cell) => !knowsHeader({ field })(cell) && !cell.normalize("NFKC").split("(").every(isPlain),
  );
}

/** `named` are the operator's own choices, which stand. */
export function refuseDoubtfulHeadings(
  file: InputFile,
  sheet: Sheet,
  columns: Column[],
  named: Record<string, string> = {},
): void {
  for (const { field, index } of columns) {
    const heading = !(field.name in named) && doubtfulHeading(sheet, { field, index });
    if (!heading) continue;
    const label = columnLabel(sheet, index);
    const en = `column #${index + 1} is headed "${label}", and "${heading}" may make it something other than "${fieldTitle(field.name)}". Choose the column that holds it, or leave it out.`;
    const zh = `第 ${index + 1} 列的表头是“${label}”，因有“${heading}”，无法确定它就是${field.label}。请指定${field.label}所在的列，或不导入该字段。`;
    throw refuseFile(file, { en, zh }, `--column "${field.name}=#NUMBER"`);
  }
}

/** Such a text doesn't say which columns it means, and passing it over would shrink their figures. */
export function refuseUnitOutsideHeader(file: InputFile, text: string, columns: Column[]): void {
  const unit = largeUnitsIn(text).find(({ name }) =>
    columns.some(({ field, exponent }) => exponent === 0 && field.read.units?.test(name)),
  );
  if (vatNoteIn(text) === "excluded" && columns.some((it) => carriesRoomVat(it.field) && !it.vat)) {
    throw refuseFile(file, {
      en: "a title or footnote says that figures exclude VAT. Say so in each header that it applies to, as in 客房收入(不含税).",
      zh: "标题或脚注写有“不含税”。请写进相应的表头，如“客房收入(不含税)”。",
    });
  }
  if (!unit) return;
  throw refuseFile(file, {
    en: `a title, group heading or footnote says "${unit.said}". Remove it, and put the unit in each header that it applies to, as in 营业收入(万元).`,
    zh: `标题、分组表头或脚注写有“${unit.said}”。请将其删去，并把单位写进相应的表头，如“营业收入(万元)”。`,
  });
}

export function refuseUnitsAboveData(file: InputFile, sheet: Sheet, columns: Column[]): void {
  refuseUnitOutsideHeader(file, sheet.title ?? "", columns);
  for (const column of columns) {
    refuseUnitOutsideHeader(file, otherHeadings(sheet, column.index).join(" "), [column]);
  }
}

export function refuseMergedTotals(file: InputFile, sheet: Sheet, columns: Column[]): void {
  const totals = columns.filter(({ field }) => field.read.addsUp).map(({ index }) => index);
  const merged = sheet.merged?.find(
    ({ top, bottom, left, right }) =>
      totals.includes(left) &&
      (bottom > top || columns.some(({ index }) => left < index && index <= right)),
  );
  if (!merged) return;
  const [header, row] = [sheet.header[merged.left], merged.top + 1];
  throw refuseFile(file, {
    en: `"${header}" has a merged cell at row ${row}, which could be each cell's figure or their total. Unmerge it, and give each cell its own.`,
    zh: `“${header}”列第 ${row} 行是合并单元格，无法判断是每格的数值还是合计。请取消合并，并逐格填写。`,
  });
}
