import { formatNumber } from "@hotel-invest/common";
import { hasTerms, reachAndDate, subtitleOf, titleOf } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, Icon, IconButton, SampleBadge, Text, Touchable } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useOnline } from "@/redux/hooks";
import type { SavedReport } from "../library/useReports";
import { savedStrings } from "./saved.strings";

interface ReportRowProps {
  report: SavedReport;
  /** Present while reports are being chosen to compare. */
  checked?: boolean;
  onPress(): void;
  onManage(): void;
}

export function ReportRow({ report, checked, onPress, onManage }: ReportRowProps): ReactElement {
  const [strings, language, online] = [useStrings(savedStrings), useLanguage(), useOnline()];
  const title = titleOf(report, language);
  const choosing = checked !== undefined;
  return (
    <View className="flex-row items-center pr-2">
      <Touchable
        role={choosing ? "checkbox" : "button"}
        aria-checked={checked}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4"
        onPress={onPress}
        testID="saved-report"
      >
        {choosing && (
          <Icon
            name={checked ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            color={checked ? "primary" : "muted-foreground"}
          />
        )}
        <View className="flex-1 gap-0.5">
          <Text className="font-medium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">
            {[
              report.originalName !== title && report.originalName,
              subtitleOf(report, language),
              reachAndDate(report, language),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            <Badge label={strings.hotels(formatNumber(report.hotelCount))} />
            {hasTerms(report.plan) && <Badge label={strings.hasPlan} tone="primary" />}
            {report.sample && <SampleBadge />}
            {!online && !report.stored && <Badge label={strings.notStored} tone="warning" />}
          </View>
        </View>
      </Touchable>
      {!choosing && (
        <IconButton icon="ellipsis-horizontal" label={strings.manage(title)} onPress={onManage} />
      )}
    </View>
  );
}
