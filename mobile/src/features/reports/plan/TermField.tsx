import { rentAsQuoted } from "@hotel-invest/common/lease";
import { planSchema, rentSchema, type Rent } from "@hotel-invest/common/report";
import type { ReactElement } from "react";
import { useLanguage, useStrings } from "@/i18n";
import { useShownSite } from "../figures/site-context";
import { useSetTerm } from "../figures/useSetTerm";
import { writeTerm, YUAN } from "./notation";
import { NumberField } from "./NumberField";
import { originOf, RENT_LABELS, termInUse, TERMS, writeAssumed, type Term } from "./plan-terms";
import { planStrings } from "./plan.strings";

export function TermField({ name }: { name: Term }): ReactElement {
  const [{ appraisal }, language, setTerm] = [useShownSite(), useLanguage(), useSetTerm()];
  const hints: Partial<Record<Term, string>> = useStrings(planStrings).hints;
  const [entered, inUse] = [appraisal.plan[name], termInUse(appraisal, name)];
  const isAssumed = entered === undefined && inUse !== undefined;
  return (
    <NumberField
      label={TERMS[name].label[language]}
      notation={TERMS[name].notation}
      schema={planSchema.shape[name]}
      entered={entered}
      standIn={isAssumed ? { value: inUse, text: writeAssumed(name, inUse) } : undefined}
      hints={[isAssumed && originOf(appraisal, name, language), hints[name]]}
      unusual={appraisal.unusual[name]}
      onChange={(value) => setTerm(name, value)}
    />
  );
}

/** One way to quote the rent. The one last typed in holds it, and the others show what it comes to. */
export function RentField({ per }: Pick<Rent, "per">): ReactElement {
  const [{ appraisal }, language, setTerm] = [useShownSite(), useLanguage(), useSetTerm()];
  const { plan, costs, yearlyRentCents, unusual } = appraisal;
  const entered = plan.rent?.per === per ? plan.rent.cents : undefined;
  const value = yearlyRentCents === null ? null : rentAsQuoted(yearlyRentCents, per, costs.areaSqm);
  return (
    <NumberField
      label={RENT_LABELS[per][language]}
      notation={YUAN}
      schema={rentSchema.shape.cents}
      entered={entered}
      standIn={value === null ? undefined : { value, text: writeTerm(value, YUAN) }}
      unusual={entered === undefined ? undefined : unusual.rent}
      onChange={(cents) => setTerm("rent", cents === undefined ? undefined : { cents, per })}
    />
  );
}
