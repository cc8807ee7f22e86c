import { readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { useImports } from "../test/imports.ts";

const folder = process.env.REAL_DATA_DIR ?? "";

describe.skipIf(!folder)("the files in REAL_DATA_DIR", () => {
  const { take } = useImports();
  const named = (start: string) =>
    readdirSync(folder).flatMap((name) =>
      name.startsWith(start) ? { name, path: join(folder, name) } : [],
    );

  test("import unedited, and every row is accounted for", async () => {
    const summaries = [
      await take("hotels", "", {
        files: named("hotels-"),
        columns: { list_price: "king_room_price" },
      }),
      await take("hotels", "", { files: named("map-export") }),
      await take("places", "", { files: named("metro-") }),
      await take("population", "", { files: named("census-"), datum: undefined }),
    ];
    expect(
      summaries.map(({ outcome, totals }) => [
        outcome,
        Object.values(totals).reduce((a, b) => a + b),
      ]),
    ).toEqual([3521, 5008, 3635, 2988].map((count) => ["taken", count]));
  });
});
