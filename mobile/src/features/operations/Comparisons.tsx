/** The evidence under the two scores. */
import { formatNumber } from "@hotel-invest/common";
import {
  isDoubtfulCost,
  type CostBenchmark,
  type OpsAnalysis,
  type TierBenchmark,
} from "@hotel-invest/common/operations";
import { formatFigure } from "@hotel-invest/common/report";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, Card, ListGroup, Notice, Section, Stat, Text } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { openMembership } from "@/services/navigation";
import { operationsStrings } from "./operations.strings";

const EARNINGS = [
  ["revparCents", "yuan"],
  ["occupancy", "share"],
  ["adrCents", "yuan"],
] as const;

/** Whom and when a benchmark is of. */
function useBasis(): (benchmark: CostBenchmark | TierBenchmark) => string {
  const { scopes } = useStrings(operationsStrings);
  const language = useLanguage();
  return ({ scope, fromMonth, toMonth }) => {
    const months = [...new Set([fromMonth, toMonth])].map((month) =>
      formatDate(month, language, "month"),
    );
    return `${scopes[scope]} · ${months.join(" – ")}`;
  };
}

function CostRow({
  category,
  ratio,
  benchmark,
  penalty,
}: OpsAnalysis["costs"][number]): ReactElement {
  const strings = useStrings(operationsStrings);
  const language = useLanguage();
  const basisOf = useBasis();
  const share = (value: number): string => formatFigure(value, "share", language);
  const isOver = (penalty ?? 0) >= 0.05;
  const isDoubtful = isDoubtfulCost({ category, ratio });
  return (
    <View className="gap-0.5 px-4 py-3" testID={`cost-${category}`}>
      <View className="flex-row items-center gap-2">
        <Text className="shrink">{strings.categories[category]}</Text>
        {isDoubtful && <Badge tone="warning" label={strings.check} />}
        {penalty !== null && (
          <Badge
            tone={isOver ? "destructive" : "primary"}
            label={isOver ? strings.penalty(formatNumber(penalty, 1)) : strings.inLine}
          />
        )}
        <Text variant="heading" className="grow text-right">
          {share(ratio)}
        </Text>
      </View>
      {isDoubtful && (
        <Text variant="caption" tone="warning">
          {strings.tooLow}
        </Text>
      )}
      <Text variant="caption" tone={benchmark ? "default" : "muted"}>
        {benchmark
          ? `${strings.median(share(benchmark.ratio))} · ${strings.groups(benchmark.blockCount)}`
          : strings.noBenchmark}
      </Text>
      {benchmark && <Text variant="caption">{basisOf(benchmark)}</Text>}
    </View>
  );
}

export function CostComparison({ costs, blankCategories }: OpsAnalysis): ReactElement {
  const strings = useStrings(operationsStrings);
  return (
    <Section title={strings.costRatios} hint={strings.costRatiosHint}>
      <ListGroup>
        {costs.map((cost) => (
          <CostRow key={cost.category} {...cost} />
        ))}
      </ListGroup>
      {blankCategories.length > 0 && (
        <Notice
          message={strings.leftOut(blankCategories.map((name) => strings.categories[name]))}
        />
      )}
    </Section>
  );
}

export function EarningsComparison({
  own,
  tierBenchmark,
  nearbyLocked,
}: OpsAnalysis): ReactElement {
  const strings = useStrings(operationsStrings);
  const language = useLanguage();
  const basisOf = useBasis();
  return (
    <Section
      title={strings.earnings}
      hint={tierBenchmark ? basisOf(tierBenchmark) : strings.noBenchmark}
    >
      <Card className="flex-row flex-wrap">
        {EARNINGS.map(([name, unit]) => {
          const value = own[name];
          const notes = [
            tierBenchmark && strings.tierValue(formatFigure(tierBenchmark[name], unit, language)),
            value === null && strings.needsNights,
          ];
          return (
            <Stat
              key={name}
              className="grow basis-[45%]"
              label={strings.figures[name]}
              value={value === null ? null : formatFigure(value, unit, language)}
              note={notes.filter(Boolean).join("\n")}
            />
          );
        })}
      </Card>
      {nearbyLocked && (
        <Notice
          message={strings.nearbyLocked}
          action={{ label: strings.seePlans, onPress: () => openMembership() }}
        />
      )}
    </Section>
  );
}
