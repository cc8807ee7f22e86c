import type { Page } from "@hotel-invest/common";
import type { BaseMap, City, District, PlaceMatch } from "@hotel-invest/common/geo";
import polyline from "@googlemaps/polyline-codec";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { cityMarkets, hotels, marketState, places } from "../../market/market.table.ts";
import { loadMarket } from "../../market/store/load-market.ts";
import { startTestServer, type TestServer } from "../../test/server.ts";

const PUDONG = { cityCode: "310000", districtCode: "310115", lat: 31.238, lng: 121.502 };
const JINGAN = { cityCode: "310000", districtCode: "310106", lat: 31.229, lng: 121.46 };
const CHENGDU = { cityCode: "510100", districtCode: "510105", lat: 30.657, lng: 104.06 };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await server.db.insert(hotels).values([
    { ...PUDONG, name: "陆家嘴" },
    { ...PUDONG, name: "陆家嘴江景酒店", address: "上海市浦东新区银城路8号" },
    { ...PUDONG, name: "示例（陆家嘴店）\n二号楼" },
    { ...JINGAN, name: "Ｍａｐｌｅ Inn" },
  ]);
  await server.db.insert(places).values([
    { ...PUDONG, name: "陆家嘴", kind: "metro" },
    { ...PUDONG, name: "金茂大厦", kind: "office" },
    { ...JINGAN, name: "上海虹桥站", kind: "rail" },
    { ...JINGAN, name: "南京西路", kind: "metro" },
    { ...JINGAN, name: "人民公园", kind: "scenic" },
    { ...CHENGDU, name: "人民公园", kind: "scenic" },
  ]);
  await server.db.insert(cityMarkets).values([
    { cityCode: "310000", version: 1, openHotels: 20, sources: [] },
    { cityCode: "510100", version: 1, openHotels: 19, sources: [] },
  ]);
  await server.db.insert(marketState).values({ version: 1, sample: false });
});
afterAll(() => server.stop());

const search = async (address: string, more = {}) =>
  (await server.guest.post<Page<PlaceMatch>>("/geo/geocode", { address, ...more })).body.items;
const labels = async (address: string, more = {}) =>
  (await search(address, more)).map(({ label }) => label);

describe("cities", () => {
  test("come whole, and are covered from 20 open hotels", async () => {
    const { items } = (await server.guest.get<Page<City>>("/cities")).body;
    expect(items).toHaveLength(367);
    expect(items.filter(({ covered }) => covered)).toMatchObject([
      { code: "310000", name: "上海市", nameEn: "Shanghai" },
    ]);
  });

  test("list their districts", async () => {
    const districtsOf = (code: string) =>
      server.guest.get<Page<District>>(`/cities/${code}/districts`);
    expect((await districtsOf("310000")).body.items).toContainEqual(
      expect.objectContaining({ code: "310112", name: "闵行区", nameEn: "Minhang" }),
    );
    expect((await districtsOf("441900")).body.items).toEqual([]);
    expect((await districtsOf("810000")).status).toBe(404);
  });
});

