import { TIER_NAMES, TIERS } from "@hotel-invest/common";
import type { Forecast } from "@hotel-invest/common/forecast";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Chips, NumberField, SelectField, Text, TextField, YuanField } from "@/components/ui";
import { PinField } from "@/features/places";
import { useLanguage, useStrings } from "@/i18n";
import { nightText } from "./survey-text";
import { surveyStrings } from "./survey.strings";
import type { RivalForm } from "./useRivalForm";

interface NightProps {
  form: RivalForm;
  dates: string[];
  night: string;
  onChoose(night: string): void;
}

export function NightFields({
  form: { control },
  dates,
  night,
  onChoose,
}: NightProps): ReactElement {
  const [strings, language] = [useStrings(surveyStrings), useLanguage()];
  const visits = useWatch({ control, name: "visits" });
  const options = visits.map(({ date, priceCents, roomsTaken }) => ({
    value: date,
    label: nightText(date, language) + ((priceCents ?? roomsTaken) === null ? "" : " ✓"),
  }));
  const at = dates.indexOf(night);
  return (
    <>
      <Chips label={strings.night} options={options} value={night} onChange={onChoose} />
      <View key={night} className="gap-3">
        <YuanField
          control={control}
          name={`visits.${at}.priceCents`}
          label={strings.price}
          shortcut={null}
        />
        <View className="flex-row gap-3">
          <NumberField
            control={control}
            name={`visits.${at}.roomsTaken`}
            label={strings.taken}
            inputMode="numeric"
            className="flex-1"
          />
          <NumberField
            control={control}
            name="rooms"
            label={strings.rooms}
            inputMode="numeric"
            className="flex-1"
          />
        </View>
        <Text variant="caption">{strings.takenHint}</Text>
      </View>
    </>
  );
}

export function HotelFields({
  form,
  forecast,
}: {
  form: RivalForm;
  forecast: Forecast;
}): ReactElement {
  const [strings, language] = [useStrings(surveyStrings), useLanguage()];
  const { control, setValue } = form;
  const [added, lat, lng, brand] = useWatch({ control, name: ["added", "lat", "lng", "brand"] });
  const brands = [...new Set([...(brand ? [brand] : []), ...forecast.brands.name])]
    .sort((a, b) => a.localeCompare(b, "zh"))
    .map((name) => ({ value: name, label: name }));
  const tiers = TIERS.map((tier) => ({ value: tier, label: TIER_NAMES[tier][language] }));
  return (
    <>
      {added && <TextField control={control} name="name" label={strings.name} />}
      <View className="flex-row gap-3">
        <SelectField
          control={control}
          name="tier"
          label={strings.tier}
          options={tiers}
          className="flex-1"
        />
        <SelectField
          control={control}
          name="brand"
          label={strings.brand}
          options={[{ value: null, label: strings.independent }, ...brands]}
          className="flex-1"
        />
      </View>
      {added && (
        <PinField
          value={{ lat, lng }}
          onChange={(point) => {
            for (const axis of ["lat", "lng"] as const)
              setValue(axis, point[axis], { shouldDirty: true });
          }}
        />
      )}
    </>
  );
}
