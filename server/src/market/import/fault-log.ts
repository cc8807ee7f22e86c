/** Remembers only which lines are bad and why. Their cells are read again from the files. */
import { createWriteStream } from "node:fs";
import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { LISTED_ROWS, type RowFault } from "@hotel-invest/common/market";
import { stringify } from "csv-stringify";
import type { Misread } from "./cells/cell.ts";
import type { Column } from "./fields.ts";
import type { Input } from "./inputs.ts";
import { POSITION_FORMS } from "./tables/position.ts";

type Fault = Pick<Misread, "cause" | "field">;

const MAX_VALUE_LENGTH = 80;

function columnsAtFault({ columns }: Input, field?: string): Column[] {
  const own = columns.filter(({ key }) => key === field);
  const ofPosition = field === "position" || field === "lat" || field === "lng";
  if (own.length > 0 || !ofPosition) return own;
  return columns.filter(({ key }) => POSITION_FORMS.flat().includes(key));
}

export class FaultLog {
  badRows = 0;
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

  /** Each file's header and bad rows, with the fault beside them, ready to be mended and imported. */
  private async *skippedRows(): AsyncIterable<string[]> {
    let headed: string | undefined;
    for await (const { input, cells, faults } of this.badLines()) {
      const { header } = input.sheet;
      if (headed !== header.join()) yield ["import_fault", ...header];
      headed = header.join();
      const causes = faults.map(({ column, cause }) =>
        `${column} ${cause.en} / ${cause.zh}`.trim(),
      );
      yield [`${input.name}:${faults[0].row} ${causes.join("; ")}`, ...cells];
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
