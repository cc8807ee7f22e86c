/** Finds each caption a place beside its point, where it covers no other caption and no point. */
import { within, type Point } from "@hotel-invest/common";
import { degreesPerPoint, textWidth } from "./geometry";
import type { MapCaption, MapProps, PlacedCaption, Viewport } from "./map.types";

export const CAPTION_HEIGHT = 20;
const PADDING = 5;
/** How far from its point a caption may sit, in points, nearest first. */
const GAPS = [7, 22, 44, 66, 88];
// prettier-ignore
const SIDES = [[1, 0], [-1, 0], [0, 1], [0, -1], [1, 1], [-1, 1], [1, -1], [-1, -1]];
const DOT = { width: 8, height: 8 };
const MOST_CAPTIONS = 10;
const MARKER = { width: 26, height: 26 };
const PIN = { width: 28, height: 34 };

/** Kept free for a button at the top right, and for the scale and credits at the bottom left. */
const CORNERS = { button: { width: 108, height: 108 }, credits: { width: 360, height: 52 } };

interface Box {
  centre: Point;
  width: number;
  height: number;
}

/** The first captions choose first. One that finds no room is left out until the map is closer. */
export function placeCaptions(
  captions: MapCaption[],
  { bounds, zoom }: Viewport,
  { pin, markers = [] }: Pick<MapProps, "pin" | "markers">,
): PlacedCaption[] {
  const scale = degreesPerPoint(zoom, (bounds.south + bounds.north) / 2);
  const moved = ({ lat, lng }: Point, east: number, north: number): Point => ({
    lat: lat + north * scale.lat,
    lng: lng + east * scale.lng,
  });
  const inView = (point: Point): boolean => within(bounds, point);
  const touch = (a: Box, b: Box): boolean =>
    Math.abs(a.centre.lng - b.centre.lng) / scale.lng < (a.width + b.width) / 2 + 2 &&
    Math.abs(a.centre.lat - b.centre.lat) / scale.lat < (a.height + b.height) / 2 + 2;

  const shown = captions.filter(inView).slice(0, MOST_CAPTIONS);
  const taken: Box[] = shown.map((centre) => ({ centre, ...DOT }));
  taken.push({ centre: { lat: bounds.north, lng: bounds.east }, ...CORNERS.button });
  taken.push({ centre: { lat: bounds.south, lng: bounds.west }, ...CORNERS.credits });
  taken.push(...markers.map((centre) => ({ centre, ...MARKER })));
  if (pin) taken.push({ centre: moved(pin, 0, PIN.height / 2), ...PIN });
  const fits = (box: Box): boolean =>
    [-0.5, 0.5].every((half) => inView(moved(box.centre, half * box.width, half * box.height))) &&
    !taken.some((other) => touch(box, other));

  return shown.flatMap((caption) => {
    const [width, height] = [textWidth(caption.text) + 2 * PADDING, CAPTION_HEIGHT];
    const box = GAPS.flatMap((gap) =>
      SIDES.map(([east, north]) => {
        const centre = moved(caption, east * (gap + width / 2), north * (gap + height / 2));
        return { centre, width, height };
      }),
    ).find(fits);
    if (!box) return [];
    taken.push(box);
    return { ...caption, centre: box.centre, width };
  });
}
