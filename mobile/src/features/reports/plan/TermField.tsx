import { formatYuanCompact } from "@hotel-invest/common";
import { createContext, use, useEffect, useState, type ReactElement } from "react";
import { Field, Input } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownSite } from "../figures/site-context";
import { useEditReport } from "../library/useReports";
import {
  originOf,
  readTerm,
  termInUse,
  TERMS,
  writeAssumed,
  writeTerm,
  type Notation,
  type Term,
} from "./plan-terms";
import { planStrings } from "./plan.strings";

/** Told a field's label while its text is at fault, so that the answer can say that it is left out. */
export const FaultContext = createContext<(label: string, faulty: boolean) => void>(
  () => undefined,
);

/** A sum this large is read back in 万, since a slipped zero is easy to miss. */
const ECHO_FROM_CENTS = 1_000_000;

interface TermFieldProps {
  name: Term;
  /** For a second way to type the same term. */
  label?: string;
  notation?: Notation;
}

/** Stores its term on each keystroke that leaves a valid number. Blank means the default. */
export function TermField({ name, ...custom }: TermFieldProps): ReactElement {
  const [{ report, appraisal }, language, onFault] = [
    useShownSite(),
    useLanguage(),
    use(FaultContext),
  ];
  const hints: Partial<Record<Term, string>> = useStrings(planStrings).hints;
  const edit = useEditReport(report.id);
  const { label = TERMS[name].label[language], notation = TERMS[name].notation } = custom;
  const [entered, inUse] = [appraisal.plan[name], termInUse(appraisal, name)];

  // The text stays as it was typed for as long as the plan holds what it stands for.
  const [typed, setTyped] = useState("");
  const { value: meant, fault } = readTerm(name, typed, notation, language);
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
    const { value } = readTerm(name, text, notation, language);
    const { [name]: _before, ...others } = appraisal.plan;
    edit({
      plan: { ...others, tier: appraisal.tier, ...(value !== undefined && { [name]: value }) },
    });
  }

  const isLargeSum = !custom.notation && name.endsWith("Cents") && (inUse ?? 0) >= ECHO_FROM_CENTS;
  const hint = [
    isLargeSum && formatYuanCompact(inUse ?? 0, language),
    entered === undefined && inUse !== undefined && originOf(appraisal, name, language),
    hints[name],
  ];
  return (
    <Field
      label={label}
      hint={hint.filter(Boolean).join(" · ")}
      error={faulty ? fault : undefined}
      className="w-1/2 px-1.5"
    >
      <Input
        label={label}
        unit={notation.unit[language]}
        inputMode="decimal"
        invalid={faulty}
        value={isCurrent ? typed : written}
        placeholder={inUse === undefined ? undefined : writeAssumed(name, inUse, notation)}
        onChangeText={type}
      />
    </Field>
  );
}
