/** Column types that read back in the shape that the API sends. */
import { sql } from "drizzle-orm";
import { customType, doublePrecision, uuid } from "drizzle-orm/pg-core";

export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (text) => new Date(text).toISOString(),
});

export const cents = customType<{ data: number }>({ dataType: () => "bigint" });

/** A `Month`: months since year 0. */
export const month = customType<{ data: number }>({ dataType: () => "smallint" });

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const randomId = { id: uuid().primaryKey().defaultRandom() };
export const created = {
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
};
export const position = { lat: doublePrecision().notNull(), lng: doublePrecision().notNull() };
