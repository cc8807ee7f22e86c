/**
 * Validation messages in both languages. zod carries one string for an issue, so a schema packs
 * both into it and whoever shows the issue, form or server, picks the reader's.
 */
import type { z } from "zod";
import type { Language, Wording } from "./wording.ts";

const SEPARATOR = "\u001f";

export const fault = (wording: Wording): string => wording.en + SEPARATOR + wording.zh;

export function faultText(message: string, language: Language): string {
  const [en, zh = en] = message.split(SEPARATOR);
  return { en, zh }[language];
}

const REQUIRED = fault({ en: "This is required", zh: "此项必填" });

function boundFault(origin: string, bound: unknown, relation: Wording): string {
  const units: Record<string, Wording> = {
    string: { en: " characters", zh: " 个字符" },
    array: { en: " items", zh: " 项" },
  };
  const unit = units[origin] ?? { en: "", zh: "" };
  return fault({
    en: `Must be ${relation.en} ${bound}${unit.en}`,
    zh: `${relation.zh} ${bound}${unit.zh}`,
  });
}

/** Plain words for the issues that a schema doesn't word itself. Pass as `{ error }` to `parse`. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input == null || issue.input === "") return REQUIRED;
  switch (issue.code) {
    case "too_small":
      return boundFault(
        issue.origin,
        issue.minimum,
        issue.inclusive ? { en: "at least", zh: "不能少于" } : { en: "more than", zh: "必须大于" },
      );
    case "too_big":
      return boundFault(
        issue.origin,
        issue.maximum,
        issue.inclusive ? { en: "at most", zh: "不能超过" } : { en: "less than", zh: "必须小于" },
      );
    case "invalid_value":
      return fault({
        en: `Must be one of: ${issue.values.join(", ")}`,
        zh: `只能是：${issue.values.join("、")}`,
      });
    case "invalid_type":
      if (issue.expected === "int") return fault({ en: "Enter a whole number", zh: "请输入整数" });
      if (issue.expected === "number") return fault({ en: "Enter a number", zh: "请输入数字" });
      return fault({ en: `Must be of type ${issue.expected}`, zh: `类型应为 ${issue.expected}` });
    default:
      return fault({ en: "This is not in the expected form", zh: "格式不正确" });
  }
}
