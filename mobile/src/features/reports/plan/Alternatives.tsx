import { TIER_NAMES } from "@hotel-invest/common";
import { brandAlternatives, tierAlternatives, type Alternative } from "@hotel-invest/common/lease";
import { alternativeRows, VERDICT_TONES, verdictStrings } from "@hotel-invest/common/report-text";
import { useState, type ReactElement } from "react";
import { Section, Segmented, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { answerStrings } from "./answer.strings";
import { useChooseHotel } from "./useChooseHotel";
import { WideTable, type Column } from "./WideTable";

/** Tiers, or the tier's brands, side by side for this building. A takeover is already one of them. */
export function Alternatives(): ReactElement | null {
  const [{ report, appraisal }, language, choose] = [
    useShownReport(),
    useLanguage(),
    useChooseHotel(),
  ];
  const strings = useStrings(answerStrings);
  const words = useStrings(verdictStrings);
  const [wantsBrands, showBrands] = useState(false);
  if (appraisal.plan.takeover) return null;

  const hasBrands = appraisal.market.outlook !== null;
  const byBrand = hasBrands && wantsBrands;
  const hotels = (byBrand ? brandAlternatives : tierAlternatives)(report, appraisal);
  if (hotels.length < (hasBrands ? 1 : 2)) return null;

  function columnOf(hotel: Alternative): Column {
    const { plan, tier, tooSmall, chosen, answer } = hotel;
    const unnamed = plan.independent ? words.independent : words.typicalChain;
    const judged = answer.verdict !== "needs_terms" && words.titles[answer.verdict];
    return {
      name: byBrand ? (plan.brand ?? unnamed) : TIER_NAMES[tier][language],
      remark: (
        <Text variant="caption" tone={tooSmall ? "warning" : VERDICT_TONES[answer.verdict]}>
          {tooSmall ? strings.tooSmall : judged || (chosen ? strings.current : " ")}
        </Text>
      ),
      selected: chosen,
      onPress: () => void choose(hotel),
    };
  }

  const views = [
    { value: false, label: strings.tiers },
    { value: true, label: strings.brands(TIER_NAMES[appraisal.tier][language]) },
  ];
  return (
    <Section title={strings.alternatives} hint={strings.alternativesHint}>
      {hasBrands && (
        <Segmented
          label={strings.alternatives}
          options={views}
          value={byBrand}
          onChange={showBrands}
        />
      )}
      <WideTable
        key={String(byBrand)}
        label={strings.alternatives}
        columns={hotels.map(columnOf)}
        rows={alternativeRows(hotels, language)}
        testID="alternatives"
      />
    </Section>
  );
}
