import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { CsvError, type Info, type Options, parse } from "csv-parse";
import { parse as parseText } from "csv-parse/sync";
import iconv from "iconv-lite";
import { findHeading, HEADER_WINDOW } from "./heading.ts";
import { type InputFile, type KnowsHeader, likeliest, refuseFile, type Sheet } from "./sheet.ts";

export interface TextFile extends InputFile {
  bytes: number;
  encoding: string;
  /** Its first lines. */
  head: string;
}

const SEPARATORS = [",", "\t", ";", "|", "，"];

const DIALECT: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1 << 20,
};

function firstRecords(head: string, delimiter: string): { record: string[]; info: Info }[] {
  const options = { delimiter, to: HEADER_WINDOW, info: true, skip_records_with_error: true };
  return parseText(head, { ...DIALECT, ...options }) as unknown as ReturnType<typeof firstRecords>;
}

const unclosedQuote = (file: InputFile, row: number): Error =>
  refuseFile(file, {
    en: `row ${row} opens a quotation mark (") and doesn't close it.`,
    zh: `第 ${row} 行的引号（"）没有闭合。`,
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

export function openCsv(file: TextFile, knows: KnowsHeader): Sheet[] {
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
    bytes.on("data", () => onProgress?.(bytes.bytesRead / file.bytes));
    let row = heading.headerRow + 1;
    try {
      for await (const cells of parser as AsyncIterable<string[]>) {
        if (cells.some((cell) => holdsWholeRow(cell, delimiter, heading.header.length))) {
          throw unclosedQuote(file, row);
        }
        yield cells;
        row++;
      }
    } catch (error) {
      throw error instanceof CsvError
        ? unclosedQuote(file, heading.headerRow + parser.info.records)
        : error;
    }
  }
  return [{ ...heading, rows }];
}
