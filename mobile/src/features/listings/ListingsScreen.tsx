import { MAX_SEARCH_LENGTH } from "@hotel-invest/common/listings";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button, EmptyState, Screen, useDebounced } from "@/components/ui";
import { useStrings } from "@/i18n";
import { FilterBar, NO_CRITERIA } from "./FilterBar";
import { ListingList } from "./ListingList";
import { ListingMap } from "./ListingMap";
import { listingStrings } from "./listings.strings";
import { PublishButton, usePublishAction } from "./PublishButton";

export function ListingsScreen(): ReactElement {
  const strings = useStrings(listingStrings);
  const publish = usePublishAction();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [onMap, setOnMap] = useState(false);
  const q = [...useDebounced(criteria.text).trim()].slice(0, MAX_SEARCH_LENGTH).join("");
  const filter = {
    q: q || undefined,
    type: criteria.type,
    city: criteria.city,
    ...criteria.ranges,
  };

  const empty = Object.values(filter).some((value) => value !== undefined) ? (
    <EmptyState
      icon="search-outline"
      title={strings.noMatch}
      message={strings.noMatchHint}
      action={{ label: strings.clear, onPress: () => setCriteria(NO_CRITERIA) }}
    />
  ) : (
    <EmptyState
      icon="business-outline"
      title={strings.none}
      message={strings.free}
      action={publish}
    />
  );

  return (
    <Screen tab title={strings.title} scroll={false} actions={<PublishButton />}>
      <FilterBar criteria={criteria} onChange={setCriteria} />
      <View className="flex-1">
        {onMap ? (
          <ListingMap key={filter.city} filter={filter} />
        ) : (
          <ListingList filter={filter} empty={empty} />
        )}
      </View>
      <Button
        label={onMap ? strings.list : strings.map}
        icon={onMap ? "list-outline" : "map-outline"}
        size="small"
        className="absolute bottom-5 self-center rounded-full px-5 shadow-md"
        onPress={() => setOnMap(!onMap)}
      />
    </Screen>
  );
}
