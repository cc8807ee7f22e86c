import type { ReactElement } from "react";
import { useFieldValue } from "react-admin";

// Swedish writes dates as ISO does: 2027-03-01 14:30.
const CHINA_TIME = new Intl.DateTimeFormat("sv", {
  timeZone: "Asia/Shanghai",
  dateStyle: "short",
  timeStyle: "short",
});

/** An instant in China's time, wherever the operator is. */
export function TimeField({ source }: { source: string; label?: string }): ReactElement {
  const instant: string | null | undefined = useFieldValue({ source });
  return (
    <span style={{ whiteSpace: "nowrap" }}>
      {instant ? CHINA_TIME.format(new Date(instant)) : "–"}
    </span>
  );
}
