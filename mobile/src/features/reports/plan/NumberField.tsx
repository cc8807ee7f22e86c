import { formatYuan, formatYuanCompact } from "@hotel-invest/common";
import { createContext, use, useEffect, useState, type ReactElement } from "react";
import type { z } from "zod";
import { Field, Input, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { readTerm, writeTerm, YUAN, type Notation } from "./notation";
import { planStrings } from "./plan.strings";

/** Told a field's label while its text is at fault, so that the answer can say that it is left out. */
export const FaultContext = createContext<(label: string, faulty: boolean) => void>(
  () => undefined,
);

interface NumberFieldProps {
  label: string;
  notation: Notation;
  schema: z.ZodType<number | undefined>;
  entered: number | undefined;
  /** What stands in while nothing is entered. */
  standIn?: { value: number; text: string };
  hints?: (string | false | undefined)[];
  unusual?: "low" | "high";
  onChange(value: number | undefined): void;
}

/** Reports its number on each keystroke. A blank or faulty text is no number. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { label, notation, schema, entered, standIn, hints = [], unusual, onChange } = props;
  const [language, strings, onFault] = [useLanguage(), useStrings(planStrings), use(FaultContext)];

  // The text stays as it was typed for as long as the plan holds what it stands for.
  const [typed, setTyped] = useState("");
  const { value: meant, fault } = readTerm(schema, typed, notation, language);
  const isCurrent = meant === entered;
  const written = entered === undefined ? "" : writeTerm(entered, notation).replaceAll(",", "");
  const faulty = isCurrent && fault !== undefined;
  useEffect(() => {
    onFault(label, faulty);
    return () => onFault(label, false);
  }, [onFault, label, faulty]);

  function type(text: string): void {
    setTyped(text);
    // Half of a mistyped number must not stay in the plan, so a fault clears the term.
    onChange(readTerm(schema, text, notation, language).value);
  }

  const inUse = entered ?? standIn?.value ?? 0;
  // A large sum is read back in 万, since a slipped zero is easy to miss.
  const compact = formatYuanCompact(inUse, language);
  const echo = notation === YUAN && compact !== formatYuan(inUse) && compact;
  return (
    <Field
      label={label}
      hint={[echo, ...hints].filter(Boolean).join(" · ")}
      error={faulty ? fault : undefined}
      className="w-1/2 px-1.5"
    >
      <Input
        label={label}
        unit={notation.unit[language]}
        inputMode="decimal"
        invalid={faulty}
        value={isCurrent ? typed : written}
        placeholder={standIn?.text}
        onChangeText={type}
      />
      {unusual && (
        <Text variant="caption" tone="warning">
          {strings.unusual[unusual]}
        </Text>
      )}
    </Field>
  );
}
