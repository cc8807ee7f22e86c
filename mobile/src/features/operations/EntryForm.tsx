import { faultText, monthAt, monthText } from "@hotel-invest/common";
import { COST_CATEGORIES } from "@hotel-invest/common/market";
import {
  COMPETITOR_RADIUS_KM,
  opsEntryFieldsSchema,
  type OpsEntry,
  type OpsEntryFields,
} from "@hotel-invest/common/operations";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  Field,
  FormError,
  Notice,
  NumberField,
  Screen,
  Section,
  SelectField,
  TextField,
  useField,
  useLeaveGuard,
  useZodForm,
  YuanField,
} from "@/components/ui";
import { PinField } from "@/features/places";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useTierOptions } from "@/i18n/useTierOptions";
import { useOnline } from "@/redux/hooks";
import { useSaveOpsEntryMutation } from "./operations.api";
import { operationsStrings } from "./operations.strings";

const MONTHS_OFFERED = 36;

interface EntryFormProps {
  title: string;
  /** With an id, that entry is replaced. */
  start: Partial<OpsEntryFields> & { id?: string };
  onSaved(entry: OpsEntry): void;
}

export function EntryForm({ title, start, onSaved }: EntryFormProps): ReactElement {
  const strings = useStrings(operationsStrings);
  const language = useLanguage();
  const online = useOnline();
  const [lastMonth] = useState(() => monthAt(new Date()) - 1);
  const form = useZodForm(opsEntryFieldsSchema, {
    hotelName: "",
    month: monthText(lastMonth),
    costLines: {},
    ...start,
  });
  const { control, formState } = form;
  const lat = useField({ control, name: "lat" });
  const lng = useField({ control, name: "lng" });
  const [saveEntry] = useSaveOpsEntryMutation();
  const allowLeaving = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const save = form.submit(async (data, key) => {
    const entry = await saveEntry({ id: start.id, data, key }).unwrap();
    allowLeaving();
    onSaved(entry);
  });

  const tiers = useTierOptions();
  const months = Array.from({ length: MONTHS_OFFERED }, (_, ago) => monthText(lastMonth - ago)).map(
    (value) => ({ value, label: formatDate(value, language, "month") }),
  );
  const noCosts = formState.errors.costLines?.message;
  const half = { control, className: "grow basis-[45%]" };

  return (
    <Screen
      title={title}
      footer={
        <>
          {noCosts ? <Notice tone="destructive" message={faultText(noCosts, language)} /> : null}
          {lat.error ? <Notice tone="destructive" message={strings.needPin} /> : null}
          <FormError form={form} />
          <Button
            label={strings.analyse}
            disabled={!online}
            loading={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <Section title={strings.hotel}>
        <TextField control={control} name="hotelName" label={strings.hotelName} />
        <View className="flex-row gap-3">
          <NumberField {...half} name="rooms" label={strings.rooms} />
          <SelectField {...half} name="tier" label={strings.tier} options={tiers} />
        </View>
        <Field label={strings.location}>
          <PinField
            value={lat.value == null ? null : { lat: Number(lat.value), lng: Number(lng.value) }}
            radiusKm={COMPETITOR_RADIUS_KM}
            onChange={(point) => {
              lng.onChange(point.lng);
              lat.onChange(point.lat);
            }}
          />
        </Field>
      </Section>
      <Section title={strings.books} hint={strings.privacy}>
        <View className="flex-row gap-3">
          <SelectField
            {...half}
            name="month"
            label={strings.month}
            options={months}
            placeholder={start.month}
          />
          <YuanField {...half} name="revenueCents" label={strings.revenue} />
        </View>
        <NumberField control={control} name="nightsSold" label={strings.nightsSold} />
      </Section>
      <Section title={strings.costs} hint={strings.costsHint}>
        <View className="flex-row flex-wrap gap-3">
          {COST_CATEGORIES.map((category) => (
            <YuanField
              key={category}
              {...half}
              name={`costLines.${category}`}
              label={strings.categories[category]}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}
