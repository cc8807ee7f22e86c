import {
  MIN_REPORT_HOTELS,
  SECTION_NAMES,
  SECTIONS,
  type SiteCoverage,
} from "@hotel-invest/common/report";
import type { ReactElement } from "react";
import { View } from "react-native";
import { cn, Icon, Notice, SampleBadge, Text } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { evaluateStrings } from "./evaluate.strings";

export const canReport = ({ covered, hotelCount }: SiteCoverage): boolean =>
  covered && hotelCount >= MIN_REPORT_HOTELS;

function SectionTick({ name, included }: { name: string; included: boolean }): ReactElement {
  const strings = useStrings(evaluateStrings);
  return (
    <View
      accessible
      role="listitem"
      aria-label={included ? strings.included(name) : strings.missing(name)}
      className="w-1/2 flex-row items-center gap-1.5 py-0.5 pr-1"
    >
      <Icon
        name={included ? "checkmark-circle" : "close-circle-outline"}
        color={included ? "primary" : "muted-foreground"}
        size={16}
      />
      <Text
        variant="caption"
        tone={included ? "default" : "muted"}
        className={cn("shrink", !included && "line-through")}
      >
        {name}
      </Text>
    </View>
  );
}

/** What a report here will and won't contain, said before it is paid for. */
export function CoverageSummary({ coverage }: { coverage: SiteCoverage }): ReactElement {
  const strings = useStrings(evaluateStrings);
  const language = useLanguage();
  const { covered, hotelCount, asOf, sample, sections } = coverage;
  if (!covered)
    return <Notice tone="warning" title={strings.notCovered} message={strings.notCoveredHint} />;
  if (!canReport(coverage)) {
    return (
      <Notice
        tone="warning"
        title={strings.tooFew}
        message={strings.tooFewHint(MIN_REPORT_HOTELS)}
      />
    );
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" className="font-semibold">
          {coverage.hotelsComplete
            ? strings.hotels(hotelCount)
            : strings.atLeast(strings.hotels(hotelCount))}
        </Text>
        <Text variant="caption" className="grow">
          {asOf && strings.asOf(formatDate(asOf, language, "month"))}
        </Text>
        {sample && <SampleBadge />}
      </View>
      <View role="list" className="flex-row flex-wrap">
        {SECTIONS.map((section) => (
          <SectionTick
            key={section}
            name={SECTION_NAMES[section][language]}
            included={sections[section]}
          />
        ))}
      </View>
    </View>
  );
}
