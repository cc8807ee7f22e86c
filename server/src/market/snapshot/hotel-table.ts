import type { Month } from "@hotel-invest/common";
import { MonthGrid } from "./month-grid.ts";
import { Located } from "./point-index.ts";
import { HISTORY_MONTHS, type Hotel } from "./snapshot.ts";

/**
 * Puts hotels in order, and is the only thing that gives a hotel its row. That row is its position
 * in the search index, in the monthly prices, and in every column and bit set made from `items`.
 */
export class HotelTable extends Located<Hotel> {
  constructor(hotels: Hotel[], priceMonth: Month | null) {
    super(hotels);
    const prices = new MonthGrid(hotels.length, priceMonth, HISTORY_MONTHS);
    this.items.forEach((hotel, row) => Object.assign(hotel, { row, prices }));
  }
}
