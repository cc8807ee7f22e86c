import { formatNumber, formatYuan } from "@hotel-invest/common";
import { formatFigure } from "@hotel-invest/common/report";
import type { RoiResult } from "@hotel-invest/common/roi";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Stat, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { roiStrings } from "./roi.strings";

/** The payback, with the three figures behind it. Dashes until there is a result. */
export function RoiFigures({ result }: { result: RoiResult | null }): ReactElement {
  const strings = useStrings(roiStrings);
  const language = useLanguage();
  const months = result?.paybackMonths ?? null;
  const payback = months === null ? strings.noPayback : strings.months(formatNumber(months, 1));
  const figures = [
    ["revenue", result && formatYuan(result.monthlyRevenueCents)],
    ["profit", result && formatYuan(result.monthlyProfitCents)],
    ["annualReturn", result && formatFigure(result.annualReturn, "share", language)],
  ] as const;
  return (
    <View className="gap-2">
      <Stat
        testID="roi-payback"
        answer={!result || months !== null}
        label={strings.payback}
        value={result && payback}
      />
      {result ? (
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1">
          {figures.map(([name, value]) => (
            <View key={name} testID={`roi-${name}`}>
              <Text variant="caption">{strings[name]}</Text>
              <Text variant="heading">{value}</Text>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="caption" className="min-h-[42px]">
          {strings.incomplete}
        </Text>
      )}
    </View>
  );
}
