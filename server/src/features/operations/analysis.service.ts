import { parseMonth } from "@hotel-invest/common";
import type { CostCategory } from "@hotel-invest/common/market";
import {
  COMPETITOR_RADIUS_KM,
  scoreCompetitiveness,
  scoreHealth,
  type OpsAnalysis,
  type OpsEntry,
} from "@hotel-invest/common/operations";
import { blocksInCircle } from "../../evaluation/area.ts";
import type { Services } from "../../http/services.ts";
import { snapshotsAround } from "../../market/market.ts";
import { holdsPass } from "../credits/passes.service.ts";
import { costBenchmarks, tierBenchmark, wholeCity, type Competitors } from "./benchmarks.ts";
import { cityCodeAt } from "./entries.service.ts";

/** Worked out on each reading, so that it follows imports and membership. */
export async function analyse({ db, market }: Services, entry: OpsEntry): Promise<OpsAnalysis> {
  const view = await market.view();
  const city = await view.snapshot(cityCodeAt(view.geography, entry));
  const circle = { lat: entry.lat, lng: entry.lng, radiusKm: COMPETITOR_RADIUS_KM } as const;
  const snapshots = await snapshotsAround(view, circle, circle.radiusKm);
  const nearby: Competitors = { scope: "nearby", blocks: blocksInCircle(snapshots, circle) };

  const month = parseMonth(entry.month);
  const categories = Object.keys(entry.costLines) as CostCategory[];
  const costs = await costBenchmarks(db, city, nearby, { month, categories });

  // A neighbourhood's RevPAR is what site reports sell.
  const isMember = await holdsPass(db, entry.userId, "member");
  const rivals = isMember ? [nearby, wholeCity(city)] : [wholeCity(city)];
  return {
    entry,
    ...scoreHealth(entry, costs),
    ...scoreCompetitiveness(entry, tierBenchmark(rivals, { month, tier: entry.tier })),
    nearbyLocked: !isMember,
    sample: view.sample,
  };
}
