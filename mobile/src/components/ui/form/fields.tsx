import { faultText, formatYuanCompact, parseNumber, parseYuan } from "@hotel-invest/common";
import { useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseControllerReturn,
} from "react-hook-form";
import { useLanguage, useStrings } from "@/i18n";
import { Notice } from "../Badge";
import { Chip } from "../Chips";
import { CityPicker, type CityPickerProps } from "../CityPicker";
import { Field, type FieldProps } from "../Field";
import { Input, type InputProps } from "../Input";
import { kitStrings } from "../kit.strings";
import { Select, type SelectProps } from "../Select";

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type Unbound<Props> = Omit<Props, "value" | "onChange" | "error">;
type TypedProps = Unbound<FieldProps & InputProps>;

/** For a control of a feature's own: its value, and its error in the reader's language. */
export function useField<Values extends FieldValues, Output>(
  bound: Bound<Values, Output>,
): UseControllerReturn<Values>["field"] & { error: string | undefined } {
  const { field, fieldState } = useController(bound);
  const language = useLanguage();
  const message = fieldState.error?.message;
  return { ...field, error: message && faultText(message, language) };
}

function LabelledInput({
  hint,
  error,
  className,
  ...input
}: FieldProps & InputProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error} className={className}>
      <Input
        invalid={Boolean(error)}
        className={input.multiline ? "min-h-28" : undefined}
        {...input}
      />
    </Field>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & TypedProps): ReactElement {
  const { value, onChange, onBlur, ref, error } = useField({ control, name });
  return (
    <LabelledInput
      {...rest}
      {...{ ref, error }}
      onBlur={(event) => {
        onBlur();
        rest.onBlur?.(event);
      }}
      value={value ?? ""}
      onChangeText={onChange}
    />
  );
}

interface Notation {
  read(text: string): number | null;
  write(value: number): string;
}

/**
 * The text as typed, beside the number that the form holds: null if blank, NaN if unreadable.
 * The text is replaced only when something other than typing changes the number.
 */
function useTypedNumber(
  { value, onChange }: { value?: number | null; onChange(value: number | null): void },
  { read, write }: Notation,
): { text: string; isFresh: boolean; change(text: string): void } {
  const [typed, setTyped] = useState("");
  const numberIn = (text: string): number | null =>
    text.trim() === "" ? null : (read(text) ?? NaN);
  const written = value == null ? "" : write(value);
  const isFresh = Object.is(numberIn(typed), value ?? null) || Number.isNaN(value);
  return {
    text: isFresh ? typed : written,
    isFresh,
    change(text) {
      setTyped(text);
      onChange(numberIn(text));
    },
  };
}

const PLAIN: Notation = { read: parseNumber, write: String };
const YUAN: Notation = { read: parseYuan, write: (cents) => String(cents / 100) };

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & TypedProps): ReactElement {
  const field = useField({ control, name });
  const { onBlur, ref, error } = field;
  const { text, change } = useTypedNumber(field, PLAIN);
  return (
    <LabelledInput
      inputMode="decimal"
      {...rest}
      {...{ onBlur, ref, error }}
      value={text}
      onChangeText={change}
    />
  );
}

const ECHO_FROM_CENTS = 1_000_000;
const SHORT_NUMBER = /^\d{1,4}(\.\d+)?$/;

/** Typed in yuan, with 万 and 亿 if wanted, and held in fen. A large sum is read back below. */
export function YuanField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...rest
}: Bound<Values, Output> & TypedProps): ReactElement {
  const field = useField({ control, name });
  const { value, onBlur, ref, error } = field;
  const language = useLanguage();
  const { notAnAmount, yuan } = useStrings(kitStrings);
  const echo = value >= ECHO_FROM_CENTS ? formatYuanCompact(value, language) : undefined;
  const typed = useTypedNumber(field, YUAN);
  // A number pad has no 万, so it is offered beside a short number that has just been typed.
  const offersWan = language === "zh" && typed.isFresh && SHORT_NUMBER.test(typed.text);
  return (
    <LabelledInput
      unit={yuan}
      shortcut={
        offersWan && (
          <Chip label="万" tabIndex={-1} onPress={() => typed.change(`${typed.text}万`)} />
        )
      }
      inputMode="decimal"
      {...rest}
      {...{ onBlur, ref }}
      value={typed.text}
      onChangeText={typed.change}
      hint={[echo, hint].filter(Boolean).join(" · ")}
      error={error && Number.isNaN(value) ? notAnAmount : error}
    />
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Unbound<SelectProps<unknown>>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return <Select {...rest} {...{ value, onChange, error }} />;
}

export function CityField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Unbound<CityPickerProps>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return <CityPicker {...rest} {...{ value, onChange, error }} />;
}

/** Goes beside the submit button. */
export function FormError({
  form,
}: {
  form: { failure: string | undefined };
}): ReactElement | null {
  const language = useLanguage();
  return form.failure ? (
    <Notice tone="destructive" message={faultText(form.failure, language)} />
  ) : null;
}
