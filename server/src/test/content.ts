/** Mall items and events, made through the API as suppliers and operators make them. */
import type { SalonEvent } from "@hotel-invest/common/events";
import type { MallItem } from "@hotel-invest/common/mall";
import type { Client } from "./client.ts";

export const TOWELS = {
  kind: "product",
  category: "linen",
  title: "Cotton towels",
  description: "650 g",
};

export async function liveMallItem(
  supplier: Client,
  operator: Client,
  fields = {},
): Promise<MallItem> {
  const { body: item } = await supplier.post<MallItem>("/mall-items", { ...TOWELS, ...fields });
  await operator.post(`/admin/mall-items/${item.id}/approve`, { version: item.version });
  return item;
}

export const inDays = (days: number): string =>
  new Date(Date.now() + days * 86_400_000).toISOString();

export async function announceEvent(operator: Client, fields = {}): Promise<SalonEvent> {
  const salon = {
    title: "Rent talks",
    city: "310000",
    venue: "Hall 3",
    startsAt: inDays(7),
    capacity: 10,
  };
  return (await operator.post<SalonEvent>("/admin/events", { ...salon, ...fields })).body;
}
