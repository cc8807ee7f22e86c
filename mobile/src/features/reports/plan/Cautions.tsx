import { use, type ReactElement } from "react";
import { Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { DraftsContext } from "./drafts";
import { formStrings } from "./form.strings";

/** Goes beside an answer that rests on a likely slip, or that leaves out a faulty text. */
export function Cautions(): ReactElement {
  const [{ unusual }, strings] = [useShownReport().appraisal, useStrings(formStrings)];
  const { faults } = use(DraftsContext);
  return (
    <>
      {Object.keys(unusual).length > 0 && (
        <Text variant="caption" tone="warning">
          {strings.checkUnusual}
        </Text>
      )}
      {faults.length > 0 && (
        <Text variant="caption" tone="destructive">
          {strings.checkFields(faults)}
        </Text>
      )}
    </>
  );
}
