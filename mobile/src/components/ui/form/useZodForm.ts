import { zodResolver } from "@hookform/resolvers/zod";
import { describeIssue } from "@hotel-invest/common";
import { useState } from "react";
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { useLanguage } from "@/i18n";
import { failureOf, type ApiFailure } from "@/services/failure";
import { newId } from "@/services/ids";

export interface ZodForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  /**
   * A press handler that validates, runs `save`, and shows what it throws beside the fields. `key`
   * stays the same until a save succeeds: a create sends it as its Idempotency-Key.
   */
  submit(save: (values: Output, key: string) => unknown): () => Promise<void>;
  /** A refusal that concerns no one field, for `FormError`. */
  failure: string | undefined;
}

const copyOf = (value: unknown): unknown => {
  if (Array.isArray(value)) return value.map(copyOf);
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, copyOf(inner)]));
};

/** An emptied field holds null, as undefined would bring its default back. `.optional()` wants undefined. */
function resolverFor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  const resolve = zodResolver(schema, { error: describeIssue });
  return (values, context, options) => {
    const blanked = copyOf(values) as Input;
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const path = issue.path.join(".");
      if (issue.code !== "custom" && get(values, path) === null) set(blanked, path, undefined);
    }
    return resolve(blanked, context, options);
  };
}

function showFailure<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { fields = {}, message }: ApiFailure,
): void {
  const entries = Object.entries(fields);
  const onScreen = entries.filter(([name]) => form.control._names.mount.has(name));
  onScreen.forEach(([name, text], index) =>
    form.setError(name as Path<Input>, { message: text }, { shouldFocus: index === 0 }),
  );
  if (onScreen.length === 0 || onScreen.length < entries.length) form.setError("root", { message });
}

/** react-hook-form on the schema that the server checks too. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  { mode = "onSubmit" }: { mode?: "onSubmit" | "onTouched" | "onChange" } = {},
): ZodForm<Input, Output> {
  const language = useLanguage();
  const form = useForm({ resolver: resolverFor(schema), defaultValues, mode });
  const [key, setKey] = useState(newId);
  return {
    ...form,
    failure: form.formState.errors.root?.message,
    submit: (save) => () =>
      form.handleSubmit(async (values) => {
        try {
          await save(values, key);
          setKey(newId());
        } catch (error) {
          showFailure(form, failureOf(error, language));
        }
      })(),
  };
}
