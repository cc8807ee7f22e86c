import type { Point } from "@hotel-invest/common";
import { titleOf } from "@hotel-invest/common/report-text";
import { bandAt, type CityScan } from "@hotel-invest/common/scan";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button, ListRow, Screen, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { PlanTierSwitch } from "../figures/TierSwitch";
import { AreaRow, evaluateAt, ListingRow } from "./AreaRow";
import { cityStrings } from "./city.strings";
import { HeatLegend, HeatMap } from "./HeatMap";
import { useCityChoice, type CityChoice } from "./useCityChoice";

interface Selection {
  id?: string;
  spot?: Point;
}

/** What was tapped, or else the legend. */
function Selected({ id, spot, choice }: Selection & { choice: CityChoice }): ReactElement {
  const { scan, tierScan, areas, listings } = choice;
  const strings = useStrings(cityStrings);
  const listing = listings.find((candidate) => candidate.id === id);
  if (listing) return <ListingRow listing={listing} />;
  if (Number(id) in areas) return <AreaRow choice={choice} place={Number(id)} />;
  if (spot && tierScan) {
    const band = bandAt(scan.grid, tierScan.bands, spot);
    return (
      <ListRow
        title={strings.spot}
        subtitle={band ? strings.band(band) : strings.noBand}
        trailing={
          <Button size="small" label={strings.evaluate} onPress={() => evaluateAt(spot, choice)} />
        }
      />
    );
  }
  return (
    <View className="px-4 py-3">
      {tierScan && <HeatLegend {...tierScan} />}
      <Text variant="caption">{tierScan ? strings.tapMap : strings.unpriced}</Text>
    </View>
  );
}

export function CityMap({ scan }: { scan: CityScan }): ReactElement {
  const [{ report }, strings, language] = [
    useShownReport(),
    useStrings(cityStrings),
    useLanguage(),
  ];
  const choice = useCityChoice(scan);
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const [selection, select] = useState<Selection>({ id: selected });
  const footer = (
    <View className="-mx-4 -my-3" aria-live="polite">
      <Selected {...selection} choice={choice} />
    </View>
  );
  return (
    <Screen
      title={strings.map}
      subtitle={titleOf(report, language)}
      sample={report.sample}
      footer={footer}
      scroll={false}
    >
      <View className="px-4 py-2">
        <PlanTierSwitch />
      </View>
      <HeatMap
        choice={choice}
        className="flex-1"
        selectedId={selection.id}
        pin={selection.spot}
        onPressItem={(id) => select({ id })}
        onPressMap={(spot) => select(selection.id || selection.spot ? {} : { spot })}
      />
    </Screen>
  );
}
