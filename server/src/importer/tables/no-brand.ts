/** The ways in which staff write that a hotel belongs to no chain. */
import { type CellReader, text, wordKey } from "../cells/cell.ts";

const SAYS_NONE =
  "单体|单店|独立|自营|自有|自主|自创|自管|个体|个人|私人|私营|民营|其他|其它|未加盟|未挂牌|不适用|不是|没有|[无否非0]|" +
  "independent|unbranded|unaffiliated|standalone|self(?:operated|owned|managed)|own|others?|non?e?|n|false";
/** Alone these say nothing: 连锁 is a chain, and 非连锁 is none. */
const FILLERS =
  "品牌|连锁|集团|加盟|经营|运营|管理|酒店|宾馆|店|户|brand(?:ed)?|chain|group|hotels?";
const NO_BRAND = new RegExp(`^(?:(?:${SAYS_NONE})(?:${FILLERS})*){1,2}$`);

const name = text(60);

/** Gives "" for none, which unlike an empty cell replaces a stored name. */
export const brandOrGroup: CellReader<string> = (cell, exponent) =>
  NO_BRAND.test(wordKey(cell)) ? "" : name(cell, exponent);
