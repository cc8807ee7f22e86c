/** Listings and photos for tests, made through the API. */
import { randomBytes } from "node:crypto";
import type { Listing, NewListing } from "@hotel-invest/common/listings";
import type { Upload } from "@hotel-invest/common/uploads";
import sharp from "sharp";
import type { Client } from "./client.ts";

export const TRANSFER = {
  type: "transfer",
  title: "人民广场精品酒店转让",
  address: "人民大道 200 号",
  lat: 31.2304,
  lng: 121.4737,
  rooms: 80,
  areaSqm: 3200,
  priceCents: 500_000_000,
} as const;

export const blankImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

/** Decoders ignore what follows an image's end, but the server takes it for a new photo. */
export const asNewPhoto = (image: Buffer): Buffer => Buffer.concat([image, randomBytes(16)]);

export async function uploadPhoto(owner: Client): Promise<Upload> {
  const photo = asNewPhoto(await blankImage(60, 40).png().toBuffer());
  return (await owner.post<Upload>("/uploads", photo)).body;
}

export async function submitListing(owner: Client, fields: Partial<NewListing> = {}) {
  const { status, body } = await owner.post<Listing>("/listings", { ...TRANSFER, ...fields });
  if (status !== 201) throw new Error(`The listing was refused: ${JSON.stringify(body)}`);
  return body;
}

export async function liveListing(
  owner: Client,
  operator: Client,
  fields: Partial<NewListing> = {},
) {
  const { id, version } = await submitListing(owner, fields);
  await operator.post(`/admin/listings/${id}/approve`, { version });
  return (await owner.get<Listing>(`/listings/${id}`)).body;
}
