import { describe, expect, test } from "vitest";
import { undoImport } from "../market/store/undo.ts";
import { useImports } from "../test/imports.ts";

const { take, rows, server } = useImports();

const register = (names: string[], source = "名录") =>
  take(
    "hotels",
    [
      "id,name,lng,lat,rooms",
      ...names.map((name, at) => `${101 + at},${name},121.47,${31.2 + at / 200},100`),
    ],
    { source },
  );
const results = (hotels: string[], options = {}, month = "2024-01") =>
  take(
    "hotel_months",
    [
      "门店编号,门店名称,月份,可售房晚,已售房晚,客房收入",
      ...hotels.map((hotel) => `${hotel},${month},3100,2000,360000`),
    ],
    options,
  );
const withResults = async () =>
  (await rows("select name from hotel_months join hotels on id = hotel_id order by month, id")).map(
    ({ name }) => name,
  );

describe("a row of results", () => {
  test("goes to the hotel of its name, though a register gave its number to another", async () => {
    await register(["云杉酒店", "望湖宾馆", "汉庭酒店(外滩店)", "汉庭酒店(豫园店)"]);
    const chain = ["101,汉庭酒店（外滩店）", "102,汉庭 豫园店"];
    expect((await results(chain, { dryRun: true })).matches).toMatchObject([
      { firstRow: { row: 2 }, hotel: { name: "汉庭酒店(外滩店)", cityCode: "310000" } },
      { given: "汉庭 豫园店", hotel: { name: "汉庭酒店(豫园店)" } },
    ]);
    await results([...chain, "102,"]);
    expect(await withResults()).toEqual(["汉庭酒店(外滩店)", "汉庭酒店(豫园店)"]);
  });

  test("is a fault if its own source gave its id to another hotel", async () => {
    await register(["云杉酒店", "望湖宾馆"]);
    const { faults } = await results(["101,望湖宾馆", "101,云杉酒店"], { source: "名录" });
    expect(faults).toMatchObject([{ row: 2, cause: { en: expect.stringContaining("云杉酒店") } }]);
  });

  test("asks each time which of two namesakes it is, unless its id agrees with one", async () => {
    await register(["云杉酒店", "云杉酒店"]);
    const [{ choices }] = (await results([",云杉酒店"])).unknownWords;
    expect(choices).toHaveLength(2);
    const chosen = await results([",云杉酒店"], {
      source: "甲",
      words: { 云杉酒店: choices[1].zh },
    });
    expect(choices[1].zh).toBe(`#${chosen.matches[0].hotel.id} 云杉酒店`);
    expect((await results([",云杉酒店"], { source: "甲" }, "2024-03")).outcome).toBe("faulty");
    expect((await results(["101,云杉酒店"], {}, "2024-03")).outcome).toBe("taken");
  });

  test("with an unknown name asks, whatever its id, and the answer holds for that source", async () => {
    await register(["云杉酒店", "望湖宾馆"]);
    expect((await results(["101,湖滨店"])).unknownWords).toMatchObject([
      { word: "湖滨店", meaning: null, isHotel: true },
    ]);
    await results(["101,湖滨店"], { source: "甲", words: { 湖滨店: "望湖宾馆" } });
    await results(["101,湖滨店"], { source: "甲" }, "2024-03");
    await results(["101,湖滨店"], { source: "乙" }, "2024-05");
    await results(["101,湖滨店"], {}, "2024-07");
    expect(await withResults()).toEqual(["望湖宾馆", "望湖宾馆"]);
  });

  test("may have its hotel given once for the file, and a total is no hotel", async () => {
    await register(["云杉酒店"]);
    const own = ["月份,已售房晚,客房收入", "2024-03,2000,360000", "合计,2000,360000"];
    await take("hotel_months", own, { values: { hotel_name: "云杉酒店" } });
    expect(await results([",云杉酒店", ",合计"])).toMatchObject({ badRows: 0, unknownWords: [] });
    expect(await withResults()).toEqual(["云杉酒店", "云杉酒店"]);
  });
});

