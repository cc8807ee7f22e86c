import { formatNumber, formatYuanCompact } from "@hotel-invest/common";
import {
  MATCH_WEIGHTS,
  segmentName,
  type BrandMatch,
  type BrandMatchQuery,
} from "@hotel-invest/common/brands";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  Card,
  EmptyState,
  ProgressBar,
  QueryView,
  SampleBadge,
  Section,
  Text,
} from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useCityName } from "@/redux/cities.api";
import { ROUTES } from "@/services/routes";
import { useBrandMatchesQuery } from "./brands.api";
import { brandStrings } from "./brands.strings";
import { estimateReturn, positioning } from "./brands.utils";

const PARTS = Object.keys(MATCH_WEIGHTS) as (keyof typeof MATCH_WEIGHTS)[];

interface MatchProps {
  match: BrandMatch;
  project: BrandMatchQuery;
}

function ScoreParts({ match: { brand, parts, feesCents }, project }: MatchProps): ReactElement {
  const strings = useStrings(brandStrings);
  const language = useLanguage();
  const describeFees = (feesCents ?? 0) > project.budgetCents ? strings.feesOver : strings.fees;
  const reasons = {
    budget:
      feesCents === null ? strings.notGiven : describeFees(formatYuanCompact(feesCents, language)),
    rooms: brand.minRooms === null ? strings.notGiven : strings.fromRooms(brand.minRooms),
    segment: segmentName(brand.segment, language),
    presence: strings.stores(formatNumber(brand.citiesOpened[project.cityCode] ?? 0)),
  };
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {PARTS.map((part) => (
        <View key={part} className="grow basis-[45%] gap-1">
          <View className="flex-row justify-between gap-2">
            <Text variant="label">{strings.parts[part]}</Text>
            <Text variant="label">{`${parts[part]}/${MATCH_WEIGHTS[part]}`}</Text>
          </View>
          <ProgressBar label={strings.parts[part]} value={parts[part] / MATCH_WEIGHTS[part]} />
          <Text variant="caption">{reasons[part]}</Text>
        </View>
      ))}
    </View>
  );
}

function MatchCard({ match, project, rooms }: MatchProps & { rooms: number }): ReactElement {
  const strings = useStrings(brandStrings);
  const { brand, score } = match;
  const look = { variant: "outline", size: "small", className: "flex-1" } as const;
  return (
    <Card testID="brand-match">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="heading">{brand.name}</Text>
          <Text variant="caption">{`${positioning(brand, useLanguage())} · ${strings.rank} ${brand.rank}`}</Text>
        </View>
        <View className="items-end">
          <Text variant="title" tone="primary">
            {score}
          </Text>
          <Text variant="caption">{strings.score}</Text>
        </View>
      </View>
      <ScoreParts match={match} project={project} />
      <View className="flex-row gap-3">
        <Button
          {...look}
          label={strings.viewBrand}
          onPress={() => router.push(ROUTES.brand(brand.id, { rooms }))}
        />
        <Button {...look} label={strings.estimate} onPress={() => estimateReturn(brand, rooms)} />
      </View>
    </Card>
  );
}

export function MatchResults({ project }: { project: BrandMatchQuery }): ReactElement {
  const strings = useStrings(brandStrings);
  const city = useCityName()(project.cityCode);
  const budget = formatYuanCompact(project.budgetCents, useLanguage());
  return (
    <QueryView query={useBrandMatchesQuery(project)}>
      {({ items, rooms, sample }) => (
        <Section
          title={strings.best}
          hint={strings.project(city, rooms, budget)}
          badge={sample && <SampleBadge />}
        >
          {items.length > 0 && <Text variant="caption">{strings.scoring}</Text>}
          {items.map((match) => (
            <MatchCard key={match.brand.id} {...{ match, project, rooms }} />
          ))}
          {items.length === 0 && (
            <EmptyState
              icon="search-outline"
              title={strings.noMatch}
              message={strings.noMatchHint}
            />
          )}
        </Section>
      )}
    </QueryView>
  );
}
