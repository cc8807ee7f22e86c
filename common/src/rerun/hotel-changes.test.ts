import { expect, test } from "vitest";
import { hotelWith } from "../test/index.ts";
import { hotelChanges } from "./hotel-changes.ts";

const at = (name, lat, more = {}) => hotelWith({ name, lat, adrCents: 30_000, ...more });

function namesIn(before, after) {
  const lists = Object.entries(hotelChanges(before, after)).filter(([, list]) => list.length > 0);
  return Object.fromEntries(
    lists.map(([kind, list]) => [kind, list.map((one) => (one.after ?? one).name)]),
  );
}

test.each([
  ["a corrected position is no change", at("A", 31.231), {}],
  ["a new name on the spot is a renaming", at("B", 31.23), { renamed: ["B"] }],
  [
    "another hotel on the spot is not",
    at("B", 31.23, { rooms: 40 }),
    { opened: ["B"], closed: ["A"] },
  ],
  ["a namesake a kilometre off is another hotel", at("A", 31.24), { opened: ["A"], closed: ["A"] }],
  ["5% is a price move", at("A", 31.23, { adrCents: 28_500 }), { repriced: ["A"] }],
  ["less is not", at("A", 31.23, { adrCents: 31_400 }), {}],
  ["nor is a price that is no longer known", at("A", 31.23, { adrCents: null }), {}],
])("%s", (_, after, changes) => {
  expect(namesIn([at("A", 31.23)], [after])).toEqual(changes);
});

test("namesakes, and hotels in one building, are each paired with themselves", () => {
  const hotels = [
    at("A", 31.23),
    at("A", 31.231, { adrCents: 50_000 }),
    at("B", 31.23, { adrCents: 9000 }),
  ];
  expect(namesIn(hotels, hotels.toReversed())).toEqual({});
  expect(namesIn(hotels, hotels.slice(1))).toEqual({ closed: ["A"] });
});
