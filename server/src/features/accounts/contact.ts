import { createHmac } from "node:crypto";
import type { Channel, CodeRequest } from "@hotel-invest/common/accounts";

/** A phone number or e-mail in its one canonical form. */
export interface Contact {
  channel: Channel;
  value: string;
}

export const contactOf = ({ phone, email = "" }: CodeRequest): Contact =>
  phone ? { channel: "phone", value: phone } : { channel: "email", value: email };

/** Stands for a contact, address or code in rows that outlive an account. */
export const keyedHash = (secret: string, text: string): string =>
  createHmac("sha256", secret).update(`accounts:${text}`).digest("base64url");
