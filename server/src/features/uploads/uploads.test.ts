import { existsSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import type { ErrorBody } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import { MAX_PHOTO_BYTES, thumbnailUrl, type Upload } from "@hotel-invest/common/uploads";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import {
  blankImage,
  liveListing,
  submitListing,
  TRANSFER,
  uploadPhoto,
} from "../../test/listings.ts";
import { startTestServer, type TestServer, type TestUser } from "../../test/server.ts";

let server: TestServer, owner: TestUser, operator: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  [owner, operator] = [await server.signUp(), await server.signUp({ operator: true })];
});
afterAll(() => server.stop());

const download = (url: string) => server.guest.get<Buffer>(url.replace("/api", ""));
const statusOf = async (url: string) => (await download(url)).status;

test("field case Photos: a turned JPEG with GPS comes back upright and bare", async () => {
  const jpeg = await blankImage(40, 20)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "31/1 13/1 49/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(jpeg).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const { body } = await owner.post<Upload>("/uploads", jpeg);
  for (const url of [body.url, thumbnailUrl(body.url)]) {
    const { width, height, exif, xmp, iptc, icc } = await sharp(
      (await download(url)).body,
    ).metadata();
    expect([width, height]).toEqual([20, 40]);
    expect(exif ?? xmp ?? iptc ?? icc).toBeUndefined();
  }
});

test("a large photo is scaled down, and has a smaller thumbnail", async () => {
  const { body } = await owner.post<Upload>(
    "/uploads",
    await blankImage(3000, 1500).webp().toBuffer(),
  );
  expect(body).toMatchObject({ width: 1920, height: 960 });
  expect((await sharp((await download(thumbnailUrl(body.url))).body).metadata()).width).toBe(480);
});

test("what isn't a whole photo, or is too large, is refused on its field", async () => {
  const jpeg = await blankImage(800, 800).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    Buffer.from("租赁合同"),
    Buffer.from(svg),
    Buffer.alloc(0),
    jpeg.subarray(0, 900),
  ]) {
    const { status, body } = await owner.post<ErrorBody>("/uploads", bytes);
    expect([status, body.fields?.photo]).toEqual([400, expect.stringContaining("JPEG")]);
  }
  const vast = await blankImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer();
  expect((await owner.post<ErrorBody>("/uploads", vast)).body.message).toContain("50 megapixels");
  expect((await owner.post("/uploads", Buffer.alloc(MAX_PHOTO_BYTES + 1))).status).toBe(413);
  expect((await server.guest.post("/uploads", jpeg)).status).toBe(401);
});

test("a photo sent again, even at once, is stored once for each user who sent it", async () => {
  const sender = await server.signUp();
  const jpeg = await blankImage(50, 30).jpeg().toBuffer();
  const send = async (user) => (await user.post("/uploads", jpeg)).body;
  const copies = [...(await Promise.all([sender, sender, sender].map(send))), await send(sender)];
  expect(copies).toEqual(Array(4).fill({ ...copies[0], width: 50, height: 30 }));
  expect(readdirSync(join(server.storage.dataDir, "uploads", sender.id))).toHaveLength(2);
  expect(await statusOf(copies[0].url)).toBe(200);
  expect((await send(owner)).id).not.toBe(copies[0].id);
});

test("a signed URL opens only its own photo, and only for a time", async () => {
  const [photo, other] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  expect(await statusOf(photo.url)).toBe(200);
  expect(await statusOf(photo.url.replace(photo.id, other.id))).toBe(404);
  expect(await statusOf(photo.url.replace("expires=", "expires=1"))).toBe(404);
  const clock = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 2 * 86_400_000);
  expect(await statusOf(photo.url).finally(() => clock.mockRestore())).toBe(404);
});

test("a photo is public only while a live listing shows it", async () => {
  const photo = await uploadPhoto(owner);
  const bare = `/api/uploads/${photo.id}`;
  await submitListing(owner, { photoUrls: [photo.url] });
  expect(await statusOf(bare)).toBe(404);

  const first = await liveListing(owner, operator, { photoUrls: [photo.url] });
  const second = await liveListing(owner, operator, { photoUrls: [bare] });
  expect(first.photoUrls).toEqual([bare]);
  const { body } = await owner.patch<Listing>(`/listings/${first.id}`, { status: "withdrawn" });
  expect(await statusOf(bare)).toBe(200);
  await owner.delete(`/listings/${second.id}`);
  expect([await statusOf(bare), await statusOf(body.photoUrls[0])]).toEqual([404, 200]);
});

test("a listing takes only its owner's uploads, and at most nine", async () => {
  const [own, theirs] = [await uploadPhoto(owner), await uploadPhoto(operator)];
  for (const photoUrls of [[theirs.url], ["https://example.com/a.jpg"], Array(10).fill(own.url)]) {
    const { body } = await owner.post<ErrorBody>("/listings", { ...TRANSFER, photoUrls });
    expect(Object.keys(body.fields ?? {})).toEqual([expect.stringMatching(/^photoUrls/)]);
  }
});

test("a photo whose file is gone is not found", async () => {
  const { id, url } = await uploadPhoto(owner);
  rmSync(join(server.storage.dataDir, "uploads", owner.id, `${id}.full.jpg`));
  expect(await statusOf(url)).toBe(404);
});

test("deleting an account erases its photos and listings", async () => {
  const leaver = await server.signUp();
  const photo = await uploadPhoto(leaver);
  const { id } = await liveListing(leaver, operator, { photoUrls: [photo.url] });
  const folder = join(server.storage.dataDir, "uploads", leaver.id);
  expect(existsSync(folder)).toBe(true);
  await leaver.delete("/me");
  expect(existsSync(folder)).toBe(false);
  expect(await statusOf(photo.url)).toBe(404);
  expect((await operator.get(`/listings/${id}`)).status).toBe(404);
});
