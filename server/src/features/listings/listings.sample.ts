/** Fictional listings around the centres of large cities, all from one fictional seller. */
import { randomUUID } from "node:crypto";
import { boundsAround } from "@hotel-invest/common";
import type { Forecaster } from "../../forecast/forecaster.ts";
import { forecasterOf } from "../../forecast/load-forecast.ts";
import type { City } from "../../geo/geography.ts";
import type { Services } from "../../http/services.ts";
import { sampleUser } from "../accounts/accounts.sample.ts";
import { storePhoto } from "../uploads/uploads.service.ts";
import { publicUploads } from "../uploads/uploads.table.ts";
import { askingTerms, roundTo } from "./asking-terms.sample.ts";
import { listingContent, type ListingFacts } from "./listing-content.ts";
import { listings } from "./listings.table.ts";
import { hotelPictures } from "./pictures.sample.ts";

/** A city's code, and how many listings it gets. */
const MARKETS: [code: string, count: number][] = [
  ["310000", 12],
  ["510100", 12],
  ["110000", 8],
  ["440100", 8],
  ["440300", 8],
  ["330100", 6],
  ["320100", 4],
  ["420100", 4],
  ["610100", 4],
  ["500000", 4],
  ["430100", 4],
];

const SETTINGS = ["地铁口", "商圈内", "临街独栋", "写字楼旁", "老城区", "医院附近", "步行街旁"];
const STYLES = ["精品酒店", "商务酒店", "连锁酒店", "公寓式酒店", "设计酒店"];
const STREETS = ["示例路", "样板街", "演示大道"];
const GOLDEN_ANGLE = 2.39996;
const HOUR_MS = 3_600_000;

/** `turn` counts within the city: pins spiral outwards, the first eight within 2.5 km. */
function invent(city: City, forecaster: Forecaster, turn: number, serial: number): ListingFacts {
  const { north, east } = boundsAround(city.centre, 0.5 + turn * 0.28);
  const rooms = 42 + ((serial * 37) % 110);
  const areaSqm = roundTo(rooms * (36 + (serial % 9)), 10);
  const setting = SETTINGS[serial % SETTINGS.length];
  const building = {
    address: `${STREETS[serial % STREETS.length]} ${18 + serial * 7} 号`,
    lat: city.centre.lat + (north - city.centre.lat) * Math.sin(turn * GOLDEN_ANGLE),
    lng: city.centre.lng + (east - city.centre.lng) * Math.cos(turn * GOLDEN_ANGLE),
    rooms,
    areaSqm,
  };
  const yearsSinceRefit = 3 + (serial % 4);
  const { monthlyRentCents, priceCents } = askingTerms(
    forecaster,
    { ...building, cityCode: city.code, yearsSinceRefit: turn % 2 === 0 ? yearsSinceRefit : null },
    serial,
  );
  const site = { ...building, monthlyRentCents, priceCents };
  return turn % 2 === 0
    ? {
        ...site,
        type: "transfer",
        title: `${setting} ${rooms} 间${STYLES[serial % STYLES.length]}整体转让`,
        leaseRemainingMonths: 60 + (serial % 6) * 12,
        description: `正常营业中，证照齐全，含全部家具设备。${yearsSinceRefit} 年前装修，可约时间看店并查看经营流水。\n此项目为虚构的示例。`,
      }
    : {
        ...site,
        type: "lease",
        title: `${setting} ${areaSqm} ㎡物业招租，可做酒店`,
        leaseRemainingMonths: 120 + (serial % 3) * 30,
        description: `商业用途，独立大堂和电梯，可规划约 ${rooms} 间客房，免租装修期 ${4 + (serial % 3)} 个月。\n此项目为虚构的示例。`,
      };
}

export async function loadSampleListings(services: Services): Promise<void> {
  const { db } = services;
  const view = await services.market.view();
  const { geography } = view;
  const ownerId = await sampleUser(db, "owner", "陈先生", "owner");
  const store = async (picture: Buffer): Promise<string> =>
    (await storePhoto(services, ownerId, picture)).id;
  const albums = await Promise.all(
    (await hotelPictures()).map((pictures) => Promise.all(pictures.map(store))),
  );

  const byCity = MARKETS.map(async ([code, count], rank) => {
    const city = geography.city(code);
    if (!city) return [];
    const forecaster = await forecasterOf(db, view, code, boundsAround(city.centre, 0));
    return Array.from({ length: count }, (_, turn) => ({ city, forecaster, turn, rank }));
  });
  const rows = (await Promise.all(byCity))
    .flat()
    // Cities and types alternate, as they would in a real feed.
    .sort((a, b) => a.turn + a.rank / 2 - (b.turn + b.rank / 2))
    .map(({ city, forecaster, turn }, serial) => {
      const updatedAt = new Date(Date.now() - (1 + serial * 5) * HOUR_MS).toISOString();
      return {
        ...listingContent(geography, invent(city, forecaster, turn, serial), "pending"),
        id: randomUUID(),
        ownerId,
        status: "live" as const,
        sample: true,
        photoIds: albums[serial % albums.length],
        createdAt: updatedAt,
        updatedAt,
      };
    });
  await db.insert(listings).values(rows);
  await db
    .insert(publicUploads)
    .values(
      rows.flatMap(({ id, photoIds }) => photoIds.map((uploadId) => ({ uploadId, itemId: id }))),
    );
}
