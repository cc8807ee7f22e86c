import type { Language } from "@hotel-invest/common";
import type { Channel } from "@hotel-invest/common/accounts";
import type { TileDatum } from "@hotel-invest/common/geo";
import type { Storage } from "./db/connect.ts";
import type { Mode } from "./db/installation.ts";

export interface CodeMessage {
  /** An E.164 number or an e-mail address. */
  to: string;
  code: string;
  language: Language;
}

export type CodeSender = (message: CodeMessage) => Promise<void>;

export interface VerifiedReceipt {
  /** The store's id for the payment: the same for every receipt that proves it. */
  transactionId: string;
  productId: string;
  /** `paid` if absent. A pending payment is asked about again, and a refunded one is taken back. */
  state?: "paid" | "pending" | "refunded";
}

/** Gives null for a receipt that the store rejects, and throws if the store can't be asked. */
export type ReceiptVerifier = (
  receipt: string,
  context: { userId: string; signal: AbortSignal },
) => Promise<VerifiedReceipt | null>;

/** The phone builds that may use this site's passkeys. */
export interface PhoneApps {
  appleAppId?: string;
  android?: { packageName: string; certificateSha256: string };
}

export interface Config extends Storage {
  mode: Mode;
  /** Where `demo` shows sign-in codes. */
  print(line: string): void;
  /** The origin that users reach. Passkeys are bound to its host. */
  publicUrl?: string;
  /** How to reach the operator. */
  contact?: string;
  privacyUrl?: string;
  termsUrl?: string;
  icpNumber?: string;
  cityCacheMb?: number;
  tileUrl?: string;
  labelTileUrl?: string;
  tileDatum?: TileDatum;
  tileAttribution?: string;
  /** Addresses and ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  codeSenders?: Partial<Record<Channel, CodeSender>>;
  verifyReceipt?: ReceiptVerifier;
  phoneApps?: PhoneApps;
}
