import { newAbuseReportSchema, type NewAbuseReport } from "@hotel-invest/common/listings";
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
import { useReportAbuseMutation } from "./abuse.api";
import { abuseStrings } from "./abuse.strings";

interface ReportButtonProps extends Omit<NewAbuseReport, "reason"> {
  title: string;
  hint: string;
}

export function ReportButton({ title, hint, ...target }: ReportButtonProps): ReactElement {
  const strings = useStrings(abuseStrings);
  const requireSignIn = useRequireSignIn();
  const [open, setOpen] = useState(false);
  const [report] = useReportAbuseMutation();
  const form = useZodForm(newAbuseReportSchema, { ...target, reason: "" });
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
        title={title}
        onClose={() => setOpen(false)}
        footer={
          <Button label={strings.reportSend} loading={form.formState.isSubmitting} onPress={send} />
        }
      >
        <TextField
          control={form.control}
          name="reason"
          label={strings.reportReason}
          hint={hint}
          multiline
        />
        <FormError form={form} />
      </Sheet>
    </>
  );
}
