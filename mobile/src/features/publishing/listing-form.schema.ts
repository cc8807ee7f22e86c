import { listingFieldsSchema, requireComplete } from "@hotel-invest/common/listings";
import { MAX_PHOTOS } from "@hotel-invest/common/uploads";
import { z } from "zod";
import type { ZodForm } from "@/components/ui";

/** The server's rules, except that photos may still be local files. */
export const listingFormSchema = listingFieldsSchema
  .extend({
    photoUrls: z.array(z.string()).max(MAX_PHOTOS),
    status: z.enum(["draft", "pending"]),
    /** The address could not be searched, so the server will place the pin. */
    pinLater: z.boolean().optional(),
  })
  .superRefine((values, context) => {
    const pin = values.pinLater && { lat: 0, lng: 0 };
    if (values.status === "pending") requireComplete({ ...values, ...pin }, context);
  });

export type ListingFormValues = z.infer<typeof listingFormSchema>;
export type ListingForm = ZodForm<ListingFormValues, ListingFormValues>;
