import { MALL_CATEGORIES, MALL_KIND_LABELS, type MallItem } from "@hotel-invest/common/mall";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { usableData } from "@/components/ui/QueryView";
import { useOpenChat } from "@/features/chat/useOpenChat";
import { Gallery } from "@/features/listings/Gallery";
import { useStrings, useWording } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { useMallItemQuery } from "./mall.api";
import { mallStrings } from "./mall.strings";
import { CATEGORY_ICONS, ItemPrice, ItemState } from "./MallItemCard";
import { QuoteButton } from "./QuoteButton";

function ItemFacts({ item, own }: { item: MallItem; own: boolean }): ReactElement {
  const strings = useStrings(mallStrings);
  const category = useWording()(MALL_CATEGORIES[item.category]);
  return (
    <>
      {item.photoUrls.length > 0 && <Gallery urls={item.photoUrls} caption={category} />}
      {own && <ItemState item={item} />}
      <View className="gap-1">
        <Text variant="title" role="heading">
          {item.title}
        </Text>
        <ItemPrice item={item} variant="title" />
      </View>
      <ListGroup>
        <ListRow icon={CATEGORY_ICONS[item.category]} title={strings.category} value={category} />
        <ListRow icon="storefront-outline" title={strings.supplier} value={item.supplierName} />
      </ListGroup>
      <Section title={strings.details}>
        <Text selectable>{item.description}</Text>
      </Section>
      <Notice message={strings.settleOffline} />
    </>
  );
}

function ItemActions({ item, own }: { item: MallItem; own: boolean }): ReactElement {
  const strings = useStrings(mallStrings);
  const { openChat, opening } = useOpenChat();
  if (own)
    return (
      <Button
        label={strings.edit}
        onPress={() => router.push({ pathname: ROUTES.myShopItem, params: { id: item.id } })}
      />
    );
  return (
    <View className="flex-row gap-3">
      <Button
        label={strings.enquire}
        variant="secondary"
        icon="chatbubble-outline"
        className="flex-1"
        loading={opening}
        onPress={() => openChat({ subjectType: "mallItem", subjectId: item.id })}
      />
      <QuoteButton itemId={item.id} />
    </View>
  );
}

export function MallItemScreen(): ReactElement {
  const { title } = useStrings(mallStrings);
  const say = useWording();
  const query = useMallItemQuery(useLocalSearchParams<{ id: string }>().id);
  const item = usableData(query);
  const own = useUser()?.id === item?.supplierId;
  return (
    <Screen
      title={item ? say(MALL_KIND_LABELS[item.kind]) : title}
      onRefresh={query.refetch}
      footer={item && <ItemActions item={item} own={own} />}
    >
      <QueryView query={query}>{(loaded) => <ItemFacts item={loaded} own={own} />}</QueryView>
    </Screen>
  );
}
