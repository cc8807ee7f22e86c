import { formatNumber, formatYuanCompact, TIER_NAMES, TIERS } from "@hotel-invest/common";
import { cashPerRoom, FEWEST_ROOMS } from "@hotel-invest/common/scan";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Field, Icon, Input, ListGroup, ListRow, Select, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useSetTerm } from "../figures/useSetTerm";
import { cityStrings } from "./city.strings";
import {
  BUDGET_UNIT,
  readBudget,
  tiersWithin,
  useBrandName,
  useBudget,
  type CityChoice,
} from "./useCityChoice";

function WhatItOpens({ scan, rooms, tier: chosen }: CityChoice): ReactNode {
  const [strings, language, setTerm] = [useStrings(cityStrings), useLanguage(), useSetTerm()];
  if (!rooms) return null;
  const within = tiersWithin(rooms);
  const beyond = TIERS.flatMap((tier) => {
    if (!scan.tiers[tier] || within.includes(tier)) return [];
    const least = Math.ceil((FEWEST_ROOMS[tier] * cashPerRoom(scan.tiers[tier])) / 1e7) * 1e7;
    return strings.from(TIER_NAMES[tier][language], formatYuanCompact(least, language));
  });
  return (
    <View className="gap-2" testID="budget-opens" aria-live="polite">
      {within.length > 0 && (
        <ListGroup>
          {within.map((tier) => {
            const most = rooms[tier] ?? 0;
            return (
              <ListRow
                key={tier}
                title={TIER_NAMES[tier][language]}
                subtitle={strings.opens(
                  most,
                  formatNumber(most * (scan.tiers[tier]?.sqmPerRoom ?? 0)),
                )}
                trailing={tier === chosen && <Icon name="checkmark" color="primary" />}
                onPress={() => setTerm("tier", tier)}
              />
            );
          })}
        </ListGroup>
      )}
      {beyond.length > 0 && <Text variant="caption">{strings.needs(beyond.join(" · "))}</Text>}
    </View>
  );
}

export function BudgetAndBrand({ choice }: { choice: CityChoice }): ReactElement {
  const { scan, tier, rooms } = choice;
  const [strings, language, setTerm] = [useStrings(cityStrings), useLanguage(), useSetTerm()];
  const [[budget, storeBudget], [, storeBrand]] = [useBudget(), useBrandName()];
  const [text, setText] = useState(budget ? String(budget / 100 / BUDGET_UNIT[language]) : "");
  const isWrong = text.trim() !== "" && readBudget(text, language) === null;

  function type(typed: string): void {
    setText(typed);
    void storeBudget(readBudget(typed, language));
  }

  function moveWithinBudget(): void {
    const highest = rooms && !rooms[tier] && tiersWithin(rooms).at(-1);
    if (highest) setTerm("tier", highest);
  }

  function chooseBrand(name: string | null): void {
    void storeBrand(name);
    const ownTier = scan.brands.find((brand) => brand.name === name)?.tier;
    if (ownTier) setTerm("tier", ownTier);
  }

  const brands = scan.brands.map(({ name }) => ({ value: name, label: name }));
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Field
          className="flex-[5]"
          label={strings.budget}
          error={isWrong ? strings.badBudget : undefined}
        >
          <Input
            label={strings.budget}
            unit={strings.budgetUnit}
            placeholder={strings.budgetExample}
            inputMode="decimal"
            invalid={isWrong}
            value={text}
            onChangeText={type}
            onBlur={moveWithinBudget}
          />
        </Field>
        <Select<string | null>
          className="flex-[4]"
          label={strings.brand}
          options={[{ value: null, label: strings.anyBrand }, ...brands]}
          value={choice.brand?.name ?? null}
          onChange={chooseBrand}
        />
      </View>
      <WhatItOpens {...choice} />
    </View>
  );
}
