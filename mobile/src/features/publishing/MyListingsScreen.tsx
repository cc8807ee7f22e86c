import type { Listing } from "@hotel-invest/common/listings";
import type { ReactElement } from "react";
import { EmptyState, PagedList, Screen, SignedInOnly } from "@/components/ui";
import { ListingCard } from "@/features/listings/ListingCard";
import { useMyListingsInfiniteQuery } from "@/features/listings/listings.api";
import { listingStrings } from "@/features/listings/listings.strings";
import { StatusNotice } from "@/features/listings/StatusNotice";
import { PublishButton, usePublishAction } from "@/features/listings/PublishButton";
import { useStrings } from "@/i18n";
import { OwnerActions } from "./OwnerActions";
import { publishingStrings } from "./publishing.strings";
import { UnsentCard } from "./UnsentCard";
import { useListingOutbox } from "./useListingOutbox";

function MyListings(): ReactElement {
  const { mineEmpty } = useStrings(publishingStrings);
  const { free } = useStrings(listingStrings);
  const publish = usePublishAction();
  const { jobs } = useListingOutbox();
  const unsent = jobs.map((job) => <UnsentCard key={job.id} job={job} />);
  return (
    <PagedList<Listing>
      query={useMyListingsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
      keyOf={({ id }) => id}
      header={unsent.length > 0 && unsent}
      renderItem={(listing) => (
        <ListingCard listing={listing}>
          <StatusNotice listing={listing} className="rounded-none py-2" />
          <OwnerActions listing={listing} />
        </ListingCard>
      )}
      empty={
        unsent.length === 0 && (
          <EmptyState icon="business-outline" title={mineEmpty} message={free} action={publish} />
        )
      }
    />
  );
}

export function MyListingsScreen(): ReactElement {
  const { mine } = useStrings(publishingStrings);
  const { free } = useStrings(listingStrings);
  return (
    <Screen title={mine} scroll={false} actions={<PublishButton />}>
      <SignedInOnly message={free}>
        <MyListings />
      </SignedInOnly>
    </Screen>
  );
}
