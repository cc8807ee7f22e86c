import * as Radio from "@rn-primitives/radio-group";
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
    <Touchable className="min-h-11 min-w-11 justify-center rounded-full" {...rest}>
      <View
        className={cn(
          "min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-3.5",
          selected ? "border-primary bg-primary" : "border-border bg-card",
        )}
      >
        <Text variant="label" tone={selected ? "onPrimary" : "default"}>
          {label}
        </Text>
        {icon && (
          <Icon
            name={icon}
            size={14}
            color={selected ? "primary-foreground" : "muted-foreground"}
          />
        )}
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

interface GroupProps<Value> extends ChoiceProps<Value> {
  className: string;
  draw(label: string, chosen: boolean): ReactElement;
}

/** One stop for the Tab key, within which the arrow keys choose. */
function ChoiceGroup<Value>(props: GroupProps<Value>): ReactElement {
  const { label, options, value, onChange, className, draw } = props;
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <Radio.Root
      aria-label={label}
      className={className}
      value={String(chosen)}
      onValueChange={(place) => onChange(options[Number(place)].value)}
    >
      {options.map((option, place) => (
        <Radio.Item key={String(option.value)} value={String(place)} asChild>
          {draw(option.label, place === chosen)}
        </Radio.Item>
      ))}
    </Radio.Root>
  );
}

const WIDEST_PHONE = 600;

/** One of several, in a row that scrolls or wraps. For "All", add an option whose value is null. */
export function Chips<Value>(props: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  // A mouse can't swipe a row sideways.
  const isWide = useWindowDimensions().width > WIDEST_PHONE;
  const wrap = props.wrap || isWide;
  const chips = (
    <ChoiceGroup
      {...props}
      className={cn("flex-row gap-x-2", wrap ? "flex-wrap" : "px-4")}
      draw={(label, chosen) => <Chip label={label} selected={chosen} />}
    />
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
export function Segmented<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ChoiceGroup
      {...props}
      className="flex-row rounded-lg bg-muted"
      draw={(label, chosen) => (
        <Touchable
          className={cn(
            "min-h-11 flex-1 items-center justify-center rounded-lg border px-1",
            chosen ? "border-primary bg-card" : "border-transparent",
          )}
        >
          <Text variant="label" tone={chosen ? "primary" : "muted"} className="text-center">
            {label}
          </Text>
        </Touchable>
      )}
    />
  );
}
