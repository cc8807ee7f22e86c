import { latSchema, lngSchema } from "@hotel-invest/common";
import { z } from "zod";
import { type CellReader, Fault } from "./cell.ts";

const polygonSchema = z.array(z.array(z.tuple([lngSchema, latSchema], z.number())).min(4)).min(1);
const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema).min(1) }),
]);

/** A GeoJSON geometry, as MultiPolygon coordinates. */
export const polygons: CellReader<number[][][][]> = (cell) => {
  try {
    // The schema's own copy takes three times the memory.
    const given = JSON.parse(cell);
    return geometrySchema.parse(given).type === "Polygon" ? [given.coordinates] : given.coordinates;
  } catch {
    return new Fault(
      "is not a Polygon or MultiPolygon in degrees of longitude and latitude",
      "不是以经纬度表示的 Polygon 或 MultiPolygon",
    );
  }
};
