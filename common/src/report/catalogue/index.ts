/** Every indicator of a report, declared once. The app, exports and manual are driven from here. */
import type { Wording } from "../../wording.ts";
import { competition } from "./competition.ts";
import { crowd } from "./crowd.ts";
import { demand } from "./demand.ts";
import { guests } from "./guests.ts";
import type { Indicator, Level } from "./indicator.ts";
import { investment } from "./investment.ts";
import { performance } from "./performance.ts";
import { pipeline } from "./pipeline.ts";
import { price } from "./price.ts";
import { supply } from "./supply.ts";
import { trend } from "./trend.ts";

export type { Indicator } from "./indicator.ts";

const declared = {
  ...supply,
  ...pipeline,
  ...competition,
  ...price,
  ...performance,
  ...trend,
  ...guests,
  ...crowd,
  ...demand,
  ...investment,
};

export type IndicatorId = keyof typeof declared;
type IdAt<Of extends Level> = {
  [Id in IndicatorId]: (typeof declared)[Id] extends Indicator<Of> ? Id : never;
}[IndicatorId];
export type AreaIndicatorId = IdAt<"area">;
export type TierIndicatorId = IdAt<"tier">;
export type PlanIndicatorId = IdAt<"plan">;

export const INDICATORS: Record<IndicatorId, Indicator> = declared;
export const INDICATOR_IDS = Object.keys(declared) as IndicatorId[];

const idsAt = <Of extends Level>(level: Of): IdAt<Of>[] =>
  INDICATOR_IDS.filter((id) => INDICATORS[id].level === level) as IdAt<Of>[];
export const AREA_INDICATOR_IDS = idsAt("area");
export const TIER_INDICATOR_IDS = idsAt("tier");

export interface IndicatorGroup {
  name: Wording;
  ids: IndicatorId[];
}

const group = (en: string, zh: string, indicators: object): IndicatorGroup => ({
  name: { en, zh },
  ids: Object.keys(indicators) as IndicatorId[],
});

export const INDICATOR_GROUPS: IndicatorGroup[] = [
  group("Supply", "供给", supply),
  group("Pipeline and ageing", "新增与老化", pipeline),
  group("Competition", "竞争", competition),
  group("Price", "价格", price),
  group("Performance", "经营表现", performance),
  group("Trend and seasonality", "趋势与季节", trend),
  group("Guests", "客源", guests),
  group("Crowd", "人群", crowd),
  group("Demand generators", "需求来源", demand),
  group("Investment", "投资测算", investment),
];
