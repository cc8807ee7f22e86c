import { pathPart } from "@hotel-invest/common";
import { toast } from "@/components/ui";
import { isLocalPhoto } from "@/features/uploads/PhotoPickerField";
import { useStrings } from "@/i18n";
import type { ListingFormValues } from "./listing-form.schema";
import { publishingStrings } from "./publishing.strings";
import { useListingOutbox } from "./useListingOutbox";

export interface SaveTarget {
  /** The listing's id, or the client id of a new one. */
  id: string;
  isNew: boolean;
}

/** Resolves once the listing is sent or safely queued, and throws the server's refusal. */
export function useSaveListing({
  id,
  isNew,
}: SaveTarget): (values: ListingFormValues) => Promise<void> {
  const strings = useStrings(publishingStrings);
  const outbox = useListingOutbox();
  return async (values) => {
    const wasQueued = outbox.jobs.some((job) => job.id === id);
    const outcome = await outbox.send({
      id,
      request: isNew
        ? { method: "POST", url: "/listings", data: { ...values, clientId: id } }
        : { method: "PATCH", url: `/listings/${pathPart(id)}`, data: values },
      images: values.photoUrls.filter(isLocalPhoto),
      invalidates: ["Listings"],
    });
    if (outcome.status === "failed") {
      // The form still holds it all, so a failed job would only be a second copy.
      if (!wasQueued) await outbox.discard(id);
      throw outcome.failure;
    }
    if (outcome.status === "queued") toast(strings.queued);
    else toast(values.status === "draft" ? strings.draftSaved : strings.submitted);
  };
}
