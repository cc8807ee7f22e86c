/** One import, from files to summary. All of it is taken, or none. */
import { monthAt, parseMonth } from "@hotel-invest/common";
import {
  type ImportOptions,
  type ImportSummary,
  isConfidential,
  LISTED_ROWS,
} from "@hotel-invest/common/market";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../db/database.ts";
import { rehearse } from "../db/rehearse.ts";
import { builtInGeography } from "../geo/choose-geography.ts";
import { loadGeography } from "../market/load-geography.ts";
import { prepareChanges } from "../market/store/changes.ts";
import { imports, wordMeanings } from "../market/store/imports.table.ts";
import { asMarketWriter } from "../market/store/lock.ts";
import { MarketRefusal } from "../market/store/refusal.ts";
import { MARKET_DATA } from "../market/store/rows.ts";
import { holdsSample, refuseToMix, rowsKeptOf } from "../market/store/state.ts";
import { commitImport, type PreparedImport } from "./commit-import.ts";
import { FaultLog } from "./fault-log.ts";
import type { InputFile } from "./files/sheet.ts";
import { type Input, openInput, placeOfLine } from "./inputs.ts";
import { Meanings } from "./meanings.ts";
import { readRows, type RowReading } from "./read-rows.ts";
import { Staging } from "./staging.ts";
import { countRows, describeColumns, listMatches, listRepeats, NO_ROWS } from "./summary.ts";
import { TABLE_SPECS } from "./tables/index.ts";
import { addNote, type ImportContext } from "./tables/table-spec.ts";

export type ImportStep = "reading" | "comparing" | "saving";

export interface ImportJob extends ImportOptions {
  files: InputFile[];
  ranBy: string;
  /** Where skipped rows are written. */
  skippedPath: string;
  /** `share` is of the whole import. */
  onProgress?(step: ImportStep, share: number): void;
}

/** Roughly how far along an import is when each later step begins. */
const BEGINS_AT = { comparing: 0.6, saving: 0.8 };

const NO_DATA = { en: "There are no rows below the header.", zh: "表头之下没有数据行。" };

/** For each fingerprint, the import that took that file. */
async function filesTaken(db: Database, job: ImportJob): Promise<Map<string, number>> {
  if (job.asOf || job.restate) return new Map();
  const earlier = await db
    .select({ id: imports.id, files: imports.files })
    .from(imports)
    .where(and(eq(imports.tableName, job.table), isNull(imports.undoneAt)));
  return new Map(earlier.flatMap(({ id, files }) => files.map((file) => [file.fingerprint, id])));
}

async function stageRows(
  job: ImportJob,
  context: ImportContext,
  inputs: Input[],
): Promise<FaultLog> {
  const spec = TABLE_SPECS[job.table];
  const faults = new FaultLog(inputs);
  const staging = new Staging(context.db, MARKET_DATA[job.table], faults);
  await staging.create();
  const makeBadRows = spec.badRowMaker?.(context);
  const reading: RowReading = {
    makeRows: await spec.rowMaker(context),
    faults,
    meanings: context.meanings,
    maxBadRows: job.skipBadRows ? Infinity : LISTED_ROWS + 1,
    stage: staging.add.bind(staging),
    async noteBadRows(bad, file) {
      const rows = (await makeBadRows?.(bad, file))?.filter(Array.isArray).flat();
      if (rows?.length) await staging.add(rows, "rejected");
    },
  };
  let lastLine = 0;
  for (const [at, input] of inputs.entries()) {
    input.lineOffset = lastLine;
    lastLine = await readRows(input, reading, (share) =>
      job.onProgress?.("reading", ((at + share) / inputs.length) * BEGINS_AT.comparing),
    );
  }
  job.onProgress?.("comparing", BEGINS_AT.comparing);
  for (const { fault, lines } of spec.checks ?? []) await staging.reject(lines(context), fault);
  await staging.mergeRepeats(spec.repeats);
  for (const { fault, lines, onlyIfSkipping } of spec.finalChecks ?? []) {
    if (job.skipBadRows || !onlyIfSkipping) await staging.reject(lines(context), fault);
  }
  return faults;
}

