import { z } from "zod";
import { instantSchema } from "../api.schema.ts";
import type { Wording } from "../wording.ts";

export const LEDGER_REASONS = [
  "purchase",
  "grant",
  "siteReport",
  "clientSearch",
  "refund",
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export const LEDGER_REASON_NAMES: Record<LedgerReason, Wording> = {
  purchase: { en: "Purchase", zh: "购买" },
  grant: { en: "Added by the operator", zh: "平台发放" },
  siteReport: { en: "Site report", zh: "选址报告" },
  clientSearch: { en: "Client search", zh: "企业客户查询" },
  refund: { en: "Refunded", zh: "退款收回" },
};

export const ledgerEntrySchema = z
  .object({
    id: z.int(),
    change: z.int(),
    reason: z.enum(LEDGER_REASONS),
    /** The purchase, report or search that it was for. */
    causeId: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: "LedgerEntry" });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
