/** Number formats that show a figure in 万 or the like, which the cell's value alone doesn't tell. */
import { MULTIPLIERS } from "../cells/units.ts";

/** A value is shown divided by ten to the power `scale`, and followed by `unit`. */
export interface LargeUnitFormat {
  scale: number;
  unit: string;
  /** Smaller values are shown plainly, as with `[>=10000]`. */
  from: number;
}

/** `0.0"万"` only adds the unit. `0\.0,"万"` also divides: by 1,000 with its comma, and by 10 with its point. */
export function largeUnitFormat(code: string): LargeUnitFormat | undefined {
  const [positive] = code.replace(/\[.*?\]|[_*]./g, "").split(";");
  const [, digits, commas, suffix] = /^(.*(?:[0#?]|General))(,*)(.*)$/i.exec(positive) ?? [];
  if (!digits) return undefined;
  const afterWrittenPoint = /(?:[\\!]\.|"\.")([0#?]+)$/.exec(digits)?.[1] ?? "";
  const scale = 3 * commas.length + afterWrittenPoint.length;
  const written = suffix.replace(/["\\!\s]/g, "");
  const names = Object.keys(MULTIPLIERS);
  // Naming the scale keeps a unit in the header from multiplying the value again.
  const unit = names.some((name) => written.startsWith(name))
    ? written
    : names.find((name) => MULTIPLIERS[name] === scale);
  const from = Number(/^[^;]*\[>=?(\d+)\]/.exec(code)?.[1] ?? -Infinity);
  return unit ? { scale, unit, from } : undefined;
}

/** As the sheet shows it, but not rounded. */
export function inLargeUnit(value: number, { scale, unit, from }: LargeUnitFormat): string {
  if (value < from) return String(value);
  const [digits, power] = value.toExponential().split("e");
  return `${Number(`${digits}e${Number(power) - scale}`)}${unit}`;
}
