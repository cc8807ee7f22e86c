import { rejectionSchema } from "@hotel-invest/common/review";
import { Button } from "@mui/material";
import { useState, type ReactElement } from "react";
import { TextInput } from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { FormDialog } from "../../parts/FormDialog.tsx";
import { useAction } from "../../parts/use-action.ts";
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
      <FormDialog
        open={open}
        onClose={() => setOpen(false)}
        title={item.title}
        blank={BLANK}
        schema={reasonSchema}
        action={reject}
        submitLabel={label}
      >
        <TextInput source="reason" label={say(REVIEW_WORDS.reason)} multiline autoFocus />
      </FormDialog>
    </>
  );
}
