const { TOKENS } = require("../common/src/theme/tokens.ts");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(TOKENS).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    extend: { borderRadius: { lg: "10px" }, maxWidth: { content: "720px" } },
  },
};
