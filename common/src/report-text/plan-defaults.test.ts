import { expect, test } from "vitest";
import { SIGNALS } from "../findings/index.ts";
import { CITY_CLASSES } from "../lease/city-class.ts";
import { PER_ROOM } from "../lease/defaults.ts";
import { appraise } from "../lease/index.ts";
import { usualRanges } from "../lease/unusual.ts";
import { formatNumber } from "../money.ts";
import { formatFigure, INDICATOR_IDS, planSchema } from "../report/index.ts";
import { reportWith } from "../test/index.ts";
import { termLabel, termNotation, termRows, wholePercent, writeTerm } from "./index.ts";

const table = (heads, rows) =>
  [heads, heads.map(() => "-"), ...rows].map((cells) => `| ${cells.join(" | ")} |`).join("\n");

function termsTable() {
  const [lease, takeover] = [false, true].map((kind) =>
    appraise(reportWith({ tier_adr: 30_000 }), "midscale", { takeover: kind, loanCents: 1 }),
  );
  const defaultOf = (deal, term) => {
    if (term === "occupancy" || term === "adrCents") return "Forecast";
    if (term === "loanCents") return "0";
    return termRows(deal, "en").find(({ name }) => name === term)?.text ?? "";
  };
  const ranges = usualRanges(lease);
  const terms = Object.keys(planSchema.shape).filter((term) => term in ranges && term !== "rent");
  const rows = terms.map((term) => {
    const notation = termNotation(term, "en");
    const range = (ranges[term] ?? []).map((end) =>
      end < Infinity ? writeTerm(end, notation) : "any",
    );
    const name = `${termLabel(term, {}, "en")}, ${notation.unit.en}`;
    return [
      `\`${term}\``,
      name,
      defaultOf(lease, term),
      defaultOf(takeover, term),
      range.join(" to "),
    ];
  });
  return table(["Term", "On screen", "Lease", "Takeover", "Usual in a lease"], rows);
}

function signalsTable() {
  const CITY = 12_345;
  const readings = Object.fromEntries(
    INDICATOR_IDS.map((id) => [id, { value: 1, cityValue: CITY }]),
  );
  const site = appraise(reportWith(readings), "midscale", { leaseMonths: 60 });
  const rows = SIGNALS.map(({ theme, measure, step, relative, weight, strength, risk }) => {
    const show = (value) => formatFigure(value, measure.unit, "en").replace("+", "");
    const benchmark = measure.read(site)?.benchmark;
    const against = theme === "rent" ? "The limit" : benchmark === CITY ? "City" : show(benchmark);
    const size = (relative ? wholePercent : show)(Math.abs(step));
    return [theme, strength?.en ?? "", risk?.en ?? "", against, size, weight];
  });
  return table(["Theme", "Strength", "Risk", "Benchmark", "Step", "Weight"], rows);
}

const page = () => `# Plan defaults

Look up what [the lease plan](lease-plan.md) assumes. Every figure here is a model-labelled rule of thumb, not a measurement.
This page is made from the code by \`npx vitest run plan-defaults -u\`.

## Terms

For a midscale hotel of 100 rooms in a first-tier city, forecast at ¥300. JSON holds fen, fractions and months.

${termsTable()}

## For one room

In a first-tier city, in yuan. Staff, energy and upkeep are for a year.

${table(
  ["Tier", "m²", "Fit-out", "Joining fee", "Opening", "Staff", "Energy", "Upkeep", "A night sold"],
  Object.entries(PER_ROOM).map(([tier, room]) => [
    tier,
    ...Object.values(room).map((value) => formatNumber(value)),
  ]),
)}

## By the city's class

\`common/src/lease/city-class.ts\` lists the cities. A county of a second-tier city counts as a smaller city.

${table(
  ["Class", "Staff, opening", "Fit-out, upkeep", "A night sold"],
  Object.values(CITY_CLASSES).map(({ name, wages, works, supplies }) => [
    name.en,
    ...[wages, works, supplies].map(wholePercent),
  ]),
)}

## Signals

${signalsTable()}
`;

test("the manual lists the defaults and signals as they are declared", async () => {
  await expect(page()).toMatchFileSnapshot("../../../docs/plan-defaults.md");
});
