import { TIER_NAMES, type Language } from "@hotel-invest/common";
import { joiningFeesCents, segmentName, type Brand } from "@hotel-invest/common/brands";
import { brandFeesSchema } from "@hotel-invest/common/roi";
import type { Option } from "@/components/ui";
import { openRoi } from "@/features/roi/prefill";
import { useLanguage } from "@/i18n";
import { useBrandSegmentsQuery } from "./brands.api";

export const positioning = ({ tier, segment }: Brand, language: Language): string =>
  [TIER_NAMES[tier][language], segmentName(segment, language)].filter(Boolean).join(" · ");

/** What the brand says it has; for a chain that the operator hasn't listed, what is on file. */
export const storesOf = ({ listed, storeCount, citiesOpened }: Brand): number | null =>
  listed ? storeCount : Object.values(citiesOpened).reduce((sum, count) => sum + count, 0);

export function useSegmentOptions(): Option<string>[] {
  const language = useLanguage();
  const { data } = useBrandSegmentsQuery(undefined);
  return (data?.items ?? []).map((value) => ({ value, label: segmentName(value, language) }));
}

/** Opens the calculator with what joining this brand would cost. */
export function estimateReturn(brand: Brand, rooms: number | null): void {
  const fees = brandFeesSchema.safeParse(brand).data;
  openRoi({
    name: brand.name,
    ...(rooms ? { rooms } : {}),
    ...(fees ? { ...fees, upfrontCents: joiningFeesCents(fees, rooms ?? 0) ?? undefined } : {}),
  });
}
