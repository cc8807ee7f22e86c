import { areaName } from "@hotel-invest/common/geo";
import type { IndustryArea } from "@hotel-invest/common/industry";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { CityPicker, EmptyState, QueryView, Screen, Select } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useDistrictsQuery } from "@/redux/cities.api";
import { openMembership, useRequireSignIn } from "@/services/navigation";
import { lockedCoverage } from "./coverage";
import { useIndustryDataQuery } from "./industry.api";
import { industryStrings } from "./industry.strings";
import { IndustryCharts } from "./IndustryCharts";

export function IndustryScreen(): ReactElement {
  const strings = useStrings(industryStrings);
  const language = useLanguage();
  const requireSignIn = useRequireSignIn();
  const [area, setArea] = useState<IndustryArea>({});
  const { cityCode, districtCode } = area;
  const query = useIndustryDataQuery(area);
  const districts = (useDistrictsQuery(cityCode ?? skipToken).currentData ?? []).map(
    (district) => ({
      value: district.code,
      label: areaName(district, language),
    }),
  );
  // Nobody is offered a district of a city that has nothing to show.
  const cityHasData = Boolean(useIndustryDataQuery({ cityCode }).currentData?.items.length);
  const coverage = lockedCoverage(query, language);

  return (
    <Screen title={strings.title} onRefresh={query.refetch} sample={query.data?.sample}>
      <View className="flex-row gap-3">
        <CityPicker
          className="flex-1"
          anyLabel={strings.country}
          value={cityCode}
          onChange={(code) => setArea({ cityCode: code ?? undefined })}
        />
        {cityCode && cityHasData && districts.length > 0 && (
          <Select<string | undefined>
            className="flex-1"
            label={strings.district}
            options={[{ value: undefined, label: strings.wholeCity }, ...districts]}
            value={districtCode}
            onChange={(code) => setArea({ cityCode, districtCode: code })}
          />
        )}
      </View>
      {coverage ? (
        <EmptyState
          icon="lock-closed-outline"
          title={strings.locked(districts.find(({ value }) => value === districtCode)?.label ?? "")}
          message={coverage}
          action={{
            label: strings.unlock,
            onPress: () => requireSignIn(() => openMembership(districtCode)),
          }}
        />
      ) : (
        <QueryView query={query}>
          {(data) => <IndustryCharts key={districtCode ?? cityCode} {...data} />}
        </QueryView>
      )}
    </Screen>
  );
}
