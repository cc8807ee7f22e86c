import { boundsAround, formatNumber } from "@hotel-invest/common";
import type { ClientSearch, Company } from "@hotel-invest/common/clients";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { MapView } from "@/components/map";
import {
  EmptyState,
  ListRow,
  PagedList,
  SampleBadge,
  Screen,
  Sheet,
  SignedInOnly,
  Text,
} from "@/components/ui";
import { FavouriteButton } from "@/features/favourites/FavouriteButton";
import { useStrings, useWording } from "@/i18n";
import { useClientSearchQuery, useFoundCompaniesInfiniteQuery } from "./clients.api";
import { clientStrings } from "./clients.strings";
import { useSearchText } from "./useSearchText";

const MAP_REACH_KM = 1.5;

function CompanyRow(company: Company): ReactElement {
  const { id, name, industry, sizeBand, distanceKm, area } = company;
  const [strings, inWords] = [useStrings(clientStrings), useWording()];
  const [isOnMap, setOnMap] = useState(false);
  const facts = [
    industry,
    sizeBand && strings.staff(sizeBand.replace("-", "–")),
    distanceKm !== null && strings.km(formatNumber(distanceKm, 2)),
    area && inWords(area),
  ];
  return (
    <View testID="company-row" className="flex-row items-center pr-2">
      <ListRow
        className="flex-1 pr-0"
        onPress={() => setOnMap(true)}
        title={name}
        subtitle={facts.filter(Boolean).join(" · ")}
        trailing={false}
      />
      <FavouriteButton targetType="company" targetId={id} />
      {isOnMap && (
        <Sheet open title={name} onClose={() => setOnMap(false)}>
          <MapView
            still
            label={name}
            className="h-72 rounded-lg"
            focus={boundsAround(company, MAP_REACH_KM)}
            pin={company}
          />
        </Sheet>
      )}
    </View>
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
