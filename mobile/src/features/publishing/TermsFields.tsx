import { LISTING_TYPES, TITLE_LENGTH } from "@hotel-invest/common/listings";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { NumberField, Segmented, TextField, YuanField } from "@/components/ui";
import { listingStrings } from "@/features/listings/listings.strings";
import { useStrings } from "@/i18n";
import type { ListingForm } from "./listing-form.schema";
import { publishingStrings } from "./publishing.strings";

/** What is on offer, and for how much. */
export function TermsFields({ form: { control, setValue } }: { form: ListingForm }): ReactElement {
  const strings = useStrings(publishingStrings);
  const labels = useStrings(listingStrings);
  const [type, title] = useWatch({ control, name: ["type", "title"] });
  const isTransfer = type === "transfer";
  return (
    <>
      <Segmented
        label={labels.type}
        options={LISTING_TYPES.map((value) => ({ value, label: strings.types[value] }))}
        value={type}
        onChange={(chosen) => setValue("type", chosen, { shouldDirty: true })}
      />
      <TextField
        control={control}
        name="title"
        label={strings.title}
        hint={strings.titleCount([...title.trim()].length, TITLE_LENGTH.min, TITLE_LENGTH.max)}
      />
      {isTransfer && <YuanField control={control} name="priceCents" label={labels.price} />}
      <View className="flex-row gap-3">
        <YuanField
          control={control}
          name="monthlyRentCents"
          label={labels.rent}
          placeholder={isTransfer ? strings.optional : undefined}
          className="flex-1"
        />
        <NumberField
          control={control}
          name="leaseRemainingMonths"
          label={labels.remainingLease}
          placeholder={strings.optional}
          unit={strings.monthsUnit}
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <NumberField
          control={control}
          name="rooms"
          label={labels.rooms}
          hint={isTransfer ? undefined : strings.plannedRooms}
          inputMode="numeric"
          className="flex-1"
        />
        <NumberField
          control={control}
          name="areaSqm"
          label={labels.area}
          unit={labels.sqm}
          className="flex-1"
        />
      </View>
    </>
  );
}
