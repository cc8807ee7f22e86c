import { MULTIPLIERS } from "../cells/units.ts";

/**
 * A number with the 万 or the like that its format shows, not rounded. `0.0"万"` only adds the unit.
 * `0\.0,"万"` also divides: by 1,000 with its comma, and by 10 with its point.
 */
export function asShown(value: number, format: string): string {
  const [positive] = format.replace(/\[.*?\]|[_*]./g, "").split(";");
  const [, digits, commas, suffix] = /^(.*(?:[0#?]|General))(,*)(.*)$/i.exec(positive) ?? [];
  const from = Number(/^[^;]*\[>=?(\d+)\]/.exec(format)?.[1]);
  if (!digits || value < from) return String(value);
  const afterWrittenPoint = /(?:[\\!]\.|"\.")([0#?]+)$/.exec(digits)?.[1] ?? "";
  const scale = 3 * commas.length + afterWrittenPoint.length;
  const written = suffix.replace(/["\\!\s]/g, "");
  const names = Object.keys(MULTIPLIERS);
  // Naming the scale keeps a unit in the header from multiplying the value again.
  const unit = names.some((name) => written.startsWith(name))
    ? written
    : names.find((name) => MULTIPLIERS[name] === scale);
  const [mantissa, power] = value.toExponential().split("e");
  return unit ? `${Number(`${mantissa}e${Number(power) - scale}`)}${unit}` : String(value);
}
