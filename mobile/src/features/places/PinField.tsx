import type { Bounds, Point } from "@hotel-invest/common";
import { isRoughMatch, type PlaceMatch } from "@hotel-invest/common/geo";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { CHINA, MapView } from "@/components/map";
import { Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { LocateButton } from "./LocateButton";
import { PlaceSearch } from "./PlaceSearch";
import { placeStrings } from "./places.strings";
import type { Position } from "./position";
import { useLocate } from "./useLocate";
import { usePinFocus } from "./usePinFocus";

interface PinFieldProps {
  value: Point | null;
  /** `match` is given if the point came from a search. */
  onChange(point: Point, match?: PlaceMatch): void;
  /** What the map shows while there is no pin. */
  focus?: Bounds;
  radiusKm?: number;
}

const STREET_VIEW_KM = 1.5;

/** Sets a position in a form: by search, by the device's location, or by a tap on the map. */
export function PinField({
  value,
  onChange,
  focus = CHINA,
  radiusKm,
}: PinFieldProps): ReactElement {
  const strings = useStrings(placeStrings);
  const { locate, locating, failed } = useLocate();
  const view = usePinFocus(value, radiusKm ?? STREET_VIEW_KM);
  const [isRough, setRough] = useState(false);

  function place({ lat, lng, rough = false }: Point & Partial<Position>, match?: PlaceMatch): void {
    setRough(match ? isRoughMatch(match) : rough);
    onChange({ lat, lng }, match);
  }

  function jump(point: Point, match?: PlaceMatch): void {
    view.jumpTo(point);
    place(point, match);
  }

  const warning = isRough ? strings.rough : failed && !value ? strings.noLocation : null;
  return (
    <View className="gap-2">
      <PlaceSearch near={value} onPick={(match) => jump(match, match)} />
      <View>
        <MapView
          label={strings.map}
          className="h-64 rounded-lg border border-border"
          focus={view.focus ?? focus}
          pin={value}
          radiusKm={radiusKm}
          onPressMap={(point) => {
            view.follow(point);
            place(point);
          }}
        />
        <View className="absolute bottom-3 right-3">
          <LocateButton
            locating={locating}
            onPress={() => void locate().then((point) => point && jump(point))}
          />
        </View>
      </View>
      <Text variant="caption" tone={warning ? "warning" : "muted"} role="status">
        {warning ?? (value ? strings.tapToMove : strings.tapToPlace)}
      </Text>
    </View>
  );
}
