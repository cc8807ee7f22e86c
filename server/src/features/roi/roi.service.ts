/** Saved ROI scenarios. The server works out each result itself. */
import type { Page, PageQuery } from "@hotel-invest/common";
import { calculateRoi, type NewRoiScenario, type RoiScenario } from "@hotel-invest/common/roi";
import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { foundRow } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { paginate } from "../../http/paging.ts";
import { roiScenarios } from "./roi.table.ts";

const DAILY_SCENARIOS: Limit = {
  name: "roi-scenario",
  max: 200,
  per: "day",
  wording: { en: "You can save 200 scenarios a day", zh: "每天最多保存 200 个测算方案" },
};

const own = (userId: string, id: string): SQL | undefined =>
  and(eq(roiScenarios.id, id), eq(roiScenarios.userId, userId));

/** Creates a scenario, or with an `id` replaces one. */
export async function saveScenario(
  db: Database,
  userId: string,
  scenario: NewRoiScenario,
  id?: string,
): Promise<RoiScenario> {
  await countUse(db, DAILY_SCENARIOS, userId);
  const row = { ...scenario, userId, result: calculateRoi(scenario.inputs) };
  return foundRow(
    id
      ? db.update(roiScenarios).set(row).where(own(userId, id)).returning()
      : db.insert(roiScenarios).values(row).returning(),
  );
}

export function listScenarios(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<RoiScenario>> {
  const { createdAt, id } = roiScenarios;
  return paginate(
    page,
    { createdAt, id },
    "desc",
    db.select().from(roiScenarios),
    eq(roiScenarios.userId, userId),
  );
}

export async function deleteScenario(db: Database, userId: string, id: string): Promise<void> {
  await foundRow(db.delete(roiScenarios).where(own(userId, id)).returning({ id: roiScenarios.id }));
}
