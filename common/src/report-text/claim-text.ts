import { checkClaim, originName, type Appraisal, type ClaimOutcome } from "../lease/index.ts";
import { formatFigure, INDICATORS } from "../report/index.ts";
import type { Language } from "../wording.ts";
import { limitSum, paybackText, wholePercent } from "./deal-figures.ts";
import { planStrings } from "./plan.strings.ts";
import { verdictStrings } from "./verdict.strings.ts";

export interface ClaimText {
  verdict: string;
  /** It is too good to take on trust, or could not be checked. */
  doubtful: boolean;
  /** A name, the seller's figure and the market's. */
  rows: [string, string, string][];
  footnote: string;
}

export function claimText(appraisal: Appraisal, language: Language): ClaimText | null {
  const check = checkClaim(appraisal);
  if (!check) return null;
  const [strings, words] = [planStrings[language], verdictStrings[language]];
  const { answer, plan, market } = appraisal;
  const claims = (["adr", "occupancy"] as const).flatMap((id) => {
    const figure = check[id];
    return figure
      ? { ...figure, name: INDICATORS[id].name[language], unit: INDICATORS[id].unit }
      : [];
  });

  const rows: ClaimText["rows"] = claims.map(({ name, unit, claimed, market: against }) => [
    name,
    formatFigure(claimed, unit, language),
    against ? formatFigure(against.value, unit, language) : strings.unchecked,
  ]);
  function addOutcome(name: string, show: (outcome: ClaimOutcome) => string): void {
    if (check?.outcomes)
      rows.push([name, show(check.outcomes.claimed), show(check.outcomes.market)]);
  }
  addOutcome(INDICATORS.revenue.name[language], ({ revenueCents }) =>
    formatFigure(revenueCents, "yuanPerYear", language),
  );
  if (plan.takeover && plan.rent) {
    addOutcome(words.highestPrice, ({ highestPriceCents: cents }) =>
      cents === null ? "—" : limitSum(cents, appraisal, language),
    );
  }
  if (answer.verdict !== "needs_terms")
    addOutcome(words.payback, ({ paybackMonths }) => paybackText(paybackMonths, language));

  const used = [appraisal.adr?.from, appraisal.occupancy.from];
  const isMixed =
    used.filter((from) => from === "claimed").length === 1 && !used.includes("entered");
  const sentences = [
    ...claims.map(({ name, standing, excess }) =>
      strings.claimStandings[standing](name, wholePercent(Math.abs(excess ?? 0))),
    ),
    check.aboveTogether && strings.aboveTogether,
    check.aboveCeiling && strings.aboveCeiling,
    (check.doubtful || check.unchecked) && strings.askForRecords,
    claims.length === 2 && isMixed && strings.lowerOfEach,
  ];
  const origins = [market.adr, market.occupancy].map((figure) =>
    figure ? originName(figure.from, appraisal)[language] : "—",
  );
  return {
    verdict: words.sentences(sentences.filter((sentence) => sentence !== false)),
    doubtful: check.doubtful || check.unchecked,
    rows,
    footnote: strings.marketIs(origins[0], wholePercent(market.occupancy.value), origins[1]),
  };
}
