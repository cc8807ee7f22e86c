import type { MallCategory, MallKind } from "@hotel-invest/common/mall";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button, Chips, EmptyState, PagedList, Screen, Segmented } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useMallItemsInfiniteQuery } from "./mall.api";
import { mallStrings } from "./mall.strings";
import { MallItemCard } from "./MallItemCard";
import { useCategoryOptions } from "./useCategoryOptions";

export function MallScreen(): ReactElement {
  const strings = useStrings(mallStrings);
  const [kind, setKind] = useState<MallKind>("product");
  const [category, setCategory] = useState<MallCategory | null>(null);
  const { kinds, categories } = useCategoryOptions(kind);
  function chooseKind(chosen: MallKind): void {
    setKind(chosen);
    setCategory(null);
  }
  return (
    <Screen
      title={strings.title}
      scroll={false}
      actions={
        <Button
          label={strings.shop}
          variant="ghost"
          size="small"
          onPress={() => router.push(ROUTES.myShop)}
        />
      }
    >
      <PagedList
        query={useMallItemsInfiniteQuery({ kind, category })}
        keyOf={({ id }) => id}
        renderItem={(item) => <MallItemCard item={item} />}
        header={
          <>
            <Segmented label={strings.kind} options={kinds} value={kind} onChange={chooseKind} />
            <Chips
              key={kind}
              label={strings.category}
              options={[{ value: null, label: strings.all }, ...categories]}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        empty={
          <EmptyState icon="storefront-outline" title={strings.empty} message={strings.emptyHint} />
        }
      />
    </Screen>
  );
}
