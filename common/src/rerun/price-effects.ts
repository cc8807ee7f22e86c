/** What one hotel's change alone does to the forecast list price, in fen. */
import { isSameHotel, outlookFor } from "../forecast/index.ts";
import type { AppraisedReport } from "../lease/index.ts";
import type { ReportHotel } from "../report/index.ts";

/** Of giving a report's hotel another price, or with null of taking it away. 0 if it weighs too little to be stored. */
export function priceEffect(
  { report, appraisal }: AppraisedReport,
  hotel: ReportHotel,
  priceCents: number | null,
): number {
  const [{ forecast, survey }, { market, plan, tier, addedRooms }] = [report, appraisal];
  const stored = forecast?.hotels.find((one) => isSameHotel(one, hotel));
  if (!forecast || !market.outlook || !stored) return 0;
  const others = forecast.hotels.filter((one) => one !== stored);
  const hotels = priceCents === null ? others : [...others, { ...stored, priceCents }];
  const changed = outlookFor(
    { ...forecast, hotels },
    { ...plan, tier, newRooms: addedRooms },
    survey,
  );
  return (changed ?? market.outlook).listPriceCents - market.outlook.listPriceCents;
}