describe("place search", () => {
  test.each([
    ["上海", "上海市", "city"],
    ["xi'an", "西安市", "city"],
    ["四川省", "四川省 成都市", "city"],
    ["浦东", "上海市 浦东新区", "district"],
    ["Pudong, Shanghai", "上海市 浦东新区", "district"],
    ["中国北京市市辖区朝阳区", "北京市 朝阳区", "district"],
    ["长春朝阳区", "长春市 朝阳区", "district"],
    ["浙江省嘉兴市桐乡市乌镇", "嘉兴市 桐乡市 乌镇", "town"],
    ["东莞虎门", "东莞市 虎门", "town"],
    ["陆家嘴地铁站", "上海市 浦东新区 陆家嘴", "place"],
    ["虹桥火车站", "上海市 静安区 上海虹桥站", "place"],
    ["上海金茂大厦附近", "上海市 浦东新区 金茂大厦", "place"],
    ["121.49,31.24", "上海市 黄浦区 31.24, 121.49", "place"],
    ["31.24， 121.49", "上海市 黄浦区 31.24, 121.49", "place"],
    ["义乌国际商贸城", "金华市 义乌市", "district"],
    ["lujiazui", "上海市 浦东新区 陆家嘴", "place"],
    ["上海市上海市浦东新区陆家嘴", "上海市 浦东新区 陆家嘴", "place"],
    ["南京西路", "上海市 静安区 南京西路", "place"],
    ["maple inn", "上海市 静安区 Ｍａｐｌｅ Inn", "place"],
    ["上海 浦东 银城路８号", "上海市 浦东新区 陆家嘴江景酒店", "place"],
    ["上海市浦东新区世纪大道88号金茂大厦", "上海市 浦东新区 金茂大厦", "place"],
    ["上海市静安区南京西路1266号", "上海市 静安区 南京西路", "town"],
    ["上海市徐汇区没有这条路1号", "上海市 徐汇区", "district"],
    ["成都没有这条路1号", "成都市", "city"],
  ])("finds %s", async (address, label, precision) => {
    const [match] = await search(address);
    expect(match).toMatchObject({ label: expect.stringContaining(label), precision });
  });

  test("ranks exact names, prefixes and substrings, and a place before a hotel", async () => {
    expect((await search("陆家嘴")).map(({ name, kind }) => [name, kind])).toEqual([
      ["陆家嘴", "metro"],
      ["陆家嘴", "hotel"],
      ["陆家嘴江景酒店", "hotel"],
      ["示例（陆家嘴店）\n二号楼", "hotel"],
    ]);
  });

  test("keeps to the city that is named or given, and prefers the one on screen", async () => {
    const [shanghai, chengdu] = ["上海市 静安区 人民公园", "成都市 青羊区 人民公园"];
    expect(await labels("人民公园")).toEqual([shanghai, chengdu]);
    expect(await labels("人民公园", { near: CHENGDU })).toEqual([chengdu, shanghai]);
    expect(await labels("人民公园", { cityCode: "510100" })).toEqual([chengdu]);
    expect(await labels("上海人民公园", { cityCode: "510100" })).toEqual([shanghai]);
  });

  test.each(["zzzzqqq", "南京东路99号", "香港中环", "22.28,114.16", "%", "。。。"])(
    "finds nothing for %s",
    async (text) => {
      expect(await search(text)).toEqual([]);
    },
  );

  test("learns the new names of a city that an import changed", async () => {
    await loadMarket(server.db, { source: "test" }, (loader) =>
      loader.add("places", [{ ...CHENGDU, name: "宽窄巷子", kind: "landmark" }]),
    );
    expect(await labels("宽窄巷子")).toEqual(["成都市 青羊区 宽窄巷子"]);
    expect(await labels("金茂大厦")).toEqual(["上海市 浦东新区 金茂大厦"]);
  });

  test("answers any mix of address parts, and keeps to a city that is written in full", async () => {
    const part = fc.oneof(
      fc.constantFrom(
        "朝阳",
        "区",
        "市",
        "路",
        "上海",
        "吉林",
        "中国",
        "陆家嘴",
        "8号",
        ",",
        "xian",
        "\t",
      ),
      fc.string({ unit: "grapheme", maxLength: 3 }).filter((text) => !text.includes("\0")),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(part, { maxLength: 14 }), async (parts) => {
        const address = parts.join("");
        expect((await search(`${address}路`)).length).toBeLessThanOrEqual(10);
        const inChengdu = await search(`成都市${address.replaceAll(",", "")}`);
        expect([...new Set(inChengdu.map(({ cityCode }) => cityCode))]).toEqual(["510100"]);
      }),
      { seed: 20270106, numRuns: 80 },
    );
  });
});

describe("the base map", () => {
  const mapOf = async (query: string) =>
    (await server.guest.get<BaseMap>(`/geo/map?${query}`)).body;

  test("shows districts and stations close up", async () => {
    const { land, labels } = await mapOf("south=31.2&west=121.4&north=31.3&east=121.56");
    expect(land.length).toBeGreaterThan(5);
    expect(polyline.decode(land[0][0])[0].map(Math.round)).toEqual([31, 121]);
    expect(labels.map(({ name }) => name)).toEqual(
      expect.arrayContaining(["上海", "黄浦区", "陆家嘴"]),
    );
    expect(labels.map(({ nameEn }) => nameEn)).toEqual(
      expect.arrayContaining(["Huangpu", "Lujiazui", "Renmin Park"]),
    );
  });

  test("stays small for the whole world", async () => {
    const map = await mapOf("south=-90&west=-180&north=90&east=180");
    expect(new Set(map.labels.map(({ kind }) => kind))).toEqual(new Set(["city"]));
    expect(JSON.stringify(map).length).toBeLessThan(130_000);
  });
});
