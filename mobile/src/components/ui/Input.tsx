import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useStrings } from "@/i18n";
import { useColors } from "@/theme";
import { IconButton } from "./Button";
import { cn } from "./cn";
import { controlClasses } from "./Field";
import { Icon } from "./Icon";
import { kitStrings } from "./kit.strings";
import { Text } from "./Text";
import { useDebounced } from "./useDebounced";

/** There is no `maxLength`: it would cut off pinyin that is still being composed. */
export interface InputProps extends Omit<TextInputProps, "maxLength"> {
  /** Read out, not shown. */
  label: string;
  invalid?: boolean;
  unit?: string;
  /** Shown before the unit while the field is being typed in. */
  shortcut?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps): ReactElement {
  const {
    label,
    invalid = false,
    unit,
    shortcut,
    leading,
    trailing,
    className,
    onFocus,
    onBlur,
    ...rest
  } = props;
  const [focused, setFocused] = useState(false);
  // In a browser, pressing the shortcut blurs the field before the press has ended.
  const wasFocused = useDebounced(focused);
  return (
    <View
      className={cn(controlClasses(invalid), className, focused && !invalid && "border-primary")}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={useColors()["muted-foreground"]}
        textAlignVertical={rest.multiline ? "top" : "center"}
        className={cn(
          "min-h-11 min-w-0 flex-1 self-stretch py-2.5 text-[16px] text-foreground web:outline-none",
          rest.multiline && "leading-[24px]",
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {(focused || wasFocused) && shortcut}
      {unit ? <Text tone="muted">{unit}</Text> : null}
      {trailing}
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ className, ...rest }: SearchFieldProps): ReactElement {
  const { clear } = useStrings(kitStrings);
  return (
    <Input
      role="searchbox"
      placeholder={rest.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      className={cn("border-transparent bg-muted", className)}
      leading={<Icon name="search-outline" color="muted-foreground" />}
      trailing={
        rest.value !== "" && (
          <IconButton
            icon="close-circle"
            color="muted-foreground"
            label={clear}
            className="-mr-3"
            onPress={() => rest.onChangeText("")}
          />
        )
      }
      {...rest}
    />
  );
}
