import type { Language, Wording } from "@hotel-invest/common";
import polyglotI18nProvider from "ra-i18n-polyglot";
import english from "ra-language-english";
import type { I18nProvider } from "react-admin";
import { browserLanguage } from "../language.ts";
import type { Strings } from "../section.ts";
import { chinese } from "./react-admin.zh.ts";

const isWording = (node: Wording | Strings): node is Wording => typeof node.en === "string";

function flatten(strings: Strings, language: Language, prefix = ""): [string, string][] {
  return Object.entries(strings).flatMap(([key, node]) =>
    isWording(node)
      ? [[prefix + key, node[language]]]
      : flatten(node, language, `${prefix}${key}.`),
  );
}

export function createI18nProvider(allStrings: Strings[]): I18nProvider {
  return polyglotI18nProvider(
    (locale) => {
      const language = locale as Language;
      document.documentElement.lang = language;
      const ours = Object.fromEntries(allStrings.flatMap((strings) => flatten(strings, language)));
      return { ...{ en: english, zh: chinese }[language], ...ours };
    },
    browserLanguage(),
    [
      { locale: "zh", name: "中文" },
      { locale: "en", name: "English" },
    ],
    // The server's messages arrive translated, and pass through as they are.
    { onMissingKey: (key: string, options: { _?: string }) => options._ ?? key },
  );
}
