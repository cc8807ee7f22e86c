/**
 * Each history is played twice. The first time, hotels differ, and we note each block's figures as a
 * user sees them: there must be one version of each, over five hotels or more. The second time,
 * every hotel reports just its block's figure, at another size, and whatever was late, corrected or
 * never shown is something else. If all replies are the same both times, then no way of combining
 * them tells more about a hotel than its block's figure does.
 */
import fc from "fast-check";
import { expect, test } from "vitest";
import { sumBy } from "../../statistics.ts";
import { histories, MONTHS, play, STREETS, YEAR } from "./test/histories.ts";
import { placeOf, range, useTown } from "./test/town.ts";

const town = await useTown();
const { server } = town;

const READABLE = server.services.features
  .flatMap(({ routes }) => routes.map(({ spec }) => spec))
  .filter(({ method, access }) => method === "get" && access !== "operator")
  .map(({ path }) => path);
const CITY = { cityCode: "310000" };

const withoutIdsAndTimes = (replies) =>
  JSON.parse(
    JSON.stringify(replies, (_, value) => (value?.type === "Buffer" ? "a file" : value))
      .replaceAll(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, "id")
      .replaceAll(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, "time"),
  );

/** Gives every reply, and calls `see` with each figure that is one block's. */
async function readEverything(see) {
  const user = await server.signUp({ passes: ["member"] });
  const replies = {};
  async function buy(name, scope) {
    const { status, body } = await user.post("/site-reports", scope);
    expect(status).toBe(201);
    for (const path of READABLE.filter((one) => one.startsWith("/site-reports/:id/"))) {
      replies[`${path} of ${name}`] = (await user.get(path.replace(":id", body.id))).body;
    }
    return (replies[name] = body);
  }
  expect((await buy("the city", CITY)).scan).not.toBeNull();
  for (const [street, [near]] of STREETS.entries()) {
    const report = await buy(`street ${street}`, { ...placeOf(near), radiusKm: 3 });
    expect(report.forecast).not.toBeNull();
    see(street, "business", YEAR, report.indicators.business_share.value);
    for (const { month, occupancy, achievedAdrCents } of report.performanceTrend) {
      see(street, "occupancy", month, occupancy);
      see(street, "adr", month, achievedAdrCents / 100);
    }
    for (const month of MONTHS) {
      const { costs } = (replies[`${month} ${street}`] = await town.analysis(user, month, near));
      for (const {
        category,
        benchmark: { scope, fromMonth, toMonth, ratio },
      } of costs.filter((cost) => cost.benchmark)) {
        if (scope === "nearby" && fromMonth === toMonth) see(street, category, toMonth, ratio);
      }
    }
    replies[`district ${street}`] = (
      await user.get(`/indicators?districtCode=${report.districtCode}`)
    ).body;
  }
  const circle = new URLSearchParams({ ...placeOf(2), radiusKm: 3 });
  const paths = READABLE.filter((path) => !path.includes(":") && path !== "/me");
  for (const path of [
    ...paths,
    `/site-coverage?${circle}`,
    `/indicators?cityCode=${CITY.cityCode}`,
  ]) {
    replies[path] = (await user.get(path)).body;
  }
  // Entries of one month are listed by their random ids.
  replies["/ops-entries"].items.sort((a, b) => a.month.localeCompare(b.month) || a.lat - b.lat);
  return withoutIdsAndTimes(replies);
}

const USUAL = { occupancy: 0.3, adr: 150, business: 0.3, rent: 0.15, franchise: 0.12 };
const VARIED = {
  size: (hotel) => 30 * (83 + 3 * hotel),
  // Each step is well above the last, so that no correction is lost in the rounding.
  ratio: ({ measure, hotel, period, step }) =>
    USUAL[measure] *
    (0.5 + ((hotel * 37 + Number(period.slice(-2)) * 11) % 59) / 200 + 0.29 * step),
};

function isOfFiveOrMore(value, cells) {
  const isRate = cells[0].measure === "adr";
  const weight = (cell) =>
    VARIED.size(cell.hotel) * (isRate ? VARIED.ratio({ ...cell, measure: "occupancy" }) : 1);
  return range(2 ** cells.length)
    .map((bits) => cells.filter((_, at) => bits & (1 << at)))
    .filter((set) => set.length >= 5)
    .map((set) => sumBy(set, (cell) => weight(cell) * VARIED.ratio(cell)) / sumBy(set, weight))
    .some((exact) => Math.abs(exact - value) < (isRate ? 0.6 : 0.003));
}

test("no history lets a user learn more than one rounded figure for each block and period", async () => {
  let figuresSeen = 0;
  const property = fc.asyncProperty(histories, async (history) => {
    const shown = new Map();
    const readings = [];
    await play(town, history, VARIED, async (stored) => {
      function see(street, measure, period, value) {
        const key = `${street} ${measure} ${period}`;
        if (value === null) return;
        if (shown.has(key))
          return expect(value, `a second version of ${key}`).toBe(shown.get(key).value);
        const cells = stored.filter(
          (cell) =>
            STREETS[street].includes(cell.hotel) &&
            cell.measure === measure &&
            cell.period === period,
        );
        expect(isOfFiveOrMore(value, cells), `${key} is of five or more`).toBe(true);
        shown.set(key, { value, cells });
      }
      readings.push(await readEverything(see));
    });
    figuresSeen += shown.size;

    const alike = {
      size: (hotel) => 200 * (12 + (hotel % 3)),
      ratio({ measure, hotel, period, step }) {
        const figure = shown.get(
          `${STREETS.findIndex((ids) => ids.includes(hotel))} ${measure} ${period}`,
        );
        if (!figure) return USUAL[measure];
        const wasShown = figure.cells.some((cell) => cell.hotel === hotel && cell.step === step);
        return wasShown ? figure.value : figure.value / 4;
      },
    };
    await play(town, history, alike, async () => {
      expect(await readEverything(() => {})).toEqual(readings.shift());
    });
  });
  const numRuns = Number(process.env.HISTORIES ?? 2);
  await fc.assert(property, { seed: 11, numRuns, endOnFailure: true });
  expect(figuresSeen).toBeGreaterThan(10 * numRuns);
}, 400_000);
