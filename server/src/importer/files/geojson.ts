/** Shows GeoJSON as a table, with a row for each feature and a column for each property. */
import { createReadStream } from "node:fs";
import iconv from "iconv-lite";
import { z } from "zod";
import { type KnowsHeader, refuseFile, rowsOf, type ScannedFile, type Sheet } from "./sheet.ts";

const MAX_BYTES = 200 * 2 ** 20;
/** A point takes two commas, and far more memory than text. */
const MAX_COMMAS = { file: 4_000_000, feature: 1_000_000 };
const MAX_DEPTH = 32;

const TOO_LARGE = {
  en: "a GeoJSON file may have 200 MB and 2 million points, and one outline 500,000. Split it by province, or simplify its outlines.",
  zh: "GeoJSON 文件最大 200 MB、200 万个点，单个轮廓最多 50 万个点。请按省拆分，或简化轮廓。",
};
const TOO_DEEP = { en: "it is nested too deeply to be GeoJSON.", zh: "嵌套过深，不是 GeoJSON。" };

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

/** Measures the text as it comes, since parsing too much of it would end the process. */
async function readText(file: ScannedFile): Promise<string> {
  if (file.bytes > MAX_BYTES) throw refuseFile(file, TOO_LARGE);
  const decoder = iconv.getDecoder(file.encoding);
  let [text, depth, commas, commasBefore] = ["", 0, 0, 0];
  for await (const bytes of createReadStream(file.path)) {
    const piece = decoder.write(bytes);
    for (const mark of piece.replace(/[^,[\]{}]+/g, "")) {
      if (mark === "{") commasBefore = commas;
      if (mark === ",") commas++;
      else depth += "[{".includes(mark) ? 1 : -1;
      if (depth > MAX_DEPTH) throw refuseFile(file, TOO_DEEP);
    }
    const isDense = commas > MAX_COMMAS.file || commas - commasBefore > MAX_COMMAS.feature;
    if (isDense) throw refuseFile(file, TOO_LARGE);
    text += piece;
  }
  return text;
}

async function readFeatures(file: ScannedFile): Promise<z.infer<typeof featuresSchema>> {
  const text = await readText(file);
  try {
    return featuresSchema.parse(JSON.parse(text));
  } catch {
    throw refuseFile(file, {
      en: "this is not a GeoJSON FeatureCollection.",
      zh: "不是 GeoJSON 要素集合（FeatureCollection）。",
    });
  }
}

export async function openGeoJson(file: ScannedFile, knows: KnowsHeader): Promise<Sheet[]> {
  const features = await readFeatures(file);
  const keys = [...new Set(features.flatMap(({ properties }) => Object.keys(properties ?? {})))];
  const header = [...keys, "geometry"];
  const cells = features.map(({ properties, geometry }) =>
    [...keys.map((key) => properties?.[key]), geometry].map(toCell),
  );
  const rows = rowsOf(cells, (row) => row);
  return [{ header, headerRow: 0, known: header.filter(knows).length, rows }];
}
