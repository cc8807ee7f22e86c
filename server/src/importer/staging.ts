/** The temporary table `staged`: the target's columns, and where each row came from. */
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { copyRows, type Row } from "../db/copy.ts";
import { type Database, queryRows } from "../db/database.ts";
import { columnNames, isAnyOf, keyNames, nameList } from "../db/sql-parts.ts";
import { Fault } from "./cells/cell.ts";
import type { FaultLog } from "./fault-log.ts";
import { firstOf, type Repeats, type StagedRow } from "./tables/table-spec.ts";

/** `file` tells the files apart, so that sound ones can't hide a mistake that only a whole file shows. */
const EXTRA_TYPES = { line: "int", file: "int", city: "text", gone: "bool", named: "text" };

const DIFFERS = new Fault("differs between rows about the same thing", "与同一对象的其他行不一致");

export class Staging {
  private readonly types: Record<string, string>;

  constructor(
    private readonly db: Database,
    private readonly table: PgTable,
    private readonly faults: FaultLog,
  ) {
    const columns = Object.entries(getTableColumns(table));
    const own = columns.map(([key, column]) => [key, column.getSQLType()]);
    this.types = { ...Object.fromEntries(own), ...EXTRA_TYPES };
  }

  /** `merged` counts the other rows that a row stands for; `repeated` keeps those as they were. */
  async create(): Promise<void> {
    const columns = Object.entries(this.types).map(
      ([key, type]) => `"${toSnakeCase(key)}" ${type}`,
    );
    await this.db.execute(
      sql`create temp table staged (${sql.raw(columns.join(", "))}, merged integer default 0)`,
    );
    await this.db.execute(sql`create temp table repeated (like staged)`);
    await this.db.execute(sql`create temp table rejected (like staged)`);
  }

  add(rows: StagedRow[], to = "staged"): Promise<void> {
    const empty = Object.fromEntries(Object.keys(this.types).map((key) => [key, null]));
    return copyRows(this.db, to, empty, rows as Row[]);
  }

  /** Notes the lines that `query` selects as bad, and takes them out of the table `from`. */
  async reject(query: SQL, fault: Fault, from = "staged"): Promise<void> {
    const [{ lines }] = await queryRows<{ lines: number[] | null }>(
      this.db,
      sql`select json_agg(line) as lines from (${query}) bad`,
    );
    if (!lines) return;
    for (const line of lines) this.faults.add(line, [fault]);
    await this.db.execute(sql`
      with bad as (delete from ${sql.raw(from)} where ${isAnyOf(sql`line`, lines)} returning *)
      insert into rejected table bad`);
  }

  private async rejectConflicts(by: string[], combine: object): Promise<void> {
    const key = nameList(by);
    for (const property of Object.keys(getTableColumns(this.table))) {
      const name = toSnakeCase(property);
      if (by.includes(name) || name in combine) continue;
      await this.reject(
        sql`select line from repeated where (${key}) in (
          select ${key} from repeated group by ${key} having count(distinct ${nameList([name])}) > 1)`,
        DIFFERS.blaming(property),
        "repeated",
      );
    }
  }

  async mergeRepeats({ combine = {}, strict }: Repeats): Promise<void> {
    const by = keyNames(this.table);
    const key = nameList(by);
    await this.db.execute(sql`analyze staged (${key})`);
    await this.db.execute(sql`delete from repeated`);
    await this.db.execute(sql`
      with taken as (
        delete from staged
        where (${key}) in (select ${key} from staged group by ${key} having count(*) > 1)
        returning *
      ) insert into repeated table taken`);
    await this.db.execute(sql`analyze repeated (${key})`);
    if (strict) await this.rejectConflicts(by, combine);
    const names = [...columnNames(this.table), ...Object.keys(EXTRA_TYPES)];
    const values = names.map((name) => combine[name] ?? firstOf(name));
    await this.db.execute(sql`
      insert into staged (${nameList(names)}, merged)
      select ${sql.join(values, sql`, `)}, sum(merged + 1) - 1 from repeated group by ${key}`);
  }
}
