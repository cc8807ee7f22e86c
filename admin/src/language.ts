import type { Language, Wording } from "@hotel-invest/common";
import { useLocaleState } from "react-admin";

const languageIn = (locale: string): Language => (locale.startsWith("zh") ? "zh" : "en");

/** For code outside React. The page's `lang` follows the language menu. */
export const currentLanguage = (): Language => languageIn(document.documentElement.lang);

export const browserLanguage = (): Language => languageIn(navigator.language);

export const useLanguage = (): Language => languageIn(useLocaleState()[0]);

/** Picks the operator's language from a text in both. */
export function useWording(): (wording: Wording) => string {
  const language = useLanguage();
  return (wording) => wording[language];
}
