import { formatNumber, formatYuan, type Tier } from "@hotel-invest/common";
import type { Brand } from "@hotel-invest/common/brands";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  Select,
  Text,
  useDebounced,
} from "@/components/ui";
import { roiStrings } from "@/features/roi/roi.strings";
import { useLanguage, useStrings } from "@/i18n";
import { useTierOptions } from "@/i18n/useTierOptions";
import { ROUTES } from "@/services/routes";
import { useBrandsInfiniteQuery } from "./brands.api";
import { brandStrings } from "./brands.strings";
import { positioning, storesOf, useSegmentOptions } from "./brands.utils";

function BrandRow(brand: Brand): ReactElement {
  const strings = useStrings(brandStrings);
  const [count, stores] = [storesOf(brand), brand.listed ? strings.stores : strings.storesOnFile];
  const price = brand.medianPriceCents && strings.about(formatYuan(brand.medianPriceCents));
  return (
    <ListRow
      testID="brand-row"
      title={brand.name}
      subtitle={[positioning(brand, useLanguage()), price].filter(Boolean).join(" · ")}
      leading={
        <Text
          variant="heading"
          tone={brand.rank <= 3 ? "primary" : "muted"}
          className="min-w-8 text-center"
        >
          {brand.rank}
        </Text>
      }
      value={count === null ? undefined : stores(formatNumber(count))}
      onPress={() => router.push(ROUTES.brand(brand.id))}
    />
  );
}

function Tools(): ReactElement {
  const look = { variant: "secondary", size: "small", className: "flex-1" } as const;
  return (
    <View className="flex-row gap-3">
      <Button
        {...look}
        icon="sparkles-outline"
        label={useStrings(brandStrings).match}
        onPress={() => router.push(ROUTES.brandMatch)}
      />
      <Button
        {...look}
        icon="calculator-outline"
        label={useStrings(roiStrings).title}
        onPress={() => router.push(ROUTES.roi)}
      />
    </View>
  );
}

export function BrandsScreen(): ReactElement {
  const strings = useStrings(brandStrings);
  const [search, setSearch] = useState("");
  const [tier, setTier] = useState<Tier>();
  const [segment, setSegment] = useState<string>();
  const query = useBrandsInfiniteQuery({
    q: useDebounced(search.trim()) || undefined,
    tier,
    segment,
  });
  const tiers = useTierOptions();
  const segments = useSegmentOptions();

  return (
    <Screen title={strings.title} scroll={false} sample={query.data?.pages[0].items[0]?.sample}>
      <PagedList
        variant="rows"
        query={query}
        keyOf={({ id }) => id}
        renderItem={(brand) => <BrandRow {...brand} />}
        empty={
          <EmptyState icon="search-outline" title={strings.empty} message={strings.emptyHint} />
        }
        header={
          <>
            <Tools />
            <SearchField label={strings.search} value={search} onChangeText={setSearch} />
            <View className="flex-row gap-3">
              <Select<Tier | undefined>
                className="flex-1"
                label={strings.tier}
                options={[{ value: undefined, label: strings.anyTier }, ...tiers]}
                value={tier}
                onChange={setTier}
              />
              <Select<string | undefined>
                className="flex-1"
                label={strings.segment}
                options={[{ value: undefined, label: strings.anySegment }, ...segments]}
                value={segment}
                onChange={setSegment}
              />
            </View>
          </>
        }
      />
    </Screen>
  );
}
