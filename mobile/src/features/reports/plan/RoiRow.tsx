import { toRoiInputs } from "@hotel-invest/common/lease";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useShownReport } from "../figures/report-context";
import { formStrings } from "./form.strings";

export function RoiRow(): ReactElement {
  const [params, strings] = [toRoiInputs(useShownReport().appraisal), useStrings(formStrings)];
  return (
    <ListRow
      icon="calculator-outline"
      title={strings.roi}
      subtitle={strings.roiHint}
      onPress={() => router.push({ pathname: ROUTES.roi, params })}
    />
  );
}
