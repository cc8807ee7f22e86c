import { areaName } from "@hotel-invest/common/geo";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { CityPicker, Select } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useDistrictsQuery } from "@/redux/cities.api";
import { useUser } from "@/redux/hooks";
import { membershipStrings } from "./membership.strings";
import { useDistrict } from "./useDistrict";

interface DistrictChoiceProps {
  value: string | undefined;
  onChange(districtCode: string | undefined): void;
  error?: string;
}

export function DistrictChoice({ value, onChange, error }: DistrictChoiceProps): ReactElement {
  const strings = useStrings(membershipStrings);
  const language = useLanguage();
  const homeCity = useUser()?.city;
  const cityOfValue = useDistrict(value).cityCode;
  const [chosenCity, setChosenCity] = useState<string | null>(null);
  const city = chosenCity ?? cityOfValue ?? homeCity;
  const { currentData: districts = [] } = useDistrictsQuery(city || skipToken);
  function changeCity(code: string | null): void {
    setChosenCity(code);
    onChange(undefined);
  }
  return (
    <View className="flex-row gap-3 p-4">
      <CityPicker value={city} onChange={changeCity} className="flex-1" />
      <Select
        label={strings.district}
        className="flex-1"
        options={districts.map((district) => ({
          value: district.code,
          label: areaName(district, language),
        }))}
        {...{ value, onChange, error }}
      />
    </View>
  );
}
