import { BLANK_LISTING } from "@hotel-invest/common/listings";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { QueryView, Screen, SignedInOnly, useFormStart } from "@/components/ui";
import { useListingQuery } from "@/features/listings/listings.api";
import { listingStrings } from "@/features/listings/listings.strings";
import { useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { newId } from "@/services/ids";
import { ListingEditor, type EditorProps } from "./ListingEditor";
import { publishingStrings } from "./publishing.strings";
import { useListingOutbox, type ListingJob } from "./useListingOutbox";

/** What the editor starts from, unless it has to be fetched. Unsent text is newer than the server's. */
function startAtHand(id: string | undefined, jobs: ListingJob[]): EditorProps | undefined {
  if (!id) return { id: newId(), isNew: true, initial: BLANK_LISTING };
  const request = jobs.find((job) => job.id === id)?.request;
  return request && { id, isNew: request.method === "POST", initial: request.data };
}

function Publish({ id }: { id?: string }): ReactElement {
  const { editTitle } = useStrings(publishingStrings);
  const { jobs } = useListingOutbox();
  // Held, so that its delivery doesn't take the form away.
  const [start] = useState(() => startAtHand(id, jobs));
  const query = useFormStart(
    useListingQuery(id ?? "", { skip: Boolean(start), refetchOnMountOrArgChange: true }),
  );
  const saved = query.currentData;
  if (start) return <ListingEditor {...start} />;
  if (saved) return <ListingEditor id={saved.id} isNew={false} initial={saved} saved={saved} />;
  return (
    <Screen title={editTitle}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** `/publish` starts a listing, and `/publish?id=` edits a saved or unsent one. */
export function PublishScreen(): ReactElement {
  const { newTitle } = useStrings(publishingStrings);
  const { free } = useStrings(listingStrings);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const user = useUser();
  if (user) return <Publish key={`${user.id}/${id}`} id={id} />;
  return (
    <Screen title={newTitle}>
      <SignedInOnly message={free} />
    </Screen>
  );
}
