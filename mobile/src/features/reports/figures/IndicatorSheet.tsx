import { formatNumber, TIER_NAMES } from "@hotel-invest/common";
import { INDICATORS, type IndicatorId } from "@hotel-invest/common/report";
import { figureStrings, readingText, sourceText } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Divider, SampleBadge, Sheet, Stat, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { SeriesView } from "./SeriesView";
import { useShownReport } from "./report-context";

/** All that is known of one figure: what it means, how it is made and what it rests on. */
export function IndicatorSheet({
  id,
  onClose,
}: {
  id: IndicatorId;
  onClose(): void;
}): ReactElement {
  const [site, language, strings] = [useShownReport(), useLanguage(), useStrings(figureStrings)];
  const { explanation, formula, level } = INDICATORS[id];
  const { name, value, reason, part, city, caveats, basis } = readingText(site, id, language);
  const { n } = site.appraisal.readings[id];
  const facts = [
    [strings.sampleSize, [n > 0 && formatNumber(n), ...caveats].filter(Boolean).join(" · ")],
    [strings.basis, basis],
    [strings.source, sourceText(site.report, id, language)],
    [strings.formula, formula[language]],
  ].filter(([, text]) => text);
  const title = level === "area" ? name : `${name} · ${TIER_NAMES[site.appraisal.tier][language]}`;

  return (
    <Sheet open title={title} onClose={onClose}>
      <Text>{explanation[language]}</Text>
      {part === null ? (
        <View className="flex-row gap-4">
          <Stat
            label={site.report.radiusKm === null ? strings.wholeCity : strings.here}
            value={value}
            note={reason ?? undefined}
            className="flex-1"
          />
          {city && <Stat label={strings.city} value={city} className="flex-1" />}
        </View>
      ) : (
        <SeriesView id={id} />
      )}
      <Divider />
      <View className="gap-2">
        {facts.map(([label, text]) => (
          <View key={label} className="flex-row gap-3">
            <Text variant="caption" className="w-20">
              {label}
            </Text>
            <Text variant="caption" tone="default" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
      {site.report.sample && <SampleBadge />}
    </Sheet>
  );
}
