import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActionRow, Card, confirm, Notice, Text } from "@/components/ui";
import { listingStrings } from "@/features/listings/listings.strings";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { publishingStrings } from "./publishing.strings";
import { useListingOutbox, type ListingJob } from "./useListingOutbox";

/** A listing or an edit that is still in the outbox. */
export function UnsentCard({ job: { id, request, failure } }: { job: ListingJob }): ReactElement {
  const strings = useStrings(publishingStrings);
  const { edit, untitled } = useStrings(listingStrings);
  const outbox = useListingOutbox();
  // A new listing that is waiting may reach the server at any time, which would ignore a resend.
  const editable = Boolean(failure) || request.method === "PATCH";

  async function discard(): Promise<void> {
    const question = { title: strings.discardTitle, confirmLabel: strings.delete };
    if (await confirm({ ...question, destructive: true })) await outbox.discard(id);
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
          editable && {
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
