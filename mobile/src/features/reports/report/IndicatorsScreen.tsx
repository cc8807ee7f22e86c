import {
  INDICATOR_GROUPS,
  INDICATOR_IDS,
  INDICATORS,
  type IndicatorGroup,
  type IndicatorId,
} from "@hotel-invest/common/report";
import { figureStrings, readingText, titleOf } from "@hotel-invest/common/report-text";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState, Screen, SearchField, Text, Touchable } from "@/components/ui";
import { useLanguage, useStrings, useWording } from "@/i18n";
import { Amount } from "../figures/Figure";
import { useExplain, useShownReport } from "../figures/report-context";
import { WithReport } from "../figures/WithReport";
import { PlanTierSwitch } from "../figures/TierSwitch";
import { matches } from "../library/search";
import { reportStrings } from "./report.strings";

type Row = IndicatorId | IndicatorGroup;

/** Both languages are searched, since investors mix them: "RevPAR", "出租率". */
function rowsFor(search: string): Row[] {
  return INDICATOR_GROUPS.flatMap((group) => {
    const ids = group.ids.filter((id) => {
      const { name, explanation } = INDICATORS[id];
      return matches(search, [id, ...[name, explanation, group.name].flatMap(Object.values)]);
    });
    return ids.length > 0 ? [group, ...ids] : [];
  });
}

function IndicatorRow({ id }: { id: IndicatorId }): ReactElement {
  const [site, language, explain] = [useShownReport(), useLanguage(), useExplain()];
  const strings = useStrings(figureStrings);
  const { name, value, reason, part, city, caveats, basis } = readingText(site, id, language);
  const remarks = [site.appraisal.readings[id].basis !== "observed" && basis, ...caveats].filter(
    Boolean,
  );
  return (
    <Touchable
      className="mx-4 flex-row gap-3 border-b border-border py-3"
      onPress={() => explain(id)}
      testID={`indicator-${id}`}
    >
      <View className="flex-1">
        <Text className="font-medium">{name}</Text>
        <Text variant="caption">{INDICATORS[id].explanation[language]}</Text>
        {remarks.length > 0 && (
          <Text variant="caption" tone="warning">
            {remarks.join(" · ")}
          </Text>
        )}
      </View>
      <View className="w-[36%] items-end">
        <Amount text={value ?? "—"} variant="heading" tone={value ? "default" : "muted"} />
        <Text variant="caption" className="text-right">
          {[part, reason, city && `${strings.city} ${city}`].filter(Boolean).join("\n")}
        </Text>
      </View>
    </Touchable>
  );
}

function Indicators(): ReactElement {
  const [{ report }, language, say] = [useShownReport(), useLanguage(), useWording()];
  const strings = useStrings(reportStrings);
  const [search, setSearch] = useState("");
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen
      title={strings.allIndicators(INDICATOR_IDS.length)}
      subtitle={titleOf(report, language)}
      sample={report.sample}
      scroll={false}
    >
      <View className="gap-2 px-4 py-2">
        <SearchField label={strings.searchIndicators} value={search} onChangeText={setSearch} />
        <PlanTierSwitch />
      </View>
      <FlashList
        key={search}
        data={rowsFor(search)}
        keyExtractor={(row) => (typeof row === "string" ? row : row.name.en)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <IndicatorRow id={item} />
          ) : (
            <Text variant="heading" role="heading" className="px-4 pt-5">
              {say(item.name)}
            </Text>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={strings.noIndicator}
            message={strings.noIndicatorHint}
          />
        }
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

export function IndicatorsScreen(): ReactElement {
  return (
    <WithReport title={useStrings(reportStrings).title}>
      <Indicators />
    </WithReport>
  );
}
