import { formatYuan, formatYuanCompact } from "@hotel-invest/common";
import { termApplies, type NumericTerm } from "@hotel-invest/common/lease";
import { planSchema } from "@hotel-invest/common/report";
import {
  originOf,
  readTerm,
  termInUse,
  termLabel,
  termNotation,
  writeAssumed,
  writeTerm,
} from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { useDraft } from "./drafts";
import { formStrings } from "./form.strings";
import { NumberBox } from "./NumberBox";

interface TermFieldProps {
  name: NumericTerm;
  /** Half a row, without the lines that say what it is and where its default is from. */
  brief?: boolean;
}

/** Nothing, for a term that would have no effect on this plan. */
export function TermField({ name, brief }: TermFieldProps): ReactElement | null {
  const [{ appraisal }, language] = [useShownReport(), useLanguage()];
  const hints: Partial<Record<NumericTerm, string>> = useStrings(formStrings).hints;
  const label = termLabel(name, appraisal.plan, language);
  const { draft, enter, type } = useDraft(name, label);
  if (!termApplies(appraisal.plan, name) && !draft?.fault) return null;

  const notation = termNotation(name, language);
  const [entered, inUse] = [appraisal.plan[name], termInUse(appraisal, name)];
  const isAssumed = entered === undefined && inUse !== undefined;
  // A sum with many digits is read back in a larger unit, since a slipped zero is easy to miss.
  const sum = name.endsWith("Cents") ? (entered ?? 0) : 0;
  const compact = formatYuanCompact(sum, language);
  const echo = compact !== formatYuan(sum) && !compact.endsWith("万") && compact;
  return (
    <NumberBox
      name={name}
      label={label}
      unit={(notation.shortUnit ?? notation.unit)[language]}
      inline={!brief}
      entered={entered === undefined ? undefined : writeTerm(entered, notation)}
      standIn={isAssumed ? writeAssumed(name, inUse, language) : undefined}
      draft={draft}
      hints={brief ? [echo] : [echo, isAssumed && originOf(appraisal, name, language), hints[name]]}
      onEnter={enter}
      onType={(text) => type(text, readTerm(planSchema.shape[name], text, notation, language))}
    />
  );
}
