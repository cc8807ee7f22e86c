import type { Listing, ListingFields } from "@hotel-invest/common/listings";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  confirm,
  FormError,
  Screen,
  Text,
  TextField,
  useLeaveGuard,
  useZodForm,
} from "@/components/ui";
import { listingStrings } from "@/features/listings/listings.strings";
import { StatusNotice } from "@/features/listings/StatusNotice";
import { PhotoPickerField } from "@/features/uploads/PhotoPickerField";
import { useStrings } from "@/i18n";
import { goBack } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { listingFormSchema, type ListingFormValues } from "./listing-form.schema";
import { PlaceFields } from "./PlaceFields";
import { publishingStrings } from "./publishing.strings";
import { TermsFields } from "./TermsFields";
import { useAddressPin } from "./useAddressPin";
import { useSaveListing, type SaveTarget } from "./useSaveListing";

export interface EditorProps extends SaveTarget {
  initial: ListingFields;
  /** As the server has it, unless the form starts from something unsent. */
  saved?: Listing;
}

type Intent = ListingFormValues["status"];

const FIELD_ORDER = [
  "title",
  "priceCents",
  "monthlyRentCents",
  "leaseRemainingMonths",
  "rooms",
  "areaSqm",
  "address",
  "lat",
] as const;

export function ListingEditor({ initial, saved, ...target }: EditorProps): ReactElement {
  const strings = useStrings(publishingStrings);
  const labels = useStrings(listingStrings);
  const form = useZodForm(listingFormSchema, { ...initial, status: "pending" });
  const { control, formState } = form;
  const isLive = saved?.status === "live";
  const pin = useAddressPin(form);
  const saveListing = useSaveListing(target);
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const [saving, setSaving] = useState<Intent>();

  const validateAndSave = form.submit(async (values) => {
    const question = { title: strings.unlistTitle, message: strings.unlistMessage };
    if (isLive && !(await confirm({ ...question, confirmLabel: strings.submit }))) return;
    const leavesReview = saved?.status === "pending" && values.status === "draft";
    if (leavesReview && !(await confirm(strings.leaveReview))) return;
    const isMoved = (["address", "lat", "lng"] as const).some(
      (name) => values[name] !== saved?.[name],
    );
    if (!(await saveListing(values, isMoved))) return;
    allowLeaving();
    if (target.isNew) router.dismissTo(ROUTES.myListings);
    else goBack();
  });

  async function save(intent: Intent): Promise<void> {
    setSaving(intent);
    form.setValue("status", intent);
    // A lease has no price field, so one typed before the type was changed must not travel.
    if (form.getValues("type") === "lease") form.setValue("priceCents", null);
    await pin.followAddress();
    await validateAndSave();
    setSaving(undefined);
    // The map can't take the focus, which is what scrolls a fault into view.
    const faulty = FIELD_ORDER.find((name) => form.getFieldState(name).invalid);
    if (faulty) form.setFocus(faulty === "lat" ? "address" : faulty);
  }

  const footer = (
    <>
      <FormError form={form} />
      {Object.keys(formState.errors).some((name) => name !== "root") && (
        <Text variant="caption" tone="destructive">
          {strings.fixFields}
        </Text>
      )}
      <View className="flex-row gap-3">
        {!isLive && (
          <Button
            label={strings.saveDraft}
            variant="outline"
            loading={saving === "draft"}
            disabled={saving === "pending"}
            onPress={() => save("draft")}
          />
        )}
        <Button
          label={strings.submit}
          className="flex-1"
          loading={saving === "pending"}
          disabled={saving === "draft" || (isLive && !formState.isDirty)}
          onPress={() => save("pending")}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={target.isNew ? strings.newTitle : strings.editTitle}
      subtitle={labels.free}
      footer={footer}
    >
      {saved?.status === "rejected" && <StatusNotice listing={saved} />}
      <TermsFields form={form} />
      <PlaceFields form={form} pin={pin} />
      <TextField
        control={control}
        name="description"
        label={labels.description}
        placeholder={strings.optional}
        multiline
      />
      <PhotoPickerField control={control} name="photoUrls" label={strings.photos} />
    </Screen>
  );
}
