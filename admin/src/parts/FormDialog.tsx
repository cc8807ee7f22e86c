import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { Form, HttpError, SaveButton, useTranslate } from "react-admin";
import type { z } from "zod";
import { validateWith } from "./validate-with.ts";

interface FormDialogProps {
  open: boolean;
  onClose(): void;
  title: string;
  /** Whose strings label the inputs. */
  resource?: string;
  /** The values to start from. It must be the same object on each render, or the form resets. */
  blank: object;
  schema: z.ZodType;
  /** From `useAction`. */
  action: { mutateAsync(values: object): Promise<unknown>; isPending: boolean };
  submitLabel: string;
  children: ReactNode;
}

/** Closes once its action succeeds. Otherwise it keeps what was typed, and marks the fields at fault. */
export function FormDialog(props: FormDialogProps): ReactElement {
  const { open, onClose, title, resource, blank, schema, action, submitLabel, children } = props;
  const translate = useTranslate();
  const submit = (values: object): Promise<unknown> =>
    action
      .mutateAsync(values)
      .then(onClose, (error: unknown) =>
        error instanceof HttpError ? error.body?.errors : undefined,
      );
  return (
    <Dialog open={open} maxWidth="xs" fullWidth>
      <DialogTitle>{title}</DialogTitle>
      <Form resource={resource} record={blank} validate={validateWith(schema)} onSubmit={submit}>
        <DialogContent sx={{ py: 0 }}>{children}</DialogContent>
        <DialogActions sx={{ px: 3, pb: 2 }}>
          <Button onClick={onClose}>{translate("ra.action.cancel")}</Button>
          <SaveButton label={submitLabel} icon={<></>} alwaysEnable={!action.isPending} />
        </DialogActions>
      </Form>
    </Dialog>
  );
}
