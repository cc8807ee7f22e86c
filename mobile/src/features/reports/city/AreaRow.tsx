import type { Point } from "@hotel-invest/common";
import { DEFAULT_ROOMS } from "@hotel-invest/common/lease";
import { areaText, scanStrings } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, ListRow, Text } from "@/components/ui";
import { joinFacts, useListingText } from "@/features/listings/useListingText";
import { useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { cityStrings } from "./city.strings";
import type { BandedListing, CityChoice } from "./useCityChoice";

const GRADE_TONES = { strong: "primary", fair: "default", thin: "warning" } as const;

/** Opens Evaluate at the point, with the tier and brand chosen and a size that the budget opens. */
export function evaluateAt(
  { lat, lng }: Point,
  { tier, brand, rooms }: CityChoice,
  label?: string,
): void {
  const most = rooms?.[tier] ?? DEFAULT_ROOMS;
  const params = {
    lat,
    lng,
    label,
    tier,
    brand: brand?.tier === tier ? brand.name : undefined,
    rooms: most < DEFAULT_ROOMS ? most : undefined,
  };
  router.push({ pathname: ROUTES.evaluateSite, params });
}

/** `place` is the area's place in the ranking, from 0. */
export function AreaRow({ choice, place }: { choice: CityChoice; place: number }): ReactElement {
  const [strings, { rentUnit, grades }] = [useStrings(cityStrings), useStrings(scanStrings)];
  const area = choice.areas[place];
  const text = areaText(area, choice.scan, choice.tier, useLanguage());
  return (
    <View className="gap-2 px-4 py-3" testID="scan-area">
      <View className="flex-row items-center gap-3">
        <View className="min-h-7 min-w-7 items-center justify-center rounded-full border-2 border-foreground">
          <Text variant="label" className="font-bold">
            {place + 1}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="heading">{text.name}</Text>
          {text.district && <Text variant="caption">{text.district}</Text>}
        </View>
        <View className="items-end">
          <Text variant="heading" tone={area.rentCents > 0 ? "primary" : "warning"}>
            {text.rent}
          </Text>
          {area.rentCents > 0 && <Text variant="caption">{rentUnit}</Text>}
        </View>
      </View>
      <Text variant="label" className="font-normal">
        {text.why.join(" · ")}
      </Text>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" tone={GRADE_TONES[text.grade]} className="font-medium">
            {grades[text.grade]}
          </Text>
          <Text variant="caption">{text.evidence}</Text>
        </View>
        <Button
          variant="secondary"
          size="small"
          label={strings.evaluate}
          aria-label={strings.evaluateAt(text.name)}
          onPress={() => evaluateAt(area, choice, text.name)}
        />
      </View>
    </View>
  );
}

export function ListingRow({ listing }: { listing: BandedListing }): ReactElement {
  const [strings, { asking, rooms }] = [useStrings(cityStrings), useListingText(listing)];
  return (
    <ListRow
      testID="scan-listing"
      title={listing.title}
      subtitle={joinFacts(
        listing.band ? strings.band(listing.band) : strings.noBand,
        asking,
        rooms,
      )}
      onPress={() => router.push(ROUTES.listing(listing.id))}
    />
  );
}
