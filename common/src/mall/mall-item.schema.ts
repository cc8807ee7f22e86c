import { z } from "zod";
import {
  centsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  textSchema,
} from "../api.schema.ts";
import { fault } from "../faults.ts";
import { photoUrlsSchema } from "../uploads/upload.schema.ts";
import type { Wording } from "../wording.ts";

export const MALL_KINDS = ["product", "service"] as const;
export type MallKind = (typeof MALL_KINDS)[number];

export const MALL_KIND_LABELS: Record<MallKind, Wording> = {
  product: { en: "Supplies", zh: "酒店用品" },
  service: { en: "Services", zh: "酒店服务" },
};

export const MALL_CATEGORIES = {
  linen: { kind: "product", en: "Linen and bedding", zh: "布草床品" },
  amenities: { kind: "product", en: "Guest amenities", zh: "客房耗品" },
  furniture: { kind: "product", en: "Furniture", zh: "家具" },
  appliances: { kind: "product", en: "Appliances and devices", zh: "电器与智能设备" },
  cleaning: { kind: "product", en: "Cleaning", zh: "清洁用品" },
  catering: { kind: "product", en: "Catering", zh: "餐饮用品" },
  consulting: { kind: "service", en: "Expert consulting", zh: "专家咨询" },
  roomNights: { kind: "service", en: "Room nights for cash", zh: "间夜换现金" },
  platformOperation: { kind: "service", en: "Travel-platform operation", zh: "OTA 代运营" },
  shortVideo: { kind: "service", en: "Short-video marketing", zh: "短视频营销" },
  traffic: { kind: "service", en: "Traffic growth", zh: "流量增长" },
  renovation: { kind: "service", en: "Renovation design", zh: "装修设计" },
} as const satisfies Record<string, Wording & { kind: MallKind }>;
export type MallCategory = keyof typeof MALL_CATEGORIES;

const categorySchema = z.enum(Object.keys(MALL_CATEGORIES) as [MallCategory]);

export const categoriesOf = (kind: MallKind): MallCategory[] =>
  categorySchema.options.filter((category) => MALL_CATEGORIES[category].kind === kind);

/** A hidden item was rejected if it has a reason, and else withdrawn by its supplier. */
export const MALL_STATUSES = ["pending", "live", "hidden"] as const;

export const mallItemInputSchema = z
  .object({
    kind: z.enum(MALL_KINDS),
    category: categorySchema,
    title: textSchema(2, 60),
    /** Null for a price on request. */
    priceFromCents: centsSchema.nullable().default(null),
    description: textSchema(1, 2000),
    photoUrls: photoUrlsSchema.default([]),
  })
  .refine(({ kind, category }) => MALL_CATEGORIES[category].kind === kind, {
    path: ["category"],
    message: fault({ en: "Choose a category of this kind", zh: "请选择该类型下的分类" }),
  });
export type MallItemInput = z.infer<typeof mallItemInputSchema>;

export const mallItemSchema = z
  .object({
    id: idSchema,
    supplierId: idSchema,
    supplierName: z.string(),
    kind: z.enum(MALL_KINDS),
    category: categorySchema,
    title: z.string(),
    priceFromCents: z.int().nullable(),
    description: z.string(),
    photoUrls: z.array(z.string()),
    status: z.enum(MALL_STATUSES),
    rejectReason: z.string().nullable(),
    version: z.int(),
    sample: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: "MallItem" });
export type MallItem = z.infer<typeof mallItemSchema>;

export const mallQuerySchema = pageQuerySchema.extend({
  kind: z.enum(MALL_KINDS).optional(),
  category: categorySchema.optional(),
});
