export const LANGUAGES = ["zh", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One piece of text in both of the product's languages. */
export type Wording = Record<Language, string>;

/** A feature's texts. The compiler holds the Chinese to the keys and parameters of the English. */
export function defineStrings<Texts>(strings: {
  en: Texts;
  zh: NoInfer<Texts>;
}): Record<Language, Texts> {
  return strings;
}
