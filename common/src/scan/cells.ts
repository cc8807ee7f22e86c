/** Reads a scan's cells: one at a point, or all of a band as shapes for a map. */
import type { Point } from "../coordinates.ts";
import type { Band, ScanGrid } from "./scan.schema.ts";

/** Null where the cell was left blank. */
export function bandAt(grid: ScanGrid, bands: string, { lat, lng }: Point): Band | null {
  const [ownRow, column] = [Math.round(lat / grid.latStep), Math.round(lng / grid.lngStep)];
  let before = 0;
  for (const [row, first, length] of grid.runs) {
    if (row === ownRow && column >= first && column < first + length) {
      return Number(bands[before + column - first]) as Band;
    }
    before += length;
  }
  return null;
}

/** Cells side by side in one row, both ends included. */
interface Strip {
  row: number;
  first: number;
  last: number;
}

function stripsOf({ runs }: ScanGrid, bands: string, band: Band): Strip[] {
  const pattern = new RegExp(`${band}+`, "g");
  let before = 0;
  return runs.flatMap(([row, column, length]) =>
    [...bands.slice(before, (before += length)).matchAll(pattern)].map((match) => {
      const first = column + match.index;
      return { row, first, last: first + match[0].length - 1 };
    }),
  );
}

/** Puts each strip on one that it touches in the row below. Such a stack never has a hole. */
function stacked(strips: Strip[]): Strip[][] {
  const stacks: Strip[][] = [];
  const topOf = (stack: Strip[]): Strip => stack[stack.length - 1];
  let growing: Strip[][] = [];
  for (const strip of strips) {
    const isBelow = ({ row, first, last }: Strip): boolean =>
      row === strip.row - 1 && first <= strip.last && last >= strip.first;
    growing = growing.filter((stack) => topOf(stack).row >= strip.row - 1);
    const stack = growing.find((candidate) => isBelow(topOf(candidate))) ?? [];
    if (stack.length === 0) for (const list of [stacks, growing]) list.push(stack);
    stack.push(strip);
  }
  return stacks;
}

type Corner = [lat: number, lng: number];

/** Outlines that together cover exactly the band's cells, so that a map needs no shape for each. */
export function bandOutlines(grid: ScanGrid, bands: string, band: Band): Corner[][] {
  const degrees = (cells: number, step: number): number => Math.round(cells * step * 1e5) / 1e5;
  const side = (stack: Strip[], edgeOf: (strip: Strip) => number): Corner[] =>
    stack
      .flatMap((strip) =>
        [-0.5, 0.5].map((half): Corner => [
          degrees(strip.row + half, grid.latStep),
          degrees(edgeOf(strip), grid.lngStep),
        ]),
      )
      .filter(([, lng], at, all) => all[at - 1]?.[1] !== lng || all[at + 1]?.[1] !== lng);
  return stacked(stripsOf(grid, bands, band)).map((stack) => [
    ...side(stack, ({ last }) => last + 0.5),
    ...side(stack, ({ first }) => first - 0.5).reverse(),
  ]);
}
