import { formatYuan, formatYuanCompact } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Divider, Stat } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { listingStrings } from "./listings.strings";
import { useListingText } from "./useListingText";

/** What is asked comes first, with the rate by which investors compare it. */
export function ListingFigures({ listing }: { listing: Listing }): ReactElement {
  const strings = useStrings(listingStrings);
  const language = useLanguage();
  const text = useListingText(listing);
  const { rooms, areaSqm, priceCents, monthlyRentCents, leaseRemainingMonths: months } = listing;
  const yuan = (cents: number | null): string | null =>
    cents === null ? null : formatYuan(cents, cents % 100 ? 2 : 0);

  const price = {
    label: strings.price,
    value: yuan(priceCents),
    note:
      priceCents && rooms
        ? strings.perRoom(formatYuanCompact(priceCents / rooms, language))
        : undefined,
  };
  const rent = {
    label: strings.rent,
    value: yuan(monthlyRentCents),
    note:
      monthlyRentCents && areaSqm
        ? strings.perSqmDay(formatYuan((monthlyRentCents * 12) / 365 / areaSqm, 2))
        : undefined,
  };
  const [asked, other] = listing.type === "transfer" ? [price, rent] : [rent, price];
  const facts = [
    { label: strings.rooms, value: rooms === null ? null : String(rooms) },
    { label: strings.area, value: text.area },
    other,
    { label: strings.remainingLease, value: months === null ? null : strings.months(months) },
  ].filter(({ value }) => value !== null);

  return (
    <Card>
      <Stat answer {...asked} />
      {facts.length > 0 && <Divider />}
      <View className="flex-row flex-wrap gap-y-3">
        {facts.map((fact) => (
          <Stat key={fact.label} {...fact} className="w-1/2 pr-2" />
        ))}
      </View>
    </Card>
  );
}
