import type { Page } from "@hotel-invest/common";
import { areaName, type District } from "@hotel-invest/common/geo";
import { skipToken, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { AutocompleteInput, SelectInput } from "react-admin";
import { useFormContext, useWatch } from "react-hook-form";
import { api } from "../../api.ts";
import { useLanguage } from "../../language.ts";
import { useCityChoices } from "../../parts/use-cities.ts";

/** Fills a grant's `scope` by name, since a mistyped code would unlock the wrong place for good. */
export function DistrictInput(): ReactElement {
  const language = useLanguage();
  const { setValue } = useFormContext();
  const cities = useCityChoices();
  const cityCode: string | null = useWatch({ name: "cityCode" });
  const districts = useQuery({
    queryKey: ["districts", cityCode],
    queryFn: cityCode ? () => api<Page<District>>(`/cities/${cityCode}/districts`) : skipToken,
  });
  return (
    <>
      <AutocompleteInput
        source="cityCode"
        choices={cities}
        translateChoice={false}
        onChange={() => setValue("scope", null)}
        isRequired
      />
      <SelectInput
        source="scope"
        choices={districts.data?.items ?? []}
        optionValue="code"
        optionText={(district: District) => areaName(district, language)}
        translateChoice={false}
        shouldUnregister
        isRequired
      />
    </>
  );
}
