import { z } from "zod";
import { areaCodeSchema } from "../api.schema.ts";
import type { Wording } from "../wording.ts";
import { entitlementsSchema, PASS_KINDS, type PassKind } from "./entitlement.schema.ts";

export const PRODUCT_IDS = [
  "credit-1",
  "credit-10",
  "member-month",
  "member-year",
  "district-unlock",
  "client-finder-year",
] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];
export const productIdSchema = z.enum(PRODUCT_IDS);

/** A pass of null `months` never ends. */
export type Benefit =
  { kind: "queryCredit"; credits: number } | { kind: PassKind; months: number | null };

interface ProductTerms {
  name: Wording;
  description: Wording;
  benefit: Benefit;
  /** Until the operator sets a price. */
  listPriceCents: number;
}

const CREDIT_USE: Wording = {
  en: "One credit buys a site report or a client search. Credits never expire.",
  zh: "可用于选址报告或企业客户查询，永久有效。",
};
const MEMBER_USE: Wording = {
  en: "Up to 200 site reports a day, all district data and members' courses.",
  zh: "每天至多 200 份报告，含全部区县数据和会员课程。",
};

export const PRODUCTS: Record<ProductId, ProductTerms> = {
  "credit-1": {
    name: { en: "1 credit", zh: "单次查询" },
    description: CREDIT_USE,
    benefit: { kind: "queryCredit", credits: 1 },
    listPriceCents: 6800,
  },
  "credit-10": {
    name: { en: "10 credits", zh: "10 次查询包" },
    description: CREDIT_USE,
    benefit: { kind: "queryCredit", credits: 10 },
    listPriceCents: 49_800,
  },
  "member-month": {
    name: { en: "Monthly membership", zh: "月度会员" },
    description: MEMBER_USE,
    benefit: { kind: "member", months: 1 },
    listPriceCents: 69_800,
  },
  "member-year": {
    name: { en: "Yearly membership", zh: "年度会员" },
    description: MEMBER_USE,
    benefit: { kind: "member", months: 12 },
    listPriceCents: 499_800,
  },
  "district-unlock": {
    name: { en: "District unlock", zh: "区县数据解锁" },
    description: {
      en: "One district's industry data, for good.",
      zh: "永久解锁一个区县的行业数据。",
    },
    benefit: { kind: "districtUnlock", months: null },
    listPriceCents: 9800,
  },
  "client-finder-year": {
    name: { en: "Client finder for a year", zh: "企业客户年卡" },
    description: {
      en: "Search for corporate clients without spending credits.",
      zh: "一年内查询企业客户不消耗查询次数。",
    },
    benefit: { kind: "clientFinderYear", months: 12 },
    listPriceCents: 99_800,
  },
};

export const productSchema = z
  .object({
    id: productIdSchema,
    kind: z.enum([...PASS_KINDS, "queryCredit"]),
    priceCents: z.int(),
    onSale: z.boolean(),
  })
  .meta({ id: "Product" });
export type Product = z.infer<typeof productSchema>;

/** What test billing hands back. Only `demo` takes it. */
export const testReceipt = (productId: ProductId, uuid: string): string =>
  `test:${productId}:${uuid}`;

export const receiptClaimSchema = z.object({
  receipt: z.string().min(1).max(100_000),
  /** The district, for `district-unlock`. */
  scope: areaCodeSchema.nullish(),
});
export type ReceiptClaim = z.infer<typeof receiptClaimSchema>;

export const restoreRequestSchema = z.object({ receipts: z.array(receiptClaimSchema).max(100) });

export const restoreResultSchema = z.object({
  entitlements: entitlementsSchema,
  /** Receipts that had not been granted before. */
  restored: z.int(),
  /** Receipts that are invalid or another account's. */
  refused: z.int(),
});
export type RestoreResult = z.infer<typeof restoreResultSchema>;
