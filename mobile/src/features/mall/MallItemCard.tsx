import { formatYuan } from "@hotel-invest/common";
import { MALL_CATEGORIES, type MallCategory, type MallItem } from "@hotel-invest/common/mall";
import { thumbnailUrl } from "@hotel-invest/common/uploads";
import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import {
  Badge,
  Card,
  Notice,
  Photo,
  SampleBadge,
  Text,
  Touchable,
  type IconName,
  type Tone,
} from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { mallStrings } from "./mall.strings";

export const CATEGORY_ICONS: Record<MallCategory, IconName> = {
  linen: "bed-outline",
  amenities: "water-outline",
  furniture: "cube-outline",
  appliances: "tv-outline",
  cleaning: "sparkles-outline",
  catering: "restaurant-outline",
  consulting: "bulb-outline",
  roomNights: "cash-outline",
  platformOperation: "globe-outline",
  shortVideo: "videocam-outline",
  traffic: "trending-up-outline",
  renovation: "color-palette-outline",
};

const STATE_TONES = { pending: "warning", live: "primary", withdrawn: "muted" } satisfies Record<
  string,
  Tone
>;

export function ItemPrice({
  item,
  variant,
}: {
  item: MallItem;
  variant: "heading" | "title";
}): ReactElement {
  const { priceFrom, priceOnRequest } = useStrings(mallStrings);
  const cents = item.priceFromCents;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant={variant} tone="primary">
        {cents === null ? priceOnRequest : priceFrom(formatYuan(cents, cents % 100 ? 2 : 0))}
      </Text>
      {item.sample && <SampleBadge />}
    </View>
  );
}

/** Where an item stands in review, for its supplier. */
export function ItemState({ item: { status, rejectReason } }: { item: MallItem }): ReactElement {
  const { states } = useStrings(mallStrings);
  if (rejectReason)
    return <Notice tone="destructive" title={states.rejected} message={rejectReason} />;
  const state = status === "hidden" ? "withdrawn" : status;
  return <Badge label={states[state]} tone={STATE_TONES[state]} />;
}

/** Opens the item. Children go below it, inside the card. */
export function MallItemCard({
  item,
  children,
}: PropsWithChildren<{ item: MallItem }>): ReactElement {
  const say = useWording();
  const cover = item.photoUrls.at(0);
  return (
    <Card flush>
      <Touchable className="flex-row" onPress={() => router.push(ROUTES.mallItem(item.id))}>
        <Photo
          url={cover && thumbnailUrl(cover)}
          icon={CATEGORY_ICONS[item.category]}
          className="min-h-24 w-24"
        />
        <View className="flex-1 gap-0.5 p-3">
          <Text className="font-semibold" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {say(MALL_CATEGORIES[item.category])} · {item.supplierName}
          </Text>
          <ItemPrice item={item} variant="heading" />
        </View>
      </Touchable>
      {children}
    </Card>
  );
}
