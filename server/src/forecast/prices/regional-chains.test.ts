import { distanceKm } from "@hotel-invest/common";
import { least, range } from "d3-array";
import { randomLcg } from "d3-random";
import { expect, test } from "vitest";
import { fitterOf } from "./price-fit.ts";
import { tabulate } from "./price-table.ts";
import { regionalEffect, regionAround } from "./regional-chains.ts";

const PIN = { lat: 23.1, lng: 113.3 };
const random = randomLcg(0.7);

function cityFrom(west, brands) {
  const hotels = range(120).map((at) => ({
    lat: 22.6 + random(),
    lng: west + random() * 0.6,
    brand: brands[at % brands.length],
    tier: "midscale",
    tierFromPrice: false,
    rooms: 100,
    price: at % 7 === 0 ? null : Math.round(200 + random() * 100) * 100,
    row: 0,
  }));
  return { hotels, names: () => [] };
}

test("one pass over two cities finds what a search of each chain does", async () => {
  const table = await tabulate([
    ["west", cityFrom(112.7, ["和", "雅", null])],
    ["east", cityFrom(113.3, ["和", "尊"])],
    ["far", cityFrom(116, ["和", "远"])],
  ]);
  const fit = await (await fitterOf(table))();
  const { effect, nearestKm, nearestRow } = regionAround(fit, PIN);
  for (const chain of ["和", "雅", "尊"].map((name) => table.chains.get(name))) {
    const nearest = least(chain.hotels.items, (hotel) => distanceKm(PIN, hotel));
    expect(effect[chain.family]).not.toBe(0);
    expect(effect[chain.family]).toBeCloseTo(regionalEffect(fit, chain, PIN), 12);
    expect(nearestRow[chain.family]).toBe(nearest.row);
    expect(nearestKm[chain.family]).toBeCloseTo(distanceKm(PIN, nearest), 6);
  }
  expect(nearestKm[table.chains.get("远").family]).toBe(Infinity);
});
