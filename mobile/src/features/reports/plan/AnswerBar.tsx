import { verdictText } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { cn, Text } from "@/components/ui";
import { useLanguage } from "@/i18n";
import { Amount } from "../figures/Figure";
import { useShownReport } from "../figures/report-context";
import { Cautions } from "./Cautions";
import { VERDICT_LOOKS } from "./verdict-look";

/** Stays above the form, so that the answer moves in sight of whoever is typing. */
export function AnswerBar(): ReactElement {
  const { appraisal } = useShownReport();
  const { title, tone, reason, basis, chance, limit } = verdictText(appraisal, useLanguage());
  const { ground } = VERDICT_LOOKS[appraisal.answer.verdict];
  return (
    <View className={cn("px-4 py-2", ground)} aria-live="polite">
      <View className="min-h-12 flex-row items-center gap-3">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text
              variant={chance ? "title" : "heading"}
              tone={chance ? tone : "default"}
              testID="plan-verdict"
            >
              {title}
            </Text>
            {chance && basis && <Text variant="caption">{basis}</Text>}
          </View>
          <Text variant="caption">{chance ? `${chance.label} ${chance.value}` : reason}</Text>
        </View>
        {limit && (
          <View className="items-end">
            <Amount text={limit.value ?? "—"} variant="title" testID="plan-walk-away-rent" />
            <Text variant="caption">{limit.value ? limit.label : limit.note}</Text>
          </View>
        )}
      </View>
      <Cautions />
    </View>
  );
}
