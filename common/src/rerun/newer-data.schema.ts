import { z } from "zod";

export const newerDataSchema = z
  .object({
    exists: z.boolean(),
    hotels: z
      .object({ opened: z.int(), closed: z.int(), repriced: z.int() })
      .nullable()
      .describe("How many in its circle have changed. Null for a city, or with no newer data"),
  })
  .meta({ id: "NewerData" });
export type NewerData = z.infer<typeof newerDataSchema>;
export type HotelCounts = NonNullable<NewerData["hotels"]>;
