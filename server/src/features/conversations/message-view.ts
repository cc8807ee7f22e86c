import type { Message } from "@hotel-invest/common/conversations";
import { signedPhotoUrl } from "../uploads/photo-urls.ts";
import type { messages } from "./conversations.table.ts";

export type MessageRow = typeof messages.$inferSelect;

export const withImageUrl = (secret: string, row: MessageRow): Message => ({
  ...row,
  imageUrl: row.imageId && signedPhotoUrl(secret, row.imageId),
});
