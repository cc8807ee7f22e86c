/** A chart in words, for those who can't see it. */
import type { Language } from "../wording.ts";
import type { ChartValue } from "./frame.ts";

interface Series {
  name: string;
  values: readonly ChartValue[];
}

export function describeSeries(
  { name, values }: Series,
  labels: readonly string[],
  format: (value: number) => string,
  language: Language,
): string {
  const known = values.flatMap((value, slot) => (value === null ? [] : [{ value, slot }]));
  if (known.length === 0) return { en: `${name}: no data.`, zh: `${name}：暂无数据。` }[language];

  const ranked = [...known].sort((a, b) => a.value - b.value);
  const [first, last, low, high] = [
    known[0],
    known[known.length - 1],
    ranked[0],
    ranked[ranked.length - 1],
  ].map(({ value, slot }) => `${labels[slot]} ${format(value)}`);
  const gaps = values.length - known.length;

  if (language === "zh") {
    const shape = known.length > 1 ? `从 ${first} 到 ${last}；最低 ${low}，最高 ${high}` : first;
    return `${name}：${shape}${gaps ? `；${gaps} 处无数据` : ""}。`;
  }
  const shape = known.length > 1 ? `from ${first} to ${last}; low ${low}, high ${high}` : first;
  return `${name}: ${shape}${gaps ? `; ${gaps} missing` : ""}.`;
}
