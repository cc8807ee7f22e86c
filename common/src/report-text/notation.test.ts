import { expect, test } from "vitest";
import { planSchema } from "../report/index.ts";
import { readTerm, termNotation, writeTerm } from "./index.ts";

test.each([
  ["upfrontCents", "zh", "650", { value: 650_000_000 }],
  ["upfrontCents", "zh", "６５０万", { value: 650_000_000 }],
  ["upfrontCents", "zh", "8000元", { value: 800_000 }],
  ["upfrontCents", "en", "6,500,000", { value: 650_000_000 }],
  ["upfrontCents", "en", "300万", { value: 300_000_000 }],
  ["leaseMonths", "zh", "8.5", { value: 102 }],
  ["leaseMonths", "en", "144", { fault: "Must be at most 70" }],
  ["adrGrowth", "en", "−2", { value: -0.02 }],
  ["occupancy", "en", "７２。５%", { value: 0.725 }],
  ["occupancy", "en", " ", { value: undefined }],
  ["occupancy", "en", "101", { fault: "Must be at most 100" }],
  ["rooms", "en", "80.5", { fault: "Enter a whole number" }],
  ["adrCents", "en", "1。2。3", { fault: "Enter a number" }],
] as const)("%s typed in %s as %j", (term, language, text, outcome) => {
  expect(readTerm(planSchema.shape[term], text, termNotation(term, language), language)).toEqual(
    outcome,
  );
});

test("a term is written without needless zeros, and zero as 0", () => {
  const written = [0, 0.7, 0.625, 1].map((share) =>
    writeTerm(share, termNotation("occupancy", "en")),
  );
  expect(written).toEqual(["0", "70", "62.5", "100"]);
});

test("any count of months survives being shown in years", () => {
  const years = termNotation("leaseMonths", "zh");
  const months = Array.from({ length: 841 }, (_, count) => count);
  expect(months.map((count) => years.read(writeTerm(count, years)))).toEqual(months);
});
