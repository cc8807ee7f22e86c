import { UTCDateMini } from "@date-fns/utc/date/mini";
import { CHINA_OFFSET_MS } from "./months.ts";
import type { Language } from "./wording.ts";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { zhCN } from "date-fns/locale/zh-CN";

const LOCALES = { en: enUS, zh: zhCN };

const PATTERNS = {
  date: { en: "d MMM yyyy", zh: "yyyy年M月d日" },
  dateTime: { en: "d MMM yyyy, HH:mm", zh: "yyyy年M月d日 HH:mm" },
  weekdayTime: { en: "EEE d MMM, HH:mm", zh: "M月d日 EEE HH:mm" },
  weekday: { en: "EEE d MMM", zh: "M月d日 EEE" },
  day: { en: "d MMM", zh: "M月d日" },
  time: { en: "HH:mm", zh: "HH:mm" },
  month: { en: "MMM yyyy", zh: "yyyy年M月" },
  shortMonth: { en: "MMM", zh: "M月" },
};
type DateStyle = keyof typeof PATTERNS;

/** An instant, or a month such as "2026-03", in China's time wherever the phone is. */
export function formatDate(
  value: string | number | Date,
  language: Language,
  style: DateStyle = "date",
): string {
  // Shifted by hand, because time-zone libraries ask `Intl` for offsets, which Hermes can't give.
  const clock = new UTCDateMini(new Date(value).getTime() + CHINA_OFFSET_MS);
  return format(clock, PATTERNS[style][language], { locale: LOCALES[language] });
}
