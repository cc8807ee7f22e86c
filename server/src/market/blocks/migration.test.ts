import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { connect } from "../../db/connect.ts";
import { queryRows } from "../../db/database.ts";
import { release1Storage } from "../../test/release-1.ts";
import { CONFIDENTIAL, reportsIn } from "./confidential-tables.ts";
import { restateFigures } from "./corrections.ts";

test("release 1's sums become the figures that its rows give today, and name no hotel's file", async () => {
  const storage = await release1Storage(`
    update public.hotel_months set sold = sold / 2 where hotel_id = 13 and month = 24320;
    update public.imports set files = jsonb_set(files, '{0,name}', '"Invented.xlsx"');`);
  const { db, close } = await connect(storage);
  onTestFinished(() => close().then(storage.remove));

  const withdrawn = await queryRows(
    db,
    sql`delete from block_months where withdrawn_by is not null returning month`,
  );
  expect(withdrawn).toEqual([{ month: 24320 }]);
  for (const [table, { released }] of Object.entries(CONFIDENTIAL)) {
    const figures = () => queryRows(db, sql`select t::text from ${released} t order by 1`);
    const migrated = await figures();
    const named = sql`select * from ${reportsIn(table)} report`;
    expect(await db.transaction((tx) => restateFigures(tx, table, named))).toBeGreaterThan(0);
    expect(migrated).toEqual(await figures());
  }

  const [{ sources }] = await queryRows(db, sql`select sources from city_markets`);
  const unnamed = sources.filter(({ source }) => source.includes("Partner hotels"));
  expect(unnamed.map(({ table }) => table)).toEqual(["costs", "guests", "hotel_months"]);
});
