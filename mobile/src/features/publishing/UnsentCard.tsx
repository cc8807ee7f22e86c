import { pathPart } from "@hotel-invest/common";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActionRow, Card, confirm, Notice, Text } from "@/components/ui";
import { listingStrings } from "@/features/listings/listings.strings";
import { useOutbox } from "@/features/outbox/useOutbox";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { publishingStrings } from "./publishing.strings";
import { useListingOutbox, type ListingJob } from "./useListingOutbox";

/** A listing or an edit that is still in the outbox. */
export function UnsentCard({ job: { id, request, failure } }: { job: ListingJob }): ReactElement {
  const strings = useStrings(publishingStrings);
  const { edit, untitled } = useStrings(listingStrings);
  const outbox = useListingOutbox();
  const cancellations = useOutbox<undefined>("listing-cancellation");

  async function discard(): Promise<void> {
    const question = { title: strings.discardTitle, confirmLabel: strings.delete };
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (request.method !== "POST") return outbox.discard(id);
    // It may have arrived with only its reply lost, so a request to delete it takes its place.
    await cancellations.send({
      id,
      request: { method: "DELETE", url: `/listings/by-client-id/${pathPart(id)}`, data: undefined },
      invalidates: ["Listings"],
      autosave: true,
    });
  }

  return (
    <Card flush testID="unsent-listing">
      <Text className="p-3 font-semibold">{request.data.title || untitled}</Text>
      <Notice
        tone={failure ? "destructive" : "warning"}
        title={failure ? strings.failed : strings.waiting}
        message={Object.values(failure?.fields ?? {})[0] ?? failure?.message ?? strings.waitingHint}
        className="rounded-none py-2"
      />
      <ActionRow
        actions={[
          {
            label: edit,
            onPress: () => router.push({ pathname: ROUTES.publish, params: { id } }),
          },
          Boolean(failure) && { label: strings.retry, onPress: () => outbox.retry(id) },
          { label: strings.delete, onPress: discard },
        ]}
      />
    </Card>
  );
}
