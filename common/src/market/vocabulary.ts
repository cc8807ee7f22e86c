/** The closed lists that market data is described in. */

export const MARKET_TABLES = [
  "hotels",
  "hotel_months",
  "guests",
  "costs",
  "population",
  "places",
  "companies",
  "brands",
  "boundaries",
] as const;
export type MarketTable = (typeof MARKET_TABLES)[number];

export const HOTEL_KINDS = ["hotel", "homestay"] as const;
export const HOTEL_STATUSES = ["open", "pipeline", "closed"] as const;

/** Where a hotel's tier came from: its file, its brand, or a guess from its price. */
export const TIER_ORIGINS = ["stated", "brand", "price"] as const;

export const PLACE_KINDS = [
  "metro",
  "rail",
  "airport",
  "dining",
  "landmark",
  "hospital",
  "university",
  "mall",
  "office",
  "convention",
  "scenic",
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const AGE_BANDS = ["0-14", "15-24", "25-34", "35-44", "45-59", "60+"] as const;
export const INCOME_BANDS = ["low", "middle", "high"] as const;

export const GUEST_DIMENSIONS = ["origin", "purpose", "channel", "age", "repeat"] as const;
export type GuestDimension = (typeof GUEST_DIMENSIONS)[number];

/** What any guest value becomes when it has too few nights to be shown. */
export const OTHER = "other";
export const OVERSEAS = "overseas";

/** The stored values of each dimension. An origin is a city code, `OVERSEAS` or `OTHER`. */
export const GUEST_VALUES = {
  purpose: ["business", "leisure", OTHER],
  channel: ["ota", "corporate", "member", "direct", "group", OTHER],
  age: [...AGE_BANDS, OTHER],
  repeat: ["repeat", "new", OTHER],
} as const;

export const COST_CATEGORIES = [
  "rent",
  "staff",
  "energy",
  "supplies",
  "marketing",
  "franchise",
  "other",
] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

/** A city is covered once it has this many open hotels. */
export const COVERED_CITY_HOTELS = 20;

/** Released shares are stored in thousandths. */
export const SHARE_SCALE = 1000;
