import { grantSchema, PRODUCT_IDS, PRODUCTS } from "@hotel-invest/common/accounts";
import { Button, DialogContentText } from "@mui/material";
import { useState, type ReactElement } from "react";
import {
  FormDataConsumer,
  NumberInput,
  SelectInput,
  TextInput,
  useRecordContext,
  useTranslate,
} from "react-admin";
import { api } from "../../api.ts";
import { useWording } from "../../language.ts";
import { FormDialog } from "../../parts/FormDialog.tsx";
import { useAction } from "../../parts/use-action.ts";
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

  return (
    <>
      <Button variant="contained" onClick={() => setOpen(true)}>
        {translate("resources.purchases.grant")}
      </Button>
      <FormDialog
        open={open}
        onClose={() => setOpen(false)}
        title={translate("resources.purchases.grantTo", { name: user?.phone ?? user?.email })}
        resource="purchases"
        blank={BLANK}
        schema={grantSchema}
        action={grant}
        submitLabel="ra.action.confirm"
      >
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
              <NumberInput source="quantity" defaultValue={1} min={1} shouldUnregister isRequired />
            )
          }
        </FormDataConsumer>
        <TextInput source="reference" helperText="resources.purchases.referenceNote" isRequired />
      </FormDialog>
    </>
  );
}
