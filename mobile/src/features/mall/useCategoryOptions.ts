import {
  categoriesOf,
  MALL_CATEGORIES,
  MALL_KIND_LABELS,
  MALL_KINDS,
  type MallCategory,
  type MallKind,
} from "@hotel-invest/common/mall";
import type { Option } from "@/components/ui";
import { useWording } from "@/i18n";

/** Both kinds, and the categories of the chosen one. */
export function useCategoryOptions(kind: MallKind): {
  kinds: Option<MallKind>[];
  categories: Option<MallCategory>[];
} {
  const say = useWording();
  return {
    kinds: MALL_KINDS.map((value) => ({ value, label: say(MALL_KIND_LABELS[value]) })),
    categories: categoriesOf(kind).map((value) => ({ value, label: say(MALL_CATEGORIES[value]) })),
  };
}
