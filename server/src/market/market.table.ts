/**
 * Market data as it was imported. Null means that no import said; money is fen. There are no
 * foreign keys between these tables, because checking them would double the time of an import.
 */
import { TIERS } from "@hotel-invest/common";
import {
  GUEST_DIMENSIONS,
  HOTEL_KINDS,
  HOTEL_STATUSES,
  PLACE_KINDS,
  TIER_ORIGINS,
} from "@hotel-invest/common/market";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";
import { cents, instant, month, position, randomId } from "../db/columns.ts";

const numbered = { id: integer().primaryKey().generatedByDefaultAsIdentity() };
const located = { ...position, cityCode: text().notNull(), districtCode: text() };

/** What imports match a name by, as `nameKey` makes it. */
export const storedNameKey = (name: SQLWrapper): SQL =>
  sql`(btrim(normalize(${name}, nfkc)) collate "C")`;

export const hotels = pgTable(
  "hotels",
  {
    ...numbered,
    /** The id that the operator's file gave it, and that file's source. */
    sourceId: text(),
    source: text(),
    name: text().notNull(),
    address: text(),
    ...located,
    listPrice: integer(),
    rooms: integer(),
    tier: text({ enum: TIERS }),
    tierOrigin: text({ enum: TIER_ORIGINS }),
    brand: text(),
    /** True if the brand was recognised in the name. */
    brandEstimated: boolean().notNull().default(false),
    brandGroup: text(),
    /** Null counts as a hotel. */
    kind: text({ enum: HOTEL_KINDS }),
    /** Null counts as open, unless `closed` is set. */
    status: text({ enum: HOTEL_STATUSES }),
    opened: month(),
    renovated: month(),
    closed: month(),
    rating: doublePrecision(),
  },
  (table) => [index().on(table.cityCode), index("hotels_name_key").on(storedNameKey(table.name))],
);

export const hotelIsOpen = sql`coalesce(${hotels.status} = 'open', ${hotels.closed} is null)`;

export const hotelMonths = pgTable(
  "hotel_months",
  {
    hotelId: integer().notNull(),
    month: month().notNull(),
    listPrice: integer(),
    weekendPrice: integer(),
    holidayPrice: integer(),
    newReviews: integer(),
    // Confidential from here on: only the making of blocks reads them.
    sold: integer(),
    available: integer(),
    hourlySold: integer(),
    roomRevenue: cents(),
  },
  (table) => [primaryKey({ columns: [table.hotelId, table.month] })],
);

const { hotelId, listPrice, weekendPrice, holidayPrice, newReviews } = hotelMonths;
/** The columns of `hotelMonths` that any code may read. */
export const publicMonths = {
  hotelId,
  month: hotelMonths.month,
  listPrice,
  weekendPrice,
  holidayPrice,
  newReviews,
};

/** Confidential. A value has a row for each spelling, so that 美团 can be corrected without 携程. */
export const guests = pgTable(
  "guests",
  {
    hotelId: integer().notNull(),
    year: smallint().notNull(),
    dimension: text({ enum: GUEST_DIMENSIONS }).notNull(),
    value: text().notNull(),
    spelling: text().notNull().default(""),
    /** Whether the spelling names only a part of the value, as 美团 does of the OTA channel. */
    isPart: boolean().notNull().default(false),
    nights: integer().notNull(),
  },
  ({ hotelId, year, dimension, value, spelling }) => [
    primaryKey({ name: "guests_pk", columns: [hotelId, year, dimension, value, spelling] }),
  ],
);

/** Confidential. */
export const costs = pgTable(
  "costs",
  {
    hotelId: integer().notNull(),
    month: month().notNull(),
    revenue: cents().notNull(),
    rent: cents(),
    staff: cents(),
    energy: cents(),
    supplies: cents(),
    marketing: cents(),
    franchise: cents(),
    other: cents(),
  },
  (table) => [primaryKey({ columns: [table.hotelId, table.month] })],
);

/** A cell of at most 1 km if it has a position, else a whole district. */
export const population = pgTable(
  "population",
  {
    ...numbered,
    year: smallint().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    cityCode: text().notNull(),
    districtCode: text(),
    residents: integer(),
    workers: integer(),
    visitors: integer(),
    weekendVisitors: integer(),
    age0To14: integer(),
    age15To24: integer(),
    age25To34: integer(),
    age35To44: integer(),
    age45To59: integer(),
    age60Plus: integer(),
    incomeLow: integer(),
    incomeMiddle: integer(),
    incomeHigh: integer(),
  },
  (table) => [index().on(table.cityCode)],
);

export const places = pgTable(
  "places",
  {
    ...numbered,
    name: text().notNull(),
    kind: text({ enum: PLACE_KINDS }).notNull(),
    ...located,
    size: doublePrecision(),
    planned: boolean(),
    /** True for the sample's landmarks, whose positions are model-labelled. */
    approximate: boolean().notNull().default(false),
  },
  (table) => [index().on(table.cityCode), index("places_name_key").on(storedNameKey(table.name))],
);

export const companies = pgTable(
  "companies",
  { ...numbered, name: text().notNull(), ...located, industry: text(), staff: integer() },
  (table) => [
    index().on(table.cityCode, table.staff),
    index().on(table.lat, table.lng, table.staff, table.id),
    index("companies_name_key").on(storedNameKey(table.name)),
  ],
);

export const brands = pgTable("brands", {
  ...randomId,
  /** `hotels.brand` holds this name. */
  name: text().notNull().unique(),
  tier: text({ enum: TIERS }).notNull(),
  segment: text().notNull(),
  rank: integer().notNull(),
  storeCount: integer(),
  franchiseFeeCents: cents(),
  feePerRoomCents: cents(),
  /** Running fees ÷ revenue. */
  franchiseShare: doublePrecision(),
  minRooms: integer(),
  profile: text(),
  policyText: text(),
  /** When the operator last saved it in the console. Undo and replacing the sample then leave it. */
  editedAt: instant(),
});

/** The cities of which, the operator says, every hotel has been imported. */
export const completeCities = pgTable("complete_cities", { cityCode: text().primaryKey() });

/** Districts that the operator imported. If there are any, the built-in ones are not used. */
export const boundaries = pgTable("boundaries", {
  code: text().primaryKey(),
  name: text().notNull(),
  /** GeoJSON MultiPolygon coordinates. */
  polygons: jsonb().$type<number[][][][]>().notNull(),
});

/** One row, once there is any data. Its version moves with every import and undo. */
export const marketState = pgTable("market_state", {
  singleton: boolean().primaryKey().default(true),
  version: bigint({ mode: "number" }).notNull(),
  /** The market version at which `boundaries` last changed. */
  boundariesVersion: bigint({ mode: "number" }).notNull().default(0),
  sample: boolean().notNull(),
});

export interface DataSource {
  table: string;
  source: string;
  /** YYYY-MM */
  asOf: string;
}

/** A row for each city with any data, kept up to date by the import that touches it. */
export const cityMarkets = pgTable("city_markets", {
  cityCode: text().primaryKey(),
  /** The market version at which this city last changed. */
  version: bigint({ mode: "number" }).notNull(),
  openHotels: integer().notNull(),
  /** For each table and source, its latest month. */
  sources: jsonb().$type<DataSource[]>().notNull(),
});
