import type { PlaceMatch } from "@hotel-invest/common/geo";
import type { ReactElement } from "react";
import { ListRow, type IconName } from "@/components/ui";
import { useStrings } from "@/i18n";
import { placeStrings } from "./places.strings";

const ICONS: Record<NonNullable<PlaceMatch["kind"]>, IconName> = {
  hotel: "bed-outline",
  metro: "subway-outline",
  rail: "train-outline",
  airport: "airplane-outline",
  dining: "restaurant-outline",
  landmark: "location-outline",
  hospital: "medkit-outline",
  university: "school-outline",
  mall: "bag-handle-outline",
  office: "business-outline",
  convention: "easel-outline",
  scenic: "leaf-outline",
};

export function MatchRow({ match, onPress }: { match: PlaceMatch; onPress(): void }): ReactElement {
  const strings = useStrings(placeStrings);
  const { name, area, kind, precision, approximate } = match;
  const notes = [
    area,
    precision !== "place" && strings.precisions[precision],
    approximate && strings.approximate,
  ];
  return (
    <ListRow
      testID="place-match"
      icon={kind ? ICONS[kind] : "map-outline"}
      title={name}
      subtitle={notes.filter(Boolean).join(" · ")}
      trailing={false}
      onPress={onPress}
    />
  );
}
