import type { Listing, ListingFilter } from "@hotel-invest/common/listings";
import type { ReactElement, ReactNode } from "react";
import { PagedList } from "@/components/ui";
import { ListingCard } from "./ListingCard";
import { useListingsInfiniteQuery } from "./listings.api";

export function ListingList(props: { filter: ListingFilter; empty: ReactNode }): ReactElement {
  return (
    <PagedList<Listing>
      query={useListingsInfiniteQuery(props.filter)}
      keyOf={({ id }) => id}
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={props.empty}
    />
  );
}
