import { distanceKm } from "@hotel-invest/common";
import { afterAll, beforeAll, expect, test } from "vitest";
import { cityMarkets, hotels, marketState, places } from "../../market/market.table.ts";
import { startTestServer } from "../../test/server.ts";

const HANGZHOU = { cityCode: "330100", districtCode: "330102", lat: 30.291, lng: 120.213 };
const SHANGHAI = { cityCode: "310000", districtCode: "310101", lat: 31.24, lng: 121.49 };
const SUZHOU = { cityCode: "320500", districtCode: "320508", lat: 31.31, lng: 120.63 };

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.db.insert(hotels).values([
    { ...HANGZHOU, name: "杭州东站示例酒店", lat: 30.28 },
    { ...HANGZHOU, name: "示例酒店（黄龙体育中心店）" },
    { ...HANGZHOU, name: "示例宾馆", address: "杭州市上城区天城路1号" },
    { ...SUZHOU, name: "苏州工业园区示例酒店" },
  ]);
  await server.db.insert(places).values([
    { ...HANGZHOU, name: "火车东站", kind: "metro" },
    { ...HANGZHOU, name: "杭州西站", kind: "rail" },
    { ...SUZHOU, name: "苏州火车站", kind: "metro" },
    { ...SHANGHAI, name: "外滩", kind: "landmark" },
    { ...SHANGHAI, name: "香港广场", kind: "mall" },
  ]);
  await server.db.insert(cityMarkets).values(
    [HANGZHOU, SHANGHAI, SUZHOU].map(({ cityCode }) => ({
      cityCode,
      version: 1,
      openHotels: 20,
      sources: [],
    })),
  );
  await server.db.insert(marketState).values({ version: 1, sample: false });
});
afterAll(() => server.stop());

const search = async (address) => (await server.guest.post("/geo/geocode", { address })).body;

// One spot, in GCJ-02, WGS-84 and BD-09.
const SPOT = { lat: 31.2397, lng: 121.4997 };
const [WGS84, BD09] = ["31.24177,121.49534", "31.24540,121.50627"];

test.each([
  "https://uri.amap.com/marker?position=121.4997,31.2397&name=%E4%B8%9C%E6%96%B9",
  "https://uri.amap.com/marker?position=121.4997%2C31.2397&name=GPS%E5%A4%A7%E5%8E%A6%",
  "https://uri.amap.com/marker?position=121.49534,31.24177&coordinate=wgs84",
  "https://www.amap.com/regeo?lng=121.4997&lat=31.2397",
  "看下这个 https://apis.map.qq.com/uri/v1/marker?marker=coord:31.2397,121.4997;title:东方;addr:浦东，租金2.2元",
  "https://map.qq.com/?type=marker&pointx=121.4997&pointy=31.2397",
  `http://api.map.baidu.com/marker?location=${BD09}&title=x&output=html`,
  `http://api.map.baidu.com/marker?location=${WGS84}&coord_type=wgs84`,
  "http://api.map.baidu.com/marker?location=31.2397,121.4997&coord_type=gcj02",
  "https://map.baidu.com/poi/x/@13526163,3642294,19z",
  `geo:${WGS84}`,
  `geo:0,0?q=${WGS84}(Tower)`,
  `GPS ${WGS84}`,
  `31°14'23"N 121°29'59"E`,
  "北纬31度14分23秒，东经121度29分59秒",
  "N31°14′23″ E121°29′59″",
  "31°14.382'N, 121°29.982'E",
  "经度:121.4997 纬度:31.2397",
  "纬度：３１.２３９７，经度：１２１.４９９７",
  "物业坐标 121.4997,31.2397，面积4500平",
])("finds the point in %s", async (text) => {
  const { items } = await search(text);
  expect(items).toMatchObject([{ precision: "place", cityCode: "310000" }]);
  expect(distanceKm(items[0], SPOT)).toBeLessThan(0.02);
});

test("a link's point has the link's name", async () => {
  const { items } = await search(
    "https://uri.amap.com/marker?position=121.4997,31.2397&name=东方明珠",
  );
  expect(items[0].name).toBe("东方明珠");
});

test.each([
  ["位置：杭州市上城区天城路1号，建筑面积4500平，租金2.2元", "示例宾馆", "place"],
  ["【地址】杭州市上城区天城路1号 4500平 租金2.20, 2.35", "示例宾馆", "place"],
  ["王总您好，有个独栋在杭州市上城区天城路9号，90间，电话13800138000", "上城区", "district"],
  ["独栋出租\n苏州市姑苏区某某路8号\n面积3000平", "姑苏区", "district"],
  ["廣東省東莞市虎門鎮", "虎门", "town"],
  ["上海市靜安區", "静安区", "district"],
  ["乾县", "乾县", "district"],
  ["The Bund", "外滩", "place"],
  ["the bund, Shanghai", "外滩", "place"],
  ["雄安新区", "保定市 雄安新区", "district"],
  ["重庆市两江新区某某路1号", "重庆市 两江新区", "district"],
  ["苏州工业园区", "苏州市 苏州工业园区", "district"],
  ["莱芜市", "济南市 莱芜区", "district"],
  ["襄樊", "襄阳市", "city"],
  ["上海市闸北区某某路1号", "静安区", "district"],
  ["吴江市", "苏州市 吴江区", "district"],
  ["杭州东站", "火车东站", "place"],
  ["杭州东高铁站", "火车东站", "place"],
  ["杭州火车西站", "杭州西站", "place"],
  ["苏州站", "苏州火车站", "place"],
  ["香港广场", "香港广场", "place"],
  ["黄龙体育中心", "黄龙体育中心店", "town"],
  ["示例酒店黄龙", "黄龙体育中心店", "place"],
])("%s is %s", async (text, label, precision) => {
  const { items } = await search(text);
  expect(items[0]).toMatchObject({ label: expect.stringContaining(label), precision });
});

test.each([
  "香港",
  "澳門",
  "Central, Hong Kong",
  "台北市信义区",
  "30.5,124.5",
  "geo:48.8584,2.2945",
])("%s is not covered", async (text) => {
  expect(await search(text)).toMatchObject({
    items: [],
    notice: { code: "area_not_covered", message: "Area not covered yet" },
  });
});

test("a short link says what to send instead, unless an address comes with it", async () => {
  for (const link of ["https://surl.amap.com/1a2B3c", "https://j.map.baidu.com/ab/CdE"]) {
    expect(await search(link)).toMatchObject({ items: [], notice: { code: "short_link" } });
    const { items, notice } = await search(`上海外滩 ${link}`);
    expect([items[0].name, notice]).toEqual(["外滩", undefined]);
  }
});
