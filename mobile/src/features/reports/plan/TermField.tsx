import { rentPer, type NumericTerm as Term } from "@hotel-invest/common/lease";
import { planSchema, rentSchema, type Rent } from "@hotel-invest/common/report";
import {
  originOf,
  RENT_LABELS,
  termInUse,
  termLabel,
  termNotation,
  writeAssumed,
  writeTerm,
  YUAN,
} from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { useLanguage, useStrings } from "@/i18n";
import { useShownSite } from "../figures/site-context";
import type { Box } from "./drafts";
import { NumberField } from "./NumberField";
import { formStrings } from "./form.strings";

export function TermField({ name }: { name: Term }): ReactElement {
  const [{ appraisal }, language] = [useShownSite(), useLanguage()];
  const hints: Partial<Record<Term, string>> = useStrings(formStrings).hints;
  const inUse = termInUse(appraisal, name);
  const isAssumed = appraisal.plan[name] === undefined && inUse !== undefined;
  const box: Box<Term> = {
    name,
    label: termLabel(name, appraisal.plan, language),
    numberIn: (held) => held,
    termFrom: (typed) => typed,
  };
  return (
    <NumberField
      box={box}
      notation={termNotation(name, language)}
      schema={planSchema.shape[name]}
      standIn={isAssumed ? { value: inUse, text: writeAssumed(name, inUse, language) } : undefined}
      hints={[isAssumed && originOf(appraisal, name, language), hints[name]]}
    />
  );
}

/** One way to quote the rent. The one last typed in holds it, and the others show what it comes to. */
export function RentField({ per }: Pick<Rent, "per">): ReactElement {
  const [{ costs, yearlyRentCents }, language] = [useShownSite().appraisal, useLanguage()];
  const value =
    yearlyRentCents === null
      ? null
      : rentPer(per, { cents: yearlyRentCents, per: "year" }, costs.areaSqm);
  const box: Box<"rent"> = {
    name: "rent",
    label: RENT_LABELS[per][language],
    numberIn: (rent) => (rent?.per === per ? rent.cents : undefined),
    termFrom: (cents) => ({ cents, per }),
  };
  return (
    <NumberField
      box={box}
      notation={YUAN}
      schema={rentSchema.shape.cents}
      standIn={value === null ? undefined : { value, text: writeTerm(value, YUAN) }}
    />
  );
}
