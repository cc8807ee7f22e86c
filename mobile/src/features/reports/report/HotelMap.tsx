import { boundsAround, formatYuan, TIERS, type Tier } from "@hotel-invest/common";
import {
  formatFigure,
  rivalsIn,
  type ReportHotel,
  type SiteReport,
} from "@hotel-invest/common/report";
import {
  figureStrings,
  hotelRow,
  tierColor,
  tierCounts,
  tierName,
  titleOf,
} from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import { useMemo, useState, type ComponentProps, type ReactElement } from "react";
import { View } from "react-native";
import { MapView } from "@/components/map";
import { Chips, IconButton, Screen, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useColors } from "@/theme";
import { CityMap } from "../city/CityMap";
import { NamedLine } from "../figures/NamedRows";
import { useShownReport } from "../figures/report-context";
import { WithReport } from "../figures/WithReport";
import { reportStrings } from "./report.strings";

type SiteMapProps = Partial<ComponentProps<typeof MapView>> & {
  report: SiteReport;
  only?: Tier | null;
};

/** A chain's branch name only says where it is, which the map shows. */
function captionOf({ name, brand, adrCents }: ReportHotel): string {
  const letters = [...(brand ?? name).replace(/(.)[(（].*/, "$1")];
  const room = /^[ -~]/.test(letters[0]) ? 12 : 6;
  const shown = letters.length > room ? [...letters.slice(0, room - 1), "…"] : letters;
  return `${shown.join("")} ${adrCents === null ? "" : formatYuan(adrCents)}`.trim();
}

/** A dot's id is its hotel's place in the report. */
function SiteMap({
  report: { lat, lng, radiusKm, hotels },
  only,
  ...rest
}: SiteMapProps): ReactElement {
  const { mapTitle } = useStrings(reportStrings);
  const dots = useMemo(
    () =>
      hotels.flatMap((hotel, index) =>
        only && hotel.tier !== only
          ? []
          : [{ id: String(index), lat: hotel.lat, lng: hotel.lng, color: tierColor(hotel.tier) }],
      ),
    [hotels, only],
  );
  const circle = useMemo(() => {
    const pin = { lat, lng };
    return { pin, radiusKm: radiusKm ?? undefined, focus: boundsAround(pin, radiusKm ?? 10) };
  }, [lat, lng, radiusKm]);
  const { tier } = useShownReport().appraisal;
  const captions = rivalsIn({ hotels }, only ?? tier).map((hotel) => ({
    id: String(hotels.indexOf(hotel)),
    lat: hotel.lat,
    lng: hotel.lng,
    text: captionOf(hotel),
  }));
  return <MapView label={mapTitle} dots={dots} captions={captions} {...circle} {...rest} />;
}

function Legend({ hotels }: { hotels: ReportHotel[] }): ReactElement {
  const [colors, language] = [useColors(), useLanguage()];
  return (
    <View className="flex-row flex-wrap gap-y-1">
      {tierCounts(hotels).map(({ tier, count }) => (
        <View key={tier ?? ""} className="min-w-[25%] flex-row gap-1.5 pr-1">
          <View
            className="mt-1 h-2.5 w-2.5 rounded-full"
            style={{ backgroundColor: colors[tierColor(tier)] }}
          />
          <View>
            <Text variant="caption">{tierName(tier, language)}</Text>
            <Text variant="label">{formatFigure(count, "count", language)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function HotelMapPreview(): ReactElement {
  const [{ report }, { openMap }] = [useShownReport(), useStrings(reportStrings)];
  const open = (): void => router.push(ROUTES.reportMap(report.id));
  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-lg border border-border">
        <SiteMap report={report} className="h-72" still onPressMap={open} onPressItem={open} />
        <IconButton
          floating
          icon="expand-outline"
          label={openMap}
          className="absolute right-2 top-2"
          onPress={open}
        />
      </View>
      <Legend hotels={report.hotels} />
    </View>
  );
}

function HotelMap(): ReactElement {
  const [{ report }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(reportStrings),
  ];
  const { allTiers } = useStrings(figureStrings);
  const [only, setOnly] = useState<Tier | null>(null);
  const [selectedId, select] = useState<string>();
  const hotel = report.hotels[Number(selectedId)] as ReportHotel | undefined;
  const options = [null, ...TIERS].map((value) => ({
    value,
    label: value ? tierName(value, language) : allTiers,
  }));
  const footer = (
    <>
      <View className="-mx-4 min-h-14 justify-center" aria-live="polite">
        {hotel ? (
          <NamedLine row={hotelRow(hotel, language)} />
        ) : (
          <Text variant="caption" className="px-4">
            {strings.tapHotel}
          </Text>
        )}
      </View>
      <Legend hotels={report.hotels} />
    </>
  );
  return (
    <Screen
      title={strings.mapTitle}
      subtitle={titleOf(report, language)}
      sample={report.sample}
      footer={footer}
      scroll={false}
    >
      <View className="px-4 py-1">
        <Chips label={allTiers} options={options} value={only} onChange={setOnly} />
      </View>
      <SiteMap
        {...{ report, only, selectedId }}
        className="flex-1"
        onPressItem={select}
        onPressMap={() => select(undefined)}
      />
    </Screen>
  );
}

function ReportMap(): ReactElement {
  const { scan } = useShownReport().report;
  return scan ? <CityMap scan={scan} /> : <HotelMap />;
}

export function HotelMapScreen(): ReactElement {
  return (
    <WithReport title={useStrings(reportStrings).mapTitle}>
      <ReportMap />
    </WithReport>
  );
}
