import fc from "fast-check";
import { expect, test } from "vitest";
import { numberColumn, categoryColumn, flagColumn } from "./columns.ts";
import { HotelSet } from "./hotel-set.ts";

const PRICE = numberColumn((hotel) => hotel.price);
const PRAISED = flagColumn((hotel) => hotel.praised);
const BRAND = categoryColumn((hotel) => hotel.brand);

const hotel = fc.record({
  // Ordinary prices, many equal ones, and extreme ones.
  price: fc.oneof(
    fc.integer({ min: 10_000, max: 90_000 }),
    fc.constantFrom(null, 0, 29_900),
    fc.integer({ min: 1, max: 2 ** 31 - 1 }),
  ),
  praised: fc.constantFrom(true, false, null),
  brand: fc.constantFrom("甲", "乙", null),
  near: fc.boolean(),
  nearer: fc.boolean(),
});
const cities = fc
  .array(fc.array(hotel, { maxLength: 1200, size: "max" }), { maxLength: 3 })
  .map((lists) => lists.map((list) => list.map((fields, row) => ({ ...fields, row }))));

const setOf = (lists, keep) =>
  HotelSet.of(
    lists.map((among) => ({ among, rows: Array.from(among.filter(keep), ({ row }) => row) })),
  );
const membersOf = (set) =>
  set.byList().flatMap(({ among, rows }) => [...rows].map((row) => among[row]));
const pricesOf = (hotels) => hotels.flatMap(({ price }) => price ?? []);
const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);
const isNear = ({ near }) => near;

test("a quantile through the index equals one by sorting, across cities", () => {
  fc.assert(
    fc.property(cities, fc.constantFrom(0, 0.25, 0.5, 0.9, 1), (lists, fraction) => {
      const sorted = pricesOf(lists.flat().filter(isNear)).sort((a, b) => a - b);
      const position = (sorted.length - 1) * fraction;
      const [below, above] = [sorted[Math.floor(position)], sorted[Math.ceil(position)]];
      const { value, n } = setOf(lists, isNear).quantile(PRICE, fraction);
      expect(n).toBe(sorted.length);
      if (n > 0) expect(value).toBeCloseTo(below + (above - below) * (position % 1), 3);
    }),
    { seed: 4, numRuns: 100 },
  );
});

test("filtering and adding up a set equals doing so hotel by hotel", () => {
  fc.assert(
    fc.property(cities, (lists) => {
      const [set, near] = [setOf(lists, isNear), lists.flat().filter(isNear)];
      const expectMembers = (subset, keep) => {
        expect(membersOf(subset)).toEqual(near.filter(keep));
        expect(subset.size).toBe(near.filter(keep).length);
      };
      expectMembers(set.where(PRAISED), ({ praised }) => praised === true);
      expectMembers(set.whereNot(PRAISED), ({ praised }) => praised === false);
      expectMembers(set.whereKnown(PRICE), ({ price }) => price !== null);
      const isInner = ({ nearer, row }) => nearer && row > 40 && row < 200;
      expectMembers(set.minus(setOf(lists, isInner)), (one) => !isInner(one));
      expect(lists.flat().filter((one) => set.has(one))).toEqual(near);

      const prices = pricesOf(near);
      expect(set.sum(PRICE)).toEqual({ total: sumOf(prices), known: prices.length });
      for (const name of ["甲", "乙"]) {
        const own = near.filter(({ brand }) => brand === name);
        expect(set.totalsBy(BRAND).get(name) ?? 0).toBe(own.length);
        expect(set.totalsBy(BRAND, PRICE).get(name) ?? 0).toBe(sumOf(pricesOf(own)));
      }
    }),
    { seed: 5, numRuns: 15 },
  );
});
