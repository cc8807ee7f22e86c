import { boundsAround } from "@hotel-invest/common";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Field, Notice, TextField, useField } from "@/components/ui";
import { PinField } from "@/features/places";
import { useStrings } from "@/i18n";
import type { ListingForm } from "./listing-form.schema";
import { publishingStrings } from "./publishing.strings";
import type { AddressPin } from "./useAddressPin";

const DISTRICT_VIEW_KM = 5;

export function PlaceFields(props: { form: ListingForm; pin: AddressPin }): ReactElement {
  const strings = useStrings(publishingStrings);
  const { control } = props.form;
  const { lookup, followAddress, placeByHand } = props.pin;
  const { error } = useField({ control, name: "lat" });
  const [lat, lng] = useWatch({ control, name: ["lat", "lng"] });
  const usualHint = lat === null ? strings.addressHint : strings.pinStays;
  return (
    <>
      <TextField
        control={control}
        name="address"
        label={strings.address}
        hint={lookup.state === "found" ? strings.pinFound(lookup.match.label) : usualHint}
        onBlur={followAddress}
      />
      {lookup.state !== "none" && lookup.state !== "found" && (
        <Notice tone="warning" message={strings.lookups[lookup.state]} />
      )}
      <Field label={strings.pin} error={error}>
        <PinField
          value={lat === null || lng === null ? null : { lat, lng }}
          focus={
            lookup.state === "rough" ? boundsAround(lookup.match, DISTRICT_VIEW_KM) : undefined
          }
          onChange={placeByHand}
        />
      </Field>
    </>
  );
}
