import { expect, test } from "vitest";
import { matchBrands, roomsInArea, type Brand } from "./index.ts";

const project = { cityCode: "310000", budgetCents: 500_000_00, segment: "商务", rooms: 100 };

const brand = (fields: Partial<Brand> = {}): Brand => ({
  id: "",
  name: "",
  tier: "midscale",
  segment: "商务",
  rank: 1,
  storeCount: null,
  franchiseFeeCents: 200_000_00,
  feePerRoomCents: 3000_00,
  minRooms: 60,
  profile: null,
  policyText: null,
  citiesOpened: { "310000": 2 },
  sample: false,
  ...fields,
});

const matchOf = (fields: Partial<Brand>) => matchBrands([brand(fields)], project)[0];

test("a brand that fits on every count scores 100", () => {
  expect(matchOf({})).toMatchObject({ score: 100, feesCents: 500_000_00 });
});

test.each([
  [{ franchiseFeeCents: 700_000_00 }, { budget: 8 }, 73],
  [{ franchiseFeeCents: 200_000_01 }, { budget: 17 }, 82],
  [{ franchiseFeeCents: 0, feePerRoomCents: 0 }, { budget: 35 }, 100],
  [{ feePerRoomCents: null }, { budget: 0 }, 65],
  [{ minRooms: 20 }, { rooms: 10 }, 85],
  [{ minRooms: null }, { rooms: 0 }, 75],
  [{ segment: "度假" }, { segment: 0 }, 75],
  [{ citiesOpened: { "110000": 9 } }, { presence: 0 }, 85],
])("%o gives %o", (fields, parts, score) => {
  expect(matchOf(fields)).toMatchObject({ parts, score });
});

test("a brand that needs more rooms is left out, and ties go by rank", () => {
  const brands = [
    brand({ rank: 1, minRooms: 101 }),
    brand({ rank: 2, segment: "度假" }),
    brand({ rank: 9, minRooms: 100 }),
    brand({ rank: 4 }),
  ];
  expect(matchBrands(brands, project).map((match) => match.brand.rank)).toEqual([4, 9, 2]);
});

test("a large budget still tells brands apart, and with a small one the affordable lead", () => {
  const brands = [
    brand({ rank: 1, franchiseFeeCents: 700_000_00, citiesOpened: { "310000": 32 } }),
    brand({ rank: 2 }),
    brand({ rank: 3, segment: "度假", citiesOpened: {} }),
  ];
  const ranking = (budgetCents) =>
    matchBrands(brands, { ...project, budgetCents }).map(({ brand, score }) => [brand.rank, score]);
  expect(ranking(1e10)).toEqual([
    [1, 91],
    [2, 88],
    [3, 60],
  ]);
  expect(ranking(500_000_00)).toEqual([
    [2, 88],
    [3, 60],
    [1, 73],
  ]);
});

test("an area holds only whole rooms", () => expect(roomsInArea(4039)).toBe(100));
