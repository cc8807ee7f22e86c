import type { Language } from "../wording.ts";

const ENGLISH_NAMES = new Map([
  ["商务", "Business"],
  ["度假", "Resort"],
  ["亲子", "Family"],
  ["精品", "Boutique"],
  ["公寓", "Long stay"],
  ["电竞", "E-sports"],
]);

/** A segment is the operator's own word. The usual ones are translated. */
export const segmentName = (segment: string, language: Language): string =>
  (language === "en" && ENGLISH_NAMES.get(segment)) || segment;
