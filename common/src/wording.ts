export const LANGUAGES = ["zh", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One piece of text in both of the product's languages. */
export type Wording = Record<Language, string>;