async function prepareTables(job: ImportJob, context: ImportContext): Promise<PgTable[]> {
  const [{ prepare, notes = [] }, table] = [TABLE_SPECS[job.table], MARKET_DATA[job.table]];
  if (!prepare) await prepareChanges(context, table, sql`table staged`);
  const tables = (await prepare?.(context)) ?? [table];
  await context.meanings.prepareToRemember(context);
  for (const note of notes) await addNote(context, note);
  return [...tables, wordMeanings];
}

/** A dry run saves too, and rolls back, where only that can tell what happens to released figures. */
async function save(prepared: PreparedImport, summary: ImportSummary): Promise<void> {
  const { table, dryRun } = prepared.options;
  if (dryRun && !isConfidential(table) && table !== "hotels") return;
  const { db } = prepared.context;
  const commit = (tx: Database): ReturnType<typeof commitImport> => commitImport(tx, prepared);
  const { importId, notes, lateLines, held } = await (dryRun
    ? rehearse(db, commit)
    : db.transaction(commit));
  const lateRows = lateLines.map((line) => placeOfLine(prepared.inputs, line));
  Object.assign(summary, { lateRows, held, importId: dryRun ? null : importId });
  summary.notes.push(...notes);
}

async function importInputs(db: Database, job: ImportJob, opened: Input[]): Promise<ImportSummary> {
  const replacesSample = Boolean(job.replaceSample && (await holdsSample(db)));
  if (!replacesSample) await refuseToMix(db, false);
  const taken = await filesTaken(db, job);
  const repeatedFiles = opened.flatMap(({ name, fingerprint }) => {
    const importId = taken.get(fingerprint);
    return importId ? { name, importId } : [];
  });
  const inputs = opened.filter(({ fingerprint }) => !taken.has(fingerprint));
  const summary: ImportSummary = {
    outcome: "repeated",
    importId: null,
    files: inputs.map(describeColumns),
    repeatedFiles,
    totals: NO_ROWS,
    cities: [],
    repeats: [],
    matches: [],
    unknownWords: [],
    badRows: 0,
    faults: [],
    lateRows: [],
    held: false,
    notes: inputs.flatMap(({ notes }) => notes),
  };
  if (inputs.length === 0) return summary;

  const context: ImportContext = {
    db,
    stored: (table) => (replacesSample ? rowsKeptOf(table) : sql`${table}`),
    geography: replacesSample ? builtInGeography() : await loadGeography(db),
    datum: job.datum ?? "gcj02",
    asOf: job.asOf ? parseMonth(job.asOf) : monthAt(new Date()),
    source: job.source,
    meanings: new Meanings(await db.select().from(wordMeanings), job.words),
    notes: summary.notes,
  };
  const faults = await stageRows(job, context, inputs);
  summary.badRows = faults.badRows;
  summary.faults = await faults.firstFaults();
  summary.unknownWords = [...faults.questions.values(), ...context.meanings.used.values()];
  if (isConfidential(job.table)) summary.matches = await listMatches(db, inputs);
  if (faults.badRows > 0 && !job.skipBadRows) return { ...summary, outcome: "faulty" };

  const tables = await prepareTables(job, context);
  const { totals, cities } = await countRows(db, MARKET_DATA[job.table], context.geography);
  if (totals.added + totals.changed + totals.unchanged === 0) {
    if (faults.badRows === 0) throw new MarketRefusal(NO_DATA);
    return { ...summary, outcome: "faulty", notes: [] };
  }
  const repeats = await listRepeats(db, MARKET_DATA[job.table], inputs);
  if (faults.badRows > 0) await faults.writeSkippedRows(job.skippedPath);
  job.onProgress?.("saving", BEGINS_AT.saving);
  await save({ options: job, context, inputs, tables, totals, replacesSample }, summary);
  return { ...summary, outcome: job.dryRun ? "previewed" : "taken", totals, cities, repeats };
}

/** Throws a `MarketRefusal` for a fault in a whole file or option. Bad rows are in the summary. */
export async function runImport(db: Database, job: ImportJob): Promise<ImportSummary> {
  const inputs: Input[] = [];
  for (const file of job.files) inputs.push(await openInput(file, job));
  return asMarketWriter(db, (session) => importInputs(session, job, inputs));
}
