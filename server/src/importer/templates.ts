import type { Language } from "@hotel-invest/common";
import type { MarketTable } from "@hotel-invest/common/market";
import { stringify } from "csv-stringify/sync";
import { TABLE_SPECS } from "./tables/index.ts";

/** A file with the table's columns and one example row, which imports as it is. */
export function importTemplate(
  table: MarketTable,
  language: Language,
): { name: string; text: string } {
  const { fields } = TABLE_SPECS[table];
  if (table === "boundaries") {
    const properties = { code: fields.code.example, name: fields.name.example };
    const feature = {
      type: "Feature",
      properties,
      geometry: JSON.parse(fields.polygons.example ?? ""),
    };
    const text = JSON.stringify({ type: "FeatureCollection", features: [feature] });
    return { name: `${table}.geojson`, text: `${text}\n` };
  }
  const shown = Object.values(fields).filter(({ example }) => example !== undefined);
  const header = shown.map(({ name, label }) => (language === "zh" ? label : name));
  // Excel takes a CSV file for UTF-8 only if it starts with the mark.
  const text = stringify([header, shown.map(({ example }) => example)], { bom: true });
  return { name: `${table}.csv`, text };
}
