import { quoteFormSchema } from "@hotel-invest/common/mall";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button, FormError, NumberField, Sheet, TextField, useZodForm } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useRequireSignIn } from "@/redux/gates";
import { useOnline } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { useRequestQuoteMutation } from "./mall.api";
import { mallStrings } from "./mall.strings";

/** The form outlives its sheet, so closing the sheet loses nothing typed. */
export function QuoteButton({ itemId }: { itemId: string }): ReactElement {
  const strings = useStrings(mallStrings);
  const online = useOnline();
  const requireSignIn = useRequireSignIn();
  const [open, setOpen] = useState(false);
  const [requestQuote] = useRequestQuoteMutation();
  const form = useZodForm(quoteFormSchema, { note: "", quantity: null });
  const send = form.submit(async (values, clientId) => {
    const { conversationId } = await requestQuote({ ...values, itemId, clientId }).unwrap();
    form.reset();
    setOpen(false);
    router.push(ROUTES.chat(conversationId));
  });
  return (
    <>
      <Button
        label={strings.requestQuote}
        className="flex-1"
        disabled={!online}
        onPress={() => requireSignIn(() => setOpen(true))}
      />
      <Sheet
        open={open}
        title={strings.requestQuote}
        onClose={() => setOpen(false)}
        footer={
          <Button
            label={strings.sendRequest}
            loading={form.formState.isSubmitting}
            onPress={send}
          />
        }
      >
        <TextField
          control={form.control}
          name="note"
          label={strings.quoteNote}
          hint={strings.quoteNoteHint}
          multiline
        />
        <NumberField
          control={form.control}
          name="quantity"
          label={strings.quantity}
          inputMode="numeric"
        />
        <FormError form={form} />
      </Sheet>
    </>
  );
}
