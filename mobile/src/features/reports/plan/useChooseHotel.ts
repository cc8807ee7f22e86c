import type { Alternative } from "@hotel-invest/common/lease";
import { hotelName, termLabel } from "@hotel-invest/common/report-text";
import { confirm } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useChangeTerms } from "../figures/useSetTerm";
import { formStrings } from "./form.strings";

/** Makes another tier or brand the plan's. It asks first if that would clear typed terms. */
export function useChooseHotel(): (hotel: Alternative) => Promise<void> {
  const [language, strings, change] = [useLanguage(), useStrings(formStrings), useChangeTerms()];
  return async (hotel) => {
    const question = {
      title: strings.switchTo(hotelName(hotel, language)),
      message: strings.clears(hotel.cleared.map((term) => termLabel(term, hotel.plan, language))),
      confirmLabel: strings.switch,
    };
    if (hotel.cleared.length === 0 || (await confirm(question))) change(hotel.changes);
  };
}
