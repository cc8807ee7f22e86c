/** Finds a chain in a hotel's name. A miss only leaves a hotel independent, so doubt counts as no. */
import { type Tier, TIERS } from "@hotel-invest/common";
import { builtInGeography } from "../../geo/choose-geography.ts";
import { lazy } from "../../memo.ts";
import { shortName } from "../../geo/names.ts";
import { wordKey } from "../cells/cell.ts";
import { CHAINS_BY_GROUP } from "./chains.ts";

export interface Chain {
  name: string;
  group: string;
  tier: Tier;
}

interface Spelling {
  /** Null for a look-alike. */
  chain: Chain | null;
  /** As in the directory. */
  mark?: string;
}

const MARK = /^[~^@]/;
const HOTEL_WORD =
  /^(?:(?:国际)?大?酒店|大?饭店|度假|温泉度假|套房|府邸|(?:行政|服务|酒店)式?公寓|hotel|resort|$)/;
/** Small inns borrow grand names. */
const SMALL_INN = /宾馆|民宿|客栈|旅馆|旅社|旅店|招待所|电竞|快捷|商务|主题|影[音院]/;

const directory = lazy(() => {
  const spellings = new Map<string, Spelling>();
  for (const [group, byTier] of Object.entries(CHAINS_BY_GROUP)) {
    for (const tier of TIERS) {
      for (const written of byTier[tier]?.split(" ").map((entry) => entry.split("|")) ?? []) {
        const chain = { name: written[0].replace(MARK, ""), group, tier };
        for (const word of written) {
          spellings.set(wordKey(word), {
            chain: word[0] === "-" ? null : chain,
            mark: MARK.exec(word)?.[0],
          });
        }
      }
    }
  }
  const longestFirst = [...spellings.keys()].sort((a, b) => b.length - a.length);
  const cities = new Set(builtInGeography().cities.flatMap(({ name }) => [name, shortName(name)]));
  return { spellings, cities, pattern: new RegExp(longestFirst.join("|"), "g") };
});

/** A brand as a file states it: 汉庭, 汉庭酒店 or Hanting. */
export function chainNamed(brand: string): Chain | null {
  const { spellings } = directory();
  const key = wordKey(brand);
  const bare = key.replace(/(?:连锁)?(?:酒店|hotels?)$/, "");
  return (spellings.get(key) ?? spellings.get(bare))?.chain ?? null;
}

function isMeant(word: string, before: string, after: string): boolean {
  const { spellings, cities } = directory();
  const { chain, mark } = spellings.get(word) ?? {};
  if (!chain) return false;
  const namesAHotel = HOTEL_WORD.test(after);
  if (mark && !namesAHotel) return false;
  const opensTheName = before === "" || cities.has(before);
  if (mark === "^") return opensTheName;
  const followsAPlace = before.length > 5 && cities.has(before.slice(0, 2)) && after !== "";
  if (mark === "@") return opensTheName || followsAPlace;
  // Not the tail of another word or number, as in 17天.
  if (/^[a-z\d]/.test(word) && /[a-z\d]$/.test(before) && !/^[a-z]{6}/.test(word)) return false;
  if (chain.tier === "economy" || chain.tier === "midscale") return true;
  return (
    (namesAHotel || word.length > 2 || /(?:服务式?|酒店)公寓$/.test(after)) &&
    !SMALL_INN.test(before + after)
  );
}

export function recogniseChain(hotelName: string): Chain | null {
  const { spellings, pattern } = directory();
  // Brackets hold the branch, which is often named after another hotel or a mall.
  const name = wordKey(hotelName.replace(/[(（【[].*?(?:[)）】\]]|$)/g, ""));
  // Not `matchAll`, which would copy this long pattern for every name.
  pattern.lastIndex = 0;
  for (let match = pattern.exec(name); match; match = pattern.exec(name)) {
    const { 0: word, index } = match;
    if (isMeant(word, name.slice(0, index), name.slice(index + word.length))) {
      return spellings.get(word)?.chain ?? null;
    }
  }
  return null;
}
