import { useOutbox } from "@/features/outbox/useOutbox";
import type { QueuedJob } from "@/redux/outbox.slice";
import type { ListingFormValues } from "./listing-form.schema";

type Sent = ListingFormValues & { clientId?: string; checkAddress?: boolean };

/** A job's id is the listing's for an edit, and the client id for a new listing. */
export type ListingJob = QueuedJob<Sent>;

export const useListingOutbox = (): ReturnType<typeof useOutbox<Sent>> =>
  useOutbox<Sent>("listing");
