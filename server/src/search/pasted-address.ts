/** Finds the address in a message that says other things too. */
import { LINK } from "./pasted-point.ts";

const LONGEST_ADDRESS = 200;
const MOST_TRIES = 4;

/** What leads up to an address: "项目地址：", "位于", or "在" before a city or district. */
const LEAD_IN =
  /^.*?(?:(?:位置|地址|地点)(?:[】\]:：在是为\s]+)|位于|坐落[于在]|(?:address|location)\s*:|在(?=[^在]{2,4}[省市区县]))/i;
/** Where the terms of the deal begin. */
const TERMS =
  /(?:建筑|使用|总)?面积|[年月日]?租金|转让费|租期|房间数|联系|电话|\d+\s*(?:平|㎡|元|万|间)(?![^\s米方左/\d客房每])/;

/** What may be the address, the likeliest first. */
export function addressesIn(message: string): string[] {
  const clauses = message
    .replace(LINK, "\n")
    .split(/[，,。;；!！|\n]/)
    .map((clause) => clause.split(TERMS)[0].trim())
    .filter(Boolean);
  const introduced = clauses.flatMap((clause) =>
    LEAD_IN.test(clause) ? clause.replace(LEAD_IN, "") : [],
  );
  return [...new Set([...introduced, clauses.join(","), ...clauses])]
    .slice(0, MOST_TRIES)
    .map((address) => address.slice(0, LONGEST_ADDRESS));
}
