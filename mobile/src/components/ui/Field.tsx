import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { cn } from "./cn";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className={cn("gap-1.5", className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" tone="destructive" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export const controlClasses = (invalid: boolean): string =>
  cn(
    "min-h-12 flex-row items-center gap-2 rounded-lg border bg-card px-3",
    invalid ? "border-destructive" : "border-border",
  );

interface OpenerProps {
  label: string;
  shown: string;
  empty: boolean;
  invalid: boolean;
  onPress(): void;
}

/** A control that shows a choice and opens a sheet to change it. */
export function Opener({ label, shown, empty, invalid, onPress }: OpenerProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      className={controlClasses(invalid)}
      onPress={onPress}
    >
      <Text tone={empty ? "muted" : "default"} className="flex-1" numberOfLines={1}>
        {shown}
      </Text>
      <Icon name="chevron-down" color="muted-foreground" size={18} />
    </Touchable>
  );
}
