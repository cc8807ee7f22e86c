/** A report is sold once and read for good, so whatever reads a stored one opens it here. */
import { TIERS, type Tier } from "../tiers.ts";
import { AREA_INDICATOR_IDS, TIER_INDICATOR_IDS } from "./catalogue/index.ts";
import { upgradeRelease1Plan } from "./plan-upgrade.ts";
import { blank, type Reading } from "./reading.schema.ts";
import { REPORT_FORMAT, siteReportSchema, type SiteReport } from "./report.schema.ts";

type StoredReadings = Partial<Record<string, Reading>>;
type NullableField = {
  [Field in keyof SiteReport]-?: null extends SiteReport[Field] ? Field : never;
}[keyof SiteReport];

/** A report as any version stored it. Format 1 didn't state its format. */
export type StoredReport = Omit<SiteReport, NullableField | "format" | "indicators" | "tiers"> &
  Partial<Pick<SiteReport, NullableField | "format">> & {
    indicators: StoredReadings;
    tiers: Partial<Record<Tier, StoredReadings>>;
  };

const NULLS = Object.fromEntries(
  Object.entries(siteReportSchema.shape)
    .filter(([, schema]) => schema.safeParse(null).success)
    .map(([field]) => [field, null]),
) as Record<NullableField, null>;

function readingsOf<Id extends string>(ids: Id[], stored?: StoredReadings): Record<Id, Reading> {
  const entries = ids.map((id) => [id, stored?.[id] ?? blank("no_data")]);
  return Object.fromEntries(entries) as Record<Id, Reading>;
}

/** Gives today's layout: fields and indicators added since are blank, and retired indicators go. */
export function openReport(stored: StoredReport): SiteReport {
  const { format = 1, plan = null } = stored;
  const tiers = TIERS.map((tier) => [tier, readingsOf(TIER_INDICATOR_IDS, stored.tiers[tier])]);
  return {
    ...NULLS,
    ...stored,
    format: REPORT_FORMAT,
    plan: format === 1 ? upgradeRelease1Plan(plan) : plan,
    indicators: readingsOf(AREA_INDICATOR_IDS, stored.indicators),
    tiers: Object.fromEntries(tiers) as SiteReport["tiers"],
  };
}
