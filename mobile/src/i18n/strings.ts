import type { Language, Wording } from "@hotel-invest/common";
import { useCallback } from "react";
import { useAppSelector } from "@/redux/hooks";
import { selectLanguage } from "@/redux/settings.slice";

export const useLanguage = (): Language => useAppSelector(selectLanguage);

export function useStrings<Texts>(strings: Record<Language, Texts>): Texts {
  return strings[useLanguage()];
}

/** Shows the bilingual labels that `common` declares: `say(TIER_NAMES.luxury)`. */
export function useWording(): (wording: Wording) => string {
  const language = useLanguage();
  return useCallback((wording) => wording[language], [language]);
}
