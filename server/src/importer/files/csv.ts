import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { CsvError, type Info, type Options, parse } from "csv-parse";
import { parse as parseText } from "csv-parse/sync";
import iconv from "iconv-lite";
import { findHeading, HEADER_WINDOW } from "./heading.ts";
import { type KnowsHeader, likeliest, refuseFile, type ScannedFile, type Sheet } from "./sheet.ts";

const SEPARATORS = [",", "\t", ";", "|", "，"];
const MAX_ROW_BYTES = 2 ** 20;
const MAX_CELLS = 16_384;

const DIALECT: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_BYTES,
};

function firstRecords(head: string, delimiter: string): { record: string[]; info: Info }[] {
  const options = { delimiter, to: HEADER_WINDOW, info: true, skip_records_with_error: true };
  return parseText(head, { ...DIALECT, ...options }) as unknown as ReturnType<typeof firstRecords>;
}

const unclosedQuote = (file: ScannedFile, row: number): Error =>
  refuseFile(file, {
    en: `row ${row} opens a quotation mark (") and doesn't close it.`,
    zh: `第 ${row} 行的引号（"）没有闭合。`,
  });

const tooLong = (file: ScannedFile, row: number): Error =>
  refuseFile(file, {
    en: `row ${row} is longer than 1 MB or 16,384 cells. If it doesn't look it, check its quotation marks.`,
    zh: `第 ${row} 行超过 1 MB 或 16,384 格。若看起来没有这么长，请检查该行的引号。`,
  });

/** A stray quotation mark draws the following rows into its cell, up to the next one. */
function holdsWholeRow(cell: string, delimiter: string, width: number): boolean {
  if (!cell.includes("\n")) return false;
  return cell
    .split("\n")
    .slice(1)
    .map((line) => line.split(delimiter))
    .some((parts) => parts.length >= width && parts.filter((part) => Number(part)).length > 1);
}

export function openCsv(file: ScannedFile, knows: KnowsHeader): Sheet[] {
  if (file.head.length > MAX_CELLS && !/[\r\n]/.test(file.head)) throw tooLong(file, 1);
  const best = likeliest(
    SEPARATORS.flatMap((delimiter) => {
      const records = firstRecords(file.head, delimiter);
      const heading = findHeading(
        records.map(({ record }) => record),
        knows,
      );
      if (!heading) return [];
      const linesAbove = records[heading.headerRow - 2]?.info.lines ?? 0;
      return { ...heading, delimiter, linesAbove };
    }),
  );
  if (!best) return [];
  const { delimiter, linesAbove, ...heading } = best;

  async function* rows(onProgress?: (share: number) => void): AsyncIterable<string[]> {
    const bytes = createReadStream(file.path);
    // The parser is slow on rows that differ in width from its first, so it starts at the header.
    const parser = parse({ ...DIALECT, delimiter, from_line: linesAbove + 1, from: 2 });
    pipeline(bytes, iconv.decodeStream(file.encoding), parser, () => {});
    let [row, bytesAtRow] = [heading.headerRow + 1, 0];
    bytes.on("data", () => {
      onProgress?.(bytes.bytesRead / file.bytes);
      // The parser's own limit doesn't count separators.
      if (bytes.bytesRead - bytesAtRow > 2 * MAX_ROW_BYTES) parser.destroy(tooLong(file, row));
    });
    try {
      for await (const cells of parser as AsyncIterable<string[]>) {
        if (cells.some((cell) => holdsWholeRow(cell, delimiter, heading.header.length))) {
          throw unclosedQuote(file, row);
        }
        if (cells.length > MAX_CELLS) throw tooLong(file, row);
        [row, bytesAtRow] = [row + 1, bytes.bytesRead];
        yield cells;
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      const refusal = error.code === "CSV_MAX_RECORD_SIZE" ? tooLong : unclosedQuote;
      throw refusal(file, heading.headerRow + parser.info.records);
    }
  }
  return [{ ...heading, rows }];
}
