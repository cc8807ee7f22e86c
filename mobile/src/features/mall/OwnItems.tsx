import type { MallItem } from "@hotel-invest/common/mall";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ActionRow, Divider, EmptyState, PagedList, useConfirmedAction } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import {
  useDeleteMallItemMutation,
  useOwnMallItemsInfiniteQuery,
  useWithdrawMallItemMutation,
} from "./mall.api";
import { mallStrings } from "./mall.strings";
import { ItemState, MallItemCard } from "./MallItemCard";
import { shopStrings } from "./shop.strings";

function OwnItemCard({ item }: { item: MallItem }): ReactElement {
  const strings = useStrings(shopStrings);
  const { edit } = useStrings(mallStrings);
  const confirmed = useConfirmedAction();
  const [withdrawItem] = useWithdrawMallItemMutation();
  const [deleteItem] = useDeleteMallItemMutation();
  const actions = [
    {
      label: edit,
      onPress: () => router.push({ pathname: ROUTES.myShopItem, params: { id: item.id } }),
    },
    item.status !== "hidden" && confirmed(strings.withdraw, () => withdrawItem(item.id)),
    confirmed(strings.remove, () => deleteItem(item.id)),
  ];
  return (
    <MallItemCard item={item}>
      <Divider />
      <View
        className={
          item.rejectReason ? undefined : "flex-row flex-wrap items-center justify-between"
        }
      >
        <View className={item.rejectReason ? "px-3 pt-3" : "pl-3"}>
          <ItemState item={item} />
        </View>
        <ActionRow actions={actions} />
      </View>
    </MallItemCard>
  );
}

export function OwnItems(): ReactElement {
  const strings = useStrings(shopStrings);
  return (
    <PagedList
      query={useOwnMallItemsInfiniteQuery(undefined)}
      keyOf={({ id }) => id}
      renderItem={(item) => <OwnItemCard item={item} />}
      empty={
        <EmptyState
          icon="storefront-outline"
          title={strings.noItems}
          message={strings.noItemsHint}
        />
      }
    />
  );
}
