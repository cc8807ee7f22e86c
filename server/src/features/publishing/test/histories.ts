/** Random histories of what hotels send, played against a server while a user reads everything. */
import fc from "fast-check";
import { HEADERS, hotelCells, range, type useTown } from "./town.ts";

export type Town = Awaited<ReturnType<typeof useTown>>;
export type Measure = "occupancy" | "adr" | "business" | "rent" | "franchise";

export const MONTHS = ["2025-06", "2025-09", "2025-11"];
export const YEAR = "2025";
/** Too few for two blocks each, and of different tiers, so each street is one block. */
export const STREETS = [range(8), range(7, 10)];
const HOTELS = STREETS.flat();

const MEASURES: Record<keyof typeof HEADERS, Measure[]> = {
  hotel_months: ["occupancy", "adr"],
  guests: ["business"],
  costs: ["rent", "franchise"],
};

const few = fc.subarray(HOTELS, { minLength: 1, maxLength: 2 });
const most = fc.subarray(HOTELS, { minLength: 10, maxLength: 13 });
const fileOf = (hotels: fc.Arbitrary<number[]>, ...tables: (keyof typeof HEADERS)[]) =>
  fc.record({
    table: fc.constantFrom(...tables),
    hotels,
    months: fc.subarray(MONTHS, { minLength: 2 }),
    blanks: few,
  });

/** Each table comes first with rows missing. Later rows are late if new, and corrections if not. */
export const histories = fc
  .tuple(
    fc.tuple(fileOf(most, "hotel_months"), fileOf(most, "guests"), fileOf(most, "costs")),
    fc.array(
      fc.oneof(
        { weight: 4, arbitrary: fileOf(few, "hotel_months", "guests", "costs") },
        { weight: 1, arbitrary: fileOf(most, "hotel_months", "guests", "costs") },
        { weight: 1, arbitrary: fc.record({ closes: fc.constantFrom(...HOTELS) }) },
        { weight: 2, arbitrary: fc.constant("undo" as const) },
      ),
      { minLength: 6, maxLength: 6 },
    ),
  )
  .map(([first, later]) => [...first, ...later]);
export type History = typeof histories extends fc.Arbitrary<infer Steps> ? Steps : never;

/** One figure that a hotel gave, at a step of the history. */
export interface Cell {
  measure: Measure;
  hotel: number;
  period: string;
  step: number;
}

/** What hotels really earn: a cell's ratio, and the nights or revenue that it is a ratio of. */
export interface Truth {
  ratio(cell: Cell): number;
  size(hotel: number): number;
}

function rowsOf(cells: Cell[], truth: Truth): string[] {
  const [{ measure, hotel, period }] = cells;
  const [first, second] = cells.map(truth.ratio);
  const size = truth.size(hotel);
  const part = Math.round(size * first);
  const figures =
    measure === "occupancy"
      ? [[part, (part * second).toFixed(2), size]]
      : measure === "business"
        ? [
            ["purpose", "business", part],
            ["purpose", "leisure", size - part],
          ]
        : [[size * 100, part * 100, second ? Math.round(size * second) * 100 : ""]];
  return figures.map((row) => [`H${hotel}`, period, ...row].join());
}

/** Calls `read` after each step, with the cells that are then stored. */
export async function play(
  town: Town,
  history: History,
  truth: Truth,
  read: (cells: Cell[]) => Promise<void>,
) {
  await town.rebuild((id) => 83 + 3 * id);
  await town.send("hotels", [
    "id,name,lat,lng,tier",
    ...range(10, 10).map((id) => `${hotelCells(id)},upscale`),
  ]);
  const imports: { id: number; cells: Cell[] }[] = [];
  async function send(table: string, lines: string[], step: number, cells: Cell[] = []) {
    // The last column makes each file a new one.
    const { importId } = await town.send(
      table,
      lines.map((line) => `${line},note${step}`),
    );
    imports.push({ id: importId, cells });
  }
  for (const [step, event] of history.entries()) {
    if (event === "undo") {
      const undo = await town.operator.post(`/admin/imports/${imports.at(-1)?.id}/undo`, {});
      if (undo.status === 204) imports.pop();
    } else if ("closes" in event) {
      await send("hotels", ["id,name,lat,lng,closed", `${hotelCells(event.closes)},2025-12`], step);
    } else {
      const { table, hotels, months, blanks } = event;
      const rows = hotels.flatMap((hotel) =>
        (table === "guests" ? [YEAR] : months).map((period) =>
          MEASURES[table]
            .filter((measure) => measure !== "franchise" || !blanks.includes(hotel))
            .map((measure) => ({ measure, hotel, period, step })),
        ),
      );
      const header = HEADERS[table] + (table === "hotel_months" ? ",available" : "");
      await send(table, [header, ...rows.flatMap((row) => rowsOf(row, truth))], step, rows.flat());
    }
    const latest = imports
      .flatMap(({ cells }) => cells)
      .map((cell) => [`${cell.measure} ${cell.hotel} ${cell.period}`, cell] as const);
    await read([...new Map(latest).values()]);
  }
}
