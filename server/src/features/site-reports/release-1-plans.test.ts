import { appraiseReport } from "@hotel-invest/common/lease";
import { openReport } from "@hotel-invest/common/report";
import { expect, test } from "vitest";
import { RELEASE_1 } from "../../test/release-1.ts";

const stored = (name) => RELEASE_1.replies[`/site-reports/${RELEASE_1.reportIds[name]}`];
const appraisalOf = (name) => appraiseReport(openReport(stored(name))).appraisal;

test("a plan with every term typed keeps every figure", () => {
  const { answer, readings, plan } = appraisalOf("typed");
  expect(answer.walkAwayRentCents).toBe(151);
  expect(plan.defaultsChanged).toBeUndefined();
  for (const [id, value] of Object.entries(RELEASE_1.answers.typed))
    expect(readings[id].value).toEqual(value === null ? null : expect.closeTo(value, 9));
});

test.each(["partial", "takeover"])("the %s plan keeps its terms, and gets a verdict", (name) => {
  const { answer, plan } = appraisalOf(name);
  expect(plan).toMatchObject({ ...stored(name).plan, defaultsChanged: true });
  expect(answer).toMatchObject({ missing: [], chance: expect.any(Number) });
});

test("rent-free months stay the works too, and a takeover's upfront cost its whole outlay", () => {
  expect(appraisalOf("partial").costs).toMatchObject({ rentFreeMonths: 9, worksMonths: 9 });
  expect(appraisalOf("takeover").answer.years[0].outlayCents).toBe(650_000_000);
});

test("a city report still has a walk-away rent", () => {
  expect(appraisalOf("city").answer.walkAwayRentCents).toBeGreaterThan(0);
});
