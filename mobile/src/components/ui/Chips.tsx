import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View, type PressableProps } from "react-native";
import { cn } from "./cn";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends Omit<PressableProps, "children"> {
  label: string;
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, selected, icon, ...rest }: ChipProps): ReactElement {
  return (
    <Touchable className="min-h-11 min-w-11 justify-center" {...rest}>
      <View
        className={cn(
          "min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-3.5",
          selected ? "border-primary bg-accent" : "border-border bg-card",
        )}
      >
        <Text variant="label" tone={selected ? "primary" : "default"}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={selected ? "primary" : "muted-foreground"} />}
      </View>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const WIDEST_PHONE = 600;

/** One of several, in a row that scrolls or wraps. For "All", add an option whose value is null. */
export function Chips<Value>(props: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const { label, options, value, onChange } = props;
  // A mouse can't swipe a row sideways.
  const isWide = useWindowDimensions().width > WIDEST_PHONE;
  const wrap = props.wrap || isWide;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("flex-row gap-x-2", wrap ? "flex-wrap" : "px-4")}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // Through the gutters, so that a chip cut by the screen's edge shows that there are more.
      className="-mx-4 shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}

/** One of two to five, side by side. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-lg bg-muted">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={cn(
              "min-h-11 flex-1 items-center justify-center rounded-lg border px-1",
              chosen ? "border-primary bg-card" : "border-transparent",
            )}
          >
            <Text variant="label" tone={chosen ? "primary" : "muted"} className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
