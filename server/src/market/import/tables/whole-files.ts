/** For checks of mistakes that no one row proves, which judge each file as a whole. */
import { sql } from "drizzle-orm";
import type { Fields } from "../fields.ts";
import type { FileContext, ImportContext, RowMaker } from "./table-spec.ts";

/** Gives staged rows their `file`'s number, so that sound files can't hide one imported with them. */
export async function numberingFiles<Declared extends Fields>(
  { db }: ImportContext,
  makeRows: RowMaker<Declared>,
): Promise<RowMaker<Declared>> {
  await db.execute(sql`alter table staged add file integer`);
  await db.execute(sql`alter table repeated add file integer`);
  const files = new Set<FileContext>();
  return async (batch, file) => {
    if (!files.has(file)) {
      files.add(file);
      await db.execute(sql.raw(`alter table staged alter file set default ${files.size}`));
    }
    return makeRows(batch, file);
  };
}
