import {
  FAVOURITE_TYPES,
  type Favourite,
  type FavouriteType,
} from "@hotel-invest/common/favourites";
import { router, type Href } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState, ListRow, PagedList, Screen, Segmented, SignedInOnly } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { FavouriteButton } from "./FavouriteButton";
import { keyOf, useFavouritesInfiniteQuery } from "./favourites.api";
import { favouriteStrings } from "./favourites.strings";

const PATHS: Record<FavouriteType, { list: Href; item(id: string): Href }> = {
  listing: { list: ROUTES.listings, item: ROUTES.listing },
  brand: { list: ROUTES.brands, item: ROUTES.brand },
  course: { list: ROUTES.academy, item: ROUTES.course },
  company: { list: ROUTES.clients, item: ROUTES.clientSearch },
};

function FavouriteRow({
  targetType,
  targetId,
  title,
  subtitle,
  openId,
  inReview,
}: Favourite): ReactElement {
  const strings = useStrings(favouriteStrings);
  return (
    <View className="flex-row items-center pr-2">
      <ListRow
        title={title ?? (inReview ? strings.inReview : strings.gone)}
        subtitle={subtitle ?? undefined}
        trailing={<View />}
        className="flex-1 pr-0"
        onPress={openId ? () => router.push(PATHS[targetType].item(openId)) : undefined}
      />
      <FavouriteButton targetType={targetType} targetId={targetId} />
    </View>
  );
}

function FavouriteList(): ReactElement {
  const strings = useStrings(favouriteStrings);
  const [type, setType] = useState<FavouriteType>("listing");
  const query = useFavouritesInfiniteQuery(type);
  const options = FAVOURITE_TYPES.map((value) => ({ value, label: strings.kinds[value] }));
  return (
    <PagedList<Favourite>
      query={query}
      variant="rows"
      keyOf={keyOf}
      renderItem={(favourite) => <FavouriteRow {...favourite} />}
      header={<Segmented label={strings.kind} options={options} value={type} onChange={setType} />}
      empty={
        <EmptyState
          icon="heart-outline"
          title={strings.empty}
          message={strings.emptyHint}
          action={{ label: strings.browse, onPress: () => router.navigate(PATHS[type].list) }}
        />
      }
    />
  );
}

export function FavouritesScreen(): ReactElement {
  const strings = useStrings(favouriteStrings);
  return (
    <Screen title={strings.title} scroll={false}>
      <SignedInOnly message={strings.signIn}>
        <FavouriteList />
      </SignedInOnly>
    </Screen>
  );
}
