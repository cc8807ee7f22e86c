/** Flat pictures of buildings and rooms for the sample, painted pixel by pixel. */
import sharp from "sharp";

type Box = [x: number, y: number, width: number, height: number, colour: string];

interface Palette {
  sky: string;
  distance: string;
  wall: string;
  trim: string;
}

const WIDTH = 960;
const HEIGHT = 640;
const LAMPLIGHT = "ffe3a1";

const PALETTES: Palette[] = [
  { sky: "cfe6f2", distance: "b3d0e0", wall: "f1e6d4", trim: "2f6f6a" },
  { sky: "f7dcc4", distance: "e8c2a8", wall: "b5654a", trim: "4a2f2a" },
  { sky: "27395c", distance: "33486f", wall: "d9dde3", trim: "46566f" },
  { sky: "dcebe0", distance: "c0d8c8", wall: "8b98a1", trim: "2d3b45" },
  { sky: "e6def0", distance: "d0c4e2", wall: "f6f2ea", trim: "8a5a3c" },
  { sky: "bfe0ea", distance: "a2cbd9", wall: "d8b98a", trim: "5c4630" },
];

const times = (count: number): number[] => [...Array(count).keys()];

function facade({ sky, distance, wall, trim }: Palette, variant: number): Box[] {
  const [floors, bays] = [5 + (variant % 3), 9 - ((variant * 2) % 5)];
  const [width, top] = [bays * 64 + 32, 460 - floors * 56];
  const left = (WIDTH - width) / 2;
  return [
    [0, 0, WIDTH, HEIGHT, sky],
    ...times(8).map((i): Box => [i * 120, 240 + ((i * 7 + variant) % 5) * 44, 108, 400, distance]),
    [left, top, width, HEIGHT, wall],
    [left - 12, top - 16, width + 24, 16, trim],
    ...times(floors * bays).map((i): Box => {
      const [x, y] = [left + 28 + (i % bays) * 64, top + 20 + Math.floor(i / bays) * 56];
      return [x, y, 40, 36, (i * i + variant) % 7 < 2 ? LAMPLIGHT : trim];
    }),
    [left + 28, 500, width - 56, 76, LAMPLIGHT],
    ...times(bays - 1).map((i): Box => [left + 76 + i * 64, 500, 8, 76, trim]),
    [left + 12, 480, width - 24, 20, trim],
    [0, 576, WIDTH, 64, "5b6167"],
  ];
}

function guestRoom({ sky, distance, trim }: Palette): Box[] {
  return [
    [0, 0, WIDTH, HEIGHT, "efe9df"],
    [0, 500, WIDTH, 140, "b99470"],
    [660, 100, 230, 300, sky],
    ...times(3).map((i): Box => [
      670 + i * 74,
      230 + (i % 2) * 60,
      62,
      170 - (i % 2) * 60,
      distance,
    ]),
    ...[630, 880].map((x): Box => [x, 80, 44, 400, trim]),
    [250, 120, 180, 100, distance],
    [150, 280, 380, 160, "7a5c43"],
    ...[180, 350].map((x): Box => [x, 340, 150, 60, "ffffff"]),
    [120, 400, 440, 160, "faf8f4"],
    [120, 470, 440, 54, trim],
    [30, 440, 76, 90, "7a5c43"],
    [64, 390, 8, 50, trim],
    [42, 346, 52, 46, LAMPLIGHT],
  ];
}

function paint(boxes: Box[]): Promise<Buffer> {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (const [x, y, width, height, colour] of boxes) {
    for (let row = y; row < Math.min(y + height, HEIGHT); row++) {
      pixels.fill(colour, (row * WIDTH + x) * 3, (row * WIDTH + x + width) * 3, "hex");
    }
  }
  const raw = { width: WIDTH, height: HEIGHT, channels: 3 } as const;
  return sharp(pixels, { raw }).png({ compressionLevel: 1 }).toBuffer();
}

/** For each of several hotels, its front and then a room. */
export const hotelPictures = (): Promise<Buffer[][]> =>
  Promise.all(
    PALETTES.map((palette, variant) =>
      Promise.all([facade(palette, variant), guestRoom(palette)].map(paint)),
    ),
  );
