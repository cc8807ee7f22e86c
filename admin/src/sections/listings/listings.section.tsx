import { LISTING_STATUS_NAMES } from "@hotel-invest/common/listings";
import ApartmentOutlined from "@mui/icons-material/ApartmentOutlined";
import FlagOutlined from "@mui/icons-material/FlagOutlined";
import type { ReactElement } from "react";
import type { ConsoleSection } from "../../section.ts";
import { ReviewQueue } from "../review/ReviewQueue.tsx";
import { AbuseQueue } from "./AbuseQueue.tsx";
import { listingFacts } from "./listing-facts.ts";

const { pending, live, rejected } = LISTING_STATUS_NAMES;

const ListingQueue = (): ReactElement => (
  <ReviewQueue resource="listings" statuses={{ pending, live, rejected }} factsOf={listingFacts} />
);

export const listingsSection: ConsoleSection = {
  order: 10,
  resources: [
    { name: "listings", icon: ApartmentOutlined, list: ListingQueue },
    { name: "reports", icon: FlagOutlined, list: AbuseQueue },
  ],
  strings: {
    resources: {
      listings: { name: { en: "Listings", zh: "项目审核" } },
      reports: { name: { en: "Abuse reports", zh: "举报处理" } },
    },
  },
};
