import { asksTable } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card, Section, Text } from "@/components/ui";
import { useLanguage } from "@/i18n";
import { Amount } from "../figures/Figure";
import { useShownReport } from "../figures/report-context";

export function Asks(): ReactElement | null {
  const table = asksTable(useShownReport().appraisal, useLanguage());
  if (!table?.rows.length) return null;
  return (
    <Section title={table.title} hint={table.hint}>
      <Card flush testID="asks">
        <View className="flex-row justify-end px-3 py-2">
          {table.heads.map((head) => (
            <Text key={head} variant="caption" className="w-[33%] text-right">
              {head}
            </Text>
          ))}
        </View>
        {table.rows.map(({ label, note, cells }) => (
          <View key={label} className="flex-row items-center border-t border-border px-3 py-2">
            <View className="flex-1">
              <Text variant="label">{label}</Text>
              <Text variant="caption">{note}</Text>
            </View>
            {cells.map((cell, column) => (
              <View key={column} className="w-[33%] items-end">
                <Amount
                  narrow
                  className="text-right"
                  text={cell}
                  variant="heading"
                  tone={cell === "—" ? "muted" : "default"}
                />
              </View>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}
