/** A seller's claim that the plan doubts, or can't check, is a risk of the deal. */
import { checkClaim, type Appraisal, type ClaimedFigure } from "../lease/index.ts";
import { formatFigure, INDICATORS } from "../report/index.ts";
import type { Language } from "../wording.ts";
import type { Finding } from "./signal.ts";

function figureText(
  id: "adr" | "occupancy",
  { claimed, market }: ClaimedFigure,
  language: Language,
): string {
  const { name, unit } = INDICATORS[id];
  const show = (value: number): string => formatFigure(value, unit, language);
  const beside = market && {
    en: ` (market ${show(market.value)})`,
    zh: `（市场为 ${show(market.value)}）`,
  };
  return `${name[language]} ${show(claimed)}${beside?.[language] ?? ""}`;
}

export function claimRisk(appraisal: Appraisal): Finding | null {
  const check = checkClaim(appraisal);
  if (!check?.doubtful && !check?.unchecked) return null;
  const figures = (language: Language): string[] =>
    (["adr", "occupancy"] as const).flatMap((id) =>
      check[id] ? figureText(id, check[id], language) : [],
    );
  return {
    id: check.adr ? "tier_adr" : "tier_occ",
    headline: check.doubtful
      ? { en: "The seller’s claim is doubtful", zh: "卖方的说法存疑" }
      : { en: "The seller’s claim is unchecked", zh: "卖方的说法未经核实" },
    evidence: {
      en: `Claimed: ${figures("en").join(", ")}. Ask for the records before you sign.`,
      zh: `卖方声称${figures("zh").join("、")}，签约前请索要经营报表。`,
    },
  };
}
