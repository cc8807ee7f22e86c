/** Saving a record keeps what another operator changed in it meanwhile. */
import { HttpError } from "react-admin";
import { currentLanguage } from "../language.ts";

type Fields = Record<string, unknown>;

const CHANGED_MEANWHILE = {
  en: "Someone else changed this meanwhile. Save again to replace their version",
  zh: "这一项刚被他人修改，再次保存将覆盖对方的内容",
};

/** A video's signed URL changes by itself. */
const textOf = (value: unknown): string =>
  JSON.stringify(value ?? null, (key, inner: unknown) => (key === "videoUrl" ? undefined : inner));

/** The other versions that this operator has been shown. */
const shown = new Set<string>();

export function mergeEdits(opened: Fields, mine: Fields, theirs: Fields): Fields {
  const differs = (field: string, a: Fields, b: Fields): boolean =>
    textOf(a[field]) !== textOf(b[field]);
  const edited = Object.keys(mine).filter((field) => differs(field, opened, mine));
  const clashes = edited.filter(
    (field) => differs(field, opened, theirs) && differs(field, mine, theirs),
  );
  if (clashes.length > 0 && !shown.has(textOf(theirs))) {
    shown.add(textOf(theirs));
    const message = CHANGED_MEANWHILE[currentLanguage()];
    const errors = clashes.map((field) => [
      field,
      typeof theirs[field] === "string" ? `${message}: ${theirs[field]}` : message,
    ]);
    throw new HttpError(message, 409, {
      errors: { ...Object.fromEntries(errors), root: { serverError: message } },
    });
  }
  return { ...theirs, ...Object.fromEntries(edited.map((field) => [field, mine[field]])) };
}
