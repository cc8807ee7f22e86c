import { basename, join } from "node:path";
import { DATUMS, describeIssue, faultText, LANGUAGES, type Language } from "@hotel-invest/common";
import {
  type ImportOptions,
  importOptionsSchema,
  MARKET_TABLES,
} from "@hotel-invest/common/market";
import { SingleBar } from "cli-progress";
import { Argument, Command, InvalidArgumentError, Option } from "commander";
import { runImport } from "../importer/run-import.ts";
import { importTemplate } from "../importer/templates.ts";
import { undoImport } from "../market/store/undo.ts";
import { Refusal } from "../refusal.ts";
import { summaryText } from "./import-summary.ts";
import { dataDirOption, type StorageOptions, storageOf, withDatabase } from "./options.ts";

type Pairs = Record<string, string>;

type Flags = StorageOptions &
  Omit<ImportOptions, "table" | "columns" | "values" | "words"> & {
    column?: Pairs;
    set?: Pairs;
    word?: Pairs;
    language: Language;
  };

const FLAG_OF: Pairs = { asOf: "as-of", columns: "column", values: "set", words: "word" };

/** An option such as `--column FIELD=HEADER`, which may be repeated. */
function pairOption(flag: string, form: string, description: string, example: string): Option {
  const option = new Option(
    `--${flag} <${form}>`,
    `${description}, as in ${example}; may be repeated`,
  );
  return option.argParser((pair, earlier?: Pairs) => {
    const [, key, value] = /^([^=]+)=(.*)$/s.exec(pair) ?? [];
    if (key) return { ...earlier, [key.trim().toLowerCase()]: value };
    throw new InvalidArgumentError(`Write it as ${form}, such as ${example}.`);
  });
}

function checkedOptions(table: string | undefined, flags: Flags): ImportOptions {
  const given = { ...flags, table, columns: flags.column, values: flags.set, words: flags.word };
  const { data, error } = importOptionsSchema.safeParse(given, { error: describeIssue });
  if (data) return data;
  const [{ path, message }] = error.issues;
  const flag = FLAG_OF[String(path[0])] ?? String(path[0]);
  throw new Refusal(`${flag === "table" ? "TABLE" : `--${flag}`}: ${faultText(message, "en")}`);
}

async function importFiles(table: string, paths: string[], flags: Flags): Promise<void> {
  const options = checkedOptions(table, flags);
  if (paths.length === 0) throw new Refusal(`Give the files to import: import ${table} FILE…`);
  const stamp = new Date().toISOString().replace(/\D/g, "");
  const skippedPath = join(storageOf(flags).dataDir, "skipped", `${table}-${stamp}.csv`);
  // Draws on stderr, and only on a terminal.
  const bar = new SingleBar({ format: "{bar} {percentage}% {step}", clearOnComplete: true });
  await withDatabase(flags, async (db) => {
    bar.start(1, 0, { step: "opening" });
    const summary = await runImport(db, {
      ...options,
      files: paths.map((path) => ({ path, name: basename(path) })),
      ranBy: `${process.env.USER ?? process.env.USERNAME ?? "operator"} (command line)`,
      skippedPath,
      onProgress: (step, share) => bar.update(share, { step }),
    }).finally(() => bar.stop());
    const text = summaryText(summary, options, skippedPath);
    if (summary.outcome === "faulty") throw new Refusal(text);
    console.log(text);
  });
}

async function undo(extra: string[], flags: Flags): Promise<void> {
  if (extra.length > 0 || flags.dryRun) {
    throw new Refusal("import undo takes back the latest import. Its only option is --restate.");
  }
  await withDatabase(flags, async (db) => {
    const { id, tableName, source } = await undoImport(db, flags);
    console.log(`Took back import ${id}: ${tableName} from ${source}.`);
  });
}

export const importCommand = new Command("import")
  .description("import market data from CSV, TSV, xlsx, xls or GeoJSON files; all of it or none")
  .addArgument(
    new Argument(
      "<table>",
      "a table; `undo` takes back the latest import; `template TABLE` prints an example file",
    ).choices([...MARKET_TABLES, "undo", "template"]),
  )
  .argument("[files...]")
  .addOption(
    new Option(
      "--datum <datum>",
      "what the coordinates are in: Amap and Tencent use gcj02, Baidu bd09, GPS wgs84",
    ).choices(DATUMS),
  )
  .option(
    "--source <text>",
    "where the data is from, as reports credit it (default: the file's name)",
  )
  .option("--as-of <YYYY-MM>", "the month that the data describes (default: this month)")
  .addOption(
    pairOption(
      "column",
      "FIELD=HEADER",
      "name a column that isn't recognised",
      "list_price=大床房价格",
    ),
  )
  .addOption(pairOption("set", "FIELD=VALUE", "give one value for every row", "year=2020"))
  .addOption(
    pairOption("word", "WORD=MEANING", "explain an unknown word or hotel name", "小红书=ota"),
  )
  .option("--sheet <name>", "which sheet of a workbook to read")
  .option("--dry-run", "show what would happen, and change nothing")
  .option("--skip-bad-rows", "take the good rows, and write the bad ones to a file")
  .option("--replace-sample", "remove the sample market data first")
  .option("--hold", "collect results, guests or costs, and publish nothing of their periods yet")
  .option("--restate", "publish a second version of the periods that these rows are in")
  .addOption(
    new Option("--language <code>", "of a template's headers").choices(LANGUAGES).default("en"),
  )
  .addOption(dataDirOption())
  .action(async (table: string, files: string[], flags: Flags) => {
    if (table === "undo") return undo(files, flags);
    if (table !== "template") return importFiles(table, files, flags);
    process.stdout.write(
      importTemplate(checkedOptions(files[0], flags).table, flags.language).text,
    );
  });
