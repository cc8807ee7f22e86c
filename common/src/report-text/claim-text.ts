import type { Language } from "../wording.ts";
import { checkClaim, seedName, type Appraisal, type ClaimedFigure } from "../lease/index.ts";
import { formatFigure, INDICATORS, REASON_NAMES, type IndicatorId } from "../report/index.ts";
import { planStrings } from "./plan.strings.ts";

export interface ClaimText {
  verdict: string;
  doubtful: boolean;
  /** A name, the seller's figure and the market's. */
  rows: [string, string, string][];
  footnote: string | null;
}

export function claimText(appraisal: Appraisal, language: Language): ClaimText | null {
  const check = checkClaim(appraisal);
  if (!check) return null;
  const strings = planStrings[language];
  const { adr, occupancy, outcomes, excess, verdict, lopsided, aboveCeiling } = check;
  const show = (id: IndicatorId, value: number | undefined): string =>
    value === undefined ? "—" : formatFigure(value, INDICATORS[id].unit, language);
  const figureRow = (id: IndicatorId, figure: ClaimedFigure | null): ClaimText["rows"] =>
    figure
      ? [[INDICATORS[id].name[language], show(id, figure.claimed), show(id, figure.market?.value)]]
      : [];

  const rows = [...figureRow("adr", adr), ...figureRow("occupancy", occupancy)];
  if (outcomes) {
    const { claimed, market } = outcomes;
    const rent = (cents: number | null): string =>
      cents === null ? REASON_NAMES.no_payback[language] : show("walk_away_rent", cents);
    const revenue = (cents: number): string => show("revenue", cents);
    rows.push(
      [
        INDICATORS.revenue.name[language],
        revenue(claimed.revenueCents),
        revenue(market.revenueCents),
      ],
      [
        INDICATORS.walk_away_rent.name[language],
        rent(claimed.walkAwayRent),
        rent(market.walkAwayRent),
      ],
    );
  }
  const sources = new Set(
    [adr, occupancy].flatMap((figure) =>
      figure?.market ? seedName(figure.market.from, appraisal)[language] : [],
    ),
  );
  const judged = strings.claimVerdicts[verdict](
    formatFigure(Math.abs(excess ?? 0), "share", language),
  );
  return {
    verdict: [judged, lopsided && strings.lopsided, aboveCeiling && strings.aboveCeiling]
      .filter(Boolean)
      .join(language === "zh" ? "" : " "),
    doubtful: check.doubtful,
    rows,
    footnote: sources.size > 0 ? strings.marketIs([...sources]) : null,
  };
}
