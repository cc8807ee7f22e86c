import { listingFieldsSchema, requireComplete } from "@hotel-invest/common/listings";
import { MAX_PHOTOS } from "@hotel-invest/common/uploads";
import { z } from "zod";
import type { ZodForm } from "@/components/ui";

/** The server's rules, except that photos may still be local files. */
export const listingFormSchema = listingFieldsSchema
  .extend({ photoUrls: z.array(z.string()).max(MAX_PHOTOS), status: z.enum(["draft", "pending"]) })
  .superRefine((values, context) => {
    if (values.status === "pending") requireComplete(values, context);
  });

export type ListingFormValues = z.infer<typeof listingFormSchema>;
export type ListingForm = ZodForm<ListingFormValues, ListingFormValues>;
