import type { LabelledFigure } from "@hotel-invest/common/report-text";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { Amount } from "../figures/Figure";

interface NotedFigureProps extends PropsWithChildren {
  figure: LabelledFigure | null;
  large?: boolean;
  testID?: string;
}

/** Half a row: a label, the value, and what it means. */
export function NotedFigure({
  figure,
  large,
  testID,
  children,
}: NotedFigureProps): ReactElement | null {
  if (!figure) return null;
  return (
    <View className="w-1/2 pr-3">
      <Text variant="caption">{figure.label}</Text>
      <Amount
        text={figure.value ?? "—"}
        variant={large ? "title" : "heading"}
        tone={figure.value ? "default" : "muted"}
        testID={testID}
      />
      {children}
      <Text variant="caption">{figure.note}</Text>
    </View>
  );
}
