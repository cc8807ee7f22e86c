import type { ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-admin";
import { useWording } from "../language.ts";

const CHINA = ":00+08:00";

const toClock = (instant?: string | null): string =>
  instant ? new Date(Date.parse(instant) + 8 * 3_600_000).toISOString().slice(0, 16) : "";

/** An instant, typed in China's time wherever the operator is. */
export function TimeInput(props: TextInputProps): ReactElement {
  const say = useWording();
  return (
    <TextInput
      type="datetime-local"
      helperText={say({ en: "Time in China", zh: "北京时间" })}
      slotProps={{ inputLabel: { shrink: true } }}
      // What was typed is shown as it is, since a year passes through 0002 on its way to 2027.
      format={(value) => (value?.endsWith(CHINA) ? value.slice(0, -CHINA.length) : toClock(value))}
      parse={(clock) => (clock ? clock + CHINA : null)}
      {...props}
    />
  );
}
