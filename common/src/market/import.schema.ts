/** What an operator asks of an import, and what they are told about it. */
import { z } from "zod";
import {
  areaCodeSchema,
  idSchema,
  instantSchema,
  monthTextSchema,
  textSchema,
} from "../api.schema.ts";
import { DATUMS } from "../coordinates.ts";
import { TIERS } from "../tiers.ts";
import { HOTEL_STATUSES, MARKET_TABLES } from "./vocabulary.ts";

/** How many faults, repeats or late rows a summary lists. */
export const LISTED_ROWS = 50;
export const LISTED_MATCHES = 1000;
export const MAX_CONSOLE_FILE_MB = 200;

const wordingSchema = z.object({ en: z.string(), zh: z.string() });
export const marketTableSchema = z.enum(MARKET_TABLES);

export const importOptionsSchema = z.object({
  table: marketTableSchema,
  datum: z.enum(DATUMS).optional(),
  source: textSchema(1, 100).optional(),
  asOf: monthTextSchema.optional(),
  sheet: textSchema(1, 100).optional(),
  /** For each field a header, a position such as `#3`, or nothing to leave the field out. */
  columns: z.record(textSchema(1, 40), textSchema(0, 200)).optional(),
  /** For a field that the file has no column for, its value in every row. */
  values: z.record(textSchema(1, 40), textSchema(1, 200)).optional(),
  /** For a word or a hotel's name that isn't known, one that is. A hotel may be a number: `#12`. */
  words: z.record(textSchema(1, 200), textSchema(1, 600)).optional(),
  dryRun: z.boolean().optional(),
  skipBadRows: z.boolean().optional(),
  replaceSample: z.boolean().optional(),
  restate: z.boolean().optional(),
  /** Collects hotels' results, guests or costs, to be published later. */
  hold: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importRequestSchema = importOptionsSchema.extend({ fileId: idSchema });

/** A file's table, with the columns that were recognised in it. */
export const fileOutlineSchema = z.object({
  /** A workbook's sheets, and the one that is outlined. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headers: z.array(z.string()),
  firstRows: z.array(z.array(z.string())),
  fields: z.array(
    z.object({
      name: z.string(),
      label: z.string(),
      required: z.boolean(),
      holdsCoordinates: z.boolean(),
      /** An index into `headers`. */
      column: z.int().nullable(),
    }),
  ),
});
export type FileOutline = z.infer<typeof fileOutlineSchema>;

/** Rows are numbered as a spreadsheet shows them. */
const rowPlaceSchema = z.object({ file: z.string(), row: z.int() });
export type RowPlace = z.infer<typeof rowPlaceSchema>;

const rowFaultSchema = rowPlaceSchema.extend({
  column: z.string(),
  value: z.string(),
  cause: wordingSchema,
});
export type RowFault = z.infer<typeof rowFaultSchema>;

/** A word that only the operator can explain. */
const unknownWordSchema = z.object({
  word: z.string(),
  /** Null until they have. */
  meaning: z.string().nullable(),
  /** Likely meanings. Either language's wording can be given as the meaning. */
  choices: z.array(wordingSchema),
  isHotel: z.boolean(),
});
export type UnknownWord = z.infer<typeof unknownWordSchema>;

const matchedHotelSchema = z.object({
  id: z.int(),
  name: z.string(),
  address: z.string().nullable(),
  cityCode: areaCodeSchema,
});

/** Names one hotel among its namesakes, as the meaning of an unknown word. */
export const hotelChoice = (hotel: { id: number; name: string; address: string | null }): string =>
  `#${hotel.id} ${hotel.name}${hotel.address ? ` · ${hotel.address}` : ""}`;

export const storedHotelSchema = matchedHotelSchema
  .extend({
    brand: z.string().nullable(),
    tier: z.enum(TIERS).nullable(),
    rooms: z.int().nullable(),
    status: z.enum(HOTEL_STATUSES),
    sourceIds: z.array(z.object({ source: z.string(), id: z.string() })),
  })
  .meta({ id: "StoredHotel" });
export type StoredHotel = z.infer<typeof storedHotelSchema>;

const rowCountsSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  /** Rows that repeated another of the same import. */
  merged: z.int(),
});
export type RowCounts = z.infer<typeof rowCountsSchema>;

export const importSummarySchema = z
  .object({
    /** `faulty` and `repeated` changed nothing: rows were bad, or every file was imported before. */
    outcome: z.enum(["taken", "previewed", "faulty", "repeated"]),
    importId: z.int().nullable(),
    files: z.array(
      z.object({
        name: z.string(),
        used: z.array(z.object({ field: z.string(), header: z.string() })),
        ignored: z.array(z.string()),
      }),
    ),
    repeatedFiles: z.array(z.object({ name: z.string(), importId: z.int() })),
    totals: rowCountsSchema,
    cities: z.array(rowCountsSchema.extend({ code: z.string(), name: wordingSchema })),
    /** Sets of rows that were merged into one. */
    repeats: z.array(z.object({ name: z.string().nullable(), rows: z.array(rowPlaceSchema) })),
    /** For each way that the rows name a hotel, the hotel that they were matched to. */
    matches: z.array(
      z.object({
        given: z.string(),
        hotel: matchedHotelSchema,
        firstRow: rowPlaceSchema,
        rows: z.int(),
      }),
    ),
    unknownWords: z.array(unknownWordSchema),
    badRows: z.int(),
    faults: z.array(rowFaultSchema),
    /** Rows that were kept, but left out of a figure that was published before. */
    lateRows: z.array(rowPlaceSchema),
    /** Whether any rows wait for their period to be published. */
    held: z.boolean(),
    notes: z.array(wordingSchema),
  })
  .meta({ id: "ImportSummary" });
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importRecordSchema = z
  .object({
    id: z.int(),
    table: marketTableSchema,
    source: z.string(),
    asOf: monthTextSchema,
    ranBy: z.string(),
    files: z.array(z.string()),
    added: z.int(),
    changed: z.int(),
    createdAt: instantSchema,
    undoneAt: instantSchema.nullable(),
    /** True for the one import that can be taken back now. */
    canUndo: z.boolean(),
  })
  .meta({ id: "ImportRecord" });
export type ImportRecord = z.infer<typeof importRecordSchema>;

export const cityCoverageSchema = z
  .object({
    /** The city's code. */
    id: areaCodeSchema,
    name: z.string(),
    nameEn: z.string(),
    openHotels: z.int(),
    covered: z.boolean(),
    hotelsComplete: z.boolean(),
    /** For each table with data here, its latest month. */
    latest: z.partialRecord(marketTableSchema, monthTextSchema),
  })
  .meta({ id: "CityCoverage" });
export type CityCoverage = z.infer<typeof cityCoverageSchema>;
