import type { NamedRow } from "@hotel-invest/common/report-text";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button, ListGroup, Text } from "@/components/ui";
import { useWording } from "@/i18n";

export function NamedLine({ row, rank }: { row: NamedRow; rank?: number }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      {rank !== undefined && (
        <Text variant="caption" className="w-3">
          {rank}
        </Text>
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {row.name}
        </Text>
        <Text variant="caption">{row.details}</Text>
      </View>
      <Text variant="label">{row.figure}</Text>
    </View>
  );
}

interface NamedRowsProps {
  rows: NamedRow[];
  /** How many to show at first. */
  first: number;
  ranked?: boolean;
  /** What the rows are, where no heading says so. */
  caption?: string;
}

const MORE_AT_A_TIME = 20;

export function NamedRows({ rows, first, ranked, caption }: NamedRowsProps): ReactElement | null {
  const say = useWording();
  const [shown, setShown] = useState(first);
  const hidden = rows.length - shown;
  if (rows.length === 0) return null;
  return (
    <ListGroup>
      {caption ? (
        <Text variant="caption" className="px-4 py-2.5">
          {caption}
        </Text>
      ) : null}
      {rows.slice(0, shown).map((row, index) => (
        <NamedLine key={index} row={row} rank={ranked ? index + 1 : undefined} />
      ))}
      {hidden > 0 && (
        <Button
          label={say({ en: `${hidden} more`, zh: `还有 ${hidden} 项` })}
          variant="ghost"
          size="small"
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </ListGroup>
  );
}
