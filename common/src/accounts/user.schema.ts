import { z } from "zod";
import { areaCodeSchema, idSchema, instantSchema, textSchema } from "../api.schema.ts";
import { fault } from "../faults.ts";

export const ROLES = ["investor", "owner", "supplier"] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z
  .object({
    id: idSchema,
    phone: z.string().nullable(),
    email: z.string().nullable(),
    displayName: z.string(),
    roles: z.array(z.enum(ROLES)),
    /** A city code, or empty until the user picks one. */
    city: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  displayName: textSchema(1, 30),
  city: areaCodeSchema.or(z.literal("")),
  roles: z
    .array(z.enum(ROLES))
    .min(1, fault({ en: "Choose at least one role", zh: "请至少选择一个身份" }))
    .max(ROLES.length)
    .overwrite((chosen) => ROLES.filter((role) => chosen.includes(role))),
});
export type Profile = z.infer<typeof profileSchema>;
