import { formatNumber, formatYuan } from "@hotel-invest/common";
import type { RoiScenario } from "@hotel-invest/common/roi";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Notice,
  PagedList,
  Screen,
  SignedInOnly,
  Text,
  useConfirmedAction,
} from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { openRoi } from "./prefill";
import { useDeleteRoiScenarioMutation, useRoiScenariosInfiniteQuery } from "./roi.api";
import { roiStrings } from "./roi.strings";
import { RoiFigures } from "./RoiFigures";

function ScenarioCard({
  id,
  name,
  inputs,
  brandFees,
  result,
  createdAt,
}: RoiScenario): ReactElement {
  const strings = useStrings(roiStrings);
  const savedAt = formatDate(createdAt, useLanguage(), "dateTime");
  const confirmed = useConfirmedAction();
  const [deleteScenario] = useDeleteRoiScenarioMutation();
  const occupancy = `${formatNumber(inputs.occupancy * 100)}%`;

  const question = { title: strings.deleteQuestion, confirmLabel: strings.delete };
  const remove = confirmed(question, () => deleteScenario(id));

  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="heading">{name || savedAt}</Text>
          <Text variant="caption">
            {strings.summary(inputs.rooms, formatYuan(inputs.adrCents), occupancy)}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          color="muted-foreground"

          className="-mr-2 -mt-2"
          {...remove}
        />
      </View>
      <RoiFigures result={result} />
      {brandFees && <Notice tone="warning" message={strings.feesOnly} />}
      <Button
        label={strings.open}
        variant="outline"
        size="small"
        onPress={() => openRoi({ ...inputs, ...brandFees, name, scenario: id })}
      />
    </Card>
  );
}

function Scenarios(): ReactElement {
  const strings = useStrings(roiStrings);
  return (
    <PagedList
      query={useRoiScenariosInfiniteQuery(undefined)}
      keyOf={({ id }) => id}
      renderItem={(scenario) => <ScenarioCard {...scenario} />}
      empty={
        <EmptyState
          icon="calculator-outline"
          title={strings.empty}
          message={strings.emptyHint}
          action={{ label: strings.openCalculator, onPress: () => openRoi({}) }}
        />
      }
    />
  );
}

export function ScenariosScreen(): ReactElement {
  const strings = useStrings(roiStrings);
  return (
    <Screen title={strings.scenarios} scroll={false}>
      <SignedInOnly message={strings.signInReason}>
        <Scenarios />
      </SignedInOnly>
    </Screen>
  );
}
