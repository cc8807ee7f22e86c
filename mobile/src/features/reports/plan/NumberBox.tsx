import type { LeasePlan } from "@hotel-invest/common/report";
import type { ReactElement } from "react";
import { Field, Input, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useShownSite } from "../figures/site-context";
import { formStrings } from "./form.strings";

interface NumberBoxProps {
  name: keyof LeasePlan;
  label: string;
  unit?: string;
  /** What the plan holds, and what stands in while it holds nothing. */
  entered: string | undefined;
  standIn?: string;
  draft: { text: string; fault: string | undefined } | undefined;
  hints: (string | false | undefined)[];
  onEnter(): void;
  onType(text: string): void;
}

/** Half a row of the plan's form. */
export function NumberBox(props: NumberBoxProps): ReactElement {
  const { name, label, unit, entered, standIn, draft, hints, onEnter, onType } = props;
  const strings = useStrings(formStrings);
  const unusual = useShownSite().appraisal.unusual[name];
  const kept = entered ?? standIn;
  const error = draft?.fault && `${draft.fault}\n${kept ? strings.keeps(kept) : strings.notInUse}`;
  return (
    <Field
      label={label}
      hint={hints.filter(Boolean).join(" · ")}
      error={error}
      className="w-1/2 px-1.5"
    >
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
    </Field>
  );
}
