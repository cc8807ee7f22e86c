import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const CONFIDENTIAL = "Hotels' own rows are confidential. Read the figures in blocks.table.ts.";

// Browsers, Node and the type check all accept these, so nothing else would catch them.
const message = "Hermes, which runs the app on phones, lacks it.";
const NOT_IN_HERMES = {
  properties: [
    { property: "toSorted" },
    ...[
      "DisplayNames",
      "ListFormat",
      "Locale",
      "PluralRules",
      "RelativeTimeFormat",
      "Segmenter",
      "supportedValuesOf",
    ].map((property) => ({ object: "Intl", property })),
  ],
  globals: ["Atomics", "crypto", "FinalizationRegistry", "SharedArrayBuffer", "WebAssembly"],
};

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", ".data/", "**/test-results/"] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    // The importer and the store write hotels' own rows. Only `market/blocks` turns them into figures.
    files: ["server/src/**/*.ts"],
    ignores: ["server/src/{importer,market/blocks,market/store}/**", "**/*.test.ts", "**/test/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "/market\\.table\\.ts$", importNames: ["hotelMonths", "guests", "costs"] },
            {
              regex: "/store/",
              importNames: ["MARKET_DATA", "JOURNALLED_TABLES", "importJournal"],
            },
            { regex: "/blocks/" },
          ].map((pattern) => ({ ...pattern, message: CONFIDENTIAL })),
        },
      ],
      "no-restricted-syntax": [
        "error",
        ...["TemplateElement[value.raw", "Literal[value"].map((text) => ({
          selector: `${text}=/\\b(from|join)\\s+"?(hotel_months|guests|costs|import_journal)\\b/i]`,
          message: CONFIDENTIAL,
        })),
      ],
    },
  },
  { files: ["{mobile,admin}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["{mobile,common}/src/**"],
    ignores: ["**/*.{test,web}.{ts,tsx}", "**/test/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...NOT_IN_HERMES.properties.map((use) => ({ ...use, message })),
      ],
      "no-restricted-globals": [
        "error",
        ...NOT_IN_HERMES.globals.map((name) => ({ name, message })),
      ],
    },
  },
  {
    files: ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**", "**/*.{js,cjs,mjs}"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  prettier,
);