describe("VAT", () => {
  test.each([
    ["客房收入", 500_000],
    ["客房收入(含税)", 500_000],
    ["客房收入（不含税）", 530_000],
    ["不含税客房收入", 530_000],
    ["客房收入（元，未税）", 530_000],
    ["Room revenue (excl. VAT)", 530_000],
  ])("500,000 under %s is %d with it", async (header, yuan) => {
    await register(["云杉酒店"]);
    await take("hotel_months", [`酒店,月份,已售房晚,${header}`, "云杉酒店,2024-01,2000,500000"]);
    expect(await rows("select room_revenue from hotel_months")).toEqual([
      { room_revenue: yuan * 100 },
    ]);
  });

  test("is not guessed for a cost, or from a title", async () => {
    const costs = ["酒店,月份,营业收入,租金(不含税)", "云杉酒店,2024-01,500000,90000"];
    await expect(take("costs", costs)).rejects.toThrow("includes VAT");
    const titled = [
      "月报（不含税）",
      "酒店,月份,已售房晚,客房收入",
      "云杉酒店,2024-01,2000,500000",
    ];
    await expect(take("hotel_months", titled)).rejects.toThrow("Say so in each header");
  });
});

describe("guests", () => {
  const listed = (heading: string, words: string, options = {}, year = 2024) =>
    take(
      "guests",
      [
        `酒店,年份,${heading},间夜`,
        ...words.split(" ").map((word) => `云杉酒店,${year},${word},100`),
      ],
      options,
    );
  const nights = async () =>
    Object.fromEntries(
      (await rows("select value, sum(nights)::int from guests group by 1")).map(Object.values),
    );

  test("海南 is the province, and 吉林 is asked about", async () => {
    await register(["云杉酒店"]);
    expect((await listed("客源地", "海南 吉林")).unknownWords).toMatchObject([
      { word: "吉林", choices: [{ zh: "吉林省" }, { zh: "吉林市" }] },
    ]);
    await listed("客源地", "海南 吉林 海南州", { words: { 吉林: "吉林省" } });
    expect(await nights()).toEqual({ 460000: 100, 220000: 100, 632500: 100 });
  });

  test("everyday words are read", async () => {
    await take("hotels", ["name,lng,lat", "云杉酒店,104.07,30.66"]);
    await listed("客源地", "江苏 浙江省 本市 省内 港澳台 日本");
    await listed("客源地", "本地", {}, 2023);
    await listed(
      "渠道",
      "携程网 美团酒店 去哪儿网 同程旅行 Booking.com 协议公司 前台散客 微信小程序",
    );
    await listed("渠道", "携程");
    await listed("出行目的", "公务 观光");
    expect(await nights()).toEqual({
      ...{ 320000: 100, 330000: 100, 510100: 200, 510000: 100, overseas: 200 },
      ...{ ota: 500, corporate: 100, direct: 100, member: 100, business: 100, leisure: 100 },
    });
  });

  test("a province that is only the total of its cities is a fault", async () => {
    await register(["云杉酒店"]);
    const lines = ["江苏,300", "苏州,100", "南京,200"].map((line) => `云杉酒店,2024,${line}`);
    expect((await take("guests", ["酒店,年份,客源地,间夜", ...lines])).faults).toMatchObject([
      { value: "江苏" },
    ]);
  });

  test("each channel may have a column; an unknown one is explained once, until undone", async () => {
    await register(["云杉酒店"]);
    const file = [
      "序号,酒店名称,年份,携程间夜,美团,协议公司,小红书,散客,合计,携程占比",
      "1,云杉酒店,2024,500,300,150,50,,1000,50%",
    ];
    expect(await take("guests", file)).toMatchObject({
      outcome: "faulty",
      unknownWords: [{ word: "小红书" }],
    });
    await take("guests", file, { words: { 小红书: "OTA" } });
    expect(await nights()).toEqual({ ota: 850, corporate: 150 });
    const later = () => listed("渠道", "小红书", { dryRun: true }, 2025);
    expect(await later()).toMatchObject({
      outcome: "previewed",
      unknownWords: [{ meaning: "OTA" }],
    });
    await undoImport(server().db, {});
    expect((await later()).outcome).toBe("faulty");
  });
});
