import { formatNumber } from "@hotel-invest/common";
import { areaName } from "@hotel-invest/common/geo";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card, cn, Section, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { cityStrings } from "./city.strings";
import type { CityChoice } from "./useCityChoice";

const rent = (cents?: number): string => (cents === undefined ? "–" : formatNumber(cents / 100, 2));

function TableRow({ cells, heading }: { cells: string[]; heading?: boolean }): ReactElement {
  return (
    <View
      role="row"
      className={cn("flex-row px-4 py-2.5", heading ? "bg-muted" : "border-t border-border")}
    >
      {cells.map((cell, at) => (
        <Text
          key={at}
          role={heading ? "columnheader" : "cell"}
          variant={heading ? "caption" : "label"}
          className={at === 0 ? "flex-[1.6]" : "flex-1 text-right font-normal"}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function DistrictTable({ scan, tier }: CityChoice): ReactNode {
  const [strings, language] = [useStrings(cityStrings), useLanguage()];
  if (scan.districts.length === 0) return null;
  const rows = scan.districts
    .map((district) => ({ ...district, ...district.tiers[tier] }))
    .sort((a, b) => (b.medianRentCents ?? -1e9) - (a.medianRentCents ?? -1e9));
  return (
    <Section title={strings.districts} hint={strings.legend}>
      <Card flush role="table" aria-label={strings.districts}>
        <TableRow
          heading
          cells={[strings.district, strings.hotels, strings.median, strings.best]}
        />
        {rows.map((row) => (
          <TableRow
            key={row.code}
            cells={[
              areaName(row, language),
              formatNumber(row.hotels),
              rent(row.medianRentCents),
              rent(row.bestRentCents),
            ]}
          />
        ))}
      </Card>
    </Section>
  );
}
