import { toRoiInputs } from "@hotel-invest/common/lease";
import { planStrings } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useShownSite } from "../figures/site-context";

export function RoiRow(): ReactElement {
  const [{ terms, costs, yearlyRentCents }, strings] = [
    useShownSite().appraisal,
    useStrings(planStrings),
  ];
  const params = terms
    ? toRoiInputs(terms, yearlyRentCents)
    : { rooms: costs.rooms, upfrontCents: costs.upfrontCents };
  return (
    <ListRow
      icon="calculator-outline"
      title={strings.roi}
      subtitle={strings.roiHint}
      onPress={() => router.push({ pathname: ROUTES.roi, params })}
    />
  );
}
