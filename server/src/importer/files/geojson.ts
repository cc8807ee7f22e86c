/** Shows GeoJSON as a table, with a row for each feature and a column for each property. */
import { readFile } from "node:fs/promises";
import iconv from "iconv-lite";
import { z } from "zod";
import type { TextFile } from "./csv.ts";
import { type KnowsHeader, refuseFile, rowsOf, type Sheet } from "./sheet.ts";

const MAX_BYTES = 200 * 2 ** 20;

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown(),
});
const featuresSchema = z.union([
  z.object({ features: z.array(featureSchema) }).transform(({ features }) => features),
  featureSchema.extend({ type: z.literal("Feature") }).transform((feature) => [feature]),
]);

const toCell = (value: unknown): string =>
  typeof value === "string" ? value : JSON.stringify(value ?? null);

async function readFeatures(file: TextFile): Promise<z.infer<typeof featuresSchema>> {
  const text = iconv.decode(await readFile(file.path), file.encoding);
  try {
    return featuresSchema.parse(JSON.parse(text));
  } catch {
    throw refuseFile(file, {
      en: "this is not a GeoJSON FeatureCollection.",
      zh: "不是 GeoJSON 要素集合（FeatureCollection）。",
    });
  }
}

export async function openGeoJson(file: TextFile, knows: KnowsHeader): Promise<Sheet[]> {
  if (file.bytes > MAX_BYTES) {
    throw refuseFile(file, {
      en: "a GeoJSON file may be 200 MB. Split it by province, or simplify its outlines.",
      zh: "GeoJSON 文件最大 200 MB。请按省拆分，或简化轮廓。",
    });
  }
  const features = await readFeatures(file);
  const keys = [...new Set(features.flatMap(({ properties }) => Object.keys(properties ?? {})))];
  const header = [...keys, "geometry"];
  const rows = rowsOf(features, ({ properties, geometry }) =>
    [...keys.map((key) => properties?.[key]), geometry].map(toCell),
  );
  return [{ header, headerRow: 0, known: header.filter(knows).length, rows }];
}
