import {
  LISTING_STATUS_NAMES,
  type Listing,
  type ListingStatus,
} from "@hotel-invest/common/listings";
import type { ReactElement } from "react";
import { Notice, type Tone } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { listingStrings } from "./listings.strings";

const TONES: Record<ListingStatus, Tone> = {
  draft: "muted",
  pending: "warning",
  live: "primary",
  rejected: "destructive",
  withdrawn: "muted",
  closed: "muted",
};

/** Tells an owner where their listing stands, and why if it was rejected. */
export function StatusNotice(props: { listing: Listing; className?: string }): ReactElement {
  const { status, rejectReason } = props.listing;
  const { statusHints } = useStrings(listingStrings);
  return (
    <Notice
      tone={TONES[status]}
      title={useWording()(LISTING_STATUS_NAMES[status])}
      message={rejectReason ?? statusHints[status]}
      className={props.className}
    />
  );
}
