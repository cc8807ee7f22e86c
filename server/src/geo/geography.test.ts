import { boundsAround } from "@hotel-invest/common";
import { describe, expect, test } from "vitest";
import { builtInAtlas } from "./built-in-atlas.ts";
import { builtInGeography, geographyOf } from "./choose-geography.ts";
import { boundsOfAll } from "./shape.ts";

const square = (west: number, south: number, side = 0.1) => [
  [west, south],
  [west + side, south],
  [west + side, south + side],
  [west, south + side],
  [west, south],
];

describe("the built-in geography", () => {
  const geography = builtInGeography();

  test.each([
    ["the Bund", 31.2397, 121.4906, "310000", "310101"],
    ["Lujiazui, across the river", 31.2383, 121.5021, "310000", "310115"],
    ["Gulangyu, an island", 24.4447, 118.0674, "350200", "350203"],
    ["Xi'an's airport, in Xianyang", 34.4371, 108.7573, "610400", "610404"],
    ["Dongguan, which has no districts", 23.0207, 113.7518, "441900", undefined],
    ["Xiantao, governed by its province", 30.3625, 113.4542, "429004", undefined],
    ["Altay, whose counties have no outlines", 47.8447, 88.1413, "654300", undefined],
    ["Beitun, inside Altay", 47.3532, 87.8249, "659005", undefined],
  ])("locates %s", (_, lat, lng, cityCode, districtCode) => {
    const location = geography.locate({ lat, lng });
    expect([location?.city.code, location?.district?.code]).toEqual([cityCode, districtCode]);
  });

  test.each([
    ["Tokyo", 35.68, 139.76],
    ["the East China Sea", 30, 125],
    ["Taipei", 25.04, 121.51],
    ["Hong Kong", 22.3, 114.17],
    ["Hong Kong, a few steps from Shenzhen", 22.525, 114.118],
    ["Macau, a few steps from Zhuhai", 22.209, 113.552],
    ["the North Pole", 90, 0],
  ])("does not cover %s", (_, lat, lng) => {
    expect(geography.locate({ lat, lng })).toBeNull();
  });

  test("puts every centre in its own city and district", () => {
    const districts = geography.cities.flatMap((city) => city.districts);
    const strayCities = geography.cities.filter((c) => geography.locate(c.centre)?.city !== c);
    expect(geography.cities).toHaveLength(367);
    expect(strayCities.map(({ name }) => name)).toEqual(["三沙市"]);
    expect(districts.length).toBeGreaterThan(2800);
    expect(districts.filter((d) => geography.locate(d.centre)?.district !== d)).toEqual([]);
  });

  test("loses no island by reading a city's districts late", () => {
    for (const { reach, regions } of builtInAtlas().cities) {
      expect(boundsOfAll([reach, ...regions().map(({ shape }) => shape.bounds)])).toEqual(reach);
    }
  });

  test("gives each city an English name of its own", () => {
    const names = (...codes: string[]) => codes.map((code) => geography.city(code)?.nameEn);
    expect(names("350200", "610100", "230100", "222400", "320500", "341300")).toEqual([
      "Xiamen",
      "Xi'an",
      "Harbin",
      "Yanbian",
      "Suzhou",
      "Suzhou (Anhui)",
    ]);
    expect(new Set(geography.cities.map(({ nameEn }) => nameEn)).size).toBe(367);
  });

  test("measures Beijing within 1% of its published 16,410 km²", () => {
    expect(geography.city("110000")!.areaKm2 / 16_410).toBeCloseTo(1, 2);
  });

  test("counts a development zone's code for its city alone", () => {
    expect(geography.district("410171")).toBeUndefined();
    expect(geography.cityOf("410171")?.name).toBe("郑州市");
  });

  test("finds both cities of a circle on the Guangzhou–Foshan border", () => {
    const cities = geography.citiesTouching(boundsAround({ lat: 23.07, lng: 113.2 }, 3));
    expect(cities.map(({ code }) => code)).toEqual(["440100", "440600"]);
  });
});

describe("imported boundaries", () => {
  const geography = geographyOf([
    { code: "310101", name: "甲区", polygons: [[square(121, 31), square(121.02, 31.02, 0.06)]] },
    { code: "310102", name: "乙区", polygons: [[square(121.1, 31)]] },
    { code: "810001", name: "丙区", polygons: [[square(121.2, 31)]] },
  ]);
  const districtAt = (lat: number, lng: number) => geography.locate({ lat, lng })?.district?.name;

  test("replace the built-in ones", () => {
    expect(geography.cities.map(({ name }) => name)).toEqual(["上海市"]);
    expect(districtAt(31.05, 121.15)).toBe("乙区");
    expect(geography.locate({ lat: 39.9, lng: 116.4 })).toBeNull();
  });

  test("snap within 1 km, but never from a place that is not covered", () => {
    expect(districtAt(31.1089, 121.15)).toBe("乙区");
    expect(districtAt(31.1091, 121.15)).toBeUndefined();
    expect(districtAt(31.05, 121.201)).toBeUndefined();
  });

  test("keep a ring-shaped district's centre out of its hole", () => {
    const { centre } = geography.district("310101")!;
    expect(districtAt(31.05, 121.05)).toBeUndefined();
    expect(districtAt(centre.lat, centre.lng)).toBe("甲区");
  });
});
