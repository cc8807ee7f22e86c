/** Risks that put the whole answer in doubt, and so come before any measured one. */
import type { Appraisal } from "../lease/index.ts";
import { claimRisk } from "./claim-risk.ts";
import type { Finding } from "./signal.ts";

const RISKS: [applies: (appraisal: Appraisal) => boolean, Finding][] = [
  [
    ({ unusual }) => Object.keys(unusual).length > 0,
    {
      id: "walk_away_rent",
      headline: { en: "Your plan has an unusual figure", zh: "方案中有异常数值" },
      evidence: {
        en: "It is far from what is usual for the tier. Check the plan before you rely on this.",
        zh: "与同档酒店的常见水平相差很大，请先核对方案再参考结果。",
      },
    },
  ],
  [
    // With a rent of the user's own, the rent's signal says so.
    ({ plan, readings }) => !plan.rent && readings.walk_away_rent.reason === "no_payback",
    {
      id: "walk_away_rent",
      headline: { en: "It doesn’t pay back in time", zh: "无法按期回本" },
      evidence: {
        en: "That holds even with no rent. Try another tier, or a lower upfront cost.",
        zh: "即使免租也是如此，可尝试其他档次或降低前期投入。",
      },
    },
  ],
  [
    ({ answer }) => answer.occupancyAssumed,
    {
      id: "tier_occ",
      headline: { en: "Occupancy is a guess", zh: "出租率缺少依据" },
      evidence: {
        en: "No full year of hotel results is on file. Ask nearby hotels before you sign.",
        zh: "没有完整一年的酒店经营数据，签约前请实地了解周边酒店。",
      },
    },
  ],
  [
    ({ answer }) => answer.aboveForecast,
    {
      id: "rgi",
      headline: { en: "Your plan outruns the forecast", zh: "方案比预测乐观" },
      evidence: {
        en: "The ADR and occupancy that you typed are over 10% above it, alone or together.",
        zh: "您填写的房价和出租率，单项或合计比预测高出 10% 以上。",
      },
    },
  ],
];

export function overridingRisks(appraisal: Appraisal): Finding[] {
  const risks = RISKS.filter(([applies]) => applies(appraisal)).map(([, finding]) => finding);
  const claim = claimRisk(appraisal);
  return claim ? [...risks, claim] : risks;
}
