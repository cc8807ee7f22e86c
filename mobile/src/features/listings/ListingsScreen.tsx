import { MAX_SEARCH_LENGTH } from "@hotel-invest/common/listings";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState, Screen, useDebounced } from "@/components/ui";
import { useStrings } from "@/i18n";
import { FilterBar, NO_CRITERIA } from "./FilterBar";
import { ListingList } from "./ListingList";
import { ListingMap } from "./ListingMap";
import { listingStrings } from "./listings.strings";
import { PublishButton, usePublishAction } from "./PublishButton";
import { ViewSwitch, type ListingView } from "./ViewSwitch";

export function ListingsScreen(): ReactElement {
  const strings = useStrings(listingStrings);
  const publish = usePublishAction();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [view, setView] = useState<ListingView>("list");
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
        {view === "map" ? (
          <ListingMap key={filter.city} filter={filter} />
        ) : (
          <ListingList filter={filter} empty={empty} />
        )}
      </View>
      <ViewSwitch value={view} onChange={setView} />
    </Screen>
  );
}
