import { useIsMutating } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import {
  Create,
  DeleteButton,
  SaveButton,
  SimpleForm,
  Toolbar,
  type ResourceProps,
} from "react-admin";
import type { z } from "zod";
import { FreshEdit } from "./FreshEdit.tsx";
import { validateWith } from "./validate-with.ts";

interface RecordFormProps {
  schema: z.ZodType;
  /** What stands beside Save, in place of Delete. Null is nothing. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The key of an upload whose result goes into the form, which therefore waits for it. */
export const FORM_UPLOAD = ["form-upload"];

/** Checks what the server will, and asks before what was typed is lost. */
export function RecordForm({
  schema,
  actions = <DeleteButton />,
  children,
}: RecordFormProps): ReactElement {
  const isUploading = useIsMutating({ mutationKey: FORM_UPLOAD }) > 0;
  const toolbar = (
    <Toolbar sx={{ justifyContent: "space-between" }}>
      <SaveButton disabled={isUploading || undefined} />
      {actions}
    </Toolbar>
  );
  return (
    <SimpleForm
      validate={validateWith(schema)}
      toolbar={toolbar}
      warnWhenUnsavedChanges
      sx={{ maxWidth: 760 }}
    >
      {children}
    </SimpleForm>
  );
}

/** A resource's two pages around one form. A new record starts as `blank`. */
export const formPages = (
  form: ReactNode,
  blank?: object,
): Pick<ResourceProps, "create" | "edit"> => ({
  create: (
    <Create redirect="list" record={blank}>
      {form}
    </Create>
  ),
  edit: <FreshEdit>{form}</FreshEdit>,
});
