import { rentPer } from "@hotel-invest/common/lease";
import { rentSchema, type Rent } from "@hotel-invest/common/report";
import { quotedRent, readTerm, rentNotation, writeTerm } from "@hotel-invest/common/report-text";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Select } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { useDraft } from "./drafts";
import { formStrings } from "./form.strings";
import { NumberBox } from "./NumberBox";

/** The rent and its unit, as one row. Changing the unit keeps the number, so either can come first. */
export function RentField(): ReactElement {
  const [{ plan, costs }, language] = [useShownReport().appraisal, useLanguage()];
  const strings = useStrings(formStrings);
  const { draft, enter, type } = useDraft("rent", strings.rent);
  const [chosen, choose] = useState<Rent["per"]>();
  const { rent } = plan;
  const unit = rent?.per ?? chosen ?? (plan.takeover ? "month" : "sqmDay");
  const entered = rent && writeTerm(rent.cents, rentNotation(unit, language));

  function typeRent(text: string, per: Rent["per"]): void {
    const notation = rentNotation(per, language);
    const { value: cents, fault } = readTerm(rentSchema.shape.cents, text, notation, language);
    choose(per);
    type(text, { fault, value: cents === undefined ? undefined : { cents, per } });
  }

  const per = unit === "sqmDay" ? "month" : "sqmDay";
  const converted = rent && quotedRent({ per, cents: rentPer(per, rent, costs.areaSqm) }, language);
  return (
    <>
      <NumberBox
        name="rent"
        label={strings.rent}
        entered={entered}
        draft={draft}
        hints={[converted && (per === "month" || plan.areaSqm !== undefined) && `= ${converted}`]}
        onEnter={enter}
        onType={(text) => typeRent(text, unit)}
      />
      <View className="w-1/2 px-1.5">
        <Select
          label={strings.rentUnit}
          options={rentSchema.shape.per.options.map((value) => ({
            value,
            label: strings.rentUnits[value],
          }))}
          value={unit}
          onChange={(next) => typeRent(draft?.text ?? entered ?? "", next)}
        />
      </View>
    </>
  );
}
