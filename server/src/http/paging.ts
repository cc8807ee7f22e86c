/** Pages by the last row's sort key, so the last page is as quick as the first. */
import { idSchema, textSchema, type Page, type PageQuery } from "@hotel-invest/common";
import { and, asc, desc, inArray, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Database } from "../db/database.ts";
import { invalidFields } from "./errors.ts";

export type Direction = "asc" | "desc";

/** A `select … from` that has no condition or order yet. */
interface Selection<Row> {
  where(condition: SQL | undefined): {
    orderBy(...order: SQL[]): { limit(count: number): SQLWrapper & PromiseLike<Row[]> };
  };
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

/** The one row more tells whether another page follows. */
function onePageAndMore<Row>(
  { limit, cursor }: PageQuery,
  sortKey: Record<string, PgColumn>,
  direction: Direction,
  selection: Selection<Row>,
  filter?: SQL,
): SQLWrapper & PromiseLike<Row[]> {
  const columns = Object.values(sortKey);
  const past = sql.raw(direction === "asc" ? ">" : "<");
  return selection
    .where(and(filter, cursor ? sql`${columns} ${past} ${readCursor(cursor, columns)}` : undefined))
    .orderBy(...columns.map(direction === "asc" ? asc : desc))
    .limit(limit + 1);
}

/**
 * `sortKey` maps fields of the fetched rows to their columns, most significant first. Together they
 * must be unique and never null.
 */
export async function paginate<Key extends string, Row extends Record<Key, unknown>>(
  query: PageQuery,
  sortKey: Record<Key, PgColumn>,
  direction: Direction,
  selection: Selection<Row>,
  filter?: SQL,
): Promise<Page<Row>> {
  const { limit } = query;
  const rows = await onePageAndMore(query, sortKey, direction, selection, filter);
  if (rows.length <= limit) return wholeList(rows);
  const lastKey = (Object.keys(sortKey) as Key[]).map((field) => rows[limit - 1][field]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(lastKey)).toString("base64url"),
  };
}

/**
 * A filter for `paginate` that picks the page's ids first. Where one index holds the sort key and all
 * that `filter` reads, a search that passes over most rows then never visits the table.
 */
export function idsOnPage(
  db: Database,
  query: PageQuery,
  sortKey: Record<string, PgColumn> & { id: PgColumn },
  direction: Direction,
  filter: SQL | undefined,
): SQL {
  const { id } = sortKey;
  const ids = db.select({ id }).from(id.table);
  return inArray(id, onePageAndMore(query, sortKey, direction, ids, filter));
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
