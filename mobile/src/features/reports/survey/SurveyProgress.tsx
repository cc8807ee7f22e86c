import { formatNumber, formatYuan } from "@hotel-invest/common";
import { ENOUGH_COUNTS, type Outlook } from "@hotel-invest/common/forecast";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Divider, ProgressBar, Stat, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { moveText } from "./survey-text";
import { surveyStrings } from "./survey.strings";

function Goal({
  label,
  count,
  goal,
}: {
  label: string;
  count: number;
  goal: number;
}): ReactElement {
  return (
    <View className="flex-1 gap-1">
      <Text variant="label">{count < goal ? `${count} / ${goal}` : "✓"}</Text>
      <ProgressBar label={label} value={Math.min(1, count / goal)} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** The forecast as it stands, what moved it, and what the counts still lack. */
export function SurveyProgress({ outlook }: { outlook: Outlook }): ReactElement {
  const [strings, language] = [useStrings(surveyStrings), useLanguage()];
  const { counts, moves } = outlook;
  return (
    <Card className="gap-3" testID="survey-progress">
      <Text variant="label" tone={counts.enough ? "primary" : "default"}>
        {counts.enough ? strings.enough : strings.needed}
      </Text>
      {!counts.enough && (
        <View className="flex-row gap-3">
          <Goal
            label={strings.hotelNights}
            count={counts.hotelNights}
            goal={ENOUGH_COUNTS.hotelNights}
          />
          <Goal label={strings.hotels} count={counts.hotels} goal={ENOUGH_COUNTS.hotels} />
          <Goal label={strings.weekday} count={Number(counts.hasWeekday)} goal={1} />
        </View>
      )}
      {moves.length > 0 && (
        <>
          <Divider />
          <View className="flex-row">
            <Stat
              className="flex-1"
              label={strings.listPrice}
              value={formatYuan(outlook.listPriceCents)}
            />
            <Stat
              className="flex-1"
              label={strings.occupancy}
              value={`${formatNumber(outlook.occupancy * 100)}%`}
            />
          </View>
          <View className="gap-1" aria-label={strings.moved} role="group">
            {moves.map((move) => (
              <View key={move.cause} className="flex-row flex-wrap justify-between gap-x-2">
                <Text variant="caption">{`${strings.causes[move.cause]} × ${move.hotels}`}</Text>
                <Text variant="label">{moveText(move, language)}</Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
