/** Reads an address from the city inward. Names are ambiguous, so there may be several readings. */
import { Converter } from "opencc-js/t2cn";
import { shortName } from "../geo/names.ts";
import { lazy } from "../memo.ts";
import { liesIn, type Area, type Gazetteer } from "./gazetteer.ts";
import { fold } from "./name-index.ts";
import { withChineseSights } from "./other-names.ts";

export interface Reading {
  /** The areas that the address starts with, outermost first. */
  path: Area[];
  /** What follows them, folded. */
  rest: string;
  /** False if the last name may be only the start of another word, as 朝阳 is of 朝阳门. */
  sure: boolean;
}

const LEVELS: Area["level"][] = ["province", "city", "district", "town"];
const LONGEST_KEY = 32;
/** 南京西路 is a road in Shanghai, and says nothing of 南京. */
const ROAD_ENDING = /^[东南西北中一二三四五]{0,2}(路|街|道|大道|大街)/;
const NEARBY = /(?<=..)(附近|周边|旁边|一带)$/;
const UNCOVERED =
  /^(?:香港|澳门|台湾|台北|台中|台南|高雄|尖沙咀|[a-z]*(?:hongkong|kowloon|maca[uo]|taiwan|taipei))(.*)/;
const FILLER = /^(中华人民共和国|中国|china|市辖区|省直辖县级行政区划)(?=.)/;

/** A municipality is often written twice, as its own province. */
const mayFollow = (area: Area, path: Area[]): boolean =>
  path.length === 0 ||
  (area === path[0] && path.length === 1) ||
  (liesIn(area, path[path.length - 1]) &&
    LEVELS.indexOf(area.level) > LEVELS.indexOf(path[path.length - 1].level));

function readOn(gazetteer: Gazetteer, reading: Reading): Reading[] {
  const text = reading.rest.replace(FILLER, "");
  const further: Reading[] = [];
  for (let length = 2; length <= Math.min(LONGEST_KEY, text.length); length++) {
    const [key, rest] = [text.slice(0, length), text.slice(length)];
    for (const area of gazetteer.byKey.get(key) ?? []) {
      const inFull = shortName(key) !== key;
      if (!mayFollow(area, reading.path) || (!inFull && ROAD_ENDING.test(rest))) continue;
      const isKnownByShortName =
        area.level === "city" || area.name.endsWith("市") || reading.path.length > 0;
      const sure = inFull || (isKnownByShortName && /^\p{Script=Han}/u.test(key));
      further.push(...readOn(gazetteer, { path: [...reading.path, area], rest, sure }));
    }
  }
  return [reading, ...further];
}

const simplifier = lazy(() => Converter({ from: "tw", to: "cn" }));

/** As typed too, since an imported name may be in traditional characters or English. */
const spellingsOf = (address: string): string[] => [
  address,
  simplifier()(withChineseSights(address)),
];

/** Whether it starts with a part of China that has no market data. */
export function namesUncoveredArea(address: string): boolean {
  const rest = UNCOVERED.exec(fold(simplifier()(address)).replace(FILLER, ""))?.[1];
  return rest !== undefined && !ROAD_ENDING.test(rest);
}

export function readAddress(gazetteer: Gazetteer, address: string): Reading[] {
  // In English an address runs outward: "Pudong, Shanghai".
  const orders = new Set(
    spellingsOf(address)
      .flatMap((text) => [text, text.split(",").reverse().join(",")])
      .map((text) => fold(text).replace(NEARBY, "")),
  );
  return [...orders].flatMap((rest) =>
    rest ? readOn(gazetteer, { path: [], rest, sure: false }) : [],
  );
}
