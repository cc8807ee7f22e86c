import { rejectionSchema } from "@hotel-invest/common/review";
import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from "@mui/material";
import { useState, type ReactElement } from "react";
import { Form, SaveButton, TextInput, useTranslate } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useAction } from "../../parts/use-action.ts";
import { validateWith } from "../../parts/validate-with.ts";
import type { ReviewItem } from "./ItemSummary.tsx";
import { REVIEW_WORDS } from "./review.strings.ts";

interface RejectButtonProps {
  resource: string;
  item: ReviewItem;
  /** Runs once the item is rejected. */
  andThen?(): Promise<unknown>;
}

const BLANK = { reason: "" };
const reasonSchema = rejectionSchema.pick({ reason: true });

/** Asks for a reason, then rejects a pending item or takes down a live one. */
export function RejectButton({ resource, item, andThen }: RejectButtonProps): ReactElement {
  const say = useWording();
  const translate = useTranslate();
  const [open, setOpen] = useState(false);
  const label = say(item.status === "live" ? REVIEW_WORDS.takeDown : REVIEW_WORDS.reject);
  const reject = useAction(async (values: object) => {
    const body = { ...values, version: item.version };
    await api(`/admin/${resource}/${item.id}/reject`, { body });
    setOpen(false);
    await andThen?.();
  }, REVIEW_WORDS.rejected);

  return (
    <>
      <Button color="error" variant="outlined" onClick={() => setOpen(true)}>
        {label}
      </Button>
      <Dialog open={open} maxWidth="xs" fullWidth>
        <DialogTitle>{item.title}</DialogTitle>
        <Form
          record={BLANK}
          validate={validateWith(reasonSchema)}
          onSubmit={(values: object) => reject.mutate(values)}
        >
          <DialogContent sx={{ py: 0 }}>
            <TextInput source="reason" label={say(REVIEW_WORDS.reason)} multiline autoFocus />
          </DialogContent>
          <DialogActions sx={{ px: 3, pb: 2 }}>
            <Button onClick={() => setOpen(false)}>{translate("ra.action.cancel")}</Button>
            <SaveButton label={label} icon={<></>} alwaysEnable={!reject.isPending} />
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
}
