import { LISTING_TYPE_NAMES, type Listing } from "@hotel-invest/common/listings";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, Card, Icon, ListRow, SampleBadge, Section, Text } from "@/components/ui";
import { formatDate, useLanguage, useStrings, useWording } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { Gallery } from "./Gallery";
import { ListingFigures } from "./ListingFigures";
import { listingStrings } from "./listings.strings";
import { joinFacts, useListingText } from "./useListingText";

/** Opens Evaluate at the pin, with what the listing gives for the lease plan. */
function evaluate(listing: Listing): void {
  const { lat, lng, address, rooms, areaSqm, monthlyRentCents } = listing;
  const given = Object.entries({
    ...{ lat, lng, label: address, rooms, areaSqm, monthlyRentCents },
    ...(listing.type === "transfer" && { takeover: "1", upfrontCents: listing.priceCents }),
    leaseMonths: listing.leaseRemainingMonths,
  });
  const params = Object.fromEntries(given.filter(([, value]) => value !== null));
  router.push({ pathname: ROUTES.evaluateSite, params });
}

export function ListingDetails({ listing }: { listing: Listing }): ReactElement {
  const strings = useStrings(listingStrings);
  const language = useLanguage();
  const type = useWording()(LISTING_TYPE_NAMES[listing.type]);
  const { place } = useListingText(listing);
  const hasPhotos = listing.photoUrls.length > 0;
  return (
    <>
      {hasPhotos ? <Gallery urls={listing.photoUrls} caption={type} /> : <Badge label={type} />}
      <View className="gap-1">
        <Text variant="title" role="heading">
          {listing.title || strings.untitled}
        </Text>
        <Text tone="muted" selectable>
          {joinFacts(place, listing.address)}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="caption">{strings.updated(formatDate(listing.updatedAt, language))}</Text>
          {listing.sample && <SampleBadge />}
        </View>
      </View>
      <ListingFigures listing={listing} />
      {listing.city && (
        <Card flush>
          <ListRow
            leading={<Icon name="locate-outline" color="primary" size={24} />}
            title={strings.evaluate}
            subtitle={strings.evaluateHint}
            className="py-3"
            onPress={() => evaluate(listing)}
          />
        </Card>
      )}
      {listing.description ? (
        <Section title={strings.description}>
          <Text selectable>{listing.description}</Text>
        </Section>
      ) : null}
    </>
  );
}
