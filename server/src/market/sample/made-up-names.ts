/** Names for invented businesses. Each carries 示例 ("sample"), so none passes for a real one. */
import type { Dice } from "./dice.ts";

const FIRST = [..."岚澄栎汀晏芷珩沐屿霁苒砚棠洵翊槿漪昀荻樾岫泠蘅旻"];
const SECOND = [..."栖序庐畔隅笙禾澜遇舍阑枕叙渡垣蹊寓筑宿泊憩檐屏皋"];

/** Differs for every `index` below 576, and neighbours share no character. */
export const wordAt = (index: number): string =>
  FIRST[index % FIRST.length] +
  SECOND[(index * 7 + Math.floor(index / FIRST.length)) % SECOND.length];

export const anyWord = (dice: Dice): string => dice.pick(FIRST) + dice.pick(SECOND);

export const markedAsSample = (name: string): string => `${name}（示例）`;
