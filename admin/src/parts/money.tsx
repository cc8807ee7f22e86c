import { formatYuan, parseYuan } from "@hotel-invest/common";
import { InputAdornment, TextField } from "@mui/material";
import { useState, type ReactElement } from "react";
import {
  FieldTitle,
  InputHelperText,
  useFieldValue,
  useInput,
  useResourceContext,
  type InputProps,
} from "react-admin";

export function YuanField({ source }: { source: string; label?: string }): ReactElement {
  const cents: number | null | undefined = useFieldValue({ source });
  return <span>{cents == null ? "–" : formatYuan(cents, cents % 100 ? 2 : 0)}</span>;
}

/** Nothing is null. What isn't an amount stays text, for the form's schema to refuse. */
const readAmount = (text: string): number | string | null =>
  text.trim() === "" ? null : (parseYuan(text) ?? text);

/** Typed in yuan, as in `1,200` or `300万`, and held in fen. */
export function YuanInput(props: InputProps): ReactElement {
  const { id, field, fieldState, isRequired } = useInput(props);
  const resource = useResourceContext();
  const [typed, setTyped] = useState("");
  const held = typeof field.value === "number" ? String(field.value / 100) : field.value;
  return (
    <TextField
      id={id}
      name={field.name}
      inputRef={field.ref}
      label={
        <FieldTitle
          label={props.label}
          source={props.source}
          resource={resource}
          isRequired={isRequired}
        />
      }
      value={readAmount(typed) === field.value ? typed : held}
      onChange={({ target }) => {
        setTyped(target.value);
        field.onChange(readAmount(target.value));
      }}
      onBlur={field.onBlur}
      error={fieldState.invalid}
      helperText={
        <InputHelperText error={fieldState.error?.message} helperText={props.helperText} />
      }
      slotProps={{ input: { startAdornment: <InputAdornment position="start">¥</InputAdornment> } }}
    />
  );
}
