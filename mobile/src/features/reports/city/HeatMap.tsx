import { boundsAround, formatNumber, type Bounds, type Point } from "@hotel-invest/common";
import { LISTING_TYPE_NAMES } from "@hotel-invest/common/listings";
import { bandOutlines, BANDS, type TierScan } from "@hotel-invest/common/scan";
import { useMemo, type ComponentProps, type ReactElement } from "react";
import { View } from "react-native";
import { MapView, SHADE_OPACITY } from "@/components/map";
import { Text } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { useColors } from "@/theme";
import { useShownReport } from "../figures/report-context";
import { cityStrings } from "./city.strings";
import type { CityChoice } from "./useCityChoice";

const AROUND_AREAS_KM = 4;
/** More would hide a small map. */
const CAPTIONS_IN_PREVIEW = 3;

function boundsOf(points: Point[]): Bounds {
  const boxes = points.map((point) => boundsAround(point, AROUND_AREAS_KM));
  const all = (side: keyof Bounds): number[] => boxes.map((box) => box[side]);
  return {
    south: Math.min(...all("south")),
    west: Math.min(...all("west")),
    north: Math.max(...all("north")),
    east: Math.max(...all("east")),
  };
}

type HeatMapProps = Partial<ComponentProps<typeof MapView>> & { choice: CityChoice };

/** An area's id is its place in the ranking, from 0, and a listing's is its own. */
export function HeatMap({ choice, ...rest }: HeatMapProps): ReactElement {
  const { scan, tierScan, areas, listings, brand } = choice;
  const [{ report }, strings, say] = [useShownReport(), useStrings(cityStrings), useWording()];
  const bands = tierScan?.bands ?? "";
  const shades = useMemo(
    () =>
      BANDS.map((band) => ({
        color: `heat-${band}` as const,
        outlines: bandOutlines(scan.grid, bands, band),
      })),
    [scan.grid, bands],
  );
  const markers = areas.map(({ lat, lng }, at) => ({
    id: `${at}`,
    lat,
    lng,
    text: `${at + 1}`,
    shape: "rank" as const,
  }));
  const captions = listings.map(({ id, lat, lng, type, band }) => {
    const text = `${say(LISTING_TYPE_NAMES[type])}${band ? ` ${band}/5` : ""}`;
    return { id, lat, lng, text };
  });
  const dots = [
    ...listings.map(({ id, lat, lng }) => ({ id, lat, lng, color: "chart-4" as const })),
    ...(brand?.hotels ?? []).map(([lat, lng], at) => ({
      id: `hotel-${at}`,
      lat,
      lng,
      color: "chart-3" as const,
    })),
  ];
  return (
    <MapView
      label={strings.map}
      focus={boundsOf(areas.length > 0 ? areas : [report])}
      captions={rest.still ? captions.slice(0, CAPTIONS_IN_PREVIEW) : captions}
      {...{ shades, markers, dots, ...rest }}
    />
  );
}

export function HeatLegend({ breaksCents }: TierScan): ReactElement {
  const [colors, strings] = [useColors(), useStrings(cityStrings)];
  return (
    <View className="gap-1" testID="heat-legend">
      <Text variant="label">{strings.legend}</Text>
      <View className="h-3 flex-row overflow-hidden rounded-full bg-map-land">
        {BANDS.map((band) => (
          <View
            key={band}
            className="flex-1"
            style={{ backgroundColor: colors[`heat-${band}`], opacity: SHADE_OPACITY }}
          />
        ))}
      </View>
      <View className="flex-row">
        <Text variant="caption" className="absolute left-0">
          {strings.less}
        </Text>
        <View className="mx-[10%] flex-1 flex-row">
          {breaksCents.map((cents, at) => (
            <View key={at} className="flex-1 items-center">
              <Text variant="caption" tone="default">
                {formatNumber(cents / 100, 2)}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" className="absolute right-0">
          {strings.more}
        </Text>
      </View>
      <Text variant="caption">
        {strings.blank} {breaksCents[0] < 0 && strings.belowZero}
      </Text>
    </View>
  );
}
