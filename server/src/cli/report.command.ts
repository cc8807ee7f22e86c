import { randomUUID } from "node:crypto";
import { Command, InvalidArgumentError, Option } from "commander";
import {
  areaCodeSchema,
  parseNumber,
  pointSchema,
  TIERS,
  type Point,
  type Tier,
} from "@hotel-invest/common";
import { appraiseReport, publicAppraisal } from "@hotel-invest/common/lease";
import {
  radiusSchema,
  type LeasePlan,
  type RadiusKm,
  type ReportScope,
  type SiteReport,
} from "@hotel-invest/common/report";
import type { Database } from "../db/database.ts";
import { makeFigures } from "../features/site-reports/figures.service.ts";
import { ApiError } from "../http/errors.ts";
import { Market, type MarketView } from "../market/market.ts";
import { Refusal } from "../refusal.ts";
import { dataDirOption, withDatabase, type StorageOptions } from "./options.ts";
import { findAddress } from "./report/find-address.ts";
import { readPlanFile } from "./report/plan-file.ts";
import { summarise } from "./report/summary.ts";

interface ReportOptions extends StorageOptions {
  at?: Point;
  address?: string;
  city?: string;
  radius: RadiusKm;
  tier?: Tier;
  plan?: LeasePlan;
  json?: boolean;
}

function parsePoint(text: string): Point {
  const [lat, lng, ...extra] = text.split(/[,，]/).map(parseNumber);
  const point = pointSchema.safeParse({ lat, lng });
  if (point.success && extra.length === 0) return point.data;
  throw new InvalidArgumentError("Give latitude first, then longitude, as in 31.2304,121.4737.");
}

function parseRadius(text: string): RadiusKm {
  const radius = radiusSchema.safeParse(Number(text));
  if (radius.success) return radius.data;
  throw new InvalidArgumentError("The radius is 2, 3, 4 or 5 km.");
}

function parseCity(text: string): string {
  if (areaCodeSchema.safeParse(text).success) return text;
  throw new InvalidArgumentError("Give a six-digit city code, such as 310000 for Shanghai.");
}

async function scopeOf(
  db: Database,
  view: MarketView,
  options: ReportOptions,
): Promise<ReportScope> {
  if (options.city) return { cityCode: options.city };
  const { lat, lng } = options.at ?? (await findAddress(db, view, options.address ?? ""));
  return { lat, lng, radiusKm: options.radius };
}

async function printReport(db: Database, options: ReportOptions): Promise<void> {
  const view = await new Market(db).view();
  if (view.cities.size === 0) {
    throw new Refusal(
      "Area not covered yet: this database has no market data. Run `import` or `demo` first.",
    );
  }
  const figures = await makeFigures(db, view, await scopeOf(db, view, options)).catch((error) => {
    throw error instanceof ApiError ? new Refusal(error.message) : error;
  });
  const report: SiteReport = {
    id: randomUUID(),
    userId: null,
    createdAt: new Date().toISOString(),
    name: null,
    saved: false,
    plan: null,
    survey: null,
    previousId: null,
    ...figures,
  };
  const { plan, tier = plan?.tier, json } = options;
  const appraised = appraiseReport({ ...report, plan: { ...plan, ...(tier && { tier }) } });
  const data = plan ? publicAppraisal(appraised.appraisal) : report;
  console.log(json ? JSON.stringify(data) : summarise(appraised));
}

export const reportCommand = new Command("report")
  .description("print a site or city report, free of charge")
  .addOption(
    new Option("--at <lat,lng>", "a pin, in GCJ-02")
      .argParser(parsePoint)
      .conflicts(["address", "city"]),
  )
  .addOption(new Option("--address <text>", "a place to search for").conflicts("city"))
  .addOption(new Option("--city <code>", "a whole city").argParser(parseCity).conflicts("radius"))
  .option("--radius <km>", "2, 3, 4 or 5", parseRadius, 3)
  .addOption(new Option("--tier <tier>", "the target tier, in place of the plan's").choices(TIERS))
  .option("--plan <file>", "a lease plan as JSON, to give a verdict on", readPlanFile)
  .option("--json", "print the SiteReport alone, or with --plan the Appraisal")
  .addOption(dataDirOption())
  .action((options: ReportOptions) => {
    if (!options.at && !options.address && !options.city) {
      throw new Refusal("Say where: --at LAT,LNG, --address TEXT or --city CODE.");
    }
    return withDatabase(options, (db) => printReport(db, options));
  });
