import { z } from "zod";
import { idSchema, instantSchema } from "../api.schema.ts";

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
