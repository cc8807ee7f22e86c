/** Remembers only which lines are bad and why. Their cells are read again from the files. */
import { createWriteStream } from "node:fs";
import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { LISTED_ROWS, type RowFault, type UnknownWord } from "@hotel-invest/common/market";
import { stringify } from "csv-stringify";
import type { Fault } from "./cells/cell.ts";
import type { Column } from "./fields.ts";
import { columnLabel } from "./files/sheet.ts";
import type { Input } from "./inputs.ts";
import { POSITION_FORMS } from "./tables/position.ts";

const MAX_VALUE_LENGTH = 80;

function columnsAtFault({ columns }: Input, field?: string): Column[] {
  const own = columns.filter(({ key }) => key === field);
  const ofPosition = field === "position" || field === "lat" || field === "lng";
  if (own.length > 0 || !ofPosition) return own;
  return columns.filter(({ key }) => POSITION_FORMS.flat().includes(key));
}

/** An unread column keeps the headings over it, without which it could pass for another. */
const flatHeader = ({ sheet, columns }: Input): string[] =>
  sheet.header.map((name, at) =>
    columns.some(({ index, vat }) => index === at && !vat) ? name : columnLabel(sheet, at),
  );

export class FaultLog {
  badRows = 0;
  /** The bad rows that hold an unknown word, and the first of those words. */
  unexplainedRows = 0;
  readonly questions = new Map<string, UnknownWord>();
  /** Sparse: for each bad line, an index into `kinds`. Millions of lines share a few of those. */
  private readonly kindAt: number[] = [];
  private readonly kinds: Fault[][] = [];
  private readonly kindIndexes = new Map<string, number>();

  constructor(private readonly inputs: Input[]) {}

  add(line: number, faults: Fault[]): void {
    if (this.kindAt[line] !== undefined) return;
    const key = faults.map(({ field, cause }) => field + cause.en).join();
    const kind = this.kindIndexes.get(key) ?? this.kinds.push(faults) - 1;
    this.kindIndexes.set(key, kind);
    this.kindAt[line] = kind;
    this.badRows++;
    const asked = faults.flatMap(({ question }) =>
      question?.word ? (question as UnknownWord) : [],
    );
    if (asked.length > 0) this.unexplainedRows++;
    if (this.questions.size < LISTED_ROWS)
      for (const one of asked) this.questions.set(one.word, one);
  }

  private async *badLines(): AsyncIterable<{ input: Input; cells: string[]; faults: RowFault[] }> {
    let left = this.badRows;
    for (const input of this.inputs) {
      if (left === 0) return;
      let row = input.sheet.headerRow;
      for await (const cells of input.sheet.rows()) {
        const faults: Fault[] | undefined = this.kinds[this.kindAt[input.lineOffset + ++row]];
        if (!faults) continue;
        yield { input, cells, faults: faults.map((fault) => describe(input, row, cells, fault)) };
        if (--left === 0) return;
      }
    }
  }

  async firstFaults(): Promise<RowFault[]> {
    const listed: RowFault[] = [];
    for await (const { faults } of this.badLines()) {
      if (listed.push(...faults) >= LISTED_ROWS) break;
    }
    return listed.slice(0, LISTED_ROWS);
  }

  /** Each file's header and bad rows. The fault comes last, so that columns keep their numbers. */
  private async *skippedRows(): AsyncIterable<string[]> {
    let headed: string | undefined;
    for await (const { input, cells, faults } of this.badLines()) {
      const header = flatHeader(input);
      if (headed !== header.join()) yield [...header, "import_fault"];
      headed = header.join();
      const causes = faults.map(({ column, cause }) =>
        `${column} ${cause.en} / ${cause.zh}`.trim(),
      );
      const blanks = header.slice(cells.length).fill("");
      yield [...cells, ...blanks, `${input.name}:${faults[0].row} ${causes.join("; ")}`];
    }
  }

  async writeSkippedRows(path: string): Promise<void> {
    await mkdir(dirname(path), { recursive: true });
    const csv = stringify({ bom: true, escape_formulas: true });
    await pipeline(this.skippedRows(), csv, createWriteStream(path, { mode: 0o600 }));
  }
}

function describe(input: Input, row: number, cells: string[], { field, cause }: Fault): RowFault {
  const indexes = columnsAtFault(input, field).map(({ index }) => index);
  const shown = (texts: string[]): string =>
    indexes
      .map((index) => (texts[index] ?? "").trim())
      .join(", ")
      .slice(0, MAX_VALUE_LENGTH);
  return { file: input.name, row, column: shown(input.sheet.header), value: shown(cells), cause };
}
