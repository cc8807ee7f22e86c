import { formatYuan } from "@hotel-invest/common";
import { sensitivityGrid } from "@hotel-invest/common/lease";
import { formatFigure, REASON_NAMES } from "@hotel-invest/common/report";
import { cellText, planStrings, verdictStrings } from "@hotel-invest/common/report-text";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { cn, Section, Segmented, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { formStrings } from "./form.strings";

export function SensitivityGrid(): ReactElement | null {
  const [{ appraisal }, language] = [useShownReport(), useLanguage()];
  const { terms, yearlyRentCents, plan, answer } = appraisal;
  const strings = { ...useStrings(planStrings), ...useStrings(formStrings) };
  const [wantsLimit, showLimit] = useState(false);
  if (!terms || (plan.takeover && answer.verdict === "needs_terms")) return null;
  const limit = plan.takeover ? "highestPrice" : "walkAwayRent";
  const measure = wantsLimit || yearlyRentCents === null ? limit : "paybackMonth";
  const { adrsCents, rows } = sensitivityGrid(terms, yearlyRentCents);
  const adrs = adrsCents.map((cents) => formatYuan(cents));
  const options = [
    { value: false, label: strings.gridPayback },
    { value: true, label: verdictStrings[language][limit] },
  ];

  return (
    <Section
      title={strings.grid}
      hint={yearlyRentCents === null ? strings.ceilingsHint : strings.gridHint}
    >
      {yearlyRentCents !== null && (
        <Segmented
          label={strings.gridShows}
          options={options}
          value={wantsLimit}
          onChange={showLimit}
        />
      )}
      {measure === limit && (
        <Text variant="label">{plan.takeover ? strings.gridPrice : strings.gridRent}</Text>
      )}
      <View className="gap-1" testID="sensitivity-grid">
        <View className="flex-row gap-1 pl-[52px]" aria-hidden>
          {adrs.map((adr, column) => (
            <Text key={column} variant="caption" className="flex-1 text-center">
              {adr}
            </Text>
          ))}
        </View>
        {rows.map(({ occupancy, cells }) => {
          const share = formatFigure(occupancy, "share", language);
          return (
            <View key={occupancy} className="flex-row items-center gap-1">
              <Text variant="caption" className="w-12" aria-hidden>
                {share}
              </Text>
              {cells.map((cell, column) => {
                const text = cellText(cell, measure, appraisal, language);
                const spoken = cell[measure] === null ? REASON_NAMES.no_payback[language] : text;
                return (
                  <View
                    key={column}
                    accessible
                    role="img"
                    aria-label={strings.gridCell(share, adrs[column], spoken)}
                    className={cn(
                      "min-h-9 flex-1 items-center justify-center rounded-md border-2",
                      cell.onTarget ? "bg-accent" : "bg-muted",
                      cell.isPlan ? "border-foreground" : "border-transparent",
                    )}
                  >
                    <Text
                      variant="caption"
                      tone={cell.onTarget ? "primary" : "muted"}
                      className={cn(cell.onTarget && "font-semibold")}
                    >
                      {text}
                    </Text>
                  </View>
                );
              })}
            </View>
          );
        })}
      </View>
    </Section>
  );
}
