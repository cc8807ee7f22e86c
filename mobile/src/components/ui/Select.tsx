import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useStrings } from "@/i18n";
import { useColors } from "@/theme";
import { Button } from "./Button";
import type { Option } from "./Chips";
import { cn } from "./cn";
import { controlClasses, Field, Opener, type FieldProps } from "./Field";
import { kitStrings } from "./kit.strings";
import { Sheet } from "./Sheet";

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  placeholder?: string;
}

const NOTHING = "";

function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  placeholder,
}: SelectProps<Value>): ReactElement {
  const { foreground, card } = useColors();
  const chosen = options.some((option) => option.value === value);
  const ink = { color: foreground, backgroundColor: card, fontSize: 16 };
  return (
    <Picker
      aria-label={label}
      selectedValue={chosen ? String(value) : NOTHING}
      // iOS and the web hand a number back as text, so the picker deals in text throughout.
      onValueChange={(picked) => {
        const option = options.find((candidate) => String(candidate.value) === String(picked));
        if (option) onChange(option.value);
      }}
      dropdownIconColor={foreground}
      itemStyle={{ color: foreground }}
      style={
        Platform.OS !== "ios" && { ...ink, flex: 1, width: "100%", minHeight: 46, borderWidth: 0 }
      }
    >
      {!chosen && <Picker.Item value={NOTHING} label={placeholder} style={ink} />}
      {options.map((option) => (
        <Picker.Item
          key={String(option.value)}
          value={String(option.value)}
          label={option.label}
          style={ink}
        />
      ))}
    </Picker>
  );
}

/** iOS draws its picker as a tall wheel, which belongs in a sheet. */
function WheelSelect<Value>(props: SelectProps<Value> & { placeholder: string }): ReactElement {
  const { label, options, value, placeholder, error } = props;
  const { done } = useStrings(kitStrings);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const close = (): void => setOpen(false);
  return (
    <>
      <Opener
        label={label}
        shown={chosen?.label ?? placeholder}
        empty={!chosen}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={close}>
        <OptionPicker {...props} />
        <Button label={done} onPress={close} />
      </Sheet>
    </>
  );
}

export function Select<Value>(props: SelectProps<Value>): ReactElement {
  const { choose } = useStrings(kitStrings);
  const placeholder = props.placeholder ?? choose;
  return (
    <Field {...props}>
      {Platform.OS === "ios" ? (
        <WheelSelect {...props} placeholder={placeholder} />
      ) : (
        <View className={cn(controlClasses(Boolean(props.error)), "overflow-hidden px-2")}>
          <OptionPicker {...props} placeholder={placeholder} />
        </View>
      )}
    </Field>
  );
}
