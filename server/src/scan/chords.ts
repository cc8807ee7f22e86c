/**
 * Where circles around points cross a stretch. Along its row, 1 − (distance ÷ radius)² is a parabola:
 * `height − steepness × (column − peak)²`. Within 50 km that distance is the great-circle one to a
 * few millionths.
 */
import { KM_PER_DEGREE } from "@hotel-invest/common";
import { narrowingAt, type GridPoints, type Stretch } from "./grid.ts";

/** d3's bisection would box each number that it compares. */
function firstNorthOf(rows: Float64Array, row: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (rows[middle] < row) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface Chords {
  /** Three for each: its point, the first cell that it covers, and the one after the last. */
  spans: Int32Array;
  /** Three for each: its height, steepness and peak. */
  parabolas: Float64Array;
  /** Fills both with the chords that cover a cell, a batch at a time, and has `take` read each batch. */
  cut(
    points: GridPoints,
    radiusKm: number,
    row: number,
    stretch: Stretch,
    take: (count: number) => void,
  ): void;
}

function makeChords(): Chords {
  const batch = 128;
  const spans = new Int32Array(3 * batch);
  const parabolas = new Float64Array(3 * batch);

  const cut: Chords["cut"] = (points, radiusKm, row, stretch, take) => {
    const { grid, columns, rows, narrowings } = points;
    const rowShare = (grid.latStep * KM_PER_DEGREE) / radiusKm;
    const first = firstNorthOf(rows, row - 1 / rowShare);
    const end = firstNorthOf(rows, row + 1 / rowShare);
    if (first === end) return;

    const { cellsBefore } = stretch;
    const west = stretch.columns[0];
    const width = cellsBefore.length - 1;
    const columnShare = (grid.lngStep * KM_PER_DEGREE) / radiusKm;
    const narrowing = narrowingAt(row * grid.latStep);
    const rowSteepness = narrowing * columnShare * columnShare;
    // The radius in columns, and a tenth more since columns narrow towards the north.
    const margin = 1.1 / (narrowing * columnShare);
    if (points.east + margin < west || points.west - margin > west + width) return;

    for (let point = first; point < end;) {
      let count = 0;
      for (; point < end && count < batch; point++) {
        const share = (rows[point] - row) * rowShare;
        const height = 1 - share * share;
        if (height <= 0) continue;
        const steepness = rowSteepness * narrowings[point];
        const peak = columns[point];
        const half = Math.sqrt(height / steepness);
        const begins = Math.max(0, (Math.ceil(peak - half) - west) | 0);
        const ends = Math.min(width, (Math.ceil(peak + half) - west) | 0);
        if (begins >= ends) continue;
        const enters = cellsBefore[begins];
        const leaves = cellsBefore[ends];
        if (enters === leaves) continue;
        const at = 3 * count++;
        spans[at] = point;
        spans[at + 1] = enters;
        spans[at + 2] = leaves;
        parabolas[at] = height;
        parabolas[at + 1] = steepness;
        parabolas[at + 2] = peak;
      }
      take(count);
    }
  };
  return { spans, parabolas, cut };
}

/**
 * All scans share one. V8 compiles an array's address and length into a loop only where the array
 * is a constant of a closure that was made once.
 */
export const chords = makeChords();
