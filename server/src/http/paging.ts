/** Pages by the last row's sort key, so the last page is as quick as the first. */
import { idSchema, textSchema, type Page, type PageQuery } from "@hotel-invest/common";
import { asc, desc, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { invalidFields } from "./errors.ts";

export interface PageWindow {
  /** The condition for rows past the cursor; undefined on the first page. */
  after: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

const KEY_SCHEMAS: Record<string, z.ZodType> = {
  uuid: idSchema,
  text: textSchema(0, 400),
  smallint: z.int().min(-32768).max(32767),
  integer: z.int32(),
  bigint: z.int(),
  bigserial: z.int(),
  "double precision": z.number(),
  "timestamp(3) with time zone": z.iso.datetime({ precision: 3 }).refine((text) => text >= "0001"),
};

function readCursor(cursor: string, columns: PgColumn[]): unknown[] {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, "base64url").toString());
    return columns.map((column, index) => KEY_SCHEMAS[column.getSQLType()].parse(values[index]));
  } catch {
    throw invalidFields({ cursor: { en: "Not a cursor of this list", zh: "分页游标无效" } });
  }
}

/**
 * `sortKey` maps fields of the fetched rows to their columns, most significant first. Together they
 * must be unique and never null.
 */
export async function paginate<Key extends string, Row extends Record<Key, unknown>>(
  { limit, cursor }: PageQuery,
  sortKey: Record<Key, PgColumn>,
  direction: "asc" | "desc",
  fetchRows: (window: PageWindow) => Promise<Row[]>,
): Promise<Page<Row>> {
  const columns = Object.values<PgColumn>(sortKey);
  const past = sql.raw(direction === "asc" ? ">" : "<");
  const rows = await fetchRows({
    after: cursor ? sql`${columns} ${past} ${readCursor(cursor, columns)}` : undefined,
    orderBy: columns.map(direction === "asc" ? asc : desc),
    limit: limit + 1,
  });
  if (rows.length <= limit) return wholeList(rows);
  const lastKey = (Object.keys(sortKey) as Key[]).map((field) => rows[limit - 1][field]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(lastKey)).toString("base64url"),
  };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
