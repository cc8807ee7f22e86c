import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useStrings } from "@/i18n";
import { useColors } from "@/theme";
import { Button } from "./Button";
import type { Option } from "./Chips";
import { cn } from "./cn";
import { controlClasses, Field, Opener, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { kitStrings } from "./kit.strings";
import { Sheet } from "./Sheet";

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  placeholder?: string;
}

const NOTHING = "";
// Without the browser's own frame, font and arrow, so that it matches the fields beside it.
const BARE_SELECT = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  paddingLeft: 12,
  paddingRight: 36,
  borderWidth: 0,
  borderRadius: 10,
  fontFamily: "System",
  appearance: "none",
};

function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  placeholder,
}: SelectProps<Value>): ReactElement {
  const { foreground, card, "muted-foreground": grey } = useColors();
  const chosen = options.some((option) => option.value === value);
  const ink = { color: chosen ? foreground : grey, backgroundColor: card, fontSize: 16 };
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
      style={Platform.select({
        ios: undefined,
        android: [ink, { flex: 1 }],
        web: [ink, BARE_SELECT],
      })}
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
        <View className={cn(controlClasses(Boolean(props.error)), "android:overflow-hidden px-0")}>
          <OptionPicker {...props} placeholder={placeholder} />
          {Platform.OS === "web" && (
            <View className="pointer-events-none absolute right-3">
              <Icon name="chevron-down" color="muted-foreground" size={18} />
            </View>
          )}
        </View>
      )}
    </Field>
  );
}
