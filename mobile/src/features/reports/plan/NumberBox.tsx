import type { LeasePlan } from "@hotel-invest/common/report";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Field, Input, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { formStrings } from "./form.strings";

interface NumberBoxProps {
  name: keyof LeasePlan;
  label: string;
  unit?: string;
  /** A whole row, with the label beside the box. Otherwise half a row, with the label above. */
  inline?: boolean;
  /** What the plan holds, and what stands in while it holds nothing. */
  entered: string | undefined;
  standIn?: string;
  draft: { text: string; fault: string | undefined } | undefined;
  hints: (string | false | undefined)[];
  onEnter(): void;
  onType(text: string): void;
}

export function NumberBox(props: NumberBoxProps): ReactElement {
  const { name, label, unit, inline, entered, standIn, draft, hints, onEnter, onType } = props;
  const strings = useStrings(formStrings);
  const unusual = useShownReport().appraisal.unusual[name];
  const kept = entered ?? standIn;
  const error = draft?.fault && `${draft.fault}\n${kept ? strings.keeps(kept) : strings.notInUse}`;
  const hint = hints.filter(Boolean).join(" · ");
  const box = (
    <>
      <Input
        label={label}
        unit={unit}
        // The number pad has no minus sign.
        inputMode={name.endsWith("Growth") ? "text" : "decimal"}
        invalid={Boolean(error)}
        value={draft?.text ?? entered?.replaceAll(",", "") ?? ""}
        placeholder={standIn && `≈${standIn}`}
        onFocus={onEnter}
        onChangeText={onType}
      />
      {unusual && (
        <Text variant="caption" tone="warning">
          {strings.unusual[unusual]}
        </Text>
      )}
    </>
  );
  if (!inline) {
    return (
      <Field label={label} hint={hint} error={error} className="w-1/2 px-1.5">
        {box}
      </Field>
    );
  }
  return (
    <View className="flex-row gap-3">
      <View className="min-h-12 flex-1 justify-center self-start">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View className="w-[152px] gap-1">
        {box}
        {error ? (
          <Text variant="caption" tone="destructive" role="alert">
            {error}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
