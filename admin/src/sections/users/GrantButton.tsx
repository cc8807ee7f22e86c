import { grantSchema, PRODUCT_IDS, PRODUCTS } from "@hotel-invest/common/accounts";
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from "@mui/material";
import { useState, type ReactElement } from "react";
import {
  Form,
  FormDataConsumer,
  HttpError,
  NumberInput,
  SaveButton,
  SelectInput,
  TextInput,
  useRecordContext,
  useTranslate,
} from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { useAction } from "../../parts/use-action.ts";
import { validateWith } from "../../parts/validate-with.ts";
import { DistrictInput } from "./DistrictInput.tsx";

const BLANK = { productId: "credit-10" };

/** Gives the user what they paid for offline. */
export function GrantButton(): ReactElement {
  const translate = useTranslate();
  const say = useWording();
  const user = useRecordContext();
  const [open, setOpen] = useState(false);
  const grant = useAction((body: object) => api(`/admin/users/${user?.id}/grants`, { body }), {
    en: "Granted",
    zh: "已发放",
  });

  const submit = (values: object): Promise<unknown> =>
    grant.mutateAsync(values).then(
      () => setOpen(false),
      (error: unknown) => (error instanceof HttpError ? error.body?.errors : undefined),
    );

  return (
    <>
      <Button variant="contained" onClick={() => setOpen(true)}>
        {translate("resources.purchases.grant")}
      </Button>
      <Dialog open={open} maxWidth="xs" fullWidth>
        <DialogTitle>
          {translate("resources.purchases.grantTo", { name: user?.phone ?? user?.email })}
        </DialogTitle>
        <Form
          resource="purchases"
          record={BLANK}
          validate={validateWith(grantSchema)}
          onSubmit={submit}
        >
          <DialogContent sx={{ pt: 0 }}>
            <DialogContentText sx={{ mb: 2 }}>
              {translate("resources.purchases.grantNote")}
            </DialogContentText>
            <SelectInput
              source="productId"
              choices={PRODUCT_IDS.map((id) => ({ id, name: say(PRODUCTS[id].name) }))}
              isRequired
            />
            <FormDataConsumer>
              {({ formData }) =>
                formData.productId === "district-unlock" ? (
                  <DistrictInput />
                ) : (
                  <NumberInput
                    source="quantity"
                    defaultValue={1}
                    min={1}
                    shouldUnregister
                    isRequired
                  />
                )
              }
            </FormDataConsumer>
            <TextInput
              source="reference"
              helperText="resources.purchases.referenceNote"
              isRequired
            />
          </DialogContent>
          <DialogActions sx={{ px: 3, pb: 2 }}>
            <Button onClick={() => setOpen(false)}>{translate("ra.action.cancel")}</Button>
            <SaveButton label="ra.action.confirm" icon={<></>} alwaysEnable={!grant.isPending} />
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
}
