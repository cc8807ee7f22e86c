import { instantSchema } from "../api.schema.ts";
import { fault } from "../faults.ts";

/** A time that an operator sets, in UTC. The bounds catch a mistyped year. */
export const plannedInstantSchema = instantSchema
  .refine(
    (text) => text >= "2000" && text < "2100",
    fault({ en: "Enter a time between 2000 and 2099", zh: "请输入 2000 至 2099 年之间的时间" }),
  )
  .transform((text) => new Date(text).toISOString());
