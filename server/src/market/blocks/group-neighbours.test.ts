import fc from "fast-check";
import { expect, test } from "vitest";
import { groupNeighbours } from "./group-neighbours.ts";

const at = (name: string, northKm: number, eastKm = 0) => ({
  name,
  lat: 31 + northKm / 111.2,
  lng: 121 + eastKm / 95.3,
});
const town = (name: string, count: number, northKm: number) =>
  Array.from({ length: count }, (_, n) =>
    at(`${name}${n}`, northKm + 0.4 * Math.sin(n), 0.4 * Math.cos(n * 2)),
  );
const townsOf = (hotels) =>
  groupNeighbours(hotels)
    .map((group) => group.map(({ name }) => name[0]).join(""))
    .sort();

test("any hotels form groups of 5 to 9, the same in any order, and at most 4 wait", () => {
  const km = fc.oneof(fc.integer({ min: 0, max: 3 }), fc.double({ min: 0, max: 60, noNaN: true }));
  const hotels = fc
    .array(fc.tuple(km, km), { maxLength: 120, size: "max" })
    .map((spots) => spots.map((spot, n) => at(`h${n}`, ...spot)));
  const withShuffle = hotels.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  fc.assert(
    fc.property(withShuffle, ([list, shuffled]) => {
      const groups = groupNeighbours(list);
      expect(groupNeighbours(shuffled)).toEqual(groups);
      expect(groups.filter(({ length }) => length < 5 || length > 9)).toEqual([]);
      expect(new Set(groups.flat()).size).toBe(groups.flat().length);
      expect(list.length - groups.flat().length).toBeLessThan(5);
    }),
    { seed: 5, numRuns: 150 },
  );
});

test("distant towns are not mixed to make up fives", () => {
  expect(townsOf([...town("a", 7, 0), ...town("b", 7, 30), ...town("c", 6, 60)])).toEqual([
    "aaaaaaa",
    "bbbbbbb",
    "cccccc",
  ]);
});

test("the closest five come first", () => {
  const close = Array.from({ length: 5 }, (_, n) => at(`a${n}`, n / 100));
  const around = Array.from({ length: 5 }, (_, n) =>
    at(`b${n}`, 0.3 * Math.sin(n), 0.3 * Math.cos(n)),
  );
  expect(townsOf([...around, ...close])).toEqual(["aaaaa", "bbbbb"]);
});

test("a remote hotel waits rather than stretch a tight group", () => {
  expect(townsOf([...town("a", 5, 0), ...town("b", 2, 20)])).toEqual(["aaaaa"]);
});
