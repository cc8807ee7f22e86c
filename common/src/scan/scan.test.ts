import fc from "fast-check";
import { expect, test } from "vitest";
import { areasOpenTo, bandAt, bandOutlines, BANDS, cashToTake, roomsWithin } from "./index.ts";

const encloses = (outline, { lat, lng }) =>
  outline.filter(([y, x], at) => y > lat !== outline.at(at - 1)[0] > lat && x > lng).length % 2 ===
  1;

test("each cell lies in one outline, of its own band, and a blank one in none", () => {
  const rows = fc.array(fc.stringMatching(/^[0-3]{8}$/), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(rows, (digits) => {
      const runs = digits.flatMap((text, row) =>
        [...text.matchAll(/[^0]+/g)].map((run) => [row, run.index, run[0].length]),
      );
      const [grid, bands] = [
        { latStep: 0.01, lngStep: 0.02, runs },
        digits.join("").replaceAll("0", ""),
      ];
      const shapes = BANDS.flatMap((band) =>
        bandOutlines(grid, bands, band).map((outline) => ({ band, outline })),
      );
      for (const [row, text] of digits.entries()) {
        for (const [column, digit] of [...text].map(Number).entries()) {
          const point = { lat: (row + 0.3) * 0.01, lng: (column - 0.3) * 0.02 };
          const holders = shapes.filter(({ outline }) => encloses(outline, point));
          expect(holders.map(({ band }) => band)).toEqual(digit ? [digit] : []);
          expect(bandAt(grid, bands, point)).toBe(digit || null);
        }
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

const MIDSCALE = {
  outlayPerRoomCents: 12_000_000,
  sqmPerRoom: 40,
  breaksCents: [-20, 50, 100, 200],
};

test("a budget pays for the fit-out and six months' rent", () => {
  // ¥120,000 and ¥14,600 of rent a room: 74 rooms.
  expect(roomsWithin(1_000_000_000, "midscale", MIDSCALE)).toBe(70);
  expect(roomsWithin(800_000_000, "midscale", MIDSCALE)).toBeNull();
  const offer = { rooms: 80, priceCents: 300_000_000, monthlyRentCents: 10_000_000 };
  expect(cashToTake({ ...offer, type: "lease" }, MIDSCALE)).toBe(1_020_000_000);
  expect(cashToTake({ ...offer, type: "transfer" }, MIDSCALE)).toBe(360_000_000);
});

test("a brand hides the areas beside its hotels, and the next best move up", () => {
  const ranked = Array.from({ length: 14 }, (_, at) => ({ lat: 31 + at * 0.03, lng: 120 }));
  const hotels = [
    [31.005, 120],
    [31.04, 120],
    [31.39, 120],
  ];
  expect(areasOpenTo({ hotels }, ranked)).toEqual({ areas: ranked.slice(1, 11), hidden: 1 });
  expect(areasOpenTo(undefined, ranked)).toEqual({ areas: ranked.slice(0, 10), hidden: 0 });
});
