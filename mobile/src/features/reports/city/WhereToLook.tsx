/** The top of a city report: the heat map, the best areas, listings that fit, and the districts. */
import { rankingNote, scanStrings } from "@hotel-invest/common/report-text";
import type { CityScan } from "@hotel-invest/common/scan";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton, ListGroup, Notice, Section, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useShownReport } from "../figures/report-context";
import { AreaRow, ListingRow } from "./AreaRow";
import { BudgetAndBrand } from "./BudgetAndBrand";
import { cityStrings } from "./city.strings";
import { DistrictTable } from "./DistrictTable";
import { HeatLegend, HeatMap } from "./HeatMap";
import { useCityChoice } from "./useCityChoice";

const LISTINGS_SHOWN = 5;

export function WhereToLook({ scan }: { scan: CityScan }): ReactElement {
  const [{ report }, strings, language] = [
    useShownReport(),
    useStrings(cityStrings),
    useLanguage(),
  ];
  const choice = useCityChoice(scan);
  const { tierScan, areas, brand, hidden, listings, rooms } = choice;
  const open = (selected?: string): void => router.push(ROUTES.reportMap(report.id, { selected }));
  if (!tierScan) return <Notice message={strings.unpriced} />;
  return (
    <>
      <View className="overflow-hidden rounded-lg border border-border">
        <HeatMap
          choice={choice}
          className="h-80"
          still
          onPressMap={() => open()}
          onPressItem={open}
        />
        <IconButton
          floating
          icon="expand-outline"
          label={strings.openMap}
          className="absolute right-2 top-2"
          onPress={() => open()}
        />
      </View>
      <HeatLegend {...tierScan} />
      <BudgetAndBrand choice={choice} />
      <Section title={scanStrings[language].bestAreas} hint={rankingNote(areas, language)}>
        {brand && hidden > 0 && <Notice message={strings.hidden(hidden, brand.name)} />}
        {areas.length + hidden === 0 && <Notice message={strings.noAreas} />}
        {areas.length > 0 && (
          <ListGroup>
            {areas.map(({ lat, lng }, place) => (
              <AreaRow key={`${lat} ${lng}`} choice={choice} place={place} />
            ))}
          </ListGroup>
        )}
        <Text variant="caption">{strings.basis}</Text>
      </Section>
      {listings.length > 0 && (
        <Section
          title={(rooms ? strings.fitting : strings.listings)(listings.length)}
          hint={strings.listingsHint}
          action={{ label: strings.allOnMap, onPress: () => open() }}
        >
          <ListGroup>
            {listings.slice(0, LISTINGS_SHOWN).map((listing) => (
              <ListingRow key={listing.id} listing={listing} />
            ))}
          </ListGroup>
        </Section>
      )}
      <DistrictTable {...choice} />
    </>
  );
}
