import { pathPart } from "@hotel-invest/common";
import { useStore } from "react-redux";
import { confirm, toast } from "@/components/ui";
import { isLocalPhoto } from "@/features/uploads/PhotoPickerField";
import { useStrings } from "@/i18n";
import { selectSignedIn } from "@/redux/session.slice";
import type { AppState } from "@/redux/state";
import { openSignIn } from "@/services/navigation";
import type { ListingFormValues } from "./listing-form.schema";
import { publishingStrings } from "./publishing.strings";
import { useListingOutbox } from "./useListingOutbox";

export interface SaveTarget {
  /** The listing's id, or the client id of a new one. */
  id: string;
  isNew: boolean;
}

type Save = (values: ListingFormValues, checkAddress: boolean) => Promise<boolean>;

/** Resolves to whether the listing was sent or safely queued, and throws the server's refusal. */
export function useSaveListing({ id, isNew }: SaveTarget): Save {
  const strings = useStrings(publishingStrings);
  const store = useStore<AppState>();
  const outbox = useListingOutbox();
  return async function save(values, checkAddress): Promise<boolean> {
    const wasQueued = outbox.jobs.some((job) => job.id === id);
    const data = { ...values, checkAddress };
    const outcome = await outbox.send({
      id,
      request: isNew
        ? { method: "POST", url: "/listings", data: { ...data, clientId: id } }
        : { method: "PATCH", url: `/listings/${pathPart(id)}`, data },
      images: values.photoUrls.filter(isLocalPhoto),
      invalidates: ["Listings"],
    });
    const isSignedIn = selectSignedIn(store.getState());
    // The form stays, and still holds it all, so the job would only be a second copy.
    if (!wasQueued && (outcome.status === "failed" || !isSignedIn)) await outbox.discard(id);
    if (outcome.status === "failed") {
      const { code, message } = outcome.failure;
      if (code !== "pin_far_from_address") throw outcome.failure;
      return (await confirm({ ...strings.farPin, message })) && save(values, false);
    }
    if (!isSignedIn) {
      openSignIn();
      return false;
    }
    if (outcome.status === "queued") toast(strings.queued);
    else toast(values.status === "draft" ? strings.draftSaved : strings.submitted);
    return true;
  };
}
