import { boundsAround, distanceKm, formatNumber, type Bounds } from "@hotel-invest/common";
import type { ListingCluster, ListingFilter } from "@hotel-invest/common/listings";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { CHINA, MapView } from "@/components/map";
import { EmptyState, Sheet, Text, useErrorMessage } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useCities } from "@/redux/cities.api";
import { ListingList } from "./ListingList";
import { useListingClustersQuery } from "./listings.api";
import { listingStrings } from "./listings.strings";

const CITY_VIEW_KM = 20;
const CLEAR_OF_PILLS = { top: 56, bottom: 72 };

/** Zooming in helps only if a cluster is large and its pins would come apart. */
const isWorthZooming = ({ count, bounds }: ListingCluster): boolean =>
  count > 3 &&
  distanceKm({ lat: bounds.south, lng: bounds.west }, { lat: bounds.north, lng: bounds.east }) >
    0.2;

const clamp = (degrees: number, limit: number): number =>
  Math.max(-limit, Math.min(limit, degrees));

/** A map that is zoomed far out reports a view beyond the edges of the world. */
const onEarth = ({ south, north, west, east }: Bounds): Bounds => ({
  south: clamp(south, 90),
  north: clamp(north, 90),
  west: clamp(west, 180),
  east: clamp(east, 180),
});

/** Give it the filter's city as its `key`, so that it starts afresh there. */
export function ListingMap({ filter }: { filter: ListingFilter }): ReactElement {
  const strings = useStrings(listingStrings);
  const errorMessage = useErrorMessage();
  const city = useCities().data?.find(({ code }) => code === filter.city);
  const [zoomedTo, setZoomedTo] = useState<Bounds & { visit: number }>();
  const [view, setView] = useState<Bounds>();
  const [opened, setOpened] = useState<ListingCluster>();
  const { data: clusters, error } = useListingClustersQuery(
    view ? { ...filter, ...view } : skipToken,
  );
  const markers = useMemo(
    () =>
      clusters?.map(({ lat, lng, count }, index) => ({
        id: String(index),
        lat,
        lng,
        text: String(count),
        shape: "count" as const,
      })),
    [clusters],
  );

  function press(id: string): void {
    const cluster = clusters?.[Number(id)];
    if (!cluster || !isWorthZooming(cluster)) setOpened(cluster);
    else setZoomedTo({ ...cluster.bounds, visit: (zoomedTo?.visit ?? 0) + 1 });
  }

  const total = clusters?.reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      <MapView
        label={strings.map}
        className="flex-1"
        focus={zoomedTo ?? (city ? boundsAround(city, CITY_VIEW_KM) : CHINA)}
        inset={CLEAR_OF_PILLS}
        markers={markers}
        onPressItem={press}
        onViewport={({ bounds }) => setView(onEarth(bounds))}
      />
      {(error || total !== undefined) && (
        <View className="pointer-events-none absolute top-3 mx-4 self-center rounded-full border border-border bg-card px-3 py-1.5 shadow-md">
          <Text variant="label" role="status" tone={error ? "destructive" : "default"}>
            {error ? errorMessage(error) : strings.inView(formatNumber(total ?? 0))}
          </Text>
        </View>
      )}
      {opened && (
        <Sheet open tall title={strings.here(opened.count)} onClose={() => setOpened(undefined)}>
          <ListingList
            filter={{ ...filter, ...opened.bounds }}
            empty={<EmptyState title={strings.gone} />}
          />
        </Sheet>
      )}
    </>
  );
}
