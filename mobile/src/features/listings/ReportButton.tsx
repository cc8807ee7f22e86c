import { newAbuseReportSchema } from "@hotel-invest/common/listings";
import { useState, type ReactElement } from "react";
import {
  Button,
  FormError,
  IconButton,
  Sheet,
  TextField,
  toast,
  useZodForm,
} from "@/components/ui";
import { useStrings } from "@/i18n";
import { useRequireSignIn } from "@/redux/gates";
import { useReportListingMutation } from "./listings.api";
import { listingStrings } from "./listings.strings";

export function ReportButton({ listingId }: { listingId: string }): ReactElement {
  const strings = useStrings(listingStrings);
  const requireSignIn = useRequireSignIn();
  const [open, setOpen] = useState(false);
  const [report] = useReportListingMutation();
  const form = useZodForm(newAbuseReportSchema, { targetId: listingId, reason: "" });
  const send = form.submit(async (values) => {
    await report(values).unwrap();
    setOpen(false);
    form.reset();
    toast(strings.reportSent);
  });
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={strings.report}
        onPress={() => requireSignIn(() => setOpen(true))}
      />
      <Sheet
        open={open}
        title={strings.reportTitle}
        onClose={() => setOpen(false)}
        footer={
          <Button label={strings.reportSend} loading={form.formState.isSubmitting} onPress={send} />
        }
      >
        <TextField
          control={form.control}
          name="reason"
          label={strings.reportReason}
          hint={strings.reportHint}
          multiline
        />
        <FormError form={form} />
      </Sheet>
    </>
  );
}
