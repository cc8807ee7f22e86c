import { TIER_NAMES } from "@hotel-invest/common";
import { rivalsIn } from "@hotel-invest/common/report";
import { figureStrings, HEADLINE, PUBLIC_HEADLINE } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Notice, Section } from "@/components/ui";
import { useLanguage } from "@/i18n";
import { Figure, FigureGrid } from "../figures/Figure";
import { useShownReport } from "../figures/report-context";
import { reportStrings } from "./report.strings";

/** The tier's results against the city's. Where neither is known, its list prices lead. */
function TierResults(): ReactElement {
  const [{ report, appraisal }, language] = [useShownReport(), useLanguage()];
  const { readings, tier } = appraisal;
  const known = HEADLINE.some((id) => (readings[id].value ?? readings[id].cityValue) != null);
  if (!known && report.radiusKm !== null && rivalsIn(report, tier).length === 0)
    return <Notice message={figureStrings[language].noRivals(TIER_NAMES[tier][language])} />;
  if (!known) return <FigureGrid ids={PUBLIC_HEADLINE} others={HEADLINE} large />;
  return (
    <View className="-mr-2 flex-row">
      {HEADLINE.map((id) => (
        <Figure key={id} id={id} large />
      ))}
    </View>
  );
}

export function Headline(): ReactElement {
  const [{ tier }, language] = [useShownReport().appraisal, useLanguage()];
  return (
    <Section title={reportStrings[language].tierNearby(TIER_NAMES[tier][language])}>
      <TierResults />
    </Section>
  );
}
