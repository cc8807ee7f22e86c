/** One valid input of each kind. */
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { ASSETS_DIR } from "../../../paths.ts";
import { inDays } from "../../../test/content.ts";
import { blankImage } from "../../../test/listings.ts";
import { PEOPLES_SQUARE } from "../../../test/market.ts";
import { SHANGHAI } from "./market.ts";

export const PHOTO = await blankImage(60, 40).jpeg().toBuffer();
export const VIDEO = readFileSync(join(ASSETS_DIR, "sample-lesson.mp4"));
export const COMPANIES_CSV = Buffer.from("name,lat,lng,staff\n丁,31.23,121.47,40\n");
export const IMPORT_OPTIONS = { table: "companies", datum: "gcj02", source: "test" };

export const ARTICLE = { title: "Rents in spring", body: "They fell." };
export const BRAND = {
  tier: "midscale",
  segment: "商务",
  rank: 1,
  franchiseFeeCents: 200_000_00,
  feePerRoomCents: 3000_00,
  minRooms: 60,
};
export const COURSE = { title: "Choosing a site", stage: "invest" };
export const LESSON = { title: "The circle", seconds: 300 };
export const EVENT = {
  title: "Rent talks",
  city: SHANGHAI,
  venue: "Hall 3",
  startsAt: inDays(7),
  capacity: 10,
};
export const OPS_ENTRY = {
  ...PEOPLES_SQUARE,
  hotelName: "外滩店",
  rooms: 100,
  tier: "midscale",
  month: "2026-06",
  revenueCents: 900_000_00,
  costLines: { rent: 300_000_00 },
};
export const ROI_INPUTS = {
  rooms: 100,
  adrCents: 300_00,
  occupancy: 0.8,
  otherIncomeCents: 0,
  rentCents: 500_000_00,
  franchiseCents: 0,
  staffCents: 0,
  energyCents: 0,
  otherCostCents: 0,
  upfrontCents: 10_000_000_00,
};
