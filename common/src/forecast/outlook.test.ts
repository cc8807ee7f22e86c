import { describe, expect, test } from "vitest";
import { KM_PER_DEGREE } from "../coordinates.ts";
import { forecastWith } from "../test/index.ts";
import { byTier } from "../tiers.ts";
import {
  mainRivals,
  outlookFor,
  rivalFrom,
  surveySchema,
  type Forecast,
  type SurveyedRival,
} from "./index.ts";

const [TUESDAY, WEDNESDAY, FRIDAY, SATURDAY] = [
  "2027-01-05",
  "2027-01-06",
  "2027-01-08",
  "2027-01-09",
];
const northOfPin = (km: number) => ({ lat: 31.23 + km / KM_PER_DEGREE, lng: 121.48 });

/** Five rivals of 100 rooms weigh a tenth each. The first lists 20% over its level, the rest at theirs. */
const hotels = [36_000, 30_000, 30_000, 30_000, 30_000].map((priceCents, at) => ({
  ...{ name: `Hotel ${at}`, brand: "A", tier: "midscale" as const, rooms: 100, priceCents },
  ...{ ...northOfPin(at / 2), km: at / 2, levelCents: 30_000, weights: byTier(() => 0.1) },
}));
const policy = {
  franchiseFeeCents: null,
  feePerRoomCents: null,
  franchiseShare: null,
  minRooms: null,
};
const brands = [
  {
    ...policy,
    name: "B",
    tier: "upscale" as const,
    effect: Math.log(1.5),
    spread: 0.15,
    pricedHotels: 9,
    nearestKm: null,
    nearestName: null,
  },
];
const forecastOf = (tier = {}, rest = {}) =>
  forecastWith({ rest: { weight: 0.5, mean: 0 }, ...tier }, { hotels, brands, ...rest });

const outlookOf = (rivals: SurveyedRival[] = [], forecast = forecastOf(), choice = {}) =>
  outlookFor(
    forecast,
    { tier: "midscale", newRooms: 0, ...choice },
    surveySchema.parse({ rivals }),
  )!;
const seen = (priceCents: number, date = TUESDAY) => [{ date, priceCents, roomsTaken: null }];
const counted = (at: number, roomsTaken: number, dates: string[]) => ({
  ...rivalFrom(hotels[at]),
  visits: dates.map((date) => ({ date, priceCents: null, roomsTaken })),
});
const allFive = (roomsTaken: number, dates: string[]) =>
  hotels.map((_, at) => counted(at, roomsTaken, dates));
const newcomer = { ...rivalFrom({ ...hotels[0], ...northOfPin(1), name: "New" }), added: true };

describe("a stored forecast", () => {
  test("is its level × its evidence's weighted mean, within a range", () => {
    // 300 × 1.2^0.1, and √(0.2² + 0.15²) = 0.25 either side, × 1.2816.
    expect(outlookOf()).toMatchObject({
      ...{ listPriceCents: 30_552, lowCents: 22_176, highCents: 42_091, adrCents: 27_497 },
      ...{ occupancy: 0.65, sources: { adr: "assumed", occupancy: "assumed" }, moves: [] },
    });
  });

  test("gives a known brand its tier and premium, and any other an average one", () => {
    expect(outlookOf([], forecastOf(), { brand: "B" })).toMatchObject({
      tier: "upscale",
      listPriceCents: 45_828,
      steps: { levelCents: 30_000, brandCents: 15_000, locationCents: 828 },
    });
    expect(outlookOf([], forecastOf(), { brand: "?", independent: true })).toEqual(outlookOf());
  });

  test.each(["assumed", "blocks"])("dilutes an occupancy from %s by the same rule", (source) => {
    const supply = { openRooms: 800, comingRooms: 100 };
    const forecast = forecastOf({ occupancy: { value: 0.7, source, error: 0.05 } }, { supply });
    // New rooms bring 30% of their own guests: (800 + 60) ÷ 1,000.
    expect(outlookOf([], forecast, { newRooms: 100 }).occupancy).toBeCloseTo(0.7 * 0.86, 9);
  });
});

