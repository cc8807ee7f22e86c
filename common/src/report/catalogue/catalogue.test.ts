import { expect, test } from "vitest";
import { UNITS } from "../units.ts";
import { INDICATOR_GROUPS, INDICATOR_IDS, INDICATORS } from "./index.ts";

const INTRODUCTION = `# Indicators

A report's \`indicators\` holds those of level *area*, and \`tiers\` those of level *tier*. The *plan* ones follow
from [the lease plan](lease-plan.md). Units are those on screen; JSON holds fractions and fen.
[The site report](site-report.md) has the rules for windows, blanks and confidential figures.

This page is made from \`common/src/report/catalogue\` by \`npx vitest run catalogue -u\`.
`;

function row(id) {
  const { name, level, unit, explanation, formula } = INDICATORS[id];
  const symbol = unit === "index" ? "index" : UNITS[unit].symbol.en;
  return `| \`${id}\` | ${name.en} · ${name.zh} | ${level} | ${symbol} | ${explanation.en} | ${formula.en} |`;
}

test("the manual lists all 120 indicators as they are declared", async () => {
  expect(INDICATOR_IDS).toHaveLength(120);
  const groups = INDICATOR_GROUPS.map(({ name, ids }) =>
    [
      `## ${name.en}\n`,
      "| Id | Name | Level | Unit | Says | Formula |",
      "| - | - | - | - | - | - |",
      ...ids.map(row),
      "",
    ].join("\n"),
  );
  await expect([INTRODUCTION, ...groups].join("\n")).toMatchFileSnapshot(
    "../../../../docs/indicators.md",
  );
});
