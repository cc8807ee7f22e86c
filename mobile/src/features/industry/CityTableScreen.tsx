import { formatNumber, formatYuan } from "@hotel-invest/common";
import { areaName } from "@hotel-invest/common/geo";
import type { CitySummary } from "@hotel-invest/common/industry";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState, QueryView, Screen, Text, Touchable } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useCityTableQuery } from "./industry.api";
import { industryStrings } from "./industry.strings";

const FORMATS = {
  hotels: formatNumber,
  adrCents: formatYuan,
  occupancy: (share: number): string => `${formatNumber(100 * share)}%`,
  revparCents: formatYuan,
};
type Column = keyof typeof FORMATS;
const COLUMNS = Object.keys(FORMATS) as Column[];

interface Order {
  column: Column;
  rising: boolean;
}

/** Cities without the figure come last, whichever way it runs. */
function sorted(cities: CitySummary[], { column, rising }: Order): CitySummary[] {
  const keyOf = ({ [column]: value }: CitySummary): number =>
    value === null ? Number.MAX_SAFE_INTEGER : value * (rising ? 1 : -1);
  return [...cities].sort((a, b) => keyOf(a) - keyOf(b));
}

function Headings({ order, onSort }: { order: Order; onSort(order: Order): void }): ReactElement {
  const strings = useStrings(industryStrings);
  return (
    <View className="flex-row items-center bg-muted px-3">
      <Text variant="caption" className="flex-[5]">
        {strings.city}
      </Text>
      {COLUMNS.map((column) => {
        const isSorted = column === order.column;
        return (
          <Touchable
            key={column}
            className="min-h-11 flex-[3] items-end justify-center"
            onPress={() => onSort({ column, rising: isSorted && !order.rising })}
          >
            <Text variant="caption" tone={isSorted ? "primary" : "muted"} className="text-right">
              {strings.columns[column]}
              {isSorted && (order.rising ? "↑" : "↓")}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function CityRow(city: CitySummary): ReactElement {
  const [strings, { cityCode, months }] = [useStrings(industryStrings), city];
  return (
    <Touchable
      testID="city-row"
      className="min-h-12 flex-row items-center border-b border-border px-3 py-1"
      onPress={() => router.push({ pathname: ROUTES.industry, params: { cityCode } })}
    >
      <View className="flex-[5]">
        <Text variant="label">{areaName(city, useLanguage())}</Text>
        {months > 0 && months < 12 && <Text variant="caption">{strings.partYear(months)}</Text>}
      </View>
      {COLUMNS.map((column) => (
        <Text key={column} variant="label" className="flex-[3] text-right font-normal">
          {city[column] === null ? "–" : FORMATS[column](city[column])}
        </Text>
      ))}
    </Touchable>
  );
}

export function CityTableScreen(): ReactElement {
  const [strings, query] = [useStrings(industryStrings), useCityTableQuery(undefined)];
  const [order, sort] = useState<Order>({ column: "hotels", rising: false });
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen
      title={strings.compare}
      subtitle={strings.lastYear}
      sample={query.data?.sample}
      scroll={false}
    >
      <Headings order={order} onSort={sort} />
      <QueryView query={query}>
        {({ items }) => (
          <FlashList
            key={`${order.column} ${order.rising}`}
            data={sorted(items, order)}
            keyExtractor={({ cityCode }) => cityCode}
            renderItem={({ item }) => <CityRow {...item} />}
            ListEmptyComponent={<EmptyState title={strings.noCities} />}
            contentContainerStyle={{ paddingBottom: bottom }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
