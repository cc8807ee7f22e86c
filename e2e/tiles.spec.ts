/** The operator's street map, from a tile server whose tiles are in CGCS2000. */
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { toGcj02 } from "@hotel-invest/common";
import { createStorage } from "../server/src/test/storage.ts";
import { startBackend } from "./support/backend.ts";
import { expect, test } from "@playwright/test";

const CROSSROADS = { lat: 31.2323, lng: 121.4692 };
const CREDIT = "© Tiles <b>GS(2026)1</b>";

/** In tiles from the world's north-west corner. */
const tileOf = ({ lat, lng }: typeof CROSSROADS, zoom: number) => ({
  x: ((lng + 180) / 360) * 2 ** zoom,
  y: ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom,
});

test("a pin lands on its street in shifted tiles, which come with names and a credit", async ({
  page,
}) => {
  const asked = new Set<string>();
  const tiles = createServer(({ headers, url }, reply) => {
    asked.add(`${headers.host?.split(".")[0]} ${url?.split("?")[0]}`);
    reply.setHeader("content-type", "image/svg+xml");
    reply.end('<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>');
  });
  await once(tiles.listen(0, "127.0.0.1"), "listening");
  const { port } = tiles.address() as AddressInfo;
  const backend = await startBackend(await createStorage({ sample: true }), {
    MAP_TILE_URL: `http://t{0-1}.localhost:${port}/streets?z={z}&x={x}&y={y}`,
    MAP_LABEL_TILE_URL: `http://t{2-3}.localhost:${port}/names?z={z}&x={x}&y={y}`,
    MAP_TILE_DATUM: "CGCS2000",
    MAP_ATTRIBUTION: CREDIT,
  });
  try {
    const { lat, lng } = toGcj02(CROSSROADS, "wgs84");
    await page.goto(`${backend.url}/evaluate?lat=${lat}&lng=${lng}`);
    await expect(page.getByText(CREDIT)).toBeVisible();
    await expect
      .poll(() => [...asked].sort())
      .toEqual(["t0 /streets", "t1 /streets", "t2 /names", "t3 /names"]);

    const pinTip = async () => {
      const { x, y, width, height } = (await page.locator(".map-pin").boundingBox())!;
      return { x: x + width / 2, y: y + height };
    };
    // At this zoom a pixel is about a metre.
    const { x, y } = tileOf(CROSSROADS, 17);
    const tile = page.locator(`img[src$="streets?z=17&x=${Math.floor(x)}&y=${Math.floor(y)}"]`);
    await expect(async () => {
      const tip = await pinTip();
      await page.mouse.move(tip.x, tip.y);
      await page.mouse.wheel(0, -400);
      expect((await tile.boundingBox({ timeout: 1000 }))?.width).toBe(256);
    }).toPass();
    await expect
      .poll(async () => {
        const [box, tip] = [(await tile.boundingBox())!, await pinTip()];
        return Math.hypot(box.x + (x % 1) * 256 - tip.x, box.y + (y % 1) * 256 - tip.y);
      })
      .toBeLessThan(3);
  } finally {
    await backend.stop();
    tiles.close().closeAllConnections();
  }
});
