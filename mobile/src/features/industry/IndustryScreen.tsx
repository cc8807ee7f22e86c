import { areaName } from "@hotel-invest/common/geo";
import type { IndustryArea } from "@hotel-invest/common/industry";
import { skipToken } from "@reduxjs/toolkit/query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  CityPicker,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Select,
} from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useDistrictsQuery } from "@/redux/cities.api";
import { useSignedIn } from "@/redux/hooks";
import { openMembership, openSignIn } from "@/services/navigation";
import { ROUTES } from "@/services/routes";
import { lockedCoverage } from "./coverage";
import { useIndustryDataQuery } from "./industry.api";
import { industryStrings } from "./industry.strings";
import { IndustryCharts } from "./IndustryCharts";

export function IndustryScreen(): ReactElement {
  const strings = useStrings(industryStrings);
  const language = useLanguage();
  const signedIn = useSignedIn();
  // In the route, so that Membership can return to the district that was bought.
  const { cityCode, districtCode } = useLocalSearchParams<IndustryArea>();
  const query = useIndustryDataQuery({ cityCode, districtCode });
  const districts = (useDistrictsQuery(cityCode ?? skipToken).currentData ?? []).map(
    (district) => ({
      value: district.code,
      label: areaName(district, language),
    }),
  );
  // Nobody is offered a district of a city that has nothing to show.
  const cityHasData = Boolean(useIndustryDataQuery({ cityCode }).currentData?.items.length);
  const coverage = lockedCoverage(query, language);

  // A guest may turn out to own the district, or to be a member.
  async function offerIfStillLocked(): Promise<void> {
    if (lockedCoverage(await query.refetch(), language)) openMembership(districtCode);
  }

  return (
    <Screen title={strings.title} onRefresh={query.refetch} sample={query.data?.sample}>
      <View className="flex-row gap-3">
        <CityPicker
          className="flex-1"
          anyLabel={strings.country}
          value={cityCode}
          onChange={(code) =>
            router.setParams({ cityCode: code ?? undefined, districtCode: undefined })
          }
        />
        {cityCode && cityHasData && districts.length > 0 && (
          <Select<string | undefined>
            className="flex-1"
            label={strings.district}
            options={[{ value: undefined, label: strings.wholeCity }, ...districts]}
            value={districtCode}
            onChange={(code) => router.setParams({ districtCode: code })}
          />
        )}
      </View>
      {!cityCode && (
        <ListGroup>
          <ListRow
            icon="podium-outline"
            title={strings.compare}
            onPress={() => router.push(ROUTES.cityTable)}
          />
        </ListGroup>
      )}
      {coverage ? (
        <EmptyState
          icon="lock-closed-outline"
          title={strings.locked(districts.find(({ value }) => value === districtCode)?.label ?? "")}
          message={coverage}
          action={{
            label: strings.unlock,
            onPress: () =>
              signedIn ? openMembership(districtCode) : openSignIn(() => void offerIfStillLocked()),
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
