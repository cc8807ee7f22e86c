import type { TextTable } from "@hotel-invest/common/report-text";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Card, cn, Text, Touchable } from "@/components/ui";

export interface Column {
  name: string;
  /** Under the name. */
  remark?: ReactNode;
  selected?: boolean;
  onPress?(): void;
}

interface WideTableProps {
  /** Names the table for a screen reader. */
  label: string;
  columns: Column[];
  rows: TextTable["rows"];
  testID: string;
}

/** The row labels stay put while the columns scroll. A screen reader hears one column at a time. */
export function WideTable({ label, columns, rows, testID }: WideTableProps): ReactElement {
  // Fixed heights keep the two halves in line.
  const { fontScale } = useWindowDimensions();
  const head = { height: (columns[0].remark ? 64 : 40) * fontScale };
  const line = { height: 34 * fontScale };
  const lineClasses = "justify-center border-t border-border px-2.5";

  function column({ name, remark, selected, onPress }: Column, at: number): ReactElement {
    const cells = (
      <>
        <View style={head} className="items-end justify-center px-2.5">
          <Text variant="label" numberOfLines={2} className="max-w-28 text-right font-semibold">
            {name}
          </Text>
          {remark}
        </View>
        {rows.map((row) => (
          <View key={row.label} style={line} className={cn(lineClasses, "items-end")}>
            <Text
              variant="label"
              numberOfLines={1}
              className={row.strong ? "font-semibold" : "font-normal"}
            >
              {row.cells[at]}
            </Text>
          </View>
        ))}
      </>
    );
    const shared = {
      "aria-label": `${name}: ${rows.map((row) => `${row.label} ${row.cells[at]}`).join(", ")}`,
      className: cn("grow", selected && "bg-muted"),
    };
    return onPress ? (
      <Touchable key={name} {...shared} aria-current={selected} onPress={onPress}>
        {cells}
      </Touchable>
    ) : (
      <View key={name} {...shared} accessible role="group">
        {cells}
      </View>
    );
  }

  return (
    <Card flush className="flex-row" testID={testID}>
      <View className="border-r border-border" aria-hidden>
        <View style={head} />
        {rows.map((row) => (
          <View key={row.label} style={line} className={lineClasses}>
            <Text variant="caption" tone={row.strong ? "default" : "muted"} numberOfLines={1}>
              {row.label}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        role="group"
        aria-label={label}
        tabIndex={0}
        contentContainerClassName="grow"
      >
        {columns.map(column)}
      </ScrollView>
    </Card>
  );
}
