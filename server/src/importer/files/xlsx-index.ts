/** The small parts of a workbook, which say where its sheets are and how their cells are shown. */
import type { Readable } from "node:stream";
import { type LargeUnitFormat, largeUnitFormat } from "./number-format.ts";
import { attribute, eachTag } from "./xlsx-tags.ts";

export const INDEX_PARTS = ["xl/workbook.xml", "xl/_rels/workbook.xml.rels", "xl/styles.xml"];

export interface WorkbookIndex {
  sheets: { part: string; hidden: boolean }[];
  /** By a cell's style number. */
  formats: (LargeUnitFormat | undefined)[];
  /** Its writer left the formulas for a spreadsheet to work out. */
  awaitsCalculation: boolean;
}

const TAGS = ["sheet", "calcPr", "Relationship", "numFmt", "cellXfs", "xf"];

export async function readIndex(parts: AsyncIterable<Readable>): Promise<WorkbookIndex> {
  const tags = new Map<string, string[]>(TAGS.map((name) => [name, []]));
  for await (const part of parts) {
    await eachTag(part, TAGS, (name, tag) => {
      // The `xf` tags before this are named styles, and the `numFmt` tags after it conditional ones.
      if (name === "cellXfs") tags.set("xf", []);
      if (name !== "numFmt" || !tags.get("cellXfs")?.length) tags.get(name)?.push(tag);
    });
  }
  const all = (name: string, key: string): string[] =>
    (tags.get(name) ?? []).map(attribute(key)).map((value) => value ?? "");
  const lookup = (name: string, key: string, value: string): Map<string, string> => {
    const values = all(name, value);
    return new Map(all(name, key).map((id, at) => [id, values[at]]));
  };
  const targets = lookup("Relationship", "Id", "Target");
  const codes = lookup("numFmt", "numFmtId", "formatCode");
  return {
    sheets: [...lookup("sheet", "id", "state")].map(([id, state]) => ({
      part: `xl/${targets.get(id)?.replace("/xl/", "")}`,
      hidden: /hidden/i.test(state),
    })),
    formats: all("xf", "numFmtId").map((id) => largeUnitFormat(codes.get(id) ?? "")),
    awaitsCalculation: all("calcPr", "fullCalcOnLoad").some((flag) => /1|true/.test(flag)),
  };
}
