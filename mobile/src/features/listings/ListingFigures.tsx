import { formatYuan, formatYuanCompact } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Divider, Stat } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { listingStrings } from "./listings.strings";
import { joinFacts, useListingText } from "./useListingText";

/** What is asked comes first, with the rate by which investors compare it. */
export function ListingFigures({ listing }: { listing: Listing }): ReactElement {
  const strings = useStrings(listingStrings);
  const language = useLanguage();
  const text = useListingText(listing);
  const { rooms, areaSqm, priceCents, monthlyRentCents, leaseRemainingMonths: months } = listing;
  function amount(
    cents: number | null,
    rate: string | null,
  ): { value: string | null; note?: string } {
    if (cents === null) return { value: null };
    const [value, exact] = [
      formatYuanCompact(cents, language),
      formatYuan(cents, cents % 100 ? 2 : 0),
    ];
    return { value, note: joinFacts(exact === value ? null : exact, rate) || undefined };
  }

  const perRoom =
    priceCents && rooms ? strings.perRoom(formatYuanCompact(priceCents / rooms, language)) : null;
  const perSqmDay =
    monthlyRentCents && areaSqm
      ? strings.perSqmDay(formatYuan((monthlyRentCents * 12) / 365 / areaSqm, 2))
      : null;
  const price = { label: strings.price, ...amount(priceCents, perRoom) };
  const rent = { label: strings.rent, ...amount(monthlyRentCents, perSqmDay) };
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
