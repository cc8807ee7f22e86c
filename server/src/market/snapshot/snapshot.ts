/** One city's market data, in memory and never changed. It holds no hotel's own results. */
import type { Month, Point, Tier } from "@hotel-invest/common";
import type {
  GuestDimension,
  HOTEL_STATUSES,
  PlaceKind,
  TIER_ORIGINS,
} from "@hotel-invest/common/market";
import type { BlockHistory, RecentResults } from "./block-history.ts";
import type { Categories } from "./categories.ts";
import type { MonthGrid } from "./month-grid.ts";
import type { Located, PointIndex } from "./point-index.ts";

/** How far back a report's charts go. */
export const HISTORY_MONTHS = 36;

export interface Hotel extends Point {
  name: string;
  districtCode: string | null;
  homestay: boolean;
  status: (typeof HOTEL_STATUSES)[number];
  rooms: number | null;
  /** The latest list price, in fen. */
  price: number | null;
  rating: number | null;
  tier: Tier | null;
  tierOrigin: (typeof TIER_ORIGINS)[number] | null;
  brand: string | null;
  brandEstimated: boolean;
  group: string | null;
  opened: Month | null;
  /** The later of its opening and its renovation. */
  refreshed: Month | null;
  closed: Month | null;
  /** New reviews in the city's latest 12 months of them. */
  yearReviews: number | null;
  /** Over the city's last 12 priced months, the median of that price ÷ the month's list price. */
  weekendRatio: number | null;
  holidayRatio: number | null;
  /** Its `HotelTable`'s list prices, and its row in that table. */
  prices: MonthGrid;
  row: number;
}

/** A city's released shares of guests. A block's rows are consecutive. */
interface GuestShares {
  /** Each is a dimension, a space, and one of its values. */
  values: Categories;
  /** The share × its block's rooms. */
  weights: Float64Array;
}

/** A block's rows in `shares`, `to` not included. */
export interface BlockGuests {
  shares: GuestShares;
  from: number;
  to: number;
  year: number;
  dimensions: GuestDimension[];
}

export interface Block extends Point {
  id: number;
  tier: Tier;
  districtCode: string | null;
  /** Its weight beside other blocks: all its members' rooms, whether or not they reported. */
  rooms: number;
  /** In order of joining. A hole is a hotel that a later import moved to another city. */
  members: (Hotel | undefined)[];
  /** From its centre to its farthest member. */
  spreadKm: number;
  history: BlockHistory;
  row: number;
  /** Null if it has no released month, or has stopped reporting. */
  recent: RecentResults | null;
  guests: BlockGuests | null;
}

export const HEAD_COUNTS = ["residents", "workers", "visitors", "weekendVisitors"] as const;
export const AGE_COUNTS = [
  "age0To14",
  "age15To24",
  "age25To34",
  "age35To44",
  "age45To59",
  "age60Plus",
] as const;
export const INCOME_COUNTS = ["incomeLow", "incomeMiddle", "incomeHigh"] as const;
export type PeopleCount = (typeof HEAD_COUNTS | typeof AGE_COUNTS | typeof INCOME_COUNTS)[number];

/** A cell or a district, in its latest year. */
export interface People extends Record<PeopleCount, number | null> {
  districtCode: string | null;
  year: number;
  residentsYearBefore: number | null;
  /** Counts that it lacks, but that a cell of another grid or year gives for the same ground. */
  countedElsewhere?: PeopleCount[];
}

export interface Place extends Point {
  name: string;
  kind: PlaceKind;
  size: number | null;
  planned: boolean | null;
  approximate: boolean;
}

/** Open places by kind; a kind that was never imported is absent. */
export type PlacesByKind = Partial<Record<PlaceKind, Located<Place>>>;

export interface Companies {
  index: PointIndex;
  /** -1 where unknown. */
  staff: Int32Array;
  industries: Categories;
}

export interface CitySnapshot {
  cityCode: string;
  /** Open, and no homestays. */
  hotels: Located<Hotel>;
  /** Homestays, and hotels that are coming or closed. */
  others: Located<Hotel>;
  blocks: Located<Block>;
  cells: Located<People & Point>;
  districts: People[];
  places: PlacesByKind;
  planned: Located<Place>;
  /** Most places are these, and they are only ever counted. */
  dining: PointIndex;
  companies: Companies;
  /** What any import gave for this city. Without it, a count of 0 would be a guess. */
  knows: Record<"kind" | "status" | "closed" | "rooms" | "planned" | "results" | "guests", boolean>;
  /** Where each window ends. */
  latest: {
    hotelMonth: Month;
    priceMonth: Month | null;
    performanceMonth: Month | null;
  };
  /** How many of the last 12 months have review counts. */
  reviewMonths: number;
}

/** With no status given, a hotel is open unless it has a closing month. */
export const statusOf = (stored: {
  status: Hotel["status"] | null;
  closed: Month | null;
}): Hotel["status"] => stored.status ?? (stored.closed === null ? "open" : "closed");

export const isOpenHotel = ({ status, homestay }: Pick<Hotel, "status" | "homestay">): boolean =>
  status === "open" && !homestay;
