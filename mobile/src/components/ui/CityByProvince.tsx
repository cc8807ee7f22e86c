import { areaName, type City } from "@hotel-invest/common/geo";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLanguage, useStrings } from "@/i18n";
import { Button } from "./Button";
import { kitStrings } from "./kit.strings";
import { PROVINCES } from "./provinces";
import { Select } from "./Select";

interface CityByProvinceProps {
  cities: City[];
  value: string | null | undefined;
  onChange(code: string): void;
}

/** Two pickers. A wheel passes other cities on its way, so the choice counts on Done. */
export function CityByProvince({ cities, value, onChange }: CityByProvinceProps): ReactElement {
  const strings = useStrings(kitStrings);
  const language = useLanguage();
  const [code, setCode] = useState(value ?? "");
  const citiesOf = (province: string): City[] =>
    cities.filter((city) => city.code.slice(0, 2) === province);
  const provinces = Object.entries(PROVINCES)
    .filter(([province]) => citiesOf(province).length > 0)
    .map(([province, name]) => ({ value: province, label: name[language] }));
  const province = code.slice(0, 2);
  return (
    <View className="gap-3 border-t border-border p-4">
      <View className="flex-row gap-3">
        <Select
          label={strings.province}
          className="flex-1"
          options={provinces}
          value={province}
          onChange={(chosen) => setCode(citiesOf(chosen)[0].code)}
        />
        <Select
          label={strings.city}
          className="flex-1"
          options={citiesOf(province).map((city) => ({
            value: city.code,
            label: areaName(city, language),
          }))}
          value={code}
          onChange={setCode}
        />
      </View>
      <Button label={strings.done} disabled={!code} onPress={() => onChange(code)} />
    </View>
  );
}
