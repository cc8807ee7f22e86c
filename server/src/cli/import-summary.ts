/** An import's summary, for a terminal. */
import { formatNumber } from "@hotel-invest/common";
import {
  hotelChoice,
  type ImportOptions,
  type ImportSummary,
  LISTED_MATCHES,
  LISTED_ROWS,
  type RowCounts,
  type RowFault,
  type RowPlace,
} from "@hotel-invest/common/market";
import { terminalText } from "./terminal-text.ts";

const COUNTS = ["added", "changed", "unchanged", "merged"] as const;

const LISTED_CITIES = 20;

const section = (title: string, lines: string[]): string[] =>
  lines.length > 0 ? [title, ...lines.map((line) => `  ${line}`)] : [];

function placesText(places: RowPlace[]): string {
  const files = [...new Set(places.map(({ file }) => file))];
  const rowsIn = (name: string): number[] =>
    places.flatMap(({ file, row }) => (file === name ? row : []));
  return files.map((name) => `${name} row ${rowsIn(name).join(", ")}`).join("; ");
}

function faultLine({ file, row, column, value, cause }: RowFault): string {
  const cell = column ? `, column ${column}: ${JSON.stringify(value)}` : "";
  return `${file} row ${row}${cell} ${cause.en}`;
}

function fileLines({ name, used, ignored }: ImportSummary["files"][number]): string[] {
  const columns = used.map(({ field, header }) =>
    field === header ? field : `${field}=${header}`,
  );
  return section(name, [
    `Columns used: ${columns.join(", ")}`,
    `Columns ignored: ${ignored.join(", ") || "none"}`,
  ]);
}

function cityLines({ cities }: ImportSummary): string[] {
  const line = (cells: string[], label: string): string =>
    `${cells.map((cell) => cell.padStart(11)).join("")}  ${label}`;
  const rows = cities.slice(0, LISTED_CITIES).map((city) =>
    line(
      COUNTS.map((key) => formatNumber(city[key])),
      `${city.name.zh} ${city.name.en} ${city.code}`,
    ),
  );
  if (cities.length > rows.length) rows.push(`  and ${cities.length - rows.length} more cities`);
  return rows.length > 0 ? [line([...COUNTS], "city"), ...rows] : [];
}

function matchLine({ given, hotel, firstRow, rows }: ImportSummary["matches"][number]): string {
  const more = rows > 1 ? ` and ${rows - 1} more` : "";
  return `${placesText([firstRow])}${more}: ${given} → ${hotelChoice(hotel)}`;
}

function wordLines({ unknownWords }: ImportSummary): string[] {
  const explained = unknownWords.filter(({ meaning }) => meaning);
  const asked = unknownWords.filter(({ meaning }) => !meaning);
  return [
    ...section(
      "Words read as you explained them:",
      explained.map(({ word, meaning }) => `${word} = ${meaning}`),
    ),
    ...section(
      'Say what each of these means, with --word "WORD=MEANING":',
      asked.map(
        ({ word, choices }) =>
          `${word}: ${choices.map(({ en }) => en).join(" | ") || "a stored hotel's name or #number"}`,
      ),
    ),
  ];
}

const countsText = (counts: RowCounts): string =>
  COUNTS.map((key) => `${formatNumber(counts[key])} ${key}`).join(", ");

function verdict(summary: ImportSummary, options: ImportOptions, skippedPath: string): string[] {
  const { outcome, importId, totals, badRows } = summary;
  if (outcome === "repeated") return ["Nothing changed."];
  if (outcome === "faulty") {
    if (options.skipBadRows) return ["Nothing was imported: every row is bad."];
    const count = badRows > LISTED_ROWS ? `more than ${LISTED_ROWS}` : badRows;
    return [
      `Nothing was imported. Bad rows: ${count}. Mend them, leave a column out with --column FIELD=, or add --skip-bad-rows to take the rest.`,
    ];
  }
  return [
    ...(badRows > 0
      ? [`Bad rows skipped: ${formatNumber(badRows)}, written to ${skippedPath}`]
      : []),
    outcome === "previewed"
      ? `Dry run, so nothing changed. It would be: ${countsText(totals)}.`
      : `Import ${importId} of ${options.table}: ${countsText(totals)}.`,
    ...(summary.held ? [`Held: reports use these rows after \`publish ${options.table}\`.`] : []),
  ];
}

export function summaryText(
  summary: ImportSummary,
  options: ImportOptions,
  skippedPath: string,
): string {
  const { files, repeatedFiles, repeats, faults, lateRows, notes } = summary;
  const listed = options.dryRun ? LISTED_MATCHES : LISTED_ROWS;
  return terminalText([
    ...repeatedFiles.map(
      ({ name, importId }) =>
        `${name} was imported before, as import ${importId}, and is left out. Give --as-of to take it again; to mend a wrong --datum, run \`import undo\` first.`,
    ),
    ...files.flatMap(fileLines),
    ...section(
      `Repeated rows, merged (up to ${LISTED_ROWS} sets):`,
      repeats.map(({ name, rows }) => (name ? `${name}: ` : "") + placesText(rows)),
    ),
    ...section(
      `Hotels matched (up to ${listed}):`,
      summary.matches.slice(0, listed).map(matchLine),
    ),
    ...cityLines(summary),
    ...section(`Faults (up to ${LISTED_ROWS}):`, faults.map(faultLine)),
    ...wordLines(summary),
    ...section(
      `Late rows (up to ${LISTED_ROWS}):`,
      lateRows.length > 0 ? [placesText(lateRows)] : [],
    ),
    ...notes.map(({ en }) => en),
    ...verdict(summary, options, skippedPath),
  ]);
}
