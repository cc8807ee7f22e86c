import { boundsAround } from "@hotel-invest/common";
import fc from "fast-check";
import { CAPTION_HEIGHT, placeCaptions } from "./captions";
import { zoomOf } from "./geometry";

const PIN = { lat: 31.24, lng: 121.49 };
const bounds = boundsAround(PIN, 3);
const zoom = zoomOf(bounds.east - bounds.west, 320);

const onScreen = ({ lat, lng }) => {
  const world = 256 * 2 ** zoom;
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lng / 360) * world, y: (north / (2 * Math.PI)) * world };
};

test("most captions of a crowd around the pin find room, and none overlap", () => {
  const near = (degrees) => fc.integer({ min: -60, max: 60 }).map((step) => degrees + step / 1e4);
  const caption = fc.record({
    id: fc.uuid(),
    lat: near(PIN.lat),
    lng: near(PIN.lng),
    text: fc.constantFrom("全季 ¥420", "Atour ¥1,050", "维也纳国际 ¥388"),
  });
  fc.assert(
    fc.property(fc.array(caption, { minLength: 8, maxLength: 8 }), (captions) => {
      const placed = placeCaptions(captions, { bounds, zoom }, { pin: PIN });
      expect(placed.length).toBeGreaterThanOrEqual(6);
      const boxes = placed.map(({ centre, width }) => ({ ...onScreen(centre), width }));
      const overlap = (a, b) =>
        Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < CAPTION_HEIGHT;
      expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }),
    { seed: 1 },
  );
});
