import { boundsAround, formatNumber, formatYuan, type Point } from "@hotel-invest/common";
import type { WeighedHotel } from "@hotel-invest/common/forecast";
import { formatFigure } from "@hotel-invest/common/report";
import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { MapView } from "@/components/map";
import { Badge, Button, cn, ListGroup, ListRow, Section, Text, Touchable } from "@/components/ui";
import { useLanguage } from "@/i18n";
import { evidenceStrings } from "./evidence.strings";

const SHOWN_AT_FIRST = 6;
const MAP_MARGIN = 1.25;
const LEAST_MAP_KM = 0.4;

function overLevel({ priceCents, levelCents }: WeighedHotel): string {
  const percent = Math.round((priceCents / levelCents - 1) * 100);
  return `${percent < 0 ? "" : "+"}${formatNumber(percent)}%`;
}

interface HotelRowProps {
  hotel: WeighedHotel;
  place: number;
  selected: boolean;
  onPress(): void;
}

function HotelRow({ hotel, place, selected, onPress }: HotelRowProps): ReactElement {
  const language = useLanguage();
  const strings = evidenceStrings[language];
  const standing = (hotel.brand ? strings.overLevel : strings.overPeers)(overLevel(hotel));
  return (
    <Touchable
      testID="evidence-hotel"
      className={cn("min-h-14 flex-row items-center gap-3 px-4 py-2", selected && "bg-accent")}
      onPress={onPress}
    >
      <Text variant="label" tone="primary" className="w-5 text-center">
        {place}
      </Text>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {hotel.name}
        </Text>
        <Text variant="caption">{`${formatNumber(hotel.km, 1)} km · ${standing}`}</Text>
        {hotel.change && <Badge label={strings.changes[hotel.change]} className="mt-1" />}
      </View>
      <View className="items-end">
        <Text variant="heading" tone={hotel.weight > 0 ? "default" : "muted"}>
          {formatYuan(hotel.priceCents)}
        </Text>
        <Text variant="caption">
          {strings.weight(formatFigure(hotel.weight, "share", language))}
        </Text>
      </View>
    </Touchable>
  );
}

/** `hotels` come heaviest first. A marker's number is its hotel's place in the list. */
export function EvidenceHotels({
  pin,
  hotels,
}: {
  pin: Point;
  hotels: WeighedHotel[];
}): ReactElement {
  const language = useLanguage();
  const strings = evidenceStrings[language];
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const [selectedId, select] = useState<string>();
  const shown = useMemo(() => hotels.slice(0, count), [hotels, count]);
  const markers = useMemo(
    () =>
      shown.map(({ lat, lng }, at) => ({
        id: String(at),
        lat,
        lng,
        text: String(at + 1),
        shape: "rank" as const,
      })),
    [shown],
  );
  const otherWeight = shown.reduce((left, { weight }) => left - weight, 1);
  return (
    <Section title={strings.hotels} hint={strings.hotelsHint}>
      <View className="overflow-hidden rounded-lg border border-border">
        <MapView
          {...{ pin, markers, selectedId }}
          label={strings.hotels}
          focus={boundsAround(
            pin,
            Math.max(LEAST_MAP_KM, ...shown.map(({ km }) => km * MAP_MARGIN)),
          )}
          onPressItem={select}
          className="h-64"
          still
        />
      </View>
      <ListGroup>
        {shown.map((hotel, at) => (
          <HotelRow
            key={at}
            hotel={hotel}
            place={at + 1}
            selected={selectedId === String(at)}
            onPress={() => select(String(at))}
          />
        ))}
        <ListRow
          title={strings.others}
          subtitle={strings.othersHint}
          trailing={
            <Text variant="caption">
              {strings.weight(formatFigure(otherWeight, "share", language))}
            </Text>
          }
        />
      </ListGroup>
      {shown.length < hotels.length && (
        <Button
          variant="ghost"
          size="small"
          label={strings.showAll(hotels.length)}
          onPress={() => setCount(hotels.length)}
        />
      )}
    </Section>
  );
}
