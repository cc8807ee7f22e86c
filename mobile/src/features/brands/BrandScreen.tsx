import { formatNumber, formatYuan } from "@hotel-invest/common";
import type { Brand } from "@hotel-invest/common/brands";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  QueryView,
  SampleBadge,
  Screen,
  Section,
  Stat,
  Text,
} from "@/components/ui";
import { FavouriteButton } from "@/features/favourites/FavouriteButton";
import { useLanguage, useStrings } from "@/i18n";
import { useCityName } from "@/redux/cities.api";
import { useBrandQuery } from "./brands.api";
import { brandStrings } from "./brands.strings";
import { estimateReturn, positioning, storesOf } from "./brands.utils";

const CITIES_AT_FIRST = 8;

function StoresByCity({ citiesOpened }: Brand): ReactElement {
  const strings = useStrings(brandStrings);
  const cityName = useCityName();
  const [showAll, setShowAll] = useState(false);
  const cities = Object.entries(citiesOpened).sort(([, one], [, other]) => other - one);
  const shown = showAll ? cities : cities.slice(0, CITIES_AT_FIRST);
  return (
    <Section title={strings.byCity} hint={strings.byCityHint}>
      {cities.length === 0 ? (
        <Text tone="muted">{strings.noStores}</Text>
      ) : (
        <ListGroup>
          {shown.map(([code, count]) => (
            <ListRow
              key={code}
              className="min-h-11"
              title={cityName(code) || code}
              value={strings.stores(formatNumber(count))}
            />
          ))}
        </ListGroup>
      )}
      {shown.length < cities.length && (
        <Button
          variant="ghost"
          label={strings.allCities(cities.length)}
          onPress={() => setShowAll(true)}
        />
      )}
    </Section>
  );
}

function Policy(brand: Brand): ReactElement {
  const strings = useStrings(brandStrings);
  const terms = [
    [strings.franchiseFee, brand.franchiseFeeCents, formatYuan],
    [strings.feePerRoom, brand.feePerRoomCents, formatYuan],
    [
      strings.runningFees,
      brand.franchiseShare,
      (share: number) => `${formatNumber(share * 100, 1)}%`,
    ],
    [strings.minRooms, brand.minRooms, formatNumber],
  ] as const;
  return (
    <Section title={strings.policy}>
      <ListGroup>
        {terms.map(([title, value, format]) => (
          <ListRow
            key={title}
            className="min-h-11"
            title={title}
            value={value === null ? strings.notGiven : format(value)}
          />
        ))}
      </ListGroup>
      {brand.policyText ? <Text selectable>{brand.policyText}</Text> : null}
    </Section>
  );
}

function BrandDetail(brand: Brand): ReactElement {
  const strings = useStrings(brandStrings);
  const { name, rank, listed, medianPriceCents, citiesOpened, profile, sample } = brand;
  const storeCount = storesOf(brand);
  return (
    <>
      <View className="gap-1">
        <Text variant="title" role="heading">
          {name}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text tone="muted" className="shrink">
            {positioning(brand, useLanguage())}
          </Text>
          {sample && <SampleBadge />}
        </View>
      </View>
      <Card className="flex-row">
        {listed && <Stat className="flex-1" label={strings.rank} value={String(rank)} />}
        <Stat
          className="flex-1"
          label={listed ? strings.storeCount : strings.onFile}
          value={storeCount === null ? null : formatNumber(storeCount)}
          note={storeCount === null ? strings.notGiven : undefined}
        />
        <Stat
          className="flex-1"
          label={strings.cityCount}
          value={String(Object.keys(citiesOpened).length)}
        />
      </Card>
      {medianPriceCents ? (
        <ListGroup>
          <ListRow
            title={strings.priceLevel}
            subtitle={strings.priceLevelHint}
            value={formatYuan(medianPriceCents)}
          />
        </ListGroup>
      ) : null}
      {profile ? (
        <Section title={strings.profile}>
          <Text selectable>{profile}</Text>
        </Section>
      ) : null}
      <Policy {...brand} />
      <StoresByCity {...brand} />
    </>
  );
}

export function BrandScreen(): ReactElement {
  const strings = useStrings(brandStrings);
  const { id, rooms } = useLocalSearchParams<{ id: string; rooms?: string }>();
  const query = useBrandQuery(id);
  const brand = query.currentData;
  return (
    <Screen
      title={strings.brand}
      onRefresh={query.refetch}
      actions={brand && <FavouriteButton targetType="brand" targetId={brand.id} />}
      footer={
        brand && (
          <Button
            label={strings.estimate}
            onPress={() => estimateReturn(brand, Number(rooms) || brand.minRooms)}
          />
        )
      }
    >
      <QueryView query={query}>{(loaded) => <BrandDetail {...loaded} />}</QueryView>
    </Screen>
  );
}
