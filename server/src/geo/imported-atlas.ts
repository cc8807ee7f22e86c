/** The operator's own boundaries. They name only districts, so cities follow from their codes. */
import { cityCodeOf, isMainland } from "@hotel-invest/common/geo";
import { groupBy } from "../statistics.ts";
import type { Atlas, AtlasCity, Region } from "./atlas.ts";
import { builtInAtlas } from "./built-in-atlas.ts";
import { boundsOfAll, Shape, type Polygons } from "./shape.ts";

export interface Boundary {
  code: string;
  name: string;
  polygons: Polygons;
}

function toCity(code: string, boundaries: Boundary[]): AtlasCity {
  const known = builtInAtlas().cities.find((city) => city.code === code);
  const regions = boundaries.map(({ code, name, polygons }): Region => {
    const shape = new Shape(polygons);
    const seat = known?.regions().find((region) => region.code === code)?.seat;
    return { code, name, shape, seat: seat && shape.holds(seat) ? seat : shape.innerPoint() };
  });
  const shapes = regions.map(({ shape }) => shape);
  const whole = regions.find((region) => region.code === code);
  return {
    code,
    name: whole?.name ?? known?.name ?? regions[0].name,
    seat: known && shapes.some((shape) => shape.holds(known.seat)) ? known.seat : regions[0].seat,
    reach: boundsOfAll(shapes.map(({ bounds }) => bounds)),
    // A file may outline a city as well as its districts, which would count its land twice.
    regions: () => (regions.length > 1 ? regions.filter((region) => region !== whole) : regions),
    roughShapes: () => shapes,
  };
}

export function importedAtlas(boundaries: Boundary[]): Atlas {
  const mainland = boundaries.filter(({ code }) => isMainland(code));
  const byCity = groupBy(mainland, ({ code }) => cityCodeOf(code));
  const cities = [...byCity].map(([code, parts]) => toCity(code, parts));
  const uncovered = boundaries
    .filter(({ code }) => !isMainland(code))
    .map(({ polygons }) => new Shape(polygons));
  return {
    cities,
    roughShapes: () => cities.flatMap((city) => city.roughShapes()),
    uncovered: uncovered.length > 0 ? uncovered : builtInAtlas().uncovered,
  };
}
