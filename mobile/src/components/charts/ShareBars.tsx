import { formatFigure } from "@hotel-invest/common/report";
import type { ShareItem } from "@hotel-invest/common/charts";
import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";
import { Text } from "@/components/ui";
import { useLanguage } from "@/i18n";
import { useColors } from "@/theme";

interface ShareBarsProps {
  title: string;
  items: readonly ShareItem[];
  /** What the items' references are, such as "City". */
  referenceName?: string;
}

/** Parts of a whole, a row each. The longest bar fills its row, and each states its share. */
export function ShareBars({ title, items, referenceName }: ShareBarsProps): ReactElement {
  const [colors, language] = [useColors(), useLanguage()];
  const largest = Math.max(...items.flatMap(({ value, reference = 0 }) => [value, reference])) || 1;
  const reach = (share: number): DimensionValue => `${(100 * share) / largest}%`;
  const percent = (share: number): string => formatFigure(share, "share", language);
  const inWords = ({ label, value, reference }: ShareItem): string =>
    `${label} ${percent(value)}${reference === undefined ? "" : `, ${referenceName} ${percent(reference)}`}`;

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...items.map(inWords)].join("; ")}
      className="gap-2"
    >
      <View className="flex-row items-center gap-1.5">
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        {items.some((item) => item.reference !== undefined) && (
          <>
            <View className="h-3 w-0.5 bg-foreground" />
            <Text variant="caption">{referenceName}</Text>
          </>
        )}
      </View>
      {items.map(({ label, value, reference, color = "chart-2" }, row) => (
        <View key={row} className="flex-row items-center gap-2">
          <Text variant="caption" tone="default" numberOfLines={2} className="w-[31%]">
            {label}
          </Text>
          <View className="h-2.5 flex-1 justify-center rounded-sm bg-muted">
            <View
              className="h-full rounded-sm"
              style={{ width: reach(value), backgroundColor: colors[color] }}
            />
            {reference !== undefined && (
              <View
                className="absolute -ml-px h-4 w-0.5 bg-foreground"
                style={{ left: reach(reference) }}
              />
            )}
          </View>
          <Text variant="caption" tone="default" className="min-w-12 text-right">
            {percent(value)}
          </Text>
        </View>
      ))}
    </View>
  );
}
