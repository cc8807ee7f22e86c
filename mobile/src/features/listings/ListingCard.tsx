import { LISTING_TYPE_NAMES, type Listing } from "@hotel-invest/common/listings";
import { thumbnailUrl } from "@hotel-invest/common/uploads";
import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Card, Photo, SampleBadge, Text, Touchable } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { listingStrings } from "./listings.strings";
import { PhotoCaption } from "./PhotoCaption";
import { joinFacts, useListingText } from "./useListingText";

/** Opens the listing. Children go below it, inside the card. */
export function ListingCard({
  listing,
  children,
}: PropsWithChildren<{ listing: Listing }>): ReactElement {
  const { untitled } = useStrings(listingStrings);
  const type = useWording()(LISTING_TYPE_NAMES[listing.type]);
  const { place, rooms, area, asking } = useListingText(listing);
  const cover = listing.photoUrls.at(0);
  return (
    <Card flush testID="listing-card">
      <Touchable className="flex-row" onPress={() => router.push(ROUTES.listing(listing.id))}>
        <View className="min-h-28 w-28">
          <Photo url={cover && thumbnailUrl(cover)} icon="business-outline" className="flex-1" />
          {cover ? (
            <PhotoCaption start={type} />
          ) : (
            <Text variant="caption" className="absolute bottom-1.5 left-2.5 font-semibold">
              {type}
            </Text>
          )}
        </View>
        <View className="flex-1 gap-0.5 p-3">
          <Text className="font-semibold leading-[22px]" numberOfLines={2}>
            {listing.title || untitled}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {place}
          </Text>
          <Text variant="caption">{joinFacts(rooms, area)}</Text>
          <View className="mt-auto flex-row flex-wrap items-center justify-between gap-x-2 pt-0.5">
            <Text variant="heading" tone="primary">
              {asking}
            </Text>
            {listing.sample && <SampleBadge />}
          </View>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}
