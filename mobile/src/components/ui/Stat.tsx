import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./cn";
import { Text } from "./Text";

interface StatProps {
  label: string;
  /** Null shows a dash; give its reason as the note. */
  value: string | null;
  note?: string;
  /** The one figure that answers the screen's question. */
  answer?: boolean;
  className?: string;
  testID?: string;
}

export function Stat({ label, value, note, answer, className, testID }: StatProps): ReactElement {
  const tone = answer ? "primary" : "default";
  return (
    <View className={cn("gap-0.5", className)} testID={testID}>
      <Text variant="caption">{label}</Text>
      <Text variant={answer ? "answer" : "title"} tone={value === null ? "muted" : tone}>
        {value ?? "—"}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

export function ProgressBar({ value, label }: { value: number; label: string }): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
