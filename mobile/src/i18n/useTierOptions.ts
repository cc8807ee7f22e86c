import { TIER_NAMES, TIERS, type Tier } from "@hotel-invest/common";
import { useWording } from "./strings";

/** The four tiers, as the options of a `Select`, `Chips` or `Segmented`. */
export function useTierOptions(): { value: Tier; label: string }[] {
  const say = useWording();
  return TIERS.map((value) => ({ value, label: say(TIER_NAMES[value]) }));
}