describe("a survey's prices", () => {
  const changes = {
    excluded: { ...rivalFrom(hotels[0]), excluded: true },
    corrected: { ...rivalFrom(hotels[1]), visits: seen(24_000) },
    added: { ...newcomer, visits: seen(39_000) },
  };
  // Half the reach away: 0.1 × (1 − 0.5²)³.
  const addedWeight = 0.0421875;

  test.each([
    ["excluded", 30_000],
    ["corrected", 30_000 * 1.2 ** 0.1 * 0.8 ** 0.1],
    ["added", 30_000 * (1.2 ** 0.1 * 1.3 ** addedWeight) ** (1 / (1 + addedWeight))],
  ] as const)("one hotel %s agrees with a calculation by hand", (cause, cents) => {
    const listPriceCents = Math.round(cents);
    expect(outlookOf([changes[cause]])).toMatchObject({
      listPriceCents,
      moves: [{ cause, hotels: 1, listPriceCents: listPriceCents - 30_552 }],
    });
  });

  test("the moves add up to the whole difference", () => {
    const { moves, listPriceCents } = outlookOf(Object.values(changes));
    expect(moves.map(({ cause }) => cause)).toEqual(Object.keys(changes));
    expect(moves.reduce((cents, move) => cents + move.listPriceCents, 30_552)).toBe(listPriceCents);
  });

  test("a price with a zero too many counts as leaving that hotel out", () => {
    const slip = { ...rivalFrom(hotels[0]), visits: seen(360_000) };
    expect(outlookOf([slip]).listPriceCents).toBe(30_000);
  });

  test("a weekend price is taken less the city's weekend lift", () => {
    const rival = { ...rivalFrom(hotels[1]), visits: seen(36_000, SATURDAY) };
    expect(outlookOf([rival], forecastOf({}, { weekendLift: 0.2 })).moves).toEqual([]);
  });

  test("in a later report, a rival that moved a little still counts, and one that is gone doesn't", () => {
    const moved = hotels.map((hotel) => ({ ...hotel, lng: hotel.lng + 0.001 }));
    const movesIn = (now: Forecast["hotels"]) =>
      outlookOf([changes.corrected], forecastOf({}, { hotels: now })).moves;
    expect(movesIn(moved)).toEqual(movesIn(hotels));
    expect(movesIn([hotels[0]])).toEqual([]);
  });
});

describe("a survey's counts", () => {
  test("one night moves occupancy little, and ten hotel-nights much more", () => {
    // The assumption weighs 1 ÷ 0.12² = 69.4; a hotel 1 ÷ (0.1² + 0.3² ÷ nights): 10, or 18.2 with two.
    const [one, ten] = [
      outlookOf([counted(0, 90, [TUESDAY])]),
      outlookOf(allFive(90, [TUESDAY, WEDNESDAY])),
    ];
    expect(one.occupancy).toBeCloseTo(0.65 + (0.25 * 10) / 79.44, 4);
    expect(ten.occupancy).toBeCloseTo(0.65 + (0.25 * 90.91) / 160.35, 4);
    expect(ten.moves[0].occupancy).toBeGreaterThan(4 * one.moves[0].occupancy);
    expect([one.sources.occupancy, ten.sources.occupancy]).toEqual(["assumed", "surveyed"]);
    expect(ten.revparSpread).toBeLessThan(one.revparSpread);
  });

  const aWeek = ["2027-01-04", TUESDAY, WEDNESDAY, "2027-01-07", FRIDAY];
  test.each([
    ["only weekends", allFive(90, [FRIDAY, SATURDAY])],
    ["only two hotels", [counted(0, 90, aWeek), counted(1, 90, aWeek)]],
    [
      "a hotel that is no rival",
      allFive(90, [TUESDAY, FRIDAY]).map((rival, at) => ({ ...rival, excluded: at === 0 })),
    ],
  ])("ten hotel-nights with %s leave it assumed", (_, rivals) => {
    expect(outlookOf(rivals).sources.occupancy).toBe("assumed");
  });

  test("a night is read against its month and its day of the week", () => {
    const calendar = { seasons: [0.8, ...Array(11).fill(1)], weekendLift: 0.35 };
    const yearFrom = (date: string) =>
      outlookOf([counted(0, 54, [date])], forecastOf({}, calendar)).counts.occupancy;
    // The week's mean is 1 + 0.35 × 2 ÷ 7 = 1.1 weekdays.
    expect(yearFrom(TUESDAY)).toBeCloseTo((0.54 / 0.8) * 1.1, 9);
    expect(yearFrom(SATURDAY)).toBeCloseTo(0.55, 9);
  });

  test("more rooms taken than a hotel has are refused at that field", () => {
    const { error } = surveySchema.safeParse({ rivals: [counted(0, 101, [TUESDAY])] });
    expect(error?.issues.map(({ path }) => path.join("."))).toEqual([
      "rivals.0.visits.0.roomsTaken",
    ]);
  });
});

test("a survey is sent to the tier's own hotels nearby before others that weigh more", () => {
  const [hostel, own, far] = [
    { ...hotels[0], tier: "economy" as const, weights: byTier(() => 0.3) },
    hotels[1],
    { ...hotels[2], km: 12 },
  ];
  const forecast = forecastOf({}, { hotels: [hostel, own, far] });
  expect(mainRivals(forecast, "midscale", 1)).toEqual([own]);
  expect(mainRivals(forecast, "midscale", 2)).toEqual([hostel, own]);
});
