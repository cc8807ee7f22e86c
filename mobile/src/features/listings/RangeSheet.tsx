import { fault } from "@hotel-invest/common";
import { listingRangesSchema, type ListingRanges } from "@hotel-invest/common/listings";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, NumberField, Sheet, useZodForm, YuanField } from "@/components/ui";
import { useStrings } from "@/i18n";
import { listingStrings } from "./listings.strings";

const RANGES = [
  { label: "price", min: "minPriceCents", max: "maxPriceCents", Input: YuanField },
  { label: "rooms", min: "minRooms", max: "maxRooms", Input: NumberField },
  { label: "area", min: "minAreaSqm", max: "maxAreaSqm", Input: NumberField },
] as const;

const orderedRangesSchema = listingRangesSchema.superRefine((ranges, context) => {
  const message = fault({ en: "Must not be below the minimum", zh: "不能低于最低值" });
  for (const { min, max } of RANGES) {
    if ((ranges[min] ?? 0) > (ranges[max] ?? Infinity)) {
      context.addIssue({ code: "custom", path: [max], message });
    }
  }
});

export const countRanges = (ranges: ListingRanges): number =>
  RANGES.filter(({ min, max }) => (ranges[min] ?? ranges[max]) !== undefined).length;

interface RangeSheetProps {
  ranges: ListingRanges;
  /** Gives the ranges to apply, which are the old ones if the user backs out. */
  onDone(ranges: ListingRanges): void;
}

export function RangeSheet({ ranges, onDone }: RangeSheetProps): ReactElement {
  const strings = useStrings(listingStrings);
  const { control, submit } = useZodForm(orderedRangesSchema, ranges);
  const extras = { price: { hint: strings.priceRange }, rooms: {}, area: { unit: strings.sqm } };
  return (
    <Sheet
      open
      title={strings.filters}
      onClose={() => onDone(ranges)}
      footer={
        <View className="flex-row gap-3">
          <Button label={strings.reset} variant="outline" onPress={() => onDone({})} />
          <Button label={strings.apply} className="flex-1" onPress={submit(onDone)} />
        </View>
      }
    >
      {RANGES.map(({ label, min, max, Input }) => (
        <View key={label} className="flex-row gap-3">
          <Input
            {...{ control, ...extras[label] }}
            name={min}
            label={strings.least[label]}
            className="flex-1"
          />
          <Input
            {...{ control, ...extras[label] }}
            name={max}
            label={strings.most[label]}
            hint={undefined}
            className="flex-1"
          />
        </View>
      ))}
    </Sheet>
  );
}
