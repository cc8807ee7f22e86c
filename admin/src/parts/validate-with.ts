import { describeIssue, faultText } from "@hotel-invest/common";
import { set } from "react-hook-form";
import type { z } from "zod";
import { currentLanguage } from "../language.ts";

/** A form's `validate`, from the schema that the server checks too. */
export const validateWith =
  (schema: z.ZodType) =>
  (values: unknown): object => {
    const issues = schema.safeParse(values, { error: describeIssue }).error?.issues ?? [];
    const errors = {};
    for (const { path, message } of issues.toReversed()) {
      set(errors, path.join(".") || "root.serverError", faultText(message, currentLanguage()));
    }
    return errors;
  };
