/** The pieces that every request and reply is made from. */
import { z } from "zod";
import { fault } from "./faults.ts";

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });

/** Up to ¥100 billion, which keeps sums of many amounts exact in a double. */
export const centsSchema = z.int().min(0).max(1e13);

export const monthTextSchema = z
  .string()
  .regex(
    /^(19|20)\d\d-(0[1-9]|1[0-2])$/,
    fault({ en: "Enter a month such as 2026-03", zh: "请输入月份，如 2026-03" }),
  );

/** A city or district, by GB/T 2260. */
export const areaCodeSchema = z
  .string()
  .min(1, fault({ en: "Choose a city", zh: "请选择城市" }))
  .regex(/^\d{6}$/, fault({ en: "Must be a six-digit area code", zh: "应为六位行政区划代码" }));

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text from a user. Its length counts characters, so an emoji is one. */
export function textSchema(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => !UNSTORABLE.test(text),
      fault({ en: "Contains a character that can't be stored", zh: "含有无法保存的字符" }),
    )
    .superRefine((input, context) => {
      const length = [...input].length;
      const bound = { origin: "string", inclusive: true, input };
      if (length < min) context.addIssue({ ...bound, code: "too_small", minimum: min });
      if (length > max) context.addIssue({ ...bound, code: "too_big", maximum: max });
    })
    .meta({ minLength: min, maxLength: max });
}

/** A number in a query string. Unlike `z.coerce`, it doesn't take an empty value for 0. */
export function queryNumber<Schema extends z.ZodType<number>>(
  schema: Schema,
): z.ZodPreprocess<Schema> {
  return z.preprocess(
    (value) => (typeof value === "string" && value.trim() !== "" ? Number(value) : value),
    schema,
  );
}

export const pageQuerySchema = z.object({
  limit: queryNumber(z.int().min(1).max(100)).default(20),
  cursor: z.string().max(600).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: "Error" });
export type ErrorBody = z.infer<typeof errorBodySchema>;
