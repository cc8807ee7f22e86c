import { formatYuan, formatYuanCompact } from "@hotel-invest/common";
import type { LeasePlan } from "@hotel-invest/common/report";
import { readTerm, writeTerm, YUAN, type Notation } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import type { z } from "zod";
import { Field, Input, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownSite } from "../figures/site-context";
import { useDraft, type Box } from "./drafts";
import { formStrings } from "./form.strings";

interface NumberFieldProps<Term extends keyof LeasePlan> {
  box: Box<Term>;
  notation: Notation;
  schema: z.ZodType<number | undefined>;
  /** What stands in while nothing is entered. */
  standIn?: { value: number; text: string };
  hints?: (string | false | undefined)[];
}

export function NumberField<Term extends keyof LeasePlan>(
  props: NumberFieldProps<Term>,
): ReactElement {
  const { box, notation, schema, standIn, hints = [] } = props;
  const [language, strings] = [useLanguage(), useStrings(formStrings)];
  const { appraisal } = useShownSite();
  const { draft, enter, type } = useDraft(box);
  const entered = box.numberIn(appraisal.plan[box.name]);
  const written = entered === undefined ? undefined : writeTerm(entered, notation);
  const unusual = entered !== undefined && appraisal.unusual[box.name];
  const unit = notation.unit[language];

  const kept = written ?? standIn?.text;
  const error =
    draft?.fault && `${draft.fault}\n${kept ? strings.keeps(kept, unit) : strings.notInUse}`;
  const inUse = entered ?? standIn?.value ?? 0;
  // A large sum is read back in 万, since a slipped zero is easy to miss.
  const compact = formatYuanCompact(inUse, language);
  const echo = notation === YUAN && compact !== formatYuan(inUse) && compact;
  return (
    <Field
      label={box.label}
      hint={[echo, ...hints].filter(Boolean).join(" · ")}
      error={error}
      className="w-1/2 px-1.5"
    >
      <Input
        label={box.label}
        unit={unit}
        inputMode="decimal"
        invalid={Boolean(error)}
        value={draft?.text ?? written?.replaceAll(",", "") ?? ""}
        placeholder={standIn?.text}
        onFocus={enter}
        onChangeText={(text) => type(text, readTerm(schema, text, notation, language))}
      />
      {unusual && (
        <Text variant="caption" tone="warning">
          {strings.unusual[unusual]}
        </Text>
      )}
    </Field>
  );
}
