import { formatNumber } from "@hotel-invest/common";
import type { ClientSearch, Company } from "@hotel-invest/common/clients";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  EmptyState,
  ListRow,
  PagedList,
  SampleBadge,
  Screen,
  SignedInOnly,
  Text,
} from "@/components/ui";
import { FavouriteButton } from "@/features/favourites/FavouriteButton";
import { useStrings } from "@/i18n";
import { useClientSearchQuery, useFoundCompaniesInfiniteQuery } from "./clients.api";
import { clientStrings } from "./clients.strings";
import { useSearchText } from "./useSearchText";

function CompanyRow({ id, name, industry, sizeBand, distanceKm }: Company): ReactElement {
  const strings = useStrings(clientStrings);
  const facts = [
    industry,
    sizeBand && strings.staff(sizeBand.replace("-", "–")),
    distanceKm !== null && strings.km(formatNumber(distanceKm, 2)),
  ];
  return (
    <ListRow
      testID="company-row"
      className="pr-2"
      title={name}
      subtitle={facts.filter(Boolean).join(" · ")}
      trailing={<FavouriteButton targetType="company" targetId={id} />}
    />
  );
}

function Summary(search: ClientSearch): ReactElement {
  const strings = useStrings(clientStrings);
  const { place, scope, count } = useSearchText(search);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="title" role="heading" className="flex-1">
          {place}
        </Text>
        {search.sample && <SampleBadge />}
      </View>
      <Text variant="caption">{scope}</Text>
      <Text variant="heading" tone="primary" className="pt-2">
        {count}
      </Text>
      <Text variant="caption">
        {search.radiusKm === null ? strings.largestFirst : strings.nearestFirst}
      </Text>
    </View>
  );
}

function Companies(): ReactElement {
  const strings = useStrings(clientStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: search } = useClientSearchQuery(id);
  return (
    <PagedList
      variant="rows"
      query={useFoundCompaniesInfiniteQuery(id)}
      keyOf={(company) => company.id}
      renderItem={(company) => <CompanyRow {...company} />}
      header={search && <Summary {...search} />}
      empty={<EmptyState icon="business-outline" title={strings.empty} />}
    />
  );
}

export function ClientResultScreen(): ReactElement {
  return (
    <Screen title={useStrings(clientStrings).title} scroll={false}>
      <SignedInOnly>
        <Companies />
      </SignedInOnly>
    </Screen>
  );
}
