/** Whether a guest value's cell names the value itself, or only a part of it. */
import { OVERSEAS } from "@hotel-invest/common/market";
import type { City, Geography } from "../../geo/geography.ts";
import { shortName } from "../../geo/names.ts";
import { wordKey } from "../cells/cell.ts";
import { platform } from "../cells/words.ts";

/** The names of each value that has parts. Any other word that is read as the value is a part. */
const OWN_NAMES: Record<string, string[] | undefined> = {
  ota: [],
  business: ["商务", "商旅", "差旅", "出差", "商务出差"],
  leisure: ["休闲", "旅游", "休闲旅游"],
  member: ["会员", "members"],
  direct: ["散客", "直销"],
  group: ["团队", "groups"],
  [OVERSEAS]: ["境外", "海外", "入境", "international"],
};

/** A county counts for its city, and is known only by a Chinese name or a code. */
function namesCity(spelling: string, { code, name }: City): boolean {
  if (/^\d/.test(spelling)) return spelling.startsWith(code);
  const names = [name, shortName(name), `${shortName(name)}州`, "本市", "本地"];
  return /^[a-z]/.test(spelling) || names.some((own) => spelling.endsWith(own));
}

export function spellingOf(
  cell: string,
  value: string,
  geography: Geography,
): { spelling: string; isPart: boolean } {
  // Platforms add up across imports, so each must have one spelling.
  const known = platform(cell, 0);
  const spelling = typeof known === "string" ? known : wordKey(cell);
  const city = geography.city(value);
  if (city) return { spelling, isPart: !namesCity(spelling, city) };
  const ownNames = OWN_NAMES[value];
  return { spelling, isPart: ownNames ? ![value, ...ownNames].includes(spelling) : false };
}
