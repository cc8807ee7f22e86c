import {
  LISTING_TYPE_NAMES,
  LISTING_TYPES,
  type ListingRanges,
  type ListingType,
} from "@hotel-invest/common/listings";
import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Chip, CityPicker, SearchField } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { listingStrings } from "./listings.strings";
import { countRanges, RangeSheet } from "./RangeSheet";

export interface Criteria {
  text: string;
  type?: ListingType;
  city?: string;
  ranges: ListingRanges;
}

export const NO_CRITERIA: Criteria = { text: "", ranges: {} };

interface FilterBarProps {
  criteria: Criteria;
  onChange(criteria: Criteria): void;
}

export function FilterBar({ criteria, onChange }: FilterBarProps): ReactElement {
  const strings = useStrings(listingStrings);
  const say = useWording();
  const [editingRanges, setEditingRanges] = useState(false);
  const change = (part: Partial<Criteria>): void => onChange({ ...criteria, ...part });
  const rangeCount = countRanges(criteria.ranges);
  return (
    <View className="gap-1 border-b border-border pb-1 pt-3">
      <SearchField
        label={strings.search}
        value={criteria.text}
        onChangeText={(text) => change({ text })}
        className="mx-4"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        <CityPicker
          variant="chip"
          anyLabel={strings.allCities}
          value={criteria.city}
          onChange={(city) => change({ city: city ?? undefined })}
        />
        {LISTING_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            aria-checked={criteria.type === type}
            label={say(LISTING_TYPE_NAMES[type])}
            selected={criteria.type === type}
            onPress={() => change({ type: criteria.type === type ? undefined : type })}
          />
        ))}
        <Chip
          label={rangeCount ? `${strings.filters} ${rangeCount}` : strings.filters}

          selected={rangeCount > 0}
          onPress={() => setEditingRanges(true)}
        />
      </ScrollView>
      {editingRanges && (
        <RangeSheet
          ranges={criteria.ranges}
          onDone={(ranges) => {
            setEditingRanges(false);
            change({ ranges });
          }}
        />
      )}
    </View>
  );
}
