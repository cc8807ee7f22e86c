import type { Wording } from "@hotel-invest/common";
import { Refusal } from "../../refusal.ts";

/** Why market data was left as it was, for the command line or the console to show. */
export class MarketRefusal extends Refusal {
  constructor(
    readonly wording: Wording,
    readonly code = "import_refused",
  ) {
    super(wording.en);
  }
}
